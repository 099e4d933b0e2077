import { buildSchemaRecipe } from '@test/builders/foreign-file-builders';

import { readRecipe, readResults } from './read-test-file';

const buildRecipeJson = (fields = {}) => JSON.stringify(buildSchemaRecipe(fields));

describe('Nextcloud Cookbook', () => {
  it('carries over keywords as tags, the creation date, tools and a source that is no URL', async () => {
    const json = buildRecipeJson({
      recipeCategory: 'Soup',
      keywords: 'quick,winter supper',
      dateCreated: '2021-03-04T10:00:00+0100',
      tool: ['Blender', 'Sieve'],
      url: 'The blue book, p. 12',
    });

    expect(await readRecipe({ 'Leek soup/recipe.json': json })).toMatchObject({
      tagNames: ['Soup', 'quick', 'winter supper'],
      createdAt: '2021-03-04T09:00:00.000Z',
      notes: 'Equipment: Blender, Sieve',
      source: 'The blue book, p. 12',
    });
  });

  it("takes the largest photo in each recipe's own directory", async () => {
    const results = await readResults({
      'A/thumb.jpg': Uint8Array.of(1),
      'A/recipe.json': buildRecipeJson(),
      'A/full.jpg': Uint8Array.of(2),
      'B/recipe.json': buildRecipeJson(),
      'B/thumb.jpg': Uint8Array.of(3),
      'C/recipe.json': buildRecipeJson({ image: 'https://example.com/c.jpg' }),
    });

    expect(results).toMatchObject([
      { images: [Uint8Array.of(2)] },
      { images: [Uint8Array.of(3)] },
      { images: [], unreadableImageCount: 0 },
    ]);
  });
});
