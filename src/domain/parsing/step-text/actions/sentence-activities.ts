import type { Term } from '@domain/languages/word-lists';
import { SECONDS_PER_HOUR, SECONDS_PER_MINUTE } from '@domain/measures/time-units';
import type { TokenLine } from '@domain/parsing/tokens/token-line';

import { type DurationSpan, findDurationSpans } from '../find-durations';
import { findClauseEnd, followsTerm } from '../span-context';
import { addsTime, describesWait, isAlternativeDuration, MIN_SHELF_LIFE_SECONDS } from './counted-durations';
import { findMainInstructionIndex, getMainClause, hasInstruction, skipCondition } from './instruction-words';

/** A stretch of a step. Only `work` needs the cook. An `openWait` has no time and may take hours: "braise until tender". */
export interface Activity {
  readonly kind: 'work' | 'wait' | 'openWait' | 'preheat' | 'overnight';
  readonly seconds: number;
  /** False if `seconds` is an estimate. */
  readonly isStated: boolean;
  /** True for an estimate of cooling, chilling or rising, which a recipe's total time usually leaves out. */
  readonly isRest?: boolean;
}

const TYPICAL_SECONDS = {
  word: 5,
  labour: 3 * SECONDS_PER_MINUTE,
  preheat: 10 * SECONDS_PER_MINUTE,
  briefWait: 3 * SECONDS_PER_MINUTE,
  shortWait: 10 * SECONDS_PER_MINUTE,
  shortRest: 20 * SECONDS_PER_MINUTE,
  longWait: 30 * SECONDS_PER_MINUTE,
  longRest: 45 * SECONDS_PER_MINUTE,
  severalHours: 3 * SECONDS_PER_HOUR,
  overnight: 8 * SECONDS_PER_HOUR,
};
/** A longer duration is a wait, unless its clause has one of `continuousWords`. */
const MAX_WORK_SECONDS = 15 * SECONDS_PER_MINUTE;

/** True for "cover and refrigerate", where nothing follows that says for how long. */
function isHolding(sentence: TokenLine): boolean {
  return sentence.hasBefore(sentence.tokens.findLastIndex(({ kind }) => kind === 'word') + 1, 'holdingWords');
}

function estimateWait(sentence: TokenLine, isRest: boolean): Pick<Activity, 'kind' | 'seconds'> {
  if (hasInstruction(sentence, 'severalHoursWords')) return { kind: 'wait', seconds: TYPICAL_SECONDS.severalHours };
  if (sentence.includes('brevityWords')) return { kind: 'wait', seconds: TYPICAL_SECONDS.briefWait };
  if (hasInstruction(sentence, 'longWaitWords') && !isHolding(sentence))
    return { kind: 'openWait', seconds: isRest ? TYPICAL_SECONDS.longRest : TYPICAL_SECONDS.longWait };
  if (hasInstruction(sentence, 'fullCoolingWords')) return { kind: 'wait', seconds: TYPICAL_SECONDS.longWait };
  return { kind: 'wait', seconds: isRest ? TYPICAL_SECONDS.shortRest : TYPICAL_SECONDS.shortWait };
}

function estimateActivity(sentence: TokenLine): Activity {
  const instructs = (term: Term): boolean => hasInstruction(sentence, term);
  if (instructs('preheatWords')) return { kind: 'preheat', seconds: TYPICAL_SECONDS.preheat, isStated: false };
  if (instructs('waitWords') || (instructs('severalHoursWords') && describesWait(sentence))) {
    const isRest = instructs('restingWords');
    return { ...estimateWait(sentence, isRest), isStated: false, isRest };
  }
  const wordCount = sentence.tokens.filter(({ kind }) => kind === 'word').length;
  const labourSeconds = instructs('labourWords') ? TYPICAL_SECONDS.labour : 0;
  return { kind: 'work', seconds: wordCount * TYPICAL_SECONDS.word + labourSeconds, isStated: false };
}

function getActivityKind(clause: TokenLine, duration: DurationSpan): Activity['kind'] {
  if (describesWait(clause)) return 'wait';
  const isShort = (duration.maxSeconds ?? duration.seconds) <= MAX_WORK_SECONDS;
  return isShort || hasInstruction(clause, 'continuousWords') ? 'work' : 'wait';
}

function readStatedActivities(sentence: TokenLine, durations: readonly DurationSpan[]): Activity[] {
  let activities: Activity[] = [];
  durations.forEach((duration, index) => {
    const clause = sentence.slice(durations[index - 1]?.endIndex ?? 0, findClauseEnd(sentence, duration));
    const seconds = duration.seconds * (duration.isPerSide ? 2 : 1);
    const activity = { kind: getActivityKind(clause, duration), seconds, isStated: true };
    const isTotal = sentence.hasAt(duration.endIndex, 'totals') || followsTerm(sentence, duration.startIndex, 'totals');
    if (isTotal) activities = [activity];
    else if (!isAlternativeDuration(sentence, durations, index)) activities.push(activity);
  });
  return activities;
}

/** "2 hours or overnight" is not overnight, because the first alternative counts. */
function isOvernight(sentence: TokenLine, durations: readonly DurationSpan[]): boolean {
  const endIndex = durations.find(({ seconds }) => seconds > MAX_WORK_SECONDS)?.startIndex;
  const index = findMainInstructionIndex(sentence.slice(0, endIndex), 'overnightWords');
  if (index === undefined) return false;
  const previousEndIndex = durations.findLast((duration) => duration.endIndex <= index)?.endIndex ?? index;
  return !sentence.includes('alternativeWords', previousEndIndex, index);
}

/** Returns the estimate for a "then carve", a "before carving" or an "and let cool" from `minIndex` on. */
function readFollowUp(sentence: TokenLine, minIndex = 1): Activity[] {
  const index = sentence.indexOf('followUpOpeners', minIndex);
  if (index === -1) return [];
  const verbIndex = sentence.skipBack(sentence.skip(index, 'followUpOpeners'), 'causativeVerbs');
  return [estimateActivity(getMainClause(sentence.slice(verbIndex)))];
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
  const mainIndex = skipCondition(sentence);
  if (spans.some(({ seconds, startIndex }) => seconds >= MIN_SHELF_LIFE_SECONDS && startIndex >= mainIndex)) return [];
  const mainClause = getMainClause(sentence);
  const estimate = estimateActivity(mainClause);
  if (estimate.kind === 'work') return [estimate];
  // The estimate already covers every wait of the sentence.
  return [estimate, ...readFollowUp(mainClause).filter(({ kind }) => kind === 'work')];
}
