import * as fc from 'fast-check';

import { RECIPE_LIMITS } from '@domain/recipes/recipe-limits';

import { UNIT_SYSTEMS, type UnitSystem } from '../amount-view';
import { getStepTextSegments, type StepTextSegment } from '../step-text-segments';

/** Annotates `markedText` without its parts in braces, and returns it with the actual annotations in braces. */
function annotateText(markedText: string, unitSystem: UnitSystem, scaleFactor = 1) {
  return getStepTextSegments(markedText.replace(/\{.*?\}/g, ''), { scaleFactor, unitSystem })
    .map(({ text, isAnnotation }) => (isAnnotation ? `{${text.slice(2, -1)}}` : text))
    .join('');
}

function joinWrittenText(segments: StepTextSegment[]) {
  return segments.map(({ text, isAnnotation }) => (isAnnotation ? '' : text)).join('');
}

describe('getStepTextSegments', () => {
  it('returns one segment as written at factor 1', () => {
    const text = 'Bake 100 g at 350°F.';
    expect(getStepTextSegments(text, { scaleFactor: 1, unitSystem: 'asWritten' })).toEqual([
      { text, isAnnotation: false },
    ]);
  });

  it('puts the scaled amount after the written one', () => {
    expect(getStepTextSegments('Add 100 g of the sugar.', { scaleFactor: 2, unitSystem: 'asWritten' })).toEqual([
      { text: 'Add 100 g', isAnnotation: false },
      { text: ' (200 g)', isAnnotation: true },
      { text: ' of the sugar.', isAnnotation: false },
    ]);
  });

  it.each([
    'Weigh out 100\u00a0g{200 g}. Stir.',
    'Add 1 tbsp.{2 tbsp.} oil and fry for 2 minutes on each side.',
    'Add 1 to 2 cups{2–4 cups} of stock.',
    'Add two cups{4 cups} of water and half a teaspoon{1 teaspoon} of salt.',
    'Add a cup and a half{3 cups} of milk.',
    'Add a 1/4 cup{½ cup} milk.',
    'Add 1 lb 2 oz{2 lb 4 oz} flour.',
    'Add 1 lb 12 oz{3 lb 8 oz} flour.',
    'Add 1 cup plus 3 tbsp{2 cups + 6 tbsp} milk.',
    'Add 2 lb-2 lb 4 oz{4–4½ lb} of beef.',
    'Add 1 cup (250 ml){2 cups / 500 ml} of milk.',
    'Add 1 cup{2 cups} milk, 250 ml{500 ml} water and stir.',
    'Add 1 tsp{2 tsp} each of salt and pepper.',
    'Add 3 cups{6 cups} of flour, 1 cup at a time.',
    'Pour 2 cups{4 cups} water into a 3-quart pan.',
    'Sift 2 C{4 C} flour.',
    'Add one or two cups{2–4 cups} of milk.',
    'Add between 1 and 2 cups{2–4 cups} of milk.',
    'Add 14 oz-1 lb{28–32 oz} of beef.',
    'Cut the butter into 200 g{400 g} flour.',
    'Thaw 500 g{1000 g} pizza dough.',
  ])('doubles "%s"', (expected) => {
    expect(annotateText(expected, 'asWritten', 2)).toBe(expected);
  });

  it.each([
    'Bake for 20 minutes at 180 C in a 20 cm tin.',
    'Chill to 4 C overnight.',
    'Butter a 900 g (2 lb) loaf tin.',
    'Use a 1.5 litre ovenproof dish.',
    'Use a pot that holds at least 4 litres.',
    'Add the 400 g tin of tomatoes.',
    'Season two 6 oz fillets.',
    'Season five 6 oz chicken breasts.',
    'Grill the ⅓-pound burgers.',
    'Shape into 50 g balls.',
    'Divide into 8 pieces (about 90 g each).',
    'Top each with 1 tbsp jam and 2 tbsp cream.',
    'Put 1 tbsp jam and 2 tbsp cream on each scone.',
    'Allow 100 g pasta per person.',
    'Pour ¼ cup batter onto the griddle.',
    'Crack the egg into a cup and stir with a teaspoon.',
  ])('scales nothing in "%s"', (text) => {
    expect(annotateText(text, 'asWritten', 2)).toBe(text);
  });

  it.each([
    'Heat the oven to 350°F{180°C}.',
    'Bake at 425 degrees F{220°C}, then at 325F{160°C}.',
    'Heat the oven to 375 degrees{190°C}.',
    'Preheat oven to 400{200°C}.',
    'Bake at 350-375°F{180–190°C}.',
    'Roast until a thermometer reads 165°F{74°C}.',
    'Boil the syrup to 240°F{116°C}.',
    'Heat the oven to 350°F (175°C).',
    'Heat the oven to 200°C/180°C fan/400°F.',
    'Rotate the tray 360 degrees and bake on.',
    'Fold in 1/3 of the cream and 20 of the berries.',
    'Add 1 cup{240 ml} of milk, 1 lb{450 g} of beef and 1 tsp salt.',
    'Add 1 cup of milk (250 ml).',
    'Pour in 8 oz{240 ml} beef stock.',
    'Grease a 12-cup muffin tin.',
  ])('converts "%s" to metric', (expected) => {
    expect(annotateText(expected, 'metric')).toBe(expected);
  });

  it.each([
    'Heat the oven to 180°C{350°F}.',
    'Heat the oven to 220C{425°F}/200C{400°F} fan/gas 7.',
    'Den Ofen auf 170 Grad{340°F} vorheizen.',
    'Bake at 180 degrees{350°F}.',
    'Bake at 200 degrees.',
    'Cool to 43°C{109°F}, then freeze at -18°C{0°F}.',
    'Heat the oven to 180°C (350°F).',
    'Add 200g/7oz flour and 100 g{3½ oz} sugar.',
  ])('converts "%s" to US units', (expected) => {
    expect(annotateText(expected, 'us')).toBe(expected);
  });

  it.each([
    'Add 1 cup{480 ml} milk and 1 tsp{2 tsp} salt, and bake at 350°F{180°C}.',
    'Add 1 cup (250 ml){500 ml} of milk.',
    'Shape into 4-ounce{115 g} patties.',
  ])('doubles and converts "%s"', (expected) => {
    expect(annotateText(expected, 'metric', 2)).toBe(expected);
  });

  it('keeps any text intact and adds only valid annotations', async () => {
    const fragment = fc.constantFrom(...'1|0|350|½|/|.|,|-| | (|)|g|oz|lb| cup|°|C|F| to |half a| of|İ|\n'.split('|'));
    await fc.assert(
      fc.property(
        fc.oneof(fc.string({ unit: fragment, size: 'medium' }), fc.string({ unit: 'binary' })),
        fc.record({ scaleFactor: fc.constantFrom(1 / 99, 1, 2, 99), unitSystem: fc.constantFrom(...UNIT_SYSTEMS) }),
        (text, view) => {
          const segments = getStepTextSegments(text, view);
          expect(joinWrittenText(segments)).toBe(text);
          expect(segments.filter((segment) => segment.isAnnotation && /NaN|Infinity|\(0 /.test(segment.text))).toEqual(
            [],
          );
        },
      ),
      { seed: 1, numRuns: 3000 },
    );
  });

  it.each(['1', '1 g ', '1 g/1 oz/', '1 lb 1 oz ', '350°F ', ' cup', '(', 'each '])(
    'keeps a step of the maximum length that repeats "%s"',
    (unit) => {
      const text = ''.padEnd(RECIPE_LIMITS.stepTextLength, unit);
      expect(joinWrittenText(getStepTextSegments(text, { scaleFactor: 2, unitSystem: 'metric' }))).toBe(text);
    },
  );
});
