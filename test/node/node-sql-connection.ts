import { DatabaseSync } from 'node:sqlite';

import { mapSqlError } from '@infrastructure/expo/database/sql-errors';
import type { SqlConnection, SqlValue } from '@infrastructure/sqlite/connection/sql-connection';

/** Opens `databasePath` without foreign keys or the defensive flag, as a phone does, so that a missing PRAGMA fails a test. */
export function openNodeSqlConnection(databasePath: string): SqlConnection {
  const database = new DatabaseSync(databasePath, { enableForeignKeyConstraints: false, defensive: false });
  // expo-sqlite is compiled with SQLITE_TEMP_STORE=2.
  database.exec('PRAGMA temp_store = MEMORY');

  return {
    runScript: (sql) => mapSqlError(async () => database.exec(sql)),

    async runStatement(sql, parameters) {
      await mapSqlError(async () => database.prepare(sql).run(...parameters));
    },

    queryRows: <Row>(sql: string, parameters: readonly SqlValue[] = []) =>
      mapSqlError(async () => Array.from(database.prepare(sql).all(...parameters)) as Row[]),

    async close() {
      if (database.isOpen) database.close();
    },
  };
}
