import memoize from 'lodash/memoize';

import type { FoodName } from '@domain/foods/food';
import { copyLetterCase } from '@domain/text/letter-case';
import { createPhraseIndex, matchPhrase, type PhraseList, splitPhraseList } from '@domain/text/phrase-index';
import type { TextSpan } from '@domain/text/scan-text';
import type { TextEdit } from '@domain/text/text-edits';

import type { TokenLine } from './token-line';

/** A noun or an adjective that agrees in number with a quantity. */
export interface CountedWord extends TextSpan, FoodName {}

/** The smallest quantity that is not shown as "1". */
const MIN_PLURAL_QUANTITY = 1.005;

const getPairIndex = memoize((pairList?: PhraseList) => {
  const pairs = splitPhraseList(pairList).map((pair) => pair.split('/'));
  return createPhraseIndex(pairs.flatMap((forms) => forms.map((form) => [form, forms] as const)));
});

export function getGrammaticalNumber(quantity: number): keyof FoodName {
  return quantity > MIN_PLURAL_QUANTITY ? 'plural' : 'singular';
}

/** Returns both forms of the phrase at `index`, if the list `listName` has it. */
export function readWordPair(
  line: TokenLine,
  index: number,
  listName: 'adjectivePairs' | 'nounPairs',
): CountedWord | null {
  const match = matchPhrase(line.tokens, index, getPairIndex(line.lexicon.words[listName]));
  if (match === null) return null;
  const [singular = '', plural = ''] = match.value.map((form) =>
    copyLetterCase(line.getText(index, match.endIndex), form),
  );
  return { ...line.getSpan(index, match.endIndex), singular, plural };
}

export function inflectWords(words: readonly (CountedWord | null)[], quantity: number): TextEdit[] {
  return words.flatMap((word) => (word ? { ...word, text: word[getGrammaticalNumber(quantity)] } : []));
}
