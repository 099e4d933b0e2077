import { parseRecipe } from '@test/support/recipe-text';

import MODEL_LABELLED_CASES from './pasted-text-cases.json';

function countRows(lines: string[]) {
  return lines.filter((line) => !line.startsWith('# ')).length;
}

it.each(MODEL_LABELLED_CASES)('reads $text', ({ text, title, ingredientCount, minStepCount }) => {
  const recipe = parseRecipe(text);

  expect(recipe.title).toEqual(title ?? expect.any(String));
  expect(countRows(recipe.ingredients)).toBe(ingredientCount);
  expect(countRows(recipe.steps)).toBeGreaterThanOrEqual(minStepCount);
});

it.each(['425 for 20', '180 fan, 25 mins', '200°C until brown', '8:30 into the oven', '45 Minuten bei 180 Grad'])(
  'reads the setting %j as a step',
  (step) => {
    expect(parseRecipe(`Buns\n500 g flour\n2 eggs\n${step}`).steps).toEqual([step]);
  },
);

it.each([
  ['Tip: cold butter is best.', 'Tip: cold butter is best.'],
  ['Tip:\nCold butter is best.', 'Tip: Cold butter is best.'],
  ['Thanks!', 'Thanks!'],
  ['Danke!', 'Danke!'],
])('resumes the steps after %j', (remark, notes) => {
  expect(parseRecipe(`Scones\n350 g flour\n85 g butter\nRub together.\n${remark}\nAdd the milk.\nBake.`)).toMatchObject(
    {
      steps: ['Rub together.', 'Add the milk.', 'Bake.'],
      notes,
    },
  );
});

it("names a later component's ingredients and steps after it", () => {
  expect(
    parseRecipe('Buns\n500 g flour\n2 eggs\nKnead and bake.\nGlaze\n50 g sugar\n1 lemon\nStir and brush on.'),
  ).toMatchObject({
    ingredients: ['500 g flour', '2 eggs', '# Glaze', '50 g sugar', '1 lemon'],
    steps: ['Knead and bake.', '# Glaze', 'Stir and brush on.'],
  });
});

it.each([
  ['Mix 200 g flour, 2 eggs and 300 ml milk, then fry.', 'Mix 200 g flour, 2 eggs and 300 ml milk, then fry.'],
  ['you need 200 g flour, 2 eggs and 300 ml milk, whisk and fry', 'whisk and fry'],
  ['Pancakes: 200 g flour, 2 eggs, 300 ml milk - whisk and fry', 'whisk and fry'],
])('reads the one sentence %j', (text, step) => {
  expect(parseRecipe(text)).toMatchObject({ ingredients: ['200 g flour', '2 eggs', '300 ml milk'], steps: [step] });
});

it.each([
  'Du brauchst 200 g Mehl, 2 Eier und Salz. Alles verrühren.',
  'Il faut 200 g de farine, 2 oeufs et du sel. Mélanger le tout.',
  'Necesitas 200 g de harina, 2 huevos y sal. Mezcla todo.',
  'Servono 200 g di farina, 2 uova e sale. Mescola tutto.',
  'Gewoon 200 g bloem, 2 eieren en zout. Meng alles.',
])('finds three ingredients and a step in %j', (text) => {
  const { ingredients, steps } = parseRecipe(text);

  expect([ingredients.length, steps.length]).toEqual([3, 1]);
});

it.each(['2x chicken breasts', '2x\nchicken breasts'])('keeps the count of %j', (line) => {
  const { ingredientSections } = parseRecipe(`Chicken\nIngredients\n${line}\nsalt\nMethod\nGrill.`);

  expect(ingredientSections[0]?.ingredients[0]).toMatchObject({ quantity: 2, name: 'chicken breasts' });
});

it.each(['Brown mince, add onion, simmer 1 hr', 'Tout mélanger'])('reads %j as a step', (step) => {
  expect(parseRecipe(`Ragu\n500 g mince\n1 onion\n${step}`).steps).toEqual([step]);
});

it.each([
  ['Quiche', 'coucou ! pour la quiche il te faut 200g de lardons et 3 oeufs. Enfourne 30 min'],
  ['Gazpacho', 'Hola! El gazpacho lleva 1 kg de tomates y 1 pepino. Tritura todo'],
  ['Pesto', 'Ciao! Per il pesto servono 50 g di basilico e 30 g di pinoli. Frulla tutto'],
  ['Waffeln', 'Hallo! Für die Waffeln brauchst du 250 g Mehl und 3 Eier. Alles verrühren'],
  ['Pannenkoeken', 'Hoi! Voor de pannenkoeken heb je 250 g bloem en 2 eieren. Meng alles'],
])('takes the title %j from a sentence', (title, text) => {
  expect(parseRecipe(text)).toMatchObject({ title, ingredients: { length: 2 }, steps: { length: 1 } });
});

it('keeps a long last bullet among the ingredients', () => {
  const text =
    'Shortbread\n- 125 g butter\n- 200 g flour\n- Any toppings if desired, although it is very good on its own.\n1. Mix.\n2. Bake.';

  expect(parseRecipe(text).steps).toEqual(['Mix.', 'Bake.']);
});

it('reads a Markdown callout as a note, without its highlights', () => {
  const text = 'Stew\n- 500 g beef\n- 1 onion\n1. Simmer.\n\n> [!TIP] Freezing\n> Freezes ==well==.';

  expect(parseRecipe(text)).toMatchObject({ steps: ['Simmer.'], notes: 'Tip: Freezing: Freezes well.' });
});

it('reads an amount after the name whose unit has an optional plural', () => {
  expect(parseRecipe('Pilaf\nRice 2 cup(s)\nWater 1 l\nBoil.').ingredients[0]).toBe('2 cup Rice');
});

it.each([
  'Pancakes\n2 eggs / 100 g flour / 300 ml milk\nWhisk and fry.',
  'Pancakes\nIngredients: 2 eggs/100 g flour/300 ml milk\nWhisk and fry.',
  'Pancakes: 2 eggs / 100 g flour / 300 ml milk / Whisk and fry.',
  'Pancakes\n2 eggs 100 g flour 300 ml milk\nWhisk and fry.',
])('splits the list on one line of %j', (text) => {
  expect(parseRecipe(text)).toMatchObject({
    title: 'Pancakes',
    ingredients: ['2 eggs', '100 g flour', '300 ml milk'],
    steps: ['Whisk and fry.'],
  });
});

it('keeps an ingredient with measured alternatives on one line', () => {
  expect(parseRecipe('Soup\n1 l stock\n1 onion or 2 leeks or 4 shallots\nSimmer.').ingredients).toHaveLength(2);
});

it.each([
  '10 min prep, 20 min cook',
  '10 mins to prepare and 20 mins to cook',
  'Prep 10 min and cook 20 min',
  '10 min Vorbereitung, 20 min Kochzeit',
  '10 min de préparation et 20 min de cuisson',
])('reads both times of %j', (line) => {
  expect(parseRecipe(`Buns\n${line}\n500 g flour\n2 eggs\nKnead and bake.`)).toMatchObject({
    prepMinutes: 10,
    cookMinutes: 20,
  });
});
