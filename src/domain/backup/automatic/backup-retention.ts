import uniqBy from 'lodash/uniqBy';

import type { BackupFile } from './backup-directory';

const NEWEST_FILE_COUNT = 3;
const MONTH_COUNT = 2;

/** A notebook with less than this fraction of a backup's recipes, photos or text is much reduced. */
const REDUCED_FRACTION = 0.75;

const SIZE_FIELDS = ['recipeCount', 'photoCount', 'manifestByteCount'] as const;

function isMuchLarger(file: BackupFile, otherFile: BackupFile): boolean {
  return SIZE_FIELDS.some((field) => (otherFile[field] ?? 0) < (file[field] ?? 0) * REDUCED_FRACTION);
}

/**
 * Returns the backups to delete. `files` is in the order written. Retained are the three newest, the first of each of
 * the last two months that have one, the newest with all its photos, and those that are much larger than the newest.
 */
export function listExpiredFiles(files: readonly BackupFile[]): BackupFile[] {
  const newestFile = files.at(-1);
  if (newestFile === undefined) return [];

  const retainedFiles = new Set([
    ...files.slice(-NEWEST_FILE_COUNT),
    ...uniqBy(files, ({ date }) => date.slice(0, 'YYYY-MM'.length)).slice(-MONTH_COUNT),
    files.findLast((file) => file.hasAllPhotos),
    ...files.filter((file) => isMuchLarger(file, newestFile)),
  ]);
  return files.filter((file) => !retainedFiles.has(file));
}
