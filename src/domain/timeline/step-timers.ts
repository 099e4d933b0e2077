import omit from 'lodash/omit';

import { isInRange } from '@domain/errors/number-range';
import { MILLISECONDS_PER_SECOND, SECONDS_PER_MINUTE } from '@domain/measures/time-units';
import { RECIPE_LIMITS } from '@domain/recipes/recipe-limits';
import { getRecipeLocale } from '@domain/recipes/view/recipe-view';
import { getRemainingSeconds, type StoredTimer, type TimerRequest } from '@domain/timers/step-timer';
import { listTimerOffers } from '@domain/timers/timer-offers';

import type { TimelineRow, TimerEnds } from './build-timeline';
import { type EpochMinute, toEpochMinute } from './scheduling/epoch-minute';
import { changeDish, findDish, setStepRecord, type TimelineSession } from './timeline-session';

/** A timer that is cancelled within this time was started by mistake. */
const MAX_ACCIDENTAL_SECONDS = 60;

function getElapsedSeconds(timer: StoredTimer, time: number): number {
  return Math.max(0, timer.durationSeconds - getRemainingSeconds(timer, time));
}

/** A paused timer ends as if it were resumed at `time`, which is in milliseconds since the Unix epoch. */
export function getTimerEnds(timers: readonly StoredTimer[], time: number): TimerEnds {
  const timerEnds = new Map<string, EpochMinute>();
  for (const { stepId, state, endsAt, remainingSeconds } of timers) {
    if (stepId === null || state === 'finished') continue;
    const endTime = endsAt === null ? time + remainingSeconds * MILLISECONDS_PER_SECOND : Date.parse(endsAt);
    timerEnds.set(stepId, Math.max(toEpochMinute(endTime), timerEnds.get(stepId) ?? 0));
  }
  return timerEnds;
}

/** Records that the step of each of `timers` started with it. Returns `session` itself if every step has a record. */
export function recordTimerStarts(
  session: TimelineSession,
  timers: readonly StoredTimer[],
  time: number,
): TimelineSession {
  let changedSession = session;
  for (const timer of timers) {
    const { recipeId, stepId, state } = timer;
    const dish = findDish(changedSession, recipeId);
    if (dish === undefined || stepId === null || state === 'finished' || stepId in dish.stepRecords) continue;
    const elapsedSeconds = getElapsedSeconds(timer, time);
    const record = {
      startedAt: toEpochMinute(time - elapsedSeconds * MILLISECONDS_PER_SECOND),
      finishedAt: null,
      timerId: timer.id,
    };
    changedSession = changeDish(changedSession, dish.recipe.id, () => setStepRecord(dish, stepId, record));
  }
  return changedSession;
}

/** Undoes `recordTimerStarts` for a mistaken timer. Returns `session` itself if `cancelledTimers` have none. */
export function revertTimerStarts(
  session: TimelineSession,
  cancelledTimers: readonly StoredTimer[],
  time: number,
): TimelineSession {
  let changedSession = session;
  for (const timer of cancelledTimers) {
    const { id, recipeId, stepId, state } = timer;
    const dish = findDish(changedSession, recipeId);
    const isAccidentalStart = state !== 'finished' && getElapsedSeconds(timer, time) <= MAX_ACCIDENTAL_SECONDS;
    if (!isAccidentalStart || stepId === null || dish?.stepRecords[stepId]?.timerId !== id) continue;
    const stepRecords = omit(dish.stepRecords, stepId);
    changedSession = changeDish(changedSession, dish.recipe.id, () => ({ ...dish, stepRecords }));
  }
  return changedSession;
}

/**
 * Returns the timer that starts with `row`: the step's only one, at the cook's own length if there is one. A step has
 * none if its time starts after other work, or might end in the night.
 */
export function findStartingTimer({ dish: { recipe }, plan }: TimelineRow): TimerRequest | null {
  const [offer, ...otherOffers] = listTimerOffers(plan.step, getRecipeLocale(recipe).language);
  if (offer === undefined || otherOffers.length > 0) return null;
  if (plan.hasPreparation || plan.isOvernight || plan.isLongRest || plan.lengthSource === 'estimated') return null;
  const request = { ...offer, recipeId: recipe.id, stepId: plan.step.id };
  if (plan.lengthSource === 'stated') return request;
  const durationSeconds = plan.minutes * SECONDS_PER_MINUTE;
  return isInRange(durationSeconds, RECIPE_LIMITS.timerSeconds)
    ? { ...request, durationSeconds, extraSeconds: 0 }
    : null;
}
