import { createIngredientRow, createStepRow, isIngredientRowEmpty, isStepRowEmpty } from '@domain/drafts/form-rows';
import type { Sections } from '@domain/drafts/form-sections';
import type { IngredientRow, RecipeForm, StepRow } from '@domain/drafts/recipe-draft';
import { appendIngredients, appendSteps } from '@domain/drafts/recipe-to-form';
import type { IdGenerator } from '@domain/ids/id-generator';
import { parseIngredientList, parseStepList } from '@domain/recipe-text/parse-lists';
import { strings } from '@presentation/i18n/strings';

/** What differs between the editor's two lists of sections. */
export interface ListKind<Row> {
  readonly labels: (typeof strings.editor.lists)['ingredient' | 'step'];
  readonly firstFieldName: string;
  readonly createRow: (id: string) => Row;
  readonly isRowEmpty: (row: Row) => boolean;
  readonly getSections: (form: RecipeForm) => Sections<Row>;
  readonly setSections: (form: RecipeForm, sections: Sections<Row>) => RecipeForm;
  readonly appendText: (form: RecipeForm, text: string, generateId: IdGenerator) => RecipeForm;
}

export const INGREDIENT_LIST: ListKind<IngredientRow> = {
  labels: strings.editor.lists.ingredient,
  firstFieldName: 'quantity',
  createRow: createIngredientRow,
  isRowEmpty: isIngredientRowEmpty,
  getSections: (form) => form.ingredientSections,
  setSections: (form, ingredientSections) => ({ ...form, ingredientSections }),
  appendText: (form, text, generateId) => appendIngredients(form, parseIngredientList(text), generateId),
};

export const STEP_LIST: ListKind<StepRow> = {
  labels: strings.editor.lists.step,
  firstFieldName: 'text',
  createRow: createStepRow,
  isRowEmpty: isStepRowEmpty,
  getSections: (form) => form.stepSections,
  setSections: (form, stepSections) => ({ ...form, stepSections }),
  appendText: (form, text, generateId) => appendSteps(form, parseStepList(text), generateId),
};
