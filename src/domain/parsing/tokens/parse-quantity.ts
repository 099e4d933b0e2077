import { getLexicon } from '@domain/languages/lexicon';
import type { DecimalMark } from '@domain/measures/format-quantity';
import { isValidQuantity, type QuantityRange } from '@domain/measures/measure';
import { type Token, tokenize } from '@domain/text/tokenize';

import { skipRangeSeparator } from './read-amount';
import { hasThousandsSeparator, readDigits } from './read-number';
import { findUnit } from './unit-text';

export type QuantityErrorCode = 'invalid' | 'ambiguous' | 'outOfRange';

export type QuantityResult = { readonly range: QuantityRange } | { readonly errorCode: QuantityErrorCode };

/** Returns the value of `tokens`, which are one number in digits. */
function parseBound(tokens: readonly Token[], unit: string, decimalMark: DecimalMark): number | QuantityErrorCode {
  const number = readDigits(tokens, 0);
  if (number?.endIndex !== tokens.length || !Number.isFinite(number.value)) return 'invalid';
  const [first, second, third] = tokens;
  if (hasThousandsSeparator(first)) {
    const isLargeUnit = (findUnit(unit)?.baseAmount ?? 1) > 1;
    if (isLargeUnit !== first?.text.includes(decimalMark)) return 'ambiguous';
    return isLargeUnit ? number.value / 1000 : number.value;
  }
  // A pasted line may have lost the space of "1 1/2", but a typed "11/2" is meant.
  const value = second?.key === '/' ? Number(first?.key) / Number(third?.key) : number.value;
  return isValidQuantity(value) ? value : 'outOfRange';
}

/**
 * Parses the text of a quantity field, with either decimal mark. "1,250" is 1250 of a small `unit` and 1.25 of a large
 * one, and is ambiguous where `decimalMark` implies the other value.
 */
export function parseQuantityField(text: string, unit: string, decimalMark: DecimalMark = '.'): QuantityResult {
  const tokens = tokenize(text);
  if (tokens.length === 0) return { range: { quantity: null, quantityMax: null } };

  const minEndIndex = readDigits(tokens, 0)?.endIndex ?? tokens.length;
  const maxIndex = skipRangeSeparator(tokens, minEndIndex, getLexicon('en'));
  const isRange = maxIndex > minEndIndex;
  const quantity = parseBound(isRange ? tokens.slice(0, minEndIndex) : tokens, unit, decimalMark);
  const quantityMax = isRange ? parseBound(tokens.slice(maxIndex), unit, decimalMark) : null;
  if (typeof quantity === 'string') return { errorCode: quantity };
  if (typeof quantityMax === 'string') return { errorCode: quantityMax };
  if (quantityMax !== null && quantityMax <= quantity) return { errorCode: 'invalid' };
  return { range: { quantity, quantityMax } };
}
