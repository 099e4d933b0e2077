const LINE_END = /\r\n|[\n\r\u000b\u000c\u0085\u2028\u2029]/;
const SPECIAL_SPACE = /[\u00a0\u2000-\u200a\u202f\u205f\u3000]/g;

/** Soft hyphen, zero-width space, direction marks, word joiner, byte-order mark and object replacement character. */
const INVISIBLE_CHARACTER = /[\u00ad\u200b\u200e\u200f\u2060\ufeff\ufffc]/g;

/** Returns the lines of `text` with plain spaces and no trailing white space. Indentation and blank lines are kept. */
export function splitLines(text: string): string[] {
  return text
    .replace(INVISIBLE_CHARACTER, '')
    .replace(SPECIAL_SPACE, ' ')
    .split(LINE_END)
    .map((line) => line.trimEnd());
}

export function countNonBlankLines(text: string): number {
  return text.split(LINE_END).filter((line) => line.trim() !== '').length;
}
