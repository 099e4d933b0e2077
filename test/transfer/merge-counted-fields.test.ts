import { UnreadableFileError } from '@domain/errors/errors';
import { RECIPE_LIMITS } from '@domain/recipes/recipe-limits';
import { buildHobnoteZip, buildRecipeRecord, writeExternalFile } from '@test/builders/archive-builders';
import { buildForeignZip, buildPaprikaFile } from '@test/builders/foreign-file-builders';

import { createDevicePair, editRecipe, getRecipe, listStatuses, mergeFile, previewFile } from './merge-actions';
import {
  addTags,
  createSeededApp,
  createTransferApp,
  importFile,
  readNotebook,
  shareBackup,
  type TransferApp,
} from './transfer-app';

/** A favourite with the tags "dinner" and "Leek". */
const SOUP = 'Leek soup';
const PIE = 'Leek pie';

type SeededApp = Awaited<ReturnType<typeof createSeededApp>>;

function getTagId(app: TransferApp, name: string): string {
  return app.tagStore.getState().tags.find((tag) => tag.name === name).id;
}

function removeTag(app: SeededApp, name: string) {
  return app.tagStore
    .getState()
    .updateRecipeTags([app.soup.id], { addedTags: [], removedTagIds: [getTagId(app, name)] });
}

function renameTag(app: TransferApp, name: string, newName: string): Promise<void> {
  return app.tagStore.getState().renameTag(getTagId(app, name), newName);
}

async function rateSoup(app: TransferApp, rating: number | null): Promise<void> {
  await app.recipeService.setRating((await getRecipe(app, SOUP)).id, rating);
}

async function readSoup(app: TransferApp) {
  const { recipes, tags } = await readNotebook(app);
  return { ...recipes[0], customTagNames: tags.filter(({ builtIn }) => !builtIn).map(({ name }) => name) };
}

describe.each<[string, (app: SeededApp) => Promise<unknown>, object]>([
  ['a removed favourite', (app) => app.recipeService.setFavourite([app.soup.id], false), { isFavourite: false }],
  [
    'a tag removed in the editor',
    (app) => editRecipe(app, SOUP, { tagIds: [getTagId(app, 'Leek')] }),
    { tagNames: ['Leek'] },
  ],
  [
    'a tag removed from a selection',
    (app) => removeTag(app, 'Leek'),
    { tagNames: ['dinner'], customTagNames: ['Leek', 'Unused Leek'] },
  ],
  [
    'a deleted tag',
    (app) => app.tagStore.getState().deleteTag(getTagId(app, 'Leek')),
    { tagNames: ['dinner'], customTagNames: ['Unused Leek'] },
  ],
  [
    'a merged tag',
    (app) => app.tagStore.getState().mergeTag(getTagId(app, 'Leek'), getTagId(app, 'vegetable')),
    { tagNames: ['dinner', 'vegetable'], customTagNames: ['Unused Leek'] },
  ],
  [
    'a renamed tag',
    (app) => renameTag(app, 'Leek', 'Allium'),
    { tagNames: ['dinner', 'Allium'], customTagNames: ['Allium', 'Unused Leek'] },
  ],
  ['a tag renamed only in case', (app) => renameTag(app, 'Leek', 'LEEK'), { tagNames: ['dinner', 'LEEK'] }],
])('%s', (_change, applyChange, expectedFields) => {
  it('reaches the other notebook', async () => {
    const { local, remote } = await createDevicePair();
    await applyChange(remote);

    await mergeFile(local, await shareBackup(remote));

    expect(await readSoup(local)).toEqual({
      ...(await readSoup(remote)),
      ...expectedFields,
      updatedAt: expect.any(String),
    });
  });

  it('is not undone by an older file', async () => {
    const app = await createSeededApp('Leek');
    const olderUri = await shareBackup(app);
    await applyChange(app);

    await mergeFile(app, olderUri);

    expect(await readSoup(app)).toMatchObject(expectedFields);
  });
});

it('adds favourites, tags and ratings without a question', async () => {
  const { local, remote } = await createDevicePair();
  await editRecipe(local, PIE, { tagIds: await addTags(local, ['Local']) });
  await editRecipe(remote, PIE, { tagIds: await addTags(remote, ['Remote']), isFavourite: true, rating: 4 });
  const uri = await shareBackup(remote);
  expect(await listStatuses(local, uri)).toEqual(['unchanged', 'unchanged']);

  await mergeFile(local, uri);

  expect((await readNotebook(local)).recipes[1]).toMatchObject({
    tagNames: ['Local', 'Remote'],
    isFavourite: true,
    rating: 4,
  });
});

describe('a removed tag', () => {
  it('returns on both sides after Undo', async () => {
    const { local, remote } = await createDevicePair();
    const undoRemoval = await removeTag(remote, 'Leek');
    await mergeFile(local, await shareBackup(remote));
    await undoRemoval();

    await mergeFile(local, await shareBackup(remote));

    expect((await readSoup(local)).tagNames).toEqual(['dinner', 'Leek']);
  });

  it('is on neither recipe after "Keep both"', async () => {
    const { local, remote } = await createDevicePair();
    await editRecipe(local, SOUP, { notes: 'Local', tagIds: [] });
    await editRecipe(remote, SOUP, { notes: 'Remote' });

    await mergeFile(local, await shareBackup(remote), 'keepBoth');

    expect((await readNotebook(local)).recipes.map(({ tagNames }) => tagNames)).toEqual([[], [], []]);
  });

  it.each(['9" tin', 'a.b[0]\\', '__proto__', 'rating', 'Süß 🍰'])('is counted under the name %s', async (name) => {
    const app = await createSeededApp(name);
    const undoRemoval = await removeTag(app, name);
    await undoRemoval();
    const olderUri = await shareBackup(app);
    await removeTag(app, name);

    await mergeFile(app, olderUri);

    expect((await readSoup(app)).tagNames).toEqual(['dinner']);
  });
});

