import compact from 'lodash/compact';

import { foldText } from './fold-text';
import { isJoiningHyphen, type Token, tokenize } from './tokenize';

/**
 * Words or phrases, separated by commas: "to taste, as needed". "Rot(e|er)" stands for "rote, roter". A bar outside
 * brackets separates the forms of one phrase: "bake|baked". "*form" stands for any word that ends in "form".
 */
export type PhraseList = string;

interface PhraseNode<T> {
  value: T | undefined;
  children: Map<string, PhraseNode<T>> | undefined;
}

/** A trie of token keys. Letter case, accents, and the hyphens and full stops inside a phrase do not matter. */
export type PhraseIndex<T = string> = ReadonlyMap<string, PhraseNode<T>>;

export interface PhraseMatch<T> {
  readonly value: T;
  /** The index after the last token of the phrase. */
  readonly endIndex: number;
}

const ALTERNATION = /\(([^()|]*\|[^()]*)\)/;
const COMPOUND_MARK = /^\*(?=.)/;

function expandAlternation(phrase: string): string | string[] {
  const alternatives = ALTERNATION.exec(phrase)?.[1]?.split('|');
  return alternatives?.flatMap((alternative) => expandAlternation(phrase.replace(ALTERNATION, alternative))) ?? phrase;
}

export function splitPhraseList(phraseList: PhraseList = ''): string[] {
  return compact(phraseList.split(',').flatMap((phrase) => expandAlternation(phrase.trim())));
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

/** An index in which a key that ends in one of `headKeys` has the entry of that head. */
class CompoundIndex extends Map<string, PhraseNode<string>> {
  constructor(
    index: PhraseIndex,
    private readonly headKeys: readonly string[],
  ) {
    super(index);
  }

  override get(key: string): PhraseNode<string> | undefined {
    return super.get(key) ?? super.get(this.headKeys.find((headKey) => key.endsWith(headKey)) ?? key);
  }
}

/** Indexes each form of each of `phrases`, with the first form as its value. */
export function indexPhrases(phrases: readonly string[]): PhraseIndex {
  const formLists = phrases.map((phrase) => phrase.replace(COMPOUND_MARK, '').split('|'));
  const index = createPhraseIndex(formLists.flatMap((forms) => forms.map((form) => [form, forms[0] ?? form] as const)));
  const headKeys = phrases.filter((phrase) => COMPOUND_MARK.test(phrase)).map((head) => foldText(head.slice(1)));
  return headKeys.length === 0 ? index : new CompoundIndex(index, headKeys);
}

export function createPhraseSet(phraseList: PhraseList): PhraseIndex {
  return indexPhrases(splitPhraseList(phraseList));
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
