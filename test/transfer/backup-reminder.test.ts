import { MILLISECONDS_PER_DAY } from '@domain/measures/time-units';
import { createFixtureDevice } from '@test/frozen-formats/fixture-files';

import { listRecipes } from './merge-actions';
import { addTags, createTransferApp, importFile, shareBackup, type TransferApp } from './transfer-app';

async function addRecipes(app: TransferApp, recipeCount: number) {
  for (let index = 0; index < recipeCount; index++) await app.addRecipe({ title: `Soup ${index}` });
}

async function createAppWithRecipes(recipeCount: number) {
  const app = await createTransferApp();
  await addRecipes(app, recipeCount);
  return app;
}

/** Returns the recipe count of the reminder that shows after `dayCount` days, or undefined if none shows. */
async function getReminderCount(app: TransferApp, dayCount = 0) {
  app.device.clock.skipTime(dayCount * MILLISECONDS_PER_DAY);
  await app.backupReminderStore.getState().loadReminder();
  return app.backupReminderStore.getState().reminder?.changedRecipeCount;
}

it.each([
  [0, 60, undefined],
  [9, 0, undefined],
  [10, 0, 10],
  [1, 30, undefined],
  [1, 31, 1],
])('for %i new recipes after %i days gives the count %s', async (recipeCount, dayCount, expectedCount) => {
  const app = await createAppWithRecipes(recipeCount);
  await getReminderCount(app);

  expect(await getReminderCount(app, dayCount)).toBe(expectedCount);
});

it('shows no reminder after a backup', async () => {
  const app = await createAppWithRecipes(10);

  await shareBackup(app);

  expect(await getReminderCount(app, 60)).toBeUndefined();
});

it('counts only the recipes that changed after the last backup', async () => {
  const app = await createAppWithRecipes(10);
  await shareBackup(app);

  await app.addRecipe();

  expect(await getReminderCount(app, 31)).toBe(1);
});

it.each([
  ['merge', 1, 11],
  ['merge', 0, undefined],
  ['replace', 1, undefined],
] as const)('after a %s of ten recipes into %i gives the count %s', async (mode, existingCount, expectedCount) => {
  const app = await createAppWithRecipes(existingCount);

  await importFile(app, await shareBackup(await createAppWithRecipes(10)), mode);

  expect(await getReminderCount(app)).toBe(expectedCount);
});

it.each([
  [13, undefined],
  [14, 10],
])('%i days after a postponement gives the count %s', async (dayCount, expectedCount) => {
  const app = await createAppWithRecipes(10);

  await app.backupReminderStore.getState().postponeReminder();

  expect(await getReminderCount(app, dayCount)).toBe(expectedCount);
});

it('shows no reminder for recipes that release 1.0 backed up', async () => {
  const app = await createTransferApp(await createFixtureDevice(1));
  const lastBackup = { createdAt: '2027-02-01T00:00:00.000Z', outcome: 'saved' } as const;
  await app.settingsStore.getState().updateSettings({ lastBackup });

  expect(await getReminderCount(app, 90)).toBeUndefined();
});

it('counts the recipes that release 1.0 never backed up', async () => {
  const app = await createTransferApp(await createFixtureDevice(1));
  await app.settingsStore.getState().updateSettings({ lastBackup: null });

  expect(await getReminderCount(app, 90)).toBeGreaterThan(0);
});

it('counts a later edit of a recipe that release 1.0 backed up', async () => {
  const app = await createTransferApp(await createFixtureDevice(1));
  app.device.clock.skipTime(90 * MILLISECONDS_PER_DAY);
  const lastBackup = { createdAt: '2027-02-01T00:00:00.000Z', outcome: 'saved' } as const;
  await app.settingsStore.getState().updateSettings({ lastBackup });
  const [recipe] = await listRecipes(app);

  await app.recipeService.saveRecipe({ ...recipe!, notes: 'Less salt.' });

  expect(await getReminderCount(app, 31)).toBe(1);
});

it('does not count a deleted recipe that had a tag', async () => {
  const app = await createAppWithRecipes(10);
  const { id } = await app.addRecipe({ tagIds: await addTags(app, ['Picnic']) });

  await app.recipeService.deleteRecipes([id]);

  expect(await getReminderCount(app)).toBe(10);
});

it.each([
  [0, 10],
  [1, undefined],
])(
  'for ten recipes added after an automatic backup gives after %i days the count %s',
  async (dayCount, expectedCount) => {
    const app = await createTransferApp();
    await app.automaticBackupStore!.getState().chooseDirectory();
    await app.automaticBackupStore!.getState().runDueBackup();

    await addRecipes(app, 10);

    expect(await getReminderCount(app, dayCount)).toBe(expectedCount);
  },
);
