import { Platform, type TextInputProps } from 'react-native';

import { parseQuantityField } from '@domain/parsing/tokens/parse-quantity';
import type { Strings } from '@presentation/i18n/strings';

/** A quantity needs "/", "-" and a space, which the numeric keypads lack. Android's password keyboard has a digit row. */
export const QUANTITY_INPUT_PROPS = {
  keyboardType: Platform.OS === 'android' ? 'visible-password' : 'numbers-and-punctuation',
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
} as const satisfies TextInputProps;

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
