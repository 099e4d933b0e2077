import { buildPaprikaFile, encodeBase64 } from '@test/builders/foreign-file-builders';

import { readRecipe } from './read-test-file';

const THUMBNAIL = Uint8Array.of(1);
const COVER = Uint8Array.of(0, 128, 255);
const SECOND_PHOTO = Uint8Array.of(3, 4);

const buildPhoto = (filename: string, bytes: Uint8Array) => ({ filename, data: encodeBase64(bytes) });

describe('Paprika', () => {
  it('carries over every field', async () => {
    const file = buildPaprikaFile({
      description: 'A **quick** supper.',
      ingredients: '2 leeks\n\n**Croutons**\n1⁄2 cup bread\nTo finish:\n1 tbsp cream',
      directions: 'Slice the leeks.\n\nSimmer them.\r\nBlend.',
      notes: 'Freezes well.',
      nutritional_info: 'Calories: 90\nFat: 2 g',
      servings: 'Serves 4-6',
      prep_time: '55',
      cook_time: '1 1/2 hr',
      difficulty: 'Easy',
      rating: 4,
      source: 'Aunt Meg',
      source_url: 'https://example.com/soup',
      categories: ['Soup', 'soup', ' Winter ', ''],
      on_favorites: 1,
      created: '2020-06-28 12:47:44',
    });

    expect(await readRecipe(file)).toMatchObject({
      title: 'Leek soup',
      description: 'A quick supper.',
      ingredients: ['2 leeks', '# Croutons', '½ cup bread', '# To finish', '1 tbsp cream'],
      steps: ['Slice the leeks.', 'Simmer them.', 'Blend.'],
      notes: 'Freezes well.\n\nSource: Aunt Meg\n\nDifficulty: Easy\n\nNutrition:\nCalories: 90\nFat: 2 g',
      servings: 4,
      yieldText: 'Serves 4-6',
      prepMinutes: 55,
      cookMinutes: 90,
      rating: 4,
      foreignFormat: 'paprika',
      foreignId: 'A1',
      source: 'https://example.com/soup',
      tagNames: ['Soup', 'Winter'],
      isFavourite: true,
      createdAt: '2020-06-28T12:47:44.000Z',
    });
  });

  it.each([undefined, null, ''])('accepts %p for each optional key', async (value) => {
    const keys = [
      'directions',
      'notes',
      'servings',
      'rating',
      'source',
      'categories',
      'created',
      'photo_data',
      'photos',
    ];

    const recipe = await readRecipe(buildPaprikaFile(Object.fromEntries(keys.map((key) => [key, value]))));

    expect(recipe).toMatchObject({ steps: [], notes: null, tagNames: [], createdAt: null, unreadableImageCount: 0 });
  });

  it('omits a source name that only repeats the host', async () => {
    const recipe = await readRecipe(buildPaprikaFile({ source: 'Example.com', source_url: 'https://example.com/a' }));

    expect(recipe.notes).toBeNull();
  });

  it('moves a category that is too long for a tag to the notes', async () => {
    const category = 'x'.repeat(61);

    const recipe = await readRecipe(buildPaprikaFile({ categories: [category] }));

    expect(recipe).toMatchObject({ tagNames: [], notes: `Tags: ${category}` });
  });

  it('writes links to recipes and photos as text', async () => {
    const recipe = await readRecipe(buildPaprikaFile({ directions: 'Add the [recipe:Stock] and stir [photo:2].' }));

    expect(recipe.steps).toEqual(['Add the Stock (see recipe) and stir (photo 2).']);
  });

  it.each([
    ['the thumbnail if there is no large photo', { photo_large: 'a.jpg' }, [THUMBNAIL], 0],
    [
      'the large cover first, without its thumbnail',
      { photo_large: 'a.jpg', photos: [buildPhoto('b.jpg', SECOND_PHOTO), buildPhoto('a.jpg', COVER)] },
      [COVER, SECOND_PHOTO],
      0,
    ],
    ['a renamed large cover', { photo_large: 'old.jpg', photos: [buildPhoto('a.jpg', COVER)] }, [COVER], 0],
    [
      'a thumbnail that has no large version',
      { photos: [buildPhoto('b.jpg', SECOND_PHOTO)] },
      [THUMBNAIL, SECOND_PHOTO],
      0,
    ],
    [
      'the thumbnail if the large cover is damaged',
      { photo_large: 'a.jpg', photos: [{ filename: 'a.jpg', data: '%%%' }] },
      [THUMBNAIL],
      1,
    ],
  ])('takes %s', async (_name, fields, images, unreadableImageCount) => {
    const recipe = await readRecipe(buildPaprikaFile({ photo_data: encodeBase64(THUMBNAIL), ...fields }));

    expect(recipe).toMatchObject({ images, unreadableImageCount });
  });
});
