import type { Language } from '@domain/languages/language';
import { getLexicon, type Lexicon } from '@domain/languages/lexicon';
import { removeSeparators } from '@domain/text/lookup-key';

import type { WordRange } from './food';
import { type FoodIndex, getFoodIndex } from './food-index';

/** The most words, hyphens and apostrophes in one name. */
export const MAX_NAME_WORD_COUNT = 7;

/** The tokens of "(s)". */
const PLURAL_MARKER_LENGTH = 3;

const PUNCTUATION = new Set(',;:.!?()[]{}*+"®™');

/** A run of words with the tables of its language. */
export interface Phrase {
  readonly words: readonly string[];
  /** The lookup key of each word. It is empty for a hyphen, an apostrophe and a plural marker such as "(s)". */
  readonly keys: readonly string[];
  readonly lexicon: Lexicon;
  readonly foodIndex: FoodIndex;
}

export function createPhrase(words: readonly string[], language: Language): Phrase {
  const lexicon = getLexicon(language);
  const keys = words.map(removeSeparators);
  for (let index = keys.indexOf('('); index >= 0; index = keys.indexOf('(', index + 1)) {
    const endIndex = index + PLURAL_MARKER_LENGTH;
    if (lexicon.getKeys('pluralMarkers').has(keys.slice(index, endIndex).join(''))) keys.fill('', index, endIndex);
  }
  return { words, keys, lexicon, foodIndex: getFoodIndex(language) };
}

/** Returns the index after the "(s)" that starts at `index`, or `index` if none does. */
export function skipPluralMarker({ words, keys }: Phrase, index: number): number {
  return words[index] === '(' && keys[index] === '' ? index + PLURAL_MARKER_LENGTH : index;
}

export function isPunctuation(key: string | undefined): boolean {
  return key !== undefined && PUNCTUATION.has(key);
}

/** Also skips the empty keys between two marks, such as those of the measure in "corn (150 g), frozen". */
export function skipPunctuation({ keys }: Phrase, startIndex: number): number {
  let endIndex = startIndex;
  for (let index = startIndex; keys[index] === '' || isPunctuation(keys[index]); index++) {
    if (keys[index] !== '') endIndex = index + 1;
  }
  return endIndex;
}

export function joinKeys({ keys }: Phrase, { startIndex, endIndex }: WordRange): string {
  return keys.slice(startIndex, endIndex).join('');
}

/** Returns the index of the first punctuation mark, conjunction or clause word from `startIndex`, or the word count. */
export function findClauseEnd({ keys, lexicon }: Phrase, startIndex: number): number {
  const coordinators = lexicon.getKeys('coordinators');
  const nameEndWords = lexicon.getKeys('nameEndWords');
  for (let index = startIndex; index < keys.length; index++) {
    const key = keys[index] ?? '';
    if (PUNCTUATION.has(key) || coordinators.has(key) || nameEndWords.has(key)) return index;
  }
  return keys.length;
}

/** Returns the value in `table` of the longest run of `keys` that begins at `startIndex`. */
export function findLongestEntry<Value>(
  table: ReadonlyMap<string, Value>,
  keys: readonly string[],
  startIndex: number,
  maxWordCount = MAX_NAME_WORD_COUNT,
): { readonly value: Value; readonly endIndex: number } | null {
  const maxEndIndex = Math.min(keys.length, startIndex + maxWordCount);
  let longestEntry = null;
  let joinedKey = '';
  for (let index = startIndex; index < maxEndIndex; index++) {
    const key = keys[index] ?? '';
    if (PUNCTUATION.has(key)) break;
    if (key === '') continue;
    joinedKey += key;
    const value = table.get(joinedKey);
    if (value !== undefined) longestEntry = { value, endIndex: index + 1 };
  }
  return longestEntry;
}
