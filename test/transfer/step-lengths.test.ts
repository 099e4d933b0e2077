import { LimitExceededError } from '@domain/errors/errors';
import { setCustomStepLength } from '@domain/recipes/custom-step-lengths';
import { listSteps } from '@domain/recipes/recipe';
import { listStepPlans } from '@domain/timeline/step-plans';
import { addDishes, createDish, EMPTY_SESSION } from '@domain/timeline/timeline-session';
import { createTimelineRepository } from '@infrastructure/sqlite/timeline-repository';
import { buildStep, buildStepSection } from '@test/builders/recipe-builders';

import { editRecipe, getRecipe, listStatuses, mergeFile } from './merge-actions';
import { createTransferApp, importFile, shareBackup, type TransferApp } from './transfer-app';

const TITLE = 'Soup';
const TEXTS = ['Fry for 5 minutes.', 'Simmer for 20 minutes.', 'Fry for 5 minutes.'];

async function setLength(app: TransferApp, stepIndex: number, minutes: number | null, now = 0): Promise<void> {
  const { id } = await getRecipe(app, TITLE);
  await createTimelineRepository(app.database).updateStepLengths(id, (recipe) =>
    setCustomStepLength(recipe.stepLengths, listSteps(recipe), { stepIndex, minutes, now }),
  );
}

async function listMinutes(app: TransferApp) {
  return listStepPlans(await getRecipe(app, TITLE)).map(({ minutes }) => minutes);
}

function setTexts(app: TransferApp, texts: string[]) {
  return editRecipe(app, TITLE, { stepSections: [buildStepSection(texts.map((text) => buildStep({ text })))] });
}

/** Returns two notebooks in which the cook has set the first step to 9 minutes. */
async function createDevicePair() {
  const [local, remote] = [await createTransferApp(), await createTransferApp()];
  await remote.addRecipe({ title: TITLE, steps: TEXTS.map((text) => ({ text })) });
  await setLength(remote, 0, 9, 1000);
  await importFile(local, await shareBackup(remote), 'replace');
  return { local, remote };
}

it('restores the length of one of two equal steps from a backup', async () => {
  expect(await listMinutes((await createDevicePair()).local)).toEqual([9, 20, 5]);
});

it('keeps a length through an edit of the other steps', async () => {
  const { local } = await createDevicePair();

  await setTexts(local, ['Soak for 30 minutes.', 'Fry for 5 minutes.']);

  expect(await listMinutes(local)).toEqual([30, 9]);
});

it.each([
  ['keeps the length of a reworded step', 'Fry gently for 5 minutes.', 9],
  ['drops the length of a step whose time is edited', 'Fry for 6 minutes.', 6],
])('%s', async (_description, text, expectedMinutes) => {
  const { local } = await createDevicePair();
  const [step] = listSteps(await getRecipe(local, TITLE));

  await editRecipe(local, TITLE, { stepSections: [buildStepSection([{ ...step!, text }])] });

  expect(await listMinutes(local)).toEqual([expectedMinutes]);
});

it('rejects a length of 0 minutes', async () => {
  const { local } = await createDevicePair();

  await expect(setLength(local, 0, 0)).rejects.toThrow(LimitExceededError);
});

it('merges the lengths of both notebooks without a conflict', async () => {
  const { local, remote } = await createDevicePair();
  await setLength(local, 1, 25);
  await setLength(remote, 2, 3);

  expect(await listStatuses(local, await shareBackup(remote))).toEqual(['unchanged']);
  await mergeFile(local, await shareBackup(remote), 'skip');

  expect(await listMinutes(local)).toEqual([9, 25, 3]);
});

it('does not merge back a length that was reset, even by a clock that is behind', async () => {
  const { local, remote } = await createDevicePair();
  await setLength(local, 0, null);

  await mergeFile(local, await shareBackup(remote), 'skip');

  expect(await listMinutes(local)).toEqual([5, 20, 5]);
});

it('ends the timeline with a Replace', async () => {
  const { local, remote } = await createDevicePair();
  const repository = createTimelineRepository(local.database);
  await repository.saveSession(addDishes(EMPTY_SESSION, [createDish(await getRecipe(local, TITLE), null, 0)]));

  await importFile(local, await shareBackup(remote), 'replace');

  expect((await repository.readSession()).dishes).toEqual([]);
});
