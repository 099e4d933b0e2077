import { buildEmptyFirstPage } from './empty-first-page';
import { queryReadableRows, readDamagedTable, readDamagedVersion, type TableRow } from './read-damaged-table';
import { listFixedSchemaRows, type ReadableSchema, rebuildSchema } from './rebuild-schema';
import type { DatabaseDirectory } from '../connection/database-files';
import type { SqlOperation } from '../connection/run-in-transaction';
import type { SqlConnection, SqlConnectionOpener } from '../connection/sql-connection';

const TEMPORARY_FILE_PREFIX = 'hobnote-temporary';
const REFERENCE_FILE_NAME = `${TEMPORARY_FILE_PREFIX}-reference.db`;
const COPY_FILE_NAME = `${TEMPORARY_FILE_PREFIX}-copy.db`;

const SCHEMA_TABLE = { name: 'sqlite_schema', keyColumnName: 'rowid', indexNames: [] };

async function readSchema(source: SqlConnection): Promise<ReadableSchema> {
  const version = await readDamagedVersion(source);
  const rows: TableRow[] = [];
  const isComplete = await readDamagedTable(source, SCHEMA_TABLE, async (batch) => void rows.push(...batch));
  return { version, rows, isComplete };
}

async function deleteTemporaryFiles(directory: DatabaseDirectory): Promise<void> {
  for (const fileName of await directory.listFileNames()) {
    if (fileName.startsWith(TEMPORARY_FILE_PREFIX)) await directory.deleteFile(fileName);
  }
}

/**
 * Calls `readTables` with a connection to the damaged database `fileName`, and leaves that file unchanged. If part of
 * its schema is unreadable, the connection is to a temporary copy with a rebuilt schema.
 */
export async function readDamagedDatabase(
  openSqlConnection: SqlConnectionOpener,
  directory: DatabaseDirectory,
  fileName: string,
  readTables: SqlOperation<void>,
): Promise<void> {
  async function runOnFile<Result>(openedFileName: string, operation: SqlOperation<Result>): Promise<Result> {
    const connection = await openSqlConnection(openedFileName);
    // With `writable_schema`, SQLite reads a truncated file, and uses as much of a damaged schema as it can parse.
    return queryReadableRows(connection, 'PRAGMA writable_schema = ON')
      .then(() => operation(connection))
      .finally(connection.close);
  }

  const schema = await runOnFile(fileName, readSchema);
  if (schema.isComplete) return runOnFile(fileName, readTables);

  // A killed recovery leaves its temporary files.
  await deleteTemporaryFiles(directory);
  try {
    const fixedRowsByVersion = await runOnFile(REFERENCE_FILE_NAME, listFixedSchemaRows);
    await directory.deleteFile(REFERENCE_FILE_NAME);
    await directory.copyFile(fileName, COPY_FILE_NAME, buildEmptyFirstPage());
    await runOnFile(COPY_FILE_NAME, async (connection) => {
      await rebuildSchema(connection, schema, fixedRowsByVersion);
      await readTables(connection);
    });
  } finally {
    await deleteTemporaryFiles(directory);
  }
}
