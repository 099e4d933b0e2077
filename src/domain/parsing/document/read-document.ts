import once from 'lodash/once';

import { detectTokenLanguage } from '@domain/languages/detect-locale';
import type { Language } from '@domain/languages/language';

import { splitInlineLists } from './layout/inline-lists';
import { joinCells } from './layout/join-cells';
import { joinLoneMarkers } from './layout/join-lines';
import { splitRunOnLines, splitUnseparatedList } from './layout/run-on-lines';
import { markStepNumbers } from './layout/step-numbers';
import { joinWrappedLines } from './layout/wrapped-lines';
import { getWords } from './lines/line-tokens';
import { isScaleControl } from './lines/line-wording';
import { getMatchRatio, removeParentheses, startsWithNumber } from './lines/text-features';
import { assertLineCount } from './lines/text-limits';
import { type DocumentLine, isRow, type TextLine } from './lines/text-line';
import { getRowKey } from './roles/analyse-lines';
import { type AssignedLine, assignRoles } from './roles/assign-roles';
import { getLineEvidence } from './roles/line-evidence';
import { createNeighbourAnalyser } from './roles/neighbour-evidence';
import { scoreLine } from './roles/sequence-model';

export interface RecipeDocument {
  /** Every word of the input, in order. A wrapped sentence is one line, and a list within a line is several. */
  readonly lines: readonly DocumentLine[];
  /** True when a list is missing or seems incomplete, or when the wording of many lines does not support their roles. */
  readonly isWeak: boolean;
  /** False when nothing shows that the text is about cooking. */
  readonly isRecipe: boolean;
}

const MAX_DOUBTFUL_ROW_RATIO = 0.2;
const MIN_PLAUSIBLE_INGREDIENT_RATIO = 0.25;
const MIN_MEASURE_COUNT = 2;
const MAX_HEADING_LENGTH = 100;
/** How far outside the lists a missed row is looked for, in lines. An article further away paraphrases the recipe. */
const MAX_ROW_DISTANCE = 8;
const MIN_MISSED_ROW_COUNT = 2;

function hasStepWording({ evidence }: AssignedLine): boolean {
  return evidence.instruction || evidence.laterInstruction || evidence.timing;
}

/** Any document may have a list and commands, so a recipe needs foods, measures or a heading above its ingredients. */
function isRecipe(lines: readonly AssignedLine[]): boolean {
  const ingredients = lines.filter(({ role }) => role === 'ingredient');
  if (ingredients.length > 0 && lines.some(({ headedPart }) => headedPart === 'ingredient')) return true;
  const isMeasured = ({ evidence }: AssignedLine): boolean => evidence.measure || evidence.knownIngredient;
  const plausibleRatio = getMatchRatio(ingredients, (row) => row.evidence.food || isMeasured(row));
  const measureCount = ingredients.filter(isMeasured).length;
  const hasSteps = lines.some((row) => row.role === 'step' && (hasStepWording(row) || row.position === 'step'));
  return (
    plausibleRatio >= MIN_PLAUSIBLE_INGREDIENT_RATIO &&
    (hasSteps || measureCount >= MIN_MEASURE_COUNT || (measureCount > 0 && ingredients.length > MIN_MEASURE_COUNT))
  );
}

/** Returns true for an ingredient or a step that owes its role to its neighbours. */
function isAmbiguous({ role, scores }: AssignedLine): boolean {
  const { ingredient = 0, step = 0 } = scores ?? {};
  return role === 'step' ? step <= Math.max(0, ingredient) : ingredient <= Math.max(0, step);
}

/** Returns true if left-out lines beside the lists read as ingredients or steps that the lists lack. */
function hasMissedRows(lines: readonly AssignedLine[]): boolean {
  const hasRowWording = ({
    line,
    evidence: { measure, food, instruction, sentence, narrative },
  }: AssignedLine): boolean => (measure && food && line.region !== 'aside') || (instruction && sentence && !narrative);
  const rowKeys = new Set(lines.filter(isRow).map(getRowKey));
  const missedRows = lines
    .slice(Math.max(lines.findIndex(isRow) - MAX_ROW_DISTANCE, 0), lines.findLastIndex(isRow) + 1 + MAX_ROW_DISTANCE)
    .filter(
      (row) => row.role === 'leftOut' && row.insertion === null && hasRowWording(row) && !rowKeys.has(getRowKey(row)),
    );
  return missedRows.length >= MIN_MISSED_ROW_COUNT;
}

function splitWithinRegion(line: TextLine, language: Language): TextLine[] {
  return splitInlineLists(line)
    .flatMap((item) => splitUnseparatedList(item, language))
    .map((item) => (item === line ? line : { ...item, region: line.region, depth: line.depth }));
}

/** Returns the lines of `sourceLines`, split and joined into one for each item, with their evidence and roles. */
export function classifyLines(sourceLines: readonly TextLine[]): AssignedLine[] {
  assertLineCount(sourceLines.length);
  const language = detectTokenLanguage(sourceLines.flatMap(getWords));
  const itemLines = sourceLines.flatMap((line) => splitWithinRegion(line, language));
  const rowLines = joinLoneMarkers(joinCells(markStepNumbers(itemLines), language));
  const lines = splitRunOnLines(joinWrappedLines(rowLines, language), language);
  assertLineCount(lines.length);
  return assignRoles(lines, language);
}

/**
 * Gives a role to each line of one recipe in any layout. `sourceLines` are the result of `parseMarkup`, or the visible
 * lines of a web page with their markers. Throws `LimitExceededError` if they exceed the limit of `assertLineCount`.
 */
export function readDocument(sourceLines: readonly TextLine[]): RecipeDocument {
  return buildDocument(classifyLines(sourceLines));
}

export function buildDocument(lines: readonly AssignedLine[]): RecipeDocument {
  const rows = lines.filter(isRow);
  const hasBothLists = new Set(rows.map(({ role }) => role)).size > 1;
  const isAboutCooking = isRecipe(lines);
  return {
    lines: lines.map(({ line, role }) => ({ ...line, role })),
    isWeak:
      !isAboutCooking ||
      !hasBothLists ||
      getMatchRatio(rows, isAmbiguous) > MAX_DOUBTFUL_ROW_RATIO ||
      hasMissedRows(lines),
    isRecipe: isAboutCooking,
  };
}

function canBeHeading({ text, isEmphasised }: TextLine): boolean {
  return (
    text.length <= MAX_HEADING_LENGTH &&
    !startsWithNumber(text) &&
    (isEmphasised || text.endsWith(':') || !/[,.]/.test(removeParentheses(text)))
  );
}

/** Gives each line of one list either `rowRole` or the role of a heading. */
export function readList(
  sourceLines: readonly TextLine[],
  rowRole: 'ingredient' | 'step',
  language: Language,
): DocumentLine[] {
  const rowLines = rowRole === 'step' ? markStepNumbers(sourceLines) : joinCells(sourceLines, language);
  const lines = joinWrappedLines(joinLoneMarkers(rowLines), language);
  // Many lists have no line that can be a heading.
  const getNeighbourAnalyser = once(() => createNeighbourAnalyser(lines, true));
  return lines.map((line, index) => {
    if (line.role !== undefined || line.marker === 'heading' || isScaleControl(line))
      return { ...line, role: line.role ?? 'heading' };
    if (line === lines.at(-1) || !canBeHeading(line)) return { ...line, role: rowRole };
    const scores = scoreLine([getLineEvidence(line, language), getNeighbourAnalyser()(line, index)], 'note');
    return { ...line, role: scores[`${rowRole}Heading`] > scores[rowRole] ? 'heading' : rowRole };
  });
}
