import sumBy from 'lodash/sumBy';

import { SECONDS_PER_DAY, SECONDS_PER_HOUR, SECONDS_PER_MINUTE } from '@domain/measures/time-units';
import { listKeys, sliceLine, type TokenLine } from '@domain/parsing/tokens/token-line';
import { hasPhraseAt, hasPhraseBefore, hasPhraseBetween, skipPhrase } from '@domain/text/phrase-index';

import { type DurationSpan, findDurationSpans } from '../find-durations';
import {
  hasMinimumTime,
  findMainInstructionIndex,
  getMainClause,
  hasInstruction,
  skipCondition,
} from './instruction-words';
import { readDuration } from '../read-duration';
import { findSentenceStart, followsPhrase, isListSeparator, MAX_CONTEXT_TOKEN_COUNT } from '../span-context';

/** A stretch of a step. Only `work` needs the cook. An `openWait` has no time and may take hours: "braise until tender". */
export interface Activity {
  readonly kind: 'work' | 'wait' | 'openWait' | 'preheat' | 'overnight';
  readonly seconds: number;
  /** False if `seconds` is an estimate. */
  readonly isStated: boolean;
}

const TYPICAL_SECONDS = {
  word: 5,
  labour: 3 * SECONDS_PER_MINUTE,
  preheat: 10 * SECONDS_PER_MINUTE,
  briefWait: 3 * SECONDS_PER_MINUTE,
  shortWait: 10 * SECONDS_PER_MINUTE,
  mediumWait: 20 * SECONDS_PER_MINUTE,
  longWait: 30 * SECONDS_PER_MINUTE,
  severalHours: 3 * SECONDS_PER_HOUR,
  overnight: 8 * SECONDS_PER_HOUR,
};
const MIN_SHELF_LIFE_SECONDS = 2 * SECONDS_PER_DAY;
/** A longer duration is a wait, unless its clause has one of `continuousWords`. */
const MAX_WORK_SECONDS = 15 * SECONDS_PER_MINUTE;
/** The most tokens from one of `forecastWords` to its duration. */
const MAX_FORECAST_DISTANCE = 6;

export function sumActivitySeconds(activities: readonly Activity[], isStated: boolean): number {
  return sumBy(activities, (activity) => (activity.isStated === isStated ? activity.seconds : 0));
}

/** True for "cover and refrigerate", where nothing follows that says for how long. */
function isHolding({ tokens, lexicon }: TokenLine): boolean {
  const endIndex = tokens.findLastIndex(({ kind }) => kind === 'word') + 1;
  return hasPhraseBefore(tokens, endIndex, lexicon.timing.holdingWords);
}

function describesWait(line: TokenLine): boolean {
  const { shortWaitWords, longWaitWords, unattendedWords, preheatWords } = line.lexicon.timing;
  return hasInstruction(line, shortWaitWords, longWaitWords, unattendedWords, preheatWords);
}

function estimateActivity(sentence: TokenLine): Activity {
  const { preheatWords, longWaitWords, mediumWaitWords, shortWaitWords, brevityWords, labourWords, severalHoursWords } =
    sentence.lexicon.timing;
  const createActivity = (kind: Activity['kind'], seconds: number): Activity => ({ kind, seconds, isStated: false });
  if (hasInstruction(sentence, preheatWords)) return createActivity('preheat', TYPICAL_SECONDS.preheat);
  if (hasInstruction(sentence, severalHoursWords) && describesWait(sentence))
    return createActivity('wait', TYPICAL_SECONDS.severalHours);
  if (hasInstruction(sentence, longWaitWords, shortWaitWords)) {
    if (hasPhraseBetween(sentence.tokens, 0, sentence.tokens.length, brevityWords))
      return createActivity('wait', TYPICAL_SECONDS.briefWait);
    if (hasInstruction(sentence, longWaitWords) && !isHolding(sentence))
      return createActivity('openWait', TYPICAL_SECONDS.longWait);
    const isMedium = hasInstruction(sentence, mediumWaitWords);
    return createActivity('wait', isMedium ? TYPICAL_SECONDS.mediumWait : TYPICAL_SECONDS.shortWait);
  }

  const wordCount = sentence.tokens.filter(({ kind }) => kind === 'word').length;
  const labourSeconds = hasInstruction(sentence, labourWords) ? TYPICAL_SECONDS.labour : 0;
  return createActivity('work', wordCount * TYPICAL_SECONDS.word + labourSeconds);
}

