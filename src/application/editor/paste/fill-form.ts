import compact from 'lodash/compact';
import isEqual from 'lodash/isEqual';
import isEqualWith from 'lodash/isEqualWith';
import pick from 'lodash/pick';

import type { RecipeForm } from '@domain/drafts/recipe-draft';
import type { IdGenerator } from '@domain/ids/id-generator';
import type { DecimalMark } from '@domain/measures/format-quantity';
import type { DocumentLine } from '@domain/parsing/document/lines/text-line';
import { formatLabelledText } from '@domain/recipes/content/recipe-labels';
import type { TextRecipe } from '@domain/recipes/text/build-text-recipe';
import type { Tag } from '@domain/tags/tag';
import { foldText } from '@domain/text/fold-text';

import { isBlank } from '../form/form-rows';
import { selectTagByName } from '../form/form-tags';
import { appendIngredients, appendSteps, DEFAULT_SERVINGS, getTextFields } from '../form/recipe-to-form';

/** The fields that hold one value, to which a paste cannot append. */
const VALUE_FIELDS = [
  'title',
  'prepMinutes',
  'cookMinutes',
  'waitingMinutes',
  'servings',
  'yieldText',
  'source',
] as const;

const APPENDED_FIELDS = ['description', 'ingredientSections', 'stepSections', 'notes'] as const;

export interface PastedRecipe extends TextRecipe {
  readonly lines: readonly DocumentLine[];
}

export interface FillContext {
  /** Names a pasted value that goes to the notes. */
  readonly fieldLabels: Readonly<Record<(typeof VALUE_FIELDS)[number], string>>;
  readonly storedTags: readonly Tag[];
  readonly generateId: IdGenerator;
  readonly decimalMark: DecimalMark;
}

function joinParagraphs(...paragraphs: readonly string[]): string {
  return compact(paragraphs.map((paragraph) => paragraph.trim())).join('\n\n');
}

/**
 * Adds `recipe` to `form`, and overwrites nothing. Rows, the description and the notes are appended, and a value whose
 * field holds another goes to the notes.
 */
export function fillForm(form: RecipeForm, recipe: PastedRecipe, context: FillContext): RecipeForm {
  const { content, tagNames, lines } = recipe;
  const { fieldLabels, storedTags, generateId, decimalMark } = context;
  const pastedFields = getTextFields(content);
  // The default serving count must not be claimed for a recipe that gives none.
  const typedForm = form.servings === DEFAULT_SERVINGS ? { ...form, servings: '' } : form;
  const hasTitleLine = lines.some(({ role }) => role === 'title');
  const conflictLines = VALUE_FIELDS.filter((name) => name !== 'title' || hasTitleLine)
    .filter((name) => !isBlank(typedForm[name]) && pastedFields[name] !== '')
    .filter((name) => foldText(typedForm[name].trim()) !== foldText(pastedFields[name]))
    .map((name) => formatLabelledText(fieldLabels[name], pastedFields[name]));

  const textForm = {
    ...typedForm,
    ...pick(
      pastedFields,
      VALUE_FIELDS.filter((name) => isBlank(typedForm[name])),
    ),
    description: joinParagraphs(form.description, pastedFields.description),
    notes: joinParagraphs(form.notes, pastedFields.notes, conflictLines.join('\n')),
  };
  const listForm = appendSteps(
    appendIngredients(textForm, content.ingredientSections, generateId, decimalMark),
    content.stepSections,
    generateId,
  );
  return tagNames.reduce((taggedForm, name) => selectTagByName(taggedForm, name, storedTags, generateId), listForm);
}

/** Returns whether `form` has edits since `filledForm` that `mergeRefilledForm` may replace. */
export function hasReplaceableEdits(form: RecipeForm, filledForm: RecipeForm): boolean {
  return APPENDED_FIELDS.some((name) => !isEqual(form[name], filledForm[name]));
}

function isEqualWithoutIds(first: unknown, second: unknown): boolean {
  return isEqualWith(first, second, (_first, _second, key) => (key === 'id' ? true : undefined));
}

/**
 * Merges, field by field, two successors of `filledForm`: the edited `form`, and `refilledForm`, which is from the same
 * text with other roles. Where both have changed a field, `form` has priority, except in `APPENDED_FIELDS`.
 */
export function mergeRefilledForm(form: RecipeForm, filledForm: RecipeForm, refilledForm: RecipeForm): RecipeForm {
  const refilledFields: (keyof RecipeForm)[] = [
    ...VALUE_FIELDS.filter((name) => form[name] === filledForm[name]),
    ...APPENDED_FIELDS.filter((name) => !isEqualWithoutIds(refilledForm[name], filledForm[name])),
    ...(isEqual(form.tagIds, filledForm.tagIds) ? (['tagIds', 'newTags'] as const) : []),
  ];
  return { ...form, ...pick(refilledForm, refilledFields) };
}
