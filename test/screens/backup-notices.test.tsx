import * as fs from 'node:fs';
import * as path from 'node:path';

import { screen, waitFor } from '@testing-library/react-native';

import { CHECK_INTERVAL_MS } from '@application/backup/automatic-backup-store';
import { DiskFullError } from '@domain/errors/errors';
import { MILLISECONDS_PER_DAY } from '@domain/measures/time-units';
import { listPageNumbers, zeroPage } from '@test/storage/damage-database';
import { buildArchive, deliverFile } from '@test/support/file-actions';
import { createSeededDevice, launchApp, launchWithRecipes } from '@test/support/render-app';
import { pressButtons, runAndFlush } from '@test/support/screen-actions';
import type { TestDevice } from '@test/support/test-device';

const RECIPES = Array.from({ length: 10 }, (_, index) => ({ title: `Soup ${index}`, steps: [{ text: 'Simmer.' }] }));
const REMINDER_TEXT = '10 recipes need a backup.';

function countBackups(device: TestDevice) {
  return fs.readdirSync(path.join(device.rootDirectory, 'Sync')).length;
}

/** Makes the first automatic backup, and changes a recipe on the next day. That recipe stays open. */
async function launchWithDueBackup() {
  const app = await launchWithRecipes(...RECIPES);
  await pressButtons('Back up', 'Back up automatically', /^Soup 0/, /favourite/i);
  app.device.clock.shiftWallClock(MILLISECONDS_PER_DAY);
  return app;
}

it('hides the reminder while the list is filtered', async () => {
  await launchWithRecipes(...RECIPES);
  await screen.findByText(REMINDER_TEXT);

  await pressButtons('pasta');

  expect(screen.queryByText(REMINDER_TEXT)).toBeNull();
});

it('turns on automatic backups from the reminder', async () => {
  const { device } = await launchWithRecipes(...RECIPES);

  await pressButtons('Back up', 'Back up automatically');

  expect(countBackups(device)).toBe(1);
  expect(screen.queryByText(REMINDER_TEXT)).toBeNull();
});

it('says that it is backing up until the first automatic backup is verified', async () => {
  const { device } = await launchWithRecipes(...RECIPES);
  const { promise, resolve } = Promise.withResolvers<void>();
  const { openReader } = device.externalDirectories!;
  jest
    .spyOn(device.externalDirectories!, 'openReader')
    .mockImplementation((uri) => promise.then(() => openReader(uri)));

  await pressButtons('Back up', 'Back up automatically');
  expect(screen.getByText('Backing up…')).toBeVisible();
  await runAndFlush(resolve);

  expect(screen.queryByText('Backing up…')).toBeNull();
});

it('saves one backup from the reminder on a phone that cannot keep a directory', async () => {
  await launchApp({ ...(await createSeededDevice(RECIPES)), externalDirectories: null });

  await pressButtons('Back up');

  expect(await screen.findByText('Backup saved')).toBeVisible();
});

it('hides the reminder when it is postponed', async () => {
  await launchWithRecipes(...RECIPES);
  await screen.findByText(REMINDER_TEXT);

  await pressButtons('Later');

  expect(screen.queryByText(REMINDER_TEXT)).toBeNull();
});

it('offers to choose the directory again when it is missing at launch', async () => {
  const { device, relaunchApp } = await launchWithRecipes(...RECIPES);
  await pressButtons('Back up', 'Back up automatically');
  fs.rmSync(path.join(device.rootDirectory, 'Sync'), { recursive: true });
  await relaunchApp();

  await pressButtons('Choose a folder');

  await waitFor(() => expect(countBackups(device)).toBe(1));
  expect(screen.queryByText('Backups have stopped')).toBeNull();
});

it('reports a full backup directory on the Recipes tab', async () => {
  const { device } = await launchWithRecipes(...RECIPES);
  jest.spyOn(device.externalDirectories!, 'openWriter').mockRejectedValue(new DiskFullError());

  await pressButtons('Back up', 'Back up automatically');

  expect(await screen.findByText(/backup folder is full/)).toBeVisible();
});

it.each([
  ['cook mode', []],
  ['the timeline', ['Dishes and serving time', 'Set a serving time', /^Serve at/]],
])('writes no backup in %s', async (_screenName, buttonNames) => {
  const { device } = await launchWithDueBackup();
  await pressButtons('Cook', ...buttonNames);

  await runAndFlush(() => device.clock.advanceTime(CHECK_INTERVAL_MS));

  expect(countBackups(device)).toBe(1);
});

it('writes no backup during an import', async () => {
  const { device } = await launchWithDueBackup();
  await deliverFile(device, await buildArchive('full', 'Dal'));

  await runAndFlush(() => device.clock.advanceTime(CHECK_INTERVAL_MS));

  expect(countBackups(device)).toBe(1);
});

it('writes no backup of a damaged notebook until its report is dismissed', async () => {
  const { device, killApp } = await launchWithDueBackup();
  await killApp();
  zeroPage(device, listPageNumbers(device, 'recipes')[0]);

  await launchApp(device);
  await runAndFlush(() => device.clock.advanceTime(CHECK_INTERVAL_MS));
  expect(countBackups(device)).toBe(1);
  await pressButtons('Go to my notebook');

  expect(countBackups(device)).toBe(2);
});
