import { spawnSync } from 'node:child_process';
import * as path from 'node:path';
import { fileURLToPath } from 'node:url';

import { DiskFullError, LimitExceededError } from '@domain/errors/errors';
import { TRANSFER_LIMITS } from '@domain/transfer/transfer-limits';
import { buildPhotoBytes, readZip } from '@test/builders/archive-builders';
import { resetHooks } from '@test/support/storage-hooks';

import {
  addPhoto,
  createFilledApp,
  createTransferApp,
  importFile,
  readNotebook,
  shareBackup,
  shareRecipe,
} from './transfer-app';

const CANCELLED_RESULT = { outcome: 'cancelled', missingPhotoRecipeTitles: [] };

/** `npm test` needs only Node, so the test that runs Info-ZIP's `unzip` is skipped where it is not installed. */
const itWithUnzip = spawnSync('unzip', ['-v']).status === 0 ? it : it.skip;

async function readManifest(uri: string) {
  return JSON.parse(String((await readZip(uri))['manifest.json']));
}

itWithUnzip('writes archives that `unzip -t` accepts', async () => {
  const app = await createFilledApp('Leek');
  const uris = [
    await shareBackup(app),
    await shareRecipe(app, app.soup.id),
    await shareBackup(await createTransferApp()),
  ];

  expect(uris.map((uri) => spawnSync('unzip', ['-t', fileURLToPath(uri)]).status)).toEqual([0, 0, 0]);
});

