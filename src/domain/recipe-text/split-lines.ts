import { LimitExceededError } from '@domain/errors/errors';

/** The longest text that the parsers accept, in UTF-16 code units. It exceeds the limit of a recipe's notes. */
export const MAX_RECIPE_TEXT_LENGTH = 250_000;

/** The most non-blank lines that the parsers accept. Their running time depends more on lines than on characters. */
const MAX_LINE_COUNT = 5_000;

const LINE_END = /\r\n|[\n\r\u000b\u000c\u0085\u2028\u2029]/;
const SPECIAL_SPACE = /[\u00a0\u2000-\u200a\u202f\u205f\u3000]/g;

/** Soft hyphen, zero-width space, direction marks, word joiner, byte-order mark and object replacement character. */
const INVISIBLE_CHARACTER = /[\u00ad\u200b\u200e\u200f\u2060\ufeff\ufffc]/g;

/** Throws `LimitExceededError` if `text` is longer than `MAX_RECIPE_TEXT_LENGTH`. */
export function assertTextLength(text: string): void {
  if (text.length > MAX_RECIPE_TEXT_LENGTH) {
    throw new LimitExceededError(`text length ${text.length} exceeds the limit of ${MAX_RECIPE_TEXT_LENGTH}`);
  }
}

/** Throws `LimitExceededError` if `text` exceeds `MAX_RECIPE_TEXT_LENGTH` or `MAX_LINE_COUNT`. */
export function assertTextSize(text: string): void {
  assertTextLength(text);
  const lineCount = text.split(LINE_END).filter((line) => line.trim() !== '').length;
  if (lineCount > MAX_LINE_COUNT) {
    throw new LimitExceededError(`line count ${lineCount} exceeds the limit of ${MAX_LINE_COUNT}`);
  }
}

/** Returns the lines of `text` with plain spaces and no trailing white space. Indentation and blank lines are kept. */
export function splitLines(text: string): string[] {
  return text
    .replace(INVISIBLE_CHARACTER, '')
    .replace(SPECIAL_SPACE, ' ')
    .split(LINE_END)
    .map((line) => line.trimEnd());
}
