import { randomFillSync } from 'node:crypto';
import * as path from 'node:path';

import type { DeviceServices } from '@bootstrap/device-services';
import type { KeyValueStorage } from '@infrastructure/settings/settings-repository';
import { createFakeClock } from '@test/fakes/fake-clock';
import { createFakeDocumentPicker, createFakeIncomingItems, createFakeSharing } from '@test/fakes/fake-file-exchange';
import { createFakePhotoPicker } from '@test/fakes/fake-photo-picker';
import { createFakeAlarm, createFakeAppLifecycle, createFakeSystem } from '@test/fakes/fake-system';
import { createFakeTimerAlerts } from '@test/fakes/fake-timer-alerts';
import { createNodeFileStorage } from '@test/node/node-file-storage';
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
  const databasePath = path.join(rootDirectory, 'hobnote.db');
  const hooks = createStorageHooks();
  const clock = createFakeClock();
  const fileStorage = interceptFileStorage(createNodeFileStorage(rootDirectory), hooks);

  const services = {
    async openSqlConnection() {
      const connection = openNodeSqlConnection(databasePath);
      registerCleanup(connection.close);
      return interceptSqlConnection(connection, hooks);
    },
    keyValueStorage: createMemoryStorage(),
    fileStorage,
    clock,
    getRandomBytes: (byteCount: number) => randomFillSync(new Uint8Array(byteCount)),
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
