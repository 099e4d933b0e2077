import { createDurationFormatter, type DurationFormatter } from '@domain/measures/format-duration';
import { SECONDS_PER_DAY, SECONDS_PER_MINUTE } from '@domain/measures/time-units';

interface DurationConventions {
  readonly units: readonly [hour: string, minute: string, second: string];
  readonly formatDayCount: (dayCount: number) => string;
}

interface DurationFormats {
  readonly formatDuration: DurationFormatter;
  /** Counts in days from two days on, because a rise of "36 h" is read more easily than "1 day 12 h". */
  readonly formatMinutes: (minutes: number) => string;
  /** Rounds down to whole minutes, and from one day on to whole days. */
  readonly formatRoundedDuration: DurationFormatter;
}

export function createDurationFormats({ units, formatDayCount }: DurationConventions): DurationFormats {
  const formatDuration = createDurationFormatter(...units);

  function formatMinutes(minutes: number): string {
    const totalSeconds = minutes * SECONDS_PER_MINUTE;
    const dayCount = Math.floor(totalSeconds / SECONDS_PER_DAY);
    if (dayCount < 2) return formatDuration(totalSeconds);
    const remainingSeconds = totalSeconds % SECONDS_PER_DAY;
    const days = formatDayCount(dayCount);
    return remainingSeconds === 0 ? days : `${days} ${formatDuration(remainingSeconds)}`;
  }

  function formatRoundedDuration(totalSeconds: number): string {
    return totalSeconds < SECONDS_PER_DAY
      ? formatMinutes(Math.floor(totalSeconds / SECONDS_PER_MINUTE))
      : formatDayCount(Math.floor(totalSeconds / SECONDS_PER_DAY));
  }

  return { formatDuration, formatMinutes, formatRoundedDuration };
}
