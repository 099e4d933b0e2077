import * as fs from 'node:fs';
import { fileURLToPath } from 'node:url';

import { needsResolution } from '@domain/backup/import-preview';
import { UnreadableFileError } from '@domain/errors/errors';
import { listSteps } from '@domain/recipes/recipe';
import { createPlanRepository } from '@infrastructure/sqlite/plan-repository';
import { createShoppingRepository } from '@infrastructure/sqlite/shopping-repository';
import {
  buildHobnoteZip,
  buildPhotoBytes,
  buildRecipeRecord,
  writeExternalFile,
} from '@test/builders/archive-builders';
import { buildStep, buildStepSection } from '@test/builders/recipe-builders';
import { failSql, resetHooks } from '@test/support/storage-hooks';

import {
  buildChoice,
  createDevicePair,
  editRecipe,
  getRecipe,
  listStatuses,
  mergeFile,
  previewFile,
} from './merge-actions';
import {
  addMeal,
  addPhoto,
  createTransferApp,
  dumpStorage,
  getPhase,
  getStatus,
  importFile,
  listTitles,
  readNotebook,
  shareBackup,
  shareRecipe,
  type TransferApp,
} from './transfer-app';

const SOUP = 'Leek soup';
const PIE = 'Leek pie';

async function createConflict() {
  const { local, remote } = await createDevicePair();
  await editRecipe(local, SOUP, { notes: 'Local' });
  await editRecipe(remote, SOUP, { notes: 'Remote' });
  return { local, remote };
}

async function planSoup(app: TransferApp, id: string, date: string): Promise<void> {
  const recipeId = (await getRecipe(app, SOUP)).id;
  await createPlanRepository(app.database).saveMeals([
    { id, date, position: 0, title: SOUP, recipeId, servings: 4, scaleFactor: 1 },
  ]);
}

function listMeals(app: TransferApp) {
  return createPlanRepository(app.database).listMeals('2027-01-01', '2027-12-31');
}

describe('a recipe that changed on one side', () => {
  it('is updated, and stays one recipe after two merges each way', async () => {
    const { local, remote } = await createDevicePair();
    await editRecipe(remote, SOUP, { notes: 'Less salt.' });

    expect(await listStatuses(local, await shareBackup(remote))).toEqual(['remotelyChanged', 'unchanged']);
    expect(await listStatuses(remote, await shareBackup(local))).toEqual(['locallyChanged', 'unchanged']);
    for (let round = 0; round < 2; round++) {
      await mergeFile(remote, await shareBackup(local));
      await mergeFile(local, await shareBackup(remote));
    }

    expect(await listTitles(local)).toEqual([SOUP, PIE]);
    expect(await readNotebook(local)).toEqual(await readNotebook(remote));
  });

  it('keeps its links, step ids and photo files in an update', async () => {
    const { local, remote } = await createDevicePair();
    const soup = await getRecipe(local, SOUP);
    await planSoup(local, 'meal', '2027-01-08');
    await editRecipe(remote, SOUP, {
      stepSections: [buildStepSection([buildStep({ text: 'Chop.' }), ...listSteps(remote.soup)])],
    });

    await mergeFile(local, await shareBackup(remote));

    const updatedSoup = await getRecipe(local, SOUP);
    expect(updatedSoup).toMatchObject({ id: soup.id, coverPhotos: soup.coverPhotos });
    expect(listSteps(updatedSoup)).toEqual([expect.objectContaining({ text: 'Chop.' }), ...listSteps(soup)]);
    expect(await listMeals(local)).toMatchObject([{ recipeId: soup.id }]);
    expect((await createShoppingRepository(local.database).listSourceTitles()).get(soup.id)).toBe(SOUP);
  });

  it('is asked about again after Skip', async () => {
    const { local, remote } = await createDevicePair();
    await editRecipe(remote, SOUP, { notes: 'Less salt.' });
    const uri = await shareBackup(remote);

    await mergeFile(local, uri, 'skip');

    expect(await listStatuses(local, uri)).toEqual(['remotelyChanged', 'unchanged']);
  });

  it('is not reverted on the side that changed it after "Keep both"', async () => {
    const { local, remote } = await createDevicePair();
    await editRecipe(remote, SOUP, { notes: 'Less salt.' });

    await mergeFile(local, await shareBackup(remote), 'keepBoth');

    expect(await listStatuses(remote, await shareBackup(local))).toEqual(['new', 'unchanged', 'unchanged']);
  });

  it('keeps its text in a third notebook, which adds the other, after "Keep both"', async () => {
    const { local, remote } = await createDevicePair();
    const third = await createTransferApp();
    await importFile(third, await shareBackup(remote), 'replace');
    await editRecipe(remote, SOUP, { notes: 'Less salt.' });
    await mergeFile(local, await shareBackup(remote), 'keepBoth');

    await mergeFile(third, await shareBackup(local));

    expect(await readNotebook(third)).toEqual(await readNotebook(local));
  });

  it('is a conflict if the update would drop a photo', async () => {
    const { local, remote } = await createDevicePair();
    await editRecipe(remote, SOUP, { coverPhotos: [] });

    expect(await listStatuses(local, await shareBackup(remote))).toEqual(['conflict', 'unchanged']);
  });

  it('gets a suffix if its new title is taken', async () => {
    const { local, remote } = await createDevicePair();
    await local.addRecipe({ title: 'Broth' });
    await editRecipe(remote, SOUP, { title: 'Broth' });

    await mergeFile(local, await shareBackup(remote));

    expect(await listTitles(local)).toEqual(['Broth (imported)', PIE, 'Broth']);
  });

  it('returns to the preview if it was edited after the preview', async () => {
    const { local, remote } = await createDevicePair();
    await editRecipe(remote, SOUP, { notes: 'Remote' });
    await local.openFile(await shareBackup(remote));
    await editRecipe(local, SOUP, { notes: 'Local' });

    await local.confirmImport(buildChoice(getPhase(local, 'preview').preview, 'update'));

    expect(getPhase(local, 'preview').preview.recipes[0]?.status).toBe('conflict');
  });
});

