import type { QuantityRange } from '@domain/ingredients/ingredient';
import { isInRange, RECIPE_LIMITS } from '@domain/recipes/recipe-limits';
import { cleanLine } from '@domain/text/clean-text';

import { GROUPED_NUMBER, NUMBER_PATTERN, parseNumber } from './parse-number';
import { findUnit } from './units';

export type QuantityErrorCode = 'invalid' | 'ambiguous' | 'outOfRange';

export type QuantityResult = { readonly range: QuantityRange } | { readonly errorCode: QuantityErrorCode };

const QUANTITY_FIELD = new RegExp(`^(${NUMBER_PATTERN})(?: ?(?:[-–—]|to) ?(${NUMBER_PATTERN}))?$`, 'i');

function parseNumberWithUnit(text: string, unit: string): number | QuantityErrorCode {
  if (GROUPED_NUMBER.test(text)) {
    const isLargeUnit = (findUnit(unit)?.baseAmount ?? 1) > 1;
    if (text.includes(',')) return isLargeUnit ? 'ambiguous' : Number(text.replace(',', ''));
    if (!isLargeUnit && text.endsWith('0')) return 'ambiguous';
  }
  const value = parseNumber(text);
  if (value === null) return 'invalid';
  return isInRange(value, RECIPE_LIMITS.quantity) ? value : 'outOfRange';
}

/** Parses the text of a quantity field. `unit` decides whether "1,250" is a thousand or is ambiguous. */
export function parseQuantityField(text: string, unit: string): QuantityResult {
  const line = cleanLine(text);
  if (line === '') return { range: { quantity: null, quantityMax: null } };

  const [, minText, maxText] = QUANTITY_FIELD.exec(line) ?? [];
  if (minText === undefined) return { errorCode: 'invalid' };

  const quantity = parseNumberWithUnit(minText, unit);
  const quantityMax = maxText === undefined ? null : parseNumberWithUnit(maxText, unit);
  if (typeof quantity === 'string') return { errorCode: quantity };
  if (typeof quantityMax === 'string') return { errorCode: quantityMax };
  if (quantityMax !== null && quantityMax <= quantity) return { errorCode: 'invalid' };
  return { range: { quantity, quantityMax } };
}
