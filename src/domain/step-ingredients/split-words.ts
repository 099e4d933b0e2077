import { getSingularWord } from '@domain/ingredients/singular-word';
import { foldText } from '@domain/text/fold-text';

import { SYNONYMS } from './food-words';

export interface StepWords {
  readonly words: readonly string[];
  /** The result of `getWordKey` for each of `words`. */
  readonly keys: readonly string[];
}

/** Latin, Greek and Cyrillic words, numbers, and any other character but a hyphen, singly. */
const TOKEN = /[a-z\u0250-\u06ff]+|\d+|[^\s-]/g;
/** A kind of cream, whose "and" does not separate two products. */
const HALF_AND_HALF = /half[ -](?:and|&)[ -]half/g;

/**
 * Returns the words and punctuation marks of `text`, in lower case and without accents.
 * Chinese and Japanese have no spaces, so each of their characters counts as a word.
 */
export function splitWords(text: string): string[] {
  return foldText(text).replace(HALF_AND_HALF, 'halfandhalf').match(TOKEN) ?? [];
}

/** Returns the key that `word` shares with its plural and its synonyms. */
export function getWordKey(word: string): string {
  const singular = getSingularWord(word);
  return SYNONYMS.get(singular) ?? singular;
}
