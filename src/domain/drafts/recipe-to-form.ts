import pickBy from 'lodash/pickBy';

import type { IdGenerator } from '@domain/ids/id-generator';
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
import type { RecipeForm } from './recipe-draft';

const DEFAULT_SERVINGS = 4;

export type TextFields = Omit<RecipeForm, 'tagIds' | 'coverPhotos' | 'ingredientSections' | 'stepSections'>;

function getTextFields(content: RecipeContent): TextFields {
  return {
    title: content.title,
    description: content.description ?? '',
    prepMinutes: String(content.prepMinutes ?? ''),
    cookMinutes: String(content.cookMinutes ?? ''),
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
    servings: String(DEFAULT_SERVINGS),
    yieldText: '',
    source: '',
    notes: '',
    tagIds: [],
    coverPhotos: [],
    ingredientSections: [{ id: generateId(), title: '', rows: [createIngredientRow(generateId())] }],
    stepSections: [{ id: generateId(), title: '', rows: [createStepRow(generateId())] }],
  };
}

function getSectionsOrDefault<Row>(sections: Sections<Row>, defaultSections: Sections<Row>): Sections<Row> {
  return sections.length > 0 ? sections : defaultSections;
}

/** Sections and rows keep their ids, so that timers and ticks survive an edit. */
export function convertRecipeToForm(recipe: Recipe, generateId: IdGenerator): RecipeForm {
  const emptyForm = createEmptyForm(generateId);
  const ingredientSections = recipe.ingredientSections.map(({ id, title, ingredients }) => ({
    id,
    title: title ?? '',
    rows: ingredients.map((ingredient) => convertIngredientToRow(ingredient, ingredient.id)),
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
): RecipeForm {
  if (sections.length === 0) return form;
  const addedSections = sections.map(({ title, ingredients }) => ({
    id: generateId(),
    title: title ?? '',
    rows: ingredients.map((ingredient) => convertIngredientToRow(ingredient, generateId())),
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

/** Fills `form` from a pasted recipe. Rows are appended, and a text field that `content` lacks keeps its value. */
export function fillForm(form: RecipeForm, content: RecipeContent, generateId: IdGenerator): RecipeForm {
  const textFields = getTextFields(content);
  // The default serving count must not be claimed for a recipe that gives none.
  const keptServings = form.servings === String(DEFAULT_SERVINGS) ? '' : form.servings;
  const filledForm = { ...form, servings: keptServings, ...pickBy(textFields, (text) => text !== '') };
  return appendSteps(
    appendIngredients(filledForm, content.ingredientSections, generateId),
    content.stepSections,
    generateId,
  );
}
