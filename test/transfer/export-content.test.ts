import { spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

import { TRANSFER_LIMITS } from '@domain/backup/transfer-limits';
import { LimitExceededError } from '@domain/errors/errors';
import { DEFAULT_SHOPPING_PROFILE } from '@domain/shopping/shopping-profile';
import { buildPhotoBytes, readManifest, readZip } from '@test/builders/archive-builders';

import {
  addPhoto,
  createSeededApp,
  createTransferApp,
  importFile,
  readNotebook,
  shareBackup,
  shareRecipe,
} from './transfer-app';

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

  it('keeps a recipe that is deleted during the backup, with its photos', async () => {
    const app = await createSeededApp('Leek');
    const expectedNotebook = await readNotebook(app);
    app.device.hooks.beforeFileWrite = () => app.recipeService.deleteRecipes([app.pie.id]);

    const target = await createTransferApp();
    await importFile(target, await shareBackup(app), 'replace');

    expect(await readNotebook(target)).toEqual(expectedNotebook);
  });

  it('rejects instead of writing a backup that is past a limit of the reader', async () => {
    const app = await createTransferApp();
    await app.addRecipe({ coverPhotos: [await addPhoto(app, new Uint8Array(TRANSFER_LIMITS.photoByteCount + 1))] });

    await expect(app.exportBackup('share')).rejects.toThrow(LimitExceededError);
  });
});
