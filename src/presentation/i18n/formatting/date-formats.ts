import { getDateParts, type PlainDate } from '@domain/planning/plain-date';

import { formatClockMinute, formatTwoDigits } from './neutral-formats';

/** Names are separated by spaces, and weekdays start with Sunday. */
interface DateConventions {
  /** A BCP 47 tag, which decides the format of timestamps. */
  readonly localeTag: string;
  readonly weekdays: string;
  readonly shortWeekdays: string;
  readonly months: string;
  readonly dayPeriods: readonly [beforeNoon: string, afterNoon: string];
  /** Follows the weekday. */
  readonly weekdaySeparator?: string;
  /** Precedes the month and the year. */
  readonly partSeparator?: string;
  readonly formatDayOfMonth?: (dayOfMonth: number) => string;
}

interface DateFormats {
  /** Returns "Monday 4 January". */
  readonly formatDay: (date: PlainDate) => string;
  readonly formatShortWeekday: (date: PlainDate) => string;
  /** Returns "4 – 10 January", with the year if the range ends in another one than `today`. */
  readonly formatDateRange: (startDate: PlainDate, endDate: PlainDate, today: PlainDate) => string;
  /** Returns the local date of an ISO 8601 `timestamp`, such as "7 Jan 2027". */
  readonly formatDate: (timestamp: string) => string;
  /** Returns "7 Jan 2027, 19:05" or "7 Jan 2027, 7:05 pm". */
  readonly formatDateTime: (timestamp: string, uses24HourClock: boolean) => string;
  /** Returns "19:05" or "7:05 pm". Without `minute`, it returns "19" or "7 pm". */
  readonly formatClockTime: (hour: number, minute: number | null, uses24HourClock: boolean) => string;
}

const DATE_OPTIONS = { day: 'numeric', month: 'short', year: 'numeric' } as const;

function getName(names: string, index: number): string {
  return names.split(' ')[index] ?? '';
}

export function createDateFormats(conventions: DateConventions): DateFormats {
  const { localeTag, weekdays, shortWeekdays, months, dayPeriods } = conventions;
  const { weekdaySeparator = ' ', partSeparator = ' ', formatDayOfMonth = String } = conventions;

  function formatDayAndMonth(date: PlainDate): string {
    const { dayOfMonth, monthIndex } = getDateParts(date);
    return formatDayOfMonth(dayOfMonth) + partSeparator + getName(months, monthIndex);
  }

  function formatDate(timestamp: string): string {
    return new Date(timestamp).toLocaleDateString(localeTag, DATE_OPTIONS);
  }

  function formatClockTime(hour: number, minute: number | null, uses24HourClock: boolean): string {
    const minuteText = minute === null ? '' : formatClockMinute(minute);
    if (uses24HourClock) return `${formatTwoDigits(hour)}${minuteText}`;
    return `${hour % 12 || 12}${minuteText} ${dayPeriods[hour < 12 ? 0 : 1]}`;
  }

  return {
    formatDay: (date) => getName(weekdays, getDateParts(date).weekday) + weekdaySeparator + formatDayAndMonth(date),
    formatShortWeekday: (date) => getName(shortWeekdays, getDateParts(date).weekday),

    formatDateRange(startDate, endDate, today) {
      const start = getDateParts(startDate);
      const end = getDateParts(endDate);
      const startText =
        start.monthIndex === end.monthIndex ? formatDayOfMonth(start.dayOfMonth) : formatDayAndMonth(startDate);
      const yearText = end.year === getDateParts(today).year ? '' : `${partSeparator}${end.year}`;
      return `${startText} – ${formatDayAndMonth(endDate)}${yearText}`;
    },

    formatDate,
    formatClockTime,

    formatDateTime(timestamp, uses24HourClock) {
      const date = new Date(timestamp);
      return `${formatDate(timestamp)}, ${formatClockTime(date.getHours(), date.getMinutes(), uses24HourClock)}`;
    },
  };
}