it('keeps a deleted tag on a recipe that the other notebook never saw with it', async () => {
  const { local, remote } = await createDevicePair();
  await editRecipe(local, PIE, { tagIds: [getTagId(local, 'Leek')] });
  await remote.tagStore.getState().deleteTag(getTagId(remote, 'Leek'));

  await mergeFile(local, await shareBackup(remote));

  expect((await readNotebook(local)).recipes.map(({ tagNames }) => tagNames)).toEqual([['dinner'], ['Leek']]);
});

describe('a deleted tag and a removed favourite', () => {
  async function removeAfterBackup() {
    const app = await createSeededApp('Leek');
    const olderUri = await shareBackup(app);
    await app.tagStore.getState().deleteTag(getTagId(app, 'Leek'));
    await app.recipeService.setFavourite([app.soup.id], false);
    return { app, olderUri };
  }

  const selectRestore = () => ({ restoresTags: true });
  const RESTORED_FIELDS = { isFavourite: true, tagNames: ['dinner', 'Leek'] };

  it('are restorable only from a file that has them', async () => {
    const { app, olderUri } = await removeAfterBackup();

    expect((await previewFile(app, olderUri)).hasRestorableTags).toBe(true);
    expect((await previewFile(app, await shareBackup(app))).hasRestorableTags).toBe(false);
  });

  it('return with restoresTags, which keeps a newer rating', async () => {
    const { app, olderUri } = await removeAfterBackup();
    await rateSoup(app, 1);

    await mergeFile(app, olderUri, 'update', selectRestore);

    expect(await readSoup(app)).toMatchObject({ ...RESTORED_FIELDS, rating: 1 });
  });

  it('stay restored after a Merge of a file that has the removals', async () => {
    const { app, olderUri } = await removeAfterBackup();
    const newerUri = await shareBackup(app);
    await mergeFile(app, olderUri, 'update', selectRestore);

    await mergeFile(app, newerUri);

    expect(await readSoup(app)).toMatchObject(RESTORED_FIELDS);
  });

  it('return with their deleted recipe', async () => {
    const { app, olderUri } = await removeAfterBackup();
    await app.recipeService.deleteRecipes([app.soup.id]);

    await mergeFile(app, olderUri, 'update', () => ({ recipeIndexes: [0] }));

    expect((await readNotebook(app)).recipes.find(({ title }) => title === SOUP)).toMatchObject(RESTORED_FIELDS);
  });
});

describe('a rating', () => {
  it.each([2, null])('that changes from 4 to %s reaches the other notebook', async (rating) => {
    const { local, remote } = await createDevicePair();
    await rateSoup(local, 4);
    await mergeFile(remote, await shareBackup(local));
    await rateSoup(remote, rating);

    await mergeFile(local, await shareBackup(remote));

    expect((await readSoup(local)).rating).toBe(rating);
  });

  it.each([
    [2, 5],
    [5, 2],
  ])('is 5 after concurrent changes to %i and %i', async (localRating, remoteRating) => {
    const { local, remote } = await createDevicePair();
    await rateSoup(local, localRating);
    await rateSoup(remote, remoteRating);

    await mergeFile(local, await shareBackup(remote));

    expect((await readSoup(local)).rating).toBe(5);
  });
});

describe('a file without counts', () => {
  const writePaprikaLibrary = (fields: Record<string, unknown>) =>
    writeExternalFile(buildForeignZip({ 'soup.paprikarecipe': buildPaprikaFile(fields) }));
  const writeVersion1Backup = async (fields: object) =>
    writeExternalFile(await buildHobnoteZip({ recipes: [buildRecipeRecord(fields)] }));

  it('of release 1.0 adds tags and removes nothing', async () => {
    const app = await createTransferApp();
    await importFile(app, await writeVersion1Backup({ isFavourite: true, tags: ['Quick'] }), 'replace');

    await mergeFile(app, await writeVersion1Backup({ isFavourite: false, tags: ['Winter'] }));

    expect(await readSoup(app)).toMatchObject({ isFavourite: true, tagNames: ['Quick', 'Winter'] });
  });

  it('of another app replaces no rating', async () => {
    const app = await createTransferApp();
    await mergeFile(app, writePaprikaLibrary({ rating: 3 }));

    await mergeFile(app, writePaprikaLibrary({ rating: 5 }));

    expect((await readSoup(app)).rating).toBe(3);
  });
});

describe('a count', () => {
  it.each([-1, 1.5, '1', null, RECIPE_LIMITS.changeCount.max + 1])('of %j is refused', async (count) => {
    const recipes = [buildRecipeRecord({ changeCounts: { rating: count } })];
    const uri = writeExternalFile(await buildHobnoteZip({ formatVersion: 2, recipes }));

    await expect(mergeFile(await createTransferApp(), uri)).rejects.toThrow(UnreadableFileError);
  });

  it('stops at its limit', async () => {
    const app = await createTransferApp();
    const changeCounts = { rating: RECIPE_LIMITS.changeCount.max };
    await app.addRecipe({ title: SOUP, changeCounts });

    await rateSoup(app, 2);

    expect(await readSoup(app)).toMatchObject({ rating: 2, changeCounts });
  });
});
