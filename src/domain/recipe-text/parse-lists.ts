import type { IngredientSectionContent, StepSectionContent } from '@domain/recipes/recipe-content';

import { buildIngredientSections, buildStepSections } from './build-sections';
import { assertTextSize } from './split-lines';
import { parseTextLines } from './text-line';

/**
 * Parses a pasted list of ingredients. No section of the result is empty. Rows are not cut to `RECIPE_LIMITS`.
 * Throws `LimitExceededError` if `text` exceeds a limit of `assertTextSize`.
 */
export function parseIngredientList(text: string): IngredientSectionContent[] {
  assertTextSize(text);
  return buildIngredientSections(parseTextLines(text));
}

/** Parses a pasted list of steps, under the same contract as `parseIngredientList`. */
export function parseStepList(text: string): StepSectionContent[] {
  assertTextSize(text);
  return buildStepSections(parseTextLines(text));
}
