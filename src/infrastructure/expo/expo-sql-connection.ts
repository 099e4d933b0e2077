import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection, SqlValue } from '@infrastructure/sqlite/sql-connection';

import { mapDiskFullError } from './disk-full';

const DATABASE_NAME = 'hobnote.db';

export async function openExpoSqlConnection(): Promise<SqlConnection> {
  const database = await mapDiskFullError(() => openDatabaseAsync(DATABASE_NAME));

  return {
    runScript: (sql) => mapDiskFullError(() => database.execAsync(sql)),

    async runStatement(sql, parameters) {
      await mapDiskFullError(() => database.runAsync(sql, [...parameters]));
    },

    queryRows: <Row>(sql: string, parameters: readonly SqlValue[] = []) =>
      mapDiskFullError(() => database.getAllAsync<Row>(sql, [...parameters])),

    close: () => database.closeAsync(),
  };
}
