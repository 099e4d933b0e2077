import type { IngredientSectionContent, StepSectionContent } from '@domain/recipes/recipe-content';

import { parseTextLines } from './lines/text-line';
import { buildIngredientSections, buildStepSections } from './sections/build-sections';
import { assertTextSize } from './text-limits';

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
