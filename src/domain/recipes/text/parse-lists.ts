import { assertTextSize } from '@domain/parsing/document/lines/text-limits';
import { parseTextLines } from '@domain/parsing/document/lines/text-line';
import type { IngredientSectionContent, StepSectionContent } from '@domain/recipes/recipe-content';

import { parseLists } from '../content/build-lists';

/**
 * Parses a pasted list of ingredients. No section of the result is empty. Rows are not cut to `RECIPE_LIMITS`.
 * Throws `LimitExceededError` if `text` exceeds a limit of `assertTextSize`.
 */
export function parseIngredientList(text: string): readonly IngredientSectionContent[] {
  assertTextSize(text);
  return parseLists(parseTextLines(text), []).ingredientSections;
}

/** Parses a pasted list of steps, under the same contract as `parseIngredientList`. */
export function parseStepList(text: string): readonly StepSectionContent[] {
  assertTextSize(text);
  return parseLists([], parseTextLines(text)).stepSections;
}
