import once from 'lodash/once';

import { listMultilingualPhrases, type ListName } from '@domain/languages/word-lists';
import {
  createPhraseIndex,
  indexPhrases,
  matchPhrase,
  type PhraseIndex,
  type PhraseMatch,
} from '@domain/text/phrase-index';
import { type Token, tokenize } from '@domain/text/tokenize';

const STEM_LENGTH = 4;

const phrasesByListName: Partial<Record<ListName, PhraseIndex>> = {};

/** Holds all languages, because a page's labels are often not in that of its recipe. */
function getPhrases(listName: ListName): PhraseIndex {
  return (phrasesByListName[listName] ??= indexPhrases(listMultilingualPhrases(listName)));
}

/** Returns a function that finds the longest phrase in the lists of `names`. Its value is the first name that has it. */
export function createListMatcher<Name>(
  names: readonly Name[],
  getListName: (name: Name) => ListName,
): (words: readonly Token[], startIndex?: number) => PhraseMatch<Name> | null {
  const getIndex = once(() =>
    createPhraseIndex(
      names.flatMap((name) => listMultilingualPhrases(getListName(name)).map((phrase) => [phrase, name] as const)),
    ),
  );
  return (words, startIndex = 0) => matchPhrase(words, startIndex, getIndex());
}

export function removeSymbols(tokens: readonly Token[]): Token[] {
  return tokens.filter(({ kind }) => kind !== 'symbol');
}

/** Returns the words and numbers of `text`, so that a phrase matches regardless of markup and punctuation. */
export function listWords(text: string): Token[] {
  return removeSymbols(tokenize(text));
}

export function joinWordKeys(words: readonly Token[], separator = ' '): string {
  return words.map(({ key }) => key).join(separator);
}

/** Returns the first letters of each of `words` that is not short, so that an ending does not matter. */
export function listStems(words: readonly Token[], stemLength = STEM_LENGTH): string[] {
  return words.filter(({ key }) => key.length >= stemLength).map(({ key }) => key.slice(0, stemLength));
}

/** Returns the word count of the longest phrase of `listName` at `startIndex` in `words`, or 0 if there is none. */
export function countPhraseWords(words: readonly Token[], listName: ListName, startIndex = 0): number {
  return (matchPhrase(words, startIndex, getPhrases(listName))?.endIndex ?? startIndex) - startIndex;
}

export function isPhrase(words: readonly Token[], listName: ListName): boolean {
  return words.length > 0 && countPhraseWords(words, listName) === words.length;
}

export function startsWithPhrase(words: readonly Token[], listName: ListName): boolean {
  return countPhraseWords(words, listName) > 0;
}

export function endsWithWord(words: readonly Token[], listName: ListName): boolean {
  return countPhraseWords(words, listName, words.length - 1) > 0;
}

export function containsPhrase(words: readonly Token[], listName: ListName): boolean {
  const phrases = getPhrases(listName);
  return words.some((_word, index) => matchPhrase(words, index, phrases) !== null);
}
