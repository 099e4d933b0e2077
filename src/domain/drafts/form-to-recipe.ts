import isEqual from 'lodash/isEqual';

import { LimitExceededError } from '@domain/errors/errors';
import type { Ingredient } from '@domain/ingredients/ingredient';
import { parseQuantityField } from '@domain/quantities/parse-quantity';
import type { EditableRecipe, Step } from '@domain/recipes/recipe';
import { RECIPE_LIMITS } from '@domain/recipes/recipe-limits';
import { cleanLine, cleanText, convertEmptyToNull } from '@domain/text/clean-text';

import { isIngredientRowEmpty, isStepRowEmpty, parseTimerSeconds, parseWholeNumber } from './form-rows';
import { countRows, dropEmptyRows, type Sections } from './form-sections';
import type { IngredientRow, RecipeForm, StepRow } from './recipe-draft';

function parseOptionalLine(text: string | null): string | null {
  return convertEmptyToNull(cleanLine(text ?? ''));
}

function parseOptionalText(text: string): string | null {
  return convertEmptyToNull(cleanText(text));
}

function convertRowToIngredient({ id, quantity, unit, name, note }: IngredientRow): Ingredient {
  const result = parseQuantityField(quantity, unit);
  if ('errorCode' in result) throw new Error(`Quantity "${quantity}" of row "${id}" is ${result.errorCode}`);
  return { id, ...result.range, unit: parseOptionalLine(unit), name: cleanLine(name), note: parseOptionalLine(note) };
}

function convertRowToStep({ id, text, timer, photos }: StepRow): Step {
  return { id, text: cleanText(text), timerSeconds: parseTimerSeconds(timer), photos };
}

function dropEmptyFormRows(form: RecipeForm): RecipeForm {
  return {
    ...form,
    ingredientSections: dropEmptyRows(form.ingredientSections, isIngredientRowEmpty),
    stepSections: dropEmptyRows(form.stepSections, isStepRowEmpty),
  };
}

/** Returns whether the forms differ in more than empty rows. */
export function hasFormChanged(form: RecipeForm, originalForm: RecipeForm): boolean {
  return form !== originalForm && !isEqual(dropEmptyFormRows(form), dropEmptyFormRows(originalForm));
}

function assertWithinRowLimit(sections: Sections<unknown>): void {
  const count = Math.max(countRows(sections), sections.length);
  if (count > RECIPE_LIMITS.rowCount) {
    throw new LimitExceededError(`Row or section count is ${count}, expected at most ${RECIPE_LIMITS.rowCount}`);
  }
}

/** The fields of `form` must have passed validation. */
export function convertFormToRecipe(form: RecipeForm, recipeId: string): EditableRecipe {
  const { ingredientSections, stepSections } = dropEmptyFormRows(form);
  const servings = parseWholeNumber(form.servings);
  assertWithinRowLimit(ingredientSections);
  assertWithinRowLimit(stepSections);

  return {
    id: recipeId,
    title: cleanLine(form.title),
    description: parseOptionalText(form.description),
    source: parseOptionalText(form.source),
    notes: parseOptionalText(form.notes),
    prepMinutes: parseWholeNumber(form.prepMinutes),
    cookMinutes: parseWholeNumber(form.cookMinutes),
    servings: servings ?? 1,
    hasServingCount: servings !== null,
    yieldText: parseOptionalLine(form.yieldText),
    tagIds: form.tagIds,
    coverPhotos: form.coverPhotos,
    ingredientSections: ingredientSections.map(({ id, title, rows }) => ({
      id,
      title: parseOptionalLine(title),
      ingredients: rows.map(convertRowToIngredient),
    })),
    stepSections: stepSections.map(({ id, title, rows }) => ({
      id,
      title: parseOptionalLine(title),
      steps: rows.map(convertRowToStep),
    })),
  };
}
