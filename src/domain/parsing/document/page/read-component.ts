import range from 'lodash/range';

import { findList, type PageList } from './find-list';
import { addStepEvidence, isWholeRemark } from './page-evidence';
import { INGREDIENT_WEIGHTS, STEP_WEIGHTS } from './page-weights';
import type { LineRole } from '../lines/text-line';
import { type AnalysedLine, hasEvidence } from '../roles/analysed-line';

/** The roles, by line index, of one list of ingredients and of the steps that go with it. */
export type Component = ReadonlyMap<number, LineRole>;

/** A line between two rows heads a section unless its wording is clearly against it. */
const MIN_GAP_HEADING_SCORE = -3;

/** Returns the index and the role of each row of `list`, and of each heading of its sections. */
function listRoles(
  lines: readonly AnalysedLine[],
  list: PageList,
  rowRole: 'ingredient' | 'step',
): [number, LineRole][] {
  function getRole(index: number): LineRole {
    const line = lines[index];
    // A remark between two steps is about the one before it.
    if (isWholeRemark(line) && rowRole === 'step' && index > list.startIndex) return 'step';
    if (line?.insertion !== null) return 'leftOut';
    // Within its list, a measured food is an ingredient, and any other numbered line a step, at any score.
    const isFood = hasEvidence(line, 'food') && hasEvidence(line, 'measure', 'count', 'onlyFood');
    const isCertain = rowRole === 'ingredient' ? isFood : !isFood && hasEvidence(line, 'number');
    const isRow = index >= list.startIndex && (isCertain || !list.gapIndexes.has(index));
    if (!isRow && line.evidence.includes('controlWord')) return 'leftOut';
    const minHeadingScore = isRow ? Math.max(line.scores[rowRole], 0) : MIN_GAP_HEADING_SCORE;
    if (line.scores[`${rowRole}Heading`] > minHeadingScore && index < list.endIndex - 1) return 'heading';
    return isRow ? rowRole : 'leftOut';
  }

  const hasSections = range(list.startIndex, list.endIndex).some((index) => getRole(index) === 'heading');
  return range(list.startIndex - Number(hasSections), list.endIndex)
    .map((index): [number, LineRole] => [index, getRole(index)])
    .filter(([, role]) => role !== 'leftOut');
}

/** Finds the best list of ingredients from `startIndex` up to but not including `endIndex`, then its steps. */
export function readComponent(
  pageLines: readonly AnalysedLine[],
  startIndex = 0,
  endIndex = pageLines.length,
): Component {
  const lines = pageLines.slice(startIndex, endIndex);
  const ingredients = findList(lines, INGREDIENT_WEIGHTS);
  const steps = findList(
    addStepEvidence(lines, ingredients.startIndex, ingredients.endIndex),
    STEP_WEIGHTS,
    ingredients,
  );
  const roles = [...listRoles(lines, steps, 'step'), ...listRoles(lines, ingredients, 'ingredient')];
  return new Map(roles.map(([index, role]) => [startIndex + index, role]));
}
