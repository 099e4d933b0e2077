import { distance } from 'fastest-levenshtein';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';

import { getFoodIndex } from '@domain/foods/food-index';
import type { Language } from '@domain/languages/language';
import { foldText } from '@domain/text/fold-text';

import { splitWords } from './search-terms';

const MIN_LENGTH_FOR_ONE_EDIT = 4;
const MIN_LENGTH_FOR_TWO_EDITS = 7;

interface VocabularyWord {
  /** In lower case, with its accents. */
  readonly spelling: string;
  readonly foldedText: string;
  readonly occurrenceCount: number;
}

/** A spelling may have several entries. */
export type Vocabulary = readonly VocabularyWord[];

export function buildVocabulary(text: string): Vocabulary {
  // Phones interpret the pattern of `splitWords`, so it reads each distinct token once.
  const countsByToken = new Map<string, number>();
  for (const token of text.toLowerCase().split(' ')) countsByToken.set(token, (countsByToken.get(token) ?? 0) + 1);
  return [...countsByToken].flatMap(([token, occurrenceCount]) =>
    splitWords(token).map((spelling) => ({ spelling, foldedText: foldText(spelling), occurrenceCount })),
  );
}

/** Returns false for a folded `word` that is short, has a digit, or names a food: "beer" is no misspelling of "beef". */
export function canBeMisspelling(word: string, language: Language): boolean {
  return word.length >= MIN_LENGTH_FOR_ONE_EDIT && !/\d/.test(word) && !getFoodIndex(language).has(word);
}

/** Returns the Levenshtein distance, except that one swap of adjacent letters is one edit. */
function countEdits(word: string, candidate: string): number {
  let editCount = distance(word, candidate);
  for (let index = 1; index < word.length; index++) {
    const swappedWord = word.slice(0, index - 1) + word.charAt(index) + word.charAt(index - 1) + word.slice(index + 1);
    editCount = Math.min(editCount, 1 + distance(swappedWord, candidate));
  }
  return editCount;
}

/** Returns the words that the folded `word` may be a misspelling of, the likeliest first. */
export function listCorrections(word: string, vocabulary: Vocabulary): string[] {
  const maxEditCount = word.length < MIN_LENGTH_FOR_TWO_EDITS ? 1 : 2;
  const candidates = vocabulary
    .filter(({ foldedText }) => Math.abs(foldedText.length - word.length) <= maxEditCount)
    .filter(
      ({ foldedText }) =>
        distance(word, foldedText) <= maxEditCount + 1 && countEdits(word, foldedText) <= maxEditCount,
    );
  const sortedCandidates = sortBy(candidates, [
    ({ foldedText }) => countEdits(word, foldedText),
    ({ foldedText }) => !foldedText.startsWith(word.charAt(0)),
    ({ occurrenceCount }) => -occurrenceCount,
  ]);
  return uniq(sortedCandidates.map(({ spelling }) => spelling));
}
