import * as fc from 'fast-check';

import { UNIT_SYSTEMS } from '@domain/measures/amount-view';
import { listSteps } from '@domain/recipes/recipe';
import { RECIPE_LIMITS } from '@domain/recipes/recipe-limits';
import { buildRecipe } from '@test/builders/recipe-builders';

import { getStepTextSegments, type StepTextSegment } from '../shown-step';
import { annotateText, listSegments } from './step-annotations';

function joinWrittenText(segments: StepTextSegment[]) {
  return segments.map(({ text, isAnnotation }) => (isAnnotation ? '' : text)).join('');
}

describe('getStepTextSegments', () => {
  it('returns one segment as written at factor 1', () => {
    const text = 'Bake 100 g at 350°F.';
    expect(listSegments(text, { scaleFactor: 1, unitSystem: 'asWritten' })).toEqual([{ text, isAnnotation: false }]);
  });

  it.each(['Beat one{2} egg with 50 g{100 g} sugar.', 'Add one{2} onion.', 'Break one egg into a cup.'])(
    'doubles "one" only where it counts: "%s"',
    (markedText) => {
      expect(annotateText(markedText, 'asWritten', 2)).toBe(markedText);
    },
  );

  it('keeps the amount of a round that the next sentence repeats', () => {
    const text = 'Sprinkle 1 tortilla with 1/2 cup cheese. Repeat with the remaining tortillas.';
    expect(annotateText(text, 'asWritten', 2)).toBe(text);
  });

  it.each(['Dice 2{4} onions and a{2} carrot.', 'Add 2{4} onions and a little garlic.', 'Stuff a pepper.'])(
    'doubles an article only for the one listed piece: "%s"',
    (markedText) => {
      expect(annotateText(markedText, 'asWritten', 2, ['1 carrot', '1 clove garlic', '4 peppers'])).toBe(markedText);
    },
  );

  it('doubles an amount whose food follows a remark', () => {
    const markedText = 'Dissolve the yeast in 1/4 cup{½ cup} warm (110°F) water.';
    expect(annotateText(markedText, 'asWritten', 2)).toBe(markedText);
  });

  it.each(['Add two{4} 400 g tins of beans.', 'Add 2{4} x 400 g cans tomatoes.', 'Pour into two 500 ml jars.'])(
    'doubles a count of packs of food, and not their size: "%s"',
    (markedText) => {
      expect(annotateText(markedText, 'asWritten', 2)).toBe(markedText);
    },
  );

  it.each(['Add 2{4} thyme sprigs and 8{16} basil leaves.', 'Roll out 1 dough ball.'])(
    'doubles a count whose unit follows its food, unless the steps make it: "%s"',
    (markedText) => {
      expect(annotateText(markedText, 'asWritten', 2, ['dough'])).toBe(markedText);
    },
  );

  it.each(['Add salt 5 g{10 g} and stir.', 'Make the cookies 70 g big.', 'Use potatoes about 200 g in weight.'])(
    'doubles a weight that directly follows its food: "%s"',
    (markedText) => {
      expect(annotateText(markedText, 'asWritten', 2)).toBe(markedText);
    },
  );

  it.each(['Add another 100 g{200 g} flour.', 'Add a ½ cup{1 cup} milk.', 'Truss a 2 kg chicken.'])(
    'tells an amount from a size after an article: "%s"',
    (markedText) => {
      expect(annotateText(markedText, 'asWritten', 2)).toBe(markedText);
    },
  );

  it.each(['Slice the salmon into 4 fillets.', 'Cut it into 6 lemon wedges.'])(
    'keeps the number of pieces in "%s"',
    (text) => {
      expect(annotateText(text, 'asWritten', 2, ['salmon fillets', 'lemon'])).toBe(text);
    },
  );

  it('reads a step in the language of the view', () => {
    const recipe = buildRecipe({ ingredients: [], steps: [{ text: 'Umluft 20 Grad weniger.' }] });
    const view = { language: 'de', region: null, scaleFactor: 1, unitSystem: 'us' } as const;
    expect(getStepTextSegments(recipe, listSteps(recipe)[0], view)).toContainEqual({
      text: ' (36°F)',
      isAnnotation: true,
    });
  });

  it('puts the scaled amount after the written one', () => {
    expect(listSegments('Add 100 g of the sugar.', { scaleFactor: 2, unitSystem: 'asWritten' })).toEqual([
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
    'Add 1 cup plus 3 tbsp{2 cups plus 6 tbsp} milk.',
    'Add 2 lb-2 lb 4 oz{4–4½ lb} of beef.',
    'Add 1 cup (250 ml){2 cups / 500 ml} of milk.',
    'Add 1 cup{2 cups} milk, 250 ml{500 ml} water and stir.',
    'Add 1 tsp{2 tsp} each of salt and pepper.',
    'Add 3 cups{6 cups} of flour, 1 cup at a time.',
    'Pour 2 cups{4 cups} water into a 3-quart pan.',
    'Sift 2 C{4 C} flour.',
    'Heat the remaining tablespoon{2 tablespoons} of oil.',
    'Add a half-cup{1 cup} of water.',
    'Add 2 cans{4 cans} black beans (15 oz).',
    'Whisk in 1 Tbsp.{2 Tbsp.} Dijon mustard.',
    'Season each side with 1 tsp{2 tsp} salt.',
    'Mit je 1 TL{2 TL} Salz und Pfeffer würzen.',
    'Die 10 dag{20 dag} Butter mit dem Zucker rühren.',
    'Add 2 c.{4 c.} flour.',
    'Ajouter 2 c. à soupe{4 c. à soupe} de crème.',
    'Añadir media{1} cebolla y la leche.',
    'Eine halbe{1} Zitrone in die Schüssel pressen.',
    'Add one or two cups{2–4 cups} of milk.',
    'Add between 1 and 2 cups{2–4 cups} of milk.',
    'Add 14 oz-1 lb{28–32 oz} of beef.',
    'Cut the butter into 200 g{400 g} flour.',
    'Thaw 500 g{1000 g} pizza dough.',
    'Beat 2{4} eggs with 100 g{200 g} sugar.',
    'Add 2 sticks{4 sticks} of butter and three{6} large onions.',
    'Add 2{4} eggs, one at a time.',
    'Add 2 cans{4 cans} (400 g) of tomatoes.',
    'Cut each potato in half and boil in 2 litres{4 litres} of water.',
    'Rub in the butter (100 g{200 g}).',
    'Reserve 1 cup{2 cups} pan juices.',
    'Grate 5 cm{10 cm} ginger into the pan.',
    'Add enough to cover the beans (about 3 cups{6 cups}).',
    'Thin it with a cup{2 cups} or so of water.',
    'Knead in the 2 remaining cups{4 remaining cups} flour.',
    'Jede Zitrone halbieren und 2 EL{4 EL} Öl erhitzen.',
    'Die Zwiebel in 2 Esslöffeln{4 Esslöffeln} Öl anbraten.',
    '2{4} Eier mit 100 g{200 g} Zucker in der Schüssel schlagen.',
    'Battre 2{4} œufs avec 100 g{200 g} de sucre.',
    'Batir 2{4} huevos con 100 g{200 g} de azúcar y la leche.',
    'Sbattere 2{4} uova con 100 g{200 g} di zucchero.',
    'Klop 2{4} eieren met 100 g{200 g} suiker in een kom.',
    "Parfumer la crème d'une cuillère à soupe{2 cuillères à soupe} de rhum et la laisser refroidir.",
    'Dann 250 gr.{500 gr.} Mehl mit dem Zucker mischen.',
    'Loosen it with a tablespoon or two{2–4 tablespoons} of milk.',
    'Rub in the butter, keeping 30 g{60 g} back.',
    'Melt half (50 g{100 g}) of the butter.',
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
    'Allow 100 g pasta per person and boil it.',
    'Pour ¼ cup batter onto the griddle.',
    'Crack the egg into a cup and stir with a teaspoon.',
    'Allow 24 minutes if your chicken is four pounds.',
    'If you have 2 kg of plums, use a wider pan.',
    'The rolls should weigh around 60 g.',
    'Our cooker is the largest size (8 quarts).',
    'Add half the onions, 1/3 of the apples and a pinch of salt.',
    'Add 1 egg at a time.',
    'Fry 2 tortillas. Repeat with the rest.',
    'Shape into 12 meatballs.',
    'My tin holds about 1 kg of dough.',
    'Cut the ginger into 1 cm pieces.',
    'Add the 1 cm carrot slices.',
    'Use 1 part onion to 2 parts carrots.',
    '(2) Chop onions finely.',
    'Brush each pepper inside and out with 1 tsp oil.',
    'Top each with jam, cream and 1 tbsp nuts.',
    'Repeat step 2 using apples.',
    'Boil two large pots of water.',
    'Once the 1st egg is mixed in, add the 2nd.',
    'Mescolate con un cucchiaio di legno.',
    'For each drink, pour 50 ml gin over ice.',
    'Alles in eine 2 l Auflaufform geben.',
    'Jeweils 1 EL Marmelade auf die Kekse geben.',
    'Mettre 20 g de beurre dans chaque ramequin.',
    'Poner 20 g de queso en cada tortilla y el resto encima.',
    'Versare il latte in una pentola da 2 litri.',
    'Reken 100 g pasta per persoon voor het diner.',
  ])('scales nothing in "%s"', (text) => {
    expect(annotateText(text, 'asWritten', 2)).toBe(text);
  });

  it('scales a listed ingredient that the catalogue lacks', () => {
    const expected = 'Peel 200 g{400 g} skirrets.';
    expect(annotateText(expected, 'asWritten', 2, ['skirrets'])).toBe(expected);
  });

  it('keeps any text intact and adds only valid annotations', async () => {
    const fragment = fc.constantFrom(...'1|0|350|½|/|.|,|-| | (|)|g|oz|lb| cup|°|C|F| to |half a| of|İ|\n'.split('|'));
    await fc.assert(
      fc.property(
        fc.oneof(fc.string({ unit: fragment, size: 'medium' }), fc.string({ unit: 'binary' })),
        fc.record({ scaleFactor: fc.constantFrom(1 / 99, 1, 2, 99), unitSystem: fc.constantFrom(...UNIT_SYSTEMS) }),
        (text, view) => {
          const segments = listSegments(text, view);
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
      expect(joinWrittenText(listSegments(text, { scaleFactor: 2, unitSystem: 'metric' }))).toBe(text);
    },
  );
});
