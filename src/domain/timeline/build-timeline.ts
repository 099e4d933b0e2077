import partition from 'lodash/partition';
import sumBy from 'lodash/sumBy';

import { createBusyIntervals } from './scheduling/busy-intervals';
import { type EpochMinute, getLocalHour, MINUTES_PER_HOUR, setLocalHour } from './scheduling/epoch-minute';
import { NIGHT_END_HOUR, scheduleMeal } from './scheduling/schedule-meal';
import type { Interval, Schedule, Task } from './scheduling/schedule-types';
import { listActualWork, shiftIntervals } from './scheduling/task-work';
import { listStepPlans, type StepPlan } from './step-plans';
import type { SessionDish, TimelineSession } from './timeline-session';

const EXPIRY_MINUTES = 12 * MINUTES_PER_HOUR;

type StepStatus = 'pending' | 'running' | 'finished';

/** `end` is the end of the step's last time, which `plan.followUpMinutes` of work may follow. */
export interface TimelineRow extends Interval {
  readonly dish: SessionDish;
  readonly plan: StepPlan;
  readonly stepIndex: number;
  /** When the step needs the cook. */
  readonly work: readonly Interval[];
  readonly status: StepStatus;
}

export interface Timeline extends TimelineSession, Pick<Schedule, 'readyAt' | 'earliestReadyAt'> {
  readonly now: EpochMinute;
  /** Every step of every dish, by start. */
  readonly rows: readonly TimelineRow[];
  /** The step that needs the cook now or next. Null when all are finished. */
  readonly currentRow: TimelineRow | null;
}

/** The end of the last unfinished timer of each step that has one, by step id. */
export type TimerEnds = ReadonlyMap<string, EpochMinute>;

interface StepTask extends Task {
  readonly timing: StepPlan;
  readonly status: StepStatus;
}

/** Without a record of its end, a step ends when a later one starts that cannot run beside it, unless its timer runs on. */
function listTasks(
  { recipe, stepRecords }: SessionDish,
  { previousOffsets }: TimelineSession,
  timerEnds: TimerEnds,
  now: EpochMinute,
): StepTask[] {
  let nextStart: EpochMinute | null = null;
  let nextSequentialStart: EpochMinute | null = null;

  function buildTask(timing: StepPlan): StepTask {
    const record = stepRecords[timing.step.id];
    if (record === undefined && nextStart === null)
      return { timing, status: 'pending', actual: null, previousOffset: previousOffsets[timing.step.id] };
    // A record is in the future after the clock has been set back.
    const start = Math.min(record?.startedAt ?? now, nextStart ?? now);
    const timerEnd = timerEnds.get(timing.step.id);
    const finishedAt = record?.finishedAt ?? (timerEnd === undefined ? nextSequentialStart : null);
    nextStart = start;
    if (!timing.isConcurrent) nextSequentialStart = start;
    const expectedEnd = Math.max(start + timing.totalMinutes, (timerEnd ?? start) + timing.followUpMinutes, now);
    return finishedAt === null
      ? { timing, status: 'running', actual: { start, end: expectedEnd } }
      : { timing, status: 'finished', actual: { start, end: Math.min(finishedAt, now) } };
  }

  return [...listStepPlans(recipe)].reverse().map(buildTask).reverse();
}

/** Returns whether `row` is running, and is either in its work or past its end. */
function needsAttention({ status, work, end }: TimelineRow, now: EpochMinute): boolean {
  return status === 'running' && (now >= end || work.some((interval) => interval.start <= now && now < interval.end));
}

/**
 * Extends a long rest so that the work after it moves from the night to the morning, as far as the next step,
 * `dishDeadline` and the other work of `rows` allow.
 */
function postponeNightWork(row: TimelineRow, rows: readonly TimelineRow[], dishDeadline: EpochMinute): TimelineRow {
  const { dish, plan, stepIndex, status, work } = row;
  if (status === 'finished' || !(plan.isOvernight || plan.isLongRest)) return row;
  const nightStart = work.find(({ start }) => start > row.start && getLocalHour(start) < NIGHT_END_HOUR)?.start;
  if (nightStart === undefined) return row;

  const [nightWork, earlierWork] = partition(work, ({ start }) => start >= nightStart);
  const nextRow = rows.find((other) => other.dish === dish && other.stepIndex > stepIndex && !other.plan.isConcurrent);
  const maxDelay = Math.min(
    setLocalHour(nightStart, NIGHT_END_HOUR) - nightStart,
    (nextRow?.start ?? dishDeadline) - row.end - plan.followUpMinutes,
  );
  const busy = createBusyIntervals(rows.flatMap((other) => (other === row ? [] : other.work)));
  const delay = Math.max(0, busy.findLatestStart(maxDelay, nightWork));
  return { ...row, end: row.end + delay, work: [...earlierWork, ...shiftIntervals(nightWork, delay)] };
}

export function buildTimeline(session: TimelineSession, timerEnds: TimerEnds, now: EpochMinute): Timeline {
  const dishes = session.dishes.map((dish) => ({
    dish,
    leadMinutes: dish.leadMinutes,
    tasks: listTasks(dish, session, timerEnds, now),
  }));
  const { intervals, readyAt, earliestReadyAt } = scheduleMeal({ dishes, serveAt: session.serveAt, now });
  const unsortedRows = dishes.flatMap(({ dish, tasks }, dishIndex) =>
    tasks.map(({ timing: plan, status }, stepIndex): TimelineRow => {
      const interval = intervals[dishIndex]?.[stepIndex] ?? { start: readyAt, end: readyAt };
      const work = listActualWork({ timing: plan, actual: interval });
      const end = interval.end - (status === 'finished' ? 0 : plan.followUpMinutes);
      return { dish, plan, stepIndex, status, work, start: interval.start, end };
    }),
  );
  for (const [index, row] of unsortedRows.entries()) {
    unsortedRows[index] = postponeNightWork(row, unsortedRows, readyAt - row.dish.leadMinutes);
  }
  const [pendingRows, startedRows] = partition(unsortedRows, ({ status }) => status === 'pending');
  const rows = [...startedRows, ...pendingRows].sort((first, second) => first.start - second.start);
  const currentRow =
    rows.findLast((row) => needsAttention(row, now)) ??
    rows.find(({ status }) => status === 'pending') ??
    rows.find(({ status }) => status === 'running');
  return { ...session, now, readyAt, earliestReadyAt, rows, currentRow: currentRow ?? null };
}

/** Returns the start of each pending step, relative to the time of the meal, by step id. */
export function getStartOffsets({ rows, readyAt }: Timeline): Record<string, number> {
  const pendingRows = rows.filter(({ status }) => status === 'pending');
  return Object.fromEntries(pendingRows.map(({ plan, start }) => [plan.step.id, start - readyAt]));
}

export function findRow(timeline: Timeline | null, stepId: string | null | undefined): TimelineRow | undefined {
  return timeline?.rows.find(({ plan }) => plan.step.id === stepId);
}

/** A session expires well after its serving time, and after all that the last change may have started. */
export function isSessionExpired({ serveAt, updatedAt, dishes }: TimelineSession, now: EpochMinute): boolean {
  const totalMinutes = sumBy(dishes, ({ recipe }) => sumBy(listStepPlans(recipe), 'totalMinutes'));
  return now >= Math.max(serveAt ?? 0, updatedAt + totalMinutes) + EXPIRY_MINUTES;
}
