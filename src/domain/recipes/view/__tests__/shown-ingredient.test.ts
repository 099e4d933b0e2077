import * as fc from 'fast-check';

import { UNIT_SYSTEMS, type UnitSystem } from '@domain/measures/amount-view';
import { formatIngredientLine } from '@domain/parsing/ingredient-line/format-ingredient';
import { parseIngredientLine } from '@domain/parsing/ingredient-line/parse-ingredient-line';
import { findUnit } from '@domain/parsing/tokens/unit-text';
import { buildIngredient } from '@test/builders/recipe-builders';

import { getShownIngredient } from '../shown-ingredient';

const LOCALE = { language: 'en', region: null } as const;

function showLine(line: string, unitSystem: UnitSystem, scaleFactor = 1) {
  return formatIngredientLine(getShownIngredient(parseIngredientLine(line), { ...LOCALE, scaleFactor, unitSystem }));
}

describe('getShownIngredient', () => {
  it('keeps the written amount beside its own food where an alternative follows', () => {
    expect(showLine('1 cup sugar or 250 g honey', 'metric')).toBe('≈ 200 g (1 cup) sugar or 250 g honey');
  });

  it('converts no ounces to grams where the author gives them as millilitres', () => {
    expect(showLine('1 can (19 oz/540 mL) lentils', 'metric')).toBe('1 can lentils (19 oz/540 mL)');
  });

  it('writes both bounds of a metric range in one notation', () => {
    expect(showLine('5-6 lb brisket', 'metric')).toBe('2.25–2.7 kg brisket');
  });

  it('writes both bounds of a US range in one notation', () => {
    expect(showLine('46-48 g ham', 'us')).toBe('1.6–1.75 oz ham');
  });

  it('shows a range of pounds and ounces without sixteenths of a pound', () => {
    expect(showLine('1-1.2 kg (2lb 2oz-2lb 10oz) ham', 'asWritten', 0.5)).toBe('0.5–0.6 kg (17–21 oz) ham');
  });

  it.each(['1 can tuna (6 oz: 170 g)', '1 can tuna (6 oz, 170 g)'])('converts neither size of "%s"', (line) => {
    expect(showLine(line, 'us')).toBe(line);
  });

  it('weighs a food whose name is interrupted by brackets', () => {
    expect(showLine('1 cup icing (powdered) sugar', 'metric')).toMatch(/^≈ 120 g /);
  });

  it('returns the stored ingredient as written at factor 1', () => {
    const ingredient = buildIngredient({ quantity: 1, unit: 'cup' });
    expect(getShownIngredient(ingredient, { ...LOCALE, scaleFactor: 1, unitSystem: 'asWritten' })).toBe(ingredient);
  });

  it('keeps the id and leaves the stored ingredient unchanged', () => {
    const ingredient = Object.freeze(buildIngredient({ quantity: 1, unit: 'cup', name: 'milk' }));
    expect(getShownIngredient(ingredient, { ...LOCALE, scaleFactor: 2, unitSystem: 'metric' })).toEqual({
      ...ingredient,
      quantity: 480,
      unit: 'ml',
      isScaled: true,
    });
  });

  it.each([
    ['2 cups rice (if dry, splash in 1 cup of the liquid)', '(if dry, splash in 1 cup of the liquid)'],
    ['1 cup lentils, soaked in 3 cups for an hour', 'soaked in 3 cups for an hour'],
    ['1 cup walnuts (my aunt uses 2 cups of zorbs)', '(my aunt uses 2 cups of zorbs)'],
    ['1 cup dried chickpeas (3 cups cooked)', '(≈ 490 g/3 cups cooked)'],
    ['3 cups flour, 1 cup at a time', '≈ 125 g/1 cup at a time'],
    ['1 cup flour, plus ½ cup for dusting', 'plus ≈ 65 g/½ cup for dusting'],
  ])('weighs the second amount of "%s" only as the food that it measures', (line, expectedText) => {
    expect(showLine(line, 'metric')).toContain(expectedText);
  });

  it('converts a possessive unit with its apostrophe', () => {
    expect(showLine("1 cabbage (3 pounds' worth)", 'metric')).toBe('1 cabbage (1.35 kg worth)');
  });

  it.each([
    ['2/5 cup milk', '⅖ cup milk'],
    ['1 1/5 cups milk', '1⅕ cups milk'],
    ['1/12 tsp salt', '1⁄12 tsp salt'],
    ['1/7 lemon', '1⁄7 lemon'],
    ['0.4 l milk', '0.4 l milk'],
    ['1.2 lb beef', '1.2 lb beef'],
  ])('shows the unscaled "%s" as "%s"', (line, expected) => {
    expect(showLine(line, 'asWritten')).toBe(expected);
  });

  it.each([
    ['1 cup milk', 2 / 5, '0.4 cup milk'],
    ['1/3 cup milk', 5 / 4, '0.42 cup milk'],
  ])('uses no uncommon fraction for "%s" at factor %d', (line, scaleFactor, expected) => {
    expect(showLine(line, 'asWritten', scaleFactor)).toBe(expected);
  });

  it('keeps the plural of what a single pack holds', () => {
    expect(showLine('2 x 400g chopped tomatoes', 'asWritten', 0.5)).toBe('1 x 400g chopped tomatoes');
  });

  it('scales without converting', () => {
    expect(showLine('200 g flour', 'asWritten', 1.5)).toBe('300 g flour');
  });

  it.each([
    ['400-450g/14oz-1lb beef', '1200–1350 g (42–48 oz) beef'],
    ['200-225g/7oz-8oz beef', '600–675 g (21–24 oz) beef'],
    ['750g-1kg beef', '2250–3000 g beef'],
    ['900g-1kg/2lb-2lb 4oz beef', '2700–3000 g (6–6¾ lb) beef'],
    ['2 leeks (about 400g-450g)', '6 leeks (about 1200–1350 g)'],
  ])('triples both bounds of each range in "%s"', (line, expected) => {
    expect(showLine(line, 'asWritten', 3)).toBe(expected);
  });

  it.each([
    ['1 lb 12 oz potatoes', 3, '5 lb 4 oz potatoes'],
    ['1 lb 12 oz potatoes', 4, '7 lb potatoes'],
    ['1 lb 12 oz potatoes', 1 / 2, '14 oz potatoes'],
    ['800g/1lb 12oz potatoes', 3, '2400 g (5 lb 4 oz) potatoes'],
    ['600 g (1 lb 2 oz) flour', 4 / 3, '800 g (1 lb 8 oz) flour'],
    ['1 kg 200 g flour', 1 / 2, '600 g flour'],
    ['1 cup + 2 tbsp + 1 tsp milk', 2, '2 cups + 4 tbsp + 2 tsp milk'],
    ['1 cup plus 2 tbsp milk', 3, '3 cups plus 6 tbsp milk'],
  ])('shows the sum in "%s" at factor %d as "%s"', (line, scaleFactor, expected) => {
    expect(showLine(line, 'asWritten', scaleFactor)).toBe(expected);
  });

  it.each([
    ['2 x 150g steaks', '6 x 150g steaks'],
    ['2 x 150g-175g steaks', '6 x 150g-175g steaks'],
    ['1 x 1 lb 2 oz steak', '3 x 1 lb 2 oz steaks'],
  ])('triples the count and not the size in "%s"', (line, expected) => {
    expect(showLine(line, 'asWritten', 3)).toBe(expected);
  });

  it('keeps a sum whole when another measure of the line is converted', () => {
    expect(showLine('1 lb 2 oz cheese, plus 50 g to serve', 'us')).toBe('1 lb 2 oz cheese, plus 1¾ oz to serve');
  });

  it('rounds after scaling', () => {
    expect(showLine('1 oz butter', 'metric', 16)).toBe('450 g butter');
  });

  it.each([
    ['1 cup flour', '≈ 125 g flour (1 cup)'],
    ['⅓ cup oil', '80 ml oil'],
    ['5 cups stock', '1.2 l stock'],
    ['1 lb beef', '450 g beef'],
    ['2 lb beef', '900 g beef'],
    ['3 lb beef', '1.35 kg beef'],
    ['8 oz cheese', '225 g cheese'],
    ['2 oz gin', '60 ml gin'],
    ['8 oz olive oil', '225 g olive oil'],
    ['8 fl oz olive oil', '240 ml olive oil'],
    ['14 oz condensed milk', '400 g condensed milk'],
    ['1-2 cups milk', '240–480 ml milk'],
    ['4-6 cups water', '1–1.4 l water'],
    ['1 lb 2 oz flour', '510 g flour'],
    ['1 cup plus 2 tbsp milk', '270 ml milk'],
    ['1 cup and 2 tbsp milk', '270 ml milk'],
    ['1 cup + 2 tbsp + 2 tsp sugar', '≈ 235 g sugar (1 cup + 2 tbsp + 2 tsp)'],
    ['¾ cup (175 ml) sugar', '≈ 150 g (¾ cup/175 ml) sugar'],
    ['1 cup, plus 2 tbsp, milk', '270 ml milk'],
    ['1 cup minus 1 tablespoon milk', '225 ml milk'],
    ['1 (8 ounce) can tomato sauce', '1 can tomato sauce (225 g)'],
    ['1 scant cup milk', '240 ml milk, scant'],
    ['1 cup milk (250 ml)', '250 ml milk (1 cup)'],
    ['1 cup flour (120 g)', '120 g flour (1 cup)'],
    ['1 cup cheese (4 oz)', '115 g cheese (1 cup)'],
    ['2 tbsp butter (1 oz)', '2 tbsp butter (28 g)'],
    ['1 4-pound chicken', '1 (1.8 kg) chicken'],
    ['oil, about 2 cups', 'oil, about 480 ml'],
  ])('shows "%s" in metric as "%s"', (line, expected) => {
    expect(showLine(line, 'metric')).toBe(expected);
  });

  it.each([
    ['450 g beef', '1 lb beef'],
    ['500 g beef', '18 oz beef'],
    ['1 kg beef', '2¼ lb beef'],
    ['100 g flour', '≈ ¾ cup flour (100 g)'],
    ['10 g parsley (½ oz)', '½ oz parsley (10 g)'],
    ['20 g butter', '≈ 1½ tbsp butter (20 g)'],
    ['7 g yeast', '≈ 2¼ tsp yeast (7 g)'],
    ['5 ml vanilla', '1 tsp vanilla'],
    ['30 ml oil', '2 tbsp oil'],
    ['150 ml milk', '⅔ cup milk'],
    ['200 ml milk', '7 fl oz milk'],
    ['250 ml milk', '1 cup milk'],
    ['750 ml milk', '3 cups milk'],
    ['400-500 g beef', '14–18 oz beef'],
    ['249-251 ml milk', '1 cup milk'],
    ['100 g butter, plus 50 g for the tin', '3½ oz butter, plus 1¾ oz for the tin'],
  ])('shows "%s" in US units as "%s"', (line, expected) => {
    expect(showLine(line, 'us')).toBe(expected);
  });

  it.each([
    ['200g/7oz flour', 'us', 1, /^7 oz\b.*200 g/],
    ['200g/7oz flour', 'us', 2, /^14 oz\b.*400 g/],
    ['500g/1lb 2oz flour', 'us', 1, /^1 lb 2 oz\b.*500 g/],
    ['1lb 2oz/500g flour', 'metric', 1, /^500 g \(1 lb 2 oz\) flour/],
    ['1 pint/600ml milk', 'metric', 1, /^600 ml\b.*1 pint/],
    ['4 oz (1 stick/113 g) butter', 'metric', 1, /^113 g\b.*1 stick.4 oz/],
  ] as const)('puts the written equivalent of "%s" first for %s at factor %d', (line, system, factor, expected) => {
    expect(showLine(line, system, factor)).toMatch(expected);
  });

  it.each([
    ['2 tbsp oil', 'metric'],
    ['1 tsp salt', 'us'],
    ['1 tbsp oil (15 ml)', 'us'],
    ['2 g parsley', 'us'],
    ['20 g (2 oz) rosemary', 'us'],
    ['1 cup rice, rinsed (250 ml)', 'us'],
    ['123 g flour', 'metric'],
    ['3 eggs', 'metric'],
    ['1 can tomatoes (400g/14oz)', 'us'],
    ['butter, for a 12-cup muffin tin', 'metric'],
  ] as const)('leaves "%s" unchanged for %s', (line, unitSystem) => {
    expect(showLine(line, unitSystem)).toBe(line);
  });

  it('converts the size of a can without scaling it', () => {
    expect(showLine('1 can beans (15 oz)', 'metric', 2)).toBe('2 cans beans (425 g)');
  });

  it('keeps the dimension and the approximate size of any amount', async () => {
    await fc.assert(
      fc.property(
        fc.integer({ min: -300, max: 400 }).map((exponent) => 10 ** (exponent / 100)),
        fc.constantFrom(null, 1.01, 1.5, 4),
        fc.constantFrom('g', 'kg', 'oz', 'lb', 'ml', 'dl', 'l', 'tsp', 'fl oz', 'cup', 'quart'),
        fc.record({ scaleFactor: fc.constantFrom(1 / 99, 1 / 3, 1, 99), unitSystem: fc.constantFrom(...UNIT_SYSTEMS) }),
        (quantity, rangeRatio, unit, view) => {
          const quantityMax = rangeRatio && quantity * rangeRatio;
          const shown = getShownIngredient(buildIngredient({ quantity, quantityMax, unit, name: 'zarzuela' }), {
            ...LOCALE,
            ...view,
          });
          const [storedUnit, shownUnit] = [findUnit(unit)!, findUnit(shown.unit!)!];
          const ratio =
            (shown.quantity! * shownUnit.baseAmount) / (quantity * view.scaleFactor * storedUnit.baseAmount);

          expect(shownUnit.kind).toBe(storedUnit.kind);
          expect(Math.abs(ratio - 1)).toBeLessThanOrEqual(0.251);
          expect(shown.quantityMax ?? Infinity).toBeGreaterThan(shown.quantity!);
        },
      ),
      { seed: 1, numRuns: 5000 },
    );
  });

  it('shows a valid line for any name and note', async () => {
    const fragment = fc.constantFrom(...'1|0|250|½|/|.|,|-| | (|)|g|oz|lb| cup| plus |İ|milk'.split('|'));
    const text = fc.oneof(fc.string({ unit: fragment }), fc.string({ unit: 'binary' }));
    const fields = fc.record({
      quantity: fc.constantFrom(null, 2),
      unit: fc.constantFrom(null, 'g', 'lb', 'can'),
      name: text,
      note: text,
    });
    await fc.assert(
      fc.property(fields, fc.constantFrom(...UNIT_SYSTEMS), (ingredientFields, unitSystem) => {
        const shown = getShownIngredient(buildIngredient(ingredientFields), {
          ...LOCALE,
          scaleFactor: 1.5,
          unitSystem,
        });
        expect(formatIngredientLine(shown)).not.toMatch(/NaN|Infinity|undefined/);
        const hasImpliedCount = ingredientFields.unit === 'can' && shown.quantity === 1.5;
        expect(shown.quantity === null).toBe(ingredientFields.quantity === null && !hasImpliedCount);
      }),
      { seed: 1, numRuns: 3000 },
    );
  });
});
