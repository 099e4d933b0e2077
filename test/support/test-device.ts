import { randomFillSync } from 'node:crypto';
import * as path from 'node:path';

import type { DeviceServices } from '@bootstrap/device-services';
import type { ExternalDirectories } from '@domain/backup/automatic/backup-directory';
import type { KeyValueStorage } from '@infrastructure/settings/settings-repository';
import { DATABASE_FILE_NAME } from '@infrastructure/sqlite/connection/sql-connection';
import { createFakeClock } from '@test/fakes/fake-clock';
import { createFakeDocumentPicker, createFakeIncomingItems, createFakeSharing } from '@test/fakes/fake-file-exchange';
import { createFakePhotoPicker } from '@test/fakes/fake-photo-picker';
import { createFakeAlarm, createFakeAppLifecycle, createFakeSystem } from '@test/fakes/fake-system';
import { createFakeTimerAlerts } from '@test/fakes/fake-timer-alerts';
import { createNodeDatabaseDirectory } from '@test/node/node-database-directory';
import { computeSha256 } from '@test/node/node-digest';
import { createNodeDirectories } from '@test/node/node-directories';
import { createNodeFileStorage } from '@test/node/node-file-storage';
import { readNodeFoodTable } from '@test/node/node-food-tables';
import { createNodeImageConverter } from '@test/node/node-image-converter';
import { openNodeSqlConnection } from '@test/node/node-sql-connection';
import { createTemporaryDirectory } from '@test/node/temporary-directory';

import { registerCleanup } from './cleanups';
import { createStorageHooks, interceptFileStorage, interceptSqlConnection } from './storage-hooks';

function createMemoryStorage(): KeyValueStorage {
  const valuesByKey = new Map<string, string>();
  return {
    getItem: async (key) => valuesByKey.get(key) ?? null,
    async setItem(key, value) {
      valuesByKey.set(key, value);
    },
  };
}

/** Creates a device with a fresh install: real SQLite and real files in a temporary directory, and fakes for the rest. */
export function createTestDevice() {
  const rootDirectory = createTemporaryDirectory();
  const databasePath = path.join(rootDirectory, DATABASE_FILE_NAME);
  const hooks = createStorageHooks();
  const clock = createFakeClock();
  const fileStorage = interceptFileStorage(createNodeFileStorage(rootDirectory), hooks);

  const services = {
    async openSqlConnection(fileName = DATABASE_FILE_NAME) {
      const connection = openNodeSqlConnection(path.join(rootDirectory, fileName));
      registerCleanup(connection.close);
      return interceptSqlConnection(connection, hooks);
    },
    databaseDirectory: createNodeDatabaseDirectory(rootDirectory),
    keyValueStorage: createMemoryStorage(),
    fileStorage,
    externalDirectories: createNodeDirectories(path.join(rootDirectory, 'Sync')) as ExternalDirectories | null,
    clock,
    deviceLocale: {
      listLanguageTags: (): string[] => ['en-GB'],
      getFirstWeekday: (): number => 1,
      uses24HourClock: (): boolean => true,
    },
    getRandomBytes: (byteCount: number) => randomFillSync(new Uint8Array(byteCount)),
    computeSha256,
    readFoodTable: readNodeFoodTable,
    photoPicker: createFakePhotoPicker(),
    imageConverter: createNodeImageConverter(path.join(rootDirectory, 'cache')),
    timerAlerts: createFakeTimerAlerts(clock),
    alarm: createFakeAlarm(),
    sharing: createFakeSharing(fileStorage),
    documentPicker: createFakeDocumentPicker(),
    incomingItems: createFakeIncomingItems(),
    appLifecycle: createFakeAppLifecycle(),
    system: createFakeSystem(),
  } satisfies DeviceServices;

  return { ...services, rootDirectory, databasePath, hooks };
}

export type TestDevice = ReturnType<typeof createTestDevice>;
