import { MINUTES_PER_HOUR } from './scheduling/epoch-minute';

/** A longer duration changes by more. Each `from` is a multiple of its own increment and of the previous one. */
const INCREMENTS = [
  { from: 0, minutes: 1 },
  { from: 15, minutes: 5 },
  { from: MINUTES_PER_HOUR, minutes: 10 },
  { from: 2 * MINUTES_PER_HOUR, minutes: 30 },
  { from: 4 * MINUTES_PER_HOUR, minutes: MINUTES_PER_HOUR },
  { from: 24 * MINUTES_PER_HOUR, minutes: 12 * MINUTES_PER_HOUR },
];

/** Returns the nearest multiple of `increment` above or below `value`. */
export function getAdjacentMultiple(value: number, increment: number, direction: -1 | 1): number {
  const round = direction > 0 ? Math.floor : Math.ceil;
  return (round(value / increment) + direction) * increment;
}

/** Returns the duration that a stepper shows after `minutes`. */
export function getAdjacentDuration(minutes: number, direction: -1 | 1, minIncrement = 1): number {
  const increment = INCREMENTS.findLast(({ from }) => (direction > 0 ? minutes >= from : minutes > from));
  return getAdjacentMultiple(minutes, Math.max(increment?.minutes ?? 1, minIncrement), direction);
}
