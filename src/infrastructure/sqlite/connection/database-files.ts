import sortBy from 'lodash/sortBy';

import { DATABASE_FILE_NAME } from './sql-connection';

/** The directory in which `openSqlConnection` opens its files. */
export interface DatabaseDirectory {
  readonly listFileNames: () => Promise<string[]>;
  /** Replaces a file that has `newFileName`. No connection may have either file open. */
  readonly renameFile: (fileName: string, newFileName: string) => Promise<void>;
  /** Creates `newFileName` as a copy of `fileName` whose start is overwritten with `leadingBytes`. */
  readonly copyFile: (fileName: string, newFileName: string, leadingBytes: Uint8Array) => Promise<void>;
  readonly deleteFile: (fileName: string) => Promise<void>;
}

/** A damaged file is named `hobnote-N.pending.db` until its rows are copied, and then `hobnote-N.damaged.db`. */
const PENDING_SUFFIX = '.pending.db';
const DAMAGED_SUFFIX = '.damaged.db';

/** The main file comes last: SQLite deletes a write-ahead log that it finds without its database. */
const FILE_SUFFIXES = ['-wal', '-shm', '-journal', ''];

async function renameDatabase(directory: DatabaseDirectory, fileName: string, newFileName: string): Promise<void> {
  const fileNames = await directory.listFileNames();
  for (const suffix of FILE_SUFFIXES) {
    if (fileNames.includes(fileName + suffix)) await directory.renameFile(fileName + suffix, newFileName + suffix);
  }
}

function getSequenceNumber(fileName: string): number {
  return Number(/\d+/.exec(fileName)?.[0] ?? 0);
}

/** Returns the names of the pending and the copied damaged databases, the oldest first. */
export async function listDamagedDatabases(directory: DatabaseDirectory): Promise<string[]> {
  const fileNames = await directory.listFileNames();
  const damagedNames = fileNames.filter((name) => name.endsWith(PENDING_SUFFIX) || name.endsWith(DAMAGED_SUFFIX));
  return sortBy(damagedNames, getSequenceNumber);
}

/** Renames the closed database, so that the next connection creates a new one. */
export async function renameDamagedDatabase(directory: DatabaseDirectory): Promise<void> {
  const lastNumber = (await listDamagedDatabases(directory)).map(getSequenceNumber).at(-1) ?? 0;
  await renameDatabase(directory, DATABASE_FILE_NAME, `hobnote-${lastNumber + 1}${PENDING_SUFFIX}`);
}

/** Returns the name of the latest damaged database whose rows have not been copied yet. */
export async function findPendingDatabase(directory: DatabaseDirectory): Promise<string | null> {
  return (await listDamagedDatabases(directory)).findLast((name) => name.endsWith(PENDING_SUFFIX)) ?? null;
}

export function markDatabaseCopied(directory: DatabaseDirectory, pendingFileName: string): Promise<void> {
  return renameDatabase(directory, pendingFileName, pendingFileName.replace(PENDING_SUFFIX, DAMAGED_SUFFIX));
}

export async function deleteDamagedDatabases(directory: DatabaseDirectory): Promise<void> {
  for (const fileName of await directory.listFileNames()) {
    if (fileName.includes(PENDING_SUFFIX) || fileName.includes(DAMAGED_SUFFIX)) await directory.deleteFile(fileName);
  }
}
