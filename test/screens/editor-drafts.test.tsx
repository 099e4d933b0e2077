import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { DiskFullError } from '@domain/errors/errors';
import { listFileNames } from '@domain/photos/photo';
import { createImageFile } from '@test/builders/image-builders';
import { listFieldValues, openNewRecipeEditor, openRecipeEditor } from '@test/support/editor-actions';
import {
  listCardTitles,
  listShownPhotoPaths,
  pickLibraryPhoto,
  pressButtons,
  runAndFlush,
  typeText,
} from '@test/support/screen-actions';
import { failSql, resetHooks } from '@test/support/storage-hooks';
import type { TestDevice } from '@test/support/test-device';

const listPhotoFiles = (device: TestDevice) => device.fileStorage.listFileNames('photos');

const moveToBackground = (device: TestDevice) => runAndFlush(() => device.appLifecycle.setInForeground(false));

/** Opens the camera, and returns a function that closes it with the images that were taken. */
async function openCamera(device: TestDevice, ...buttonNames: string[]) {
  const { promise, resolve } = Promise.withResolvers<string[]>();
  device.photoPicker.pickedUris = promise;
  await pressButtons(...buttonNames, 'Take a photo');
  return resolve;
}

describe('Cancel', () => {
  it('leaves at once when only empty rows were added', async () => {
    await openNewRecipeEditor();

    await pressButtons('Add step', 'Cancel');

    expect(screen.getByText('No recipes yet')).toBeOnTheScreen();
  });

  it('asks about unsaved changes, and "Keep editing" keeps them', async () => {
    await openNewRecipeEditor();
    await typeText('Title', 'Dal');

    await pressButtons('Cancel');
    expect(screen.getByText('Your unsaved changes to “Dal” will be lost.')).toBeOnTheScreen();
    await pressButtons('Keep editing');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Dal');
  });

  it('deletes the added photo and keeps the removed one on Discard', async () => {
    const { device, readStoredRecipe } = await openRecipeEditor({ photoCount: 1 });
    const recipe = await readStoredRecipe();
    await pressButtons('Cover photo 1 of 1', 'Remove photo');
    await pickLibraryPhoto(device);
    expect(await listPhotoFiles(device)).toHaveLength(2);

    await pressButtons('Cancel', 'Discard');

    expect(await readStoredRecipe()).toEqual(recipe);
    expect(await listPhotoFiles(device)).toEqual(listFileNames(recipe.coverPhotos));
  });

  it('deletes the draft on Discard', async () => {
    const { device, relaunchApp } = await openRecipeEditor();
    await pickLibraryPhoto(device);

    await pressButtons('Cancel', 'Discard');
    await relaunchApp();

    expect(screen.queryByText('Unsaved recipe')).toBeNull();
  });

  it('deletes a photo that was added and removed again', async () => {
    const { device } = await openNewRecipeEditor();
    await pickLibraryPhoto(device);

    await pressButtons('Cover photo 1 of 1', 'Remove photo', 'Cancel');

    expect(await listPhotoFiles(device)).toEqual([]);
  });

  it('deletes a photo that is stored after Discard', async () => {
    const { device } = await openNewRecipeEditor();
    const closeCamera = await openCamera(device, 'Add cover photos');
    await pressButtons('Cancel', 'Discard');
    device.hooks.beforeFileWrite = jest.fn();

    closeCamera([await createImageFile()]);

    await waitFor(() => expect(device.hooks.beforeFileWrite).toHaveBeenCalled());
    await waitFor(async () => expect(await listPhotoFiles(device)).toEqual([]));
  });
});

