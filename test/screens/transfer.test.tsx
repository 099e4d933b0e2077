import * as fs from 'node:fs';
import { fileURLToPath } from 'node:url';

import { screen } from '@testing-library/react-native';

import { TRANSFER_LIMITS } from '@domain/backup/transfer-limits';
import type { StorageDirectory } from '@domain/device/file-storage';
import { DiskFullError } from '@domain/errors/errors';
import {
  buildHobnoteZip,
  buildPhotoBytes,
  buildPhotoRecord,
  buildRecipeRecord,
  buildZip,
  flipByte,
  writeExternalFile,
} from '@test/builders/archive-builders';
import { buildMelaFile } from '@test/builders/foreign-file-builders';
import { launchApp, launchWithRecipes } from '@test/support/render-app';
import {
  listCardTitles,
  listCheckboxLabels,
  listShownPhotoPaths,
  openTab,
  pressButtons,
  pressControl,
  runAndFlush,
  typeText,
} from '@test/support/screen-actions';
import { failSql, resetHooks } from '@test/support/storage-hooks';
import { createTestDevice, type TestDevice } from '@test/support/test-device';

function buildArchive(kind: 'full' | 'recipe', ...titles: string[]) {
  return buildHobnoteZip({ kind, recipes: titles.map((title) => buildRecipeRecord({ title })) });
}

/** Returns an archive of the recipe "Dal", whose one photo does not match its CRC-32. */
async function buildDamagedArchive(kind: 'full' | 'recipe') {
  const photoBytes = buildPhotoBytes('Dal');
  const recipes = [buildRecipeRecord({ title: 'Dal', coverPhotos: [buildPhotoRecord('a.jpg')] })];
  const zip = await buildHobnoteZip({ kind, recipes }, { 'photos/a.jpg': photoBytes });
  return flipByte(zip, zip.indexOf(photoBytes));
}

function deliverFile(device: TestDevice, content: Uint8Array) {
  return runAndFlush(() => device.incomingItems.deliverItem({ kind: 'file', uri: writeExternalFile(content) }));
}

/** Suspends every file write until the returned function is called. */
function suspendFileWrites(device: TestDevice) {
  const { promise, resolve } = Promise.withResolvers<void>();
  device.hooks.beforeFileWrite = () => promise;
  return () => runAndFlush(resolve);
}

async function launchInSettings() {
  const app = await launchWithRecipes({ title: 'Toast' });
  await openTab('Settings');
  return app;
}

describe('a backup', () => {
  it.each([
    ['saved', 'Save backup as…'],
    ['prepared', 'Back up to ZIP'],
  ])('is called "%s" after "%s"', async (outcome, buttonName) => {
    await launchInSettings();

    await pressButtons(buttonName);

    expect(screen.getByText(`Backup ${outcome}`)).toBeOnTheScreen();
    expect(screen.getByText(new RegExp(`^Last backup ${outcome} on [78] Jan 2027`))).toBeOnTheScreen();
  });

  it('is not recorded when the save dialog is cancelled', async () => {
    const { device } = await launchInSettings();
    device.sharing.isSaveDialogCancelled = true;

    await pressButtons('Save backup as…');

    expect(screen.getByText(/^No backup yet/)).toBeOnTheScreen();
  });

  it('shows its progress during the copy to the chosen location', async () => {
    const { device } = await launchInSettings();
    jest.spyOn(device.sharing, 'saveZipFile').mockImplementation(async (_file, reportProgress) => {
      await reportProgress(0.5);
      return new Promise(() => {});
    });

    await pressButtons('Save backup as…');

    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 75 });
  });

  it('names the recipe whose photo file is missing', async () => {
    await launchWithRecipes({ title: 'Dal', photoCount: 1 }, { title: 'Toast' });
    fs.rmSync(listShownPhotoPaths()[0]);
    await openTab('Settings');

    await pressButtons('Save backup as…');

    expect(screen.getByText(/They belonged to:\s+Dal$/)).toBeOnTheScreen();
  });

  it('can be cancelled from its progress dialog', async () => {
    const { device } = await launchInSettings();
    const resumeFileWrites = suspendFileWrites(device);

    await pressButtons('Back up to ZIP', 'Cancel');
    await resumeFileWrites();

    expect(screen.getByText(/^No backup yet/)).toBeOnTheScreen();
    expect(device.sharing.sharedFileUris).toEqual([]);
  });

  it('reports a full disk', async () => {
    const { device } = await launchInSettings();
    device.hooks.beforeFileWrite = () => Promise.reject(new DiskFullError());

    await pressButtons('Save backup as…');

    expect(screen.getByText(/^Your phone is out of space/)).toBeOnTheScreen();
    expect(screen.getByText(/^No backup yet/)).toBeOnTheScreen();
  });
});

