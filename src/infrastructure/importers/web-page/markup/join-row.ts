import without from 'lodash/without';

import { isNumericLabel } from '@domain/parsing/document/lines/fields';
import { isAmountCell } from '@domain/parsing/document/lines/line-wording';
import { isPhrase, listWords } from '@domain/parsing/document/lines/phrases';
import { countWords, endsSentence, startsWithNumber } from '@domain/parsing/document/lines/text-features';

import type { PageLine } from './page';

/** A check box, an amount, a unit, a name and a remark. */
export const MAX_CELL_COUNT = 5;
const MAX_CELL_LENGTH = 100;
/** "2 tbsp." is no sentence, and "3 medium" is an amount. */
const MAX_AMOUNT_WORD_COUNT = 3;

function isCell({ text, itemNumber }: PageLine, index: number): boolean {
  const isSentence = endsSentence(text) && countWords(text) > MAX_AMOUNT_WORD_COUNT;
  return (index === 0 || itemNumber === null) && text.length <= MAX_CELL_LENGTH && !isSentence;
}

/** Returns true for the cells "Leeks", "250 g" and a sentence. A bare number may be that of a step. */
function endsWithRemark(cells: readonly PageLine[]): boolean {
  const leadingCells = cells.slice(0, -1);
  const hasMeasure = leadingCells.some((cell) => /[a-z]$/i.test(cell.text) && isAmountCell(cell.text));
  return leadingCells.length > 1 && hasMeasure && !cells.every(isCell);
}

/** Returns true for the cells "Salt" and "to taste". */
function endsWithQualifier([, cell, ...otherCells]: readonly PageLine[]): boolean {
  const isShort = cell !== undefined && otherCells.length === 0 && countWords(cell.text) <= MAX_AMOUNT_WORD_COUNT;
  return isShort && isPhrase(listWords(cell.text), 'ingredientQualifiers');
}

/**
 * Returns `cells`, the lines of one element, as a single line that starts with its amount. Returns null if they are
 * paragraphs or a list. Outside a list item or a table row, only a bare amount shows that they are one row.
 */
export function joinRow(tagName: string, cells: readonly PageLine[]): PageLine | null {
  if (tagName === 'tr' && endsWithRemark(cells)) {
    const row = joinRow(tagName, cells.slice(0, -1));
    return row && { ...row, text: `${row.text}, ${cells.at(-1)?.text}` };
  }
  const [firstCell] = cells;
  const numberCells = cells.filter(({ text }) => startsWithNumber(text));
  const [amountCell] = numberCells.length === 1 ? numberCells : [];
  const hasBareAmount = (): boolean =>
    amountCell !== undefined && cells.every(({ headingLevel }) => headingLevel === 0) && isAmountCell(amountCell.text);
  if (tagName !== 'li' && tagName !== 'tr' && !hasBareAmount() && !endsWithQualifier(cells)) return null;
  if (firstCell === undefined || !cells.every(isCell)) return null;

  const isAmountMoved =
    amountCell !== undefined &&
    countWords(amountCell.text) <= MAX_AMOUNT_WORD_COUNT &&
    !isNumericLabel(firstCell.text) &&
    !firstCell.text.endsWith(':');
  return {
    ...firstCell,
    text: (isAmountMoved ? [amountCell, ...without(cells, amountCell)] : cells).map(({ text }) => text).join(' '),
    headingLevel: 0,
    isBold: cells.every(({ isBold }) => isBold),
    isLink: cells.every(({ isLink }) => isLink),
  };
}
