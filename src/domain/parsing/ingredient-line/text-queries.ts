import type { QuantityBounds } from '@domain/measures/measure';
import type { Unit } from '@domain/measures/unit';

import { findLengthEndIndex, skipMeasures } from './sizes';
import { isProductWord, listWordSpans } from './word-spans';
import { getUnitText, readAmount, readSimpleAmount } from '../tokens/read-amount';
import { createTokenLine } from '../tokens/token-line';

/** The amount that starts a text. Offsets refer to that text. */
interface InitialAmount extends QuantityBounds {
  readonly unit: Unit | null;
  readonly unitText: string | null;
  readonly quantityEnd: number;
  readonly end: number;
}

/** Returns the number or range in digits that starts `text`, with its unit. */
export function readInitialAmount(text: string): InitialAmount | null {
  const line = createTokenLine(text);
  const amount = readSimpleAmount(line, 0);
  if (amount?.notation !== 'digits') return null;
  const quantityEnd = line.tokens[(amount.unitMatch?.startIndex ?? amount.endIndex) - 1]?.end ?? 0;
  return { ...amount, unitText: getUnitText(line, amount), quantityEnd };
}

/** Returns whether `text` is one amount and nothing else, such as "200 g". */
export function isBareAmount(text: string): boolean {
  return readInitialAmount(text)?.end === text.replace(/\.$/, '').length;
}

/** Returns the offset after the weights, volumes and lengths that start `text`, or 0. */
export function findMeasuresEnd(text: string): number {
  const line = createTokenLine(text);
  return line.tokens[skipMeasures(line, 0) - 1]?.end ?? 0;
}

/** Returns the offset after the length that starts `text`, or 0. */
export function findLengthEnd(text: string): number {
  const line = createTokenLine(text);
  const amount = readAmount(line, 0);
  const endIndex = amount && findLengthEndIndex(line, amount);
  return endIndex === null ? 0 : (line.tokens[endIndex - 1]?.end ?? 0);
}

/** Returns false for text that only leads up to a product, such as "(200 g)" or "peeled, cored". */
export function containsProduct(text: string): boolean {
  return listWordSpans(createTokenLine(text)).some(isProductWord);
}
