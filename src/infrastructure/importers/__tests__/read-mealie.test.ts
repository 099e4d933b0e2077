import { buildMealieBackupFile, buildMealieFile, MEALIE_RECIPE_ID } from '@test/builders/app-export-builders';
import { encodeText } from '@test/builders/foreign-file-builders';

import { readRecipe } from './read-test-file';

const STORED_ID = MEALIE_RECIPE_ID.replaceAll('-', '');

it('carries over every field of an export', async () => {
  const file = buildMealieFile({
    description: '**Warming** <img src="/api/a.jpg"/>',
    recipe_servings: 4,
    recipe_yield_quantity: 2,
    recipe_yield: 'litres',
    prep_time: '10 minutes',
    perform_time: '20 Minuten',
    total_time: '1 hour',
    org_url: 'https://example.com/soup',
    rating: 4,
    created_at: '2025-08-22T08:11:44.197365Z',
    recipe_category: [{ name: 'Soup' }],
    tags: [{ name: 'Winter' }],
    tools: [{ name: 'Blender' }],
    notes: [{ title: 'Storage', text: 'Freezes well.' }],
    nutrition: { calories: '90', saturated_fat_content: '2', fat_content: null },
    recipe_instructions: [{ title: 'Base', summary: 'Soften', text: 'Fry the leeks.' }],
  });

  expect(await readRecipe({ 'recipes/soup/soup.json': file, 'recipes/soup/images/original.webp': 'a' })).toMatchObject({
    foreignFormat: 'mealie',
    foreignId: STORED_ID,
    description: 'Warming',
    servings: 4,
    prepMinutes: 10,
    cookMinutes: 20,
    waitingMinutes: 30,
    source: 'https://example.com/soup',
    rating: 4,
    createdAt: '2025-08-22T08:11:44.000Z',
    tagNames: ['Soup', 'Winter'],
    notes:
      'Storage\nFreezes well.\n\nYield: 2 litres\n\nEquipment: Blender\n\nNutrition:\nCalories: 90\nSaturated fat: 2',
    steps: ['# Base', 'Soften\nFry the leeks.'],
    images: [encodeText('a')],
  });
});

it.each([
  [{ quantity: 200, unit: { name: 'g' }, food: { name: 'leeks' }, note: 'sliced' }, false],
  [{ quantity: 200, unit: { name: 'g' }, food: null, note: 'leeks, sliced' }, false],
  [{ quantity: 0, unit: { name: 'g' }, food: null, note: '200 g leeks, sliced' }, false],
  [{ quantity: 1, unit: null, food: null, note: '200 g leeks, sliced' }, true],
])('reads the ingredient %j where disable_amount is %s', async (ingredient, isAmountDisabled) => {
  const file = buildMealieFile({ recipe_ingredient: [ingredient], settings: { disable_amount: isAmountDisabled } });

  expect((await readRecipe(file)).ingredients).toEqual(['200 g leeks, sliced']);
});

it('reads keys in camel case', async () => {
  const recipe = {
    slug: 'soup',
    name: 'Soup',
    orgURL: 'https://example.com',
    recipeIngredient: [{ note: '2 leeks' }],
    recipeInstructions: [],
  };

  expect(await readRecipe(JSON.stringify(recipe))).toMatchObject({
    source: 'https://example.com',
    ingredients: ['2 leeks'],
  });
});

it('joins the tables of a backup', async () => {
  const link = { recipe_id: STORED_ID };
  const file = buildMealieBackupFile({
    recipe_instructions: [
      { ...link, position: 10, text: 'Serve.' },
      { recipe_id: 'other', position: 0, text: 'Bake.' },
      { ...link, position: 2, text: 'Simmer.' },
    ],
    tags: [
      { id: 't1', name: 'Winter' },
      { id: 't2', name: 'Summer' },
    ],
    recipes_to_tags: [{ ...link, tag_id: 't1' }],
    recipe_nutrition: [{ ...link, id: 6, update_at: '2024-04-07', calories: '90' }],
    users_to_recipes: [{ ...link, rating: 3, is_favorite: true }],
  });

  const recipe = await readRecipe({
    'database.json': file,
    [`data/recipes/${MEALIE_RECIPE_ID}/images/original.webp`]: 'a',
  });

  expect(recipe).toMatchObject({
    foreignId: STORED_ID,
    ingredients: ['2 leeks'],
    steps: ['Simmer.', 'Serve.'],
    tagNames: ['Winter'],
    notes: 'Nutrition: Calories: 90',
    rating: 3,
    isFavourite: true,
    images: [encodeText('a')],
  });
});
