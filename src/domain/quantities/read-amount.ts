import { isInRange, RECIPE_LIMITS } from '@domain/recipes/recipe-limits';
import { matchAt, skipPattern, skipSpace } from '@domain/text/scan-text';
import { createWordSet } from '@domain/text/word-lists';

import { FRACTION_CHARACTERS, GROUPED_NUMBER, NUMBER_PATTERN, parseNumber } from './parse-number';
import { findUnit, isUnitPrefix, type Unit, UNIT_WORDS } from './units';

/** A unit in a text. `start` and `end` are indexes into that text, and include modifiers such as "heaped". */
export interface UnitMatch {
  readonly unit: Unit;
  readonly start: number;
  /** The index of the unit's own spelling, after any modifier. */
  readonly spellingStart: number;
  readonly end: number;
}

/** A number or a range in a text, with its unit if it has one. */
export interface AmountMatch {
  readonly quantity: number;
  readonly quantityMax: number | null;
  readonly quantityEnd: number;
  readonly unitMatch: UnitMatch | null;
  readonly end: number;
}

export const UNIT_MODIFIERS = createWordSet(`
  small medium large big extra extra-large sm md med lg size sized medium-size medium-sized small-sized large-sized
  thumb thumb-size thumb-sized very thin thick thickish paper-thin tiny fat plump long whole
  heaped heaping level rounded scant generous good healthy packed
  gestr geh gestrichener gestrichene gehäufter gehäufte kleine kleiner große großer
`);
const MAX_MODIFIER_COUNT = 2;
const MAX_UNIT_WORD_COUNT = 3;

/** Latin or Cyrillic letters. Hyphens and apostrophes join, so that "T-bone" and "l'huile" are not units. */
const WORD = /[A-Za-zÀ-ÖØ-ӿḀ-ỿ]+(?:[-'’&][A-Za-zÀ-ÖØ-ӿḀ-ỿ]+)*\.?/y;
/** Groups: the number, the fraction of "1 and 1/2", and the upper bound of a range. */
const QUANTITY = new RegExp(
  `(\\d\\d? 0\\d\\d|${NUMBER_PATTERN})(?: (?:and|&) (\\d[/⁄]\\d|[${FRACTION_CHARACTERS}]))?(?:(?: ?[-–—~] ?|-? (?:to|or|bis|à) |-to-)(${NUMBER_PATTERN}))?`,
  'iy',
);
const ZERO_PADDED_NUMBER = /^0\d/;
/** Only a leading zero proves that a space groups thousands: "1 500 g" may be one pack of 500 g. */
const SPACE_GROUPED_NUMBER = /^\d+ 0\d\d$/;
const MIN_GROUPED_LENGTH = '1,000'.length;

/** Returns the index after the size words and other unit modifiers that start at `index`. */
export function skipUnitModifiers(text: string, index: number): number {
  let wordStart = index;
  for (let count = 0; count < MAX_MODIFIER_COUNT; count++) {
    const wordEnd = text.indexOf(' ', wordStart);
    if (wordEnd === -1) break;
    const word = text.slice(wordStart, text[wordEnd - 1] === '.' ? wordEnd - 1 : wordEnd);
    if (!UNIT_MODIFIERS.has(word.toLowerCase())) break;
    wordStart = wordEnd + 1;
  }
  return wordStart;
}

function readSpelling(text: string, start: number, spellingStart: number): UnitMatch | null {
  let end = skipPattern(WORD, text, spellingStart);
  if (end === spellingStart) return null;
  const firstWord = text.slice(spellingStart, text[end - 1] === '.' ? end - 1 : end);
  const lowerCaseWord = firstWord.toLowerCase();
  if (!UNIT_WORDS.has(lowerCaseWord)) return null;
  let unit = findUnit(firstWord);

  if (isUnitPrefix(lowerCaseWord)) {
    let phraseEnd = end;
    for (let wordCount = 2; wordCount <= MAX_UNIT_WORD_COUNT; wordCount++) {
      const wordStart = skipSpace(text, phraseEnd);
      phraseEnd = skipPattern(WORD, text, wordStart);
      if (phraseEnd === wordStart) break;
      const phraseUnit = findUnit(text.slice(spellingStart, phraseEnd));
      if (phraseUnit !== null) [unit, end] = [phraseUnit, phraseEnd];
    }
  }
  return unit === null ? null : { unit, start, spellingStart, end };
}

/** Returns the unit that starts at `start`. Only whole words match, so "green" does not start with "g". */
export function readUnit(text: string, start: number): UnitMatch | null {
  const unitMatch = readSpelling(text, start, start);
  if (unitMatch !== null) return unitMatch;
  const spellingStart = skipUnitModifiers(text, start);
  return spellingStart === start ? null : readSpelling(text, start, spellingStart);
}

/** "1,250" is 1250 of a small unit such as g, and 1.25 of a large one such as kg. */
function hasThousandsSeparator(numberText: string, unit: Unit | undefined): boolean {
  if (numberText.length < MIN_GROUPED_LENGTH) return false;
  if (!GROUPED_NUMBER.test(numberText)) return SPACE_GROUPED_NUMBER.test(numberText);
  return (unit?.baseAmount ?? 1) <= 1 && (numberText.includes(',') || numberText.endsWith('0'));
}

function parseQuantity(numberText: string, unit: Unit | undefined): number | null {
  if (numberText[0] === '0' && ZERO_PADDED_NUMBER.test(numberText)) return null;
  const quantity = parseNumber(hasThousandsSeparator(numberText, unit) ? numberText.replace(/[., ]/, '') : numberText);
  return quantity !== null && isInRange(quantity, RECIPE_LIMITS.quantity) ? quantity : null;
}

/**
 * Returns the amount in digits that starts at `start`, or null if there is none.
 * A number outside `RECIPE_LIMITS.quantity`, or a range that does not ascend, is not an amount.
 */
export function readAmount(text: string, start: number): AmountMatch | null {
  const match = matchAt(QUANTITY, text, start);
  if (match === null) return null;
  const { 0: quantityText, 1: minText = '', 2: fractionText, 3: maxText } = match;
  const quantityEnd = start + quantityText.length;
  const unitMatch = readUnit(text, skipSpace(text, quantityEnd));

  const quantity = parseQuantity(fractionText === undefined ? minText : `${minText} ${fractionText}`, unitMatch?.unit);
  if (quantity === null) return null;
  const quantityMax = maxText === undefined ? null : parseQuantity(maxText, unitMatch?.unit);
  if (maxText !== undefined && (quantityMax === null || quantityMax <= quantity)) return null;
  return { quantity, quantityMax, quantityEnd, unitMatch, end: unitMatch?.end ?? quantityEnd };
}

/** Returns whether `text` is one amount and nothing else, such as "200 g". */
export function isBareAmount(text: string): boolean {
  return readAmount(text, 0)?.end === text.length;
}
