import { findListRoles } from './find-components';
import { findPageTitle } from './find-page-title';
import { analysePage } from './page-evidence';
import type { LineRole } from '../lines/text-line';
import { type AnalysedLine, type AssignedLine, hasEvidence } from '../roles/analysed-line';

/** How far a page's fields and notes may stand from its lists, in lines. */
const MAX_HEADER_DISTANCE = 30;
const MAX_FOOTER_FIELD_DISTANCE = 8;
const MAX_FOOTER_NOTE_DISTANCE = 25;

/**
 * Finds the ingredients and the steps among the lines of a web page. Of the other lines, only what stands close to the
 * lists is kept. Returns null if there is no list.
 */
export function assignPageRoles(analysedLines: readonly AnalysedLine[]): AssignedLine[] | null {
  const lines = analysePage(analysedLines);
  const { rolesByIndex, nameIndexes } = findListRoles(lines);
  if (rolesByIndex.size === 0) return null;

  const [startIndex, endIndex] = [Math.min(...rolesByIndex.keys()), Math.max(...rolesByIndex.keys()) + 1];
  const titleIndex = findPageTitle(lines, startIndex, endIndex);
  const headerIndex = Math.max(titleIndex, startIndex - MAX_HEADER_DISTANCE);
  const description = lines
    .slice(titleIndex + 1, startIndex)
    .find((line) => line.insertion === null && hasEvidence(line, 'manyWords') && hasEvidence(line, 'sentence'));

  function getOtherRole(line: AnalysedLine, index: number): LineRole {
    const { insertion, fields, position } = line;
    if (index === titleIndex) return 'title';
    if (nameIndexes.has(index)) return 'heading';
    if (line === description) return 'description';
    if (index < headerIndex || index >= endIndex + MAX_FOOTER_NOTE_DISTANCE || insertion === 'control')
      return 'leftOut';
    const isField = index < endIndex ? fields.length > 0 : insertion === 'field';
    if (isField && index < endIndex + MAX_FOOTER_FIELD_DISTANCE) return 'field';
    if (position === 'note' && hasEvidence(line, 'otherHeading')) return 'heading';
    // Tips above the lists are the article's.
    const isTip = index > startIndex && (position === 'tip' || (insertion === 'remark' && position !== 'aside'));
    return isTip || position === 'note' ? 'note' : 'leftOut';
  }

  return lines.map((line, index) => ({
    ...line,
    role: line.line.role ?? rolesByIndex.get(index) ?? getOtherRole(line, index),
  }));
}
