import { SECONDS_PER_HOUR, SECONDS_PER_MINUTE } from '@domain/measures/time-units';
import { hasPhraseAt, matchPhrase, skipPhrase } from '@domain/text/phrase-index';
import { createTokenSpan, skipToken, type Token, type TokenSpan } from '@domain/text/tokenize';

import { followsPhrase } from './span-context';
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
interface Term {
  readonly seconds: number;
  readonly unitSeconds: number;
  readonly endIndex: number;
}

const MAX_ABBREVIATION_LENGTH = 3;
/** The only fraction of a minute in use is a half, so "3/4 minutes" and "20/25 minutes" are ranges. */
const SLASH_RANGE_BOUND = /^(?:[2-9]|\d{2,3})$/;

function skipHyphens(tokens: readonly Token[], index: number): number {
  return skipToken(tokens, skipToken(tokens, index, '-'), '-');
}

/** A point after an unabbreviated unit ends a sentence: "Bake for 1 hour. 10 minutes before the end…". */
function skipUnitPunctuation(tokens: readonly Token[], index: number): number {
  const isAbbreviation = (tokens[index - 1]?.text.length ?? 0) <= MAX_ABBREVIATION_LENGTH;
  return skipToken(tokens, isAbbreviation ? skipToken(tokens, index, '.') : index, ',');
}

/** Reads the unit after `count`, and an "and a half" after that. */
function readTerm({ tokens, lexicon }: TokenLine, count: NumberMatch | null): Term | null {
  if (count === null || !Number.isFinite(count.value)) return null;
  const { units, fillers, halfSuffixes, nonTimeSuffixes } = lexicon.times;
  const unit = matchPhrase(tokens, skipHyphens(tokens, skipPhrase(tokens, count.endIndex, fillers)), units);
  if (unit === null || (unit.value.requiresDigits && count.notation !== 'digits')) return null;
  if (hasPhraseAt(tokens, unit.endIndex, nonTimeSuffixes)) return null;

  const halfEndIndex = skipPhrase(tokens, unit.endIndex, halfSuffixes);
  const hasHalf =
    halfEndIndex > unit.endIndex &&
    !hasPhraseAt(tokens, halfEndIndex, nonTimeSuffixes) &&
    readUnit(tokens, halfEndIndex, lexicon)?.unit.kind !== 'volume';
  const unitSeconds = unit.value.seconds;
  return hasHalf
    ? { seconds: (count.value + 0.5) * unitSeconds, unitSeconds, endIndex: halfEndIndex }
    : { seconds: count.value * unitSeconds, unitSeconds, endIndex: unit.endIndex };
}

/** Reads the minutes of "1h30" and "1 hr 30.", which have no unit of their own. */
function readBareMinutes({ tokens, lexicon }: TokenLine, index: number): Term | null {
  const token = tokens[index];
  const nextKey = tokens[index + 1]?.key ?? '.';
  if (token === undefined || !/^[0-5]\d$/.test(token.key) || nextKey === '°') return null;
  const endsPhrase =
    '.,;)'.includes(nextKey) ||
    [lexicon.steps.settingPrepositions, lexicon.steps.sequenceWords, lexicon.measures.approximations].some((phrases) =>
      hasPhraseAt(tokens, index + 1, phrases),
    );
  if (!token.isAttached && !(endsPhrase && Number(token.key) % 5 === 0)) return null;
  return { seconds: Number(token.key) * SECONDS_PER_MINUTE, unitSeconds: SECONDS_PER_MINUTE, endIndex: index + 1 };
}

/** Returns `term` plus the terms of smaller units that follow it: "1 hr 15 min", "1 hour and 15 minutes". */
function addSmallerTerms(step: TokenLine, term: Term): Term {
  const { tokens, lexicon } = step;
  const index = skipPhrase(tokens, skipUnitPunctuation(tokens, term.endIndex), lexicon.times.termSeparators);
  const nextTerm =
    readTerm(step, readWrittenNumber(tokens, index, lexicon)) ??
    (term.unitSeconds === SECONDS_PER_HOUR ? readBareMinutes(step, term.endIndex) : null);
  if (nextTerm === null || Math.max(nextTerm.seconds, nextTerm.unitSeconds) >= term.unitSeconds) return term;
  const { seconds, endIndex } = addSmallerTerms(step, nextTerm);
  return { seconds: term.seconds + seconds, unitSeconds: term.unitSeconds, endIndex };
}

