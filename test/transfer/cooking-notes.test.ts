import { LimitExceededError } from '@domain/errors/errors';
import { listCookingEntries } from '@domain/recipes/cooking-log';
import { RECIPE_LIMITS } from '@domain/recipes/recipe-limits';

import { editRecipe, getRecipe, listStatuses, mergeFile } from './merge-actions';
import { createTransferApp, importFile, shareBackup, shareRecipe, type TransferApp } from './transfer-app';

const TITLE = 'Soup';
const FIRST_DATE = '2026-12-24T18:00:00.000Z';
const SECOND_DATE = '2027-01-02T18:00:00.000Z';

async function listNotes(app: TransferApp, title = TITLE) {
  return listCookingEntries(await getRecipe(app, title)).map(({ cookedAt, note }) => [cookedAt, note]);
}

async function setLatestNote(app: TransferApp, text: string): Promise<void> {
  const recipe = await getRecipe(app, TITLE);
  await app.recipeService.setCookingNote(recipe.id, listCookingEntries(recipe)[0]!, text);
}

async function deleteLatestEntry(app: TransferApp): Promise<void> {
  const recipe = await getRecipe(app, TITLE);
  await app.recipeService.deleteCookingEntry(recipe.id, listCookingEntries(recipe)[0]!);
}

/** Returns two notebooks whose recipe has a `lastCookedAt` of schema 1, and a later entry with a note. */
async function createDevicePair() {
  const [local, remote] = [await createTransferApp(), await createTransferApp()];
  const { id } = await remote.addRecipe({ title: TITLE, lastCookedAt: FIRST_DATE });
  await remote.recipeService.addCookingEntry(id, SECOND_DATE, 'Less salt');
  await importFile(local, await shareBackup(remote), 'replace');
  return { local, remote };
}

it('restores every date and note from a backup, and keeps them through an edit of the recipe', async () => {
  const { local } = await createDevicePair();

  await editRecipe(local, TITLE, { description: 'Edited' });

  expect(await listNotes(local)).toEqual([
    [SECOND_DATE, 'Less salt'],
    [FIRST_DATE, null],
  ]);
});

it('omits the cooking log from a shared recipe and from a duplicate', async () => {
  const { remote } = await createDevicePair();
  const recipient = await createTransferApp();
  const recipe = await getRecipe(remote, TITLE);

  await recipient.openFile(await shareRecipe(remote, recipe.id));
  await remote.recipeService.duplicateRecipe(recipe, ' (copy)');

  expect(await listNotes(recipient)).toEqual([]);
  expect(await listNotes(remote, 'Soup (copy)')).toEqual([]);
});

it('keeps the date when its note is emptied', async () => {
  const { local } = await createDevicePair();

  await setLatestNote(local, ' \n');

  expect(await listNotes(local)).toEqual([
    [SECOND_DATE, null],
    [FIRST_DATE, null],
  ]);
});

it('rejects a note above the length limit, and keeps the stored note', async () => {
  const { local } = await createDevicePair();

  await expect(setLatestNote(local, 'a'.repeat(RECIPE_LIMITS.cookingNoteLength + 1))).rejects.toThrow(
    LimitExceededError,
  );

  expect(await listNotes(local)).toContainEqual([SECOND_DATE, 'Less salt']);
});

describe('a merge', () => {
  it('applies an edited note without a conflict, and is idempotent', async () => {
    const { local, remote } = await createDevicePair();
    await setLatestNote(remote, 'No salt');

    expect(await listStatuses(local, await shareBackup(remote))).toEqual(['unchanged']);
    await mergeFile(local, await shareBackup(remote), 'skip');
    await mergeFile(local, await shareBackup(remote), 'skip');

    expect(await listNotes(local)).toEqual([
      [SECOND_DATE, 'No salt'],
      [FIRST_DATE, null],
    ]);
  });

  it('keeps both texts of a note that both notebooks have edited', async () => {
    const { local, remote } = await createDevicePair();
    await setLatestNote(local, 'Local');
    await setLatestNote(remote, 'Remote');

    await mergeFile(local, await shareBackup(remote));

    expect((await listNotes(local)).sort()).toEqual([
      [FIRST_DATE, null],
      [SECOND_DATE, 'Local'],
      [SECOND_DATE, 'Remote'],
    ]);
  });

  it('applies a remote deletion to lastCookedAt', async () => {
    const { local, remote } = await createDevicePair();
    await deleteLatestEntry(remote);

    await mergeFile(local, await shareBackup(remote));

    expect(await getRecipe(local, TITLE)).toMatchObject({ lastCookedAt: FIRST_DATE });
  });

  it('does not restore locally deleted entries', async () => {
    const { local, remote } = await createDevicePair();
    await deleteLatestEntry(local);
    await deleteLatestEntry(local);

    await mergeFile(local, await shareBackup(remote));

    expect(await listNotes(local)).toEqual([]);
  });
});
