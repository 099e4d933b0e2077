import { getTimeUnits } from '@domain/languages/word-values';
import { SECONDS_PER_HOUR, SECONDS_PER_MINUTE } from '@domain/measures/time-units';
import { matchPhrase } from '@domain/text/phrase-index';
import type { TokenSpan } from '@domain/text/tokenize';

import { followsTerm } from './span-context';
import { type NumberMatch, readWrittenNumber } from '../tokens/read-number';
import { readUnit } from '../tokens/read-unit';
import type { TokenLine } from '../tokens/token-line';

export interface Duration extends TokenSpan {
  /** A whole number. For a range, its lower bound. */
  readonly seconds: number;
  /** The upper bound of a range, otherwise null. */
  readonly maxSeconds: number | null;
  /** The seconds in the first unit that the duration is written with. */
  readonly unitSeconds: number;
}

/** A number with a time unit, or a sum of such. */
interface TimeTerm {
  readonly seconds: number;
  readonly unitSeconds: number;
  readonly endIndex: number;
}

const MAX_ABBREVIATION_LENGTH = 3;
/** The only fraction of a minute in use is a half, so "3/4 minutes" and "20/25 minutes" are ranges. */
const SLASH_RANGE_BOUND = /^(?:[2-9]|\d{2,3})$/;

/** A point after an unabbreviated unit ends a sentence: "Bake for 1 hour. 10 minutes before the end…". */
function skipUnitPunctuation(step: TokenLine, index: number): number {
  const isAbbreviation = step.getKey(index - 1).length <= MAX_ABBREVIATION_LENGTH;
  return isAbbreviation ? step.skip(index, '.', ',') : step.skip(index, ',');
}

/** The Austrian "10 dag" is a weight, and the Dutch "1 dag" a day. */
function isOwnWeightUnit(step: TokenLine, index: number): boolean {
  const unit = readUnit(step, index)?.unit;
  return unit?.kind === 'mass' && unit.key in step.lexicon.words.units;
}

/** Reads the unit after `count`, and an "and a half" after that. */
function readTerm(step: TokenLine, count: NumberMatch | null): TimeTerm | null {
  if (count === null || !Number.isFinite(count.value)) return null;
  const unit = matchPhrase(step.tokens, step.skip(count.endIndex, 'timeFillers', '-', '-'), getTimeUnits());
  if (unit === null || (unit.value.requiresDigits && count.notation !== 'digits')) return null;
  if (step.hasAt(unit.endIndex, 'nonTimeSuffixes') || isOwnWeightUnit(step, count.endIndex)) return null;

  const halfEndIndex = step.skip(unit.endIndex, 'halfSuffixes');
  const hasHalf =
    halfEndIndex > unit.endIndex &&
    !step.hasAt(halfEndIndex, 'nonTimeSuffixes') &&
    readUnit(step, halfEndIndex)?.unit.kind !== 'volume';
  const unitSeconds = unit.value.seconds;
  return hasHalf
    ? { seconds: (count.value + 0.5) * unitSeconds, unitSeconds, endIndex: halfEndIndex }
    : { seconds: count.value * unitSeconds, unitSeconds, endIndex: unit.endIndex };
}

/** Reads the minutes of "1h30" and "1 hr 30.", which have no unit of their own. */
function readBareMinutes(step: TokenLine, index: number): TimeTerm | null {
  const endIndex = index + 1;
  if (!/^[0-5]\d$/.test(step.getKey(index)) || step.getKey(endIndex) === '°') return null;
  const minutes = Number(step.getKey(index));
  const endsPhrase =
    endIndex === step.length || step.hasAt(endIndex, '.,;)', 'settingPrepositions', 'sequenceWords', 'approximations');
  if (!step.isAttached(index) && !(endsPhrase && minutes % 5 === 0)) return null;
  return { seconds: minutes * SECONDS_PER_MINUTE, unitSeconds: SECONDS_PER_MINUTE, endIndex };
}

