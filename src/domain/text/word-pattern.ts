import escapeRegExp from 'lodash/escapeRegExp';
import maxBy from 'lodash/maxBy';

import { memoizeRecent } from './memoize-recent';

/** The characters of a folded word, as a class that both GLOB and RegExp read. Scripts without spaces are left out. */
export const WORD_CHARACTERS = 'a-z0-9α-ωа-џ';

const SEPARATOR_CLASS = "[- ']";
const INNER_SEPARATORS = new RegExp(`\\b${SEPARATOR_CLASS}+\\b`, 'g');

/** Replaces each separator in `pattern` with a class of all of them, so that "spring onion" matches "spring-onion". */
export function generaliseSeparators(pattern: string): string {
  return pattern.replace(INNER_SEPARATORS, ({ length }) => SEPARATOR_CLASS.repeat(length));
}

/** Returns a pattern that matches any of the folded `phrases` as whole words. `phrases` must not be empty. */
export const getWordPattern = memoizeRecent(
  (phrases: readonly string[]): RegExp => {
    const alternation = phrases.map((phrase) => generaliseSeparators(escapeRegExp(phrase))).join('|');
    return new RegExp(`(?<![${WORD_CHARACTERS}])(?:${alternation})(?![${WORD_CHARACTERS}])`);
  },
  (phrases) => phrases.join('\n'),
);

/** Returns the longest word of each of `phrases`. A text without any of them has none of `phrases`. */
export function listLongestWords(phrases: readonly string[]): string[] {
  return listMinimalSubstrings(phrases.map((phrase) => maxBy(phrase.split(INNER_SEPARATORS), 'length') ?? phrase));
}

/** Returns the offset of the first match, or -1. */
export type OffsetFinder = (foldedText: string) => number;

/** Returns a finder for `getWordPattern`. It looks for a substring first, because phones interpret a RegExp. */
export function createWordFinder(phrases: readonly string[]): OffsetFinder {
  let pattern: RegExp | undefined;
  const words = listLongestWords(phrases);
  return (foldedText) =>
    words.some((word) => foldedText.includes(word)) ? foldedText.search((pattern ??= getWordPattern(phrases))) : -1;
}

/** Returns the distinct `texts` that contain no other. A substring search for them finds all of `texts`. */
export function listMinimalSubstrings(texts: readonly string[]): string[] {
  return [...new Set(texts)].filter((text) => !texts.some((other) => other !== text && text.includes(other)));
}

/** Returns the distinct `phrases` that contain no other as whole words. */
export function listMinimalPhrases(phrases: readonly string[]): string[] {
  return listMinimalSubstrings(phrases.map((phrase) => ` ${phrase} `)).map((phrase) => phrase.trim());
}
