import * as fs from 'node:fs';
import { fileURLToPath } from 'node:url';

import { screen } from '@testing-library/react-native';
import { unzipSync } from 'fflate';

import { listPageNumbers, zeroPage } from '@test/storage/damage-database';
import { createSeededDevice, launchApp, launchWithRecipes } from '@test/support/render-app';
import { listShownPhotoPaths, openTab, pressButtons } from '@test/support/screen-actions';
import { createTransferApp, shareBackup } from '@test/transfer/transfer-app';

const SECTION_TITLE = 'Kept after damage';
const DAL = { title: 'Dal', lines: ['200 g lentils'], photoCount: 1 };

/** Restores a backup after the loss of the database, which leaves the earlier file of its one photo, and opens Settings. */
async function launchWithLeftoverPhoto() {
  const device = await createSeededDevice([DAL]);
  const app = await createTransferApp(device);
  device.documentPicker.pickedUri = await shareBackup(app);
  app.terminateProcess();
  const [leftoverFileName] = await device.fileStorage.listFileNames('photos');
  fs.rmSync(device.databasePath);
  await launchApp(device);
  await pressButtons('Restore from a backup', 'Merge', 'Done');
  await openTab('Settings');
  return { device, leftoverFileName };
}

it('shows nothing for a notebook that was never damaged', async () => {
  await launchWithRecipes(DAL);

  await openTab('Settings');

  expect(screen.queryByText(SECTION_TITLE)).toBeNull();
});

it('lists a database that is set aside while the app runs, and no photo that a recipe has kept', async () => {
  const device = await createSeededDevice([DAL]);
  zeroPage(device, listPageNumbers(device, 'ingredients')[0]);
  await launchApp(device);
  await openTab('Settings');

  await pressButtons('Save backup as…', 'Go to my notebook');

  expect(screen.getByText(SECTION_TITLE)).toBeOnTheScreen();
  expect(screen.getByText('1 damaged notebook file')).toBeOnTheScreen();
});

it('saves the leftover photos as a ZIP', async () => {
  const { device, leftoverFileName } = await launchWithLeftoverPhoto();
  const expectedBytes = await device.fileStorage.readFile({ directory: 'photos', fileName: leftoverFileName });

  await pressButtons('Save the photos as a ZIP');

  const entries = unzipSync(fs.readFileSync(fileURLToPath(device.sharing.savedFileUris[0])));
  expect(entries).toEqual({ [leftoverFileName]: expectedBytes });
});

it('deletes nothing without a confirmation', async () => {
  const { device, leftoverFileName } = await launchWithLeftoverPhoto();

  await pressButtons('Delete these files', 'Cancel');

  expect(await device.fileStorage.listFileNames('photos')).toContain(leftoverFileName);
});

it('deletes the leftover photo, and then hides the section', async () => {
  const { device, leftoverFileName } = await launchWithLeftoverPhoto();

  await pressButtons('Delete these files', 'Delete');

  expect(await device.fileStorage.listFileNames('photos')).not.toContain(leftoverFileName);
  expect(screen.queryByText(SECTION_TITLE)).toBeNull();
});

it("keeps the restored recipe's photo", async () => {
  await launchWithLeftoverPhoto();

  await pressButtons('Delete these files', 'Delete');
  await openTab('Recipes');

  expect(listShownPhotoPaths()).toHaveLength(1);
});
