import type { TokenSpan } from '@domain/text/tokenize';

import { type AmountSpan, readAmount } from './read-amount';
import type { TokenLine } from './token-line';

/** One amount in each of the units that the text gives for it, such as "2 cups (8½ oz, 240 g)". */
export interface AmountGroup extends TokenSpan {
  readonly amounts: readonly [AmountSpan, ...AmountSpan[]];
}

const MAX_GROUP_SIZE = 4;

/** Returns the index of the "about" or "ca." that ends before `index`, or `index`. */
export function skipApproximationBackward(line: TokenLine, index: number): number {
  const wordEndIndex = line.getKey(index - 1) === '.' ? index - 1 : index;
  const startIndex = line.skipBack(wordEndIndex, 'approximations');
  return startIndex < wordEndIndex ? startIndex : index;
}

/** Returns whether the token at `index` continues "B12", "omega-3", "#10" or "16/20", unlike in "2x400g" and "d'un". */
function continuesWord(line: TokenLine, index: number): boolean {
  const previousKey = line.getKey(index - 1);
  if (previousKey === '#' || (previousKey === '/' && line.isNumber(index - 2))) return line.isAttached(index);
  if (previousKey.endsWith("'")) return false;
  const wordIndex = line.isJoiningHyphen(index - 1) ? index - 2 : index - 1;
  return line.isAttached(index) && line.isWord(wordIndex) && !line.isMultiplicationSign(wordIndex);
}

/** Returns the amount at `startIndex` with the equivalents that directly follow it, and the bracket that closes them. */
export function readAmountGroup(line: TokenLine, startIndex: number): AmountGroup | null {
  const first = readAmount(line, startIndex);
  if (first === null) return null;
  const amounts: [AmountSpan, ...AmountSpan[]] = [first];
  let { endIndex } = first;
  let isInBrackets = false;
  while (first.unit !== null && amounts.length < MAX_GROUP_SIZE) {
    const links = isInBrackets || line.hasAt(startIndex - 1, '(') ? '([/|=;:,' : '([/|=;';
    const linkEndIndex = line.skip(endIndex, links, 'alternativeWords');
    const next = linkEndIndex > endIndex ? readAmount(line, line.skip(linkEndIndex, 'approximations', '.')) : null;
    if (!next?.unit || amounts.some(({ unit }) => unit === next.unit)) break;
    if ((next.unit.kind === 'length') !== (first.unit.kind === 'length')) break;
    amounts.push(next);
    isInBrackets ||= line.hasAt(endIndex, '([');
    endIndex = isInBrackets ? line.skip(next.endIndex, ')]') : next.endIndex;
    isInBrackets &&= endIndex === next.endIndex;
  }
  return { amounts, ...line.getSpan(startIndex, endIndex) };
}

/** Returns every amount of `line` in order, bare numbers and articles included, grouped with its equivalents. */
export function findAmountGroups(line: TokenLine, startIndex = 0): AmountGroup[] {
  return line.scanSpans(readAmountGroup, startIndex).filter((group) => !continuesWord(line, group.startIndex));
}
