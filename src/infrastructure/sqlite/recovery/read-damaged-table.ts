import chunk from 'lodash/chunk';
import range from 'lodash/range';

import { DamagedDatabaseError } from '@domain/errors/errors';

import type { SqlConnection, SqlValue } from '../connection/sql-connection';

const BATCH_ROW_COUNT = 500;

/** Where neither a table nor an index gives the last rowid, reading stops after this many rowids without a row. */
const MAX_ROWID_GAP = 2 * BATCH_ROW_COUNT;

export type TableRow = Readonly<Record<string, SqlValue>>;

export interface TableDescription {
  readonly name: string;
  /** `rowid`, or the first primary key column of a table without rowids. */
  readonly keyColumnName: string;
  readonly indexNames: readonly string[];
}

interface ReadResult {
  readonly rows: readonly TableRow[];
  readonly isComplete: boolean;
}

type RowConsumer = (rows: readonly TableRow[]) => Promise<void>;

/** Returns null if the query reaches a damaged page, or names a table or index whose definition was on one. */
export async function queryReadableRows<Row>(
  source: SqlConnection,
  sql: string,
  parameters?: readonly SqlValue[],
): Promise<Row[] | null> {
  try {
    return await source.queryRows<Row>(sql, parameters);
  } catch (error) {
    if (error instanceof DamagedDatabaseError || /no such (?:table|index|column)/.test(String(error))) return null;
    throw error;
  }
}

/** Returns `user_version`, or null if the file header is unreadable. */
export async function readDamagedVersion(source: SqlConnection): Promise<number | null> {
  const rows = await queryReadableRows<{ user_version: number }>(source, 'PRAGMA user_version');
  return rows?.[0]?.user_version || null;
}

/** Bisects `keys` until each part is readable or is one key, so that a damaged page costs only its own rows. */
async function readRowsByKey(
  source: SqlConnection,
  table: TableDescription,
  keys: readonly SqlValue[],
): Promise<ReadResult> {
  const rows = await queryReadableRows<TableRow>(
    source,
    `SELECT * FROM ${table.name} WHERE ${table.keyColumnName} IN (SELECT value FROM json_each(?))
     ORDER BY ${table.keyColumnName}`,
    [JSON.stringify(keys)],
  );
  if (rows !== null) return { rows, isComplete: true };
  if (keys.length === 1) return { rows: [], isComplete: false };

  const readableRows: TableRow[] = [];
  for (const half of chunk(keys, Math.ceil(keys.length / 2))) {
    readableRows.push(...(await readRowsByKey(source, table, half)).rows);
  }
  return { rows: readableRows, isComplete: false };
}

/** Returns the values of `expression`, from the table or else from an index that covers it. Null if none is readable. */
export async function readColumnValues(
  source: SqlConnection,
  table: TableDescription,
  expression: string,
): Promise<SqlValue[] | null> {
  for (const indexClause of ['NOT INDEXED', ...table.indexNames.map((name) => `INDEXED BY ${name}`)]) {
    const sql = `SELECT ${expression} AS value FROM ${table.name} ${indexClause}`;
    const rows = await queryReadableRows<{ value: SqlValue }>(source, sql);
    if (rows !== null) return rows.map(({ value }) => value);
  }
  return null;
}

async function readRowidTable(
  source: SqlConnection,
  table: TableDescription,
  consumeRows: RowConsumer,
): Promise<boolean> {
  const maxValues = await readColumnValues(source, table, 'MAX(rowid)');
  const isEndKnown = maxValues !== null;
  let isComplete = isEndKnown;
  let maxRowId = isEndKnown ? Number(maxValues[0]) : MAX_ROWID_GAP;
  for (let firstRowId = 1; firstRowId <= maxRowId; firstRowId += BATCH_ROW_COUNT) {
    const rowIds = range(firstRowId, Math.min(firstRowId + BATCH_ROW_COUNT, maxRowId + 1));
    const result = await readRowsByKey(source, table, rowIds);
    await consumeRows(result.rows);
    isComplete &&= result.isComplete;
    const isBatchReadable = result.isComplete || result.rows.length > 0;
    if (!isEndKnown && isBatchReadable) maxRowId = firstRowId + BATCH_ROW_COUNT - 1 + MAX_ROWID_GAP;
  }
  return isComplete;
}

async function readKeyedTable(
  source: SqlConnection,
  table: TableDescription,
  consumeRows: RowConsumer,
): Promise<boolean> {
  const keys = await readColumnValues(source, table, table.keyColumnName);
  let isComplete = keys !== null;
  for (const batchKeys of chunk([...new Set(keys)], BATCH_ROW_COUNT)) {
    const result = await readRowsByKey(source, table, batchKeys);
    await consumeRows(result.rows);
    isComplete &&= result.isComplete;
  }
  return isComplete;
}

/** Passes the readable rows of `table` to `consumeRows` in batches, in order. Returns whether those were all its rows. */
export async function readDamagedTable(
  source: SqlConnection,
  table: TableDescription,
  consumeRows: RowConsumer,
): Promise<boolean> {
  const isDefined = (await queryReadableRows(source, `SELECT * FROM ${table.name} LIMIT 0`)) !== null;
  if (!isDefined) return false;
  const readTable = table.keyColumnName === 'rowid' ? readRowidTable : readKeyedTable;
  return readTable(source, table, consumeRows);
}
