import pick from 'lodash/pick';

import { WRITEBACK_DELAY_MS } from '@application/import/complete-imports';
import type { StorageDirectory } from '@domain/device/file-storage';
import { DiskFullError } from '@domain/errors/errors';
import { buildHobnoteZip, readExternalFile, writeExternalFile } from '@test/builders/archive-builders';
import { buildMelaFile } from '@test/builders/foreign-file-builders';
import { createImageFile } from '@test/builders/image-builders';
import { resetHooks } from '@test/support/storage-hooks';

import { mergeFile } from './merge-actions';
import {
  createSeededApp,
  createTransferApp,
  importFile,
  readNotebook,
  relaunchApp,
  shareBackup,
  type TransferApp,
} from './transfer-app';

type FileDamage = (bytes: Uint8Array) => Uint8Array | null;

/** Replaces each file of `directory` with the result of `damage`, or deletes it if that is null. */
async function damageFiles({ fileStorage }: TransferApp, directory: StorageDirectory, damage: FileDamage) {
  for (const fileName of await fileStorage.listFileNames(directory)) {
    const file = { directory, fileName };
    const bytes = damage((await fileStorage.readFile(file))!);
    await (bytes === null ? fileStorage.deleteFile(file) : fileStorage.writeFile(file, bytes));
  }
}

const truncateBytes: FileDamage = (bytes) => bytes.subarray(0, bytes.length / 2);

const FILE_DAMAGES: [string, FileDamage][] = [
  ['missing', () => null],
  ['empty', () => new Uint8Array(0)],
  ['truncated', truncateBytes],
  ['zeroed', (bytes) => new Uint8Array(bytes.length)],
];

async function restoreBackup(app: TransferApp) {
  return importFile(app, await shareBackup(await createSeededApp('Leek', ['meat'])), 'replace');
}

async function createRestoredApp() {
  const app = await createTransferApp();
  await restoreBackup(app);
  return app;
}

async function relaunchAfter(previousApp: TransferApp, delayMs = WRITEBACK_DELAY_MS) {
  previousApp.device.clock.skipTime(delayMs);
  const app = await relaunchApp(previousApp);
  await app.reconcileFiles();
  return app;
}

async function launchWithLostPhotos(sourceDamage = truncateBytes) {
  const app = await createTransferApp();
  const backupUri = await shareBackup(await createSeededApp('Leek'));
  await importFile(app, backupUri, 'replace');
  const intactNotebook = await readNotebook(app);
  await damageFiles(app, 'photos', truncateBytes);
  await damageFiles(app, 'imports', sourceDamage);
  return { ...(await relaunchAfter(app)), backupUri, intactNotebook };
}

const pickPhotos = (recipe: object) => pick(recipe, 'coverPhotos', 'stepSections');

async function countImportFiles(app: TransferApp) {
  return (await app.fileStorage.listFileNames('imports')).length;
}

