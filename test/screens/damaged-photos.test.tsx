import * as fs from 'node:fs';

import { screen } from '@testing-library/react-native';

import type { StorageDirectory } from '@domain/device/file-storage';
import {
  buildHobnoteZip,
  buildPhotoBytes,
  buildPhotoRecord,
  buildRecipeRecord,
  flipByte,
} from '@test/builders/archive-builders';
import { deliverFile } from '@test/support/file-actions';
import { launchApp } from '@test/support/render-app';
import { listCardTitles, listShownPhotoPaths, pressButtons } from '@test/support/screen-actions';

/** Returns an archive of the recipe "Dal", whose one photo does not match its CRC-32. */
async function buildDamagedArchive(kind: 'full' | 'recipe') {
  const photoBytes = buildPhotoBytes('Dal');
  const recipes = [buildRecipeRecord({ title: 'Dal', coverPhotos: [buildPhotoRecord('a.jpg')] })];
  const zip = await buildHobnoteZip({ kind, recipes }, { 'photos/a.jpg': photoBytes });
  return flipByte(zip, zip.indexOf(photoBytes));
}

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
