import * as fs from 'node:fs';
import * as path from 'node:path';
import { pathToFileURL } from 'node:url';

import { MILLISECONDS_PER_DAY } from '@domain/measures/time-units';
import type { TestDevice } from '@test/support/test-device';

import { createSeededApp, createTransferApp, importFile, type TransferApp } from './transfer-app';

export function getState(app: TransferApp) {
  return app.automaticBackupStore!.getState();
}

export function getDirectoryPath(app: TransferApp) {
  return path.join(app.device.rootDirectory, 'Sync');
}

export function listFilePaths(app: TransferApp) {
  return fs
    .readdirSync(getDirectoryPath(app))
    .sort()
    .map((name) => path.join(getDirectoryPath(app), name));
}

/** Returns the day of the month in each file's name. */
export function listFileDays(app: TransferApp) {
  return listFilePaths(app).map((filePath) => Number(/\d{4}-\d\d-(\d\d)/.exec(path.basename(filePath))?.[1]));
}

export async function restoreFile(filePath: string) {
  const target = await createTransferApp();
  await importFile(target, pathToFileURL(filePath).href, 'replace');
  return target;
}

/** Returns an app that made its first automatic backup on the 7th. */
export async function createBackedUpApp() {
  const app = await createSeededApp('Leek');
  await getState(app).chooseDirectory();
  await getState(app).runDueBackup();
  return app;
}

export async function changeOnNextDay(app: TransferApp, title = 'Stew') {
  app.device.clock.skipTime(MILLISECONDS_PER_DAY);
  await app.addRecipe({ title });
}

export async function backUpDaily(app: TransferApp, dayCount: number) {
  for (let dayIndex = 0; dayIndex < dayCount; dayIndex++) {
    await changeOnNextDay(app);
    await getState(app).runDueBackup();
  }
}

/** Awaits `beforeCall` ahead of each SQL statement, settings write and call on the directory or its files. */
export function interceptStorageCalls(device: TestDevice, beforeCall: (name: string) => unknown) {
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
