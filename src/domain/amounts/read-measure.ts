import once from 'lodash/once';

import { readAmount, readUnit, type UnitMatch } from '@domain/quantities/read-amount';
import { parseUnitCount, UNIT_COUNT_PATTERN } from '@domain/quantities/unit-count';
import { matchAt, skipPattern, type TextSpan } from '@domain/text/scan-text';

import type { Measure } from './convert-measure';

export interface WrittenMeasure extends Measure, TextSpan {
  /** The parts of a sum, such as "1 lb 2 oz". */
  readonly terms?: readonly [WrittenMeasure, WrittenMeasure];
  /** True for a range such as "750 g-1 kg". */
  readonly hasUnitPerBound?: boolean;
}

const MAX_COUNT_LENGTH = 32;
const getTrailingCountExpression = once(
  () => new RegExp(`(?<![^ (])(${UNIT_COUNT_PATTERN})(?: more| additional| extra| further)?$`),
);

/** The point of "tbsp. oil" belongs to the unit, and the point of "200 g. Stir" to the sentence. */
const SENTENCE_CONTINUATION = / [a-z(\d]|[,;/)]/y;
const HALF_SUFFIX = / and a half\b(?! (?:an?|cup|tea|table))/iy;
/** A number after a letter is part of a word. The "x" of "2x400g" is a multiplication sign. */
const WORD_LETTER = /[a-wyz]/i;
const MAX_ONE_LETTER_CUPS = 12;
/** The largest ratio of the upper to the lower bound of a range in words. */
const MAX_RANGE_RATIO = 4;
const TRAILING_RANGE_WORD = / (?:or|to|(?<=between \S+ )and) $/;

function createMeasure(
  text: string,
  start: number,
  { quantity, quantityMax }: Pick<Measure, 'quantity' | 'quantityMax'>,
  unitMatch: UnitMatch | null,
): WrittenMeasure | null {
  if (!unitMatch?.unit.dimension || quantity <= 0) return null;
  const endsSentence = text[unitMatch.end - 1] === '.' && matchAt(SENTENCE_CONTINUATION, text, unitMatch.end) === null;
  const unitEnd = endsSentence ? unitMatch.end - 1 : unitMatch.end;
  const end = quantityMax === null ? skipPattern(HALF_SUFFIX, text, unitEnd) : unitEnd;
  const unit = text.slice(unitMatch.start, unitEnd);
  return {
    quantity: quantity + (end > unitEnd ? 0.5 : 0),
    quantityMax,
    unit,
    unitDefinition: unitMatch.unit,
    start,
    end,
  };
}

/** "2 C flour" is cups, and "180 C", "at 4 C overnight" and "around 10 C." are degrees. */
function isCelsius(text: string, { unit, quantity, start, end }: WrittenMeasure): boolean {
  if (!/^c\.?$/i.test(unit)) return false;
  return (
    quantity > MAX_ONE_LETTER_CUPS ||
    text[end] === '.' ||
    /\b(?:at|to|below|above) -?$/.test(text.slice(Math.max(0, start - 8), start))
  );
}

export function readMeasureInDigits(text: string, start: number): WrittenMeasure | null {
  const amount = WORD_LETTER.test(text.charAt(start - 1)) ? null : readAmount(text, start);
  if (amount === null) return null;
  const unitMatch = amount.unitMatch ?? (text[amount.end] === '-' ? readUnit(text, amount.end + 1) : null);
  const measure = createMeasure(text, start, amount, unitMatch);
  return measure === null || isCelsius(text, measure) ? null : measure;
}

function matchCountBefore(text: string, end: number, minStart: number): RegExpExecArray | null {
  return getTrailingCountExpression().exec(text.slice(Math.max(minStart, end - MAX_COUNT_LENGTH), end).toLowerCase());
}

/** Reads "two cups" or "half a pint" from the space before the unit, looking back no further than `minStart`. */
export function readMeasureInWords(text: string, spaceIndex: number, minStart: number): WrittenMeasure | null {
  const [matchedText, countText] = matchCountBefore(text, spaceIndex, minStart) ?? [];
  const unitMatch = readUnit(text, spaceIndex + 1);
  if (matchedText === undefined || countText === undefined || unitMatch === null) return null;
  const range = { quantity: parseUnitCount(countText), quantityMax: null };
  const measure = createMeasure(text, spaceIndex - matchedText.length, range, unitMatch);
  // Without "of", "a cup" and "a teaspoon" are utensils.
  return measure === null || (/^(?:an?|another)$/.test(countText) && !text.startsWith(' of ', measure.end))
    ? null
    : measure;
}

/** Extends `measure` over the lower bound of "one or two cups" or "between 1 and 2 cups", if one precedes it. */
export function addLowerBound(text: string, measure: WrittenMeasure, minStart: number): WrittenMeasure {
  const precedingText = text.slice(Math.max(minStart, measure.start - MAX_COUNT_LENGTH), measure.start);
  const [rangeWord] = TRAILING_RANGE_WORD.exec(precedingText) ?? [];
  if (rangeWord === undefined || measure.quantityMax !== null) return measure;

  const countEnd = measure.start - rangeWord.length;
  const [matchedText = '', countText = ''] = matchCountBefore(text, countEnd, minStart) ?? [];
  const quantity = parseUnitCount(countText);
  // The 2 of "add the sauce from step 2 to 500 ml water" is not a bound.
  const isBound = quantity < measure.quantity && quantity * MAX_RANGE_RATIO >= measure.quantity;
  return isBound
    ? { ...measure, quantity, quantityMax: measure.quantity, start: countEnd - matchedText.length }
    : measure;
}
