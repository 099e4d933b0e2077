import { countDaysBetween, getLocalDate, type PlainDate } from '@domain/planning/plain-date';

import type { Timeline } from './build-timeline';
import {
  addLocalDays,
  type EpochMinute,
  getLocalHour,
  setLocalHour,
  toEpochMilliseconds,
} from './scheduling/epoch-minute';

const DINNER_HOUR = 19;
const MEAL_START_HOURS = { breakfast: 4, lunch: 11, dinner: 16 };
const PROPOSAL_STEP_MINUTES = 15;

type MealName = keyof typeof MEAL_START_HOURS;

export function getMealName(minute: EpochMinute): MealName {
  const hour = getLocalHour(minute);
  if (hour < MEAL_START_HOURS.breakfast || hour >= MEAL_START_HOURS.dinner) return 'dinner';
  return hour < MEAL_START_HOURS.lunch ? 'breakfast' : 'lunch';
}

export function getMinuteDate(minute: EpochMinute): PlainDate {
  return getLocalDate(toEpochMilliseconds(minute));
}

/**
 * Returns the time that the picker starts from: the serving time, or else the first quarter of an hour that can be met.
 * With `plannedDate`, it is no earlier than dinner on that date.
 */
export function proposeServingTime(
  { serveAt, earliestReadyAt, now }: Pick<Timeline, 'serveAt' | 'earliestReadyAt' | 'now'>,
  plannedDate?: PlainDate,
): EpochMinute {
  const isOnPlannedDate = serveAt !== null && (plannedDate === undefined || plannedDate === getMinuteDate(serveAt));
  if (isOnPlannedDate && serveAt > now) return serveAt;
  const earliestTime = (Math.floor(Math.max(earliestReadyAt, now) / PROPOSAL_STEP_MINUTES) + 1) * PROPOSAL_STEP_MINUTES;
  if (plannedDate === undefined) return earliestTime;
  const plannedDay = addLocalDays(now, countDaysBetween(getMinuteDate(now), plannedDate));
  return Math.max(earliestTime, setLocalHour(plannedDay, DINNER_HOUR));
}
