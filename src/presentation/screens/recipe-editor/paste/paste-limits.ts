import { countRows } from '@domain/drafts/form-sections';
import type { RecipeForm } from '@domain/drafts/recipe-draft';
import { MAX_RECIPE_TEXT_LENGTH } from '@domain/recipe-text/parse-recipe-text';
import { RECIPE_LIMITS } from '@domain/recipes/recipe-limits';
import { strings } from '@presentation/i18n/strings';

export function getTextLengthError(text: string): string | undefined {
  return text.length > MAX_RECIPE_TEXT_LENGTH ? strings.validation.formatMaxLength(MAX_RECIPE_TEXT_LENGTH) : undefined;
}

export function getRowCountError({ ingredientSections, stepSections }: RecipeForm): string | undefined {
  const rowCount = Math.max(countRows(ingredientSections), countRows(stepSections));
  return rowCount > RECIPE_LIMITS.rowCount ? strings.validation.formatMaxRows(RECIPE_LIMITS.rowCount) : undefined;
}
