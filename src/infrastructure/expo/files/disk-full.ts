import { Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { DiskFullError } from '@domain/errors/errors';

/** The native modules report a full disk only in the message. These are the texts of POSIX and Foundation. */
const DISK_FULL_PATTERN = /ENOSPC|No space left on device|out of space|enough space/;

const MIN_FREE_BYTE_COUNT = 5_000_000;

/** Foundation translates its messages, so on iOS the free space also decides. */
function isDiskFull(error: unknown): boolean {
  return (
    DISK_FULL_PATTERN.test(String(error)) || (Platform.OS === 'ios' && Paths.availableDiskSpace < MIN_FREE_BYTE_COUNT)
  );
}

/** Runs `operation`, and turns a native error for a full disk into `DiskFullError`. */
export async function mapDiskFullError<Result>(operation: () => Promise<Result>): Promise<Result> {
  try {
    return await operation();
  } catch (cause) {
    throw isDiskFull(cause) ? new DiskFullError('The disk is full', { cause }) : cause;
  }
}