describe('a conflict', () => {
  it.each([
    ['keepBoth', ['Local', null, 'Remote']],
    ['keepLocal', ['Local', null]],
    ['update', ['Remote', null]],
  ] as const)('is not asked about again after %s', async (resolution, expectedNotes) => {
    const { local, remote } = await createConflict();
    const uri = await shareBackup(remote);
    expect(await listStatuses(local, uri)).toEqual(['conflict', 'unchanged']);

    await mergeFile(local, uri, resolution);

    expect((await readNotebook(local)).recipes.map(({ notes }) => notes)).toEqual(expectedNotes);
    expect((await previewFile(local, uri)).recipes.filter(({ status }) => needsResolution(status))).toEqual([]);
  });

  async function keepBothOnBothSides() {
    const { local, remote } = await createConflict();
    const localUri = await shareBackup(local);
    await mergeFile(local, await shareBackup(remote), 'keepBoth');
    await mergeFile(remote, localUri, 'keepBoth');
    return { local, remote };
  }

  it.each([
    [SOUP, ['Local', null]],
    [`${SOUP} (imported)`, [null, 'Remote']],
  ])('deletes the same text as the other side\'s "%s" after both have kept both', async (title, expectedNotes) => {
    const { local, remote } = await keepBothOnBothSides();
    await remote.recipeService.deleteRecipes([(await getRecipe(remote, title)).id]);

    await mergeFile(local, await shareBackup(remote), 'update', ({ remoteDeletions }) => ({
      deletedRecipeIds: remoteDeletions.map(({ localRecipe }) => localRecipe.id),
    }));

    expect((await readNotebook(local)).recipes.map(({ notes }) => notes)).toEqual(expectedNotes);
  });

  it('is settled after both sides have kept both', async () => {
    const { local, remote } = await keepBothOnBothSides();

    expect(await listStatuses(local, await shareBackup(remote))).toEqual(['unchanged', 'unchanged', 'unchanged']);
  });

  it('numbers the title of a second copy', async () => {
    const { local, remote } = await createConflict();
    await mergeFile(local, await shareBackup(remote), 'keepBoth');
    await editRecipe(remote, SOUP, { notes: 'Remote 2' });

    await mergeFile(local, await shareBackup(remote), 'keepBoth');

    expect(await listTitles(local)).toEqual([SOUP, PIE, `${SOUP} (imported)`, `${SOUP} (imported 2)`]);
  });
});

describe('a deletion', () => {
  it('links a recipe to the equal copy that the other side has kept', async () => {
    const { local, remote } = await createDevicePair();
    await importFile(remote, await shareBackup(remote), 'merge');
    await remote.recipeService.deleteRecipes([remote.soup.id, remote.pie.id]);
    await mergeFile(local, await shareBackup(remote));

    await editRecipe(remote, `${SOUP} (imported)`, { notes: 'Less salt.' });

    expect(await listStatuses(local, await shareBackup(remote))).toEqual(['remotelyChanged', 'unchanged']);
  });

  async function deleteRemoteSoup() {
    const { local, remote } = await createDevicePair();
    await remote.recipeService.deleteRecipes([remote.soup.id]);
    return { local, remote, uri: await shareBackup(remote), id: (await getRecipe(local, SOUP)).id };
  }

  it('is reported on the side that made it', async () => {
    const { local, remote } = await deleteRemoteSoup();

    expect(await listStatuses(remote, await shareBackup(local))).toEqual(['locallyDeleted', 'unchanged']);
  });

  it('is still reported on the other side after a Merge that does not select it', async () => {
    const { local, uri, id } = await deleteRemoteSoup();

    await mergeFile(local, uri);

    expect((await previewFile(local, uri)).remoteDeletions).toMatchObject([
      { localRecipe: { id }, hasUndeletedEdit: false },
    ]);
  });

  it('removes the recipe and its photos when it is selected', async () => {
    const { local, uri, id } = await deleteRemoteSoup();

    await mergeFile(local, uri, 'update', () => ({ deletedRecipeIds: [id] }));

    expect(await listTitles(local)).toEqual([PIE]);
    expect(await local.fileStorage.listFileNames('photos')).toHaveLength(1);
  });
});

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

it('adds a shared recipe that the notebook has as a copy, which can update the earlier one', async () => {
  const { local, remote } = await createDevicePair();
  const { id } = await getRecipe(local, SOUP);
  await editRecipe(remote, SOUP, { notes: 'Less salt.' });

  await local.openFile(await shareRecipe(remote, remote.soup.id));
  const { result } = getPhase(local, 'done');
  expect(result.earlierRecipeId).toBe(id);
  expect(await listTitles(local)).toEqual([SOUP, PIE, `${SOUP} (imported)`]);
  await local.updateEarlierRecipe(id, result.recipeIds[0]!);

  expect(await readNotebook(local)).toEqual(await readNotebook(remote));
  expect(await local.fileStorage.listFileNames('photos')).toHaveLength(3);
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
