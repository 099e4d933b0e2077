import type { IngredientSectionContent, StepSectionContent } from '@domain/recipes/recipe-content';

import { buildIngredientSections, buildStepSections } from './build-sections';
import { assertTextLength } from './split-lines';
import { parseTextLines } from './text-line';

/**
 * Parses a pasted list of ingredients. No section of the result is empty. Rows are not cut to `RECIPE_LIMITS`.
 * Throws `LimitExceededError` if `text` is longer than `MAX_RECIPE_TEXT_LENGTH`.
 */
export function parseIngredientList(text: string): IngredientSectionContent[] {
  assertTextLength(text);
  return buildIngredientSections(parseTextLines(text));
}

/** Parses a pasted list of steps, under the same contract as `parseIngredientList`. */
export function parseStepList(text: string): StepSectionContent[] {
  assertTextLength(text);
  return buildStepSections(parseTextLines(text));
}
