import { type PlainDate, getLocalDate } from '@domain/planning/plain-date';
import type { RecipeLabels } from '@domain/recipes/content/recipe-labels';
import { cleanLine, truncateText } from '@domain/text/clean-text';

/** A code unit takes at most 3 bytes of UTF-8, so a name with a copy number and an extension fits in 255 bytes. */
const MAX_STEM_LENGTH = 80;

/** Characters that a file system forbids, that have a meaning in a URI, or that reorder the displayed name. */
const UNSAFE_CHARACTER = /[<>:"/\\|?*#%\u0080-\u009f\u202a-\u202e\u2066-\u2069]/g;

const WINDOWS_DEVICE_NAME = /^(con|prn|aux|nul|com\d|lpt\d) *(\.|$)/i;

const UNIQUE_SUFFIX_LENGTH = 6;

/** Returns a name with the local date of `time`, which is in milliseconds since the Unix epoch. */
export function getBackupFileName(time: number, labels: RecipeLabels): string {
  return `${labels.backupFileStem} ${getLocalDate(time)}.zip`;
}

/** Names a ZIP of several shared recipes. `time` is as for `getBackupFileName`. */
export function getCollectionFileName(time: number, labels: RecipeLabels): string {
  return `${labels.collectionFileStem} ${getLocalDate(time)}.zip`;
}

/** `uniqueId` keeps the name apart from a manual backup's, and from another phone's in a synchronised directory. */
export function getAutomaticBackupFileName(date: PlainDate, uniqueId: string, labels: RecipeLabels): string {
  return `${labels.backupFileStem} ${date} (${uniqueId.slice(-UNIQUE_SUFFIX_LENGTH)}).zip`;
}

export function getSecondCopyFileName(fileName: string): string {
  return fileName.replace(/\.zip$/, ' (2).zip');
}

export function getRecipeFileName(title: string, labels: RecipeLabels): string {
  const safeTitle = cleanLine(title.replace(UNSAFE_CHARACTER, ' '));
  // A leading dot hides a file, and Windows drops a trailing one.
  const stem = truncateText(safeTitle, MAX_STEM_LENGTH).replace(/^[. ]+|[. ]+$/g, '');
  if (stem === '') return `${labels.recipeFileStem}.zip`;
  return WINDOWS_DEVICE_NAME.test(stem) ? `${labels.recipeFileStem} ${stem}.zip` : `${stem}.zip`;
}
