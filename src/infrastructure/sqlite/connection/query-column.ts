import { parseStoredJson } from './parse-stored-json';
import type { SqlConnection, SqlValue } from './sql-connection';

type RowSource = Pick<SqlConnection, 'queryRows'>;

/** Returns the values of a query that has one column. */
export function queryColumn<Value extends SqlValue = string>(
  source: RowSource,
  sql: string,
  parameters?: readonly SqlValue[],
): Promise<Value[]> {
  return source.queryRows<object>(sql, parameters).then((rows) => rows.map((row) => Object.values(row)[0] as Value));
}

/** Returns the result of a query that has one numeric column, or 0 if it is NULL or has no row. */
export function queryNumber(source: RowSource, sql: string): Promise<number> {
  return queryColumn<number | null>(source, sql).then((values) => values[0] ?? 0);
}

/** Returns the values of a query that has one JSON column. Invalid JSON rejects as in `parseStoredJson`. */
export function queryJsonColumn<Value>(
  connection: SqlConnection,
  sql: string,
  parameters?: readonly SqlValue[],
): Promise<Value[]> {
  return queryColumn(connection, sql, parameters).then((texts) => texts.map((json) => parseStoredJson<Value>(json)));
}

/** Returns the first value of `queryJsonColumn`, or null if the query has no row. */
export function queryJsonValue<Value>(
  connection: SqlConnection,
  sql: string,
  parameters?: readonly SqlValue[],
): Promise<Value | null> {
  return queryJsonColumn<Value>(connection, `${sql} LIMIT 1`, parameters).then((values) => values[0] ?? null);
}
