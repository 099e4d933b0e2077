import { parseDurationField } from './parse-duration';
import { SECONDS_PER_HOUR, SECONDS_PER_MINUTE } from './time-units';

/** Returns `totalSeconds` as text that `parseDurationField` reads back exactly, such as "1 hr 5 min". */
export function formatDurationText(totalSeconds: number): string {
  const parts = [
    { count: Math.floor(totalSeconds / SECONDS_PER_HOUR), unit: 'hr' },
    { count: Math.floor((totalSeconds % SECONDS_PER_HOUR) / SECONDS_PER_MINUTE), unit: 'min' },
    { count: totalSeconds % SECONDS_PER_MINUTE, unit: 'sec' },
  ].filter(({ count }) => count > 0);
  return parts.length === 0 ? '0 min' : parts.map(({ count, unit }) => `${count} ${unit}`).join(' ');
}

/** Returns the seconds of a result of `formatDurationText`, in any letter case, and null for any other `text`. */
export function parseDurationText(text: string): number | null {
  const seconds = parseDurationField(text);
  return seconds !== null && formatDurationText(seconds) === text.toLowerCase() ? seconds : null;
}
