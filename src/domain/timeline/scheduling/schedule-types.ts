import type { EpochMinute } from './epoch-minute';

/** From `start` up to, but not including, `end`. */
export interface Interval {
  readonly start: EpochMinute;
  readonly end: EpochMinute;
}

export interface TaskTiming {
  /** At least 1. */
  readonly totalMinutes: number;
  /** When the task needs the cook, in minutes from its start. The intervals are in order, and none is empty. */
  readonly work: readonly Interval[];
  /** True if the task may start once the opening work of the previous one is over. */
  readonly isConcurrent: boolean;
  /** True if the task should start on the evening before the day on which it must end. */
  readonly isOvernight: boolean;
  /** True if the task should start on the evening before instead of in the night. */
  readonly isLongRest: boolean;
}

export interface Task {
  readonly timing: TaskTiming;
  /** When the task started, and when it ended or is expected to. Null until it starts. */
  readonly actual: Interval | null;
  /** Its start in the schedule that the cook has followed so far, relative to that schedule's `readyAt`. */
  readonly previousOffset?: number;
}

export interface TaskSequence {
  /** Those that have started come first. */
  readonly tasks: readonly Task[];
  /** How long before the meal the dish should be ready. */
  readonly leadMinutes: number;
}

export interface ScheduleRequest {
  readonly dishes: readonly TaskSequence[];
  /** Null for as soon as possible. */
  readonly serveAt: EpochMinute | null;
  readonly now: EpochMinute;
}

export interface Schedule {
  /** The later of `serveAt` and `earliestReadyAt`. No task ends after it. */
  readonly readyAt: EpochMinute;
  readonly earliestReadyAt: EpochMinute;
  /** For each dish, the interval of each task. */
  readonly intervals: readonly (readonly Interval[])[];
}
