import type { HeadingLine } from '@domain/recipes/content/raw-recipe';

import { hasFaultyIngredients, hasFaultySteps, NUMBER } from './list-faults';
import { collectWords, createWordSet, getOverlapRatio } from './visible/word-overlap';
import type { ForeignFields } from '../fields/build-foreign-recipe';

type IngredientLine = NonNullable<ForeignFields['ingredientLines']>[number];
type StepLine = NonNullable<ForeignFields['stepLines']>[number];
type ListLine = IngredientLine | StepLine;

/** The share of a text's words that another must have to count as the same text. */
const MIN_OVERLAP_RATIO = 0.7;
/** How many structured rows in a run the visible list may lack. */
const MAX_SKIPPED_ROW_COUNT = 2;

function isHeading(line: ListLine | undefined): line is HeadingLine {
  return typeof line === 'object' && 'heading' in line;
}

function listRows(lines: readonly ListLine[] = []): string[] {
  return lines.filter((line) => typeof line === 'string');
}

/** Returns true for an ingredient, or its amount, that only looks like a heading on the page. */
function isPartOfRow({ heading }: HeadingLine, row: string): boolean {
  return row === heading || (NUMBER.test(heading) && row.includes(heading));
}

/** Puts the headings of `visibleLines` into `rows`. Returns `rows` unchanged unless each heading's first row is found. */
function insertHeadings(rows: readonly string[], visibleLines: readonly ListLine[]): IngredientLine[] {
  const rowWords = rows.map(createWordSet);
  const headingsByIndex = new Map<number, HeadingLine>();
  let nextIndex = 0;
  for (const [lineIndex, line] of visibleLines.entries()) {
    if (typeof line !== 'string') continue;
    const words = createWordSet(line);
    const offset = rowWords
      .slice(nextIndex, nextIndex + 1 + MAX_SKIPPED_ROW_COUNT)
      .findIndex(
        (otherWords) =>
          Math.max(getOverlapRatio(words, otherWords), getOverlapRatio(otherWords, words)) >= MIN_OVERLAP_RATIO,
      );
    const previousLine = visibleLines[lineIndex - 1];
    if (isHeading(previousLine)) {
      if (offset === -1 || rows.some((row) => isPartOfRow(previousLine, row))) return [...rows];
      headingsByIndex.set(nextIndex + offset, previousLine);
    }
    nextIndex += offset + 1;
  }
  return rows.flatMap((row, index) => [headingsByIndex.get(index) ?? [], row].flat());
}

function completeIngredients(
  { ingredientLines: lines = [] }: ForeignFields,
  { ingredientLines: visibleLines = [] }: ForeignFields,
  steps: readonly string[],
): readonly IngredientLine[] {
  const rows = listRows(lines);
  if (hasFaultyIngredients(rows, listRows(visibleLines), steps)) return visibleLines;
  return lines.some(isHeading) || !visibleLines.some(isHeading) ? lines : insertHeadings(rows, visibleLines);
}

/** Fills what the structured data of a recipe leaves out from `visibleFields`, unless those are of another recipe. */
export function completeFields(fields: ForeignFields, visibleFields: ForeignFields): ForeignFields {
  const listName = listRows(fields.ingredientLines).length > 0 ? 'ingredientLines' : 'stepLines';
  const words = collectWords(listRows(fields[listName]));
  const visibleWords = collectWords(listRows(visibleFields[listName]));
  if (words.size > 0 && getOverlapRatio(words, visibleWords) < MIN_OVERLAP_RATIO) return fields;

  const hasTimes = Boolean(fields.prepTime || fields.cookTime || fields.totalTime);
  const { prepTime, cookTime, totalTime } = hasTimes ? fields : visibleFields;
  const { stepLines } = hasFaultySteps(listRows(fields.stepLines), listRows(visibleFields.stepLines))
    ? visibleFields
    : fields;
  return {
    ...fields,
    title: fields.title || visibleFields.title,
    notes: fields.notes || visibleFields.notes,
    yieldText: fields.yieldText || visibleFields.yieldText,
    prepTime,
    cookTime,
    totalTime,
    waitingTime: fields.waitingTime || visibleFields.waitingTime,
    ingredientLines: completeIngredients(fields, visibleFields, listRows(stepLines)),
    stepLines,
  };
}
