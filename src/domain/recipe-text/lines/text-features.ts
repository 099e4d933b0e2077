import { NUMERAL_PATTERN } from '@domain/quantities/parse-number';
import { foldText } from '@domain/text/fold-text';

/** A number other than an ordinal such as "1st". */
const LEADING_QUANTITY = new RegExp(String.raw`^[~(]?[.,]?${NUMERAL_PATTERN}(?!(?:st|nd|rd|th)\b)`);
const SENTENCE_END = /[.!?…。！][)"'”’*]{0,2}$/;
const MAX_SENTENCE_END_LENGTH = 3;
const SENTENCE_BREAK = new RegExp(String.raw`\p{L}{3}[.!?] \p{Lu}`, 'u');

/** Rules, spaces, symbols and emoji. */
const DECORATION_PATTERN = '(?:[=~ \\u2300-\\u27bf\\u2b00-\\u2bff\\u{1f1e6}-\\u{1faff}]|\\ufe0f|\\u200d|-){1,24}';
const OUTER_DECORATION = new RegExp(`^${DECORATION_PATTERN}|${DECORATION_PATTERN}$`, 'gu');
const WORD = new RegExp(String.raw`\p{L}+`, 'gu');
const LOWER_CASE_START = new RegExp(String.raw`^\p{Ll}`, 'u');
const UPPER_CASE_START = new RegExp(String.raw`^\p{Lu}`, 'u');
const LONG_OR_LAST_LOWER_CASE_WORD = new RegExp(String.raw` \p{Ll}{5}| \p{Ll}+$`, 'u');

/** Returns the words of `text` in lower case and without accents. Numbers are not words. */
export function listWords(text: string): string[] {
  return foldText(text).match(WORD) ?? [];
}

/** Counts the space-separated parts of `text`. Unlike `listWords`, it includes numbers. */
export function countWords(text: string): number {
  return text.split(' ').length;
}

export function startsWithQuantity(text: string): boolean {
  return LEADING_QUANTITY.test(text);
}

export function startsWithLowerCase(text: string): boolean {
  return LOWER_CASE_START.test(text);
}

export function endsSentence(text: string): boolean {
  return SENTENCE_END.test(text.slice(-MAX_SENTENCE_END_LENGTH));
}

export function hasSeveralSentences(text: string): boolean {
  return SENTENCE_BREAK.test(text);
}

export function isUpperCase(text: string): boolean {
  return text === text.toUpperCase() && text !== text.toLowerCase();
}

/** Returns true when `text` starts with a capital, as does each of its words of five letters or more, and its last. */
export function isTitleCase(text: string): boolean {
  return UPPER_CASE_START.test(text) && !LONG_OR_LAST_LOWER_CASE_WORD.test(text);
}

export function removeTrailingColon(text: string): string {
  return text.replace(/ ?[:：]$/, '');
}

/** Removes the emoji and rules around a title or a heading, as in "== Method ==". */
export function trimDecoration(text: string): string {
  return text.replace(OUTER_DECORATION, '');
}

export function removeParentheses(text: string): string {
  return text.replace(/ ?\([^()]*\)/g, '');
}

/** Returns the fraction of `items` that satisfy `predicate`, or 0 when there are none. */
export function getMatchRatio<Item>(items: readonly Item[], predicate: (item: Item) => boolean): number {
  return items.length === 0 ? 0 : items.filter(predicate).length / items.length;
}
