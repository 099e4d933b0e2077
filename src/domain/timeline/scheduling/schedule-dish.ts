import sumBy from 'lodash/sumBy';

import type { BusyIntervals } from './busy-intervals';
import type { EpochMinute } from './epoch-minute';
import type { Interval, Task, TaskSequence, TaskTiming } from './schedule-types';
import { getClosingMinutes, getOpeningMinutes } from './task-work';

/** The earliest times at which the next task of a dish may start, by whether it is concurrent. */
interface Release {
  readonly sequential: EpochMinute;
  readonly concurrent: EpochMinute;
}

export interface Dish {
  readonly actualIntervals: readonly Interval[];
  readonly pendingTasks: readonly Task[];
  /** Applies to the first of `pendingTasks`. */
  readonly release: Release;
  /** The end of the hands-on work in progress, in any dish. */
  readonly cookFreeAt: EpochMinute;
  readonly leadMinutes: number;
  /** Includes the started tasks, so that progress does not change the order in which dishes are placed. */
  readonly totalMinutes: number;
}

export interface Placement {
  readonly timing: TaskTiming;
  readonly start: EpochMinute;
}

/** Returns the latest start to try for `task`, which is `dish.pendingTasks[index]` and must end by `deadline`. */
export type StartRule = (task: Task, deadline: EpochMinute, index: number, dish: Dish) => EpochMinute;

function getOpeningEnd({ timing, actual }: Task): EpochMinute {
  return actual === null ? -Infinity : Math.min(actual.start + getOpeningMinutes(timing), actual.end);
}

export function describeDish({ tasks, leadMinutes }: TaskSequence, now: EpochMinute, cookFreeAt: EpochMinute): Dish {
  const actualIntervals = tasks.flatMap(({ actual }) => actual ?? []);
  return {
    actualIntervals,
    pendingTasks: tasks.slice(actualIntervals.length),
    release: {
      sequential: Math.max(now, ...actualIntervals.map(({ end }) => end)),
      concurrent: Math.max(now, ...tasks.map(getOpeningEnd)),
    },
    cookFreeAt,
    leadMinutes,
    totalMinutes: sumBy(tasks, ({ timing }) => timing.totalMinutes),
  };
}

export function getMinStart(dish: Dish, timing: TaskTiming, release = dish.release): EpochMinute {
  const minStart = timing.isConcurrent ? release.concurrent : release.sequential;
  return Math.max(minStart, dish.cookFreeAt - (timing.work[0]?.start ?? Infinity));
}

/** A concurrent task ends with the wait that it runs beside, before the work that follows that wait. */
export const getLatestStart: StartRule = ({ timing }, deadline, index, { pendingTasks }) => {
  const mainTask = timing.isConcurrent && pendingTasks.slice(0, index).findLast((task) => !task.timing.isConcurrent);
  return deadline - timing.totalMinutes - (mainTask ? getClosingMinutes(mainTask.timing) : 0);
};

/** Places and reserves the pending tasks from the last to the first. A task whose work meets `busy` moves earlier. */
export function scheduleBackward(
  dish: Dish,
  dishDeadline: EpochMinute,
  busy: BusyIntervals,
  getMaxStart: StartRule,
): Placement[] {
  const placements: Placement[] = [];
  let deadline = dishDeadline;
  let concurrentStart = Infinity;
  for (const task of [...dish.pendingTasks].reverse()) {
    const { timing } = task;
    const index = dish.pendingTasks.length - placements.length - 1;
    const maxStart = Math.min(getMaxStart(task, deadline, index, dish), concurrentStart - getOpeningMinutes(timing));
    const start = busy.findLatestStart(maxStart, timing.work);
    busy.reserveWork(start, timing.work);
    placements.push({ timing, start });
    concurrentStart = timing.isConcurrent ? start : Infinity;
    if (!timing.isConcurrent) deadline = start;
  }
  return placements.reverse();
}

/** Reserves each of `placements`, at the first time at which it can start if it cannot start so early. */
export function scheduleForward(dish: Dish, placements: readonly Placement[], busy: BusyIntervals): Placement[] {
  let { release } = dish;
  return placements.map(({ timing, start: preferredStart }) => {
    const start = busy.findEarliestStart(Math.max(preferredStart, getMinStart(dish, timing, release)), timing.work);
    busy.reserveWork(start, timing.work);
    release = {
      sequential: Math.max(release.sequential, start + timing.totalMinutes),
      concurrent: start + getOpeningMinutes(timing),
    };
    return { timing, start };
  });
}

export function reservePlacements(busy: BusyIntervals, placements: readonly Placement[]): void {
  for (const { timing, start } of placements) busy.reserveWork(start, timing.work);
}

export function releasePlacements(busy: BusyIntervals, placements: readonly Placement[]): void {
  for (const { timing, start } of placements) busy.releaseWork(start, timing.work);
}
