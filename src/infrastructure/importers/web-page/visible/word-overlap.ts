import { listWords } from '@domain/parsing/document/lines/phrases';
import { getMatchRatio } from '@domain/parsing/document/lines/text-features';

export type WordSet = ReadonlySet<string>;

export const MAX_COMPARED_LENGTH = 20_000;

/** Returns the folded words of `text`, without its numbers. */
export function createWordSet(text: string): WordSet {
  return new Set(listWords(text).flatMap(({ kind, key }) => (kind === 'word' ? key : [])));
}

/** Returns the words in the first `MAX_COMPARED_LENGTH` characters of `rows`. */
export function collectWords(rows: readonly string[]): WordSet {
  return createWordSet(rows.join(' ').slice(0, MAX_COMPARED_LENGTH));
}

/** Returns the fraction of `words` that are in `otherWords`, or 0 when there are none. */
export function getOverlapRatio(words: WordSet, otherWords: WordSet): number {
  return getMatchRatio([...words], (word) => otherWords.has(word));
}
