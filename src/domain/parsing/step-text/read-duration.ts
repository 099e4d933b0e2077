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
function addSmallerTerms(step: TokenLine, term: TimeTerm | null): TimeTerm | null {
  if (term === null) return null;
  const index = step.skip(skipUnitPunctuation(step, term.endIndex), 'timeConjunctions');
  const nextTerm =
    readTerm(step, readWrittenNumber(step, index)) ??
    (term.unitSeconds === SECONDS_PER_HOUR ? readBareMinutes(step, term.endIndex) : null);
  const isSmaller = nextTerm !== null && Math.max(nextTerm.seconds, nextTerm.unitSeconds) < term.unitSeconds;
  const rest = isSmaller ? addSmallerTerms(step, nextTerm) : null;
  return rest === null ? term : { ...term, seconds: term.seconds + rest.seconds, endIndex: rest.endIndex };
}

/** Returns the index after the text at `index` that joins the bounds of the range that begins at `startIndex`. */
function skipRangeLink(step: TokenLine, startIndex: number, index: number): number {
  const limitIndex = step.skip(skipUnitPunctuation(step, index), '(');
  const limitEndIndex = step.skip(limitIndex, 'timeRangeWords');
  if (limitEndIndex > limitIndex && followsTerm(step, limitEndIndex, 'limitWords')) return limitEndIndex;
  const isBetween = step.hasAt(index, 'timeConjunctions') && followsTerm(step, startIndex, 'rangeOpeners');
  return isBetween ? index + 1 : step.skip(index, '-', '-', 'timeRangeWords', '-', '-');
}

/** Reads the 20 of "20/25 minutes". */
function readSlashBound(step: TokenLine, index: number): NumberMatch | null {
  if (!step.hasAt(index + 1, '/') || !SLASH_RANGE_BOUND.test(step.getKey(index))) return null;
  const value = Number(step.getKey(index));
  const upper = readTerm(step, readWrittenNumber(step, index + 2));
  const isRange = upper !== null && upper.unitSeconds < SECONDS_PER_HOUR && upper.seconds > value * upper.unitSeconds;
  return isRange ? { value, notation: 'digits', endIndex: index + 1 } : null;
}

/** Returns the duration that starts at `startIndex`: "1½ hours", "20 to 25 minutes", "45 minutes to 1 hour". */
export function readDuration(step: TokenLine, startIndex: number): Duration | null {
  const number = readWrittenNumber(step, startIndex);
  if (number === null) return null;
  const count = readSlashBound(step, startIndex) ?? number;
  const lower = addSmallerTerms(step, readTerm(step, count));
  const linkIndex = (lower ?? count).endIndex;
  const upperIndex = count === number ? skipRangeLink(step, startIndex, linkIndex) : linkIndex + 1;
  const upperCount = upperIndex > linkIndex ? readWrittenNumber(step, upperIndex) : null;
  const upper = addSmallerTerms(step, readTerm(step, upperCount));

  // A lower bound without a unit has that of `upper`, unless it is a label: "step 2 - 10 minutes".
  const first = lower ?? (upper === null || followsTerm(step, startIndex, 'labelWords') ? null : upper);
  if (first === null) return null;
  const seconds = Math.round(lower?.seconds ?? count.value * first.unitSeconds);
  const maxSeconds = upper !== null && Math.round(upper.seconds) > seconds ? Math.round(upper.seconds) : null;
  const last = maxSeconds === null ? lower : upper;
  return last && { seconds, maxSeconds, unitSeconds: first.unitSeconds, ...step.getSpan(startIndex, last.endIndex) };
}
