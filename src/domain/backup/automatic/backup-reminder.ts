import { MILLISECONDS_PER_DAY } from '@domain/measures/time-units';

import type { ChangeSummary } from './change-log';

const REMINDER_RECIPE_COUNT = 10;
const REMINDER_AGE_MS = 30 * MILLISECONDS_PER_DAY;
const POSTPONEMENT_MS = 14 * MILLISECONDS_PER_DAY;

export function isReminderDue(summary: ChangeSummary, postponedAt: string | null, now: number): boolean {
  const { changedRecipeCount, oldestChangeAt, hasRecipes } = summary;
  // The absolute value covers a device clock that is set back.
  const isPostponed = postponedAt !== null && Math.abs(now - Date.parse(postponedAt)) < POSTPONEMENT_MS;
  const hasOldChange = oldestChangeAt !== null && now - Date.parse(oldestChangeAt) > REMINDER_AGE_MS;
  return hasRecipes && !isPostponed && (changedRecipeCount >= REMINDER_RECIPE_COUNT || hasOldChange);
}
