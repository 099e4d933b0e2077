import { DatabaseSync } from 'node:sqlite';

import { mapDiskFullError } from '@infrastructure/expo/disk-full';
import type { SqlConnection, SqlValue } from '@infrastructure/sqlite/sql-connection';

/** Opens `databasePath` without foreign keys, the default on a phone, so that a missing PRAGMA fails a test. */
export function openNodeSqlConnection(databasePath: string): SqlConnection {
  const database = new DatabaseSync(databasePath, { enableForeignKeyConstraints: false });

  return {
    runScript: (sql) => mapDiskFullError(async () => database.exec(sql)),

    async runStatement(sql, parameters) {
      await mapDiskFullError(async () => database.prepare(sql).run(...parameters));
    },

    queryRows: <Row>(sql: string, parameters: readonly SqlValue[] = []) =>
      mapDiskFullError(async () => Array.from(database.prepare(sql).all(...parameters)) as Row[]),

    async close() {
      if (database.isOpen) database.close();
    },
  };
}
