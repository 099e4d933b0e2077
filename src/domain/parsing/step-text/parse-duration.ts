import { parse as parseIsoDuration, toSeconds } from 'iso8601-duration';

import { getTimeUnits } from '@domain/languages/word-values';
import { SECONDS_PER_HOUR, SECONDS_PER_MINUTE } from '@domain/measures/time-units';
import { cleanLine } from '@domain/text/clean-text';
import { matchPhrase } from '@domain/text/phrase-index';

import { readDuration } from './read-duration';
import { readDigits } from '../tokens/read-number';
import { createTokenLine, type TokenLine } from '../tokens/token-line';

const ISO_DATE_PART = /(?:\d{1,4}Y)?(?:\d{1,4}M)?(?:\d{1,4}W)?(?:\d{1,4}D)?/;
const ISO_TIME_PART = /T(?:\d{1,7}H)?(?:\d{1,7}M)?(?:\d{1,9}(?:[.,]\d+)?S)?/;
/** The durations that `parseIsoDuration` reads whole, except "P30M": its authors mean minutes, not months. */
const ISO_DURATION = new RegExp(`^P(?=T?\\d)(?!\\d+M$)${ISO_DATE_PART.source}(?:${ISO_TIME_PART.source})?$`);
/** The start of a malformed ISO duration, such as "P1H30M", "PTH20M", "PT15-20M" or "PT20 minutes". */
const ISO_PREFIX = /^P(?:0+[YMD])*T? ?H?(?=\d)/;
/** Fixes the length of a month, so that the result does not depend on the current date. */
const ISO_START_DATE = new Date(2001, 0, 1);

const CLOCK_TIME = /^(\d{1,3}):([0-5]\d)(?::([0-5]\d))?(?!\d)/;
const BOUND_SIGNS = new Set('<>±');

/** Reads "1:30" as hours and minutes, and "1:30 min" as minutes and seconds. */
function parseClockTime(field: string, { tokens }: TokenLine): number | null {
  const [clockText, first, second, third] = CLOCK_TIME.exec(field) ?? [];
  if (clockText === undefined) return null;
  const unitTokens = tokens.filter(({ start, key }) => start >= clockText.length && key !== '.');
  const unit = matchPhrase(unitTokens, 0, getTimeUnits());
  if ((unit?.endIndex ?? 0) < unitTokens.length) return null;

  return unit?.value.seconds === SECONDS_PER_MINUTE && third === undefined
    ? Number(first) * SECONDS_PER_MINUTE + Number(second)
    : Number(first) * SECONDS_PER_HOUR + Number(second) * SECONDS_PER_MINUTE + Number(third ?? 0);
}

/** Reads a number or a range without a unit, such as "~20", "20+", "20'" or "15-20". */
function parseBareMinutes(line: TokenLine): number | null {
  const lower = readDigits(line, BOUND_SIGNS.has(line.getKey(0)) ? 1 : line.skip(0, 'approximations', '.'));
  if (lower === null || !Number.isFinite(lower.value)) return null;
  const upperIndex = line.skip(lower.endIndex, '-', 'timeRangeWords');
  const { endIndex } = (upperIndex > lower.endIndex ? readDigits(line, upperIndex) : null) ?? lower;
  const isWholeField = line.skip(endIndex, "+'", "+'") === line.length;
  return isWholeField ? Math.round(lower.value * SECONDS_PER_MINUTE) : null;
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
  const fieldTokens = createTokenLine(plainField);
  return (
    parseClockTime(plainField, fieldTokens) ??
    parseBareMinutes(fieldTokens) ??
    fieldTokens.scanSpans(readDuration)[0]?.seconds ??
    null
  );
}

/** Returns the seconds of `text` if it is one duration with units and nothing else, such as "1 hr 5 min" or "5 Min.". */
export function parseWholeDuration(text: string): number | null {
  const duration = readDuration(createTokenLine(text), 0);
  const end = text.length - (text.endsWith('.') ? 1 : 0);
  return duration?.end === end && duration.maxSeconds === null ? duration.seconds : null;
}
