import type { Lexicon } from '@domain/languages/lexicon';
import { skipPhrase } from '@domain/text/phrase-index';
import { createTokenSpan, isJoiningHyphen, skipToken, type Token, type TokenSpan } from '@domain/text/tokenize';

import { type AmountSpan, readAmount } from './read-amount';

/** One amount in each of the units that the text gives for it, such as "2 cups (8½ oz, 240 g)". */
export interface AmountGroup extends TokenSpan {
  readonly amounts: readonly [AmountSpan, ...AmountSpan[]];
}

const MAX_GROUP_SIZE = 4;
const EQUIVALENT_SEPARATORS = new Set('([/|=;,');
const OPENING_BRACKETS = new Set('([');
const CLOSING_BRACKETS = new Set(')]');

export function isMultiplicationSign(token: Token | undefined): boolean {
  return token?.key === 'x' || token?.key === '×';
}

/** Returns whether the token at `index` continues a word, as in "B12" and "omega-3". The "x" of "2x400g" is no word. */
function continuesWord(tokens: readonly Token[], index: number): boolean {
  if (!tokens[index]?.isAttached) return false;
  const previousToken = tokens[isJoiningHyphen(tokens, index - 1) ? index - 2 : index - 1];
  return previousToken?.kind === 'word' && !isMultiplicationSign(previousToken);
}

/** Returns the index after the text that may join two forms of one amount: "/", " (about ", " or ". */
function skipEquivalentSeparator(tokens: readonly Token[], index: number, { measures }: Lexicon): number {
  const wordIndex = EQUIVALENT_SEPARATORS.has(tokens[index]?.key ?? '') ? index + 1 : index;
  const endIndex = skipPhrase(tokens, wordIndex, measures.alternativeWords);
  return endIndex === index ? index : skipToken(tokens, skipPhrase(tokens, endIndex, measures.approximations), '.');
}

/** Returns the amount at `startIndex` with the equivalents that directly follow it, and the bracket that closes them. */
export function readAmountGroup(tokens: readonly Token[], startIndex: number, lexicon: Lexicon): AmountGroup | null {
  const first = readAmount(tokens, startIndex, lexicon);
  if (first === null) return null;

  const amounts: [AmountSpan, ...AmountSpan[]] = [first];
  let { endIndex } = first;
  let isInBrackets = false;
  while (first.unit !== null && amounts.length < MAX_GROUP_SIZE) {
    if (tokens[endIndex]?.key === ',' && !isInBrackets) break;
    const nextIndex = skipEquivalentSeparator(tokens, endIndex, lexicon);
    const next = nextIndex > endIndex ? readAmount(tokens, nextIndex, lexicon) : null;
    if (!next?.unit || amounts.some(({ unit }) => unit === next.unit)) break;
    if ((next.unit.kind === 'length') !== (first.unit.kind === 'length')) break;

    amounts.push(next);
    isInBrackets ||= OPENING_BRACKETS.has(tokens[endIndex]?.key ?? '');
    endIndex = next.endIndex;
    if (isInBrackets && CLOSING_BRACKETS.has(tokens[endIndex]?.key ?? '')) {
      isInBrackets = false;
      endIndex++;
    }
  }
  return { amounts, ...createTokenSpan(tokens, startIndex, endIndex) };
}

/** Returns every amount of `tokens` in order, bare numbers and articles included, grouped with its equivalents. */
export function findAmountGroups(tokens: readonly Token[], lexicon: Lexicon, startIndex = 0): AmountGroup[] {
  const groups: AmountGroup[] = [];
  for (let index = startIndex; index < tokens.length;) {
    const group = readAmountGroup(tokens, index, lexicon);
    if (group !== null && !continuesWord(tokens, index)) groups.push(group);
    index = group?.endIndex ?? index + 1;
  }
  return groups;
}
