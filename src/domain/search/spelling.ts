import { distance } from 'fastest-levenshtein';
import sortBy from 'lodash/sortBy';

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

export type Vocabulary = readonly VocabularyWord[];

export function buildVocabulary(text: string): Vocabulary {
  const countsByWord = new Map<string, number>();
  for (const word of splitWords(text.toLowerCase())) countsByWord.set(word, (countsByWord.get(word) ?? 0) + 1);
  return Array.from(countsByWord, ([spelling, occurrenceCount]) => ({
    spelling,
    foldedText: foldText(spelling),
    occurrenceCount,
  }));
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
  if (word.length < MIN_LENGTH_FOR_ONE_EDIT || /\d/.test(word)) return [];
  if (vocabulary.some(({ foldedText }) => foldedText.includes(word))) return [];
  const maxEditCount = word.length < MIN_LENGTH_FOR_TWO_EDITS ? 1 : 2;
  const candidates = vocabulary
    .filter(({ foldedText }) => Math.abs(foldedText.length - word.length) <= maxEditCount)
    .filter(
      ({ foldedText }) =>
        distance(word, foldedText) <= maxEditCount + 1 && countEdits(word, foldedText) <= maxEditCount,
    );
  return sortBy(candidates, [
    ({ foldedText }) => countEdits(word, foldedText),
    ({ foldedText }) => !foldedText.startsWith(word.charAt(0)),
    ({ occurrenceCount }) => -occurrenceCount,
  ]).map(({ spelling }) => spelling);
}
