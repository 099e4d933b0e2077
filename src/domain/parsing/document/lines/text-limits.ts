import { assertAtMost } from '@domain/errors/limit-assertions';
import { countNonBlankLines } from '@domain/text/split-lines';

/** The longest text that the parsers accept, in UTF-16 code units. It exceeds the limit of a recipe's notes. */
export const MAX_RECIPE_TEXT_LENGTH = 250_000;

/** The most non-blank lines that the parsers accept. Their running time depends more on lines than on characters. */
const MAX_LINE_COUNT = 5_000;

/** Throws `LimitExceededError` if `text` is longer than `MAX_RECIPE_TEXT_LENGTH`. */
export function assertTextLength(text: string): void {
  assertAtMost('Text length', text.length, MAX_RECIPE_TEXT_LENGTH);
}

/** Throws `LimitExceededError` if `lineCount` exceeds `MAX_LINE_COUNT`. */
export function assertLineCount(lineCount: number): void {
  assertAtMost('Line count', lineCount, MAX_LINE_COUNT);
}

/** Throws `LimitExceededError` if `text` exceeds `MAX_RECIPE_TEXT_LENGTH` or `MAX_LINE_COUNT`. */
export function assertTextSize(text: string): void {
  assertTextLength(text);
  assertLineCount(countNonBlankLines(text));
}
