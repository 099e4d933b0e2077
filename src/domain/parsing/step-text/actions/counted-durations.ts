import { SECONDS_PER_DAY } from '@domain/measures/time-units';
import type { TokenLine } from '@domain/parsing/tokens/token-line';

import type { DurationSpan } from '../find-durations';
import { findClauseEnd, findContextStart, findSentenceStart, followsTerm } from '../span-context';
import { hasInstruction, hasMinimumTime, skipCondition } from './instruction-words';

export const MIN_SHELF_LIFE_SECONDS = 2 * SECONDS_PER_DAY;
/** The most tokens from one of `forecastWords` to its duration. */
const MAX_FORECAST_DISTANCE = 6;

export function describesWait(line: TokenLine): boolean {
  return hasInstruction(line, 'waitWords', 'unattendedWords', 'preheatWords');
}

/** Returns the index of the bracket that is open at `index`, or `index`. */
function findOpenBracket(sentence: TokenLine, index: number): number {
  const bracketIndex = findContextStart(index, (startIndex) => sentence.hasAt(startIndex, '()'));
  return sentence.hasAt(bracketIndex, '(') ? bracketIndex : index;
}

/** True for the second duration of "4 hours or 8 hours on low" and of "10 minutes (15 minutes if frozen)". */
export function isAlternativeDuration(sentence: TokenLine, durations: readonly DurationSpan[], index: number): boolean {
  const [previous, duration, next] = [durations[index - 1], durations[index], durations[index + 1]];
  if (previous === undefined || duration === undefined) return false;
  // The second duration of "20 minutes for rolls, 40 minutes for a loaf or 30 minutes for buns".
  if (duration.isAlternative || next?.isAlternative) return true;
  const bracketIndex = findOpenBracket(sentence, duration.startIndex);
  if (bracketIndex === duration.startIndex) return false;
  return !hasInstruction(sentence.slice(previous.endIndex, bracketIndex), 'labourWords', 'waitWords');
}

/** True in "(it can wait, but then reheat for 1 hour)". */
function isInOptionalRemark(sentence: TokenLine, { startIndex }: DurationSpan): boolean {
  return sentence.includes('optionalWords', findOpenBracket(sentence, startIndex), startIndex);
}

/** True for "save it for another day", and false for "leave it for another day". */
function isDayIdiom(line: TokenLine, duration: DurationSpan): boolean {
  if (duration.unitSeconds !== SECONDS_PER_DAY || !line.isWord(duration.startIndex)) return false;
  return !describesWait(line.slice(findSentenceStart(line, duration), findClauseEnd(line, duration)));
}

/** True for "freeze for a month". */
function isShelfLife(sentence: TokenLine, { seconds }: DurationSpan): boolean {
  return seconds >= MIN_SHELF_LIFE_SECONDS && sentence.includes('preservingWords') && !hasMinimumTime(sentence);
}

/** True for "up to 2 days" and "turning after 10 minutes", and false for "it may take up to 2 days". */
function isLimitOrMoment(sentence: TokenLine, { startIndex, endIndex }: DurationSpan): boolean {
  return followsTerm(sentence, startIndex, 'limitWords', 'nonWaitPrefixes')
    ? !sentence.includes('forecastWords', startIndex - MAX_FORECAST_DISTANCE, startIndex)
    : sentence.hasAt(endIndex, 'nonWaitSuffixes');
}

/** Returns whether `duration` counts towards the length of its step. */
export function addsTime(sentence: TokenLine, duration: DurationSpan): boolean {
  const isInstructed = duration.role === 'wait' && duration.startIndex >= skipCondition(sentence);
  const exceptions = [isShelfLife, isDayIdiom, isInOptionalRemark, isLimitOrMoment];
  return isInstructed && !exceptions.some((isException) => isException(sentence, duration));
}