describe('exportBackup', () => {
  it('names the file after the date', async () => {
    const uri = await shareBackup(await createTransferApp());

    expect(path.basename(fileURLToPath(uri))).toMatch(/^Hobnote backup 2027-01-0[78]\.zip$/);
  });

  it('writes photos that another ZIP library reads', async () => {
    const app = await createFilledApp('Leek');
    const coverFileName = app.soup.coverPhotos[0]!.fileName;

    const uri = await shareBackup(app);

    expect((await readZip(uri))[`photos/${coverFileName}`]).toEqual(Buffer.from(buildPhotoBytes('Leek cover')));
  });

  it('writes the documented manifest', async () => {
    const app = await createFilledApp('Leek', ['meat']);
    const coverFileName = app.soup.coverPhotos[0]!.fileName;

    const uri = await shareBackup(app);

    const { recipes, tags, ...header } = await readManifest(uri);
    expect(header).toEqual({
      formatVersion: 1,
      kind: 'full',
      exportedAt: '2027-01-07T12:00:00.000Z',
      shoppingItems: [
        {
          name: 'Leek',
          quantity: 2,
          unit: null,
          note: null,
          checked: false,
          addedAt: '2027-01-03T09:00:00.000Z',
          checkedAt: null,
          sourceRecipeIds: [app.pie.id, app.soup.id],
        },
      ],
    });
    expect(tags).toContainEqual({ name: 'meat', builtIn: true, isHidden: true });
    expect(tags).toContainEqual({ name: 'Unused Leek', builtIn: false, isHidden: false });
    expect(recipes[0]).toEqual({
      id: app.soup.id,
      title: 'Leek soup',
      description: null,
      source: null,
      notes: null,
      prepMinutes: null,
      cookMinutes: null,
      servings: 4,
      hasServingCount: true,
      yieldText: null,
      isFavourite: true,
      cardColor: '#E4644F',
      cardPattern: 'gingham',
      createdAt: '2027-01-02T10:00:00.000Z',
      updatedAt: '2027-01-02T10:00:00.000Z',
      lastCookedAt: '2027-01-05T19:00:00.000Z',
      tags: ['dinner', 'Leek'],
      coverPhotos: [{ fileName: coverFileName, width: 40, height: 30 }],
      sections: [
        {
          kind: 'ingredient',
          title: null,
          ingredients: [{ quantity: 1 / 3, quantityMax: null, unit: 'kg', name: 'Leek', note: null }],
        },
        { kind: 'step', title: null, steps: [{ text: 'Simmer.', timerSeconds: 600, photos: [expect.any(Object)] }] },
      ],
    });
  });

  it.each([
    ['share', 'prepared', 1],
    ['directory', 'saved', 0],
  ] as const)('records the destination "%s" as "%s" and keeps %i file', async (destination, outcome, fileCount) => {
    const app = await createFilledApp('Leek');

    expect(await app.exportBackup(destination)).toEqual({ outcome, missingPhotoRecipeTitles: [] });

    expect(app.settingsStore.getState().settings.lastBackup).toEqual({
      createdAt: '2027-01-07T12:00:00.000Z',
      outcome,
    });
    expect(await app.fileStorage.listFileNames('exports')).toHaveLength(fileCount);
  });

  it('records no backup when the directory picker is cancelled', async () => {
    const app = await createFilledApp('Leek');
    app.device.sharing.isDirectoryPickerCancelled = true;

    expect(await app.exportBackup('directory')).toEqual(CANCELLED_RESULT);
    expect(app.settingsStore.getState().settings.lastBackup).toBeNull();
  });

  it.each(['missing', 'truncated'])('leaves out a %s photo, names its recipe and still restores', async (damage) => {
    const app = await createFilledApp('Leek');
    const file = { directory: 'photos', fileName: app.pie.coverPhotos[0]!.fileName } as const;
    await (damage === 'missing'
      ? app.fileStorage.deleteFile(file)
      : app.fileStorage.writeFile(file, new Uint8Array(3)));

    expect(await app.exportBackup('share')).toEqual({ outcome: 'prepared', missingPhotoRecipeTitles: ['Leek pie'] });

    const target = await createTransferApp();
    expect((await importFile(target, app.device.sharing.sharedFileUris[0]!, 'replace')).lostPhotos).toEqual([]);
    expect((await readNotebook(target)).recipes.map(({ coverPhotos }) => coverPhotos.length)).toEqual([1, 0]);
  });

  it('leaves out a photo whose file cannot be read', async () => {
    const app = await createFilledApp('Leek');
    jest.spyOn(app.fileStorage, 'readFile').mockRejectedValueOnce(new Error('EIO'));

    expect(await app.exportBackup('share')).toEqual({ outcome: 'prepared', missingPhotoRecipeTitles: ['Leek soup'] });
  });

  it('keeps a shared backup for its receiver when another is saved on the same day', async () => {
    const app = await createFilledApp('Leek');
    const sharedFileName = path.basename(fileURLToPath(await shareBackup(app)));

    await app.exportBackup('directory');

    expect(await app.fileStorage.listFileNames('exports')).toEqual([sharedFileName]);
  });

  it('keeps two files at most for the backups of one day', async () => {
    const app = await createFilledApp('Leek');

    for (let backupIndex = 0; backupIndex < 4; backupIndex++) await app.exportBackup('share');

    expect(await app.fileStorage.listFileNames('exports')).toHaveLength(2);
  });

  it('keeps a recipe that is deleted during the backup, with its photos', async () => {
    const app = await createFilledApp('Leek');
    const expectedNotebook = await readNotebook(app);
    app.device.hooks.beforeFileWrite = () => app.recipeService.deleteRecipe(app.pie);

    const target = await createTransferApp();
    await importFile(target, await shareBackup(app), 'replace');

    expect(await readNotebook(target)).toEqual(expectedNotebook);
  });

  it('reports rising progress until the share sheet opens', async () => {
    const app = await createFilledApp('Leek');
    const progressValues: (number | null)[] = [];
    const unsubscribe = app.exportStore.subscribe(({ progress }) => progressValues.push(progress));
    jest.spyOn(app.device.sharing, 'shareZipFile').mockImplementation(async () => unsubscribe());

    await app.exportBackup('share');

    expect(progressValues.pop()).toBeNull();
    expect(progressValues).toEqual([0, ...progressValues.slice(1, -1).sort(), 1]);
  });

  it('keeps the screen on while it writes', async () => {
    const app = await createFilledApp('Leek');
    const screenOnCounts = new Set();
    app.device.hooks.beforeFileWrite = () => screenOnCounts.add(app.device.system.keepScreenOnCount);

    await app.exportBackup('share');

    expect([...screenOnCounts, app.device.system.keepScreenOnCount]).toEqual([1, 0]);
  });

  it('shares nothing and leaves no file after a cancellation', async () => {
    const app = await createFilledApp('Leek');
    app.device.hooks.beforeFileWrite = app.cancelExport;

    expect(await app.exportBackup('share')).toEqual(CANCELLED_RESULT);

    expect(app.device.sharing.sharedFileUris).toEqual([]);
    expect(await app.fileStorage.listFileNames('exports')).toEqual([]);
    expect(app.exportStore.getState().progress).toBeNull();
  });

  it('rejects on a full disk without a file or a backup record', async () => {
    const app = await createFilledApp('Leek');
    app.device.hooks.beforeFileWrite = () => Promise.reject(new DiskFullError());

    await expect(app.exportBackup('share')).rejects.toThrow(DiskFullError);

    expect(await app.fileStorage.listFileNames('exports')).toEqual([]);
    expect(app.settingsStore.getState().settings.lastBackup).toBeNull();
  });

  it('succeeds after a failed attempt', async () => {
    const app = await createFilledApp('Leek');
    app.device.hooks.beforeFileWrite = () => Promise.reject(new DiskFullError());
    await expect(app.exportBackup('share')).rejects.toThrow(DiskFullError);

    resetHooks(app.device.hooks);

    expect((await app.exportBackup('share')).outcome).toBe('prepared');
  });

  it('rejects instead of writing a backup that is past a limit of the reader', async () => {
    const app = await createTransferApp();
    await app.addRecipe({ coverPhotos: [await addPhoto(app, new Uint8Array(TRANSFER_LIMITS.photoByteCount + 1))] });

    await expect(app.exportBackup('share')).rejects.toThrow(LimitExceededError);
  });

  it('opens one share sheet for two simultaneous calls', async () => {
    const app = await createFilledApp('Leek');

    const results = await Promise.all([app.exportBackup('share'), app.exportBackup('share')]);

    expect(results.map(({ outcome }) => outcome)).toEqual(['prepared', 'cancelled']);
    expect(app.device.sharing.sharedFileUris).toHaveLength(1);
  });
});

describe('exportRecipe', () => {
  it('names the file after the title', async () => {
    const app = await createFilledApp('Leek');

    const uri = await shareRecipe(app, app.soup.id);

    expect(path.basename(fileURLToPath(uri))).toBe('Leek soup.zip');
  });

  it("shares one recipe with its photos, without the sender's own data", async () => {
    const app = await createFilledApp('Leek');

    const uri = await shareRecipe(app, app.soup.id);

    expect(Object.keys(await readZip(uri))).toHaveLength(3);
    expect(await readManifest(uri)).toEqual({
      formatVersion: 1,
      kind: 'recipe',
      exportedAt: '2027-01-07T12:00:00.000Z',
      recipes: [expect.objectContaining({ tags: ['dinner', 'Leek'], isFavourite: false, lastCookedAt: null })],
    });
  });

  it('is not recorded as a backup', async () => {
    const app = await createFilledApp('Leek');

    await shareRecipe(app, app.soup.id);

    expect(app.settingsStore.getState().settings.lastBackup).toBeNull();
  });
});
