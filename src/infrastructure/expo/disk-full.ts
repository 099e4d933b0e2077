import { DiskFullError } from '@domain/errors/errors';

/** The native modules report a full disk only in the message. These are the texts of SQLite, POSIX and Foundation. */
const DISK_FULL_PATTERN = /database or disk is full|ENOSPC|No space left on device|out of space|enough space/;

/** Runs `operation`, and turns a native error for a full disk into `DiskFullError`. */
export async function mapDiskFullError<Result>(operation: () => Promise<Result>): Promise<Result> {
  try {
    return await operation();
  } catch (cause) {
    throw DISK_FULL_PATTERN.test(String(cause)) ? new DiskFullError('The disk is full', { cause }) : cause;
  }
}
