import * as fs from 'node:fs';

import { screen } from '@testing-library/react-native';

import { DiskFullError } from '@domain/errors/errors';
import { suspendFileWrites } from '@test/support/file-actions';
import { launchWithRecipes } from '@test/support/render-app';
import { listShownPhotoPaths, openTab, pressButtons } from '@test/support/screen-actions';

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
