import round from 'lodash/round';

import type { QuantityRange } from './measure';
import type { Unit, UnitKey } from './unit';

export type DecimalMark = '.' | ',';

const FRACTION_GLYPHS: Readonly<Record<string, string>> = {
  '1⁄2': '½',
  '1⁄3': '⅓',
  '2⁄3': '⅔',
  '1⁄4': '¼',
  '3⁄4': '¾',
  '1⁄5': '⅕',
  '2⁄5': '⅖',
  '3⁄5': '⅗',
  '4⁄5': '⅘',
  '1⁄6': '⅙',
  '5⁄6': '⅚',
  '1⁄8': '⅛',
  '3⁄8': '⅜',
  '5⁄8': '⅝',
  '7⁄8': '⅞',
};

const COARSE_DENOMINATORS = [2, 3, 4];
/** Cups and spoons are divided further, but only an exact value is shown that way: 0.12 is not ⅛. */
const FINE_DENOMINATORS = [6, 8, 16, 32];
const TYPED_DENOMINATORS = Array.from({ length: 100 }, (_, index) => index + 1);
/** Before these units, cooks type "2/5" and not "0.4". Both are stored as the same number. */
const FRACTION_UNIT_KEYS: readonly UnitKey[] = ['cup', 'tbsp', 'tsp'];

/** Large enough for 0.66 to show as ⅔, and small enough for 0.3 to stay 0.3. */
const MAX_COARSE_ERROR = 0.009;
const FLOATING_POINT_ERROR = 1e-6;

/** Two decimals would change a smaller quantity by more than 5%. */
const MIN_TWO_DECIMAL_QUANTITY = 0.1;
const MAX_DECIMAL_COUNT = 20;

/** Returns `quantity` as a mixed number with the first of `denominators` that is within `maxError`, or null. */
function formatFraction(quantity: number, denominators: readonly number[], maxError: number): string | null {
  const whole = Math.floor(quantity);
  for (const denominator of denominators) {
    const numerator = Math.round((quantity - whole) * denominator);
    if (numerator % denominator === 0 || Math.abs(whole + numerator / denominator - quantity) > maxError) continue;
    const fraction = `${numerator}⁄${denominator}`;
    const glyph = FRACTION_GLYPHS[fraction];
    return whole === 0 ? (glyph ?? fraction) : `${whole}${glyph ?? ` ${fraction}`}`;
  }
  return null;
}

function formatDecimal(quantity: number): string {
  if (quantity >= MIN_TWO_DECIMAL_QUANTITY) return String(round(quantity, 2));
  const decimalCount = Math.min(MAX_DECIMAL_COUNT, Math.ceil(-Math.log10(quantity)) + 1);
  return quantity.toFixed(decimalCount).replace(/0+$/, '');
}

function hasAtMostDecimals(quantity: number, decimalCount: number): boolean {
  return Math.abs(round(quantity, decimalCount) / quantity - 1) < 1e-12;
}

/** Returns `quantity` without any rounding, or null if that takes more than a kitchen fraction or three decimals. */
function formatExactQuantity(quantity: number, unit: Unit | null): string | null {
  const isDecimalUnit = unit?.system === 'metric';
  // German and Austrian recipes have eighths of a litre.
  const hasFineFractions = !isDecimalUnit || unit.key === 'l';
  return (
    formatFraction(quantity, COARSE_DENOMINATORS, FLOATING_POINT_ERROR) ??
    (hasFineFractions ? formatFraction(quantity, FINE_DENOMINATORS, FLOATING_POINT_ERROR) : null) ??
    (isDecimalUnit && hasAtMostDecimals(quantity, 3) ? String(round(quantity, 3)) : null)
  );
}

/** Returns the fraction, however uncommon, that a cook has evidently typed for `quantity`, or null. */
function formatTypedFraction(quantity: number, unit: Unit | null): string | null {
  if (!hasAtMostDecimals(quantity, 6)) return formatFraction(quantity, TYPED_DENOMINATORS, FLOATING_POINT_ERROR);
  return unit && FRACTION_UNIT_KEYS.includes(unit.key) ? formatFraction(quantity, [5], FLOATING_POINT_ERROR) : null;
}

/** Only a large `unit` shows that "1,125" is no thousand, so before any other the number gets a fourth decimal. */
function applyDecimalMark(numberText: string, unit: Unit | null, decimalMark: DecimalMark): string {
  const text = numberText.replace('.', decimalMark);
  return (unit?.baseAmount ?? 1) <= 1 && /^[1-9]\d{0,2},\d{3}$/.test(text) ? `${text}0` : text;
}

/**
 * Returns a positive `quantity` as a fraction where one is close, else to two decimals, and never as "0".
 * A metric `unit` keeps a third decimal: "0.125 kg".
 */
export function formatQuantity(quantity: number, unit: Unit | null = null, decimalMark: DecimalMark = '.'): string {
  if (Number.isInteger(quantity)) return String(quantity);
  const text =
    formatExactQuantity(quantity, unit) ??
    formatFraction(quantity, COARSE_DENOMINATORS, MAX_COARSE_ERROR) ??
    formatDecimal(quantity);
  return applyDecimalMark(text, unit, decimalMark);
}

function listBounds({ quantity, quantityMax }: QuantityRange): number[] {
  return quantity === null ? [] : [quantity, quantityMax].filter((bound) => bound !== null);
}

/** True for "1.15–1.25 kg", whose other bound must not be shown as "1¼". */
function hasDecimalBound(bounds: readonly number[], unit: Unit | null): boolean {
  const isShortRange = bounds.length > 1 && bounds.every((bound) => hasAtMostDecimals(bound, 3));
  return isShortRange && bounds.some((bound) => formatQuantity(bound, unit).includes('.'));
}

/**
 * Returns `range` for reading, such as "2–3½", or an empty string when it has no quantity. Only a range that `isTyped`,
 * as opposed to computed, may be an uncommon fraction.
 */
export function formatQuantityRange(
  range: QuantityRange & { readonly isTyped?: boolean },
  unit: Unit | null = null,
  decimalMark: DecimalMark = '.',
): string {
  const texts = listBounds(range).map((bound, _, bounds) => {
    if (hasDecimalBound(bounds, unit)) return applyDecimalMark(String(round(bound, 3)), unit, decimalMark);
    const typedFraction = range.isTyped && bound % 1 > 0 ? formatTypedFraction(bound, unit) : null;
    return typedFraction ?? formatQuantity(bound, unit, decimalMark);
  });
  return texts.join('–');
}

/** Writes a fraction finer than quarters as it is typed, "1 3/8", so that one digit can be edited. */
function expandFineFraction(numberText: string): string {
  return numberText
    .replace(/[⅕-⅞]/, (glyph) => ` ${glyph.normalize('NFKC')}`)
    .replace('⁄', '/')
    .trimStart();
}

/** Returns `range` for editing: `parseQuantityField` reads the same numbers back, to six decimals. */
export function formatQuantityField(
  range: QuantityRange,
  unit: Unit | null = null,
  decimalMark: DecimalMark = '.',
): string {
  const texts = listBounds(range).map((bound) => {
    const text = formatExactQuantity(bound, unit) ?? formatTypedFraction(bound, unit) ?? String(round(bound, 6));
    return applyDecimalMark(expandFineFraction(text), unit, decimalMark);
  });
  return texts.join('–');
}
