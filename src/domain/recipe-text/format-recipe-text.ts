import compact from 'lodash/compact';

import { formatDurationText } from '@domain/durations/duration-text';
import { SECONDS_PER_MINUTE } from '@domain/durations/time-units';
import { formatIngredientLine } from '@domain/ingredients/format-ingredient';
import type { RecipeContent, StepContent } from '@domain/recipes/recipe-content';

import { FIELD_LABELS, formatLabelledText } from './content/field-labels';
import type { Section } from './sections/build-sections';
import { formatStepText } from './sections/step-text';
import { escapeHeadings, SHARED_TEXT_LAYOUT, STEP_MARKER } from './shared-text-layout';

const { ingredientsHeading, stepsHeading, notesHeading, bullet, indent, sectionBreak, signature } = SHARED_TEXT_LAYOUT;

function joinNonEmpty(parts: readonly (string | null)[], separator: string): string {
  return compact(parts).join(separator);
}

function formatField(label: string, value: string | null): string | null {
  return value && formatLabelledText(label, value);
}

function formatMinutes(minutes: number | null): string | null {
  return minutes === null ? null : formatDurationText(minutes * SECONDS_PER_MINUTE);
}

function formatFields(content: RecipeContent): string {
  const lines = [
    formatField(FIELD_LABELS.servings, content.hasServingCount ? String(content.servings) : null),
    formatField(FIELD_LABELS.yieldText, content.yieldText),
    formatField(FIELD_LABELS.prepTime, formatMinutes(content.prepMinutes)),
    formatField(FIELD_LABELS.cookTime, formatMinutes(content.cookMinutes)),
    formatField(FIELD_LABELS.source, content.source),
  ];
  return joinNonEmpty(lines, '\n');
}

function formatSectionTitle(title: string | null, sectionIndex: number): string | null {
  if (title === null) return sectionIndex === 0 ? null : sectionBreak;
  const isAmbiguous = STEP_MARKER.test(title) || title.startsWith(bullet) || title.startsWith(sectionBreak);
  return isAmbiguous ? `${sectionBreak} ${title}:` : `${title}:`;
}

function formatList(heading: string, sections: readonly Section<string>[]): string | null {
  const paragraphs = sections
    .filter(({ rows }) => rows.length > 0)
    .map(({ title, rows }, index) => joinNonEmpty([formatSectionTitle(title, index), ...rows], '\n'));
  return paragraphs.length === 0 ? null : `${heading}\n${paragraphs.join('\n\n')}`;
}

function formatIngredients({ ingredientSections }: RecipeContent): string | null {
  const sections = ingredientSections.map(({ title, ingredients }) => ({
    title,
    rows: ingredients.map((ingredient) => bullet + formatIngredientLine(ingredient)),
  }));
  return formatList(ingredientsHeading, sections);
}

function formatStep(step: StepContent, stepNumber: number): string {
  return `${stepNumber}. ${formatStepText(step).replace(/\n(?!\n)/g, `\n${indent}`)}`;
}

function formatSteps({ stepSections }: RecipeContent): string | null {
  let stepCount = 0;
  const sections = stepSections.map(({ title, steps }) => ({
    title,
    rows: steps.map((step) => formatStep(step, ++stepCount)),
  }));
  return formatList(stepsHeading, sections);
}

/** Returns `content` as plain text for a message. `parseRecipeText` reads every field back. */
export function formatRecipeText(content: RecipeContent): string {
  const paragraphs = [
    content.title,
    content.description && escapeHeadings(content.description),
    formatFields(content),
    formatIngredients(content),
    formatSteps(content),
    content.notes && `${notesHeading}\n${content.notes}`,
    signature,
  ];
  return joinNonEmpty(paragraphs, '\n\n');
}
