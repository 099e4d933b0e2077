import { parseWholeNumber } from '@application/editor/form/form-rows';
import { isInRange } from '@domain/errors/number-range';
import { SECONDS_PER_HOUR, SECONDS_PER_MINUTE } from '@domain/measures/time-units';
import { RECIPE_LIMITS } from '@domain/recipes/recipe-limits';

export const DURATION_UNITS = ['hours', 'minutes', 'seconds'] as const;

type DurationUnit = (typeof DURATION_UNITS)[number];

/** The text of each field. An empty one counts as 0, and "90" minutes is valid. */
export type DurationForm = Readonly<Record<DurationUnit, string>>;

const STEP_SIZES: Readonly<Record<DurationUnit, number>> = { hours: 1, minutes: 1, seconds: 5 };

/** Returns the total in seconds, or null if a field is no whole number or the total is outside a timer's limits. */
export function parseDurationForm(form: DurationForm): number | null {
  const readCount = (unit: DurationUnit): number => parseWholeNumber(form[unit]) ?? 0;
  const totalSeconds =
    readCount('hours') * SECONDS_PER_HOUR + readCount('minutes') * SECONDS_PER_MINUTE + readCount('seconds');
  return isInRange(totalSeconds, RECIPE_LIMITS.timerSeconds) ? totalSeconds : null;
}

/** Moves one field a step in `direction`, but not below 0. Text that is no number counts as 0. */
export function stepDurationField(form: DurationForm, unit: DurationUnit, direction: -1 | 1): DurationForm {
  const count = parseWholeNumber(form[unit]) ?? 0;
  return { ...form, [unit]: String(Math.max(0, (Number.isNaN(count) ? 0 : count) + direction * STEP_SIZES[unit])) };
}
