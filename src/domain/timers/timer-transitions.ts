import { MILLISECONDS_PER_SECOND } from '@domain/durations/time-units';
import { TimerLimitError } from '@domain/errors/errors';
import { assertInRange } from '@domain/errors/limit-assertions';
import type { IdGenerator } from '@domain/ids/id-generator';
import { RECIPE_LIMITS } from '@domain/recipes/recipe-limits';

import { getEndTime, getRemainingSeconds, MAX_TIMER_COUNT, type StoredTimer, type TimerRequest } from './step-timer';

const EXTENSION_SECONDS = 60;

type Countdown = Pick<StoredTimer, 'state' | 'endsAt' | 'remainingSeconds'>;

function createCountdown(remainingSeconds: number, now: number): Countdown {
  const endsAt = new Date(now + Math.round(remainingSeconds * MILLISECONDS_PER_SECOND)).toISOString();
  return { state: 'running', endsAt, remainingSeconds: Math.ceil(remainingSeconds) };
}

export function finishTimerIfDue<Timer extends StoredTimer>(timer: Timer, now: number): Timer {
  if (timer.state !== 'running' || getEndTime(timer) > now) return timer;
  return { ...timer, state: 'finished', remainingSeconds: 0 };
}

export function pauseTimer(timer: StoredTimer, now: number): StoredTimer {
  const remainingSeconds = getRemainingSeconds(timer, now);
  return remainingSeconds === 0 ? timer : { ...timer, state: 'paused', endsAt: null, remainingSeconds };
}

export function resumeTimer(timer: StoredTimer, now: number): StoredTimer {
  return timer.state === 'paused' ? { ...timer, ...createCountdown(timer.remainingSeconds, now) } : timer;
}

/** Adds one minute. A paused timer stays paused, and a finished timer runs again from `now`. */
export function extendTimer(timer: StoredTimer, now: number): StoredTimer {
  if (timer.state === 'paused') return { ...timer, remainingSeconds: timer.remainingSeconds + EXTENSION_SECONDS };
  const unroundedSeconds = Math.max(0, getEndTime(timer) - now) / MILLISECONDS_PER_SECOND;
  return { ...timer, ...createCountdown(unroundedSeconds + EXTENSION_SECONDS, now) };
}

function findTimer(timers: readonly StoredTimer[], { stepId, durationSeconds }: TimerRequest): StoredTimer | undefined {
  return timers.find((timer) => timer.stepId === stepId && timer.durationSeconds === durationSeconds);
}

function assertBelowTimerLimit(timers: readonly StoredTimer[]): void {
  if (timers.length >= MAX_TIMER_COUNT) {
    throw new TimerLimitError(`Timer count is ${timers.length}, expected less than ${MAX_TIMER_COUNT}`);
  }
}

/**
 * Returns the timer that undoes the cancellation of `cancelledTimer`. It takes the id of one that has been started
 * with the same identity since. Throws `TimerLimitError` if it would exceed the limit.
 */
export function restoreTimer(cancelledTimer: StoredTimer, timers: readonly StoredTimer[]): StoredTimer {
  const existingTimer = findTimer(timers, cancelledTimer);
  if (existingTimer === undefined) assertBelowTimerLimit(timers);
  return { ...cancelledTimer, id: existingTimer?.id ?? cancelledTimer.id, notificationId: null };
}

interface StartOptions {
  readonly timers: readonly StoredTimer[];
  readonly now: number;
  readonly generateId: IdGenerator;
}

/**
 * Returns the running timer for `request`. If `timers` has one with the same identity, that one is kept running,
 * resumed or restarted. Otherwise a new one is created, or `TimerLimitError` is thrown.
 */
export function startTimer(request: TimerRequest, { timers, now, generateId }: StartOptions): StoredTimer {
  const { recipeId, stepId, durationSeconds } = request;
  assertInRange('durationSeconds', durationSeconds, RECIPE_LIMITS.timerSeconds);

  const countdown = createCountdown(durationSeconds, now);
  const existingTimer = findTimer(timers, request);
  if (existingTimer !== undefined) {
    const hasEnded = getRemainingSeconds(existingTimer, now) === 0;
    return hasEnded ? { ...existingTimer, ...countdown } : resumeTimer(existingTimer, now);
  }
  assertBelowTimerLimit(timers);
  return { id: generateId(), recipeId, stepId, durationSeconds, notificationId: null, ...countdown };
}