describe('the launch after a restore', () => {
  it.each(FILE_DAMAGES)('repairs %s photos', async (_description, damage) => {
    const firstApp = await createRestoredApp();
    const expectedNotebook = await readNotebook(firstApp);
    await damageFiles(firstApp, 'photos', damage);

    const app = await relaunchAfter(firstApp);

    expect(await readNotebook(app)).toEqual(expectedNotebook);
    expect(await app.fileStorage.listFileNames('photos')).toHaveLength(3);
    expect(app.errorStore.getState().lastReport).toBeNull();
  });

  it("repairs the photos from another app's file", async () => {
    const firstApp = await createTransferApp();
    const images = [readExternalFile(await createImageFile()).toString('base64')];
    await importFile(firstApp, writeExternalFile(buildMelaFile({ images })), 'merge');
    const expectedNotebook = await readNotebook(firstApp);
    await damageFiles(firstApp, 'photos', truncateBytes);

    expect(await readNotebook(await relaunchAfter(firstApp))).toEqual(expectedNotebook);
  });

  it.each(FILE_DAMAGES)(
    'names the recipes of lost photos if the source file is %s too',
    async (_description, damage) => {
      const app = await launchWithLostPhotos(damage);

      expect(await app.recoveryRepository.findReport()).toEqual({
        cause: 'lostPhotos',
        incompleteRecipeTitles: ['Leek pie', 'Leek soup'],
      });
    },
  );

  it('does not report lost photos again after their report is dismissed', async () => {
    const app = await launchWithLostPhotos();
    await app.recoveryRepository.deleteReport((await app.recoveryRepository.findReport())!);

    expect(await (await relaunchAfter(app)).recoveryRepository.findReport()).toBeNull();
  });

  it('lets a Merge of the same file restore lost photos', async () => {
    const app = await launchWithLostPhotos();

    await mergeFile(app, app.backupUri);

    expect((await readNotebook(app)).recipes.map(pickPhotos)).toEqual(app.intactNotebook.recipes.map(pickPhotos));
  });

  it('does not recreate the photos of a deleted recipe', async () => {
    const firstApp = await createTransferApp();
    const { recipeIds } = await restoreBackup(firstApp);
    await firstApp.recipeService.deleteRecipes(recipeIds.slice(0, 1));
    firstApp.device.hooks.beforeFileWrite = jest.fn();

    await relaunchAfter(firstApp);

    expect(firstApp.device.hooks.beforeFileWrite).not.toHaveBeenCalled();
  });

  it('leaves a repair that the full disk prevents to the next launch', async () => {
    const firstApp = await createRestoredApp();
    const expectedNotebook = await readNotebook(firstApp);
    await damageFiles(firstApp, 'photos', truncateBytes);
    firstApp.device.hooks.beforeFileWrite = () => Promise.reject(new DiskFullError());
    const secondApp = await relaunchAfter(firstApp);
    resetHooks(firstApp.device.hooks);

    expect(await readNotebook(await relaunchAfter(secondApp))).toEqual(expectedNotebook);
  });
});

describe('the source file', () => {
  it('is deleted once a later launch has verified the photos', async () => {
    const app = await createRestoredApp();

    expect([await countImportFiles(app), await countImportFiles(await relaunchAfter(app))]).toEqual([1, 0]);
  });

  it('is kept by a launch before the photos are sure to be flushed', async () => {
    expect(await countImportFiles(await relaunchAfter(await createRestoredApp(), WRITEBACK_DELAY_MS - 1))).toBe(1);
  });

  it('is kept until repaired photos are verified', async () => {
    const firstApp = await createRestoredApp();
    await damageFiles(firstApp, 'photos', truncateBytes);

    const app = await relaunchAfter(firstApp);

    expect([await countImportFiles(app), await countImportFiles(await relaunchAfter(app))]).toEqual([1, 0]);
  });

  it('is deleted by the next Replace', async () => {
    const app = await createRestoredApp();

    await restoreBackup(app);

    expect(await countImportFiles(app)).toBe(1);
  });

  it('is not kept if it has no photos', async () => {
    const app = await createTransferApp();

    await importFile(app, writeExternalFile(await buildHobnoteZip()), 'merge');

    expect(await countImportFiles(app)).toBe(0);
  });
});

describe('the hidden tags of a Replace', () => {
  it('are applied by the next launch if the settings could not be written', async () => {
    const firstApp = await createSeededApp('Bean', ['drink']);
    const setItem = jest.spyOn(firstApp.device.keyValueStorage, 'setItem').mockRejectedValue(new DiskFullError());
    await restoreBackup(firstApp);
    setItem.mockRestore();

    expect((await readNotebook(await relaunchAfter(firstApp))).hiddenTagNames).toEqual(['meat']);
  });

  it('do not overwrite a later change', async () => {
    const firstApp = await createRestoredApp();
    await firstApp.settingsStore.getState().updateSettings({ hiddenTagNames: ['drink'] });

    expect((await readNotebook(await relaunchAfter(firstApp))).hiddenTagNames).toEqual(['drink']);
  });
});
