import compact from 'lodash/compact';

import { formatQuantity } from '@domain/measures/format-quantity';
import { SECONDS_PER_MINUTE } from '@domain/measures/time-units';
import type { Section } from '@domain/parsing/document/group-sections';
import { formatIngredientLine } from '@domain/parsing/ingredient-line/format-ingredient';
import type { IngredientContent } from '@domain/parsing/ingredient-line/ingredient';
import { parseIngredientLine } from '@domain/parsing/ingredient-line/parse-ingredient-line';
import type { RecipeContent, StepContent } from '@domain/recipes/recipe-content';

import { escapeHeadings, SHARED_TEXT_LAYOUT, STEP_MARKER } from './shared-text-layout';
import { formatLabelledText, type RecipeLabels } from '../content/recipe-labels';
import { formatStepText } from '../content/step-text';

const { bullet, factorSuffix, indent, sectionBreak } = SHARED_TEXT_LAYOUT;

const NOTE_SEPARATORS = [', ', ' – '];

function formatField(label: string, value: string | null): string | null {
  return value && formatLabelledText(label, value);
}

function formatFields(content: RecipeContent, labels: RecipeLabels, scaleFactor: number): string {
  const formatMinutes = (minutes: number | null): string | null =>
    minutes === null ? null : labels.formatDuration(minutes * SECONDS_PER_MINUTE);
  const factorText = formatQuantity(scaleFactor, null, labels.decimalMark) + factorSuffix;
  const lines = [
    formatField(labels.scale, scaleFactor === 1 ? null : factorText),
    formatField(labels.servings, content.hasServingCount ? String(content.servings) : null),
    formatField(labels.yield, content.yieldText),
    formatField(labels.prepTime, formatMinutes(content.prepMinutes)),
    formatField(labels.cookTime, formatMinutes(content.cookMinutes)),
    formatField(labels.waitingTime, formatMinutes(content.waitingMinutes)),
    formatField(labels.source, content.source),
  ];
  return compact(lines).join('\n');
}

function formatSectionTitle(title: string | null, sectionIndex: number): string | null {
  if (title === null) return sectionIndex === 0 ? null : sectionBreak;
  const isAmbiguous = STEP_MARKER.test(title) || title.startsWith(bullet) || title.startsWith(sectionBreak);
  return isAmbiguous ? `${sectionBreak} ${title}:` : `${title}:`;
}

function formatList(heading: string, sections: readonly Section<string>[]): string | null {
  const paragraphs = sections
    .filter(({ rows }) => rows.length > 0)
    .map(({ title, rows }, index) => compact([formatSectionTitle(title, index), ...rows]).join('\n'));
  return paragraphs.length === 0 ? null : `${heading}\n${paragraphs.join('\n\n')}`;
}

/** Chooses the separator after which the note is read back as one. After a comma, "or honey" would join the name. */
function formatIngredient(ingredient: IngredientContent, { decimalMark }: RecipeLabels): string {
  const { name, note } = ingredient;
  const line = formatIngredientLine(ingredient, decimalMark);
  const keepsNote = (text: string): boolean => parseIngredientLine(text).note === note;
  if (note === null || keepsNote(line)) return line;
  const otherLines = NOTE_SEPARATORS.map((separator) =>
    formatIngredientLine({ ...ingredient, name: name + separator + note, note: null }, decimalMark),
  );
  return otherLines.find(keepsNote) ?? line;
}

function formatIngredients({ ingredientSections }: RecipeContent, labels: RecipeLabels): string | null {
  const sections = ingredientSections.map(({ title, ingredients }) => ({
    title,
    rows: ingredients.map((ingredient) => bullet + formatIngredient(ingredient, labels)),
  }));
  return formatList(labels.ingredientsHeading, sections);
}

function formatStep(step: StepContent, stepNumber: number, labels: RecipeLabels): string {
  return `${stepNumber}. ${formatStepText(step, labels).replace(/\n(?!\n)/g, `\n${indent}`)}`;
}

function formatSteps({ stepSections }: RecipeContent, labels: RecipeLabels): string | null {
  let stepCount = 0;
  const sections = stepSections.map(({ title, steps }) => ({
    title,
    rows: steps.map((step) => formatStep(step, ++stepCount, labels)),
  }));
  return formatList(labels.stepsHeading, sections);
}

/** Returns `content`, already scaled by `scaleFactor`, as a message. `parseRecipeText` reads every field back. */
export function formatRecipeText(content: RecipeContent, labels: RecipeLabels, scaleFactor = 1): string {
  const paragraphs = [
    content.title,
    content.description && escapeHeadings(content.description, labels),
    formatFields(content, labels, scaleFactor),
    formatIngredients(content, labels),
    formatSteps(content, labels),
    content.notes && `${labels.notesHeading}\n${content.notes}`,
    labels.signature,
  ];
  return compact(paragraphs).join('\n\n');
}
