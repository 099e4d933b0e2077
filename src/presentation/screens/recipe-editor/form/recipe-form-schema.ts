import get from 'lodash/get';
import toPath from 'lodash/toPath';
import { array, mixed, object, type Schema, string, type StringSchema, ValidationError } from 'yup';

import {
  isBlank,
  isIngredientRowEmpty,
  isStepRowEmpty,
  parseTimerSeconds,
  parseWholeNumber,
} from '@domain/drafts/form-rows';
import type { IngredientRow, RecipeForm, StepRow } from '@domain/drafts/recipe-draft';
import { parseQuantityField } from '@domain/quantities/parse-quantity';
import { isInRange, type NumberRange, RECIPE_LIMITS } from '@domain/recipes/recipe-limits';
import { strings } from '@presentation/i18n/strings';

/** Messages by field name. */
export type FieldErrors = Readonly<Partial<Record<string, string>>>;

/** Errors by the id of the row or section that has the field, so that they follow it when it moves. */
export type FormErrors = Readonly<Partial<Record<string, FieldErrors>>>;

/** The owner of the fields that are in no row or section. */
export const RECIPE_OWNER_ID = 'recipe';

const messages = strings.validation;

export function getQuantityError({ quantity, unit }: Pick<IngredientRow, 'quantity' | 'unit'>): string | undefined {
  const result = parseQuantityField(quantity, unit);
  return 'errorCode' in result ? messages.quantity[result.errorCode] : undefined;
}

function createTextSchema(maxLength: number): StringSchema<string> {
  return string()
    .defined()
    .test('length', messages.formatMaxLength(maxLength), (text) => text.trim().length <= maxLength);
}

function isAbsentOrInRange(value: number | null, range: NumberRange): boolean {
  return value === null || isInRange(value, range);
}

function createWholeNumberSchema(range: NumberRange): Schema {
  return string()
    .defined()
    .test('range', messages.formatWholeNumber(range), (text) => isAbsentOrInRange(parseWholeNumber(text), range));
}

function createSectionsSchema(rowSchema: Schema): Schema {
  return array(object({ title: createTextSchema(RECIPE_LIMITS.sectionTitleLength), rows: array(rowSchema) }));
}

const ingredientRowSchema = object({
  quantity: string().test('quantity', (_text, context) => {
    const message = getQuantityError(context.parent as IngredientRow);
    return message === undefined || context.createError({ message });
  }),
  unit: createTextSchema(RECIPE_LIMITS.unitLength),
  name: createTextSchema(RECIPE_LIMITS.ingredientNameLength).test(
    'required',
    messages.nameRequired,
    (name, context) => !isBlank(name) || isIngredientRowEmpty(context.parent as IngredientRow),
  ),
  note: string()
    .nullable()
    .max(RECIPE_LIMITS.ingredientNoteLength, messages.formatMaxLength(RECIPE_LIMITS.ingredientNoteLength)),
});

const stepRowSchema = object({
  text: createTextSchema(RECIPE_LIMITS.stepTextLength).test(
    'required',
    messages.stepTextRequired,
    (text, context) => !isBlank(text) || isStepRowEmpty(context.parent as StepRow),
  ),
  timer: mixed<NonNullable<StepRow['timer']>>()
    .nullable()
    .test('range', messages.timer, (timer) =>
      isAbsentOrInRange(parseTimerSeconds(timer ?? null), RECIPE_LIMITS.timerSeconds),
    ),
});

const recipeFormSchema = object({
  title: createTextSchema(RECIPE_LIMITS.titleLength).test(
    'required',
    messages.titleRequired,
    (title) => !isBlank(title),
  ),
  description: createTextSchema(RECIPE_LIMITS.descriptionLength),
  prepMinutes: createWholeNumberSchema(RECIPE_LIMITS.minutes),
  cookMinutes: createWholeNumberSchema(RECIPE_LIMITS.minutes),
  servings: createWholeNumberSchema(RECIPE_LIMITS.servings),
  yieldText: createTextSchema(RECIPE_LIMITS.yieldTextLength),
  source: createTextSchema(RECIPE_LIMITS.sourceLength),
  notes: createTextSchema(RECIPE_LIMITS.notesLength),
  ingredientSections: createSectionsSchema(ingredientRowSchema),
  stepSections: createSectionsSchema(stepRowSchema),
});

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

export function validateRecipeForm(form: RecipeForm): FormErrors {
  try {
    recipeFormSchema.validateSync(form, { abortEarly: false, strict: true });
    return {};
  } catch (error) {
    if (error instanceof ValidationError) return groupErrorsByOwner(form, error.inner);
    throw error;
  }
}
