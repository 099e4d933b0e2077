import { hasTimerText, isIngredientRowEmpty, isStepRowEmpty } from '@application/editor/form/form-rows';
import type { TextFields } from '@application/editor/form/recipe-to-form';
import type { FormSection, IngredientRow, RecipeForm, StepRow } from '@domain/drafts/recipe-draft';

/** The owner of the fields that are in no row or section. */
export const RECIPE_OWNER_ID = 'recipe';

export interface FieldAddress {
  /** The id of a row or a section, or `RECIPE_OWNER_ID`. */
  readonly ownerId: string;
  readonly name: string;
}

export interface FieldEntry extends FieldAddress {
  readonly value: unknown;
  readonly isInEmptyRow?: boolean;
  /** True for a section's title, and for a note or a timer without text. Return does not move to these. */
  readonly isSkipped?: boolean;
}

export function isSameField(field: FieldAddress | null, { ownerId, name }: FieldAddress): boolean {
  return field?.ownerId === ownerId && field.name === name;
}

function listRecipeFields(form: RecipeForm, names: readonly (keyof TextFields)[]): FieldEntry[] {
  return names.map((name) => ({ ownerId: RECIPE_OWNER_ID, name, value: form[name] }));
}

function listIngredientFields(row: IngredientRow): FieldEntry[] {
  const isInEmptyRow = isIngredientRowEmpty(row);
  return (['quantity', 'unit', 'name', 'note'] as const).map((name) => ({
    ownerId: row.id,
    name,
    value: row[name],
    isInEmptyRow,
    isSkipped: name === 'note' && row.note === '',
  }));
}

function listStepFields(row: StepRow): FieldEntry[] {
  const owner = { ownerId: row.id, isInEmptyRow: isStepRowEmpty(row) };
  const timer = { ...owner, value: row.timer, isSkipped: !hasTimerText(row) };
  return [
    { ...owner, name: 'text', value: row.text },
    { ...timer, name: 'timer' },
    { ...timer, name: 'timerSeconds' },
  ];
}

function getTitleField({ id, title }: FormSection<unknown>): FieldEntry {
  return { ownerId: id, name: 'title', value: title, isSkipped: true };
}

/** Returns the fields of `form`, from top to bottom. */
export function listFormFields(form: RecipeForm): FieldEntry[] {
  return [
    ...listRecipeFields(form, ['title', 'description', 'prepMinutes', 'cookMinutes', 'waitingMinutes', 'servings']),
    ...form.ingredientSections.flatMap((section) => [
      getTitleField(section),
      ...section.rows.flatMap(listIngredientFields),
      { ownerId: section.id, name: 'pendingLine', value: section.pendingLine },
    ]),
    ...form.stepSections.flatMap((section) => [getTitleField(section), ...section.rows.flatMap(listStepFields)]),
    ...listRecipeFields(form, ['yieldText', 'source', 'notes']),
  ];
}

/** Returns the field that Return moves to from `field`. */
export function findNextField(form: RecipeForm, field: FieldAddress): FieldAddress | undefined {
  const fields = listFormFields(form);
  const index = fields.findIndex((entry) => isSameField(entry, field));
  return fields.slice(index + 1).find(({ isSkipped }) => isSkipped !== true);
}
