import { spawnSync } from 'node:child_process';
import * as path from 'node:path';
import { fileURLToPath } from 'node:url';

import { TRANSFER_LIMITS } from '@domain/backup/transfer-limits';
import { DiskFullError, LimitExceededError } from '@domain/errors/errors';
import { DEFAULT_SHOPPING_PROFILE } from '@domain/shopping/shopping-profile';
import { buildPhotoBytes, readManifest, readZip } from '@test/builders/archive-builders';
import { resetHooks } from '@test/support/storage-hooks';

import {
  addPhoto,
  createSeededApp,
  createTransferApp,
  importFile,
  readNotebook,
  shareBackup,
  shareRecipe,
} from './transfer-app';

const CANCELLED_RESULT = { outcome: 'cancelled', missingPhotoRecipeTitles: [] };

/** `npm test` needs only Node, so the test that runs Info-ZIP's `unzip` is skipped where it is not installed. */
const itWithUnzip = spawnSync('unzip', ['-v']).status === 0 ? it : it.skip;

itWithUnzip('writes archives that `unzip -t` accepts', async () => {
  const app = await createSeededApp('Leek');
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
    const app = await createSeededApp('Leek');
    const coverFileName = app.soup.coverPhotos[0]!.fileName;

    const uri = await shareBackup(app);

    expect((await readZip(uri))[`photos/${coverFileName}`]).toEqual(Buffer.from(buildPhotoBytes('Leek cover')));
  });

  it('writes the documented manifest', async () => {
    const app = await createSeededApp('Leek', ['meat']);
    const { fileName, crc32, sha256 } = app.soup.coverPhotos[0]!;

    const uri = await shareBackup(app);

    const { recipes, tags, ...header } = await readManifest(uri);
    expect(header).toEqual({
      formatVersion: 2,
      kind: 'full',
      exportedAt: '2027-01-07T12:00:00.000Z',
      shoppingProfile: DEFAULT_SHOPPING_PROFILE,
      plannedMeals: [],
      deletions: [],
      deletedEntryIds: { meal: [], contribution: [] },
      shoppingItems: [
        {
          checked: false,
          addedAt: '2027-01-03T09:00:00.000Z',
          checkedAt: null,
          contributions: [
            {
              id: expect.any(String),
              name: 'Leek',
              remark: '',
              amounts: [{ quantity: 2, unit: null }],
              addedAt: '2027-01-03T09:00:00.000Z',
              recipeId: null,
              mealId: null,
              source: null,
            },
            expect.objectContaining({ recipeId: app.pie.id }),
            expect.objectContaining({ recipeId: app.soup.id }),
          ],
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
      waitingMinutes: null,
      rating: null,
      originId: expect.any(String),
      revisionId: expect.any(String),
      ancestorIds: [],
      earlierVersions: [],
      stepLengths: [],
      changeCounts: {},
      cookingLog: [{ id: 'entry-1', cookedAt: '2027-01-05T19:00:00.000Z', note: 'More salt.', isDeleted: false }],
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
      coverPhotos: [{ fileName, width: 40, height: 30, crc32, sha256 }],
      sections: [
        {
          kind: 'ingredient',
          title: null,
          ingredients: [{ quantity: 1 / 3, unit: 'kg', name: 'Leek' }],
        },
        { kind: 'step', title: null, steps: [{ text: 'Simmer.', timerSeconds: 600, photos: [expect.any(Object)] }] },
      ],
    });
  });

  it.each([
    ['share', 'prepared', 1],
    ['saveDialog', 'saved', 0],
  ] as const)('records the destination "%s" as "%s" and keeps %i file', async (destination, outcome, fileCount) => {
    const app = await createSeededApp('Leek');

    expect(await app.exportBackup(destination)).toEqual({ outcome, missingPhotoRecipeTitles: [] });

    expect(app.settingsStore.getState().settings.lastBackup).toEqual({
      createdAt: '2027-01-07T12:00:00.000Z',
      outcome,
    });
    expect(await app.fileStorage.listFileNames('exports')).toHaveLength(fileCount);
  });

  it.each([
    ['share', 'sharedFileUris'],
    ['saveDialog', 'savedFileUris'],
  ] as const)('is written in the background, and opens "%s" on return', async (destination, urisKey) => {
    const app = await createSeededApp('Leek');
    const { appLifecycle, clock, hooks, sharing } = app.device;
    hooks.beforeFileWrite = async () => clock.skipTime(100);
    appLifecycle.setInForeground(false);
    const foregroundCheck = Promise.withResolvers<void>();
    jest.spyOn(app.appLifecycle, 'isInForeground').mockImplementationOnce(() => {
      foregroundCheck.resolve();
      return false;
    });

    const result = app.exportBackup(destination);
    await foregroundCheck.promise.then(clock.yieldToEventLoop);
    expect(sharing[urisKey]).toEqual([]);
    appLifecycle.setInForeground(true);
    await result;

    expect(sharing[urisKey]).toHaveLength(1);
  });

  it('records no backup when the save dialog is cancelled', async () => {
    const app = await createSeededApp('Leek');
    app.device.sharing.isSaveDialogCancelled = true;

    expect(await app.exportBackup('saveDialog')).toEqual(CANCELLED_RESULT);
    expect(app.settingsStore.getState().settings.lastBackup).toBeNull();
  });

  it.each(['missing', 'truncated'])('leaves out a %s photo, names its recipe and still restores', async (damage) => {
    const app = await createSeededApp('Leek');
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
    const app = await createSeededApp('Leek');
    jest.spyOn(app.fileStorage, 'readFile').mockRejectedValueOnce(new Error('EIO'));

    expect(await app.exportBackup('share')).toEqual({ outcome: 'prepared', missingPhotoRecipeTitles: ['Leek soup'] });
  });

  it('keeps a shared backup for its receiver when another is saved on the same day', async () => {
    const app = await createSeededApp('Leek');
    const sharedFileName = path.basename(fileURLToPath(await shareBackup(app)));

    await app.exportBackup('saveDialog');

    expect(await app.fileStorage.listFileNames('exports')).toEqual([sharedFileName]);
  });

  it('keeps two files at most for the backups of one day', async () => {
    const app = await createSeededApp('Leek');

    for (let backupIndex = 0; backupIndex < 4; backupIndex++) await app.exportBackup('share');

    expect(await app.fileStorage.listFileNames('exports')).toHaveLength(2);
  });

  it('keeps a recipe that is deleted during the backup, with its photos', async () => {
    const app = await createSeededApp('Leek');
    const expectedNotebook = await readNotebook(app);
    app.device.hooks.beforeFileWrite = () => app.recipeService.deleteRecipes([app.pie.id]);

    const target = await createTransferApp();
    await importFile(target, await shareBackup(app), 'replace');

    expect(await readNotebook(target)).toEqual(expectedNotebook);
  });

  it('reports rising progress until the share sheet opens', async () => {
    const app = await createSeededApp('Leek');
    const progressValues: (number | null)[] = [];
    const unsubscribe = app.exportStore.subscribe(({ progress }) => progressValues.push(progress));
    jest.spyOn(app.device.sharing, 'shareZipFile').mockImplementation(async () => unsubscribe());

    await app.exportBackup('share');

    expect(progressValues.pop()).toBeNull();
    expect(progressValues).toEqual([0, ...progressValues.slice(1, -1).sort(), 1]);
  });

  it('keeps the screen on while it writes', async () => {
    const app = await createSeededApp('Leek');
    const screenOnCounts = new Set();
    app.device.hooks.beforeFileWrite = () => screenOnCounts.add(app.device.system.keepScreenOnCount);

    await app.exportBackup('share');

    expect([...screenOnCounts, app.device.system.keepScreenOnCount]).toEqual([1, 0]);
  });

  it('shares nothing and leaves no file after a cancellation', async () => {
    const app = await createSeededApp('Leek');
    app.device.hooks.beforeFileWrite = app.cancelExport;

    expect(await app.exportBackup('share')).toEqual(CANCELLED_RESULT);

    expect(app.device.sharing.sharedFileUris).toEqual([]);
    expect(await app.fileStorage.listFileNames('exports')).toEqual([]);
    expect(app.exportStore.getState().progress).toBeNull();
  });

  it('rejects on a full disk without a file or a backup record', async () => {
    const app = await createSeededApp('Leek');
    app.device.hooks.beforeFileWrite = () => Promise.reject(new DiskFullError());

    await expect(app.exportBackup('share')).rejects.toThrow(DiskFullError);

    expect(await app.fileStorage.listFileNames('exports')).toEqual([]);
    expect(app.settingsStore.getState().settings.lastBackup).toBeNull();
  });

  it('succeeds after a failed attempt', async () => {
    const app = await createSeededApp('Leek');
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
    const app = await createSeededApp('Leek');

    const results = await Promise.all([app.exportBackup('share'), app.exportBackup('share')]);

    expect(results.map(({ outcome }) => outcome)).toEqual(['prepared', 'cancelled']);
    expect(app.device.sharing.sharedFileUris).toHaveLength(1);
  });
});

describe('exportRecipes', () => {
  it('names the file after the title', async () => {
    const app = await createSeededApp('Leek');

    const uri = await shareRecipe(app, app.soup.id);

    expect(path.basename(fileURLToPath(uri))).toBe('Leek soup.zip');
  });

  it("shares one recipe with its photos, without the sender's own data", async () => {
    const app = await createSeededApp('Leek');

    const uri = await shareRecipe(app, app.soup.id);

    expect(Object.keys(await readZip(uri))).toHaveLength(3);
    expect(await readManifest(uri)).toEqual({
      formatVersion: 2,
      kind: 'recipe',
      exportedAt: '2027-01-07T12:00:00.000Z',
      recipes: [expect.objectContaining({ tags: ['dinner', 'Leek'], isFavourite: false, lastCookedAt: null })],
    });
  });

  it('is not recorded as a backup', async () => {
    const app = await createSeededApp('Leek');

    await shareRecipe(app, app.soup.id);

    expect(app.settingsStore.getState().settings.lastBackup).toBeNull();
  });
});
