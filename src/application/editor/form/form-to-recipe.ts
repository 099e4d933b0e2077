import isEqual from 'lodash/isEqual';

import type { IngredientRow, RecipeForm, StepRow } from '@domain/drafts/recipe-draft';
import { assertAtMost } from '@domain/errors/limit-assertions';
import type { DecimalMark } from '@domain/measures/format-quantity';
import type { Ingredient } from '@domain/parsing/ingredient-line/ingredient';
import { parseQuantityField } from '@domain/parsing/tokens/parse-quantity';
import type { RecipeInput, Step } from '@domain/recipes/recipe';
import { createServingFields } from '@domain/recipes/recipe-content';
import { RECIPE_LIMITS } from '@domain/recipes/recipe-limits';
import { cleanLine, cleanOptionalLine, cleanOptionalText, cleanText } from '@domain/text/clean-text';

import { isIngredientRowEmpty, isStepRowEmpty, parseTimerSeconds, parseWholeNumber } from './form-rows';
import { countRows, dropEmptyRows, type Sections } from './form-sections';

function convertRowToIngredient(
  { id, quantity, unit, name, note }: IngredientRow,
  decimalMark: DecimalMark,
): Ingredient {
  const result = parseQuantityField(quantity, unit, decimalMark);
  if ('errorCode' in result) throw new Error(`Quantity "${quantity}" of row "${id}" is ${result.errorCode}`);
  return { id, ...result.range, unit: cleanOptionalLine(unit), name: cleanLine(name), note: cleanOptionalLine(note) };
}

function convertRowToStep({ id, text, timer, photos }: StepRow): Step {
  return { id, text: cleanText(text), timerSeconds: parseTimerSeconds(timer), photos };
}

export function dropEmptyFormRows(form: RecipeForm): RecipeForm {
  return {
    ...form,
    ingredientSections: dropEmptyRows(form.ingredientSections, isIngredientRowEmpty),
    stepSections: dropEmptyRows(form.stepSections, isStepRowEmpty),
  };
}

function getComparedFields({ newTags, ...form }: RecipeForm): RecipeForm {
  const ingredientSections = form.ingredientSections.map((section) => ({ pendingLine: '', ...section }));
  return dropEmptyFormRows({ ...form, ingredientSections });
}

/** Returns whether the forms differ in more than empty rows and unselected new tags. */
export function hasFormChanged(form: RecipeForm, originalForm: RecipeForm): boolean {
  return form !== originalForm && !isEqual(getComparedFields(form), getComparedFields(originalForm));
}

function assertWithinRowLimit(sections: Sections<unknown>): void {
  assertAtMost('Row count', countRows(sections), RECIPE_LIMITS.rowCount);
  assertAtMost('Section count', sections.length, RECIPE_LIMITS.rowCount);
}

/** The fields of `form` must have passed `splitTypedLines` and validation. */
export function convertFormToRecipe(form: RecipeForm, recipeId: string, decimalMark: DecimalMark): RecipeInput {
  const { ingredientSections, stepSections } = dropEmptyFormRows(form);
  assertWithinRowLimit(ingredientSections);
  assertWithinRowLimit(stepSections);

  return {
    id: recipeId,
    title: cleanLine(form.title),
    description: cleanOptionalText(form.description),
    source: cleanOptionalText(form.source),
    notes: cleanOptionalText(form.notes),
    prepMinutes: parseWholeNumber(form.prepMinutes),
    cookMinutes: parseWholeNumber(form.cookMinutes),
    waitingMinutes: parseWholeNumber(form.waitingMinutes),
    ...createServingFields(parseWholeNumber(form.servings)),
    yieldText: cleanOptionalLine(form.yieldText),
    tagIds: form.tagIds,
    coverPhotos: form.coverPhotos,
    ingredientSections: ingredientSections.map(({ id, title, rows }) => ({
      id,
      title: cleanOptionalLine(title),
      ingredients: rows.map((row) => convertRowToIngredient(row, decimalMark)),
    })),
    stepSections: stepSections.map(({ id, title, rows }) => ({
      id,
      title: cleanOptionalLine(title),
      steps: rows.map(convertRowToStep),
    })),
  };
}
