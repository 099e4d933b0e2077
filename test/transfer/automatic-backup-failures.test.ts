import * as fs from 'node:fs';
import * as path from 'node:path';
import { pathToFileURL } from 'node:url';

import noop from 'lodash/noop';

import { DirectoryUnavailableError } from '@domain/backup/automatic/backup-directory';
import { UnreadableFileError } from '@domain/errors/errors';
import { buildPhotoBytes } from '@test/builders/archive-builders';
import { createTemporaryDirectory } from '@test/node/temporary-directory';
import { flushPromises } from '@test/support/test-core-services';
import type { TestDevice } from '@test/support/test-device';

import {
  backUpDaily,
  changeOnNextDay,
  createBackedUpApp,
  getDirectoryPath,
  getState,
  interceptStorageCalls,
  listFileDays,
  listFilePaths,
} from './automatic-backup-actions';
import { createTransferApp, importFile, readNotebook, relaunchApp, type TransferApp } from './transfer-app';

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
