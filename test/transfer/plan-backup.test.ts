import range from 'lodash/range';

import { UnreadableFileError } from '@domain/errors/errors';
import { PLAN_LIMITS } from '@domain/planning/plan-limits';
import { createPlanRepository } from '@infrastructure/sqlite/plan-repository';
import { buildHobnoteZip, writeExternalFile } from '@test/builders/archive-builders';
import { buildMeal } from '@test/builders/meal-builders';

import { addMeal, createTransferApp, getPhase, importFile, shareBackup, type TransferApp } from './transfer-app';

function listMeals(app: TransferApp) {
  return createPlanRepository(app.database).listMeals('0000-01-01', '9999-12-31');
}

it('replaces the plan, and links its meals to the restored recipes', async () => {
  const [source, target] = [await createTransferApp(), await createTransferApp()];
  const soup = await source.addRecipe({ title: 'Soup' });
  await addMeal(source, { id: 'soup-meal', title: 'Soup', recipeId: soup.id, servings: 6, scaleFactor: 1.5 });
  await addMeal(source, { id: 'text-meal', date: '2027-01-09' });
  await addMeal(target, { id: 'replaced-meal' });

  const { recipeIds } = await importFile(target, await shareBackup(source), 'replace');

  expect(await listMeals(target)).toMatchObject([
    { id: 'soup-meal', servings: 6, scaleFactor: 1.5, recipe: { id: recipeIds[0] } },
    { id: 'text-meal', date: '2027-01-09', title: 'Leftovers', recipe: null },
  ]);
});

it('leaves the plan unchanged when its own backup is merged', async () => {
  const app = await createTransferApp();
  await addMeal(app, { recipeId: (await app.addRecipe()).id });
  const expectedMeals = await listMeals(app);

  await importFile(app, await shareBackup(app), 'merge');

  expect(await listMeals(app)).toEqual(expectedMeals);
});

it('restores a meal whose recipe is not in the file as text', async () => {
  const app = await createTransferApp();
  const zip = await buildHobnoteZip({ kind: 'full', plannedMeals: [buildMeal({ recipeId: 'unknown' })] });

  await importFile(app, writeExternalFile(zip), 'replace');

  expect(await listMeals(app)).toMatchObject([{ title: 'Leftovers', recipe: null }]);
});

it.each([
  ['an invalid date', [buildMeal({ date: '2027-02-30' })]],
  ['a repeated id', [buildMeal({ id: 'meal' }), buildMeal({ id: 'meal' })]],
  ['too many meals on one date', range(PLAN_LIMITS.dailyMealCount + 1).map(() => buildMeal())],
])('refuses a backup whose plan has %s', async (_description, plannedMeals) => {
  const app = await createTransferApp();

  await app.openFile(writeExternalFile(await buildHobnoteZip({ kind: 'full', plannedMeals })));

  expect(getPhase(app, 'failed').error).toBeInstanceOf(UnreadableFileError);
});
