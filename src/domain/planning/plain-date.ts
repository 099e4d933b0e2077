// Only `getLocalDate` and `getNextMidnight` depend on the time zone. All arithmetic is in UTC, where days are equal.
import { MILLISECONDS_PER_DAY } from '@domain/measures/time-units';

export const DAYS_PER_WEEK = 7;

/** A date without a time or a time zone, as YYYY-MM-DD. String order is date order. */
export type PlainDate = string;

interface DateParts {
  readonly year: number;
  /** From 0 for January. */
  readonly monthIndex: number;
  readonly dayOfMonth: number;
  /** From 0 for Sunday. */
  readonly weekday: number;
}

function formatUtcDate(time: number): PlainDate {
  return new Date(time).toISOString().slice(0, 'YYYY-MM-DD'.length);
}

export function isPlainDate(text: string): boolean {
  const time = Date.parse(text);
  return /^\d{4}-\d\d-\d\d$/.test(text) && !Number.isNaN(time) && formatUtcDate(time) === text;
}

/** Returns the date at `time`, in milliseconds since the Unix epoch, in the phone's time zone. */
export function getLocalDate(time: number): PlainDate {
  const date = new Date(time);
  return formatUtcDate(Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()));
}

/** Returns the time at which the local date after that of `time` starts. */
export function getNextMidnight(time: number): number {
  return new Date(time).setHours(24, 0, 0, 0);
}

export function getDateParts(date: PlainDate): DateParts {
  const utcDate = new Date(date);
  return {
    year: utcDate.getUTCFullYear(),
    monthIndex: utcDate.getUTCMonth(),
    dayOfMonth: utcDate.getUTCDate(),
    weekday: utcDate.getUTCDay(),
  };
}

export function offsetDate(date: PlainDate, dayCount: number): PlainDate {
  return formatUtcDate(Date.parse(date) + dayCount * MILLISECONDS_PER_DAY);
}

/** The result is negative if `endDate` is before `startDate`. */
export function countDaysBetween(startDate: PlainDate, endDate: PlainDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / MILLISECONDS_PER_DAY;
}

export function getWeekStart(date: PlainDate, firstWeekday: number): PlainDate {
  return offsetDate(date, -((getDateParts(date).weekday - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK));
}

/** Returns the last date of the week. */
export function getWeekEnd(weekStart: PlainDate): PlainDate {
  return offsetDate(weekStart, DAYS_PER_WEEK - 1);
}

export function listWeekDates(weekStart: PlainDate): PlainDate[] {
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) => offsetDate(weekStart, index));
}
