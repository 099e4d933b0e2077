import { joinAlternatives } from '@domain/text/word-lists';

/** The Unicode fractions, such as "½" and "⅓", as ranges for a character class. */
export const FRACTION_CHARACTERS = '¼-¾⅐-⅞';

/** Source of a regular expression for one digit or Unicode fraction. */
export const NUMERAL_PATTERN = `[\\d${FRACTION_CHARACTERS}]`;

const NUMERAL = new RegExp(NUMERAL_PATTERN);
const FRACTION_CHARACTER = `[${FRACTION_CHARACTERS}]`;
const SLASH_FRACTION = '\\d{1,3} ?[/⁄] ?\\d{1,3}';

/** Source of a regular expression, without capture groups, that matches one written number. */
export const NUMBER_PATTERN = joinAlternatives([
  `\\d{1,7}[ -]?${FRACTION_CHARACTER}`,
  `\\d{1,7}[ -]${SLASH_FRACTION}`,
  FRACTION_CHARACTER,
  SLASH_FRACTION,
  '\\d{0,7}[.,]\\d{1,20}',
  '\\d{1,7}',
]);

const MIXED_NUMBER = new RegExp(
  `^(?:(\\d+)(?:[ -]|(?=${FRACTION_CHARACTER})))?(${FRACTION_CHARACTER}|${SLASH_FRACTION})$`,
);
const DECIMAL_NUMBER = /^\d*[.,]?\d+$/;

/** One separator before exactly three digits, which may group thousands or start a decimal fraction. */
export const GROUPED_NUMBER = /^[1-9]\d{0,2}[.,]\d{3}$/;

const MAX_CACHE_SIZE = 1000;
const valuesByText = new Map<string, number | null>();

function computeValue(text: string): number | null {
  if (DECIMAL_NUMBER.test(text)) return Number(text.replace(',', '.'));

  const [, wholeText = '0', fractionText = ''] = MIXED_NUMBER.exec(text) ?? [];
  // NFKD expands a fraction character such as "½" to "1⁄2".
  const [numerator, denominator] = fractionText.normalize('NFKD').split(/[/⁄]/).map(Number);
  if (numerator === undefined || !denominator) return null;
  return Number(wholeText) + numerator / denominator;
}

/**
 * Returns the value of `text`, a match of `NUMBER_PATTERN`, or null if it has none (as for "1/0").
 * A comma or a point is read as the decimal separator.
 */
export function parseNumber(text: string): number | null {
  // Recipes use a few dozen numbers over and over.
  let value = valuesByText.get(text);
  if (value === undefined) {
    value = computeValue(text);
    if (valuesByText.size < MAX_CACHE_SIZE) valuesByText.set(text, value);
  }
  return value;
}

export function hasNumeral(text: string): boolean {
  return NUMERAL.test(text);
}
