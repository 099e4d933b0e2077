import { DamagedDatabaseError, DiskFullError } from '@domain/errors/errors';

/**
 * expo-sqlite gives every SQLite error one `code`. The message holds SQLite's own text, which is never localised.
 * All stored and bound JSON comes from `JSON.stringify`, so malformed JSON is damage within a long row.
 */
const DAMAGE_PATTERN =
  /database disk image is malformed|malformed (?:database schema|JSON)|file is not a database|unsupported file format/;

const DISK_FULL_PATTERN = /database or disk is full/;

/** Runs `operation`, and turns SQLite's errors into the typed errors of `SqlConnection`. */
export async function mapSqlError<Result>(operation: () => Promise<Result>): Promise<Result> {
  try {
    return await operation();
  } catch (cause) {
    if (DISK_FULL_PATTERN.test(String(cause))) throw new DiskFullError('SQLite reports a full disk', { cause });
    throw DAMAGE_PATTERN.test(String(cause)) ? new DamagedDatabaseError('SQLite reports corruption', { cause }) : cause;
  }
}
