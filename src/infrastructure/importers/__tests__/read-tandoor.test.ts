import { buildTandoorFile } from '@test/builders/app-export-builders';
import { buildForeignZip, encodeText } from '@test/builders/foreign-file-builders';

import { readRecipe } from './read-test-file';

it('carries over every field, with the name of the inner ZIP as the id', async () => {
  const file = buildTandoorFile({
    description: 'Warming.',
    servings: 4,
    working_time: 15,
    waiting_time: 90,
    source_url: 'https://example.com/soup',
    keywords: [{ name: 'Soup' }],
    nutrition: { calories: '90.0000', source: 'label' },
  });

  expect(await readRecipe({ '17.zip': buildForeignZip({ 'recipe.json': file, image: 'a' }) })).toMatchObject({
    foreignFormat: 'tandoor',
    foreignId: '17',
    description: 'Warming.',
    servings: 4,
    prepMinutes: 15,
    waitingMinutes: 90,
    source: 'https://example.com/soup',
    tagNames: ['Soup'],
    notes: 'Nutrition: Calories: 90',
    images: [encodeText('a')],
  });
});

it('collects the ingredients of all steps under their headings', async () => {
  const steps = [
    {
      name: 'Soup',
      instruction: 'Simmer.',
      ingredients: [{ amount: '0.5', unit: { name: 'kg' }, food: { name: 'leeks' }, note: 'sliced' }],
    },
    {
      instruction: 'Season.',
      ingredients: [
        { is_header: true, note: 'To serve' },
        { amount: 1, no_amount: true, food: { name: 'salt' } },
      ],
    },
  ];

  expect((await readRecipe(buildTandoorFile({ steps }))).ingredientSections).toMatchObject([
    { title: 'Soup', ingredients: [{ quantity: 0.5, unit: 'kg', name: 'leeks', note: 'sliced' }] },
    { title: 'To serve', ingredients: [{ quantity: null, name: 'salt' }] },
  ]);
});

it("fills in a step's templates, and makes its time a timer", async () => {
  const ingredients = [{ amount: 200, unit: { name: 'g' }, food: { name: 'leeks' } }];
  const steps = [{ instruction: 'Fry {{ ingredients[0] }} in {{ scale(2) }} pans.', time: 5, ingredients }];

  expect((await readRecipe(buildTandoorFile({ steps }))).stepSections[0]?.steps).toEqual([
    { text: 'Fry 200 g leeks in 2 pans.', timerSeconds: 300 },
  ]);
});
