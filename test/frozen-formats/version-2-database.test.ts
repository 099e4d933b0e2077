import * as fs from 'node:fs';
import * as path from 'node:path';

import isEqual from 'lodash/isEqual';
import pickBy from 'lodash/pickBy';

import { getConflictCopyOriginId } from '@domain/backup/derived-identity';
import { getFood } from '@domain/foods/food-catalogue';
import { DEFAULT_SETTINGS } from '@domain/settings/settings';
import { getItemAisle } from '@domain/shopping/shopping-profile';
import { listStepPlans } from '@domain/timeline/step-plans';
import { createTimelineRepository } from '@infrastructure/sqlite/timeline-repository';
import { launchApp } from '@test/timeline/timeline-app';
import { getRecipe, listStatuses } from '@test/transfer/merge-actions';
import { createTransferApp, readNotebook } from '@test/transfer/transfer-app';

import { openFixtureDatabase } from './fixture-apps';
import { createFixtureDevice, getFixturePath, getFixtureUri } from './fixture-files';
import { EXPECTED_NOTEBOOK } from './version-2-content';
import {
  EXPECTED_DRAFT,
  EXPECTED_PROGRESS,
  EXPECTED_RECOVERY_REPORTS,
  EXPECTED_SETTINGS,
  EXPECTED_TIMELINE_SESSION,
  EXPECTED_TIMERS,
  TIMESTAMP,
} from './version-2-device-state';

async function launchOnFixture() {
  const device = await createFixtureDevice(2);
  device.clock.skipTime(Date.parse(TIMESTAMP) - device.clock.getNow());
  return launchApp(device);
}

describe('a database of schema 2', () => {
  it('opens with its recipes, photos, tags, meal plan and shopping list', async () => {
    expect(await readNotebook(await openFixtureDatabase(2))).toEqual(EXPECTED_NOTEBOOK);
  });

  it('opens with its timers', async () => {
    const { timerStore } = await launchOnFixture();

    expect(timerStore.getState().timers).toEqual(EXPECTED_TIMERS);
  });

  it('rings at the end of its running timer', async () => {
    const { advanceMinutes, device } = await launchOnFixture();

    await advanceMinutes(10);

    expect(device.alarm.isRinging).toBe(true);
  });

  it('opens with its cooking progress', async () => {
    const { cookingStore } = await launchOnFixture();

    expect(cookingStore.getState().progressList).toEqual([EXPECTED_PROGRESS]);
  });

  it('opens with its timeline', async () => {
    const { database } = await openFixtureDatabase(2);

    expect(await createTimelineRepository(database).readSession()).toEqual(EXPECTED_TIMELINE_SESSION);
  });

  it('opens with its draft', async () => {
    const { draftRepository } = await openFixtureDatabase(2);

    expect(await draftRepository.listDrafts()).toEqual([EXPECTED_DRAFT]);
  });

  it('opens with its recovery reports', async () => {
    const { findReport, deleteReport } = (await openFixtureDatabase(2)).recoveryRepository;

    const firstReport = await findReport();
    await deleteReport(firstReport);

    expect([firstReport, await findReport()]).toEqual(EXPECTED_RECOVERY_REPORTS);
  });

  it("keeps every photo file, including the draft's and the inherited one", async () => {
    const { fileStorage } = await openFixtureDatabase(2);

    expect(await fileStorage.listFileNames('photos')).toHaveLength(5);
  });

  it('applies the hidden tags of its interrupted Replace', async () => {
    const { settingsStore, reconcileFiles } = await launchOnFixture();
    await settingsStore.getState().updateSettings({ hiddenTagNames: [] });

    await reconcileFiles();

    expect(settingsStore.getState().settings.hiddenTagNames).toEqual(['meat']);
  });

  it('repairs the photos of its unverified import', async () => {
    const app = await createTransferApp(await createFixtureDevice(2));
    const [{ fileName }] = (await getRecipe(app, 'Focaccia al pomodoro')).coverPhotos;
    fs.truncateSync(path.join(app.device.rootDirectory, 'photos', fileName));

    await app.reconcileFiles();

    expect(await readNotebook(app)).toEqual(EXPECTED_NOTEBOOK);
  });
});

describe('the keys that release 2.0 stored', () => {
  it('give each shopping item its chosen aisle', async () => {
    const { items, profile } = (await launchOnFixture()).shoppingStore.getState();

    const aisleEntries = items.map((item) => [item.contributions[0].name, getItemAisle(profile, item)]);

    expect(Object.fromEntries(aisleEntries)).toMatchObject({
      raisins: 'snacks',
      tomatoes: 'frozen',
      Zorblax: 'household',
    });
  });

  it('name foods that the catalogue still has', () => {
    const foodIds = fs.readFileSync(getFixturePath(2, 'food-ids.txt'), 'utf8').trim().split(' ');

    expect(foodIds.filter((foodId) => getFood(foodId) === null)).toEqual([]);
  });

  it('give a step its chosen length', async () => {
    const recipe = await getRecipe(await openFixtureDatabase(2), 'Focaccia al pomodoro');

    expect(listStepPlans(recipe)[0]).toMatchObject({ minutes: 12 });
  });

  it("identify another app's recipe that was imported and then edited", async () => {
    const app = await openFixtureDatabase(2);

    expect(await listStatuses(app, getFixtureUri(2, 'imported.melarecipe'))).toEqual(['locallyChanged']);
  });

  it('identify the copy that "Keep both" made of a revision', () => {
    const identity = { originId: 'origin', revisionId: 'revision', ancestorIds: [] };

    expect(getConflictCopyOriginId(identity)).toBe('copy:def1561e:revision');
  });
});

describe('the settings of release 2.0', () => {
  it('have no default value in the fixture', () => {
    const storedSettings = JSON.parse(fs.readFileSync(getFixturePath(2, 'settings.json'), 'utf8'));

    expect(Object.keys(storedSettings)).toHaveLength(12);
    expect(pickBy(storedSettings, (value, name) => isEqual(value, DEFAULT_SETTINGS[name]))).toEqual({});
  });

  it('open unchanged', async () => {
    const { settingsStore } = await launchOnFixture();

    expect(settingsStore.getState().settings).toEqual(EXPECTED_SETTINGS);
  });
});
