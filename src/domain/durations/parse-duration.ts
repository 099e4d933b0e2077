import { parse as parseIsoDuration, toSeconds } from 'iso8601-duration';

import { NUMBER_PATTERN, parseNumber } from '@domain/quantities/parse-number';
import { cleanLine } from '@domain/text/clean-text';

import { findDurations } from './find-durations';
import { SECONDS_PER_HOUR, SECONDS_PER_MINUTE } from './time-units';

/** The durations that `parseIsoDuration` reads whole, except "P30M": its authors mean minutes, not months. */
const ISO_DURATION =
  /^P(?=T?\d)(?!\d+M$)(?:\d{1,4}Y)?(?:\d{1,4}M)?(?:\d{1,4}W)?(?:\d{1,4}D)?(?:T(?:\d{1,7}H)?(?:\d{1,7}M)?(?:\d{1,9}(?:[.,]\d+)?S)?)?$/;
/** The start of a malformed ISO duration, such as "P1H30M", "PTH20M", "PT15-20M" or "PT20 minutes". */
const ISO_PREFIX = /^P(?:0+[YMD])*T? ?H?(?=\d)/;
/** Fixes the length of a month, so that the result does not depend on the current date. */
const ISO_START_DATE = new Date(2001, 0, 1);

/** "1:30", "1:30:00" or "1:30 min". Groups: up to three numbers, and the unit if it is minutes. */
const CLOCK_TIME = /^(\d{1,3}):([0-5]\d)(?::([0-5]\d))? ?(?:(MIN[A-Z]*)|H[A-Z]*|STD|STUNDEN)?\.?$/;
/** A number or a range without a unit, such as "~20" or "15-20". Group 1 is the lower bound. */
const BARE_MINUTES = new RegExp(
  `^(?:[~≈<>±]|ABOUT|APPROX\\.?|CA\\.?)? ?(${NUMBER_PATTERN})(?: ?(?:[-–—]|TO) ?${NUMBER_PATTERN})? ?[+'’′]?$`,
);

/** Reads "1:30" as hours and minutes, and "1:30 min" as minutes and seconds. */
function parseClockTime(field: string): number | null {
  const [, first, second, third, minuteUnit] = CLOCK_TIME.exec(field) ?? [];
  if (first === undefined) return null;
  if (minuteUnit !== undefined && third === undefined) return Number(first) * SECONDS_PER_MINUTE + Number(second);
  return Number(first) * SECONDS_PER_HOUR + Number(second) * SECONDS_PER_MINUTE + Number(third ?? 0);
}

function parseBareMinutes(field: string): number | null {
  const [, minutesText] = BARE_MINUTES.exec(field) ?? [];
  const minutes = minutesText === undefined ? null : parseNumber(minutesText);
  return minutes === null ? null : Math.round(minutes * SECONDS_PER_MINUTE);
}

/** Returns a malformed ISO duration as plain text, such as "1H30" for "PT1H30", and any other `field` unchanged. */
function removeIsoDesignators(field: string): string {
  if (!ISO_PREFIX.test(field)) return field;
  return field
    .replace(ISO_PREFIX, '')
    .replace('DT', 'D')
    .replace(/([A-Z]{2})M$/, '$1');
}

/**
 * Returns the seconds of a prep, cook or total time field, or null if `text` holds no duration.
 * A number without a unit counts minutes. A range gives its lower bound, and several durations give the first.
 */
export function parseDurationField(text: string): number | null {
  const field = cleanLine(text).toUpperCase();
  if (ISO_DURATION.test(field)) return Math.round(toSeconds(parseIsoDuration(field), ISO_START_DATE));

  const plainField = removeIsoDesignators(field);
  return parseClockTime(plainField) ?? parseBareMinutes(plainField) ?? findDurations(plainField)[0]?.seconds ?? null;
}
