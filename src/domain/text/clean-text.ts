/** Control characters other than tab, line feed and carriage return. iOS truncates SQLite text at U+0000. */
const CONTROL_CHARACTER = /[\u0000-\u0008\u000b\u000c\u000e-\u001f\u007f]/g;
/** Characters outside the printable ASCII range, which include every control character and unusual space. */
const NON_PRINTABLE_ASCII_RUN = /[^ -~]+/g;

export const ELLIPSIS = '…';

/** Returns `text` trimmed, with LF line ends and without control characters. */
export function cleanText(text: string): string {
  return text.replace(/\r\n?/g, '\n').replace(CONTROL_CHARACTER, '').trim();
}

/** Returns `text` as one trimmed line with single spaces. */
export function cleanLine(text: string): string {
  // Spaces are collapsed last, because removing a control character can leave two together.
  return text
    .replace(NON_PRINTABLE_ASCII_RUN, (run) => run.replace(/\s/g, ' ').replace(CONTROL_CHARACTER, ''))
    .replace(/ {2,}/g, ' ')
    .trim();
}

export function convertEmptyToNull(text: string): string | null {
  return text === '' ? null : text;
}

/** Returns at most `maxLength` UTF-16 code units of `text`, without splitting a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  return text
    .slice(0, maxLength)
    .replace(/[\ud800-\udbff]$/, '')
    .trimEnd();
}

/** Returns the start of `text`, with room for an ellipsis within `maxLength`. It ends with a whole word if it can. */
export function truncateAtWord(text: string, maxLength: number): string {
  const spaceIndex = text.lastIndexOf(' ', maxLength - ELLIPSIS.length);
  return truncateText(text, spaceIndex > maxLength / 2 ? spaceIndex : maxLength - ELLIPSIS.length);
}

/** Returns `text`, or its start and an ellipsis if it is longer than `maxLength`. */
export function shortenText(text: string, maxLength: number): string {
  return text.length <= maxLength ? text : truncateAtWord(text, maxLength) + ELLIPSIS;
}

/** Returns the result of `cleanLine`, or null if that is empty. */
export function cleanOptionalLine(text: string | null | undefined): string | null {
  return convertEmptyToNull(cleanLine(text ?? ''));
}

/** Returns the result of `cleanText`, or null if that is empty. */
export function cleanOptionalText(text: string | undefined): string | null {
  return convertEmptyToNull(cleanText(text ?? ''));
}
