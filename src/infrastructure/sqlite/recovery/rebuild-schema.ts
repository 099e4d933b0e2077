import intersectionWith from 'lodash/intersectionWith';
import sortBy from 'lodash/sortBy';
import unionBy from 'lodash/unionBy';

import { queryReadableRows, type TableRow } from './read-damaged-table';
import { insertRows } from '../connection/insert-rows';
import { runInTransaction } from '../connection/run-in-transaction';
import type { SqlConnection } from '../connection/sql-connection';
import { MIGRATIONS, SCHEMA_VERSION } from '../migrations/migrate-database';

const SCHEMA_COLUMN_NAMES = ['type', 'name', 'tbl_name', 'rootpage', 'sql'];

/** Rows of `sqlite_schema`, by schema version. */
type SchemaRowsByVersion = ReadonlyMap<number, readonly TableRow[]>;

export interface ReadableSchema {
  /** Null if the file header is unreadable. */
  readonly version: number | null;
  readonly rows: readonly TableRow[];
  readonly isComplete: boolean;
}

function isSameObject(row: TableRow, otherRow: TableRow): boolean {
  return row.rowid === otherRow.rowid && row.name === otherRow.name;
}

/**
 * Migrates `emptyConnection`, and returns the tables and indexes whose root page is the same in every database: those
 * that version 1 creates in an empty file. Later root pages depend on the size of the file when it was migrated.
 */
export function listFixedSchemaRows(emptyConnection: SqlConnection): Promise<SchemaRowsByVersion> {
  return runInTransaction(emptyConnection, async (connection) => {
    const rowsByVersion = new Map<number, TableRow[]>();
    for (const [index, migrate] of MIGRATIONS.entries()) {
      await migrate({ connection, reportProgress() {} });
      const rows = await connection.queryRows<TableRow>('SELECT rowid, * FROM sqlite_schema');
      rowsByVersion.set(index + 1, intersectionWith(rows, rowsByVersion.get(1) ?? rows, isSameObject));
    }
    return rowsByVersion;
  });
}

async function replaceSchemaRows(connection: SqlConnection, rows: readonly TableRow[]): Promise<void> {
  // SQLite parses the rows in order, and an index needs its table.
  const values = sortBy(rows, ({ type }) => type !== 'table').map((row) =>
    SCHEMA_COLUMN_NAMES.map((columnName) => row[columnName] ?? null),
  );
  await connection.runScript('PRAGMA writable_schema = ON; DELETE FROM sqlite_schema');
  await insertRows(connection, 'sqlite_schema', SCHEMA_COLUMN_NAMES, values);
  await connection.runScript('PRAGMA writable_schema = RESET; PRAGMA writable_schema = ON');
}

/** Fills the empty `sqlite_schema` of `connection` with the rows of `readableSchema` and the fixed rows that it lacks. */
export async function rebuildSchema(
  connection: SqlConnection,
  readableSchema: ReadableSchema,
  fixedRowsByVersion: SchemaRowsByVersion,
): Promise<void> {
  async function writeSchema(version: number): Promise<void> {
    await replaceSchemaRows(connection, unionBy(readableSchema.rows, fixedRowsByVersion.get(version), 'name'));
    await connection.runScript(`PRAGMA user_version = ${version}`);
  }

  await writeSchema(readableSchema.version ?? SCHEMA_VERSION);
  if (readableSchema.version !== null) return;
  // Every database has built-in tags, and only version 1 stores them without keys.
  const keyedTags = await queryReadableRows(connection, 'SELECT id FROM tags WHERE builtInKey IS NOT NULL');
  if (keyedTags?.length === 0) await writeSchema(1);
}
