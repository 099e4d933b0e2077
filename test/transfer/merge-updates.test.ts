import { listSteps } from '@domain/recipes/recipe';
import { createPlanRepository } from '@infrastructure/sqlite/plan-repository';
import { createShoppingRepository } from '@infrastructure/sqlite/shopping-repository';
import { buildStep, buildStepSection } from '@test/builders/recipe-builders';

import { buildChoice, createDevicePair, editRecipe, getRecipe, listStatuses, mergeFile } from './merge-actions';
import {
  createTransferApp,
  getPhase,
  importFile,
  listTitles,
  readNotebook,
  shareBackup,
  shareRecipe,
  type TransferApp,
} from './transfer-app';

const SOUP = 'Leek soup';
const PIE = 'Leek pie';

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
