import * as path from 'node:path';
import { fileURLToPath } from 'node:url';

import { readManifest } from '@test/builders/archive-builders';

import {
  addMeal,
  confirmAllRecipes,
  createSeededApp,
  createTransferApp,
  dumpStorage,
  getPhase,
  readNotebook,
} from './transfer-app';

/** Creates a notebook of three recipes, a cooking note, an earlier version, a shopping item and a meal. */
async function createSender() {
  const app = await createSeededApp('Leek');
  await app.addRecipe({ title: 'Unshared cake' });
  await app.recipeService.saveRecipe({ ...app.soup, title: 'Leek broth' });
  await app.recipeService.addCookingEntry(app.soup.id, '2027-01-06T19:00:00.000Z', 'Less salt');
  await addMeal(app, { recipeId: app.pie.id });

  async function shareCollection() {
    await app.exportRecipes([app.soup.id, app.pie.id]);
    return app.device.sharing.sharedFileUris.at(-1)!;
  }
  return { ...app, shareCollection };
}

it('names the file after the date', async () => {
  const uri = await (await createSender()).shareCollection();

  expect(path.basename(fileURLToPath(uri))).toBe('Hobnote recipes 2027-01-07.zip');
});

it('holds the given recipes, without cooking notes, versions, the list or the plan', async () => {
  const uri = await (await createSender()).shareCollection();

  expect(await readManifest(uri)).toEqual({
    formatVersion: 2,
    kind: 'recipe',
    exportedAt: '2027-01-07T12:00:00.000Z',
    recipes: [
      expect.objectContaining({ title: 'Leek broth', cookingLog: [], earlierVersions: [], isFavourite: false }),
      expect.objectContaining({ title: 'Leek pie' }),
    ],
  });
});

it('changes neither the change log nor the last backup', async () => {
  const sender = await createSender();
  const { rowsByTable, settings } = await dumpStorage(sender);

  await sender.shareCollection();

  expect(await dumpStorage(sender)).toMatchObject({ rowsByTable, settings });
});

it('opens as a preview of shared recipes, which import with their photos', async () => {
  const receiver = await createTransferApp();

  await receiver.openFile(await (await createSender()).shareCollection());
  expect(getPhase(receiver, 'preview').preview.kind).toBe('recipe');
  await confirmAllRecipes(receiver, 'merge');

  const { recipes } = await readNotebook(receiver);
  expect(recipes.map(({ title, coverPhotos }) => [title, coverPhotos.length])).toEqual([
    ['Leek broth', 1],
    ['Leek pie', 1],
  ]);
});
