import * as fs from 'node:fs';

import { screen } from '@testing-library/react-native';

import { createFixtureDevice } from '@test/frozen-formats/fixture-files';
import { listPageNumbers, zeroPage } from '@test/storage/damage-database';
import { createSeededDevice, launchApp } from '@test/support/render-app';
import { listCardTitles, openTab, pressButtons, runAndFlush } from '@test/support/screen-actions';
import { createTransferApp, shareBackup } from '@test/transfer/transfer-app';

const DAMAGED_TITLE = 'Your notebook was damaged';

/** Launches with a page of each table or index in `names` zeroed. The document picker returns a good backup. */
async function launchWithDamage(...names: string[]) {
  const device = await createSeededDevice([{ title: 'Dal', lines: ['200 g lentils'] }, { title: 'Toast' }]);
  const app = await createTransferApp(device);
  device.documentPicker.pickedUri = await shareBackup(app);
  app.terminateProcess();
  const pageNumbers = names.map((name) => listPageNumbers(device, name)[0]);
  for (const pageNumber of pageNumbers) zeroPage(device, pageNumber);
  return launchApp(device);
}

it('says how many recipes it has recovered, and then shows them', async () => {
  await launchWithDamage('recipesByNewest');
  expect(screen.getByText('Hobnote recovered 2 recipes. Nothing was lost.')).toBeOnTheScreen();

  await pressButtons('Go to my notebook');

  expect(listCardTitles()).toEqual(['Dal', 'Toast']);
});

it('names the incomplete recipes when the damage shows after the launch', async () => {
  await launchWithDamage('ingredients');

  await pressButtons('Dal');

  expect(await screen.findByText('Incomplete recipes')).toBeOnTheScreen();
  expect(screen.getByText('Dal')).toBeOnTheScreen();
  expect(screen.queryByText('Toast')).toBeNull();
});

it('saves no backup if the damage shows during it', async () => {
  const { device } = await launchWithDamage('ingredients');
  await openTab('Settings');

  await pressButtons('Save backup as…', 'Go to my notebook');

  expect(device.sharing.savedFileUris).toEqual([]);
});

it('saves a backup of the recovered notebook on the next request', async () => {
  const { device } = await launchWithDamage('ingredients');
  await openTab('Settings');
  await pressButtons('Save backup as…', 'Go to my notebook');

  await pressButtons('Save backup as…');

  expect(device.sharing.savedFileUris).toHaveLength(1);
});

it.each([[[/^Replace/, /^Replace/]], [[/^Merge/]]])('restores a backup with %s', async (buttonNames) => {
  await launchWithDamage('recipes', 'recipesByNewest');
  expect(screen.getByText('No recipe could be read.')).toBeOnTheScreen();

  await pressButtons('Restore from a backup', ...buttonNames, 'Done');

  expect(listCardTitles()).toEqual(['Dal', 'Toast']);
  expect(screen.queryByText(DAMAGED_TITLE)).toBeNull();
});

it("repairs an incomplete recipe with Merge's default answers, and makes no copy", async () => {
  await launchWithDamage('ingredients');

  await pressButtons('Dal', 'Restore from a backup', 'Merge', 'Done');

  expect(listCardTitles()).toEqual(['Dal', 'Toast']);
  await pressButtons('Dal');
  expect(screen.getByRole('checkbox', { name: '200 g lentils' })).toBeOnTheScreen();
});

it("lists an incomplete recipe as a repair in Merge's preview, and not as a newer version", async () => {
  await launchWithDamage('ingredients');

  await pressButtons('Dal', 'Restore from a backup');

  expect(screen.getByText('To be repaired')).toBeOnTheScreen();
  expect(screen.queryByText('Changed there')).toBeNull();
});

it('stays on the recovery screen if no backup is picked', async () => {
  const { device } = await launchWithDamage('recipes');
  device.documentPicker.pickedUri = null;

  await pressButtons('Restore from a backup');

  expect(screen.getByText(DAMAGED_TITLE)).toBeOnTheScreen();
});

it('offers a restore if the database is missing', async () => {
  const device = await createSeededDevice([{ title: 'Dal', photoCount: 1 }]);
  fs.rmSync(device.databasePath);

  await launchApp(device);

  expect(screen.getByText('Your notebook is missing')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Restore from a backup' })).toBeOnTheScreen();
});

it('shows the progress of a long migration', async () => {
  const device = await createFixtureDevice(1);
  const commit = Promise.withResolvers<void>();
  device.hooks.beforeSql = (sql) => sql === 'COMMIT' && commit.promise;

  await launchApp(device);
  expect(screen.getByRole('progressbar', { name: 'Updating your notebook' })).toBeOnTheScreen();
  await runAndFlush(commit.resolve);

  expect(await screen.findAllByTestId('recipe-card')).toHaveLength(2);
});

it('shows the notebook although the settings cannot be read', async () => {
  const device = await createSeededDevice([{ title: 'Dal' }]);
  jest.spyOn(device.keyValueStorage, 'getItem').mockRejectedValue(new Error('Injected read failure'));

  await launchApp(device);

  expect(listCardTitles()).toEqual(['Dal']);
  expect(screen.getByText(/Couldn’t read or save your settings/)).toBeOnTheScreen();
});
