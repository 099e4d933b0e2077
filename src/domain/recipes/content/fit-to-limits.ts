import compact from 'lodash/compact';

import { assertAtMost } from '@domain/errors/limit-assertions';
import { isInRange } from '@domain/errors/number-range';
import type { Section } from '@domain/parsing/document/group-sections';
import { formatIngredientLine } from '@domain/parsing/ingredient-line/format-ingredient';
import { createUnparsedIngredient, type IngredientContent } from '@domain/parsing/ingredient-line/ingredient';
import type { RecipeContent } from '@domain/recipes/recipe-content';
import { RECIPE_LIMITS } from '@domain/recipes/recipe-limits';
import { convertEmptyToNull, ELLIPSIS, shortenText, truncateAtWord } from '@domain/text/clean-text';

import { formatLabelledText, type RecipeLabels } from './recipe-labels';

/** The paragraphs that did not fit their fields. The functions of this module append to it. */
type Overflow = string[];

/** Shortens a one-line field, and appends the whole of it to `overflow`. */
function fitLine(text: string, maxLength: number, label: string, overflow: Overflow): string {
  if (text.length <= maxLength) return text;
  overflow.push(formatLabelledText(label, text));
  return shortenText(text, maxLength);
}

/** Shortens running text, and appends the rest of it to `overflow`. */
function fitParagraphs(text: string, maxLength: number, label: string, overflow: Overflow): string {
  if (text.length <= maxLength) return text;
  const keptText = truncateAtWord(text, maxLength);
  overflow.push(formatLabelledText(label, text.slice(keptText.length).trim()));
  return keptText + ELLIPSIS;
}

function hasValidQuantity({ quantity, quantityMax }: IngredientContent): boolean {
  if (quantity === null) return quantityMax === null;
  if (!isInRange(quantity, RECIPE_LIMITS.quantity)) return false;
  return quantityMax === null || (quantityMax > quantity && isInRange(quantityMax, RECIPE_LIMITS.quantity));
}

function fitIngredient(ingredient: IngredientContent, labels: RecipeLabels, overflow: Overflow): IngredientContent {
  const isValid =
    hasValidQuantity(ingredient) &&
    ingredient.name !== '' &&
    ingredient.name.length <= RECIPE_LIMITS.ingredientNameLength &&
    (ingredient.unit ?? '').length <= RECIPE_LIMITS.unitLength &&
    (ingredient.note ?? '').length <= RECIPE_LIMITS.ingredientNoteLength;
  if (isValid) return ingredient;
  // An empty name leaves a stray separator before the note.
  const line = formatIngredientLine(ingredient).replace(/^, /, '').replace(' , ', ', ').trim();
  return createUnparsedIngredient(fitLine(line, RECIPE_LIMITS.ingredientNameLength, labels.fullIngredient, overflow));
}

/** Keeps the first `RECIPE_LIMITS.rowCount` rows of `sections`, and appends the others to `overflow`. */
function fitSections<Row>(
  sections: readonly Section<Row>[],
  label: string,
  labels: RecipeLabels,
  formatRow: (row: Row) => string,
  overflow: Overflow,
): Section<Row>[] {
  const keptSections: Section<Row>[] = [];
  const excessLines: string[] = [];
  let remainingRowCount: number = RECIPE_LIMITS.rowCount;
  for (const { title, rows } of sections) {
    if (remainingRowCount > 0) {
      keptSections.push({
        title: title && fitLine(title, RECIPE_LIMITS.sectionTitleLength, labels.fullSectionTitle, overflow),
        rows: rows.slice(0, remainingRowCount),
      });
    } else if (title !== null) {
      excessLines.push(`${title}:`);
    }
    for (const row of rows.slice(remainingRowCount)) excessLines.push(formatRow(row));
    remainingRowCount = Math.max(0, remainingRowCount - rows.length);
  }
  if (excessLines.length > 0) overflow.push(formatLabelledText(label, excessLines.join('\n')));
  return keptSections;
}

function joinNotes(paragraphs: readonly string[]): string | null {
  const notes = compact(paragraphs).join('\n\n');
  assertAtMost('Notes length', notes.length, RECIPE_LIMITS.notesLength);
  return convertEmptyToNull(notes);
}

/**
 * Returns `content` with its text lengths, quantities and row counts within `RECIPE_LIMITS`. What does not fit is
 * appended to the notes. Throws `LimitExceededError` if the notes then exceed their own limit.
 */
export function fitToLimits(content: RecipeContent, labels: RecipeLabels): RecipeContent {
  const overflow: Overflow = [];
  const { title, description, source, yieldText } = content;
  const allIngredients = content.ingredientSections.map((section) => ({ ...section, rows: section.ingredients }));
  const allSteps = content.stepSections.map((section) => ({ ...section, rows: section.steps }));
  const fitStepText = (text: string): string =>
    fitParagraphs(text, RECIPE_LIMITS.stepTextLength, labels.continuedStep, overflow);
  const fittedContent: RecipeContent = {
    ...content,
    title: fitLine(title, RECIPE_LIMITS.titleLength, labels.fullTitle, overflow),
    description:
      description && fitParagraphs(description, RECIPE_LIMITS.descriptionLength, labels.continuedDescription, overflow),
    source: source && fitLine(source, RECIPE_LIMITS.sourceLength, labels.source, overflow),
    yieldText: yieldText && fitLine(yieldText, RECIPE_LIMITS.yieldTextLength, labels.yield, overflow),
    ingredientSections: fitSections(allIngredients, labels.moreIngredients, labels, formatIngredientLine, overflow).map(
      ({ rows, ...section }) => ({ ...section, ingredients: rows.map((row) => fitIngredient(row, labels, overflow)) }),
    ),
    stepSections: fitSections(allSteps, labels.moreSteps, labels, (step) => step.text, overflow).map(
      ({ rows, ...section }) => ({
        ...section,
        steps: rows.map((step) => ({ ...step, text: fitStepText(step.text) })),
      }),
    ),
  };
  return { ...fittedContent, notes: joinNotes([content.notes ?? '', ...overflow]) };
}
