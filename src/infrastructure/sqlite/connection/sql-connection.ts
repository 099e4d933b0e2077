export const DATABASE_FILE_NAME = 'hobnote.db';

export type SqlValue = string | number | null;

/**
 * One SQLite connection. A call rejects with `DiskFullError` for `SQLITE_FULL`, and with `DamagedDatabaseError` for
 * `SQLITE_CORRUPT` and `SQLITE_NOTADB`.
 */
export interface SqlConnection {
  /** Runs one or more statements that take no parameters. */
  readonly runScript: (sql: string) => Promise<void>;
  readonly runStatement: (sql: string, parameters: readonly SqlValue[]) => Promise<void>;
  readonly queryRows: <Row>(sql: string, parameters?: readonly SqlValue[]) => Promise<Row[]>;
  readonly close: () => Promise<void>;
}

/** Opens or creates `fileName`, by default `DATABASE_FILE_NAME`, without reading it. */
export type SqlConnectionOpener = (fileName?: string) => Promise<SqlConnection>;