/** Returns `term` plus the terms of smaller units that follow it: "1 hr 15 min", "1 hour and 15 minutes". */
function addSmallerTerms(step: TokenLine, term: TimeTerm): TimeTerm {
  const index = step.skip(skipUnitPunctuation(step, term.endIndex), 'timeConjunctions');
  const nextTerm =
    readTerm(step, readWrittenNumber(step, index)) ??
    (term.unitSeconds === SECONDS_PER_HOUR ? readBareMinutes(step, term.endIndex) : null);
  if (nextTerm === null || Math.max(nextTerm.seconds, nextTerm.unitSeconds) >= term.unitSeconds) return term;
  const { seconds, endIndex } = addSmallerTerms(step, nextTerm);
  return { seconds: term.seconds + seconds, unitSeconds: term.unitSeconds, endIndex };
}

function readSum(step: TokenLine, count: NumberMatch | null): TimeTerm | null {
  const term = readTerm(step, count);
  return term && addSmallerTerms(step, term);
}

/** Returns the index after the text at `index` that joins the bounds of the range that begins at `startIndex`. */
function skipRangeLink(step: TokenLine, startIndex: number, index: number): number {
  const limitIndex = step.skip(skipUnitPunctuation(step, index), '(');
  const limitEndIndex = step.skip(limitIndex, 'timeRangeWords');
  if (limitEndIndex > limitIndex && followsTerm(step, limitEndIndex, 'limitWords')) return limitEndIndex;
  const isBetween = step.hasAt(index, 'timeConjunctions') && followsTerm(step, startIndex, 'rangeOpeners');
  return isBetween ? index + 1 : step.skip(index, '-', '-', 'timeRangeWords', '-', '-');
}

function createDuration(step: TokenLine, startIndex: number, lower: TimeTerm, upper: TimeTerm | null): Duration {
  const isRange = upper !== null && upper.seconds > lower.seconds;
  return {
    seconds: Math.round(lower.seconds),
    maxSeconds: isRange ? Math.round(upper.seconds) : null,
    unitSeconds: lower.unitSeconds,
    ...step.getSpan(startIndex, isRange ? upper.endIndex : lower.endIndex),
  };
}

/** Returns the range from `count`, in the unit of `upper`, to `upper`, or null if it does not ascend. */
function createSharedUnitRange(step: TokenLine, startIndex: number, count: number, upper: TimeTerm): Duration | null {
  const lower = { ...upper, seconds: count * upper.unitSeconds };
  const isLabel = followsTerm(step, startIndex, 'labelWords');
  return lower.seconds < upper.seconds && !isLabel ? createDuration(step, startIndex, lower, upper) : null;
}

function readSlashRange(step: TokenLine, startIndex: number): Duration | null {
  const lowerText = step.getKey(startIndex);
  if (!step.hasAt(startIndex + 1, '/') || !SLASH_RANGE_BOUND.test(lowerText)) return null;
  const upper = readTerm(step, readWrittenNumber(step, startIndex + 2));
  if (upper === null || upper.unitSeconds >= SECONDS_PER_HOUR) return null;
  return createSharedUnitRange(step, startIndex, Number(lowerText), upper);
}

/** Returns the duration that starts at `startIndex`: "1½ hours", "20 to 25 minutes", "45 minutes to 1 hour". */
export function readDuration(step: TokenLine, startIndex: number): Duration | null {
  const count = readWrittenNumber(step, startIndex);
  if (count === null) return null;
  const slashRange = readSlashRange(step, startIndex);
  if (slashRange !== null) return slashRange;

  const lower = readSum(step, count);
  const linkIndex = (lower ?? count).endIndex;
  const upperIndex = skipRangeLink(step, startIndex, linkIndex);
  const upper = upperIndex > linkIndex ? readSum(step, readWrittenNumber(step, upperIndex)) : null;
  if (lower !== null) return createDuration(step, startIndex, lower, upper);
  return upper && createSharedUnitRange(step, startIndex, count.value, upper);
}
