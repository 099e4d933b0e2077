import { buildCroutonFile, encodeBase64 } from '@test/builders/foreign-file-builders';

import { readRecipe } from './read-test-file';

describe('Crouton', () => {
  it('carries over every field', async () => {
    const file = buildCroutonFile({
      serves: 2,
      duration: 10,
      cookingDuration: 25,
      notes: 'Freezes well.',
      neutritionalInfo: 'Fat: 3 g',
      rating: 5,
      webLink: 'https://example.com/soup',
      tags: [{ name: 'Soup', color: '#FFFFFF' }, 'Winter'],
      images: [encodeBase64(Uint8Array.of(1, 2))],
    });

    expect(await readRecipe(file)).toMatchObject({
      title: 'Leek soup',
      servings: 2,
      prepMinutes: 10,
      cookMinutes: 25,
      rating: 5,
      foreignFormat: 'crouton',
      foreignId: 'A1',
      notes: 'Freezes well.\n\nNutrition: Fat: 3 g',
      source: 'https://example.com/soup',
      tagNames: ['Soup', 'Winter'],
      images: [Uint8Array.of(1, 2)],
    });
  });

  it.each([
    ['milk, warm', { amount: 250, quantityType: 'MILLS' }, { quantity: 250, unit: 'ml', name: 'milk', note: 'warm' }],
    ['rice', { amount: 1 / 3, quantityType: 'CUP' }, { quantity: 1 / 3, unit: 'cup', name: 'rice' }],
    ['eggs', { amount: 2, secondaryAmount: 3, quantityType: 'ITEM' }, { quantity: 2, quantityMax: 3, unit: null }],
    ['cloves garlic', { amount: 3, quantityType: 'ITEM' }, { quantity: 3, unit: 'cloves', name: 'garlic' }],
    ['1/2 lemons', { amount: 2, quantityType: 'ITEM' }, { quantity: 2, unit: null, name: '1/2 lemons' }],
    ['thyme', { amount: 2, quantityType: 'SPRIG' }, { quantity: 2, unit: 'sprig', name: 'thyme' }],
    ['salt', { amount: 0, quantityType: 'ITEM' }, { quantity: null, unit: null, name: 'salt' }],
    ['salt', undefined, { quantity: null, unit: null, name: 'salt' }],
  ])('reads %p with the quantity %j', async (name, quantity, expected) => {
    const recipe = await readRecipe(buildCroutonFile({ ingredients: [{ ingredient: { name }, quantity }] }));

    expect(recipe.ingredientSections).toMatchObject([{ ingredients: [expected] }]);
  });

  it('orders rows by `order` and groups them under their sections', async () => {
    const file = buildCroutonFile({
      ingredients: [
        { order: 1, ingredient: { name: 'leeks' }, quantity: { amount: 2, quantityType: 'ITEM' } },
        { order: 0, ingredient: { name: 'Soup' }, quantity: { quantityType: 'SECTION' } },
      ],
      steps: [
        { order: 1, step: 'Simmer.' },
        { order: 0, step: 'On the hob', isSection: true },
      ],
    });

    expect(await readRecipe(file)).toMatchObject({
      ingredients: ['# Soup', '2 leeks'],
      steps: ['# On the hob', 'Simmer.'],
    });
  });

  it('reads 0 as no servings, time or rating', async () => {
    const recipe = await readRecipe(buildCroutonFile({ serves: 0, duration: 0, cookingDuration: 0, rating: 0 }));

    expect(recipe).toMatchObject({ hasServingCount: false, yieldText: null, prepMinutes: null, notes: null });
  });
});
