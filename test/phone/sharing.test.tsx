import { screen } from '@testing-library/react-native';
import type { File } from 'expo-file-system';
import { strFromU8, unzipSync } from 'fflate';
import { Platform, Share } from 'react-native';

import { SHARE_SHEET_TIMEOUT_MS } from '@infrastructure/expo/files/expo-sharing';
import { EXTERNAL_DIRECTORY, failHandleWrites } from '@test/expo-mocks/file-system';
import { openTab, pressButtons, runAndFlush } from '@test/support/screen-actions';

import { launchPhone } from './launch-phone';

const DAL = { title: 'Dal [mild]', lines: ['200 g lentils'] };

function listArchivedTitles(file: File): string[] {
  return JSON.parse(strFromU8(unzipSync(file.bytesSync())['manifest.json']!)).recipes.map(({ title }) => title);
}

async function startBackup(buttonName: string) {
  const phone = await launchPhone(DAL);
  await openTab('Settings');
  await pressButtons(buttonName);
  return phone;
}

describe('the share sheet', () => {
  it('gives the receiver a ZIP that is still readable after the sheet has closed', async () => {
    const { sharing } = await launchPhone(DAL);
    await pressButtons(DAL.title, 'Recipe menu', 'Share as ZIP');
    let receivedFile;

    await runAndFlush(() => (receivedFile = sharing.chooseReceiver()));

    expect(listArchivedTitles(receivedFile)).toEqual([DAL.title]);
  });

  it('calls a backup prepared, and not saved, when it is cancelled', async () => {
    const { sharing } = await startBackup('Back up to ZIP');

    await runAndFlush(sharing.cancelSheet);

    expect(screen.getByText(/^Last backup prepared/)).toBeOnTheScreen();
  });

  it('reports a file that the system refuses to share, and records no backup', async () => {
    const { sharing } = await launchPhone(DAL);
    sharing.denyNextShare();
    await openTab('Settings');

    await pressButtons('Back up to ZIP');

    expect(screen.getByText(/^That didn’t work/)).toBeOnTheScreen();
    expect(screen.getByText(/^No backup yet/)).toBeOnTheScreen();
  });

  it('allows the next backup if its call never settles', async () => {
    const { clock, documentDialogs } = await startBackup('Back up to ZIP');
    await runAndFlush(() => clock.advanceTime(SHARE_SHEET_TIMEOUT_MS));

    await pressButtons('Save backup as…');
    await runAndFlush(documentDialogs.acceptDialog);

    expect(screen.getByText(/^Last backup saved/)).toBeOnTheScreen();
  });

  it('shares text again if its call never settles', async () => {
    const { clock } = await launchPhone(DAL);
    const shareSpy = jest.spyOn(Share, 'share').mockReturnValue(new Promise(() => {}));
    await pressButtons(DAL.title, 'Recipe menu', 'Share as text');
    await runAndFlush(() => clock.advanceTime(SHARE_SHEET_TIMEOUT_MS));

    await pressButtons('Recipe menu', 'Share as text');

    expect(shareSpy).toHaveBeenNthCalledWith(2, { message: expect.stringContaining('200 g lentils') });
  });
});

describe('the save dialog', () => {
  it('writes the backup to the chosen location', async () => {
    const { documentDialogs } = await startBackup('Save backup as…');

    await runAndFlush(documentDialogs.acceptDialog);

    expect(EXTERNAL_DIRECTORY.list().map(listArchivedTitles)).toEqual([[DAL.title]]);
  });

  it('records no backup and shows no error when it is cancelled', async () => {
    const { documentDialogs } = await startBackup('Save backup as…');

    await runAndFlush(documentDialogs.cancelDialog);

    expect(screen.getByText(/^No backup yet/)).toBeOnTheScreen();
    expect(screen.queryByText(/^That didn’t work/)).toBeNull();
  });

  it('returns to Settings on Cancel if its call never settles', async () => {
    await startBackup('Save backup as…');

    await pressButtons('Cancel');

    expect(screen.getByText(/^No backup yet/)).toBeOnTheScreen();
  });

  it('gives the next backup to the share sheet if its call never settles', async () => {
    const { sharing } = await startBackup('Save backup as…');
    await pressButtons('Cancel', 'Save backup as…');
    let receivedFile;

    await runAndFlush(() => (receivedFile = sharing.chooseReceiver()));

    expect(listArchivedTitles(receivedFile)).toEqual([DAL.title]);
  });

  if (Platform.OS === 'android') {
    it('reports a location that denies the write, and leaves no file there', async () => {
      const { documentDialogs } = await startBackup('Save backup as…');
      failHandleWrites('write failed: EACCES (Permission denied)');

      await runAndFlush(documentDialogs.acceptDialog);

      expect(screen.getByText(/^That didn’t work/)).toBeOnTheScreen();
      expect(EXTERNAL_DIRECTORY.list()).toEqual([]);
    });
  }
});
