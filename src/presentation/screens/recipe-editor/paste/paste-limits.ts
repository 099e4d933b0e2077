import { countRows } from '@domain/drafts/form-sections';
import type { RecipeForm } from '@domain/drafts/recipe-draft';
import { LimitExceededError } from '@domain/errors/errors';
import { MAX_RECIPE_TEXT_LENGTH } from '@domain/recipe-text/parse-recipe-text';
import { RECIPE_LIMITS } from '@domain/recipes/recipe-limits';
import { formatErrorMessage } from '@presentation/i18n/error-messages';
import { strings } from '@presentation/i18n/strings';

/** Puts `text` into the form. Returns the message that says why `text` was refused, or undefined on success. */
export type TextHandler = (text: string) => string | undefined;

/** Returns the result of `handleText`, or a message if `text` exceeds a limit of the parser. */
export function submitWithinLimits(text: string, handleText: TextHandler): string | undefined {
  if (text.length > MAX_RECIPE_TEXT_LENGTH) return strings.validation.formatMaxLength(MAX_RECIPE_TEXT_LENGTH);
  try {
    return handleText(text);
  } catch (error) {
    if (error instanceof LimitExceededError) return formatErrorMessage(error);
    throw error;
  }
}

export function getRowCountError({ ingredientSections, stepSections }: RecipeForm): string | undefined {
  const rowCount = Math.max(countRows(ingredientSections), countRows(stepSections));
  return rowCount > RECIPE_LIMITS.rowCount ? strings.validation.formatMaxRows(RECIPE_LIMITS.rowCount) : undefined;
}
