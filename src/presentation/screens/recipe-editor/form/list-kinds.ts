import {
  createIngredientRow,
  createStepRow,
  isIngredientRowEmpty,
  isStepRowEmpty,
} from '@application/editor/form/form-rows';
import type { Sections } from '@application/editor/form/form-sections';
import { appendIngredients, appendSteps } from '@application/editor/form/recipe-to-form';
import type { IngredientRow, RecipeForm, StepRow } from '@domain/drafts/recipe-draft';
import type { IdGenerator } from '@domain/ids/id-generator';
import type { DecimalMark } from '@domain/measures/format-quantity';
import { parseIngredientList, parseStepList } from '@domain/recipes/text/parse-lists';

/** What differs between the editor's two lists of sections. */
export interface ListKind<Row> {
  readonly name: 'ingredient' | 'step';
  readonly createRow: (id: string) => Row;
  readonly isRowEmpty: (row: Row) => boolean;
  readonly getSections: (form: RecipeForm) => Sections<Row>;
  readonly setSections: (form: RecipeForm, sections: Sections<Row>) => RecipeForm;
  readonly appendText: (
    form: RecipeForm,
    text: string,
    generateId: IdGenerator,
    decimalMark: DecimalMark,
  ) => RecipeForm;
}

export const INGREDIENT_LIST: ListKind<IngredientRow> = {
  name: 'ingredient',
  createRow: createIngredientRow,
  isRowEmpty: isIngredientRowEmpty,
  getSections: (form) => form.ingredientSections,
  setSections: (form, ingredientSections) => ({ ...form, ingredientSections }),
  appendText: (form, text, generateId, decimalMark) =>
    appendIngredients(form, parseIngredientList(text), generateId, decimalMark),
};

export const STEP_LIST: ListKind<StepRow> = {
  name: 'step',
  createRow: createStepRow,
  isRowEmpty: isStepRowEmpty,
  getSections: (form) => form.stepSections,
  setSections: (form, stepSections) => ({ ...form, stepSections }),
  appendText: (form, text, generateId) => appendSteps(form, parseStepList(text), generateId),
};
