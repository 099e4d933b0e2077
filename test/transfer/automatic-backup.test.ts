import * as fs from 'node:fs';
import * as path from 'node:path';
import { pathToFileURL } from 'node:url';

import noop from 'lodash/noop';

import { CHECK_INTERVAL_MS } from '@application/backup/automatic-backup-store';
import { DirectoryUnavailableError } from '@domain/backup/automatic/backup-directory';
import { UnreadableFileError } from '@domain/errors/errors';
import { MILLISECONDS_PER_DAY } from '@domain/measures/time-units';
import { buildPhotoBytes } from '@test/builders/archive-builders';
import { createTemporaryDirectory } from '@test/node/temporary-directory';
import { flushPromises } from '@test/support/test-core-services';
import type { TestDevice } from '@test/support/test-device';

import {
  addTags,
  createSeededApp,
  createTransferApp,
  importFile,
  listTitles,
  readNotebook,
  relaunchApp,
  type TransferApp,
} from './transfer-app';

function getState(app: TransferApp) {
  return app.automaticBackupStore!.getState();
}

function getDirectoryPath(app: TransferApp) {
  return path.join(app.device.rootDirectory, 'Sync');
}

function listFilePaths(app: TransferApp) {
  return fs
    .readdirSync(getDirectoryPath(app))
    .sort()
    .map((name) => path.join(getDirectoryPath(app), name));
}

/** Returns the day of the month in each file's name. */
function listFileDays(app: TransferApp) {
  return listFilePaths(app).map((filePath) => Number(/\d{4}-\d\d-(\d\d)/.exec(path.basename(filePath))?.[1]));
}

async function restoreFile(filePath: string) {
  const target = await createTransferApp();
  await importFile(target, pathToFileURL(filePath).href, 'replace');
  return target;
}

/** Returns an app that made its first automatic backup on the 7th. */
async function createBackedUpApp() {
  const app = await createSeededApp('Leek');
  await getState(app).chooseDirectory();
  await getState(app).runDueBackup();
  return app;
}

async function changeOnNextDay(app: TransferApp, title = 'Stew') {
  app.device.clock.skipTime(MILLISECONDS_PER_DAY);
  await app.addRecipe({ title });
}

async function backUpDaily(app: TransferApp, dayCount: number) {
  for (let dayIndex = 0; dayIndex < dayCount; dayIndex++) {
    await changeOnNextDay(app);
    await getState(app).runDueBackup();
  }
}

/** Awaits `beforeCall` ahead of each SQL statement, settings write and call on the directory or its files. */
function interceptStorageCalls(device: TestDevice, beforeCall: (name: string) => unknown) {
  function interceptMethods<Target extends object>(target: Target): Target {
    const methods = Object.entries(target).filter(([, value]) => typeof value === 'function');
    for (const [name, method] of methods) {
      Reflect.set(target, name, async (...parameters: unknown[]) => {
        await beforeCall(name);
        const result = await method(...parameters);
        return name.startsWith('open') ? interceptMethods(result) : result;
      });
    }
    return target;
  }
  interceptMethods(device.externalDirectories!);
  interceptMethods(device.keyValueStorage);
  device.hooks.beforeSql = () => beforeCall('sql');
}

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

describe('failures', () => {
  it('reports a missing directory, although no backup is due', async () => {
    const app = await createBackedUpApp();
    fs.rmSync(getDirectoryPath(app), { recursive: true });

    await getState(app).runDueBackup();

    expect(getState(app).failure?.error).toBeInstanceOf(DirectoryUnavailableError);
  });

  it('backs up at once to a deleted directory that is chosen again', async () => {
    const app = await createBackedUpApp();
    fs.rmSync(getDirectoryPath(app), { recursive: true });

    await getState(app).chooseDirectory();
    await getState(app).runDueBackup();

    expect(listFileDays(app)).toEqual([7]);
  });

  it('removes a backup whose photo reads back changed, and deletes no older one', async () => {
    const app = await createBackedUpApp();
    await backUpDaily(app, 3);
    interceptStorageCalls(app.device, (name) => {
      if (name !== 'openReader') return;
      const filePath = listFilePaths(app).at(-1)!;
      const bytes = fs.readFileSync(filePath);
      bytes[bytes.indexOf(buildPhotoBytes('Leek cover')) + 1]! ^= 1;
      fs.writeFileSync(filePath, bytes);
    });

    await backUpDaily(app, 1);

    expect(getState(app).failure?.error).toBeInstanceOf(UnreadableFileError);
    expect(listFileDays(app)).toEqual([7, 8, 9, 10]);
  });

  it('names the recipe whose corrupt photo was left out', async () => {
    const app = await createBackedUpApp();
    fs.writeFileSync(path.join(app.device.rootDirectory, 'photos', app.pie.coverPhotos[0]!.fileName), 'corrupt');

    await backUpDaily(app, 1);

    expect(getState(app).missingPhotoRecipeTitles).toEqual(['Leek pie']);
  });
});

describe.each(['failure', 'kill'])('a %s at each storage call', (interruption) => {
  /** Terminates `app`, and returns a function that resets its device's files and settings to their current state. */
  async function saveDeviceState({ device, terminateProcess }: TransferApp) {
    await flushPromises();
    terminateProcess();
    const copyDirectory = createTemporaryDirectory();
    fs.cpSync(device.rootDirectory, copyDirectory, { recursive: true });
    const settingsText = await device.keyValueStorage.getItem('settings');

    return async () => {
      fs.rmSync(device.rootDirectory, { recursive: true });
      fs.cpSync(copyDirectory, device.rootDirectory, { recursive: true });
      await device.keyValueStorage.setItem('settings', settingsText!);
    };
  }

  /** Returns a function that interrupts a backup at `callIndex`, and resolves as false if it makes fewer calls. */
  function createInterrupter(device: TestDevice) {
    let beforeCall: () => unknown = noop;
    interceptStorageCalls(device, () => beforeCall());

    return async (app: TransferApp, callIndex: number) => {
      let callCount = 0;
      await new Promise((resolve) => {
        beforeCall = () => {
          if (callCount++ < callIndex) return undefined;
          if (interruption === 'kill') return new Promise(() => resolve(null));
          beforeCall = noop;
          throw new Error('Injected storage failure');
        };
        void getState(app).runDueBackup().then(resolve);
      });
      await flushPromises();
      beforeCall = noop;
      return callCount > callIndex;
    };
  }

  it('keeps the earlier backups, and the next launch completes the new one', async () => {
    let app: TransferApp = await createBackedUpApp();
    await backUpDaily(app, 3);
    await changeOnNextDay(app);
    const expectedNotebook = await readNotebook(app);
    const target = await createTransferApp();
    const resetDevice = await saveDeviceState(app);
    const interruptBackup = createInterrupter(app.device);

    let callIndex = 0;
    for (; ; callIndex++) {
      await resetDevice();
      app = await createTransferApp(app.device);
      if (!(await interruptBackup(app, callIndex))) break;
      app = await relaunchApp(app);
      expect(listFileDays(app)).toEqual(expect.arrayContaining([7, 9, 10]));

      await getState(app).runDueBackup();

      expect(listFileDays(app)).toEqual([7, 9, 10, 11]);
      await importFile(target, pathToFileURL(listFilePaths(app).at(-1)!).href, 'replace');
      expect(await readNotebook(target)).toEqual(expectedNotebook);
      app.terminateProcess();
    }
    expect(callIndex).toBeGreaterThan(20);
  });
});
