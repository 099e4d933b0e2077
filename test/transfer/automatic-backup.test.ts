import * as fs from 'node:fs';
import * as path from 'node:path';

import { CHECK_INTERVAL_MS } from '@application/backup/automatic-backup-store';
import { MILLISECONDS_PER_DAY } from '@domain/measures/time-units';
import { flushPromises } from '@test/support/test-core-services';

import {
  backUpDaily,
  changeOnNextDay,
  createBackedUpApp,
  getDirectoryPath,
  getState,
  interceptStorageCalls,
  listFileDays,
  listFilePaths,
  restoreFile,
} from './automatic-backup-actions';
import { addTags, listTitles, readNotebook, relaunchApp } from './transfer-app';

describe('the schedule', () => {
  it('writes a backup that restores the whole notebook when the directory is chosen', async () => {
    const app = await createBackedUpApp();

    expect(await readNotebook(await restoreFile(listFilePaths(app)[0]!))).toEqual(await readNotebook(app));
  });

  it('writes at most one backup a day', async () => {
    const app = await createBackedUpApp();
    await app.addRecipe();

    await getState(app).runDueBackup();

    expect(listFileDays(app)).toEqual([7]);
  });

  it('writes no backup of an unchanged notebook after a relaunch', async () => {
    const app = await relaunchApp(await createBackedUpApp());
    app.device.clock.skipTime(MILLISECONDS_PER_DAY);

    await getState(app).runDueBackup();

    expect(listFileDays(app)).toEqual([7]);
  });

  it('backs up a change outside the recipes from an earlier launch', async () => {
    const firstApp = await createBackedUpApp();
    await addTags(firstApp, ['Picnic']);
    const app = await relaunchApp(firstApp);
    app.device.clock.skipTime(MILLISECONDS_PER_DAY);

    await getState(app).runDueBackup();

    expect(listFileDays(app)).toEqual([7, 8]);
  });

  it('backs up a hidden tag once', async () => {
    const app = await createBackedUpApp();
    await app.settingsStore.getState().updateSettings({ hiddenTagNames: ['meat'] });

    for (let dayIndex = 0; dayIndex < 2; dayIndex++) {
      app.device.clock.skipTime(MILLISECONDS_PER_DAY);
      await getState(app).runDueBackup();
    }

    expect(listFileDays(app)).toEqual([7, 8]);
  });

  it('replaces a deleted backup of an unchanged notebook on the next day', async () => {
    const app = await createBackedUpApp();
    fs.rmSync(listFilePaths(app)[0]!);
    app.device.clock.skipTime(MILLISECONDS_PER_DAY);

    await getState(app).runDueBackup();

    expect(listFileDays(app)).toEqual([8]);
  });

  it('backs up a change that a manual backup also holds', async () => {
    const app = await createBackedUpApp();
    await changeOnNextDay(app);
    await app.exportBackup('share');

    await getState(app).runDueBackup();

    expect(listFileDays(app)).toEqual([7, 8]);
  });

  it('backs up an edit that was made during the previous backup', async () => {
    const app = await createBackedUpApp();
    await changeOnNextDay(app);
    const editOnce = jest.fn().mockImplementationOnce(() => app.addRecipe({ title: 'Late' }));
    interceptStorageCalls(app.device, (name) => name === 'openReader' && editOnce());
    await getState(app).runDueBackup();
    app.device.clock.skipTime(MILLISECONDS_PER_DAY);

    await getState(app).runDueBackup();

    expect(await listTitles(await restoreFile(listFilePaths(app).at(-1)!))).toContain('Late');
  });

  it('starts a backup while the app stays open', async () => {
    const app = await createBackedUpApp();
    await changeOnNextDay(app);

    app.device.clock.advanceTime(CHECK_INTERVAL_MS);
    await flushPromises();

    expect(listFileDays(app)).toEqual([7, 8]);
  });

  it('starts no backup while suspended', async () => {
    const app = await createBackedUpApp();
    getState(app).suspendBackups();

    await backUpDaily(app, 1);

    expect(listFileDays(app)).toEqual([7]);
  });

  it('cancels and removes a running backup when suspended', async () => {
    const app = await createBackedUpApp();
    interceptStorageCalls(app.device, (name) => name === 'openWriter' && getState(app).suspendBackups());

    await backUpDaily(app, 1);

    expect({ days: listFileDays(app), failure: getState(app).failure }).toEqual({ days: [7], failure: null });
  });
});

describe('retention', () => {
  it('deletes its expired files, and no file of another install', async () => {
    const app = await createBackedUpApp();
    fs.writeFileSync(path.join(getDirectoryPath(app), 'Hobnote backup 2027-01-01 (tablet).zip'), 'other');

    await backUpDaily(app, 5);

    expect(listFileDays(app)).toEqual([1, 7, 10, 11, 12]);
  });

  it('keeps the backup from before the recipes lost most of their text', async () => {
    const app = await createBackedUpApp();
    await app.recipeService.saveRecipe({ ...app.soup, notes: 'Stir well. '.repeat(2000) });
    await backUpDaily(app, 1);
    await app.database.runStatement('UPDATE recipes SET notes = NULL', []);

    await backUpDaily(app, 4);

    expect(listFileDays(app)).toEqual([7, 8, 10, 11, 12]);
  });

  it('continues to back up if an expired file cannot be deleted', async () => {
    const app = await createBackedUpApp();
    jest.spyOn(app.device.externalDirectories!, 'deleteFile').mockRejectedValue(new Error('Injected refusal'));

    await backUpDaily(app, 5);

    expect(listFileDays(app)).toEqual([7, 8, 9, 10, 11, 12]);
  });

  it('leaves the files when automatic backups are turned off', async () => {
    const app = await createBackedUpApp();
    await getState(app).clearDirectory();

    await backUpDaily(app, 1);

    expect(listFileDays(app)).toEqual([7]);
  });
});
