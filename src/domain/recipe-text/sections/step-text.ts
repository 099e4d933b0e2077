import { formatDurationText, parseDurationText } from '@domain/durations/duration-text';
import type { StepContent } from '@domain/recipes/recipe-content';
import { isInRange, RECIPE_LIMITS } from '@domain/recipes/recipe-limits';

const TIMER_PREFIX = ' ⏱ ';

/** Returns a step's text followed by its timer, as in "Simmer. ⏱ 10 min". */
export function formatStepText({ text, timerSeconds }: StepContent): string {
  return timerSeconds === null ? text : text + TIMER_PREFIX + formatDurationText(timerSeconds);
}

/** The inverse of `formatStepText`. */
export function parseStepText(text: string): StepContent {
  const timerIndex = text.lastIndexOf(TIMER_PREFIX);
  const timerSeconds = timerIndex === -1 ? null : parseDurationText(text.slice(timerIndex + TIMER_PREFIX.length));
  const hasTimer = timerSeconds !== null && isInRange(timerSeconds, RECIPE_LIMITS.timerSeconds);
  return hasTimer ? { text: text.slice(0, timerIndex), timerSeconds } : { text, timerSeconds: null };
}
