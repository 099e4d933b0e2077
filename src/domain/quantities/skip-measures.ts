import { skipPattern } from '@domain/text/scan-text';
import { createWordSet } from '@domain/text/word-lists';

import { NUMBER_PATTERN } from './parse-number';
import { readUnit } from './read-amount';

/** A number, a range or the sides of a rectangle, with the space or hyphen before the unit: "13-by-17-". */
const NUMBERS = new RegExp(`${NUMBER_PATTERN}(?:-? ?(?:[-–x×]|to|or|by)[- ]?${NUMBER_PATTERN}){0,2}(?:- ?| )?`, 'iy');
export const LENGTH_WORDS = createWordSet(`
  in inch inches cm centimetre centimetres centimeter centimeters mm millimetre millimetres millimeter millimeters
`);
const LENGTH_UNIT = new RegExp(
  `(?:(?:${[...LENGTH_WORDS].join('|')})\\b\\.?|["”″])(?:[- ](?:thick|long|wide|round)\\b)?`,
  'iy',
);
/** The text between two measures of one amount, as in "500g/1lb 2oz" and "1 cup plus 1 tbsp". */
const MEASURE_SEPARATOR = / ?[-–/x×+] ?| (?:(?:plus|and|or|minus) )?/iy;
const MULTIPLICATION_SIGN = /[x×]/i;
const SIZE_PREFIX = /(?:[x×] ?)?\(?/iy;
const MAX_MEASURE_COUNT = 6;

function skipLengthUnit(text: string, numberStart: number, unitStart: number): number {
  const end = skipPattern(LENGTH_UNIT, text, unitStart);
  return end > unitStart ? end : numberStart;
}

/** Returns the index after the length at `start`, such as "2-inch" or "3 x 5cm", or `start` if there is none. */
export function skipLength(text: string, start: number): number {
  const unitStart = skipPattern(NUMBERS, text, start);
  return unitStart === start ? start : skipLengthUnit(text, start, unitStart);
}

function skipMeasure(text: string, start: number): number {
  const unitStart = skipPattern(NUMBERS, text, start);
  if (unitStart === start) return start;
  const unitMatch = readUnit(text, unitStart);
  if (!unitMatch?.unit.dimension) return skipLengthUnit(text, start, unitStart);
  // Only a length has sides. "2 x 400g" is a count and a weight.
  return MULTIPLICATION_SIGN.test(text.slice(start, unitStart)) ? start : unitMatch.end;
}

/**
 * Returns the index after the run of weights, volumes and lengths at `start`, such as "15-ounce" or "500g/1lb 2oz",
 * or `start` if there is none.
 */
export function skipMeasures(text: string, start: number): number {
  let end = start;
  let measureStart = start;
  for (let count = 0; count < MAX_MEASURE_COUNT; count++) {
    const measureEnd = skipMeasure(text, measureStart);
    if (measureEnd === measureStart) break;
    end = measureEnd;
    measureStart = skipPattern(MEASURE_SEPARATOR, text, end);
  }
  return end;
}

/** Returns the index after the "x " or "(" that may introduce a size at the start of `text`. */
export function skipSizePrefix(text: string): number {
  return skipPattern(SIZE_PREFIX, text, 0);
}