describe('a restore', () => {
  it('shows the date and the titles of the backup first', async () => {
    await deliverFile((await launchApp()).device, await buildArchive('full', 'Dal', 'Flan'));

    expect(screen.getByText(/^Made on [78] Jan 2027, with 2 recipes/)).toBeOnTheScreen();
    expect(listCheckboxLabels({ checked: true })).toEqual(['Dal', 'Flan']);
  });

  it.each([
    [['Merge'], ['Dal', 'Flan']],
    [
      ['Add all as copies', 'Add copies'],
      ['Dal', 'Dal (imported)', 'Flan'],
    ],
  ])('merges identical recipes after %j as %j', async (buttonNames, expectedTitles) => {
    const { device } = await launchWithRecipes({ title: 'Dal' });
    await deliverFile(device, await buildArchive('full', 'Dal', 'Flan'));

    await pressButtons(...buttonNames, 'Done');

    expect(listCardTitles()).toEqual(expectedTitles);
  });

  it('changes nothing when it is cancelled in progress', async () => {
    const { device } = await launchWithRecipes({ title: 'Toast' });
    const recipes = [buildRecipeRecord({ coverPhotos: [buildPhotoRecord('a.jpg')] })];
    await deliverFile(device, await buildHobnoteZip({ recipes }, { 'photos/a.jpg': 'bytes' }));
    const resumeFileWrites = suspendFileWrites(device);
    await pressButtons('Replace', 'Replace everything');
    expect(screen.getByText('Importing…')).toBeOnTheScreen();

    await pressButtons('Cancel');
    await resumeFileWrites();

    expect(listCardTitles()).toEqual(['Toast']);
    expect(await device.fileStorage.listFileNames('photos')).toEqual([]);
  });

  it('reports a full disk and keeps the notebook', async () => {
    const { device } = await launchWithRecipes({ title: 'Toast' });
    await deliverFile(device, await buildArchive('full', 'Dal'));
    failSql(device.hooks, /INSERT INTO recipes/, new DiskFullError());

    await pressButtons('Replace', 'Replace everything');

    expect(screen.getByText('Your phone is out of space.')).toBeOnTheScreen();
    await pressButtons('Close');
    expect(listCardTitles()).toEqual(['Toast']);
  });

  it('selects every recipe of the file that follows a failed one', async () => {
    const { device } = await launchApp();
    await deliverFile(device, await buildArchive('full', 'Dal', 'Flan'));
    await pressControl('checkbox', 'Dal');
    failSql(device.hooks, /INSERT INTO recipes/);
    await pressButtons('Merge');
    resetHooks(device.hooks);
    device.documentPicker.pickedUri = writeExternalFile(await buildArchive('full', 'Stew', 'Tart'));

    await pressButtons('Choose another file');

    expect(listCheckboxLabels({ checked: true })).toEqual(['Stew', 'Tart']);
  });

  it('clears the search and the tag filter, which would hide its recipes', async () => {
    const { device } = await launchWithRecipes({ title: 'Toast' });
    await typeText('Search recipes', 'toast');
    await pressButtons('pasta');
    await deliverFile(device, await buildArchive('full', 'Dal'));

    await pressButtons('Replace', 'Replace everything', 'Done');

    expect(listCardTitles()).toEqual(['Dal']);
    expect(screen.getByLabelText('Search recipes')).toHaveDisplayValue('');
  });

  it.each([
    ['preview', []],
    ['result', ['Merge']],
  ])('lets a ringing timer be dismissed from its %s', async (_phase, buttonNames) => {
    const { device } = await launchWithRecipes({ title: 'Eggs', steps: [{ timerSeconds: 60 }] });
    await pressButtons('Eggs', 'Start 1 min timer');
    await deliverFile(device, await buildArchive('full', 'Dal'));
    await pressButtons(...buttonNames);
    await runAndFlush(() => device.clock.advanceTime(60_000));

    await pressButtons('Dismiss timer');

    expect(device.alarm.isRinging).toBe(false);
  });

  it('shows a file that is opened over a result at once', async () => {
    const { device } = await launchApp();
    await deliverFile(device, await buildArchive('full', 'Dal'));
    await pressButtons('Merge');

    await deliverFile(device, await buildArchive('full', 'Stew'));

    expect(screen.getByRole('checkbox', { name: 'Stew' })).toBeOnTheScreen();
  });

  it('shows a file above the screen that covers a result, and then returns to that screen', async () => {
    const { device } = await launchApp();
    await deliverFile(device, await buildArchive('full', 'Dal'));
    await pressButtons('Merge');
    await runAndFlush(() => device.incomingItems.deliverItem({ kind: 'text', text: 'Toast\n2 slices bread' }));

    await deliverFile(device, await buildArchive('full', 'Stew'));
    await pressButtons('Merge', 'Done');

    expect(screen.getByText('2 slices bread')).toBeOnTheScreen();
  });

  it('says that the notebook would be too big to back up', async () => {
    const tags = Array.from({ length: TRANSFER_LIMITS.tagCount }, (_, index) => String(index));
    await deliverFile((await launchApp()).device, await buildHobnoteZip({ recipes: [buildRecipeRecord({ tags })] }));

    await pressButtons('Merge');

    expect(screen.getByText('Your notebook would be too big to back up.')).toBeOnTheScreen();
  });

  it('refuses a newer version', async () => {
    await deliverFile((await launchApp()).device, await buildHobnoteZip({ formatVersion: 3 }));

    expect(screen.getByText('This file was made by a newer version.')).toBeOnTheScreen();
  });
});

