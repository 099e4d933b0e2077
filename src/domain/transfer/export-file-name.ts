import { cleanLine, truncateText } from '@domain/text/clean-text';

/** A code unit takes at most 3 bytes of UTF-8, so a name with a copy number and an extension fits in 255 bytes. */
const MAX_STEM_LENGTH = 80;

/** Characters that a file system forbids, that have a meaning in a URI, or that reorder the displayed name. */
const UNSAFE_CHARACTER = /[<>:"/\\|?*#%\u0080-\u009f\u202a-\u202e\u2066-\u2069]/g;

const WINDOWS_DEVICE_NAME = /^(con|prn|aux|nul|com\d|lpt\d) *(\.|$)/i;

const FALLBACK_STEM = 'Recipe';

/** Returns a name with the local date of `time`, which is in milliseconds since the Unix epoch. */
export function getBackupFileName(time: number): string {
  const date = new Date(time);
  const dateParts = [date.getFullYear(), date.getMonth() + 1, date.getDate()];
  return `Hobnote backup ${dateParts.map((part) => String(part).padStart(2, '0')).join('-')}.zip`;
}

export function getSecondCopyFileName(fileName: string): string {
  return fileName.replace(/\.zip$/, ' (2).zip');
}

export function getRecipeFileName(title: string): string {
  const safeTitle = cleanLine(title.replace(UNSAFE_CHARACTER, ' '));
  // A leading dot hides a file, and Windows drops a trailing one.
  const stem = truncateText(safeTitle, MAX_STEM_LENGTH).replace(/^[. ]+|[. ]+$/g, '');
  if (stem === '') return `${FALLBACK_STEM}.zip`;
  return WINDOWS_DEVICE_NAME.test(stem) ? `${FALLBACK_STEM} ${stem}.zip` : `${stem}.zip`;
}
