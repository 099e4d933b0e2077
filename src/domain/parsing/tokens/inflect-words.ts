import memoize from 'lodash/memoize';

import { copyLetterCase } from '@domain/text/letter-case';
import { createPhraseIndex, matchPhrase, type PhraseList, splitPhraseList } from '@domain/text/phrase-index';
import type { TextEdit } from '@domain/text/text-edits';

import type { TokenLine } from './token-line';

type PairListName = 'adjectivePairs' | 'nounPairs';

/** The smallest quantity that is not shown as "1". */
const MIN_PLURAL_QUANTITY = 1.005;

const getPairIndex = memoize((pairList?: PhraseList) => {
  const pairs = splitPhraseList(pairList).map((pair) => pair.split('/'));
  return createPhraseIndex(pairs.flatMap((forms) => forms.map((form) => [form, forms] as const)));
});

export function getGrammaticalNumber(quantity: number): 'singular' | 'plural' {
  return quantity > MIN_PLURAL_QUANTITY ? 'plural' : 'singular';
}

/** Returns the edit that puts `words` in the place, and in the letter case, of the tokens up to `endIndex`. */
export function replaceWords(line: TokenLine, startIndex: number, endIndex: number, words: string): TextEdit {
  return { ...line.getSpan(startIndex, endIndex), text: copyLetterCase(line.getText(startIndex, endIndex), words) };
}

/** Returns the edit that makes the phrase at `index` agree with `quantity`, or null if `listName` lacks it. */
export function inflectPair(line: TokenLine, index: number, listName: PairListName, quantity: number): TextEdit | null {
  const match = matchPhrase(line.tokens, index, getPairIndex(line.lexicon.words[listName]));
  const [singular = '', plural = ''] = match?.value ?? [];
  return match && replaceWords(line, index, match.endIndex, { singular, plural }[getGrammaticalNumber(quantity)]);
}
