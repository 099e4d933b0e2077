import { TimerLimitError } from '@domain/errors/errors';
import { assertAtMost, assertInRange } from '@domain/errors/limit-assertions';
import type { IdGenerator } from '@domain/ids/id-generator';
import { MILLISECONDS_PER_SECOND } from '@domain/measures/time-units';
import { RECIPE_LIMITS } from '@domain/recipes/recipe-limits';

import {
  getEndTime,
  getRemainingSeconds,
  isSameTimer,
  MAX_TIMER_COUNT,
  MAX_TIMER_NAME_LENGTH,
  type StoredTimer,
  type TimerRequest,
} from './step-timer';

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

function addSeconds(timer: StoredTimer, now: number, seconds: number): StoredTimer {
  const extraSeconds = Math.max(0, timer.extraSeconds - seconds);
  if (timer.state === 'paused') return { ...timer, extraSeconds, remainingSeconds: timer.remainingSeconds + seconds };
  const remainingMs = timer.state === 'running' ? Math.max(0, getEndTime(timer) - now) : 0;
  return { ...timer, extraSeconds, ...createCountdown(remainingMs / MILLISECONDS_PER_SECOND + seconds, now) };
}

/** Adds one minute. A paused timer stays paused, and a finished timer runs again from `now`. */
export function extendTimer(timer: StoredTimer, now: number): StoredTimer {
  return addSeconds(timer, now, EXTENSION_SECONDS);
}

/** Like `extendTimer`, but adds `extraSeconds`. */
export function addExtraTime(timer: StoredTimer, now: number): StoredTimer {
  return timer.extraSeconds === 0 ? timer : addSeconds(timer, now, timer.extraSeconds);
}

function findTimer(timers: readonly StoredTimer[], request: TimerRequest): StoredTimer | undefined {
  return timers.find((timer) => isSameTimer(timer, request));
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
  const { durationSeconds, name } = request;
  assertInRange('durationSeconds', durationSeconds, RECIPE_LIMITS.timerSeconds);
  assertAtMost('name.length', name?.length ?? 0, MAX_TIMER_NAME_LENGTH);

  const countdown = createCountdown(durationSeconds, now);
  const existingTimer = findTimer(timers, request);
  if (existingTimer !== undefined) {
    const hasEnded = getRemainingSeconds(existingTimer, now) === 0;
    return hasEnded ? { ...existingTimer, ...request, ...countdown } : resumeTimer(existingTimer, now);
  }
  assertBelowTimerLimit(timers);
  return { ...request, id: generateId(), notificationId: null, ...countdown };
}
