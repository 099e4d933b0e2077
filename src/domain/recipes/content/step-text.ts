import { isInRange } from '@domain/errors/number-range';
import { parseWholeDuration } from '@domain/parsing/step-text/parse-duration';
import type { StepContent } from '@domain/recipes/recipe-content';
import { RECIPE_LIMITS } from '@domain/recipes/recipe-limits';

import type { RecipeLabels } from './recipe-labels';

const TIMER_PREFIX = ' ⏱ ';

/** Returns a step's text followed by its timer, as in "Simmer. ⏱ 10 min". */
export function formatStepText({ text, timerSeconds }: StepContent, labels: RecipeLabels): string {
  return timerSeconds === null ? text : text + TIMER_PREFIX + labels.formatDuration(timerSeconds);
}

/** The inverse of `formatStepText`. */
export function parseStepText(text: string): StepContent {
  const timerIndex = text.lastIndexOf(TIMER_PREFIX);
  const timerSeconds = timerIndex === -1 ? null : parseWholeDuration(text.slice(timerIndex + TIMER_PREFIX.length));
  const hasTimer = timerSeconds !== null && isInRange(timerSeconds, RECIPE_LIMITS.timerSeconds);
  return hasTimer ? { text: text.slice(0, timerIndex), timerSeconds } : { text, timerSeconds: null };
}
