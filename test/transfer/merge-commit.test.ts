import * as fs from 'node:fs';
import { fileURLToPath } from 'node:url';

import { UnreadableFileError } from '@domain/errors/errors';
import {
  buildHobnoteZip,
  buildPhotoBytes,
  buildRecipeRecord,
  writeExternalFile,
} from '@test/builders/archive-builders';
import { failSql, resetHooks } from '@test/support/storage-hooks';

import { buildChoice, createDevicePair, editRecipe, getRecipe, mergeFile } from './merge-actions';
import { addMeal, addPhoto, createTransferApp, dumpStorage, getPhase, getStatus, shareBackup } from './transfer-app';

const SOUP = 'Leek soup';
const PIE = 'Leek pie';

it('changes nothing in a notebook without recipes if the file adds none', async () => {
  const app = await createTransferApp();
  const uri = await shareBackup(app);
  await addMeal(app, {});
  await app.backupReminderStore.getState().loadReminder();
  const expectedStorage = await dumpStorage(app);

  await mergeFile(app, uri);

  expect(await dumpStorage(app)).toEqual(expectedStorage);
});

it('rolls back updates, deletions and photos when the last write fails', async () => {
  const { local, remote } = await createDevicePair();
  await editRecipe(remote, SOUP, { coverPhotos: [await addPhoto(remote, buildPhotoBytes('new'))] });
  await remote.recipeService.deleteRecipes([remote.pie.id]);
  const uri = await shareBackup(remote);
  const deletedRecipeIds = [(await getRecipe(local, PIE)).id];
  const expectedStorage = await dumpStorage(local);
  await local.openFile(uri);
  failSql(local.device.hooks, /INSERT INTO unverifiedImports/);

  await local.confirmImport({ ...buildChoice(getPhase(local, 'preview').preview, 'update'), deletedRecipeIds });

  resetHooks(local.device.hooks);
  expect(getStatus(local)).toBe('failed');
  expect(await dumpStorage(local)).toEqual(expectedStorage);
});

it('refuses an invalid row in a revision that the notebook already has', async () => {
  const app = await createTransferApp();
  const { originId, revisionId } = await app.addRecipe({});
  const sections = [{ kind: 'ingredient', ingredients: [{ name: 'salt', quantity: -1 }] }];
  const zip = await buildHobnoteZip({
    formatVersion: 2,
    recipes: [buildRecipeRecord({ originId, revisionId, sections })],
  });

  await expect(mergeFile(app, writeExternalFile(zip))).rejects.toThrow(UnreadableFileError);
});

it('refuses an update from a manifest whose checksum is wrong', async () => {
  const { local, remote } = await createDevicePair();
  await editRecipe(remote, SOUP, { notes: '1 tsp salt' });
  const bytes = fs.readFileSync(fileURLToPath(await shareBackup(remote)));
  bytes.write('7', bytes.indexOf('1 tsp salt'));

  await expect(mergeFile(local, writeExternalFile(bytes))).rejects.toThrow(UnreadableFileError);
});
