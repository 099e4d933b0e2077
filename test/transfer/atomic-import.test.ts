import { spawnSync } from 'node:child_process';
import * as path from 'node:path';

import type { ImportMode } from '@domain/backup/import-preview';
import { DiskFullError } from '@domain/errors/errors';
import { readExternalFile, writeExternalFile } from '@test/builders/archive-builders';
import { buildMelaFile } from '@test/builders/foreign-file-builders';
import { createImageFile } from '@test/builders/image-builders';
import { resetHooks } from '@test/support/storage-hooks';

import { interruptStorageCall, recordStorageCalls } from './storage-calls';
import {
  createSeededApp,
  createTransferApp,
  dumpStorage,
  getPhase,
  getStatus,
  importFile,
  readNotebook,
  shareBackup,
  type TransferApp,
} from './transfer-app';

async function writeBackup() {
  return shareBackup(await createSeededApp('Leek', ['meat']));
}

async function writeMelaFile() {
  const images = [readExternalFile(await createImageFile()).toString('base64')];
  return writeExternalFile(buildMelaFile({ categories: ['Quick'], images }));
}

async function runImport(app: TransferApp, uri: string, mode: ImportMode) {
  await app.openFile(uri);
  await app.confirmImport({ mode, recipeIndexes: [0, 1] });
}

/** Returns the file writes and SQL statements of an import, up to and including its COMMIT. */
async function listCallsUntilCommit(uri: string, mode: ImportMode) {
  const app = await createSeededApp('Bean');
  const calls = recordStorageCalls(app.device.hooks);
  await runImport(app, uri, mode);
  expect(calls).toEqual(expect.arrayContaining(['write imports', 'write photos']));
  // The backup reminder dates the logged changes in a transaction of its own.
  expect(
    calls.slice(calls.indexOf('COMMIT')).filter((call) => /^(INSERT|UPDATE (?!changeLog)|write)/.test(call)),
  ).toEqual([]);
  return calls.slice(0, calls.indexOf('COMMIT') + 1);
}

describe.each([
  ['Replace', 'replace', writeBackup],
  ['Merge', 'merge', writeBackup],
  ["an import of another app's file", 'merge', writeMelaFile],
] as const)('%s', (_name, mode, writeFile) => {
  it('leaves all storage unchanged after a failure at any file write or SQL statement', async () => {
    const uri = await writeFile();
    const app = await createSeededApp('Bean', ['drink']);
    const expectedStorage = await dumpStorage(app);

    for (const callIndex of (await listCallsUntilCommit(uri, mode)).keys()) {
      const error = new DiskFullError(`Injected at call ${callIndex}`);
      interruptStorageCall(app.device.hooks, callIndex, () => {
        throw error;
      });
      await runImport(app, uri, mode);

      expect(getPhase(app, 'failed').error).toBe(error);
      expect(await dumpStorage(app)).toEqual(expectedStorage);
      await app.closeImport();
    }

    resetHooks(app.device.hooks);
    expect((await importFile(app, uri, mode)).lostPhotos).toEqual([]);
    expect(app.device.system.keepScreenOnCount).toBe(0);
  });

  it('leaves all storage unchanged after a cancellation at any call before the commit', async () => {
    const uri = await writeFile();
    const app = await createSeededApp('Bean', ['drink']);
    const expectedStorage = await dumpStorage(app);

    for (const callIndex of (await listCallsUntilCommit(uri, mode)).slice(0, -1).keys()) {
      let closing;
      interruptStorageCall(app.device.hooks, callIndex, () => (closing = app.closeImport()));
      await runImport(app, uri, mode);
      await closing;

      expect(getStatus(app)).toBe('idle');
      expect(await dumpStorage(app)).toEqual(expectedStorage);
    }
    expect(app.errorStore.getState().lastReport).toBeNull();
  });
});

it.each<[string, 'old' | 'new', (calls: string[]) => number]>([
  ['among the photo writes', 'old', (calls) => calls.lastIndexOf('write photos')],
  ['just before the commit', 'old', (calls) => calls.length - 1],
  ['just after the commit', 'new', (calls) => calls.length],
])('reopens after a process kill %s as the %s notebook', async (_moment, expectedVersion, findCallIndex) => {
  const source = await createSeededApp('Leek', ['meat']);
  const uri = await shareBackup(source);
  const callIndex = findCallIndex(await listCallsUntilCommit(uri, 'replace'));
  const app = await createSeededApp('Bean', ['drink']);
  const expectedNotebook = await readNotebook(expectedVersion === 'old' ? app : source);
  app.terminateProcess();

  const scriptPath = path.join(__dirname, 'restore-until-killed.ts');
  const scriptArguments = [app.device.rootDirectory, app.device.databasePath, uri, String(callIndex)];
  const { signal } = spawnSync(process.execPath, ['--import', 'tsx', scriptPath, ...scriptArguments]);
  expect(signal).toBe('SIGKILL');
  expect((await app.fileStorage.listFileNames('photos')).length).toBeGreaterThan(3);

  const reopenedApp = await createTransferApp(app.device);
  await reopenedApp.reconcileFiles();
  expect(await readNotebook(reopenedApp)).toEqual(expectedNotebook);
  expect(await app.fileStorage.listFileNames('photos')).toHaveLength(3);
  expect(await app.fileStorage.listFileNames('imports')).toHaveLength(expectedVersion === 'old' ? 0 : 1);
});
