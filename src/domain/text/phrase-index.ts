import { isJoiningHyphen, type Token, tokenize } from './tokenize';

/** Words or phrases, separated by commas: "to taste, as needed". */
export type PhraseList = string;

interface PhraseNode<T> {
  value: T | undefined;
  children: Map<string, PhraseNode<T>> | undefined;
}

/** A trie of token keys. Letter case, accents, and the hyphens and full stops inside a phrase do not matter. */
export type PhraseIndex<T = true> = ReadonlyMap<string, PhraseNode<T>>;

export interface PhraseMatch<T> {
  readonly value: T;
  /** The index after the last token of the phrase. */
  readonly endIndex: number;
}

export function splitPhraseList(phraseList: PhraseList): string[] {
  return phraseList
    .split(',')
    .map((phrase) => phrase.trim())
    .filter((phrase) => phrase !== '');
}

function skipInnerPunctuation(tokens: readonly Token[], index: number): number {
  return tokens[index]?.key === '.' || isJoiningHyphen(tokens, index) ? index + 1 : index;
}

/** Of two `entries` with the same phrase, the first applies. */
export function createPhraseIndex<T>(entries: readonly (readonly [phrase: string, value: T])[]): PhraseIndex<T> {
  const index = new Map<string, PhraseNode<T>>();
  for (const [phrase, value] of entries) {
    const tokens = tokenize(phrase);
    let node: PhraseNode<T> = { value: undefined, children: index };
    for (let tokenIndex = 0; tokenIndex < tokens.length; tokenIndex = skipInnerPunctuation(tokens, tokenIndex + 1)) {
      const key = tokens[tokenIndex]?.key ?? '';
      const children = (node.children ??= new Map<string, PhraseNode<T>>());
      node = children.get(key) ?? { value: undefined, children: undefined };
      children.set(key, node);
    }
    node.value ??= value;
  }
  return index;
}

export function createPhraseSet(...phraseLists: readonly PhraseList[]): PhraseIndex {
  return createPhraseIndex(phraseLists.flatMap(splitPhraseList).map((phrase) => [phrase, true]));
}

/** Returns the longest of `phrases` that starts at `tokens[startIndex]`. */
export function matchPhrase<T>(
  tokens: readonly Token[],
  startIndex: number,
  phrases: PhraseIndex<T>,
): PhraseMatch<T> | null {
  let match: PhraseMatch<T> | null = null;
  let index = startIndex;
  let node = phrases.get(tokens[index]?.key ?? '');
  while (node !== undefined) {
    if (node.value !== undefined) match = { value: node.value, endIndex: index + 1 };
    if (node.children === undefined) break;
    index = skipInnerPunctuation(tokens, index + 1);
    node = node.children.get(tokens[index]?.key ?? '');
  }
  return match;
}

/** Returns the index after the longest of `phrases` that starts at `index`, or `index` if none does. */
export function skipPhrase(tokens: readonly Token[], index: number, phrases: PhraseIndex<unknown>): number {
  return matchPhrase(tokens, index, phrases)?.endIndex ?? index;
}

export function hasPhraseAt(tokens: readonly Token[], index: number, phrases: PhraseIndex<unknown>): boolean {
  return matchPhrase(tokens, index, phrases) !== null;
}

const MAX_PHRASE_TOKEN_COUNT = 4;

/** Returns the index of the longest of `phrases` that ends before `endIndex`, or `endIndex` if none does. */
export function skipPhraseBackward(tokens: readonly Token[], endIndex: number, phrases: PhraseIndex<unknown>): number {
  for (let index = Math.max(endIndex - MAX_PHRASE_TOKEN_COUNT, 0); index < endIndex; index++) {
    if (matchPhrase(tokens, index, phrases)?.endIndex === endIndex) return index;
  }
  return endIndex;
}

/** Returns whether one of `phrases` starts at an index from `startIndex` up to, but not including, `endIndex`. */
export function hasPhraseBetween(
  tokens: readonly Token[],
  startIndex: number,
  endIndex: number,
  phrases: PhraseIndex<unknown>,
): boolean {
  for (let index = startIndex; index < endIndex; index++) {
    if (matchPhrase(tokens, index, phrases) !== null) return true;
  }
  return false;
}

export function hasPhraseBefore(tokens: readonly Token[], index: number, phrases: PhraseIndex<unknown>): boolean {
  return skipPhraseBackward(tokens, index, phrases) < index;
}
