import type { MigrationContext } from './migration';
import type { SqlValue } from '../connection/sql-connection';

const BATCH_ROW_COUNT = 500;

interface RowRewrite<Row, ColumnName extends string> {
  /** A table that has rowids. */
  readonly tableName: string;
  /** The SQL result columns that make up `Row`. They may be subqueries. */
  readonly selectedColumnsSql: string;
  readonly updatedColumnNames: readonly ColumnName[];
  readonly computeValues: (row: Row) => Readonly<Record<ColumnName, SqlValue>>;
}

/** Sets columns of every row to values that TypeScript computes. Works in batches, and reports progress after each. */
export async function rewriteRows<Row, ColumnName extends string>(
  { connection, reportProgress }: MigrationContext,
  { tableName, selectedColumnsSql, updatedColumnNames, computeValues }: RowRewrite<Row, ColumnName>,
): Promise<void> {
  const [countRow] = await connection.queryRows<{ rowCount: number }>(`SELECT COUNT(*) AS rowCount FROM ${tableName}`);
  const rowCount = countRow?.rowCount ?? 0;
  const rowPlaceholder = `(?${',?'.repeat(updatedColumnNames.length)})`;
  const assignments = updatedColumnNames.map((name, index) => `${name} = batch.column${index + 2}`).join(', ');

  let lastRowId = 0;
  for (let offset = 0; offset < rowCount; offset += BATCH_ROW_COUNT) {
    const rows = await connection.queryRows<Row & { rowId: number }>(
      `SELECT rowid AS rowId, ${selectedColumnsSql} FROM ${tableName} WHERE rowid > ? ORDER BY rowid LIMIT ?`,
      [lastRowId, BATCH_ROW_COUNT],
    );
    const parameters = rows.flatMap((row) => {
      const values = computeValues(row);
      return [row.rowId, ...updatedColumnNames.map((name) => values[name])];
    });
    await connection.runStatement(
      `UPDATE ${tableName} SET ${assignments}
       FROM (VALUES ${rows.map(() => rowPlaceholder).join(',')}) AS batch WHERE ${tableName}.rowid = batch.column1`,
      parameters,
    );
    lastRowId = rows.at(-1)?.rowId ?? lastRowId;
    reportProgress((offset + rows.length) / rowCount);
  }
}
