import { readFileSync } from 'node:fs';

import range from 'lodash/range';

import { TRANSFER_LIMITS } from '@domain/backup/transfer-limits';
import { createPlanRepository } from '@infrastructure/sqlite/plan-repository';
import { buildHobnoteZip, readManifest, writeExternalFile } from '@test/builders/archive-builders';

import { createDevicePair, getRecipe, mergeFile, previewFile, selectLists } from './merge-actions';
import {
  addMeal,
  addShoppingItem,
  createTransferApp,
  dumpStorage,
  importFile,
  readNotebook,
  shareBackup,
  type TransferApp,
} from './transfer-app';

async function planSoup(app: TransferApp, id: string, date: string): Promise<void> {
  const { id: recipeId, title } = await getRecipe(app, 'Leek soup');
  await addMeal(app, { id, date, title, recipeId });
}

async function clearLists(app: TransferApp): Promise<void> {
  const deletedItemIds = (await app.shoppingRepository.listItems()).map(({ id }) => id);
  await createPlanRepository(app.database).deleteMeals(['meal'], { savedItems: [], deletedItemIds });
}

async function countEntries(app: TransferApp) {
  const { plannedMeals, shoppingItems } = await readNotebook(app);
  return { mealCount: plannedMeals.length, itemCount: shoppingItems.length };
}

/** Returns two notebooks that had one meal and one shopping item, which `remote` has deleted. */
async function createClearedPair() {
  const { local, remote } = await createDevicePair();
  for (const app of [local, remote]) await addMeal(app, { id: 'meal' });
  await clearLists(remote);
  return { local, remote };
}

it('adds what the notebook lacks once, linked to its own recipes', async () => {
  const { local, remote } = await createDevicePair();
  await addShoppingItem(remote, { name: 'milk' });
  await planSoup(local, 'local meal', '2027-01-08');
  await planSoup(remote, 'same meal', '2027-01-08');
  await planSoup(remote, 'remote meal', '2027-01-09');
  const uri = await shareBackup(remote);

  await mergeFile(local, uri, 'update', selectLists);
  const expectedStorage = await dumpStorage(local);
  await mergeFile(local, uri, 'update', selectLists);

  expect(await readNotebook(local)).toMatchObject({
    plannedMeals: [
      { id: 'local meal', recipeIndex: 0 },
      { id: 'remote meal', recipeIndex: 0 },
    ],
    shoppingItems: (await readNotebook(remote)).shoppingItems,
  });
  expect(await dumpStorage(local)).toEqual(expectedStorage);
});

describe('a deleted meal and shopping item', () => {
  it('do not return from the other notebook', async () => {
    const { local, remote } = await createClearedPair();

    await mergeFile(remote, await shareBackup(local), 'update', selectLists);

    expect(await countEntries(remote)).toEqual({ mealCount: 0, itemCount: 0 });
  });

  it.each([
    [{}, { mealCount: 1, itemCount: 1 }],
    [{ includesMealPlan: true }, { mealCount: 0, itemCount: 1 }],
    [{ includesShoppingList: true }, { mealCount: 1, itemCount: 0 }],
  ])('with the choice %j leave the other notebook %j', async (choice, expectedCounts) => {
    const { local, remote } = await createClearedPair();

    await mergeFile(local, await shareBackup(remote), 'update', () => choice);

    expect(await countEntries(local)).toEqual(expectedCounts);
  });

  it('are reported only to a notebook that has them', async () => {
    const { local, remote } = await createClearedPair();
    const uri = await shareBackup(remote);

    expect(await previewFile(local, uri)).toMatchObject({ hasDeletedItems: true, hasDeletedMeals: true });
    expect(await previewFile(remote, uri)).toMatchObject({ hasDeletedItems: false, hasDeletedMeals: false });
  });

  it('are restorable only in the notebook that deleted them', async () => {
    const { local, remote } = await createClearedPair();
    const uri = await shareBackup(local);

    expect(await previewFile(remote, uri)).toMatchObject({ restorableItems: [{}], restorableMeals: [{ id: 'meal' }] });
    expect(await previewFile(local, uri)).toMatchObject({ restorableItems: [], restorableMeals: [] });
  });

  it.each([
    [{ restoresMeals: true }, { mealCount: 1, itemCount: 0 }],
    [{ restoresItems: true }, { mealCount: 0, itemCount: 1 }],
    [
      { restoresMeals: true, ...selectLists() },
      { mealCount: 2, itemCount: 1 },
    ],
    [
      { restoresItems: true, ...selectLists() },
      { mealCount: 1, itemCount: 2 },
    ],
  ])('return once with the choice %j, from a file that also has new ones', async (choice, expectedCounts) => {
    const { local, remote } = await createClearedPair();
    await planSoup(local, 'new meal', '2027-02-01');
    await addShoppingItem(local, { name: 'milk' });
    const uri = await shareBackup(local);

    await mergeFile(remote, uri, 'update', () => choice);
    await mergeFile(remote, uri, 'update', () => choice);

    expect(await countEntries(remote)).toEqual(expectedCounts);
  });

  it('return with Replace', async () => {
    const { local, remote } = await createClearedPair();

    await importFile(remote, await shareBackup(local), 'replace');

    expect(await countEntries(remote)).toEqual({ mealCount: 1, itemCount: 1 });
  });

  it('stay in the other notebook if they were stored again, as by Undo', async () => {
    const { local, remote } = await createClearedPair();
    await addMeal(remote, { id: 'meal' });
    await remote.shoppingRepository.saveChanges({
      savedItems: await local.shoppingRepository.listItems(),
      deletedItemIds: [],
    });

    await mergeFile(local, await shareBackup(remote), 'update', selectLists);

    expect(await countEntries(local)).toEqual({ mealCount: 1, itemCount: 1 });
  });
});

it('restores a cleared list from a backup of release 1.0', async () => {
  const app = await createTransferApp();
  const uri = writeExternalFile(readFileSync('test/fixtures/version-1/backup.zip'));
  await importFile(app, uri, 'replace');
  const { shoppingItems } = await readNotebook(app);
  await clearLists(app);

  await mergeFile(app, uri, 'update', () => ({ restoresItems: true }));

  expect(shoppingItems).not.toEqual([]);
  expect((await readNotebook(app)).shoppingItems).toEqual(shoppingItems);
});

it('drops the oldest tombstone past the limit', async () => {
  const app = await createTransferApp();
  const mealIds = range(TRANSFER_LIMITS.entryDeletionCount).map(String);
  const deletedEntryIds = { meal: mealIds, contribution: [] };
  await importFile(app, writeExternalFile(await buildHobnoteZip({ formatVersion: 2, deletedEntryIds })), 'replace');
  await addMeal(app, { id: 'meal' });

  await clearLists(app);

  expect((await readManifest(await shareBackup(app))).deletedEntryIds.meal).toEqual([...mealIds.slice(1), 'meal']);
});
