import { Mutex } from 'async-mutex';

import { NewerDatabaseVersionError } from '@domain/errors/errors';

import { MIGRATIONS } from './migrations';
import type { SqlConnection } from './sql-connection';

/** Holds the search text of 5,000 recipes, all of which a search with few matches reads. The default is 2,000 KiB. */
const MAX_CACHE_KIB = 16_384;

type Operation<Result> = (connection: SqlConnection) => Promise<Result>;

/**
 * One connection behind one mutex. expo-sqlite's own transaction helpers are unsuitable: one lets unrelated queries
 * join the transaction, and the other opens a second connection without foreign keys.
 * The mutex is not reentrant, so an operation must not call a repository.
 */
export interface Database {
  /** Runs read-only queries that see one consistent state. */
  readonly runQueries: <Result>(operation: Operation<Result>) => Promise<Result>;
  readonly runTransaction: <Result>(operation: Operation<Result>) => Promise<Result>;
  readonly close: () => Promise<void>;
}

async function runInTransaction<Result>(connection: SqlConnection, operation: Operation<Result>): Promise<Result> {
  await connection.runScript('BEGIN IMMEDIATE');
  try {
    const result = await operation(connection);
    await connection.runScript('COMMIT');
    return result;
  } catch (error) {
    // After some errors, such as SQLITE_FULL, SQLite has already rolled back. ROLLBACK then fails and must not mask `error`.
    await connection.runScript('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

async function prepareConnection(connection: SqlConnection): Promise<void> {
  const [versionRow] = await connection.queryRows<{ user_version: number }>('PRAGMA user_version');
  const storedVersion = versionRow?.user_version ?? 0;
  if (storedVersion > MIGRATIONS.length) {
    throw new NewerDatabaseVersionError(`user_version is ${storedVersion}, expected at most ${MIGRATIONS.length}`);
  }

  await connection.runScript(
    `PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL; PRAGMA cache_size = -${MAX_CACHE_KIB}`,
  );
  for (const [index, migration] of MIGRATIONS.entries()) {
    if (index < storedVersion) continue;
    await runInTransaction(connection, () => connection.runScript(`${migration} PRAGMA user_version = ${index + 1}`));
  }
  // Enabled last, so that a migration can rebuild a table without cascading deletes.
  await connection.runScript('PRAGMA foreign_keys = ON');
}

/** Migrates the database behind `connection`. On failure it closes the connection and leaves the data unchanged. */
export async function openDatabase(connection: SqlConnection): Promise<Database> {
  try {
    await prepareConnection(connection);
  } catch (error) {
    await connection.close();
    throw error;
  }

  const mutex = new Mutex();
  return {
    runQueries: (operation) => mutex.runExclusive(() => operation(connection)),
    runTransaction: (operation) => mutex.runExclusive(() => runInTransaction(connection, operation)),
    close: () => mutex.runExclusive(() => connection.close()),
  };
}
