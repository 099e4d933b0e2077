import { SECONDS_PER_HOUR, SECONDS_PER_MINUTE } from './time-units';

export function splitSeconds(totalSeconds: number): { hours: number; minutes: number; seconds: number } {
  return {
    hours: Math.floor(totalSeconds / SECONDS_PER_HOUR),
    minutes: Math.floor((totalSeconds % SECONDS_PER_HOUR) / SECONDS_PER_MINUTE),
    seconds: totalSeconds % SECONDS_PER_MINUTE,
  };
}

/** Returns a duration such as "1 h 5 min" or "30 s". */
export type DurationFormatter = (totalSeconds: number) => string;

export function createDurationFormatter(hourUnit: string, minuteUnit: string, secondUnit: string): DurationFormatter {
  return (totalSeconds) => {
    const { hours, minutes, seconds } = splitSeconds(totalSeconds);
    const parts = [];
    if (hours > 0) parts.push(`${hours} ${hourUnit}`);
    if (minutes > 0 || totalSeconds === 0) parts.push(`${minutes} ${minuteUnit}`);
    if (seconds > 0) parts.push(`${seconds} ${secondUnit}`);
    return parts.join(' ');
  };
}
