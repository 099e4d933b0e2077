import maxBy from 'lodash/maxBy';
import uniqBy from 'lodash/uniqBy';

import type { Language } from '@domain/languages/language';

import { type AnalysedLine, analyseLines, getRowKey, isProse } from './analyse-lines';
import { listContextEvidence } from './context-evidence';
import { LAYOUTS, type State } from './layouts';
import { createNeighbourAnalyser } from './neighbour-evidence';
import { listPageEvidence } from './page-evidence';
import { assignPositions, type PositionedLine } from './positions';
import { findBestPath, scoreLine, type Scores } from './sequence-model';
import type { Evidence, TextKind } from './weights';
import { isRow, type LineRole, type TextLine } from '../lines/text-line';

export interface AssignedLine extends PositionedLine {
  readonly role: LineRole;
  /** Present for the title and the lines of the lists. */
  readonly scores?: Scores;
}

const MIN_MENU_LINE_COUNT = 8;
const MIN_MENU_LINE_RATIO = 0.12;
const MAX_LIST_LENGTH = 30;
/** How far a page's fields and notes may stand from its lists, in lines. */
const MAX_HEADER_DISTANCE = 30;
const MAX_FOOTER_FIELD_DISTANCE = 8;
const MAX_FOOTER_NOTE_DISTANCE = 25;

/** A cake and its icing may share some rows. */
const MIN_DISTINCT_ROW_RATIO = 0.8;

const ROLES_BY_STATE: Partial<Record<State, LineRole>> = {
  title: 'title',
  ingredientHeading: 'heading',
  ingredient: 'ingredient',
  stepHeading: 'heading',
  step: 'step',
};

function canBeMenuItem({ insertion, position, offset, headedPart, evidence }: PositionedLine): boolean {
  if (
    insertion !== null ||
    headedPart !== null ||
    ((position === 'ingredient' || position === 'aside') && offset < MAX_LIST_LENGTH)
  )
    return insertion === 'control';
  const { fewWords, food, amount, timing, instruction, sentence, number, bullet } = evidence;
  return fewWords && !(food || amount || timing || instruction || sentence || number || bullet);
}

/** Returns true for a web page, and when many of `lines` are buttons and menu items, as after "Select all" in a browser. */
function isWholePage(lines: readonly AnalysedLine[]): boolean {
  if (lines[0]?.line.region !== undefined) return true;
  if (lines.some(({ line }) => line.sender !== undefined)) return false;
  const menuItems = assignPositions(lines, false).filter(canBeMenuItem);
  return menuItems.length >= Math.max(MIN_MENU_LINE_COUNT, lines.length * MIN_MENU_LINE_RATIO);
}

/** Returns the role of a line that is neither the title nor in a list. */
function getOtherRole({ insertion, fields, headedPart, position }: PositionedLine, isAboveLists: boolean): LineRole {
  if (insertion === 'control') return 'leftOut';
  if (fields.length > 0 && (isAboveLists || insertion === 'field')) return 'field';
  if (headedPart !== null && headedPart !== 'tip' && headedPart !== 'aside') return 'heading';
  const isNote = insertion === 'remark' || (position !== 'start' && position !== 'end');
  return position === 'description' || (isAboveLists && !isNote) ? 'description' : 'note';
}

