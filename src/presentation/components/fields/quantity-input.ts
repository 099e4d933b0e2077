import { Platform, type TextInputProps } from 'react-native';

import type { DecimalMark } from '@domain/measures/format-quantity';
import { isCountUnit, type Unit } from '@domain/measures/unit';
import { parseQuantityField } from '@domain/parsing/tokens/parse-quantity';
import { findUnit } from '@domain/parsing/tokens/unit-text';
import type { Strings } from '@presentation/i18n/strings';

/** A quantity needs "/", "-" and a space, which the numeric keypads lack. Android's password keyboard has a digit row. */
export const QUANTITY_INPUT_PROPS = {
  keyboardType: Platform.OS === 'android' ? 'visible-password' : 'numbers-and-punctuation',
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
} as const satisfies TextInputProps;

const UNIT_START = /[a-z"”″]/i;

/** The size of a cup, a spoon or a pint depends on the recipe's region. */
function hasFixedSize(unit: Unit): boolean {
  return !isCountUnit(unit) && (unit.kind !== 'volume' || unit.system === 'metric');
}

/**
 * Splits a unit off the `text` of a field whose number is in `fieldUnitText`, as in "500 g". `unitRatio` converts the
 * number to the field's unit. A unit without an exact conversion stays in `numberText`, which then fails to parse.
 */
export function splitTypedUnit(
  text: string,
  fieldUnitText: string,
): { numberText: string; unitText: string; unitRatio: number } {
  const unsplit = { numberText: text, unitText: fieldUnitText, unitRatio: 1 };
  const unitIndex = text.search(UNIT_START);
  if (unitIndex < 1) return unsplit;

  const unitText = text.slice(unitIndex).trim();
  const [unit, fieldUnit] = [findUnit(unitText), findUnit(fieldUnitText)];
  if (unit === null || unit.kind !== fieldUnit?.kind) return unsplit;
  if (unit.key !== fieldUnit.key && ![unit, fieldUnit].every(hasFixedSize)) return unsplit;
  return { numberText: text.slice(0, unitIndex), unitText, unitRatio: unit.baseAmount / fieldUnit.baseAmount };
}

/** Parses a field that takes one number or none, but no range. `quantity` is null if there is an `error`. */
export function parseSingleQuantity(
  text: string,
  unit: string,
  strings: Strings,
): { quantity: number | null; error?: string } {
  const result = parseQuantityField(text, unit, strings.decimalMark);
  const messages = { ...strings.validation.quantity, invalid: strings.validation.singleQuantity };
  if ('errorCode' in result) return { quantity: null, error: messages[result.errorCode] };
  const { quantity, quantityMax } = result.range;
  return quantityMax === null ? { quantity } : { quantity: null, error: messages.invalid };
}

/** Parses one number in a field whose limit is below 1000, where `decimalMark` cannot separate thousands. */
export function parseSmallNumber(text: string, decimalMark: DecimalMark = '.'): number | null {
  const result = parseQuantityField(text.replace(decimalMark, '.'), '');
  return 'errorCode' in result || result.range.quantityMax !== null ? null : result.range.quantity;
}
