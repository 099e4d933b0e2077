import sortBy from 'lodash/sortBy';

import { MILLISECONDS_PER_SECOND } from '@domain/measures/time-units';

/** Includes paused and finished timers, so that resuming or extending one never exceeds the limit. */
export const MAX_TIMER_COUNT = 10;

/** In display order. A cancelled timer is deleted. */
const TIMER_STATES = ['finished', 'running', 'paused'] as const;

export const MAX_TIMER_NAME_LENGTH = 60;

/** What a timer counts, apart from its recipe and step. */
export interface TimerOffer {
  /** The duration that was started. Extending a timer does not change it. */
  readonly durationSeconds: number;
  /** The unused rest of a range: 300 for "20 to 25 minutes", less each extension. Otherwise 0. */
  readonly extraSeconds: number;
  /** The index among the step's times of the same duration. Null if the cook has set the duration. */
  readonly occurrenceIndex: number | null;
  readonly name: string | null;
}

export interface TimerRequest extends TimerOffer {
  /** Null, like `stepId`, for a timer that belongs to no recipe. */
  readonly recipeId: string | null;
  readonly stepId: string | null;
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
  readonly recipeTitle: string | null;
  /** Null, like `stepText`, if the timer has no step or an edit has deleted it. */
  readonly stepNumber: number | null;
  readonly stepText: string | null;
}

/** Returns whether both count the same time of the same step. A timer that the cook has set matches no other. */
export function isSameTimer(first: TimerRequest, second: TimerRequest): boolean {
  return (
    first.occurrenceIndex !== null &&
    first.occurrenceIndex === second.occurrenceIndex &&
    first.stepId === second.stepId &&
    first.durationSeconds === second.durationSeconds
  );
}

/** Returns the rest of the range that `timer` offers, which is 0 until it has finished. */
export function getOfferedSeconds({ state, extraSeconds }: StoredTimer): number {
  return state === 'finished' ? extraSeconds : 0;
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