/** Of the lines around a page's lists, keeps one paragraph as the description, and the nearest fields and notes. */
function leaveOutSurroundings(lines: readonly AssignedLine[]): AssignedLine[] {
  const titleIndex = lines.findIndex(({ role }) => role === 'title');
  const [firstIndex, lastIndex] = [lines.findIndex(isRow), lines.findLastIndex(isRow)];
  const headerIndex = Math.max(titleIndex, firstIndex - MAX_HEADER_DISTANCE);
  const description = lines
    .slice(titleIndex + 1, firstIndex)
    .find((analysis) => isProse(analysis) && analysis.evidence.manyWords && analysis.evidence.sentence);

  function getRole(analysis: AssignedLine, index: number): LineRole {
    const { line, role, insertion, fields, position, evidence } = analysis;
    if (line.role !== undefined || role === 'leftOut' || analysis.scores !== undefined) return role;
    if (analysis === description) return 'description';
    if (index < headerIndex || index > lastIndex + MAX_FOOTER_NOTE_DISTANCE) return 'leftOut';
    if (index < lastIndex ? fields.length > 0 : role === 'field' && index <= lastIndex + MAX_FOOTER_FIELD_DISTANCE)
      return 'field';
    const isRemark = insertion === 'remark' && position !== 'aside';
    // A remark between two steps is about the one before it.
    if (isRemark && evidence.sentence && lines[index - 1]?.role === 'step' && index < lastIndex) return 'step';
    if (position === 'note') return role === 'heading' ? role : 'note';
    // Tips above the lists are the article's.
    return index > firstIndex && (position === 'tip' || isRemark) ? 'note' : 'leftOut';
  }
  return lines.map((analysis, index) => ({ ...analysis, role: getRole(analysis, index) }));
}

/** Returns each of `lines` that is no insertion, with all of its evidence. */
function listSequence(
  lines: readonly PositionedLine[],
  textKind: TextKind,
): { analysis: PositionedLine; evidenceGroups: Evidence[] }[] {
  const contextEvidence = listContextEvidence(lines);
  const pageEvidence = textKind === 'page' ? listPageEvidence(lines) : [];
  const entries = [...lines.entries()].filter(([, { insertion }]) => insertion === null);
  const textLines = entries.map(([, { line }]) => line);
  const getNeighbourEvidence = createNeighbourAnalyser(textLines, false);
  return entries.map(([lineIndex, analysis], index) => {
    const ownEvidence = [analysis.evidence, getNeighbourEvidence(analysis.line, index)];
    return {
      analysis,
      evidenceGroups: [...ownEvidence, contextEvidence[lineIndex] ?? {}, pageEvidence[lineIndex] ?? {}],
    };
  });
}

/** Returns the title and the lines of the lists in the layout that scores best. */
function findRecipeLines(lines: readonly PositionedLine[], textKind: TextKind): AssignedLine[] {
  const sequence = listSequence(lines, textKind);
  const scoresByLine = sequence.map(({ evidenceGroups }) => scoreLine(evidenceGroups, textKind));
  const candidates = LAYOUTS[textKind].map((layout, layoutIndex) => {
    const { states, score } = findBestPath(scoresByLine, layout);
    const recipeLines = sequence.flatMap(({ analysis }, index) => {
      const role = ROLES_BY_STATE[states[index] ?? 'end'];
      return role === undefined ? [] : { ...analysis, role, scores: scoresByLine[index] };
    });
    // An article and its recipe card are not two components.
    const rows = recipeLines.filter(({ role }) => role === 'ingredient');
    const isValid = layoutIndex === 0 || uniqBy(rows, getRowKey).length >= MIN_DISTINCT_ROW_RATIO * rows.length;
    return { recipeLines, score: isValid ? score : -Infinity };
  });
  return maxBy(candidates, 'score')?.recipeLines ?? [];
}

function assignRolesAs(textKind: TextKind, analysedLines: readonly AnalysedLine[]): AssignedLine[] {
  const lines = assignPositions(analysedLines, textKind === 'page');
  const recipeLines = new Map(findRecipeLines(lines, textKind).map((analysis) => [analysis.line, analysis]));
  let isAboveLists = true;
  return lines.map((analysis) => {
    const recipeLine = recipeLines.get(analysis.line);
    isAboveLists &&= recipeLine === undefined || recipeLine.role === 'title';
    return recipeLine ?? { ...analysis, role: analysis.line.role ?? getOtherRole(analysis, isAboveLists) };
  });
}

/** Chooses the roles that suit `lines` best as a whole. A note keeps every line but its buttons. */
export function assignRoles(lines: readonly TextLine[], language: Language): AssignedLine[] {
  const analysedLines = analyseLines(lines, language);
  const pageLines = isWholePage(analysedLines) ? assignRolesAs('page', analysedLines) : [];
  // Without a list, nothing shows which lines of a page could be left out.
  return pageLines.some(isRow) ? leaveOutSurroundings(pageLines) : assignRolesAs('note', analysedLines);
}
