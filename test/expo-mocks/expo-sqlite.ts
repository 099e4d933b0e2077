import { DatabaseSync } from 'node:sqlite';

import type { SqlValue } from '@infrastructure/sqlite/connection/sql-connection';

export const defaultDatabaseDirectory = '/mock/document/SQLite';

/** The part of expo-sqlite that the adapter uses, over an in-memory database. */
export const openDatabaseAsync = jest.fn(async () => {
  const database = new DatabaseSync(':memory:', { enableForeignKeyConstraints: false });
  return {
    execAsync: async (sql: string) => database.exec(sql),
    runAsync: async (sql: string, parameters: SqlValue[]) => database.prepare(sql).run(...parameters),
    getAllAsync: async (sql: string, parameters: SqlValue[]) => [...database.prepare(sql).all(...parameters)],
    closeAsync: async () => database.close(),
  };
});
