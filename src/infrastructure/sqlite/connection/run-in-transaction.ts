import type { SqlConnection } from './sql-connection';

export type SqlOperation<Result> = (connection: SqlConnection) => Promise<Result>;

export async function runInTransaction<Result>(
  connection: SqlConnection,
  operation: SqlOperation<Result>,
): Promise<Result> {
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
