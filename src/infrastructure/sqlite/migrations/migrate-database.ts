import { DamagedDatabaseError, NewerDatabaseVersionError } from '@domain/errors/errors';

import { type Migration, type MigrationContext, runInSequence } from './migration';
import { migrateToVersion1 } from './version-1';
import { migrateToVersion2 } from './version-2';
import { runInTransaction } from '../connection/run-in-transaction';
import type { SqlConnection } from '../connection/sql-connection';

/** The function at index N migrates `user_version` N to N + 1. Append to this list; never edit a released migration. */
export const MIGRATIONS: readonly Migration[] = [migrateToVersion1, migrateToVersion2];

export const SCHEMA_VERSION = MIGRATIONS.length;

/** Returns `user_version`, which is 0 for a new database. Throws `NewerDatabaseVersionError` if it is unknown. */
export async function readSchemaVersion(connection: SqlConnection): Promise<number> {
  const [row] = await connection.queryRows<{ user_version: number }>('PRAGMA user_version');
  const version = row?.user_version ?? 0;
  if (version > SCHEMA_VERSION) {
    throw new NewerDatabaseVersionError(`user_version is ${version}, expected at most ${SCHEMA_VERSION}`);
  }
  return version;
}

interface ForeignKeyViolation {
  readonly tableName: string;
  readonly columnName: string;
  readonly parentName: string;
  readonly parentColumnName: string;
  readonly deleteAction: string;
}

/** Returns the foreign key of the first row that `PRAGMA foreign_key_check` reports. */
export async function findForeignKeyViolation(connection: SqlConnection): Promise<ForeignKeyViolation | null> {
  const [violation] = await connection.queryRows<ForeignKeyViolation>(
    `SELECT violations."table" AS tableName, "from" AS columnName, parent AS parentName, "to" AS parentColumnName,
       on_delete AS deleteAction
     FROM pragma_foreign_key_check AS violations JOIN pragma_foreign_key_list(violations."table") ON id = fkid
     LIMIT 1`,
  );
  return violation ?? null;
}

/** Runs `migrations`, which lead to `SCHEMA_VERSION`, in one transaction, so a failure or a kill changes nothing. */
export function runMigrations(context: MigrationContext, migrations: readonly Migration[]): Promise<void> {
  return runInTransaction(context.connection, async (connection) => {
    await runInSequence(migrations, context);
    await connection.runScript(`PRAGMA user_version = ${SCHEMA_VERSION}`);
    const violation = await findForeignKeyViolation(connection);
    if (violation !== null) {
      throw new Error(`The migration violates the foreign key ${violation.tableName}.${violation.columnName}`);
    }
  });
}

export async function upgradeDatabase(context: MigrationContext, storedVersion: number): Promise<void> {
  context.reportProgress(0);
  // The app always enforces foreign keys, so a stored violation is damage. It would fail the migration at every launch.
  const violation = await findForeignKeyViolation(context.connection);
  if (violation !== null) {
    throw new DamagedDatabaseError(`A row violates the foreign key ${violation.tableName}.${violation.columnName}`);
  }
  await runMigrations(context, MIGRATIONS.slice(storedVersion));
}
