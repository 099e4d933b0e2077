import { isPhrase, listWords } from './phrases';

const SENTENCE_END = /[.!?…。！][)"'”’*]{0,2}$/;
const MAX_SENTENCE_END_LENGTH = 3;
/** The full stop of an abbreviation, as in "2 tbsp. Mayonnaise", ends no sentence. */
const SENTENCE_BOUNDARY = new RegExp(String.raw` (?<=[\p{L})]{4}[.!?] )(?<!\d \S{4}\. )(?=\p{Lu})`, 'u');
/** Group 1 is an attached pair of letters, which may make the number an ordinal. */
const LEADING_NUMBER = /^[~(]?[.,]?[\d¼-¾⅐-⅞]([a-z]{2}\b)?/;
/** Rules, spaces, symbols and emoji. */
const DECORATION = String.raw`(?:[-=~ \u2300-\u27bf\u2b00-\u2bff\u{1f1e6}-\u{1faff}]|\ufe0f|\u200d){1,24}`;
const OUTER_DECORATION = new RegExp(`^${DECORATION}|${DECORATION}$`, 'gu');
const MIN_CAPITALISED_WORD_LENGTH = 5;

/** Counts the space-separated parts of `text`. */
export function countWords(text: string): number {
  return text.split(' ').length;
}

/** Returns false for an ordinal such as "1st". */
export function startsWithNumber(text: string): boolean {
  const match = LEADING_NUMBER.exec(text);
  return match !== null && (match[1] === undefined || !isPhrase(listWords(match[1]), 'ordinalSuffixes'));
}

export function startsWithLowerCase(text: string): boolean {
  return !text.startsWith(text.charAt(0).toUpperCase());
}

function startsWithUpperCase(text: string): boolean {
  return !text.startsWith(text.charAt(0).toLowerCase());
}

export function endsSentence(text: string): boolean {
  return SENTENCE_END.test(text.slice(-MAX_SENTENCE_END_LENGTH));
}

export function splitSentences(text: string): string[] {
  return text.split(SENTENCE_BOUNDARY);
}

export function isUpperCase(text: string): boolean {
  return text === text.toUpperCase() && text !== text.toLowerCase();
}

/** Returns true when `text` starts with a capital, as does each of its long words, and its last. */
export function isTitleCase(text: string): boolean {
  const words = text.split(' ');
  const mainWords = words.filter(
    (word, index) => word.length >= MIN_CAPITALISED_WORD_LENGTH || index === words.length - 1,
  );
  return startsWithUpperCase(text) && !mainWords.some(startsWithLowerCase);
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
