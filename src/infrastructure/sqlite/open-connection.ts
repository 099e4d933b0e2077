import type { FileStorage } from '@domain/device/file-storage';
import { createIdGenerator } from '@domain/ids/id-generator';
import type { MaintenanceReporter } from '@domain/recovery/maintenance';

import { type DatabaseDirectory, findPendingDatabase, markDatabaseCopied } from './connection/database-files';
import type { SqlConnection, SqlConnectionOpener } from './connection/sql-connection';
import { createEmptyDatabase, createRecoveredDatabase } from './create-database';
import { readSchemaVersion, SCHEMA_VERSION, upgradeDatabase } from './migrations/migrate-database';
import { readDamagedDatabase } from './recovery/read-damaged-database';

/** Holds the search text of 5,000 recipes, all of which a search with few matches reads. The default is 2,000 KiB. */
const MAX_CACHE_KIB = 16_384;

export interface DatabaseDependencies {
  readonly openSqlConnection: SqlConnectionOpener;
  readonly databaseDirectory: DatabaseDirectory;
  readonly fileStorage: FileStorage;
  readonly getRandomBytes: (byteCount: number) => Uint8Array;
}

/** A recovery that failed or was killed has left its damaged file pending, so it starts again here. */
async function createDatabase(
  { openSqlConnection, databaseDirectory, fileStorage, getRandomBytes }: DatabaseDependencies,
  connection: SqlConnection,
  reportMaintenance: MaintenanceReporter,
): Promise<void> {
  const photoFileNames = await fileStorage.listFileNames('photos');
  const pendingFileName = await findPendingDatabase(databaseDirectory);
  if (pendingFileName === null) return createEmptyDatabase({ connection, reportProgress() {} }, photoFileNames);

  const reportProgress = (progress: number): void => reportMaintenance({ kind: 'recovery', progress });
  reportProgress(0);
  await readDamagedDatabase(openSqlConnection, databaseDirectory, pendingFileName, (source) =>
    createRecoveredDatabase({ connection, reportProgress }, photoFileNames, source, createIdGenerator(getRandomBytes)),
  );
  return markDatabaseCopied(databaseDirectory, pendingFileName);
}

/** Opens the database, and creates or migrates it. A failure closes the connection and leaves the data unchanged. */
export async function openConnection(
  dependencies: DatabaseDependencies,
  reportMaintenance: MaintenanceReporter,
): Promise<SqlConnection> {
  const connection = await dependencies.openSqlConnection();
  try {
    const storedVersion = await readSchemaVersion(connection);
    await connection.runScript(
      `PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL; PRAGMA cache_size = -${MAX_CACHE_KIB}`,
    );
    if (storedVersion === 0) {
      await createDatabase(dependencies, connection, reportMaintenance);
    } else if (storedVersion < SCHEMA_VERSION) {
      const reportProgress = (progress: number): void => reportMaintenance({ kind: 'migration', progress });
      await upgradeDatabase({ connection, reportProgress }, storedVersion);
    }
    // Enabled last, so that a migration can rebuild a table without cascading deletes.
    await connection.runScript('PRAGMA foreign_keys = ON');
    return connection;
  } catch (error) {
    await connection.close();
    throw error;
  } finally {
    reportMaintenance(null);
  }
}
