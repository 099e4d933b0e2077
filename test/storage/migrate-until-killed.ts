// A child process of migration.test.ts. It takes DATABASE_PATH and CALL_INDEX, migrates that database, and sends itself
// SIGKILL before the SQL statement at CALL_INDEX.
import { openDatabase } from '@infrastructure/sqlite/database';
import { openNodeSqlConnection } from '@test/node/node-sql-connection';
import { runCleanups } from '@test/support/cleanups';
import { interceptSqlConnection } from '@test/support/storage-hooks';
import { createTestDevice } from '@test/support/test-device';
import { interruptStorageCall } from '@test/transfer/storage-calls';

async function migrateUntilKilled([databasePath = '', callIndex = '']: string[]) {
  const device = createTestDevice();
  // A killed process cannot delete the device's temporary directory later.
  await runCleanups();
  const connection = interceptSqlConnection(openNodeSqlConnection(databasePath), device.hooks);
  interruptStorageCall(device.hooks, Number(callIndex), () => process.kill(process.pid, 'SIGKILL'));
  await openDatabase({ ...device, openSqlConnection: async () => connection });
}

void migrateUntilKilled(process.argv.slice(2));