function readSum(step: TokenLine, count: NumberMatch | null): Term | null {
  const term = readTerm(step, count);
  return term && addSmallerTerms(step, term);
}

/** Reads the separator at `index` and the upper bound of the range that begins at `rangeStartIndex`. */
function readUpperBound(step: TokenLine, rangeStartIndex: number, index: number): Term | null {
  const { tokens, lexicon } = step;
  const { rangeSeparators, termSeparators } = lexicon.times;
  const limitIndex = skipToken(tokens, skipUnitPunctuation(tokens, index), '(');
  const limitEndIndex = skipPhrase(tokens, limitIndex, rangeSeparators);
  let boundIndex = skipHyphens(tokens, skipPhrase(tokens, skipHyphens(tokens, index), rangeSeparators));
  if (limitEndIndex > limitIndex && followsPhrase(step, limitEndIndex, lexicon.steps.limitWords)) {
    boundIndex = limitEndIndex;
  } else if (
    hasPhraseAt(tokens, index, termSeparators) &&
    followsPhrase(step, rangeStartIndex, lexicon.steps.rangeOpeners)
  ) {
    boundIndex = index + 1;
  }
  return boundIndex > index ? readSum(step, readWrittenNumber(tokens, boundIndex, lexicon)) : null;
}

function createDuration({ tokens }: TokenLine, startIndex: number, lower: Term, upper: Term | null): Duration {
  const isRange = upper !== null && upper.seconds > lower.seconds;
  return {
    seconds: Math.round(lower.seconds),
    maxSeconds: isRange ? Math.round(upper.seconds) : null,
    unitSeconds: lower.unitSeconds,
    ...createTokenSpan(tokens, startIndex, isRange ? upper.endIndex : lower.endIndex),
  };
}

/** Returns the range from `lowerCount`, in the unit of `upper`, to `upper`, or null if it does not ascend. */
function createSharedUnitRange(step: TokenLine, startIndex: number, lowerCount: number, upper: Term): Duration | null {
  const lower = { ...upper, seconds: lowerCount * upper.unitSeconds };
  const isLabel = followsPhrase(step, startIndex, step.lexicon.steps.labelWords);
  return lower.seconds < upper.seconds && !isLabel ? createDuration(step, startIndex, lower, upper) : null;
}

function readSlashRange(step: TokenLine, startIndex: number): Duration | null {
  const { tokens, lexicon } = step;
  const lowerText = tokens[startIndex]?.key ?? '';
  if (tokens[startIndex + 1]?.key !== '/' || !SLASH_RANGE_BOUND.test(lowerText)) return null;
  const upper = readTerm(step, readWrittenNumber(tokens, startIndex + 2, lexicon));
  if (upper === null || upper.unitSeconds >= SECONDS_PER_HOUR) return null;
  return createSharedUnitRange(step, startIndex, Number(lowerText), upper);
}

/** Returns the duration that starts at `startIndex`: "1½ hours", "20 to 25 minutes", "45 minutes to 1 hour". */
export function readDuration(step: TokenLine, startIndex: number): Duration | null {
  const count = readWrittenNumber(step.tokens, startIndex, step.lexicon);
  if (count === null) return null;
  const slashRange = readSlashRange(step, startIndex);
  if (slashRange !== null) return slashRange;

  const lower = readSum(step, count);
  const upper = readUpperBound(step, startIndex, (lower ?? count).endIndex);
  if (lower !== null) return createDuration(step, startIndex, lower, upper);
  return upper && createSharedUnitRange(step, startIndex, count.value, upper);
}
