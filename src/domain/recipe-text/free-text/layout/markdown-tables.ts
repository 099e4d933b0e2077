import { isNumericLabel } from '../fields/field-lines';

const HEADER_RULE = /^\|[-:| ]+$/;
const COLUMN_NAME = /^(?:ingredients?|items?|amounts?|quantity|qty|weight|units?|notes?|)$/i;

function listCells(row: string): string[] {
  return row
    .split('|')
    .slice(1, -1)
    .map((cell) => cell.replaceAll('*', '').trim());
}

/**
 * Drops the header of a table of ingredients, and joins a header such as "| Prep | Serves |" to the values under it.
 * `lines` has no blank lines.
 */
export function removeTableHeaders(lines: readonly string[]): string[] {
  const outputLines = [...lines];
  lines.forEach((line, index) => {
    const labels = HEADER_RULE.test(line) ? listCells(lines[index - 1] ?? '') : [];
    if (labels.length === 0) return;
    const values = listCells(lines[index + 1] ?? '');
    if (labels.every((label) => COLUMN_NAME.test(label))) {
      outputLines[index - 1] = '';
    } else if (labels.some(isNumericLabel) && values.length === labels.length) {
      outputLines[index - 1] = '';
      outputLines[index + 1] = labels.map((label, column) => `${label}: ${values[column]}`).join(' | ');
    }
  });
  return outputLines;
}
