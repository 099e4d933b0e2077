import { queryReadableRows } from './read-damaged-table';
import type { SqlConnection } from '../connection/sql-connection';

type IndexEntry<ColumnName extends string> = Readonly<Record<ColumnName, string> & { rowId: number }>;

/**
 * Returns the `id` and the text columns `columnNames` of each row of a table, without reading that table: they come from
 * its primary key and from `indexName`. The result is empty if either index is damaged.
 */
export async function readIndexEntries<ColumnName extends string>(
  source: SqlConnection,
  tableName: string,
  indexName: string,
  columnNames: readonly ColumnName[],
): Promise<(IndexEntry<ColumnName> & { readonly id: string | undefined })[]> {
  const idEntries = await queryReadableRows<IndexEntry<'id'>>(
    source,
    `SELECT rowid AS rowId, id FROM ${tableName} INDEXED BY sqlite_autoindex_${tableName}_1`,
  );
  const entries = await queryReadableRows<IndexEntry<ColumnName>>(
    source,
    `SELECT rowid AS rowId, ${columnNames.join(', ')} FROM ${tableName} INDEXED BY ${indexName}`,
  );
  if (idEntries === null || entries === null) return [];
  const idsByRowId = new Map(idEntries.map(({ rowId, id }) => [rowId, id]));
  return entries.map((entry) => ({ ...entry, id: idsByRowId.get(entry.rowId) }));
}
