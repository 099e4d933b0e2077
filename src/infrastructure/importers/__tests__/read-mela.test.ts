import { buildMelaFile, encodeBase64 } from '@test/builders/foreign-file-builders';

import { readRecipe } from './read-test-file';

describe('Mela', () => {
  it('carries over every field', async () => {
    const file = buildMelaFile({
      text: 'A quick supper.',
      ingredients: '# Soup\n2 leeks',
      instructions: '# Ahead\nWash the leeks.\n# On the day\nSimmer.',
      notes: 'See [stock](https://example.com/stock).',
      nutrition: '**Fat** 3 g',
      yield: '4',
      prepTime: '5min',
      cookTime: '3h 20min',
      link: 'https://example.com/soup',
      categories: ['Soup'],
      favorite: true,
      wantToCook: true,
      date: 86_400.5,
    });

    expect(await readRecipe(file)).toMatchObject({
      title: 'Leek soup',
      description: 'A quick supper.',
      ingredients: ['# Soup', '2 leeks'],
      steps: ['# Ahead', 'Wash the leeks.', '# On the day', 'Simmer.'],
      notes: 'See stock (https://example.com/stock).\n\nNutrition: Fat 3 g',
      servings: 4,
      prepMinutes: 5,
      cookMinutes: 200,
      foreignFormat: 'mela',
      foreignId: 'A1',
      source: 'https://example.com/soup',
      tagNames: ['Soup', 'Want to cook'],
      isFavourite: true,
      createdAt: '2001-01-02T00:00:00.500Z',
    });
  });

  it('decodes every byte value, from Base64 with line breaks', async () => {
    const image = Uint8Array.from({ length: 256 }, (_, index) => index);

    const recipe = await readRecipe(buildMelaFile({ images: [encodeBase64(image).replace(/.{64}/g, '$&\r\n')] }));

    expect(recipe.images).toEqual([image]);
  });

  it('counts a damaged image and keeps the others', async () => {
    const recipe = await readRecipe(buildMelaFile({ images: ['not Base64!', encodeBase64(Uint8Array.of(7))] }));

    expect(recipe).toMatchObject({ images: [Uint8Array.of(7)], unreadableImageCount: 1 });
  });

  it('ignores a date that is out of range', async () => {
    expect((await readRecipe(buildMelaFile({ date: 1e300 }))).createdAt).toBeNull();
  });
});
