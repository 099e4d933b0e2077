import { parseDurationText } from '@domain/durations/duration-text';
import { SECONDS_PER_MINUTE } from '@domain/durations/time-units';
import { parseIngredientLine } from '@domain/ingredients/parse-ingredient-line';
import { createServingFields, type RecipeContent } from '@domain/recipes/recipe-content';
import { isInRange, RECIPE_LIMITS } from '@domain/recipes/recipe-limits';
import { cleanLine, cleanOptionalLine, cleanText, convertEmptyToNull } from '@domain/text/clean-text';

import { FIELD_LABELS } from './content/field-labels';
import { fitToLimits } from './content/fit-to-limits';
import { isGreeting } from './free-text/message-phrases';
import type { Section } from './sections/build-sections';
import { parseStepText } from './sections/step-text';
import { SHARED_TEXT_LAYOUT, STEP_MARKER, unescapeHeadings } from './shared-text-layout';

const { ingredientsHeading, stepsHeading, notesHeading, bullet, indent, sectionBreak, signature } = SHARED_TEXT_LAYOUT;

const INGREDIENT_MARKER = new RegExp(`^${bullet}`);
/** A line that `formatSectionTitle` writes. Group 1 is the title, if there is one. */
const SECTION_TITLE = new RegExp(`^${sectionBreak}$|^(?:${sectionBreak} )?(.+):$`);
/** A list under a heading whose letter case has changed. */
const RETYPED_LIST_START = new RegExp(
  `^(?:${ingredientsHeading}|${stepsHeading}):?\\n+(?:.*:\\n+)?(?:${bullet}|1\\. )`,
  'im',
);

/** Returns `text` without the blank line that some apps add after every line. */
function removeDoubleSpacing(text: string): string {
  const isDoubleSpaced = text.includes('\n\n\n') && !/.\n./.test(text);
  return isDoubleSpaced ? text.replaceAll('\n\n', '\n') : text;
}

function joinParagraphs(lines: readonly string[]): string {
  return cleanText(lines.join('\n')).replace(/\n{3,}/g, '\n\n');
}

/** Returns the lines before and after the first `heading`. Without one, all lines are before it. */
function splitAtHeading(lines: readonly string[], heading: string): [readonly string[], readonly string[]] {
  const index = lines.indexOf(heading);
  return index === -1 ? [lines, []] : [lines.slice(0, index), lines.slice(index + 1)];
}

function parseMinutes(text: string): number | null {
  const seconds = parseDurationText(text);
  if (seconds === null) return null;
  const minutes = seconds / SECONDS_PER_MINUTE;
  return Number.isInteger(minutes) && isInRange(minutes, RECIPE_LIMITS.minutes) ? minutes : null;
}

function parseServings(text: string): number | null {
  return /^\d+$/.test(text) && isInRange(Number(text), RECIPE_LIMITS.servings) ? Number(text) : null;
}

/** Reads the fields from the end of `lines`, in the reverse of their written order. The rest is the description. */
function parseIntroduction(
  lines: readonly string[],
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

  const source = popField(FIELD_LABELS.source, cleanLine);
  const cookMinutes = popField(FIELD_LABELS.cookTime, parseMinutes);
  const prepMinutes = popField(FIELD_LABELS.prepTime, parseMinutes);
  const yieldText = popField(FIELD_LABELS.yieldText, cleanLine);
  const servingCount = popField(FIELD_LABELS.servings, parseServings);
  return {
    description: convertEmptyToNull(unescapeHeadings(joinParagraphs(remainingLines))),
    source,
    prepMinutes,
    cookMinutes,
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
 * not taken for markup. Returns null for text without the signature, or that has been edited out of the layout.
 */
export function parseSharedText(lines: readonly string[]): RecipeContent | null {
  const [title = '', ...bodyLines] = removeDoubleSpacing(cleanText(lines.join('\n'))).split('\n');
  if (bodyLines.pop() !== signature || (isGreeting(title) && /[!:,.]$/.test(title))) return null;

  const [linesBeforeNotes, noteLines] = splitAtHeading(bodyLines, notesHeading);
  const [linesBeforeSteps, stepLines] = splitAtHeading(linesBeforeNotes, stepsHeading);
  const [introductionLines, ingredientLines] = splitAtHeading(linesBeforeSteps, ingredientsHeading);
  const ingredientSections = parseList(ingredientLines, INGREDIENT_MARKER);
  const stepSections = parseList(stepLines, STEP_MARKER);
  if (ingredientSections === null || stepSections === null) return null;
  if (ingredientSections.length === 0 && RETYPED_LIST_START.test(introductionLines.join('\n'))) return null;

  return fitToLimits({
    title: cleanLine(title),
    ...parseIntroduction(introductionLines),
    ingredientSections: ingredientSections.map((section) => ({
      title: section.title,
      ingredients: section.rows.map(parseIngredientLine),
    })),
    stepSections: stepSections.map((section) => ({ title: section.title, steps: section.rows.map(parseStepText) })),
    notes: joinParagraphs(noteLines),
  });
}
