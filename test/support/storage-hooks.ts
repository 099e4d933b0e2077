import type { FileStorage, StoredFile } from '@domain/device/file-storage';
import type { SqlConnection } from '@infrastructure/sqlite/connection/sql-connection';

/** A test assigns these hooks to observe, delay or fail storage calls. */
export interface StorageHooks {
  beforeSql: (sql: string) => unknown;
  beforeFileWrite: (file: StoredFile) => unknown;
}

export function createStorageHooks(): StorageHooks {
  return { beforeSql() {}, beforeFileWrite() {} };
}

/** Makes every SQL statement that matches `pattern` throw `error`. */
export function failSql(hooks: StorageHooks, pattern: RegExp, error = new Error('Injected SQL failure')): void {
  hooks.beforeSql = (sql) => {
    if (pattern.test(sql)) throw error;
  };
}

export function resetHooks(hooks: StorageHooks): void {
  Object.assign(hooks, createStorageHooks());
}

export function interceptSqlConnection(connection: SqlConnection, hooks: StorageHooks): SqlConnection {
  return {
    ...connection,
    async runScript(sql) {
      await hooks.beforeSql(sql);
      return connection.runScript(sql);
    },
    async runStatement(sql, parameters) {
      await hooks.beforeSql(sql);
      return connection.runStatement(sql, parameters);
    },
    async queryRows(sql, parameters) {
      await hooks.beforeSql(sql);
      return connection.queryRows(sql, parameters);
    },
  };
}

export function interceptFileStorage(fileStorage: FileStorage, hooks: StorageHooks): FileStorage {
  return {
    ...fileStorage,
    async writeFile(file, bytes) {
      await hooks.beforeFileWrite(file);
      return fileStorage.writeFile(file, bytes);
    },
    async copyFromUri(sourceUri, target) {
      await hooks.beforeFileWrite(target);
      return fileStorage.copyFromUri(sourceUri, target);
    },
    async openWriter(file) {
      const writer = await fileStorage.openWriter(file);
      return {
        ...writer,
        async writeBytes(bytes) {
          await hooks.beforeFileWrite(file);
          return writer.writeBytes(bytes);
        },
      };
    },
  };
}
