export const SECONDS_PER_MINUTE = 60;
export const SECONDS_PER_HOUR = 60 * SECONDS_PER_MINUTE;
export const SECONDS_PER_DAY = 24 * SECONDS_PER_HOUR;
export const MILLISECONDS_PER_SECOND = 1000;
export const MILLISECONDS_PER_DAY = SECONDS_PER_DAY * MILLISECONDS_PER_SECOND;

export const SECONDS_PER_UNIT = {
  second: 1,
  minute: SECONDS_PER_MINUTE,
  quarterHour: 15 * SECONDS_PER_MINUTE,
  halfHour: 30 * SECONDS_PER_MINUTE,
  threeQuarterHour: 45 * SECONDS_PER_MINUTE,
  hour: SECONDS_PER_HOUR,
  day: SECONDS_PER_DAY,
  week: 7 * SECONDS_PER_DAY,
  month: 30 * SECONDS_PER_DAY,
} as const;

export type TimeUnit = keyof typeof SECONDS_PER_UNIT;
