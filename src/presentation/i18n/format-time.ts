import { SECONDS_PER_DAY, SECONDS_PER_HOUR, SECONDS_PER_MINUTE } from '@domain/durations/time-units';

import { formatCount } from './format-count';

function splitSeconds(totalSeconds: number): { hours: number; minutes: number; seconds: number } {
  return {
    hours: Math.floor(totalSeconds / SECONDS_PER_HOUR),
    minutes: Math.floor((totalSeconds % SECONDS_PER_HOUR) / SECONDS_PER_MINUTE),
    seconds: totalSeconds % SECONDS_PER_MINUTE,
  };
}

/** Returns a duration such as "1 h 5 min" or "30 s". */
export function formatDuration(totalSeconds: number): string {
  const { hours, minutes, seconds } = splitSeconds(totalSeconds);
  const parts = [];
  if (hours > 0) parts.push(`${hours} h`);
  if (minutes > 0 || totalSeconds === 0) parts.push(`${minutes} min`);
  if (seconds > 0) parts.push(`${seconds} s`);
  return parts.join(' ');
}

export function formatMinutes(minutes: number): string {
  return formatDuration(minutes * SECONDS_PER_MINUTE);
}

/** Returns a countdown such as "7:42" or "1:05:00". */
export function formatCountdown(totalSeconds: number): string {
  const { hours, minutes, seconds } = splitSeconds(totalSeconds);
  const padDigits = (value: number): string => String(value).padStart(2, '0');
  return hours > 0 ? `${hours}:${padDigits(minutes)}:${padDigits(seconds)}` : `${minutes}:${padDigits(seconds)}`;
}

export function formatTimeAgo(elapsedSeconds: number): string {
  if (elapsedSeconds < SECONDS_PER_MINUTE) return 'just now';
  if (elapsedSeconds < SECONDS_PER_DAY) return `${formatMinutes(Math.floor(elapsedSeconds / SECONDS_PER_MINUTE))} ago`;
  return `${formatCount(Math.floor(elapsedSeconds / SECONDS_PER_DAY), 'day')} ago`;
}

/** Returns the local date of an ISO 8601 `timestamp`, such as "7 Jan 2027". */
export function formatDate(timestamp: string): string {
  return new Date(timestamp).toLocaleDateString('en-GB', { day: 'numeric', month: 'short', year: 'numeric' });
}
