import { getDocumentPhrases, type PhraseKind } from '@domain/languages/document-lexicon';
import { hasPhraseBetween, skipPhrase } from '@domain/text/phrase-index';
import { type Token, tokenize } from '@domain/text/tokenize';

const STEM_LENGTH = 4;

/** Returns the words and numbers of `text`, so that a phrase matches regardless of markup and punctuation. */
export function listWords(text: string): Token[] {
  return tokenize(text).filter(({ kind }) => kind !== 'symbol');
}

/** Returns the first letters of each of `words` that is not short, so that an ending does not matter. */
export function listStems(words: readonly Token[]): string[] {
  return words.filter(({ key }) => key.length >= STEM_LENGTH).map(({ key }) => key.slice(0, STEM_LENGTH));
}

/** Returns the word count of the longest phrase of `kind` at `startIndex` in `words`, or 0 if there is none. */
export function countPhraseWords(words: readonly Token[], kind: PhraseKind, startIndex = 0): number {
  return skipPhrase(words, startIndex, getDocumentPhrases(kind)) - startIndex;
}

export function isPhrase(words: readonly Token[], kind: PhraseKind): boolean {
  return words.length > 0 && countPhraseWords(words, kind) === words.length;
}

export function startsWithPhrase(words: readonly Token[], kind: PhraseKind): boolean {
  return countPhraseWords(words, kind) > 0;
}

export function endsWithWord(words: readonly Token[], kind: PhraseKind): boolean {
  return countPhraseWords(words, kind, words.length - 1) > 0;
}

export function containsPhrase(words: readonly Token[], kind: PhraseKind): boolean {
  return hasPhraseBetween(words, 0, words.length, getDocumentPhrases(kind));
}