describe('the launch after a power loss', () => {
  async function relaunchWithEmptyFiles(...directories: StorageDirectory[]) {
    const app = await launchApp();
    const { fileStorage } = app.device;
    const recipes = [buildRecipeRecord({ coverPhotos: [buildPhotoRecord('a.jpg')] })];
    await deliverFile(app.device, await buildHobnoteZip({ kind: 'recipe', recipes }, { 'photos/a.jpg': 'bytes' }));
    for (const directory of directories) {
      const [fileName = ''] = await fileStorage.listFileNames(directory);
      await fileStorage.writeFile({ directory, fileName }, new Uint8Array(0));
    }
    await app.relaunchApp();
  }

  it('decodes a repaired photo again', async () => {
    await relaunchWithEmptyFiles('photos');

    expect(screen.getByTestId('photo-image')).toHaveProp('cachePolicy', 'none');
    expect(listShownPhotoPaths().map((filePath) => fs.readFileSync(filePath, 'utf8'))).toEqual(['bytes']);
  });

  it('offers a restore for photos that it could not repair', async () => {
    await relaunchWithEmptyFiles('photos', 'imports');

    expect(await screen.findByText('Some photos were damaged')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Restore from a backup' })).toBeOnTheScreen();
  });
});

describe('damaged photos', () => {
  it('are left out by a second Merge, after the message', async () => {
    await deliverFile((await launchApp()).device, await buildDamagedArchive('full'));
    await pressButtons('Merge');
    expect(screen.getByText("Couldn't read this file.")).toBeOnTheScreen();

    await pressButtons('Merge');

    expect(screen.getByText('1 photo couldn’t be read')).toBeOnTheScreen();
    await pressButtons('Done');
    expect(listCardTitles()).toEqual(['Dal']);
  });

  it('stop Replace, whose next confirmation counts them', async () => {
    await deliverFile((await launchApp()).device, await buildDamagedArchive('full'));

    await pressButtons('Replace', 'Replace everything', 'Replace');

    expect(screen.getByText(/1 damaged photo in the backup will be lost/)).toBeOnTheScreen();
  });

  it('show a single recipe in a preview that has no Replace', async () => {
    await deliverFile((await launchApp()).device, await buildDamagedArchive('recipe'));

    expect(screen.getByRole('button', { name: 'Import 1 recipe' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Replace' })).toBeNull();
  });
});

describe('unsaved work in the editor', () => {
  async function launchWithEdit() {
    const app = await launchWithRecipes({ title: 'Toast', photoCount: 1 });
    await pressButtons('Toast', 'Recipe menu', 'Edit');
    await typeText('Title', 'French toast');
    return app;
  }

  it.each([
    ['recipe', ['Back']],
    ['full', ['Replace', 'Replace everything', 'Done']],
  ] as const)('can be saved with its photo after a file of kind "%s" arrives', async (kind, buttonNames) => {
    const { device } = await launchWithEdit();

    await deliverFile(device, await buildArchive(kind, 'Dal'));
    await pressButtons(...buttonNames, 'Save');

    expect(screen.getByRole('heading', { name: 'French toast' })).toBeOnTheScreen();
    expect(listShownPhotoPaths()).toHaveLength(1);
  });

  it('survives Replace as a draft, and becomes a new recipe with its photo', async () => {
    const { device, relaunchApp } = await launchWithEdit();
    await runAndFlush(() => device.appLifecycle.setInForeground(false));
    await runAndFlush(() => device.appLifecycle.setInForeground(true));
    await relaunchApp();

    await deliverFile(device, await buildArchive('full', 'Dal'));
    await pressButtons('Replace', 'Replace everything', 'Done', 'Continue', 'Save', 'Back');

    expect(listCardTitles()).toEqual(['French toast', 'Dal']);
    expect(listShownPhotoPaths()).toHaveLength(1);
  });
});

it.each(['readable', 'expired'])('reopens from Recents on the grid when the launch file is %s', async (grant) => {
  const device = createTestDevice();
  const uri = writeExternalFile(await buildArchive('recipe', 'Dal'));
  device.incomingItems.launchItem = { kind: 'file', uri };
  const { relaunchApp } = await launchApp(device);
  await screen.findByRole('heading', { name: 'Dal' });
  if (grant === 'expired') fs.rmSync(fileURLToPath(uri));

  await relaunchApp();

  expect(listCardTitles()).toEqual(['Dal']);
  expect(screen.queryByText("Couldn't read this file.")).toBeNull();
});

it("imports the selected titles of another app's file, and says what was skipped", async () => {
  const files = Object.fromEntries(
    ['Dal', 'Flan', 'Stew'].map((title) => [`${title}.melarecipe`, buildMelaFile({ title })]),
  );
  await deliverFile((await launchApp()).device, await buildZip({ ...files, 'Broken.melarecipe': '{"title": "Bro' }));

  await pressControl('checkbox', 'Flan');
  await pressButtons('Import 2 recipes');

  expect(screen.getByText('Broken').parent).toHaveTextContent(/Couldn’t be read/);
  await pressButtons('Done');
  expect(listCardTitles()).toEqual(['Dal', 'Stew']);
});
