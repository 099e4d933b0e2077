import { buildMyRecipeBoxFile } from '@test/builders/app-export-builders';
import { encodeText } from '@test/builders/foreign-file-builders';

import { readRecipe } from './read-test-file';

it('carries over every field, and ignores the other files of the export', async () => {
  const file = buildMyRecipeBoxFile({
    quantity: '6',
    preparationTime: '20',
    cookingTime: '40',
    inactiveTime: '120',
    totalTime: '180',
    url: 'https://example.com/soup',
    notes: 'Freezes well.',
    cookware: 'Blender',
    rating: 3.5,
    favorite: true,
    categories: [{ title: 'Starter' }],
    tags: [{ title: 'Winter' }],
    keywords: 'Winter;Quick',
    pictures: ['/data/user/0/files/Pictures/a.png', '/data/user/0/files/Pictures/missing.png'],
  });

  expect(await readRecipe({ 'tags.json': '[{"title":"Winter"}]', 'recipes_0.json': file, 'a.png': 'a' })).toMatchObject(
    {
      foreignFormat: 'my-recipe-box',
      foreignId: 'A1',
      servings: 6,
      prepMinutes: 20,
      cookMinutes: 40,
      waitingMinutes: 120,
      source: 'https://example.com/soup',
      notes: 'Freezes well.\n\nEquipment: Blender',
      rating: 4,
      isFavourite: true,
      tagNames: ['Starter', 'Winter', 'Quick'],
      images: [encodeText('a')],
      unreadableImageCount: 1,
    },
  );
});
