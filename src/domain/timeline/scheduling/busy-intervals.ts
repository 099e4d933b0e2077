import sortBy from 'lodash/sortBy';

import type { EpochMinute } from './epoch-minute';
import type { Interval } from './schedule-types';

/** The times at which the cook is busy. The intervals of `work` are relative to its start. */
export interface BusyIntervals {
  /** Returns the last start, up to `maxStart`, at which all of `work` is free. */
  readonly findLatestStart: (maxStart: EpochMinute, work: readonly Interval[]) => EpochMinute;
  /** Returns the first start, from `minStart` on, at which all of `work` is free. */
  readonly findEarliestStart: (minStart: EpochMinute, work: readonly Interval[]) => EpochMinute;
  /** The intervals must be free. */
  readonly reserveWork: (start: EpochMinute, work: readonly Interval[]) => void;
  /** The intervals must be reserved. */
  readonly releaseWork: (start: EpochMinute, work: readonly Interval[]) => void;
}

/** Returns how many of `sortedTimes` are before `time`. lodash's `sortedIndex` is slower when interpreted. */
function countEarlier(sortedTimes: readonly EpochMinute[], time: EpochMinute): number {
  let minCount = 0;
  let maxCount = sortedTimes.length;
  while (minCount < maxCount) {
    const index = (minCount + maxCount) >> 1;
    if ((sortedTimes[index] ?? time) < time) minCount = index + 1;
    else maxCount = index;
  }
  return minCount;
}

/** `initialIntervals` may overlap each other. */
export function createBusyIntervals(initialIntervals: readonly Interval[]): BusyIntervals {
  /** The bounds of disjoint intervals, in time order. */
  const starts: EpochMinute[] = [];
  const ends: EpochMinute[] = [];
  for (const { start, end } of sortBy(initialIntervals, 'start')) {
    const freeStart = Math.max(start, ends.at(-1) ?? start);
    if (freeStart >= end) continue;
    starts.push(freeStart);
    ends.push(end);
  }

  function findLatestGap(maxStart: EpochMinute, minutes: number): EpochMinute {
    let start = maxStart;
    for (let index = countEarlier(starts, start + minutes) - 1; (ends[index] ?? -Infinity) > start; index--) {
      start = (starts[index] ?? start) - minutes;
    }
    return start;
  }

  function findEarliestGap(minStart: EpochMinute, minutes: number): EpochMinute {
    let start = minStart;
    for (let index = countEarlier(ends, start + 1); (starts[index] ?? Infinity) < start + minutes; index++) {
      start = ends[index] ?? start;
    }
    return start;
  }

  /** Moves `start` until `findGap` moves none of the intervals of `work`. */
  function findStart(start: EpochMinute, work: readonly Interval[], findGap: typeof findLatestGap): EpochMinute {
    for (const interval of work) {
      const nextStart = findGap(start + interval.start, interval.end - interval.start) - interval.start;
      if (nextStart !== start) return findStart(nextStart, work, findGap);
    }
    return start;
  }

  return {
    findLatestStart: (maxStart, work) => findStart(maxStart, work, findLatestGap),

    findEarliestStart: (minStart, work) => findStart(minStart, work, findEarliestGap),

    reserveWork(start, work) {
      for (const interval of work) {
        const index = countEarlier(starts, start + interval.start);
        starts.splice(index, 0, start + interval.start);
        ends.splice(index, 0, start + interval.end);
      }
    },

    releaseWork(start, work) {
      for (const interval of work) {
        const index = countEarlier(starts, start + interval.start);
        starts.splice(index, 1);
        ends.splice(index, 1);
      }
    },
  };
}
