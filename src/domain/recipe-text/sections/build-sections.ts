import { parseIngredientLine } from '@domain/ingredients/parse-ingredient-line';
import type { IngredientSectionContent, StepSectionContent } from '@domain/recipes/recipe-content';

import { markIngredientHeadings } from './ingredient-headings';
import { markStepHeadings } from './step-headings';
import { markStepNumbers } from './step-numbers';
import { parseStepText } from './step-text';
import { joinLines, joinWrappedIngredients, joinWrappedSentences } from '../lines/join-lines';
import { endsSentence, removeTrailingColon } from '../lines/text-features';
import { isListItem, type TextLine } from '../lines/text-line';

export interface Section<Row> {
  readonly title: string | null;
  readonly rows: readonly Row[];
}

/**
 * Splits `lines` at their headings. No section is empty and no heading is lost: consecutive headings share one title,
 * and a heading at the end becomes a row.
 */
function splitAtHeadings(lines: readonly TextLine[]): Section<TextLine>[] {
  const sections: { title: string | null; rows: TextLine[] }[] = [];
  let headings: string[] = [];
  const textLines = lines.filter((line) => removeTrailingColon(line.text) !== '');
  textLines.forEach((line, index) => {
    if (line.marker === 'heading' && index < textLines.length - 1) {
      headings.push(removeTrailingColon(line.text));
      return;
    }
    if (headings.length > 0) sections.push({ title: headings.join(' – '), rows: [] });
    else if (sections.length === 0) sections.push({ title: null, rows: [] });
    headings = [];
    sections.at(-1)?.rows.push(line);
  });
  return sections;
}

/** Returns, for each line, the number of the next numbered step, or null if there is none. */
function listNextStepNumbers(lines: readonly TextLine[]): (number | null)[] {
  const reversedNumbers: (number | null)[] = [];
  let nextNumber: number | null = null;
  for (const line of [...lines].reverse()) {
    if (line.marker === 'number') nextNumber = line.markerValue;
    reversedNumbers.push(nextNumber);
  }
  return reversedNumbers.reverse();
}

/** Joins to each step the lines that are indented under it or that stand between its number and the next. */
function joinStepParagraphs(lines: readonly TextLine[]): TextLine[] {
  const nextStepNumbers = listNextStepNumbers(lines);
  let hasJoinedParagraph = false;
  return joinLines(lines, '\n', (line, firstLine, index) => {
    if (!isListItem(firstLine) || line.marker === 'number') return false;
    if (line.indentWidth > firstLine.indentWidth) return true;
    if (firstLine.marker !== 'number') return false;
    const isBeforeNextStep = nextStepNumbers[index] === firstLine.markerValue + 1;
    hasJoinedParagraph ||= isBeforeNextStep;
    // Where steps are a numbered caption above paragraphs, the last one has no number after it to mark its end.
    return isBeforeNextStep || firstLine.text.endsWith(':') || (hasJoinedParagraph && !endsSentence(firstLine.text));
  });
}

export function buildIngredientSections(lines: readonly TextLine[]): IngredientSectionContent[] {
  return splitAtHeadings(markIngredientHeadings(joinWrappedIngredients(lines))).map(({ title, rows }) => ({
    title,
    ingredients: rows.map((row) => row.ingredient ?? parseIngredientLine(row.text)),
  }));
}

export function buildStepSections(lines: readonly TextLine[]): StepSectionContent[] {
  const markedLines = markStepHeadings(joinWrappedSentences(markStepNumbers(lines)));
  return splitAtHeadings(joinStepParagraphs(markedLines)).map(({ title, rows }) => ({
    title,
    steps: rows.map((row) => parseStepText(row.text)),
  }));
}
