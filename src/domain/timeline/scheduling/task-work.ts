import type { Interval, Task, TaskTiming } from './schedule-types';

/** Returns how many of the first minutes of a task need the cook. */
export function getOpeningMinutes({ work }: Pick<TaskTiming, 'work'>): number {
  return work[0]?.start === 0 ? work[0].end : 0;
}

/** Returns how many of the last minutes of a task need the cook after a wait. */
export function getClosingMinutes({ work, totalMinutes }: TaskTiming): number {
  const interval = work.at(-1);
  return interval?.end === totalMinutes && interval.start > 0 ? totalMinutes - interval.start : 0;
}

export function shiftIntervals(intervals: readonly Interval[], minutes: number): Interval[] {
  return intervals.map(({ start, end }) => ({ start: start + minutes, end: end + minutes }));
}

/** Returns when a started task needs the cook. If it overruns, the work after its waits is late by as much. */
export function listActualWork({ timing, actual }: Task): Interval[] {
  if (actual === null) return [];
  const delayedStart = Math.max(actual.start, actual.end - timing.totalMinutes);
  return timing.work.flatMap(({ start, end }) => {
    const origin = start === 0 ? actual.start : delayedStart;
    return origin + start < actual.end ? { start: origin + start, end: Math.min(origin + end, actual.end) } : [];
  });
}
