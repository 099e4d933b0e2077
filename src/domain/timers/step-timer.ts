import sortBy from 'lodash/sortBy';

import { MILLISECONDS_PER_SECOND } from '@domain/durations/time-units';

/** Includes paused and finished timers, so that resuming or extending one never exceeds the limit. */
export const MAX_TIMER_COUNT = 10;

/** In display order. A cancelled timer is deleted. */
const TIMER_STATES = ['finished', 'running', 'paused'] as const;

/** `stepId` and `durationSeconds` together identify a timer, because a step may offer several durations. */
export interface TimerRequest {
  readonly recipeId: string;
  readonly stepId: string;
  /** The duration that was started. Extending a timer does not change it. */
  readonly durationSeconds: number;
}

export interface StoredTimer extends TimerRequest {
  readonly id: string;
  readonly state: (typeof TIMER_STATES)[number];
  /** Null only while paused. For a finished timer, the time at which it ended. */
  readonly endsAt: string | null;
  /** The value at the last transition. `getRemainingSeconds` returns the current value. */
  readonly remainingSeconds: number;
  readonly notificationId: string | null;
}

export interface StepTimer extends StoredTimer {
  readonly recipeTitle: string;
  /** Null, like `stepText`, if an edit has deleted the step. */
  readonly stepNumber: number | null;
  readonly stepText: string | null;
}

/** Returns `endsAt` in milliseconds since the Unix epoch, or `Infinity` for a paused timer. */
export function getEndTime(timer: StoredTimer): number {
  return timer.endsAt === null ? Infinity : Date.parse(timer.endsAt);
}

/** Rounds up, so that the result is 0 only once the timer has ended. `now` is in milliseconds since the Unix epoch. */
export function getRemainingSeconds(timer: StoredTimer, now: number): number {
  if (timer.state !== 'running') return timer.remainingSeconds;
  return Math.max(0, Math.ceil((getEndTime(timer) - now) / MILLISECONDS_PER_SECOND));
}

/** Returns finished, running, then paused timers, each group by end time. The sort is stable. */
export function sortTimers(timers: readonly StepTimer[]): StepTimer[] {
  return sortBy(timers, ({ state }) => TIMER_STATES.indexOf(state), getEndTime);
}
