export type SqlValue = string | number | null;

/** One SQLite connection. A call rejects with `DiskFullError` for `SQLITE_FULL`. */
export interface SqlConnection {
  /** Runs one or more statements that take no parameters. */
  readonly runScript: (sql: string) => Promise<void>;
  readonly runStatement: (sql: string, parameters: readonly SqlValue[]) => Promise<void>;
  readonly queryRows: <Row>(sql: string, parameters?: readonly SqlValue[]) => Promise<Row[]>;
  readonly close: () => Promise<void>;
}
