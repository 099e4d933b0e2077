import type { QuantityRange } from '@domain/ingredients/ingredient';

const COMMON_FRACTIONS = [
  { character: '⅛', value: 1 / 8 },
  { character: '¼', value: 1 / 4 },
  { character: '⅓', value: 1 / 3 },
  { character: '½', value: 1 / 2 },
  { character: '⅔', value: 2 / 3 },
  { character: '¾', value: 3 / 4 },
] as const;

/** Large enough for 0.66 to show as ⅔, and small enough for 0.3 to stay 0.3. */
const FRACTION_TOLERANCE = 0.009;

/** A smaller quantity rounds to 0 at two decimals. */
const MIN_TWO_DECIMAL_QUANTITY = 0.005;
const MAX_DECIMAL_COUNT = 20;

/** Returns `quantity` with one significant digit and no exponent. */
function formatSmallQuantity(quantity: number): string {
  const decimalCount = Math.min(MAX_DECIMAL_COUNT, Math.ceil(-Math.log10(quantity)));
  // 0.00099 rounds to "0.0010".
  return quantity.toFixed(decimalCount).replace(/0$/, '');
}

function formatAsFraction(quantity: number, tolerance: number): string | null {
  const whole = Math.floor(quantity);
  const fraction = COMMON_FRACTIONS.find(({ value }) => Math.abs(whole + value - quantity) <= tolerance);
  if (fraction === undefined) return null;
  return whole === 0 ? fraction.character : `${whole}${fraction.character}`;
}

/** Returns a positive `quantity` as a common fraction where one is close, else to two decimals, and never as "0". */
export function formatQuantity(quantity: number): string {
  if (quantity < MIN_TWO_DECIMAL_QUANTITY) return formatSmallQuantity(quantity);
  return formatAsFraction(quantity, FRACTION_TOLERANCE) ?? String(Math.round(quantity * 100) / 100);
}

function joinRange({ quantity, quantityMax }: QuantityRange, formatNumber: (value: number) => string): string {
  return [quantity, quantityMax]
    .filter((value) => value !== null)
    .map(formatNumber)
    .join('–');
}

/** Returns `range` for reading, such as "2–3½", or an empty string when it has no quantity. */
export function formatQuantityRange(range: QuantityRange): string {
  return joinRange(range, formatQuantity);
}

/** Returns `range` for editing: `parseQuantityField` reads exactly the same numbers back. */
export function formatQuantityField(range: QuantityRange): string {
  return joinRange(range, (value) => formatAsFraction(value, 0) ?? String(value));
}
