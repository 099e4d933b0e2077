import type { RecipeForm } from '@domain/drafts/recipe-draft';
import type { IdGenerator } from '@domain/ids/id-generator';
import type { DecimalMark } from '@domain/measures/format-quantity';
import type { Recipe } from '@domain/recipes/recipe';
import type { IngredientSectionContent, RecipeContent, StepSectionContent } from '@domain/recipes/recipe-content';

import {
  convertIngredientToRow,
  convertStepToRow,
  createIngredientRow,
  createStepRow,
  isIngredientRowEmpty,
  isStepRowEmpty,
} from './form-rows';
import { appendSections, dropEmptyRows, type Sections } from './form-sections';

export const DEFAULT_SERVINGS = '4';

export type TextFields = Omit<RecipeForm, 'tagIds' | 'newTags' | 'coverPhotos' | 'ingredientSections' | 'stepSections'>;

export function getTextFields(content: RecipeContent): TextFields {
  return {
    title: content.title,
    description: content.description ?? '',
    prepMinutes: String(content.prepMinutes ?? ''),
    cookMinutes: String(content.cookMinutes ?? ''),
    waitingMinutes: String(content.waitingMinutes ?? ''),
    servings: content.hasServingCount ? String(content.servings) : '',
    yieldText: content.yieldText ?? '',
    source: content.source ?? '',
    notes: content.notes ?? '',
  };
}

export function createEmptyForm(generateId: IdGenerator): RecipeForm {
  return {
    title: '',
    description: '',
    prepMinutes: '',
    cookMinutes: '',
    waitingMinutes: '',
    servings: DEFAULT_SERVINGS,
    yieldText: '',
    source: '',
    notes: '',
    tagIds: [],
    coverPhotos: [],
    ingredientSections: [{ id: generateId(), title: '', rows: [createIngredientRow(generateId())] }],
    stepSections: [{ id: generateId(), title: '', rows: [createStepRow(generateId())] }],
  };
}

export function getSectionsOrDefault<Row>(sections: Sections<Row>, defaultSections: Sections<Row>): Sections<Row> {
  return sections.length > 0 ? sections : defaultSections;
}

/** Sections and rows keep their ids, so that timers and ticks survive an edit. */
export function convertRecipeToForm(recipe: Recipe, generateId: IdGenerator, decimalMark: DecimalMark): RecipeForm {
  const emptyForm = createEmptyForm(generateId);
  const ingredientSections = recipe.ingredientSections.map(({ id, title, ingredients }) => ({
    id,
    title: title ?? '',
    rows: ingredients.map((ingredient) => convertIngredientToRow(ingredient, ingredient.id, decimalMark)),
  }));
  const stepSections = recipe.stepSections.map(({ id, title, steps }) => ({
    id,
    title: title ?? '',
    rows: steps.map((step) => convertStepToRow(step, step.id, step.photos)),
  }));

  return {
    ...getTextFields(recipe),
    tagIds: recipe.tagIds,
    coverPhotos: recipe.coverPhotos,
    ingredientSections: getSectionsOrDefault(ingredientSections, emptyForm.ingredientSections),
    stepSections: getSectionsOrDefault(stepSections, emptyForm.stepSections),
  };
}

export function appendIngredients(
  form: RecipeForm,
  sections: readonly IngredientSectionContent[],
  generateId: IdGenerator,
  decimalMark: DecimalMark,
): RecipeForm {
  if (sections.length === 0) return form;
  const addedSections = sections.map(({ title, ingredients }) => ({
    id: generateId(),
    title: title ?? '',
    rows: ingredients.map((ingredient) => convertIngredientToRow(ingredient, generateId(), decimalMark)),
  }));
  const keptSections = dropEmptyRows(form.ingredientSections, isIngredientRowEmpty);
  return { ...form, ingredientSections: appendSections(keptSections, addedSections) };
}

export function appendSteps(
  form: RecipeForm,
  sections: readonly StepSectionContent[],
  generateId: IdGenerator,
): RecipeForm {
  if (sections.length === 0) return form;
  const addedSections = sections.map(({ title, steps }) => ({
    id: generateId(),
    title: title ?? '',
    rows: steps.map((step) => convertStepToRow(step, generateId())),
  }));
  return { ...form, stepSections: appendSections(dropEmptyRows(form.stepSections, isStepRowEmpty), addedSections) };
}
