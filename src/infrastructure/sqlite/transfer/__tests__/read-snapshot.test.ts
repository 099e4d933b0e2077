import once from 'lodash/once';

import type { Recipe } from '@domain/recipes/recipe';
import { addTags, createTransferApp, type TransferApp } from '@test/transfer/transfer-app';

import { readSnapshot } from '../read-snapshot';

it.each<[string, (app: TransferApp, recipe: Recipe) => Promise<unknown>]>([
  ['an edit', (app, recipe) => app.recipeService.saveRecipe({ ...recipe, notes: 'Less salt.' })],
  ['a rating', (app, { id }) => app.recipeService.setRating(id, 4)],
  ['a new recipe', (app) => app.addRecipe()],
  ['a deletion', (app, { id }) => app.recipeService.deleteRecipes([id])],
  ['a deleted tag', (app, { tagIds }) => app.tagStore.getState().deleteTag(tagIds[0]!)],
])('allows and includes %s between two batches', async (_change, applyChange) => {
  const app = await createTransferApp();
  const recipe = await app.addRecipe({ tagIds: await addTags(app, ['Picnic']) });
  const initialSnapshot = await readSnapshot(app.database, async () => {});

  const snapshot = await readSnapshot(
    app.database,
    once(async () => void (await applyChange(app, recipe))),
  );

  expect(snapshot).not.toEqual(initialSnapshot);
  expect(snapshot).toEqual(await readSnapshot(app.database, async () => {}));
});
