import { formatIngredientLine } from '@domain/ingredients/format-ingredient';
import type { IngredientContent } from '@domain/ingredients/ingredient';
import type { RecipeContent } from '@domain/recipes/recipe-content';
import { cleanLine, cleanOptionalLine } from '@domain/text/clean-text';

import { assembleRecipeContent } from './assemble-recipe-content';
import type { HeadingLine, RawRecipe } from './raw-recipe';
import { joinLines } from '../lines/join-lines';
import { createHeadingLine, createTextLine, parseTextLines, type TextLine } from '../lines/text-line';
import { buildIngredientSections, buildStepSections } from '../sections/build-sections';

/** Other apps store a missing quantity as 0. */
function convertZeroToNull(quantity: number | null): number | null {
  return quantity !== null && quantity > 0 && Number.isFinite(quantity) ? quantity : null;
}

function cleanIngredient(ingredient: IngredientContent): IngredientContent {
  const quantityMax = convertZeroToNull(ingredient.quantityMax);
  const quantity = convertZeroToNull(ingredient.quantity) ?? quantityMax;
  return {
    quantity,
    quantityMax: quantityMax === quantity ? null : quantityMax,
    unit: cleanOptionalLine(ingredient.unit),
    name: cleanLine(ingredient.name),
    note: cleanOptionalLine(ingredient.note),
  };
}

function convertIngredientLine(line: string | HeadingLine | IngredientContent): TextLine[] {
  if (typeof line === 'string') return parseTextLines(line);
  if ('heading' in line) return [createHeadingLine(line.heading)];
  const ingredient = cleanIngredient(line);
  return [createTextLine(formatIngredientLine(ingredient), { ingredient })];
}

/** An entry with line breaks stays one step, unless its lines carry step numbers or headings of their own. */
function convertStepLine(line: string | HeadingLine): TextLine[] {
  if (typeof line !== 'string') return [createHeadingLine(line.heading)];
  return joinLines(parseTextLines(line), '\n', ({ marker }) => marker !== 'number');
}

/**
 * Returns `raw` as a recipe that is valid for `RECIPE_LIMITS`. What has no field or exceeds a limit goes to the notes.
 * Throws `LimitExceededError` if the notes then exceed their own limit.
 */
export function buildRecipeContent(raw: RawRecipe): RecipeContent {
  return assembleRecipeContent(raw, {
    ingredientSections: buildIngredientSections((raw.ingredientLines ?? []).flatMap(convertIngredientLine)),
    stepSections: buildStepSections((raw.stepLines ?? []).flatMap(convertStepLine)),
  });
}
