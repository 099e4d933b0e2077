import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { PRESENTATION_TIMEOUT_MS } from '@infrastructure/expo/files/guard-picker';
import { PICKED_DIRECTORY } from '@test/expo-mocks/documents-picker';
import { failHandleWrites } from '@test/expo-mocks/file-system';
import { openTab, pressButtons, runAndFlush } from '@test/support/screen-actions';

import { launchPhone } from './launch-phone';

const UNAVAILABLE_MESSAGE = /^The backup folder has gone, or Hobnote no longer has access to it/;

async function launchInSettings() {
  const phone = await launchPhone({ title: 'Dal' });
  await openTab('Settings');
  return phone;
}

async function openDirectoryPicker() {
  const phone = await launchInSettings();
  await pressButtons('Automatic backups, Off', 'Choose a folder');
  return phone;
}

if (Platform.OS === 'ios') {
  it('offers no automatic backups, because access to a directory ends with the launch', async () => {
    await launchInSettings();

    expect(screen.queryByText('Automatic backups')).toBeNull();
  });
}

if (Platform.OS === 'android') {
  it('writes a backup that can be restored to the picked directory', async () => {
    const { documentDialogs, documentPicker } = await openDirectoryPicker();
    await runAndFlush(documentDialogs.acceptDialog);

    await pressButtons('Restore from ZIP');
    await runAndFlush(() => documentPicker.pickFile(PICKED_DIRECTORY.list()[0]!.uri));
    await pressButtons('Replace', 'Replace everything');

    expect(screen.getByText('Restored 1 recipe')).toBeOnTheScreen();
  });

  it('stays off without an error when the picker is cancelled', async () => {
    const { documentDialogs } = await openDirectoryPicker();

    await runAndFlush(documentDialogs.cancelDialog);

    expect(screen.getByRole('button', { name: 'Automatic backups, Off' })).toBeOnTheScreen();
    expect(screen.queryByText(/^That didn’t work/)).toBeNull();
  });

  it('stays off and explains when lasting access is denied', async () => {
    const { documentDialogs } = await openDirectoryPicker();

    await runAndFlush(documentDialogs.denyLongTermAccess);

    expect(screen.getByRole('button', { name: 'Automatic backups, Off' })).toBeOnTheScreen();
    expect(screen.getByText(UNAVAILABLE_MESSAGE)).toBeOnTheScreen();
  });

  it('reports a directory that was deleted while the app was in the background', async () => {
    const { documentDialogs, appState } = await openDirectoryPicker();
    await runAndFlush(documentDialogs.acceptDialog);
    await runAndFlush(() => appState.setState('background'));
    PICKED_DIRECTORY.delete();

    await runAndFlush(() => appState.setState('active'));

    expect(screen.getByText(UNAVAILABLE_MESSAGE)).toBeOnTheScreen();
  });

  it('reports a full directory, and leaves no partial file in it', async () => {
    const { documentDialogs } = await openDirectoryPicker();
    failHandleWrites('write failed: ENOSPC (No space left on device)');

    await runAndFlush(documentDialogs.acceptDialog);

    expect(screen.getByText(/^The backup folder is full/)).toBeOnTheScreen();
    expect(PICKED_DIRECTORY.list()).toEqual([]);
  });

  it('reloads the app at a second press if its call never settles', async () => {
    const { clock, reloadApp } = await openDirectoryPicker();
    await runAndFlush(() => clock.advanceTime(PRESENTATION_TIMEOUT_MS));

    await pressButtons('Automatic backups, Off', 'Choose a folder');

    expect(reloadApp).toHaveBeenCalledTimes(1);
  });
}
