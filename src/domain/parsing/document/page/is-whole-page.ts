import { type AnalysedLine, type Evidence, hasEvidence } from '../roles/analysed-line';

const MIN_MENU_LINE_COUNT = 8;
const MIN_MENU_LINE_RATIO = 0.12;
const ROW_EVIDENCE: Evidence[] = ['food', 'measure', 'count', 'timing', 'instruction', 'sentence', 'number', 'bullet'];

function canBeMenuItem(analysis: AnalysedLine): boolean {
  return analysis.insertion === null && hasEvidence(analysis, 'fewWords') && !hasEvidence(analysis, ...ROW_EVIDENCE);
}

/** Returns true for a web page, and when many of `lines` are buttons and menu items, as after "Select all" in a browser. */
export function isWholePage(lines: readonly AnalysedLine[]): boolean {
  if (lines[0]?.line.region !== undefined) return true;
  if (lines[0]?.line.sender !== undefined) return false;
  const controlCount = lines.filter(
    ({ line, insertion }) => insertion === 'control' && line.sender === undefined,
  ).length;
  const menuItems = lines.filter(
    (analysis) => canBeMenuItem(analysis) && analysis.position !== 'ingredient' && analysis.position !== 'aside',
  );
  return controlCount + menuItems.length >= Math.max(MIN_MENU_LINE_COUNT, lines.length * MIN_MENU_LINE_RATIO);
}
