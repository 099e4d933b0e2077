import * as fs from 'node:fs';
import * as path from 'node:path';
import { pathToFileURL } from 'node:url';

import { DiskFullError } from '@domain/errors/errors';
import { buildHobnoteZip, buildRecipeRecord, buildZip, writeExternalFile } from '@test/builders/archive-builders';

import {
  confirmAllRecipes,
  createSeededApp,
  createTransferApp,
  getPhase,
  getStatus,
  listTitles,
  shareBackup,
} from './transfer-app';

async function writeBackupFile(title: string) {
  return writeExternalFile(await buildHobnoteZip({ recipes: [buildRecipeRecord({ title })] }));
}

it('opens the picked file', async () => {
  const app = await createTransferApp();
  app.device.documentPicker.pickedUri = await writeBackupFile('Stew');

  await app.pickFile();

  expect(getStatus(app)).toBe('preview');
});

it('names a recipe after the picked file, whose URI has no name', async () => {
  const app = await createTransferApp();
  app.device.documentPicker.pickedUri = await writeExternalFile(Buffer.from('Simmer @leeks{2} in @stock{1%l}.'));
  app.device.documentPicker.pickedName = 'Leek soup.cook';

  await app.pickFile();
  await confirmAllRecipes(app);

  expect(await listTitles(app)).toEqual(['Leek soup']);
});

it('stays idle when the picker is cancelled', async () => {
  const app = await createTransferApp();

  await app.pickFile();

  expect(getStatus(app)).toBe('idle');
});

it('reports a failure of the picker instead of rejecting', async () => {
  const app = await createTransferApp();
  const error = new Error('Injected picker failure');
  jest.spyOn(app.device.documentPicker, 'pickFile').mockRejectedValue(error);

  await app.pickFile();

  expect(app.errorStore.getState().lastReport).toEqual({ error });
});

it('fails for a ZIP that holds no recipes', async () => {
  const app = await createTransferApp();

  await app.openFile(writeExternalFile(await buildZip({ 'letter.txt': 'Dear Sam' })));

  expect(getPhase(app, 'failed').error).toMatchObject({ name: 'UnreadableFileError', reason: 'unknownFormat' });
});

it('fails for a file that cannot be copied', async () => {
  const app = await createTransferApp();

  await app.openFile(`${writeExternalFile('')}-missing`);

  expect(getPhase(app, 'failed').error).toMatchObject({ name: 'UnreadableFileError', reason: 'inaccessible' });
});

it("deletes the system's temporary copy of the file", async () => {
  const app = await createTransferApp();
  const copyPath = path.join(app.device.rootDirectory, 'cache', 'backup.zip');
  fs.writeFileSync(copyPath, await buildHobnoteZip());

  await app.openFile(pathToFileURL(copyPath).href);

  expect([getStatus(app), fs.existsSync(copyPath)]).toEqual(['preview', false]);
});

it("deletes the system's temporary copy when the disk is too full for its own", async () => {
  const app = await createTransferApp();
  const copyPath = path.join(app.device.rootDirectory, 'cache', 'backup.zip');
  fs.writeFileSync(copyPath, await buildHobnoteZip());
  app.device.hooks.beforeFileWrite = () => Promise.reject(new DiskFullError());

  await app.openFile(pathToFileURL(copyPath).href);

  expect([getStatus(app), fs.existsSync(copyPath)]).toEqual(['failed', false]);
});

it('opens files that arrive during an import one at a time, in their order', async () => {
  const app = await createTransferApp();
  const titles = ['First', 'Second', 'Third'];
  const uris = await Promise.all(titles.map(writeBackupFile));

  await Promise.all(uris.map((uri) => app.openFile(uri)));
  while (getStatus(app) !== 'idle') {
    await confirmAllRecipes(app, 'merge');
    await Promise.all([app.closeImport(), app.closeImport()]);
  }

  expect(await listTitles(app)).toEqual(titles);
});

it('opens a file that arrives while a cancelled import is closing', async () => {
  const app = await createTransferApp();
  const [firstUri, secondUri] = [await writeBackupFile('First'), await writeBackupFile('Second')];

  await Promise.all([app.openFile(firstUri), app.closeImport(), app.openFile(secondUri)]);
  await confirmAllRecipes(app, 'merge');

  expect(await listTitles(app)).toEqual(['Second']);
});

it('replaces a failed import with the next file', async () => {
  const app = await createTransferApp();
  await app.openFile(writeExternalFile(''));
  expect(getStatus(app)).toBe('failed');

  await app.openFile(await writeBackupFile('Stew'));

  expect(getStatus(app)).toBe('preview');
});

it("shows a file that is opened over an import's result at once", async () => {
  const app = await createTransferApp();
  await app.openFile(await writeBackupFile('First'));
  await app.openFile(await writeBackupFile('Queued'));
  await confirmAllRecipes(app, 'merge');

  await app.openFile(await writeBackupFile('Stew'));

  expect(getPhase(app, 'preview').preview.recipes).toMatchObject([{ remoteRecipe: { title: 'Stew' } }]);
});

it('imports once for two simultaneous confirmations', async () => {
  const app = await createTransferApp();
  await app.openFile(await writeBackupFile('Stew'));
  const choice = { mode: 'merge', recipeIndexes: [0] } as const;

  await Promise.all([app.confirmImport(choice), app.confirmImport(choice)]);

  expect(await listTitles(app)).toEqual(['Stew']);
});

it('reports rising progress with the screen on', async () => {
  const app = await createTransferApp();
  await app.openFile(await shareBackup(await createSeededApp('Leek')));
  const progressValues: number[] = [];
  const screenOnCounts = new Set();
  app.importStore.subscribe(({ phase }) => phase.status === 'importing' && progressValues.push(phase.progress));
  app.device.hooks.beforeFileWrite = () => screenOnCounts.add(app.device.system.keepScreenOnCount);

  await confirmAllRecipes(app, 'replace');

  expect(progressValues).toEqual([0, ...progressValues.slice(1, -1).sort(), 1]);
  expect([...screenOnCounts, app.device.system.keepScreenOnCount]).toEqual([1, 0]);
});

it('shows the result of an import whose cancellation came after the commit had started', async () => {
  const app = await createSeededApp('Bean');
  await app.openFile(await shareBackup(await createSeededApp('Leek')));
  let closing;
  app.device.hooks.beforeSql = (sql) => {
    if (sql === 'COMMIT') closing = app.closeImport();
  };

  await confirmAllRecipes(app, 'replace');
  await closing;

  expect(getPhase(app, 'done').result.recipeIds).toHaveLength(2);
  expect(await listTitles(app)).toEqual(['Leek soup', 'Leek pie']);
  await app.closeImport();
  expect(getStatus(app)).toBe('idle');
});
