import type { DecimalMark } from '@domain/measures/format-quantity';
import { isValidQuantity, type QuantityRange } from '@domain/measures/measure';

import { skipRangeSeparator } from './read-amount';
import { hasThousandsSeparator, readDigits } from './read-number';
import { createTokenLine, type TokenLine } from './token-line';
import { findUnit } from './unit-text';

export type QuantityErrorCode = 'invalid' | 'ambiguous' | 'outOfRange';
export type QuantityResult = { readonly range: QuantityRange } | { readonly errorCode: QuantityErrorCode };

/** Returns the value of `bound`, which is one number in digits. */
function parseBound(bound: TokenLine, unit: string, decimalMark: DecimalMark): number | QuantityErrorCode {
  const number = readDigits(bound, 0);
  if (number?.endIndex !== bound.length || !Number.isFinite(number.value)) return 'invalid';
  if (hasThousandsSeparator(bound.getKey(0))) {
    const isLargeUnit = (findUnit(unit)?.baseAmount ?? 1) > 1;
    if (isLargeUnit !== bound.getKey(0).includes(decimalMark)) return 'ambiguous';
    return isLargeUnit ? number.value / 1000 : number.value;
  }
  // A pasted line may have lost the space of "1 1/2", but a typed "11/2" is meant.
  const value = bound.hasAt(1, '/') ? Number(bound.getKey(0)) / Number(bound.getKey(2)) : number.value;
  return isValidQuantity(value) ? value : 'outOfRange';
}

/**
 * Parses the text of a quantity field, with either decimal mark. "1,250" is 1250 of a small `unit` and 1.25 of a large
 * one, and is ambiguous where `decimalMark` implies the other value.
 */
export function parseQuantityField(text: string, unit: string, decimalMark: DecimalMark = '.'): QuantityResult {
  const line = createTokenLine(text, 'en');
  if (line.length === 0) return { range: { quantity: null, quantityMax: null } };

  const minEndIndex = readDigits(line, 0)?.endIndex ?? line.length;
  const maxIndex = skipRangeSeparator(line, minEndIndex);
  const isRange = maxIndex > minEndIndex;
  const quantity = parseBound(isRange ? line.slice(0, minEndIndex) : line, unit, decimalMark);
  const quantityMax = isRange ? parseBound(line.slice(maxIndex), unit, decimalMark) : null;
  if (typeof quantity === 'string') return { errorCode: quantity };
  if (typeof quantityMax === 'string') return { errorCode: quantityMax };
  if (quantityMax !== null && quantityMax <= quantity) return { errorCode: 'invalid' };
  return { range: { quantity, quantityMax } };
}
