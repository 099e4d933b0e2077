import type { Sections } from '@domain/drafts/form-sections';
import type { RecipeForm } from '@domain/drafts/recipe-draft';

import { RECIPE_OWNER_ID } from './recipe-form-schema';

export interface FieldAddress {
  /** The id of a row or a section, or `RECIPE_OWNER_ID`. */
  readonly ownerId: string;
  readonly name: string;
}

function listFields(ownerId: string, names: readonly string[]): FieldAddress[] {
  return names.map((name) => ({ ownerId, name }));
}

function listSectionFields<Row extends { readonly id: string }>(
  sections: Sections<Row>,
  listFieldNames: (row: Row) => string[],
): FieldAddress[] {
  return sections.flatMap(({ id, rows }) => [
    { ownerId: id, name: 'title' },
    ...rows.flatMap((row) => listFields(row.id, listFieldNames(row))),
  ]);
}

/** Returns the fields that the editor shows for `form`, from top to bottom. */
export function listFormFields(form: RecipeForm): FieldAddress[] {
  return [
    ...listFields(RECIPE_OWNER_ID, ['title', 'description', 'prepMinutes', 'cookMinutes', 'servings']),
    ...listSectionFields(form.ingredientSections, ({ note }) => [
      'quantity',
      'unit',
      'name',
      ...(note === null ? [] : ['note']),
    ]),
    ...listSectionFields(form.stepSections, ({ timer }) =>
      timer === null ? ['text'] : ['text', 'timer', 'timerSeconds'],
    ),
    ...listFields(RECIPE_OWNER_ID, ['yieldText', 'source', 'notes']),
  ];
}

/** Returns the field that Return moves to from `field`. It skips section titles, which are optional. */
export function findNextField(form: RecipeForm, field: FieldAddress): FieldAddress | undefined {
  const fields = listFormFields(form);
  const index = fields.findIndex(({ ownerId, name }) => ownerId === field.ownerId && name === field.name);
  return fields.slice(index + 1).find(({ name }) => name !== 'title');
}
