import { isInRange, type NumberRange } from '@domain/errors/number-range';
import type { SharedTextLabels } from '@domain/languages/shared-text-labels';
import { SECONDS_PER_MINUTE } from '@domain/measures/time-units';
import type { Section } from '@domain/parsing/document/group-sections';
import { isGreeting } from '@domain/parsing/document/lines/line-wording';
import { listWords } from '@domain/parsing/document/lines/phrases';
import { createTextLine } from '@domain/parsing/document/lines/text-line';
import { parseWholeDuration } from '@domain/parsing/step-text/parse-duration';
import { createServingFields, type RecipeContent } from '@domain/recipes/recipe-content';
import { RECIPE_LIMITS } from '@domain/recipes/recipe-limits';
import { cleanLine, cleanOptionalLine, cleanText, convertEmptyToNull } from '@domain/text/clean-text';

import {
  escapeHeadings,
  findSignatureLabels,
  SHARED_TEXT_LAYOUT,
  STEP_MARKER,
  unescapeHeadings,
} from './shared-text-layout';
import { buildLists } from '../content/build-lists';
import { fitToLimits } from '../content/fit-to-limits';
import type { RecipeLabels } from '../content/recipe-labels';

const { bullet, factorSuffix, indent, sectionBreak } = SHARED_TEXT_LAYOUT;

const INGREDIENT_MARKER = new RegExp(`^${bullet}`);
/** A line that `formatSectionTitle` writes. Group 1 is the title, if there is one. */
const SECTION_TITLE = new RegExp(`^${sectionBreak}$|^(?:${sectionBreak} )?(.+):$`);

/** Returns `text` without the blank line that some apps add after every line. */
function removeDoubleSpacing(text: string): string {
  const isDoubleSpaced = text.includes('\n\n\n') && !/.\n./.test(text);
  return isDoubleSpaced ? text.replaceAll('\n\n', '\n') : text;
}

function joinParagraphs(lines: readonly string[]): string {
  return cleanText(lines.join('\n'));
}

/** Returns the lines before and after the first `heading`. Without one, all lines are before it. */
function splitAtHeading(lines: readonly string[], heading: string): [readonly string[], readonly string[]] {
  const index = lines.indexOf(heading);
  return index === -1 ? [lines, []] : [lines.slice(0, index), lines.slice(index + 1)];
}

/** A time in other words than those of `labels` is the cook's own text. */
function parseMinutes(text: string, limit: NumberRange, labels: SharedTextLabels): number | null {
  const seconds = parseWholeDuration(text);
  if (seconds === null || labels.formatDuration(seconds).toLowerCase() !== text.toLowerCase()) return null;
  const minutes = seconds / SECONDS_PER_MINUTE;
  return Number.isInteger(minutes) && isInRange(minutes, limit) ? minutes : null;
}

function parseServings(text: string): number | null {
  return /^\d+$/.test(text) && isInRange(Number(text), RECIPE_LIMITS.servings) ? Number(text) : null;
}

/** Reads the fields from the end of `lines`, in the reverse of their written order. The rest is the description. */
function parseIntroduction(
  lines: readonly string[],
  labels: SharedTextLabels,
): Omit<RecipeContent, 'title' | 'notes' | 'ingredientSections' | 'stepSections'> {
  const remainingLines = [...lines];

  function popField<Value>(label: string, parseValue: (text: string) => Value | null): Value | null {
    while (remainingLines.at(-1) === '') remainingLines.pop();
    const line = remainingLines.at(-1) ?? '';
    const prefix = `${label}: `.toLowerCase();
    const value = line.toLowerCase().startsWith(prefix) ? parseValue(line.slice(prefix.length)) : null;
    if (value !== null) remainingLines.pop();
    return value;
  }

  const source = popField(labels.source, cleanLine);
  const waitingMinutes = popField(labels.waitingTime, (text) =>
    parseMinutes(text, RECIPE_LIMITS.waitingMinutes, labels),
  );
  const cookMinutes = popField(labels.cookTime, (text) => parseMinutes(text, RECIPE_LIMITS.minutes, labels));
  const prepMinutes = popField(labels.prepTime, (text) => parseMinutes(text, RECIPE_LIMITS.minutes, labels));
  const yieldText = popField(labels.yield, cleanLine);
  const servingCount = popField(labels.servings, parseServings);
  // The amounts are already scaled, and the receiver has no original to relate them to.
  popField(labels.scale, (text) => (text.endsWith(factorSuffix) ? text : null));
  return {
    description: convertEmptyToNull(unescapeHeadings(joinParagraphs(remainingLines), labels)),
    source,
    prepMinutes,
    cookMinutes,
    waitingMinutes,
    ...createServingFields(servingCount),
    yieldText,
  };
}

/** Returns the text of each row without its `rowMarker`, or null if a line is neither a row nor a section title. */
function parseList(lines: readonly string[], rowMarker: RegExp): Section<string>[] | null {
  const sections: { title: string | null; rows: string[][] }[] = [{ title: null, rows: [] }];
  for (const line of lines) {
    const rows = sections.at(-1)?.rows ?? [];
    const titleMatch = SECTION_TITLE.exec(line);
    const isContinuation = line === '' || (line.startsWith(indent) && rows.length > 0);
    if (isContinuation) rows.at(-1)?.push(line.slice(indent.length));
    else if (rowMarker.test(line)) rows.push([line.replace(rowMarker, '')]);
    else if (titleMatch) sections.push({ title: cleanOptionalLine(titleMatch[1]), rows: [] });
    else return null;
  }
  return sections.flatMap(({ title, rows }) => (rows.length === 0 ? [] : { title, rows: rows.map(joinParagraphs) }));
}

/**
 * Reads the lines of a result of `formatRecipeText` verbatim, so that a cook's own asterisks, numbers and labels are
 * not taken for markup. Returns null for text without a signature, or that has been edited out of the layout.
 */
export function parseSharedText(lines: readonly string[], overflowLabels: RecipeLabels): RecipeContent | null {
  const [title = '', ...bodyLines] = removeDoubleSpacing(cleanText(lines.join('\n'))).split('\n');
  const labels = findSignatureLabels(bodyLines.pop());
  if (labels === undefined || (isGreeting(title, listWords(title)) && /[!:,.]$/.test(title))) return null;

  const { ingredientsHeading, stepsHeading, notesHeading } = labels;
  const [linesBeforeNotes, noteLines] = splitAtHeading(bodyLines, notesHeading);
  const [linesBeforeSteps, stepLines] = splitAtHeading(linesBeforeNotes, stepsHeading);
  const [introductionLines, ingredientLines] = splitAtHeading(linesBeforeSteps, ingredientsHeading);
  const ingredientSections = parseList(ingredientLines, INGREDIENT_MARKER);
  const stepSections = parseList(stepLines, STEP_MARKER);
  if (ingredientSections === null || stepSections === null) return null;
  // A heading that is neither exact nor escaped has been retyped.
  if (introductionLines.some((line) => !line.startsWith(' ') && escapeHeadings(line, labels) !== line)) return null;

  const content: RecipeContent = {
    title: cleanLine(title),
    ...parseIntroduction(introductionLines, labels),
    ...buildLists({
      ingredientSections: ingredientSections.map((section) => ({
        ...section,
        rows: section.rows.map((row) => createTextLine(row)),
      })),
      stepSections,
    }),
    notes: joinParagraphs(noteLines),
  };
  return fitToLimits(content, overflowLabels);
}
