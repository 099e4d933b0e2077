import { openDatabaseAsync } from 'expo-sqlite';
import noop from 'lodash/noop';

import {
  DATABASE_FILE_NAME,
  type SqlConnection,
  type SqlValue,
} from '@infrastructure/sqlite/connection/sql-connection';

import { mapSqlError } from './sql-errors';

export async function openExpoSqlConnection(fileName: string = DATABASE_FILE_NAME): Promise<SqlConnection> {
  const database = await mapSqlError(() => openDatabaseAsync(fileName));

  return {
    runScript: (sql) => mapSqlError(() => database.execAsync(sql)),

    runStatement: (sql, parameters) => mapSqlError(() => database.runAsync(sql, [...parameters])).then(noop),

    queryRows: <Row>(sql: string, parameters: readonly SqlValue[] = []) =>
      mapSqlError(() => database.getAllAsync<Row>(sql, [...parameters])),

    close: () => database.closeAsync(),
  };
}