/** Returns the index of the comma, "and" or "or" after `duration`. German and Dutch put the verb before it. */
function findClauseEnd(sentence: TokenLine, duration: DurationSpan): number {
  const maxIndex = Math.min(sentence.tokens.length, duration.endIndex + MAX_CONTEXT_TOKEN_COUNT);
  let index = duration.endIndex;
  while (index < maxIndex && !isListSeparator(sentence, index)) index++;
  return index;
}

function getActivityKind(clause: TokenLine, duration: DurationSpan): Activity['kind'] {
  if (describesWait(clause)) return 'wait';
  const isShort = (duration.maxSeconds ?? duration.seconds) <= MAX_WORK_SECONDS;
  return isShort || hasInstruction(clause, clause.lexicon.timing.continuousWords) ? 'work' : 'wait';
}

function isTotal(sentence: TokenLine, { startIndex, endIndex }: DurationSpan): boolean {
  const { totalWords } = sentence.lexicon.timing;
  return hasPhraseAt(sentence.tokens, endIndex, totalWords) || followsPhrase(sentence, startIndex, totalWords);
}

/** Returns the index of the bracket that is open at `index`, or null. */
function findOpenBracket(sentence: TokenLine, index: number): number | null {
  const minIndex = Math.max(0, index - MAX_CONTEXT_TOKEN_COUNT);
  const keys = listKeys(sentence, minIndex, index);
  return keys.lastIndexOf('(') > keys.lastIndexOf(')') ? minIndex + keys.lastIndexOf('(') : null;
}

/** True for the second duration of "4 hours or 8 hours on low" and of "10 minutes (15 minutes if frozen)". */
function isAlternative(sentence: TokenLine, duration: DurationSpan, previous: DurationSpan | undefined): boolean {
  if (previous === undefined) return false;
  const { labourWords, shortWaitWords, longWaitWords } = sentence.lexicon.timing;
  const bracketIndex = findOpenBracket(sentence, duration.startIndex);
  const isRemark =
    bracketIndex !== null &&
    !hasInstruction(sliceLine(sentence, previous.endIndex, bracketIndex), labourWords, shortWaitWords, longWaitWords);
  return duration.isAlternative || isRemark;
}

/** True in "(it can wait, but then reheat for 1 hour)". */
function isInOptionalRemark(sentence: TokenLine, index: number): boolean {
  const bracketIndex = findOpenBracket(sentence, index);
  return (
    bracketIndex !== null &&
    hasPhraseBetween(sentence.tokens, bracketIndex, index, sentence.lexicon.timing.optionalWords)
  );
}

/** True for "save it for another day", and false for "leave it for another day". */
function isDayIdiom(line: TokenLine, duration: DurationSpan): boolean {
  return (
    duration.unitSeconds === SECONDS_PER_DAY &&
    line.tokens[duration.startIndex]?.kind === 'word' &&
    !describesWait(sliceLine(line, findSentenceStart(line, duration), findClauseEnd(line, duration)))
  );
}

/** True for "freeze for a month". */
function isShelfLife(sentence: TokenLine, { seconds }: DurationSpan): boolean {
  const { tokens, lexicon } = sentence;
  return (
    seconds >= MIN_SHELF_LIFE_SECONDS &&
    hasPhraseBetween(tokens, 0, tokens.length, lexicon.timing.preservingWords) &&
    !hasMinimumTime(sentence)
  );
}

/** True for "up to 2 days" and "turning after 10 minutes", and false for "it may take up to 2 days". */
function isLimitOrMoment(sentence: TokenLine, { startIndex, endIndex }: DurationSpan): boolean {
  const { timing, steps } = sentence.lexicon;
  const hasPrefix =
    followsPhrase(sentence, startIndex, steps.limitWords) ||
    followsPhrase(sentence, startIndex, timing.nonWaitPrefixes);
  return hasPrefix
    ? !hasPhraseBetween(
        sentence.tokens,
        Math.max(0, startIndex - MAX_FORECAST_DISTANCE),
        startIndex,
        timing.forecastWords,
      )
    : hasPhraseAt(sentence.tokens, endIndex, timing.nonWaitSuffixes);
}

export function addsTime(sentence: TokenLine, duration: DurationSpan): boolean {
  return (
    duration.role === 'wait' &&
    duration.startIndex >= skipCondition(sentence) &&
    !isShelfLife(sentence, duration) &&
    !isDayIdiom(sentence, duration) &&
    !isInOptionalRemark(sentence, duration.startIndex) &&
    !isLimitOrMoment(sentence, duration)
  );
}

