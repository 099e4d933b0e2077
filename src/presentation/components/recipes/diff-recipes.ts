import { diffArrays } from 'diff/lib/diff/array.js';

import { formatIngredientLine } from '@domain/parsing/ingredient-line/format-ingredient';
import type { RecipeContent, StepContent } from '@domain/recipes/recipe-content';
import type { Strings } from '@presentation/i18n/strings';

/** Adjacent lines that differ. One of the two texts is empty if lines were only added or only removed. */
export interface TextChange {
  readonly removedText: string;
  readonly addedText: string;
}

interface FieldDifference {
  readonly label: string;
  readonly changes: readonly TextChange[];
}

function formatStep({ text, timerSeconds }: StepContent, strings: Strings): string {
  return timerSeconds === null
    ? text
    : `${text} (${strings.detail.formatTimer(strings.time.formatDuration(timerSeconds))})`;
}

/** Returns the lines of each field of `recipe`, by the field's label. */
function formatFields(recipe: RecipeContent, strings: Strings): Map<string, string[]> {
  const { detail, editor, time } = strings;
  const formatMinutes = (minutes: number | null): string | null =>
    minutes === null ? null : time.formatMinutes(minutes);
  const fields: [label: string, ...texts: (string | null)[]][] = [
    [editor.fields.title, recipe.title],
    [detail.description, recipe.description],
    [detail.servings, recipe.hasServingCount ? String(recipe.servings) : null, recipe.yieldText],
    [detail.prep, formatMinutes(recipe.prepMinutes)],
    [detail.cook, formatMinutes(recipe.cookMinutes)],
    [detail.waiting, formatMinutes(recipe.waitingMinutes)],
    [
      detail.ingredients,
      ...recipe.ingredientSections.flatMap(({ title, ingredients }) => [
        title,
        ...ingredients.map((ingredient) => formatIngredientLine(ingredient, strings.decimalMark)),
      ]),
    ],
    [
      detail.steps,
      ...recipe.stepSections.flatMap(({ title, steps }) => [title, ...steps.map((step) => formatStep(step, strings))]),
    ],
    [detail.source, recipe.source],
    [detail.notes, recipe.notes],
  ];
  return new Map(fields.map(([label, ...texts]) => [label, texts.flatMap((text) => text?.split('\n') ?? [])]));
}

function diffLines(beforeLines: string[], afterLines: string[]): TextChange[] {
  // The library puts a removal before the addition that replaces it.
  return diffArrays(beforeLines, afterLines).flatMap(({ value, added, removed }, index, parts) => {
    const text = value.join('\n');
    const nextPart = parts[index + 1];
    if (removed) return { removedText: text, addedText: nextPart?.added ? nextPart.value.join('\n') : '' };
    return added && !parts[index - 1]?.removed ? { removedText: '', addedText: text } : [];
  });
}

/** Returns the fields whose text differs between two recipes, in the order of the recipe page. */
export function diffRecipes(before: RecipeContent, after: RecipeContent, strings: Strings): FieldDifference[] {
  const afterFields = formatFields(after, strings);
  return [...formatFields(before, strings)]
    .map(([label, lines]) => ({ label, changes: diffLines(lines, afterFields.get(label) ?? []) }))
    .filter(({ changes }) => changes.length > 0);
}
