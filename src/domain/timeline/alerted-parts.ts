import type { Timeline, TimelineRow } from './build-timeline';
import type { Interval } from './scheduling/schedule-types';

/** After a shorter pause, the cook is still in the kitchen. */
const MIN_WAIT_MINUTES = 2;
/** iOS keeps 64 scheduled notifications, timers included. */
const MAX_ALERT_COUNT = 40;

/** The start of a step with its opening work, or work after one of its waits. */
export interface StepPart extends Interval {
  readonly row: TimelineRow;
  /** 0 for the start of the step. */
  readonly partIndex: number;
}

function listParts(row: TimelineRow): StepPart[] {
  const intervals = row.work[0]?.start === row.start ? row.work : [{ start: row.start, end: row.start }, ...row.work];
  return intervals.map(({ start, end }, partIndex) => ({ start, end, row, partIndex }));
}

/** Returns the future parts that start after the cook has had nothing to do for a while. */
export function listAlertedParts({ rows, now }: Timeline): StepPart[] {
  let idleSince = -Infinity;
  const parts = rows.flatMap(listParts).sort((first, second) => first.start - second.start);
  const partsAfterWait = parts.filter(({ start, end }) => {
    const isAfterWait = start - idleSince >= MIN_WAIT_MINUTES;
    idleSince = Math.max(idleSince, end);
    return isAfterWait;
  });
  return partsAfterWait.filter(({ start }) => start > now).slice(0, MAX_ALERT_COUNT);
}
