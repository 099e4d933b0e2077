import chunk from 'lodash/chunk';

import type { SqlConnection, SqlValue } from './sql-connection';

/** Well below SQLite's limit of 32,766 variables, so that binding one statement never blocks a frame for long. */
const MAX_VARIABLE_COUNT = 8000;

/** Inserts `rows` with multi-row statements, because each statement costs three native calls. */
export async function insertRows(
  connection: SqlConnection,
  tableName: string,
  columnNames: readonly string[],
  rows: readonly (readonly SqlValue[])[],
  command: 'INSERT' | 'INSERT OR IGNORE' = 'INSERT',
): Promise<void> {
  const rowPlaceholder = `(${columnNames.map(() => '?').join(',')})`;
  for (const batch of chunk(rows, Math.floor(MAX_VARIABLE_COUNT / columnNames.length))) {
    const placeholders = batch.map(() => rowPlaceholder).join(',');
    // `concat` copies whole rows, whereas `flat` visits each value.
    const parameters = ([] as SqlValue[]).concat(...batch);
    await connection.runStatement(
      `${command} INTO ${tableName} (${columnNames.join(', ')}) VALUES ${placeholders}`,
      parameters,
    );
  }
}
