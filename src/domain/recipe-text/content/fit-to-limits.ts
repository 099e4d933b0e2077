import compact from 'lodash/compact';

import { assertAtMost } from '@domain/errors/limit-assertions';
import { formatIngredientLine } from '@domain/ingredients/format-ingredient';
import { createUnparsedIngredient, type IngredientContent } from '@domain/ingredients/ingredient';
import type { RecipeContent, StepContent } from '@domain/recipes/recipe-content';
import { isInRange, RECIPE_LIMITS } from '@domain/recipes/recipe-limits';
import { convertEmptyToNull, truncateText } from '@domain/text/clean-text';

import { FIELD_LABELS, formatLabelledText } from './field-labels';
import type { Section } from '../sections/build-sections';

const ELLIPSIS = '…';

/** The paragraphs that did not fit their fields. The functions of this module append to it. */
type Overflow = string[];

/** Returns the start of `text`, with room for an ellipsis within `maxLength`. It ends with a whole word if it can. */
function truncateAtWord(text: string, maxLength: number): string {
  const spaceIndex = text.lastIndexOf(' ', maxLength - ELLIPSIS.length);
  return truncateText(text, spaceIndex > maxLength / 2 ? spaceIndex : maxLength - ELLIPSIS.length);
}

/** Shortens a one-line field, and appends the whole of it to `overflow`. */
function fitLine(text: string, maxLength: number, label: string, overflow: Overflow): string {
  if (text.length <= maxLength) return text;
  overflow.push(formatLabelledText(label, text));
  return truncateAtWord(text, maxLength) + ELLIPSIS;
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

function fitIngredient(ingredient: IngredientContent, overflow: Overflow): IngredientContent {
  const isValid =
    hasValidQuantity(ingredient) &&
    ingredient.name !== '' &&
    ingredient.name.length <= RECIPE_LIMITS.ingredientNameLength &&
    (ingredient.unit ?? '').length <= RECIPE_LIMITS.unitLength &&
    (ingredient.note ?? '').length <= RECIPE_LIMITS.ingredientNoteLength;
  if (isValid) return ingredient;
  // An empty name leaves a stray separator before the note.
  const line = formatIngredientLine(ingredient).replace(/^, /, '').replace(' , ', ', ').trim();
  return createUnparsedIngredient(fitLine(line, RECIPE_LIMITS.ingredientNameLength, FIELD_LABELS.ingredient, overflow));
}

function fitStep(step: StepContent, overflow: Overflow): StepContent {
  return { ...step, text: fitParagraphs(step.text, RECIPE_LIMITS.stepTextLength, FIELD_LABELS.step, overflow) };
}

/** Keeps the first `RECIPE_LIMITS.rowCount` rows of `sections`, and appends the others to `overflow`. */
function fitSections<Row>(
  sections: readonly Section<Row>[],
  label: string,
  formatRow: (row: Row) => string,
  overflow: Overflow,
): Section<Row>[] {
  const keptSections: Section<Row>[] = [];
  const excessLines: string[] = [];
  let remainingRowCount: number = RECIPE_LIMITS.rowCount;
  for (const { title, rows } of sections) {
    if (remainingRowCount > 0) {
      keptSections.push({
        title: title && fitLine(title, RECIPE_LIMITS.sectionTitleLength, FIELD_LABELS.sectionTitle, overflow),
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
export function fitToLimits(content: RecipeContent): RecipeContent {
  const overflow: Overflow = [];
  const { title, description, source, yieldText } = content;
  const ingredientSections = content.ingredientSections.map((section) => ({ ...section, rows: section.ingredients }));
  const stepSections = content.stepSections.map((section) => ({ ...section, rows: section.steps }));
  const fittedContent: RecipeContent = {
    ...content,
    title: fitLine(title, RECIPE_LIMITS.titleLength, FIELD_LABELS.title, overflow),
    description:
      description && fitParagraphs(description, RECIPE_LIMITS.descriptionLength, FIELD_LABELS.description, overflow),
    source: source && fitLine(source, RECIPE_LIMITS.sourceLength, FIELD_LABELS.source, overflow),
    yieldText: yieldText && fitLine(yieldText, RECIPE_LIMITS.yieldTextLength, FIELD_LABELS.yieldText, overflow),
    ingredientSections: fitSections(ingredientSections, FIELD_LABELS.ingredients, formatIngredientLine, overflow).map(
      (section) => ({ title: section.title, ingredients: section.rows.map((row) => fitIngredient(row, overflow)) }),
    ),
    stepSections: fitSections(stepSections, FIELD_LABELS.steps, (step) => step.text, overflow).map((section) => ({
      title: section.title,
      steps: section.rows.map((row) => fitStep(row, overflow)),
    })),
  };
  return { ...fittedContent, notes: joinNotes([content.notes ?? '', ...overflow]) };
}
