import * as path from 'node:path';
import { fileURLToPath } from 'node:url';

import { DiskFullError } from '@domain/errors/errors';
import { resetHooks } from '@test/support/storage-hooks';

import { createSeededApp, createTransferApp, shareBackup } from './transfer-app';

const CANCELLED_RESULT = { outcome: 'cancelled', missingPhotoRecipeTitles: [] };

describe('exportBackup', () => {
  it('names the file after the date', async () => {
    const uri = await shareBackup(await createTransferApp());

    expect(path.basename(fileURLToPath(uri))).toMatch(/^Hobnote backup 2027-01-0[78]\.zip$/);
  });

  it.each([
    ['share', 'prepared', 1],
    ['saveDialog', 'saved', 0],
  ] as const)('records the destination "%s" as "%s" and keeps %i file', async (destination, outcome, fileCount) => {
    const app = await createSeededApp('Leek');

    expect(await app.exportBackup(destination)).toEqual({ outcome, missingPhotoRecipeTitles: [] });

    expect(app.settingsStore.getState().settings.lastBackup).toEqual({
      createdAt: '2027-01-07T12:00:00.000Z',
      outcome,
    });
    expect(await app.fileStorage.listFileNames('exports')).toHaveLength(fileCount);
  });

  it.each([
    ['share', 'sharedFileUris'],
    ['saveDialog', 'savedFileUris'],
  ] as const)('is written in the background, and opens "%s" on return', async (destination, urisKey) => {
    const app = await createSeededApp('Leek');
    const { appLifecycle, clock, hooks, sharing } = app.device;
    hooks.beforeFileWrite = async () => clock.skipTime(100);
    appLifecycle.setInForeground(false);
    const foregroundCheck = Promise.withResolvers<void>();
    jest.spyOn(app.appLifecycle, 'isInForeground').mockImplementationOnce(() => {
      foregroundCheck.resolve();
      return false;
    });

    const result = app.exportBackup(destination);
    await foregroundCheck.promise.then(clock.yieldToEventLoop);
    expect(sharing[urisKey]).toEqual([]);
    appLifecycle.setInForeground(true);
    await result;

    expect(sharing[urisKey]).toHaveLength(1);
  });

  it('records no backup when the save dialog is cancelled', async () => {
    const app = await createSeededApp('Leek');
    app.device.sharing.isSaveDialogCancelled = true;

    expect(await app.exportBackup('saveDialog')).toEqual(CANCELLED_RESULT);
    expect(app.settingsStore.getState().settings.lastBackup).toBeNull();
  });

  it('keeps a shared backup for its receiver when another is saved on the same day', async () => {
    const app = await createSeededApp('Leek');
    const sharedFileName = path.basename(fileURLToPath(await shareBackup(app)));

    await app.exportBackup('saveDialog');

    expect(await app.fileStorage.listFileNames('exports')).toEqual([sharedFileName]);
  });

  it('keeps two files at most for the backups of one day', async () => {
    const app = await createSeededApp('Leek');

    for (let backupIndex = 0; backupIndex < 4; backupIndex++) await app.exportBackup('share');

    expect(await app.fileStorage.listFileNames('exports')).toHaveLength(2);
  });

  it('reports rising progress until the share sheet opens', async () => {
    const app = await createSeededApp('Leek');
    const progressValues: (number | null)[] = [];
    const unsubscribe = app.exportStore.subscribe(({ progress }) => progressValues.push(progress));
    jest.spyOn(app.device.sharing, 'shareZipFile').mockImplementation(async () => unsubscribe());

    await app.exportBackup('share');

    expect(progressValues.pop()).toBeNull();
    expect(progressValues).toEqual([0, ...progressValues.slice(1, -1).sort(), 1]);
  });

  it('keeps the screen on while it writes', async () => {
    const app = await createSeededApp('Leek');
    const screenOnCounts = new Set();
    app.device.hooks.beforeFileWrite = () => screenOnCounts.add(app.device.system.keepScreenOnCount);

    await app.exportBackup('share');

    expect([...screenOnCounts, app.device.system.keepScreenOnCount]).toEqual([1, 0]);
  });

  it('shares nothing and leaves no file after a cancellation', async () => {
    const app = await createSeededApp('Leek');
    app.device.hooks.beforeFileWrite = app.cancelExport;

    expect(await app.exportBackup('share')).toEqual(CANCELLED_RESULT);

    expect(app.device.sharing.sharedFileUris).toEqual([]);
    expect(await app.fileStorage.listFileNames('exports')).toEqual([]);
    expect(app.exportStore.getState().progress).toBeNull();
  });

  it('rejects on a full disk without a file or a backup record', async () => {
    const app = await createSeededApp('Leek');
    app.device.hooks.beforeFileWrite = () => Promise.reject(new DiskFullError());

    await expect(app.exportBackup('share')).rejects.toThrow(DiskFullError);

    expect(await app.fileStorage.listFileNames('exports')).toEqual([]);
    expect(app.settingsStore.getState().settings.lastBackup).toBeNull();
  });

  it('succeeds after a failed attempt', async () => {
    const app = await createSeededApp('Leek');
    app.device.hooks.beforeFileWrite = () => Promise.reject(new DiskFullError());
    await expect(app.exportBackup('share')).rejects.toThrow(DiskFullError);

    resetHooks(app.device.hooks);

    expect((await app.exportBackup('share')).outcome).toBe('prepared');
  });

  it('opens one share sheet for two simultaneous calls', async () => {
    const app = await createSeededApp('Leek');

    const results = await Promise.all([app.exportBackup('share'), app.exportBackup('share')]);

    expect(results.map(({ outcome }) => outcome)).toEqual(['prepared', 'cancelled']);
    expect(app.device.sharing.sharedFileUris).toHaveLength(1);
  });
});
