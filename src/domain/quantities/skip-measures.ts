import { NUMBER_PATTERN } from './parse-number';
import { readUnit } from './read-amount';
import { skipPattern } from './scan-text';

/** A number, a range or the sides of a rectangle, with the space or hyphen before the unit: "13-by-17-". */
const NUMBERS = new RegExp(`${NUMBER_PATTERN}(?:-? ?(?:[-–x×]|to|or|by)[- ]?${NUMBER_PATTERN}){0,2}(?:- ?| )?`, 'iy');
const LENGTH_UNIT =
  /(?:(?:inch(?:es)?|in|cm|mm|(?:centi|milli)met(?:er|re)s?)\b\.?|["”″])(?:[- ](?:thick|long|wide|round)\b)?/iy;
const MEASURE_SEPARATOR = / ?[-–/x×+] ?| (?:(?:plus|and|or|minus) )?/iy;
const MAX_MEASURE_COUNT = 6;

/** Returns the index after the length at `start`, such as "2-inch" or "3 x 5cm", or `start` if there is none. */
export function skipLength(text: string, start: number): number {
  const unitStart = skipPattern(NUMBERS, text, start);
  const end = skipPattern(LENGTH_UNIT, text, unitStart);
  return unitStart > start && end > unitStart ? end : start;
}

function skipMeasure(text: string, start: number): number {
  const unitStart = skipPattern(NUMBERS, text, start);
  if (unitStart === start) return start;
  const unitMatch = readUnit(text, unitStart);
  return unitMatch?.unit.dimension ? unitMatch.end : skipLength(text, start);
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
