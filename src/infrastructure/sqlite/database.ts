import { Mutex } from 'async-mutex';
import noop from 'lodash/noop';

import { DamagedDatabaseError } from '@domain/errors/errors';
import type { MaintenanceReporter } from '@domain/recovery/maintenance';

import { renameDamagedDatabase } from './connection/database-files';
import { runInTransaction, type SqlOperation } from './connection/run-in-transaction';
import type { SqlConnection } from './connection/sql-connection';
import { type DatabaseDependencies, openConnection } from './open-connection';

/**
 * One connection behind one mutex. expo-sqlite's own transaction helpers are unsuitable: one lets unrelated queries
 * join the transaction, and the other opens a second connection without foreign keys.
 * The mutex is not reentrant, so an operation must not call a repository.
 *
 * When an operation meets damage, the readable rows are copied to a new database and the operation runs again there.
 * So an operation must be safe to repeat after a rollback.
 */
export interface Database {
  /** Runs read-only queries that see one consistent state. */
  readonly runQueries: <Result>(operation: SqlOperation<Result>) => Promise<Result>;
  readonly runTransaction: <Result>(operation: SqlOperation<Result>) => Promise<Result>;
  /** Runs one query as `runQueries` does. */
  readonly queryRows: SqlConnection['queryRows'];
  /** Runs one statement in a transaction of its own. */
  readonly runStatement: SqlConnection['runStatement'];
  /** Returns a number that changes with every transaction and recovery. Within `runQueries`, it is constant. */
  readonly getRevision: () => number;
  /** Calls `listener` each time that a new database has replaced a damaged one. */
  readonly subscribeToRecovery: (listener: () => void) => void;
  readonly close: () => Promise<void>;
}

export async function openDatabase(
  dependencies: DatabaseDependencies,
  reportMaintenance: MaintenanceReporter = noop,
): Promise<Database> {
  const mutex = new Mutex();
  const recoveryListeners: (() => void)[] = [];
  /** Null until the first operation, and from the detection of damage until a recovery succeeds. */
  let connection: SqlConnection | null = null;
  let revision = 0;

  async function getConnection(): Promise<SqlConnection> {
    if (connection !== null) return connection;
    connection = await openConnection(dependencies, reportMaintenance);
    revision++;
    for (const listener of recoveryListeners) listener();
    return connection;
  }

  function runOperation<Result>(operation: SqlOperation<Result>): Promise<Result> {
    return mutex.runExclusive(async () => {
      try {
        return await operation(await getConnection());
      } catch (error) {
        if (!(error instanceof DamagedDatabaseError)) throw error;
        await connection?.close();
        connection = null;
        await renameDamagedDatabase(dependencies.databaseDirectory);
        return operation(await getConnection());
      }
    });
  }

  function runTransaction<Result>(operation: SqlOperation<Result>): Promise<Result> {
    return runOperation((openedConnection) => {
      revision++;
      return runInTransaction(openedConnection, operation);
    });
  }

  // Connects now, so that a database that cannot be opened fails the launch.
  await runOperation(() => Promise.resolve());
  return {
    runQueries: runOperation,
    runTransaction,
    queryRows: (sql, parameters) => runOperation((openedConnection) => openedConnection.queryRows(sql, parameters)),
    runStatement: (sql, parameters) =>
      runTransaction((openedConnection) => openedConnection.runStatement(sql, parameters)),
    getRevision: () => revision,
    subscribeToRecovery: (listener) => void recoveryListeners.push(listener),
    close: () => mutex.runExclusive(() => connection?.close()),
  };
}
