import { isCountUnit, isWeightOrVolume } from '@domain/measures/unit';
import { hasPhraseBefore, hasPhraseBetween, skipPhrase } from '@domain/text/phrase-index';
import { isJoiningHyphen, skipToken, type TokenSpan } from '@domain/text/tokenize';

import { type AmountGroup, isMultiplicationSign } from '../tokens/find-amounts';
import { type AmountSpan, type MeasureSpan, readAmount } from '../tokens/read-amount';
import { isFractionAfterArticle } from '../tokens/read-number';
import { readUnit } from '../tokens/read-unit';
import { skipBrackets, type TokenLine } from '../tokens/token-line';

const MAX_SIDE_COUNT = 3;
const MAX_MEASURE_COUNT = 6;
const MEASURE_SEPARATORS = new Set('-/x×+');
/** Allows for the bracket and the words of "(about 400 g)". */
const MAX_NUMBER_OFFSET = 4;
const MIN_MULTIPACK_COUNT = 4;

/** Returns the index after the "x" or "-by-" at `index`, or `index`. */
export function skipSideSeparator({ tokens, lexicon }: TokenLine, index: number): number {
  const wordIndex = skipToken(tokens, index, '-');
  const endIndex = isMultiplicationSign(tokens[wordIndex])
    ? wordIndex + 1
    : skipPhrase(tokens, wordIndex, lexicon.ingredients.sideSeparators);
  return endIndex > wordIndex ? skipToken(tokens, endIndex, '-') : index;
}

/** Returns the index after the length that `amount` starts, such as "2-inch-thick" or "3 x 5cm", or null. */
export function findLengthEndIndex(line: TokenLine, amount: AmountSpan): number | null {
  const { tokens, lexicon } = line;
  let side: AmountSpan | null = amount;
  for (let sideCount = 1; side?.unit === null && sideCount < MAX_SIDE_COUNT; sideCount++) {
    const sideIndex = skipSideSeparator(line, side.endIndex);
    side = sideIndex > side.endIndex ? readAmount(tokens, sideIndex, lexicon) : null;
  }
  if (side?.unit?.kind !== 'length') return null;
  const wordIndex = skipToken(tokens, side.endIndex, '-');
  const endIndex = skipPhrase(tokens, wordIndex, lexicon.ingredients.dimensions);
  return endIndex > wordIndex ? endIndex : side.endIndex;
}

/** Returns the index after the weight, volume or length that `amount` starts, or null. */
function findMeasureEndIndex(line: TokenLine, amount: AmountSpan | null): number | null {
  if (amount === null || amount.notation === 'article') return null;
  return isWeightOrVolume(amount.unit) ? amount.endIndex : findLengthEndIndex(line, amount);
}

/**
 * Returns the index after the weights, volumes and lengths at `index`, such as "500g/1lb 2oz", or `index`.
 * `amount` is the amount at `index`.
 */
export function skipMeasures(
  line: TokenLine,
  index: number,
  amount = readAmount(line.tokens, index, line.lexicon),
): number {
  const { tokens, lexicon } = line;
  let endIndex = findMeasureEndIndex(line, amount) ?? index;
  for (let count = 1; endIndex > index && count < MAX_MEASURE_COUNT; count++) {
    const measureIndex = MEASURE_SEPARATORS.has(tokens[endIndex]?.key ?? '') ? endIndex + 1 : endIndex;
    const measureEndIndex = findMeasureEndIndex(line, readAmount(tokens, measureIndex, lexicon));
    if (measureEndIndex === null) break;
    endIndex = measureEndIndex;
  }
  return endIndex;
}

/** Like `skipMeasures`, with the brackets of a size: "(15 ounce)", "15-ounce", "4-inch (10 cm)". */
export function skipSize(line: TokenLine, index: number, amount?: AmountSpan): number {
  const bracketIndex = skipMeasures(line, index, amount);
  const endIndex = skipBrackets(line, bracketIndex);
  for (let offset = 0; offset < MAX_NUMBER_OFFSET && bracketIndex + offset < endIndex; offset++) {
    if (line.tokens[bracketIndex + offset]?.kind === 'number') return endIndex;
  }
  return bracketIndex;
}

/** Returns the index after a size with its container or piece, such as "400 g tins" or "x 2 oz slices", or `index`. */
export function skipSizedUnit(line: TokenLine, index: number): number {
  const sizeIndex = isMultiplicationSign(line.tokens[index]) ? index + 1 : index;
  const unitIndex = skipSize(line, sizeIndex);
  const unitMatch = unitIndex > sizeIndex ? readUnit(line.tokens, unitIndex, line.lexicon) : null;
  return unitMatch !== null && isCountUnit(unitMatch.unit) ? unitMatch.endIndex : index;
}

/** "3 pack yeast" is three packs, and "6 pack beer" one pack of six. */
export function isMultipack({ tokens }: TokenLine, { quantity, unit, unitMatch }: MeasureSpan): boolean {
  return unit.key === 'pack' && tokens[unitMatch.startIndex]?.key === unit.key && quantity >= MIN_MULTIPACK_COUNT;
}

/** "A 4 lb chicken", "two 6 oz fillets", "2 cans (14 oz)" and "2 x 400 g" give a size after a count. "Another 20 g" does not. */
export function followsCount({ tokens, lexicon }: TokenLine, { startIndex }: TokenSpan): boolean {
  if (hasPhraseBefore(tokens, startIndex, lexicon.steps.shareWords)) return false;
  if (isFractionAfterArticle(tokens, startIndex, lexicon)) return false;
  const isInBrackets = tokens[startIndex - 1]?.key === '(';
  const token = tokens[isInBrackets ? startIndex - 2 : startIndex - 1];
  if (isInBrackets && readUnit(tokens, startIndex - 2, lexicon)?.unit.kind === 'container') return true;
  const isNumberWord = lexicon.measures.numbers.get(token?.key ?? '')?.value?.isForeign === false;
  return isNumberWord || token?.kind === 'number' || isMultiplicationSign(token);
}

/** "6-ounce fillets" and "400 g tin" use a weight or a volume as an adjective. */
export function isAttributive({ tokens, lexicon }: TokenLine, { amounts, endIndex }: AmountGroup): boolean {
  const { unitMatch } = amounts[0];
  if (unitMatch !== null && isJoiningHyphen(tokens, unitMatch.startIndex - 1)) return true;
  return isCountUnit(readUnit(tokens, skipToken(tokens, endIndex, ')'), lexicon)?.unit);
}

/** "2 inch ginger" is an amount, and "9 inch pie crust" a size. */
export function isAmountByLength({ tokens, lexicon }: TokenLine, { startIndex, endIndex }: AmountSpan): boolean {
  return startIndex === 0 && hasPhraseBetween(tokens, endIndex, tokens.length, lexicon.ingredients.foodsByLength);
}
