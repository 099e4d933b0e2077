// A child process of atomic-import.test.ts. It takes ROOT_DIRECTORY, DATABASE_PATH, URI and CALL_INDEX, restores the
// backup at URI with Replace, and sends itself SIGKILL before the file write or SQL statement at CALL_INDEX.
import { createCoreServices } from '@bootstrap/create-core-services';
import { createTransferServices } from '@bootstrap/create-transfer-services';
import { openDatabase } from '@infrastructure/sqlite/database';
import { createNodeFileStorage } from '@test/node/node-file-storage';
import { openNodeSqlConnection } from '@test/node/node-sql-connection';
import { runCleanups } from '@test/support/cleanups';
import { interceptFileStorage, interceptSqlConnection } from '@test/support/storage-hooks';
import { createTestDevice } from '@test/support/test-device';

import { interruptStorageCall } from './storage-calls';

async function restoreUntilKilled([rootDirectory = '', databasePath = '', uri = '', callIndex = '']: string[]) {
  const device = createTestDevice();
  // Only the device's fakes are used, and a killed process cannot delete its temporary directory later.
  await runCleanups();
  const connection = interceptSqlConnection(openNodeSqlConnection(databasePath), device.hooks);
  const database = await openDatabase({ ...device, openSqlConnection: async () => connection });
  // A small cache makes SQLite write uncommitted pages to disk, as it does during a large restore.
  await connection.runScript('PRAGMA cache_size = 1');
  const fileStorage = interceptFileStorage(createNodeFileStorage(rootDirectory), device.hooks);
  const core = await createCoreServices({ ...device, fileStorage }, database);
  const { openFile, confirmImport } = createTransferServices(core).importStore.getState();

  interruptStorageCall(device.hooks, Number(callIndex), () => process.kill(process.pid, 'SIGKILL'));
  await openFile(uri);
  await confirmImport({ mode: 'replace', recipeIndexes: [] });
}

void restoreUntilKilled(process.argv.slice(2));
