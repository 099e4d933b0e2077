import takeWhile from 'lodash/takeWhile';

import type { Language } from '@domain/languages/language';

import type { AnalysedLine, AssignedLine, Evidence } from './analysed-line';
import { findBestPath } from './find-best-path';
import { countPreambleLines, findNoteTitle } from './find-title';
import { markReplies } from './mark-replies';
import { assignPositions, listPositionEvidence } from './positions';
import { scoreLine, type State } from './scores';
import { listTopicEvidence } from './topic-evidence';
import type { LineRole } from '../lines/text-line';

const LIST_ROLES: Partial<Record<State, LineRole>> = {
  ingredientHeading: 'heading',
  ingredient: 'ingredient',
  stepHeading: 'heading',
  step: 'step',
};

/** Returns the role of a line that is in neither list. */
function getOtherRole({ insertion, fields, headedPart, position }: AnalysedLine, isAboveLists: boolean): LineRole {
  if (insertion === 'control') return 'leftOut';
  if (fields.length > 0 && (isAboveLists || insertion === 'field')) return 'field';
  if (headedPart !== null && headedPart !== 'tip' && headedPart !== 'aside') return 'heading';
  const isNote = insertion === 'remark' || (position !== 'start' && position !== 'end');
  return position === 'description' || (isAboveLists && !isNote) ? 'description' : 'note';
}

/** Chooses the roles that suit the lines of a note or a chat best as a whole. Only buttons are left out. */
export function assignNoteRoles(sourceLines: readonly AnalysedLine[], language: Language): AssignedLine[] {
  // A reply such as "Thanks!" does not end the steps, so the positions are assigned again.
  const analysedLines = assignPositions(markReplies(sourceLines));
  const positionEvidence = listPositionEvidence(analysedLines);
  const titleIndex = findNoteTitle(analysedLines);
  const bodyIndex = Math.max(titleIndex + 1, countPreambleLines(analysedLines));
  const topicEvidence = listTopicEvidence(analysedLines.slice(bodyIndex), language);
  const lines = analysedLines.map((analysis, index): AnalysedLine => {
    const allEvidence = analysis.evidence.concat(positionEvidence[index] ?? [], topicEvidence[index - bodyIndex] ?? []);
    const evidence: Evidence[] = analysis.line.role === 'ingredient' ? ['knownIngredient'] : allEvidence;
    return { ...analysis, evidence, scores: scoreLine(evidence) };
  });
  const searchedLines = lines.filter(
    ({ line, insertion }, index) =>
      line.role === 'ingredient' || (line.role === undefined && insertion === null && index >= bodyIndex),
  );
  const states = findBestPath(searchedLines);
  const listRolesByLine = new Map(states.map((state, index) => [searchedLines[index], LIST_ROLES[state]]));
  const headerLength = takeWhile(lines, (analysis) => listRolesByLine.get(analysis) === undefined).length;
  return lines.map((analysis, index) => {
    const otherRole = index === titleIndex ? 'title' : getOtherRole(analysis, index < headerLength);
    return { ...analysis, role: analysis.line.role ?? listRolesByLine.get(analysis) ?? otherRole };
  });
}
