import difference from 'lodash/difference';
import sumBy from 'lodash/sumBy';

import { SECONDS_PER_MINUTE } from '@domain/measures/time-units';
import type { Activity } from '@domain/parsing/step-text/actions/sentence-activities';
import type { StepTiming } from '@domain/parsing/step-text/actions/step-timing';

import type { TaskTiming } from './scheduling/schedule-types';

export interface StepWork extends Pick<TaskTiming, 'totalMinutes' | 'work'> {
  /** The part of `totalMinutes` after the step's last time: the carving of "roast for 50 minutes, then carve". */
  readonly followUpMinutes: number;
}

/** Shorter work after a wait, such as turning or draining, can interrupt other work. */
const MIN_LATER_WORK_MINUTES = 2;

function isWork({ kind }: Activity): boolean {
  return kind === 'work';
}

function sumMinutes(activities: readonly Activity[]): number {
  return sumBy(activities, 'seconds') / SECONDS_PER_MINUTE;
}

/** Returns the factor that makes `writtenMinutes` last `minutes`. A step without instructions has 0 `writtenMinutes`. */
function getStretchFactor(minutes: number, writtenMinutes: number): number {
  return writtenMinutes === 0 ? 0 : minutes / writtenMinutes;
}

/** Returns the activities that follow one another. The oven heats beside them, and a timed wait covers an untimed one. */
function listSequentialActivities({ activities, concurrentActivities }: StepTiming): Activity[] {
  const sequence = difference(activities, concurrentActivities).filter(({ kind }) => kind !== 'preheat');
  const hasStatedWait = sequence.some((activity) => activity.isStated && !isWork(activity));
  return sequence.filter((activity) => activity.isStated || isWork(activity) || !hasStatedWait);
}

/**
 * Returns when a step of `minutes` needs the cook. Its waits stretch to fill `minutes`, and so does its work unless a
 * wait has a time. Untimed work after a wait adds to a stated length.
 */
export function getStepWork(timing: StepTiming, minutes: number): StepWork {
  const { statedSeconds, activities, concurrentActivities } = timing;
  const sequence = listSequentialActivities(timing);
  const waits = sequence.filter((activity) => !isWork(activity));
  const includedWork = sequence.filter((activity) => isWork(activity) && (activity.isStated || statedSeconds === null));
  const writtenMinutes = statedSeconds === null ? sumMinutes(activities) : statedSeconds / SECONDS_PER_MINUTE;
  const workFactor = waits.some(({ isStated }) => isStated) ? 1 : getStretchFactor(minutes, writtenMinutes);
  const waitMinutes = Math.max(0, minutes - workFactor * sumMinutes(includedWork));
  const waitFactor = getStretchFactor(waitMinutes, sumMinutes(waits));

  const intervals: { start: number; end: number }[] = [];
  function addWork(start: number, activity: Activity): number {
    const end = start + workFactor * sumMinutes([activity]);
    const previous = intervals.at(-1);
    if (previous !== undefined && Math.round(previous.end) === Math.round(start)) previous.end = end;
    else intervals.push({ start, end });
    return end;
  }

  let [offset, timedEnd] = [0, minutes];
  for (const activity of sequence) {
    offset = isWork(activity) ? addWork(offset, activity) : offset + waitFactor * sumMinutes([activity]);
    if (!isWork(activity) || includedWork.includes(activity)) timedEnd = Math.max(timedEnd, Math.round(offset));
  }
  for (const activity of concurrentActivities.filter(isWork)) addWork(intervals.at(-1)?.end ?? 0, activity);

  const work = intervals
    .map(({ start, end }) => ({ start: Math.round(start), end: Math.round(end) }))
    .filter(({ start, end }) => end - start >= (start === 0 ? 1 : MIN_LATER_WORK_MINUTES));
  const totalMinutes = Math.max(minutes, ...work.map(({ start, end }) => (start > 0 ? end : 0)));
  return {
    totalMinutes,
    work: work.map(({ start, end }) => ({ start, end: Math.min(end, totalMinutes) })),
    followUpMinutes: Math.max(0, totalMinutes - timedEnd),
  };
}
