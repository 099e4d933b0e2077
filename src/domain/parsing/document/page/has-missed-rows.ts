import { getRowKey } from './copies';
import { isRow } from '../lines/text-line';
import { type AssignedLine, hasEvidence, isAmount, isCommandSentence } from '../roles/analysed-line';

/** How far outside the lists a missed row is looked for, in lines. An article further away paraphrases the recipe. */
const MAX_ROW_DISTANCE = 8;
const MIN_MISSED_ROW_COUNT = 2;

function hasRowWording(line: AssignedLine): boolean {
  const { region } = line.line;
  const isMeasured = hasEvidence(line, 'measure') && hasEvidence(line, 'food');
  const isIngredient = region === 'ingredient' ? isAmount(line) : region !== 'aside' && isMeasured;
  const isStep = isCommandSentence(line) && !hasEvidence(line, 'narrative');
  return line.insertion === null && (isIngredient || isStep);
}

/** Returns true if left-out lines beside the lists read as ingredients or steps that the lists lack. */
export function hasMissedRows(lines: readonly AssignedLine[]): boolean {
  const rowKeys = new Set(lines.filter(isRow).map(getRowKey));
  const missedRows = lines
    .slice(Math.max(lines.findIndex(isRow) - MAX_ROW_DISTANCE, 0), lines.findLastIndex(isRow) + 1 + MAX_ROW_DISTANCE)
    .filter((line) => line.role === 'leftOut' && hasRowWording(line) && !rowKeys.has(getRowKey(line)));
  return missedRows.length >= MIN_MISSED_ROW_COUNT;
}
