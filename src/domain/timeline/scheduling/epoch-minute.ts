import { MILLISECONDS_PER_SECOND, SECONDS_PER_MINUTE } from '@domain/measures/time-units';

export const MINUTES_PER_HOUR = 60;

const MILLISECONDS_PER_MINUTE = SECONDS_PER_MINUTE * MILLISECONDS_PER_SECOND;

/** Whole minutes since the Unix epoch. A timeline counts in these, so a step that starts seconds late is on time. */
export type EpochMinute = number;

/** `time` is in milliseconds since the Unix epoch. */
export function toEpochMinute(time: number): EpochMinute {
  return Math.floor(time / MILLISECONDS_PER_MINUTE);
}

export function toEpochMilliseconds(minute: EpochMinute): number {
  return minute * MILLISECONDS_PER_MINUTE;
}

export function getLocalHour(minute: EpochMinute): number {
  return new Date(toEpochMilliseconds(minute)).getHours();
}

/** Returns the start of `hour` on the local date of `minute`. */
export function setLocalHour(minute: EpochMinute, hour: number): EpochMinute {
  return toEpochMinute(new Date(toEpochMilliseconds(minute)).setHours(hour, 0));
}

/** Keeps the local time of day, also across a change to or from summer time. */
export function addLocalDays(minute: EpochMinute, dayCount: number): EpochMinute {
  const date = new Date(toEpochMilliseconds(minute));
  return toEpochMinute(date.setDate(date.getDate() + dayCount));
}