describe('Save', () => {
  it('returns to the detail screen, and deletes the file of a removed photo', async () => {
    const { device } = await openRecipeEditor({ photoCount: 1 });
    await typeText('Title', 'Broth');

    await pressButtons('Cover photo 1 of 1', 'Remove photo', 'Save');

    expect(screen.getByRole('heading', { name: 'Broth' })).toBeOnTheScreen();
    expect(await listPhotoFiles(device)).toEqual([]);
    await pressButtons('Back');
    expect(listCardTitles()).toEqual(['Broth']);
  });

  it('keeps the form after a failure, and succeeds on the next try', async () => {
    const { device } = await openNewRecipeEditor();
    await typeText('Title', 'Dal');
    await pickLibraryPhoto(device);
    failSql(device.hooks, /INTO photos/, new DiskFullError('Injected full disk'));

    await pressButtons('Save');
    expect(screen.getByText(/^Your phone is out of space/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Dal');
    resetHooks(device.hooks);
    await pressButtons('Save', 'Back');

    expect(listCardTitles()).toEqual(['Dal']);
    expect(listShownPhotoPaths()).toHaveLength(1);
  });

  it('leaves no new tag after a failure', async () => {
    const { device, relaunchApp } = await openRecipeEditor();
    await pressButtons('Choose tags');
    await typeText('Search or add a tag', 'picnic');
    await pressButtons('Done');
    failSql(device.hooks, /INTO recipeTags/, new DiskFullError('Injected full disk'));

    await pressButtons('Save');

    expect(screen.getByText(/^Your phone is out of space/)).toBeOnTheScreen();
    resetHooks(device.hooks);
    await relaunchApp();
    expect(screen.getByRole('button', { name: 'pasta' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'picnic' })).toBeNull();
  });

  it('makes one recipe from a double tap', async () => {
    await openNewRecipeEditor();
    await typeText('Title', 'Dal');
    const saveButton = screen.getByRole('button', { name: 'Save' });

    // Both taps are in one act scope, so the second arrives before the button is disabled.
    await runAndFlush(async () => {
      await fireEvent.press(saveButton);
      await fireEvent.press(saveButton);
    });

    await pressButtons('Back');
    expect(listCardTitles()).toEqual(['Dal']);
  });

  it('leaves no draft', async () => {
    const { device, relaunchApp } = await openNewRecipeEditor();
    await typeText('Title', 'Dal');
    await moveToBackground(device);
    await pressButtons('Save');

    await relaunchApp();

    expect(listCardTitles()).toEqual(['Dal']);
    expect(screen.queryByText('Unsaved recipe')).toBeNull();
  });
});

describe('after the process is killed', () => {
  it('offers a new recipe as it was typed, with its photo', async () => {
    const { device, relaunchApp } = await openNewRecipeEditor();
    await pickLibraryPhoto(device);
    await typeText('Title', 'Dal');
    await typeText('Ingredient 1 quantity', '1/');
    await typeText('Add to ingredient section 1', '2 oni');
    await moveToBackground(device);

    await relaunchApp();
    await pressButtons('Continue');

    expect(listFieldValues(/^Title$| quantity$|^Add to/)).toEqual(['Dal', '1/', '2 oni']);
    expect(listShownPhotoPaths()).toHaveLength(1);
  });

  it('resumes an edit that was stored in the foreground when the recipe is edited again', async () => {
    const { device, relaunchApp } = await openRecipeEditor();
    device.hooks.beforeSql = jest.fn();
    await typeText('Title', 'Broth');
    await waitFor(() => expect(device.hooks.beforeSql).toHaveBeenCalledWith(expect.stringContaining('INTO drafts')));

    await relaunchApp();
    await pressButtons('Soup', 'Recipe menu', 'Edit');

    expect(screen.getByText('Your unsaved changes are back.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Broth');
  });

  it('discards the offered draft with its photo', async () => {
    const { device, relaunchApp } = await openNewRecipeEditor();
    await pickLibraryPhoto(device);
    await relaunchApp();

    await pressButtons('Discard unsaved recipe', 'Discard');

    expect(screen.queryByText('Unsaved recipe')).toBeNull();
    expect(await listPhotoFiles(device)).toEqual([]);
  });

  it('adds the pending camera photo to the step that it was taken for', async () => {
    const { device, relaunchApp } = await openNewRecipeEditor();
    await typeText('Step 1', 'Knead.');
    await openCamera(device, 'Step 1 menu', 'Add photos');
    device.photoPicker.pendingUris = [await createImageFile()];

    await relaunchApp();
    await pressButtons('Continue');

    expect(screen.getByLabelText('Step 1')).toHaveDisplayValue('Knead.');
    expect(screen.getByRole('button', { name: 'Step 1 photo 1 of 1' })).toBeOnTheScreen();
  });

  it('stops offering a draft without changes once it has been opened', async () => {
    const { device, relaunchApp } = await openNewRecipeEditor();
    await openCamera(device, 'Add cover photos');
    const secondLaunch = await relaunchApp();
    await pressButtons('Continue', 'Cancel');

    await secondLaunch.relaunchApp();

    expect(screen.queryByText('Unsaved recipe')).toBeNull();
  });
});