function readStatedActivities(sentence: TokenLine, durations: readonly DurationSpan[]): Activity[] {
  let activities: Activity[] = [];
  durations.forEach((duration, index) => {
    const previous = durations[index - 1];
    // The second duration of "20 minutes for rolls, 40 minutes for a loaf or 30 minutes for buns".
    const isInList =
      index > 0 &&
      sentence.tokens[duration.startIndex - 1]?.key === ',' &&
      durations[index + 1]?.isAlternative === true;
    const clause = sliceLine(sentence, previous?.endIndex ?? 0, findClauseEnd(sentence, duration));
    const seconds = duration.seconds * (duration.isPerSide && !isTotal(sentence, duration) ? 2 : 1);
    const activity = { kind: getActivityKind(clause, duration), seconds, isStated: true };
    if (isTotal(sentence, duration) && seconds >= sumBy(activities, 'seconds')) activities = [activity];
    else if (!isInList && !isAlternative(sentence, duration, previous)) activities.push(activity);
  });
  return activities;
}

/** "2 hours or overnight" is not overnight, because the first alternative counts. */
function isOvernight(sentence: TokenLine, durations: readonly DurationSpan[]): boolean {
  const { tokens, lexicon } = sentence;
  const endIndex = durations.find(({ seconds }) => seconds > MAX_WORK_SECONDS)?.startIndex ?? tokens.length;
  const index = findMainInstructionIndex(sliceLine(sentence, 0, endIndex), lexicon.timing.overnightWords);
  if (index === undefined || followsPhrase(sentence, index, lexicon.steps.limitWords)) return false;
  const previousEndIndex = durations.findLast((duration) => duration.endIndex <= index)?.endIndex ?? index;
  return !hasPhraseBetween(tokens, previousEndIndex, index, lexicon.measures.alternativeWords);
}

/** Returns the work, or the wait of several hours, of a "then carve" or a "before carving" from `minIndex` on. */
function readFollowUp(sentence: TokenLine, minIndex = 1): Activity[] {
  const { tokens, lexicon } = sentence;
  for (let index = minIndex; index < tokens.length; index++) {
    const clauseIndex = skipPhrase(tokens, index, lexicon.timing.followUpOpeners);
    if (clauseIndex === index) continue;
    const activity = estimateActivity(getMainClause(sliceLine(sentence, clauseIndex)));
    return activity.kind === 'work' || activity.seconds >= TYPICAL_SECONDS.severalHours ? [activity] : [];
  }
  return [];
}

/** Returns an activity for each time that `sentence` adds, or one estimate if it adds none, and the work after them. */
export function readActivities(sentence: TokenLine): Activity[] {
  const spans = findDurationSpans(sentence);
  const durations = spans.filter((duration) => addsTime(sentence, duration));
  const activities = readStatedActivities(sentence, durations);
  if (isOvernight(sentence, durations)) {
    const seconds = activities.find((activity) => activity.seconds >= SECONDS_PER_HOUR)?.seconds;
    return [{ kind: 'overnight', seconds: seconds ?? TYPICAL_SECONDS.overnight, isStated: true }];
  }
  if (activities.length > 0) return [...activities, ...readFollowUp(sentence, durations.at(-1)?.endIndex)];
  // "Refrigerate for up to a week" is no wait.
  const isStorageAdvice = spans.some(
    ({ seconds, startIndex }) => seconds >= MIN_SHELF_LIFE_SECONDS && startIndex >= skipCondition(sentence),
  );
  if (isStorageAdvice) return [];
  const mainClause = getMainClause(sentence);
  const estimate = estimateActivity(mainClause);
  if (estimate.kind === 'work') return [estimate];
  // The estimate already covers every wait of the sentence.
  return [estimate, ...readFollowUp(mainClause).filter(({ kind }) => kind === 'work')];
}

/** Returns the seconds of an opening "After 2 hours", or 0. */
export function readElapsedSeconds(sentence: TokenLine): number {
  const { tokens, lexicon } = sentence;
  const openerEndIndex = skipPhrase(tokens, 0, lexicon.timing.elapsedOpeners);
  if (openerEndIndex === 0) return 0;
  return readDuration(sentence, skipPhrase(tokens, openerEndIndex, lexicon.measures.approximations))?.seconds ?? 0;
}
