import { screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import { PRESENTATION_TIMEOUT_MS } from '@infrastructure/expo/files/guard-picker';
import { buildHobnoteZip, buildRecipeRecord } from '@test/builders/archive-builders';
import { createFile } from '@test/expo-mocks/file-system';
import { listCardTitles, openTab, pressButtons, runAndFlush, typeText } from '@test/support/screen-actions';

import { launchPhone } from './launch-phone';

describe('the document picker', () => {
  /** iOS gives the app a copy, whereas Android grants access to the user's own file. */
  const PICKED_URI = Platform.OS === 'ios' ? 'file:///mock/tmp/app.hobnote-Inbox/Backup.zip' : 'content://downloads/12';

  async function openDocumentPicker() {
    const backupBytes = await buildHobnoteZip({ recipes: [buildRecipeRecord({ title: 'Dal' })] });
    const phone = await launchPhone();
    await openTab('Settings');
    await pressButtons('Restore from ZIP');
    return { ...phone, backupFile: createFile(PICKED_URI, backupBytes) };
  }

  async function restorePickedBackup() {
    const { documentPicker, backupFile } = await openDocumentPicker();
    await runAndFlush(() => documentPicker.pickFile(PICKED_URI));
    await pressButtons('Merge', 'Done');
    return backupFile;
  }

  it('restores the picked backup', async () => {
    await restorePickedBackup();

    expect(listCardTitles()).toEqual(['Dal']);
  });

  it("deletes the picked file only if it is the app's own copy", async () => {
    expect((await restorePickedBackup()).exists).toBe(Platform.OS === 'android');
  });

  it('stays in Settings when it is cancelled, and opens again', async () => {
    const { documentPicker } = await openDocumentPicker();
    await runAndFlush(documentPicker.cancelPicker);

    await pressButtons('Restore from ZIP');
    await runAndFlush(() => documentPicker.pickFile(PICKED_URI));

    expect(screen.getByRole('checkbox', { name: 'Dal' })).toBeOnTheScreen();
  });

  it('says what to do if reading the picked file is denied', async () => {
    const { documentPicker } = await openDocumentPicker();
    jest.spyOn(File.prototype, 'copy').mockRejectedValue(new Error('Permission denied'));

    await runAndFlush(() => documentPicker.pickFile(PICKED_URI));

    expect(screen.getByText(/^The other app didn’t hand it over/)).toBeOnTheScreen();
  });

  it.each([
    ['ignores a second press while it opens', 1000, 0],
    ['reloads the app at a second press if it has never opened', PRESENTATION_TIMEOUT_MS, 1],
  ])('%s', async (_description, delayMs, expectedReloadCount) => {
    const { clock, reloadApp } = await openDocumentPicker();
    await runAndFlush(() => clock.advanceTime(delayMs));

    await pressButtons('Restore from ZIP');

    expect(reloadApp).toHaveBeenCalledTimes(expectedReloadCount);
  });

  it('does not block a file from another app if its call never settles', async () => {
    const { linking } = await openDocumentPicker();

    await runAndFlush(() => linking.deliverUrl(PICKED_URI));

    expect(screen.getByRole('checkbox', { name: 'Dal' })).toBeOnTheScreen();
  });
});

describe('the photo picker', () => {
  const [FIRST_IMAGE, SECOND_IMAGE] = [Uint8Array.of(1, 2), Uint8Array.of(3, 4)];

  function readShownPhotos(): Uint8Array[] {
    return screen
      .queryAllByTestId('photo-image')
      .map(({ props }) => new File([props.source].flat()[0].uri).bytesSync());
  }

  async function openSourceMenu() {
    const phone = await launchPhone();
    await pressButtons('Add recipe');
    await typeText('Title', 'Dal');
    await pressButtons('Add cover photos');
    return phone;
  }

  it('adds the images of the library in the picked order', async () => {
    const { imagePicker } = await openSourceMenu();
    await pressButtons('Choose from library');

    await runAndFlush(() => imagePicker.pickImages([FIRST_IMAGE, SECOND_IMAGE]));

    expect(readShownPhotos()).toEqual([FIRST_IMAGE, SECOND_IMAGE]);
  });

  it("saves the camera's photo with the recipe", async () => {
    const { imagePicker } = await openSourceMenu();
    await pressButtons('Take a photo');
    imagePicker.capturePhoto(FIRST_IMAGE);

    await runAndFlush(imagePicker.deliverPhoto);
    await pressButtons('Save');

    expect(readShownPhotos()).toEqual([FIRST_IMAGE]);
  });

  it('saves the recipe without a photo when it is cancelled', async () => {
    const { imagePicker } = await openSourceMenu();
    await pressButtons('Take a photo');

    await runAndFlush(imagePicker.cancelPicker);
    await pressButtons('Save');

    expect(screen.getByRole('heading', { name: 'Dal' })).toBeOnTheScreen();
    expect(readShownPhotos()).toEqual([]);
  });

  it('offers the system settings when the camera is denied', async () => {
    const { imagePicker, system } = await openSourceMenu();
    imagePicker.denyCameraPermission();

    await pressButtons('Take a photo', 'Open settings');

    expect(system.openSettingsCount).toBe(1);
  });

  it('keeps the typed text for the next launch if its call never settles', async () => {
    const { killApp, launchApp } = await openSourceMenu();
    await pressButtons('Choose from library');

    await killApp();
    await launchApp();
    await pressButtons('Continue');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Dal');
  });

  if (Platform.OS === 'ios') {
    it('saves the photo of a second pick if the first never settles', async () => {
      const { imagePicker } = await openSourceMenu();
      await pressButtons('Choose from library', 'Add cover photos', 'Choose from library');

      await runAndFlush(() => imagePicker.pickImages([FIRST_IMAGE]));
      await pressButtons('Save');

      expect(screen.getByRole('heading', { name: 'Dal' })).toBeOnTheScreen();
      expect(readShownPhotos()).toEqual([FIRST_IMAGE]);
    });
  }

  if (Platform.OS === 'android') {
    it('reloads the app if the activity is destroyed behind the camera', async () => {
      const { recreateActivity, reloadApp } = await openSourceMenu();
      await pressButtons('Take a photo');

      await recreateActivity();

      expect(reloadApp).toHaveBeenCalledTimes(1);
    });

    it("recovers the photo after that reload, which deletes the camera's file", async () => {
      const { imagePicker, recreateActivity, reloadApp, killApp, launchApp } = await openSourceMenu();
      reloadApp.mockImplementationOnce(async () => imagePicker.destroyModule());
      await pressButtons('Take a photo');
      imagePicker.capturePhoto(FIRST_IMAGE);

      await recreateActivity();
      await killApp();
      await launchApp();
      await pressButtons('Continue');

      expect(readShownPhotos()).toEqual([FIRST_IMAGE]);
    });

    it('recovers the photo of a call that never settles at the next launch', async () => {
      const { imagePicker, killApp, launchApp } = await openSourceMenu();
      await pressButtons('Take a photo');
      imagePicker.capturePhoto(FIRST_IMAGE);

      await killApp();
      await launchApp();
      await pressButtons('Continue');

      expect(readShownPhotos()).toEqual([FIRST_IMAGE]);
    });
  }
});
