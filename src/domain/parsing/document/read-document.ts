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
import { assignPageRoles } from './page/assign-page-roles';
import { hasMissedRows } from './page/has-missed-rows';
import { isWholePage } from './page/is-whole-page';
import { analyseLines } from './roles/analyse-lines';
import { type AssignedLine, type Evidence, hasEvidence } from './roles/analysed-line';
import { assignNoteRoles } from './roles/assign-note-roles';
import { getTextStyle, listLineEvidence } from './roles/line-evidence';
import { createNeighbourAnalyser } from './roles/neighbour-evidence';
import { scoreLine } from './roles/scores';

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

/** Any document may have a list and commands, so a recipe needs foods, measures or a heading above its ingredients. */
function isRecipe(lines: readonly AssignedLine[]): boolean {
  const ingredients = lines.filter(({ role }) => role === 'ingredient');
  if (ingredients.length > 0 && lines.some(({ headedPart }) => headedPart === 'ingredient')) return true;
  const plausibleRatio = getMatchRatio(ingredients, (line) => hasEvidence(line, 'food', 'measure', 'knownIngredient'));
  const measureCount = ingredients.filter((line) => hasEvidence(line, 'measure', 'knownIngredient')).length;
  const hasSteps = lines.some(
    (line) => line.role === 'step' && hasEvidence(line, 'instruction', 'laterInstruction', 'timing', 'underSteps'),
  );
  return (
    plausibleRatio >= MIN_PLAUSIBLE_INGREDIENT_RATIO &&
    (hasSteps || measureCount >= MIN_MEASURE_COUNT || (measureCount > 0 && ingredients.length > MIN_MEASURE_COUNT))
  );
}

/** Returns true for an ingredient or a step that owes its role to its neighbours. */
function isAmbiguous({ role, scores: { ingredient, step } }: AssignedLine): boolean {
  return role === 'step' ? step <= Math.max(0, ingredient) : ingredient <= Math.max(0, step);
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
  const analysedLines = analyseLines(lines, language);
  // Without a list, nothing shows which lines of a page could be left out.
  return (isWholePage(analysedLines) && assignPageRoles(analysedLines)) || assignNoteRoles(analysedLines, language);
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
  const getStyle = once(() => getTextStyle(lines, language));
  const getNeighbourAnalyser = once(() => createNeighbourAnalyser(lines, false));
  return lines.map((line, index) => {
    if (line.role !== undefined || line.marker === 'heading' || isScaleControl(line))
      return { ...line, role: line.role ?? 'heading' };
    if (line === lines.at(-1) || !canBeHeading(line)) return { ...line, role: rowRole };
    const evidence: Evidence[] = [
      'inList',
      ...listLineEvidence(line, getStyle()),
      ...getNeighbourAnalyser()(line, index),
    ];
    const scores = scoreLine(evidence);
    const isHeading = scores[`${rowRole}Heading`] > scores[rowRole];
    return { ...line, role: isHeading ? 'heading' : rowRole };
  });
}
