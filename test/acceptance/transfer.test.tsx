import * as fs from 'node:fs';

import { screen, waitFor } from '@testing-library/react-native';

import { buildZip, writeExternalFile } from '@test/builders/archive-builders';
import { launchApp, launchWithRecipes } from '@test/support/render-app';
import {
  listCardTitles,
  listCheckboxLabels,
  listShownPhotoPaths,
  openTab,
  pressButtons,
  runAndFlush,
} from '@test/support/screen-actions';
import { createTestDevice } from '@test/support/test-device';

it('check 11: after a full backup and the deletion of everything, Replace restores all recipes, photos, tags and the shopping list', async () => {
  const { device } = await launchWithRecipes(
    { title: 'Dal', tags: ['weeknight'], lines: ['200 g lentils'], photoCount: 1 },
    { title: 'Toast' },
  );
  const expectedPhoto = fs.readFileSync(listShownPhotoPaths()[0]);
  await pressButtons('Dal', 'Add to shopping list', 'Add 1 item', 'Back');
  await openTab('Settings');
  await pressButtons('Back up to ZIP');
  await screen.findByText('Backup prepared');
  await pressButtons('Tags', 'Delete weeknight', 'Delete tag', 'Back');
  await openTab('Shopping');
  await pressButtons('List options', 'Clear all', 'Clear all');
  await openTab('Recipes');
  for (const title of ['Dal', 'Toast']) await pressButtons(title, 'Recipe menu', 'Delete', 'Delete recipe');
  await screen.findByText('No recipes yet');

  device.documentPicker.pickedUri = device.sharing.sharedFileUris[0];
  await openTab('Settings');
  await pressButtons('Restore from ZIP', 'Replace', 'Replace everything', 'Done');

  expect(listCardTitles()).toEqual(['Dal', 'Toast']);
  expect(fs.readFileSync(listShownPhotoPaths()[0])).toEqual(expectedPhoto);
  await pressButtons('weeknight');
  expect(listCardTitles()).toEqual(['Dal']);
  await openTab('Shopping');
  expect(listCheckboxLabels()).toEqual(['200 g lentils']);
});

it('check 12: opening the ZIP of a shared recipe on a second device launches the app on the imported recipe', async () => {
  const sender = await launchWithRecipes({ title: 'Dal', lines: ['200 g lentils'], photoCount: 1 });
  await pressButtons('Dal', 'Recipe menu', 'Share as ZIP');
  await waitFor(() => expect(sender.device.sharing.sharedFileUris).toHaveLength(1));
  await sender.killApp();
  const secondDevice = createTestDevice();
  secondDevice.incomingItems.launchItem = { kind: 'file', uri: sender.device.sharing.sharedFileUris[0] };

  await launchApp(secondDevice);

  expect(await screen.findByRole('heading', { name: 'Dal' })).toBeOnTheScreen();
  expect(listCheckboxLabels()).toEqual(['200 g lentils']);
  expect(listShownPhotoPaths()).toHaveLength(1);
});

it(`check 12: opening a ZIP that is no backup shows "Couldn't read this file."`, async () => {
  const { device } = await launchApp();
  const uri = writeExternalFile(await buildZip({ 'accounts.csv': 'date,amount' }));

  await runAndFlush(() => device.incomingItems.deliverItem({ kind: 'file', uri }));

  expect(await screen.findByText("Couldn't read this file.")).toBeOnTheScreen();
});
