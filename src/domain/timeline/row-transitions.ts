import pick from 'lodash/pick';

import { listSteps } from '@domain/recipes/recipe';

import type { TimelineRow } from './build-timeline';
import type { EpochMinute } from './scheduling/epoch-minute';
import { getOpeningMinutes } from './scheduling/task-work';
import { createDish, type SessionDish, setStepRecord } from './timeline-session';

/** A step that starts later than this is only being read when cook mode moves past it. */
const DUE_MARGIN_MINUTES = 2;

/** A shorter step, such as a remark without instructions, is over once it has been read. */
const MIN_WAIT_MINUTES = 2;

/** Returns the dish of `row` after an action on that row. */
export type RowTransition = (row: TimelineRow, now: EpochMinute) => SessionDish;

export function startRow({ dish, plan, status }: TimelineRow, now: EpochMinute): SessionDish {
  return status === 'pending' ? setStepRecord(dish, plan.step.id, { startedAt: now, finishedAt: null }) : dish;
}

export function finishRow({ dish, plan, start }: TimelineRow, now: EpochMinute): SessionDish {
  return setStepRecord(dish, plan.step.id, { startedAt: Math.min(start, now), finishedAt: now });
}

/** Makes a step that ran and finished run again, and any other pending. Every later step becomes pending. */
export function revertRow({ dish, plan: { step }, stepIndex }: TimelineRow, now: EpochMinute): SessionDish {
  const stepIds = listSteps(dish.recipe).map(({ id }) => id);
  const earlierRecords = pick(dish.stepRecords, stepIds.slice(0, stepIndex));
  const record = dish.stepRecords[step.id];
  // Only a later record has implied this step, so the earlier steps need a record of their own to stay finished.
  if (record === undefined) {
    return { ...dish, stepRecords: { ...createDish(dish.recipe, step.id, now).stepRecords, ...earlierRecords } };
  }
  const revertedDish = { ...dish, stepRecords: earlierRecords };
  const hasRun = record.finishedAt !== null && record.finishedAt > record.startedAt;
  return hasRun ? setStepRecord(revertedDish, step.id, { ...record, finishedAt: null }) : revertedDish;
}

/** Cook mode moves on from `row`. If it is due, it finishes, unless it has a wait left, which then runs. */
export function passRow(row: TimelineRow, now: EpochMinute): SessionDish {
  if (row.status === 'finished' || row.start > now + DUE_MARGIN_MINUTES) return row.dish;
  const { totalMinutes } = row.plan;
  const hasWait = totalMinutes >= MIN_WAIT_MINUTES && getOpeningMinutes(row.plan) < totalMinutes;
  return hasWait && now < row.end ? startRow(row, now) : finishRow(row, now);
}

/** Cook mode moves back to `row`. It is no longer finished, unless a later step has started. */
export function returnToRow(row: TimelineRow, now: EpochMinute): SessionDish {
  const laterSteps = listSteps(row.dish.recipe).slice(row.stepIndex + 1);
  const hasLaterProgress = laterSteps.some(({ id }) => id in row.dish.stepRecords);
  return row.status === 'finished' && !hasLaterProgress ? revertRow(row, now) : row.dish;
}
