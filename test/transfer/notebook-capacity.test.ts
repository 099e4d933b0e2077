import { NotebookFullError } from '@domain/backup/import-errors';
import { estimateParsedByteCount } from '@domain/backup/measure-json';
import { TRANSFER_LIMITS } from '@domain/backup/transfer-limits';
import { RECIPE_LIMITS } from '@domain/recipes/recipe-limits';
import {
  buildHobnoteZip,
  buildPhotoRecord,
  buildRecipeRecord,
  writeExternalFile,
} from '@test/builders/archive-builders';

import { recordStorageCalls } from './storage-calls';
import { confirmAllRecipes, createTransferApp, getPhase, getStatus, type TransferApp } from './transfer-app';

const LONGEST_NOTES = 'a'.repeat(RECIPE_LIMITS.notesLength);
const MAX_LONG_RECIPE_COUNT = Math.floor(TRANSFER_LIMITS.mergedRecipeByteCount / LONGEST_NOTES.length);

async function createAppWithRecipes(recipeCount: number, notes: string | null = null) {
  const app = await createTransferApp();
  await app.addRecipe();
  // SQLite copies a row much faster than the repository builds one.
  await app.database.runTransaction(async (connection) => {
    await connection.runStatement('CREATE TEMP TABLE copies AS SELECT recipes.* FROM recipes, json_each(?)', [
      JSON.stringify(Array(recipeCount - 1)),
    ]);
    await connection.runScript(
      'UPDATE copies SET id = rowid, originId = rowid; INSERT INTO recipes SELECT * FROM copies',
    );
    if (notes !== null) await connection.runStatement('UPDATE recipes SET notes = ?', [notes]);
  });
  return app;
}

async function openBackup(app: TransferApp, recipeCount: number, fields: object = {}) {
  const recipes = Array(recipeCount).fill(buildRecipeRecord({ coverPhotos: [buildPhotoRecord('a.jpg')], ...fields }));
  await app.openFile(writeExternalFile(await buildHobnoteZip({ recipes }, { 'photos/a.jpg': 'bytes' })));
}

it('refuses a Merge that outgrows the manifest before it writes anything', async () => {
  const app = await createAppWithRecipes(MAX_LONG_RECIPE_COUNT - 10, LONGEST_NOTES);
  await openBackup(app, 11, { notes: LONGEST_NOTES });
  const calls = recordStorageCalls(app.device.hooks);

  await confirmAllRecipes(app, 'merge');

  expect(getPhase(app, 'failed').error).toBeInstanceOf(NotebookFullError);
  expect(calls.filter((call) => !call.startsWith('SELECT'))).toEqual([]);
});

it('accepts a Merge that just fits the manifest', async () => {
  const app = await createAppWithRecipes(MAX_LONG_RECIPE_COUNT - 10, LONGEST_NOTES);
  await openBackup(app, 1, { notes: LONGEST_NOTES });

  await confirmAllRecipes(app, 'merge');

  expect(getStatus(app)).toBe('done');
});

it('counts stored text by its parsed size, as a backup does', async () => {
  const notes = '['.repeat(RECIPE_LIMITS.notesLength);
  const maxRecipeCount = Math.floor(TRANSFER_LIMITS.mergedRecipeByteCount / estimateParsedByteCount(notes));
  const app = await createAppWithRecipes(maxRecipeCount, notes);
  await openBackup(app, 1, { notes });

  await confirmAllRecipes(app, 'merge');

  expect(getPhase(app, 'failed').error).toBeInstanceOf(NotebookFullError);
});

it('refuses a Merge past the recipe limit', async () => {
  const app = await createAppWithRecipes(TRANSFER_LIMITS.recipeCount);
  await openBackup(app, 1);

  await confirmAllRecipes(app, 'merge');

  expect(getPhase(app, 'failed').error).toBeInstanceOf(NotebookFullError);
});

it.each([
  ['merge', 'failed'],
  ['replace', 'done'],
] as const)('ends a %s that adds a tag to the maximum number as %s', async (mode, expectedStatus) => {
  const app = await createTransferApp();
  const { tags, findOrCreateTags } = app.tagStore.getState();
  await findOrCreateTags(Array.from({ length: TRANSFER_LIMITS.tagCount - tags.length }, (_, index) => `Tag ${index}`));
  await openBackup(app, 1, { tags: ['New'] });

  await confirmAllRecipes(app, mode);

  expect(getStatus(app)).toBe(expectedStatus);
});
