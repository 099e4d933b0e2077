import get from 'lodash/get';
import toPath from 'lodash/toPath';
import { array, mixed, object, type Schema, string, type StringSchema, ValidationError } from 'yup';

import {
  isBlank,
  isIngredientRowEmpty,
  isStepRowEmpty,
  parseTimerSeconds,
  parseWholeNumber,
} from '@application/editor/form/form-rows';
import { countRows } from '@application/editor/form/form-sections';
import { dropEmptyFormRows } from '@application/editor/form/form-to-recipe';
import type { IngredientRow, RecipeForm, StepRow } from '@domain/drafts/recipe-draft';
import { isInRange, type NumberRange } from '@domain/errors/number-range';
import { parseQuantityField } from '@domain/parsing/tokens/parse-quantity';
import { RECIPE_LIMITS } from '@domain/recipes/recipe-limits';
import type { Strings } from '@presentation/i18n/strings';

import { RECIPE_OWNER_ID } from './field-order';

/** Messages by field name. */
export type FieldErrors = Readonly<Partial<Record<string, string>>>;

/** Errors by the id of the row or section that has the field, so that they follow it when it moves. */
export type FormErrors = Readonly<Partial<Record<string, FieldErrors>>>;

export function getQuantityError(
  { quantity, unit }: Pick<IngredientRow, 'quantity' | 'unit'>,
  strings: Strings,
): string | undefined {
  const result = parseQuantityField(quantity, unit, strings.decimalMark);
  return 'errorCode' in result ? strings.validation.quantity[result.errorCode] : undefined;
}

export function getRowCountError(form: RecipeForm, strings: Strings): string | undefined {
  const { ingredientSections, stepSections } = dropEmptyFormRows(form);
  const rowCount = Math.max(countRows(ingredientSections), countRows(stepSections));
  return rowCount > RECIPE_LIMITS.rowCount ? strings.validation.formatMaxRows(RECIPE_LIMITS.rowCount) : undefined;
}

function createTextSchema(maxLength: number, strings: Strings): StringSchema<string> {
  return string()
    .defined()
    .test('length', strings.validation.formatMaxLength(maxLength), (text) => text.trim().length <= maxLength);
}

function isAbsentOrInRange(value: number | null, range: NumberRange): boolean {
  return value === null || isInRange(value, range);
}

function createWholeNumberSchema(range: NumberRange, strings: Strings): Schema {
  return string()
    .defined()
    .test('range', strings.validation.formatWholeNumber(range), (text) =>
      isAbsentOrInRange(parseWholeNumber(text), range),
    );
}

function createSectionsSchema(rowSchema: Schema, strings: Strings): Schema {
  return array(object({ title: createTextSchema(RECIPE_LIMITS.sectionTitleLength, strings), rows: array(rowSchema) }));
}

function createIngredientRowSchema(strings: Strings): Schema {
  return object({
    quantity: string().test('quantity', (_text, context) => {
      const message = getQuantityError(context.parent as IngredientRow, strings);
      return message === undefined || context.createError({ message });
    }),
    unit: createTextSchema(RECIPE_LIMITS.unitLength, strings),
    name: createTextSchema(RECIPE_LIMITS.ingredientNameLength, strings).test(
      'required',
      strings.validation.nameRequired,
      (name, context) => !isBlank(name) || isIngredientRowEmpty(context.parent as IngredientRow),
    ),
    note: createTextSchema(RECIPE_LIMITS.ingredientNoteLength, strings),
  });
}

function createStepRowSchema(strings: Strings): Schema {
  return object({
    text: createTextSchema(RECIPE_LIMITS.stepTextLength, strings).test(
      'required',
      strings.validation.stepTextRequired,
      (text, context) => !isBlank(text) || isStepRowEmpty(context.parent as StepRow),
    ),
    timer: mixed<StepRow['timer']>()
      .defined()
      .test('range', strings.validation.timer, (timer) =>
        isAbsentOrInRange(parseTimerSeconds(timer), RECIPE_LIMITS.timerSeconds),
      ),
  });
}

function createRecipeFormSchema(strings: Strings): Schema {
  return object({
    title: createTextSchema(RECIPE_LIMITS.titleLength, strings).test(
      'required',
      strings.validation.titleRequired,
      (title) => !isBlank(title),
    ),
    description: createTextSchema(RECIPE_LIMITS.descriptionLength, strings),
    prepMinutes: createWholeNumberSchema(RECIPE_LIMITS.minutes, strings),
    cookMinutes: createWholeNumberSchema(RECIPE_LIMITS.minutes, strings),
    waitingMinutes: createWholeNumberSchema(RECIPE_LIMITS.waitingMinutes, strings),
    servings: createWholeNumberSchema(RECIPE_LIMITS.servings, strings),
    yieldText: createTextSchema(RECIPE_LIMITS.yieldTextLength, strings),
    source: createTextSchema(RECIPE_LIMITS.sourceLength, strings),
    notes: createTextSchema(RECIPE_LIMITS.notesLength, strings),
    ingredientSections: createSectionsSchema(createIngredientRowSchema(strings), strings),
    stepSections: createSectionsSchema(createStepRowSchema(strings), strings),
  });
}

function groupErrorsByOwner(form: RecipeForm, validationErrors: readonly ValidationError[]): FormErrors {
  const errors: Record<string, FieldErrors> = {};
  for (const { path, message } of validationErrors) {
    const ownerPath = toPath(path);
    const fieldName = ownerPath.pop() ?? '';
    const ownerId = get(form, [...ownerPath, 'id'], RECIPE_OWNER_ID) as string;
    errors[ownerId] = { ...errors[ownerId], [fieldName]: message };
  }
  return errors;
}

export function validateRecipeForm(form: RecipeForm, strings: Strings): FormErrors {
  try {
    createRecipeFormSchema(strings).validateSync(form, { abortEarly: false, strict: true });
    return {};
  } catch (error) {
    if (error instanceof ValidationError) return groupErrorsByOwner(form, error.inner);
    throw error;
  }
}
