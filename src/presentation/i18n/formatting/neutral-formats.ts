// The formats that are the same in every language.
import { splitSeconds } from '@domain/measures/format-duration';

/** Returns "25 min · 4 servings", without the `details` that are null. */
export function joinDetails(...details: readonly (string | null)[]): string {
  return details.filter((detail) => detail !== null).join(' · ');
}

/** Returns "leeks, rice and peas". */
export function joinList(items: readonly string[], conjunction: string): string {
  return items.length < 2 ? items.join() : `${items.slice(0, -1).join(', ')} ${conjunction} ${items.at(-1)}`;
}

/** Returns "Quantity" for `index` 0, and "Quantity 2" for `index` 1. */
export function appendOrdinal(label: string, index: number): string {
  return index === 0 ? label : `${label} ${index + 1}`;
}

export function formatCounter(index: number, count: number): string {
  return `${index + 1} / ${count}`;
}

export function formatMoreCount(count: number): string {
  return `+${count}`;
}

export function formatTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Returns ":05". */
export function formatClockMinute(minute: number): string {
  return `:${formatTwoDigits(minute)}`;
}

/** Returns a countdown such as "7:42" or "1:05:00". */
export function formatTimerDigits(totalSeconds: number): string {
  const { hours, minutes, seconds } = splitSeconds(totalSeconds);
  return `${hours > 0 ? `${hours}:${formatTwoDigits(minutes)}` : minutes}:${formatTwoDigits(seconds)}`;
}

/** Joins each number of `text` to its unit with a non-breaking space. */
export function attachUnits(text: string): string {
  return text.replace(/(\d) /g, '$1\u00a0');
}
