import { backupDatabaseAsync, deleteDatabaseAsync, deserializeDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import noop from 'lodash/noop';

import { mapSqlError } from '@infrastructure/expo/database/sql-errors';
import type { DatabaseDirectory } from '@infrastructure/sqlite/connection/database-files';
import {
  DATABASE_FILE_NAME,
  type SqlConnection,
  type SqlValue,
} from '@infrastructure/sqlite/connection/sql-connection';

import { applyScheduledDamage, readDatabaseBytes } from './simulated-damage';

const STORAGE_KEY = 'preview-database-names';

/** expo-sqlite cannot rename a file in a browser, so the app's file names map to stored names that never change. */
function readStoredNames(): Record<string, string> {
  const json = localStorage.getItem(STORAGE_KEY);
  return json === null ? { [DATABASE_FILE_NAME]: DATABASE_FILE_NAME } : (JSON.parse(json) as Record<string, string>);
}

function resolveStoredName(fileName: string): string {
  const storedNames = readStoredNames();
  const storedName = storedNames[fileName] ?? `hobnote-${Date.now()}.db`;
  localStorage.setItem(STORAGE_KEY, JSON.stringify({ ...storedNames, [fileName]: storedName }));
  return storedName;
}

export const browserDatabaseDirectory: DatabaseDirectory = {
  listFileNames: async () => Object.keys(readStoredNames()),

  async renameFile(fileName, newFileName) {
    const { [fileName]: storedName, [DATABASE_FILE_NAME]: activeName, ...olderNames } = readStoredNames();
    // The browser's pool holds six files, so the preview keeps only the latest database that is set aside.
    for (const olderName of Object.values(olderNames)) await deleteDatabaseAsync(olderName);
    const storedNames = { [DATABASE_FILE_NAME]: activeName, [fileName]: undefined, [newFileName]: storedName };
    localStorage.setItem(STORAGE_KEY, JSON.stringify(storedNames));
  },

  async copyFile(fileName, newFileName, leadingBytes) {
    const bytes = await readDatabaseBytes(resolveStoredName(fileName));
    bytes.set(leadingBytes);
    // The pool's files are locked for writing, so SQLite copies the pages.
    const sourceDatabase = await deserializeDatabaseAsync(bytes);
    const destDatabase = await openDatabaseAsync(resolveStoredName(newFileName));
    await backupDatabaseAsync({ sourceDatabase, destDatabase });
    await sourceDatabase.closeAsync();
    await destDatabase.closeAsync();
  },

  async deleteFile(fileName) {
    await deleteDatabaseAsync(resolveStoredName(fileName));
    localStorage.setItem(STORAGE_KEY, JSON.stringify({ ...readStoredNames(), [fileName]: undefined }));
  },
};

/**
 * Acts as `openExpoSqlConnection`. In a browser, `runAsync` and `getAllAsync` replace SQLite's error with that of their
 * `finalizeAsync` call, which hides damage.
 */
export async function openBrowserSqlConnection(fileName: string = DATABASE_FILE_NAME): Promise<SqlConnection> {
  const storedName = resolveStoredName(fileName);
  await applyScheduledDamage(storedName);
  const database = await mapSqlError(() => openDatabaseAsync(storedName));

  function queryRows<Row>(sql: string, parameters: readonly SqlValue[] = []): Promise<Row[]> {
    return mapSqlError(async () => {
      const statement = await database.prepareAsync(sql);
      try {
        return await (await statement.executeAsync<Row>([...parameters])).getAllAsync();
      } finally {
        await statement.finalizeAsync().catch(noop);
      }
    });
  }

  return {
    runScript: (sql) => mapSqlError(() => database.execAsync(sql)),
    runStatement: (sql, parameters) => queryRows(sql, parameters).then(noop),
    queryRows,
    close: () => database.closeAsync(),
  };
}
