import { screen } from '@testing-library/react-native';

import { TRANSFER_LIMITS } from '@domain/backup/transfer-limits';
import { DiskFullError } from '@domain/errors/errors';
import {
  buildHobnoteZip,
  buildPhotoRecord,
  buildRecipeRecord,
  writeExternalFile,
} from '@test/builders/archive-builders';
import { buildArchive, deliverFile, suspendFileWrites } from '@test/support/file-actions';
import { launchApp, launchWithRecipes } from '@test/support/render-app';
import {
  listCardTitles,
  listCheckboxLabels,
  pressButtons,
  pressControl,
  runAndFlush,
  typeText,
} from '@test/support/screen-actions';
import { failSql, resetHooks } from '@test/support/storage-hooks';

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
