import { isWeightOrVolume } from '@domain/measures/unit';
import type { TokenSpan } from '@domain/text/tokenize';

import type { AmountGroup } from '../tokens/find-amounts';
import { type AmountSpan, type MeasureSpan, readAmount } from '../tokens/read-amount';
import { readDigits } from '../tokens/read-number';
import { readCountUnit, readUnit } from '../tokens/read-unit';
import type { TokenLine } from '../tokens/token-line';

const MAX_SIDE_COUNT = 3;
const MAX_MEASURE_COUNT = 6;
/** Allows for the bracket and the words of "(about 400 g)". */
const MAX_NUMBER_OFFSET = 4;
const MIN_MULTIPACK_COUNT = 4;

/** Returns the index after the "x" or "-by-" at `index`, or `index`. */
export function skipSideSeparator(line: TokenLine, index: number): number {
  const wordIndex = line.skip(index, '-');
  const endIndex = line.isMultiplicationSign(wordIndex) ? wordIndex + 1 : line.skip(wordIndex, 'sideSeparators');
  return endIndex > wordIndex ? line.skip(endIndex, '-') : index;
}

/** Returns the index after the length that `amount` starts, such as "2-inch-thick" or "3 x 5cm", or null. */
export function findLengthEndIndex(line: TokenLine, amount: AmountSpan): number | null {
  let side: AmountSpan | null = amount;
  for (let sideCount = 1; side?.unit === null && sideCount < MAX_SIDE_COUNT; sideCount++) {
    const sideIndex = skipSideSeparator(line, side.endIndex);
    side = sideIndex > side.endIndex ? readAmount(line, sideIndex) : null;
  }
  if (side?.unit?.kind !== 'length') return null;
  const wordIndex = line.skip(side.endIndex, '-');
  return line.hasAt(wordIndex, 'dimensions') ? line.skip(wordIndex, 'dimensions') : side.endIndex;
}

/** Returns the index after the weights, volumes and lengths at `index`, such as "500g/1lb 2oz", or `index`. */
export function skipMeasures(line: TokenLine, index: number, firstAmount = readAmount(line, index)): number {
  let endIndex = index;
  for (let count = 0, amount = firstAmount; amount && count < MAX_MEASURE_COUNT; count++) {
    const measureEndIndex = isWeightOrVolume(amount.unit) ? amount.endIndex : findLengthEndIndex(line, amount);
    if (measureEndIndex === null || amount.notation === 'article') break;
    endIndex = measureEndIndex;
    amount = readAmount(line, line.skip(endIndex, '-/x×+;:'));
  }
  return endIndex;
}

/** Like `skipMeasures`, with the brackets of a size: "(15 ounce)", "15-ounce", "4-inch (10 cm)". */
export function skipSize(line: TokenLine, index: number, amount?: AmountSpan): number {
  const bracketIndex = skipMeasures(line, index, amount);
  const endIndex = line.skipBrackets(bracketIndex);
  const firstTokens = line.tokens.slice(bracketIndex, Math.min(endIndex, bracketIndex + MAX_NUMBER_OFFSET));
  return firstTokens.some(({ kind }) => kind === 'number') ? endIndex : bracketIndex;
}

/** Returns the index after a size with its container or piece, such as "400 g tins" or "x 2 oz slices", or `index`. */
export function skipSizedUnit(line: TokenLine, index: number): number {
  const sizeIndex = line.skipMultiplicationSign(index);
  const unitIndex = skipSize(line, sizeIndex);
  return unitIndex > sizeIndex ? (readCountUnit(line, unitIndex)?.endIndex ?? index) : index;
}

/** "3 pack yeast" is three packs, and "6 pack beer" one pack of six. */
export function isMultipack(line: TokenLine, { quantity, unit, unitMatch }: MeasureSpan): boolean {
  return unit.key === 'pack' && line.getKey(unitMatch.startIndex) === unit.key && quantity >= MIN_MULTIPACK_COUNT;
}

/** Returns whether an article and a fraction in digits meet at `index`. The article of "a ½ cup" is no count. */
export function isFractionAfterArticle(line: TokenLine, index: number): boolean {
  return line.hasBefore(index, 'articles') && (readDigits(line, index)?.value ?? 1) < 1;
}

/** "A 4 lb chicken", "two 6 oz fillets", "2 cans (14 oz)" and "2 x 400 g" give a size after a count. "Another 20 g" does not. */
export function followsCount(line: TokenLine, { startIndex }: TokenSpan): boolean {
  if (line.hasBefore(startIndex, 'shareWords') || isFractionAfterArticle(line, startIndex)) return false;
  const isInBrackets = line.hasBefore(startIndex, '(');
  const index = isInBrackets ? startIndex - 2 : startIndex - 1;
  if (isInBrackets && readUnit(line, index)?.unit.kind === 'container') return true;
  const word = line.lexicon.numbers.get(line.getKey(index))?.value;
  // The brackets of "half (100 g) of the butter" restate the share.
  const isCountWord = word?.isForeign === false && (word.value >= 1 || !isInBrackets);
  return isCountWord || line.isNumber(index) || line.isMultiplicationSign(index);
}

/** "6-ounce fillets" and "400 g tin" use a weight or a volume as an adjective. */
export function isAttributive(line: TokenLine, { amounts: [{ unitMatch }], endIndex }: AmountGroup): boolean {
  if (unitMatch !== null && line.isJoiningHyphen(unitMatch.startIndex - 1)) return true;
  return readCountUnit(line, line.skip(endIndex, ')')) !== null;
}

/** "2 inch ginger" is an amount, and "9 inch pie crust" a size. */
export function isAmountByLength(line: TokenLine, { startIndex, endIndex }: AmountSpan): boolean {
  return startIndex === 0 && line.includes('foodsByLength', endIndex);
}
