import chunk from 'lodash/chunk';
import compact from 'lodash/compact';
import dropRightWhile from 'lodash/dropRightWhile';
import takeWhile from 'lodash/takeWhile';

import type { Language } from '@domain/languages/language';
import { findUnit } from '@domain/parsing/tokens/unit-text';
import type { Token } from '@domain/text/tokenize';

import { isPlainLine, joinLines, type JoinRule } from './join-lines';
import { getFields, isNumericLabel, parseFieldLine } from '../lines/fields';
import { isAmountCell, isControl, isInstruction, isTimeUnit, mentionsFood } from '../lines/line-wording';
import { isPhrase, listWords } from '../lines/phrases';
import { startsWithNumber } from '../lines/text-features';
import { mergeLines, type TextLine } from '../lines/text-line';

const MAX_CELL_LENGTH = 30;
/** "1", "hour", "hr", "10", "minutes" and "mins". */
const MAX_VALUE_CELL_COUNT = 6;
/** How far the amounts of a table stand apart, in lines. Numbers without units are more often ratings. */
const MAX_AMOUNT_DISTANCE = 6;
const MAX_NUMBER_DISTANCE = 3;

const MULTIPLIER = /^\d+ ?[x×]$/i;

function isUnitCell(cell: TextLine | undefined): boolean {
  return cell !== undefined && findUnit(cell.text) !== null;
}

function isValueCell({ text, marker }: TextLine, isUnit: (word: Token) => boolean): boolean {
  const words = text.length <= MAX_CELL_LENGTH && marker === null ? listWords(text) : [];
  return words.length > 0 && words.every((word) => word.kind === 'number' || isUnit(word));
}

/** The label, number and unit of a field, which a web page lays out in separate boxes. */
const countFieldCells: JoinRule = (line, index, lines) => {
  if (
    line.text.length > MAX_CELL_LENGTH ||
    !(startsWithNumber(line.text) ? /^\d+$/.test(line.text) : isNumericLabel(line.text))
  )
    return 0;
  const nextLines = lines.slice(index + 1, index + 1 + MAX_VALUE_CELL_COUNT);
  const holdsField = (cells: readonly TextLine[], isTime: boolean): boolean =>
    parseFieldLine(mergeLines(line, cells, ' ').text).some(({ name }) => name.endsWith('Time') === isTime);

  // A further number is the quantity of an ingredient, or the number of a step.
  const timeCells = dropRightWhile(
    takeWhile(nextLines, (cell) => isValueCell(cell, isTimeUnit)),
    ({ text }) => /^\d+$/.test(text),
  );
  if (holdsField(timeCells, true)) return timeCells.length;
  // The last of "2", "4" and "6" above "servings" is only a choice.
  if ([line, lines[index - 1], lines[index - 2]].every((cell) => /^\d+$/.test(cell?.text ?? ''))) return 0;
  let numberCount = startsWithNumber(line.text) ? 1 : 0;
  const countCells = takeWhile(nextLines, (cell) => {
    if (/\d/.test(cell.text)) numberCount++;
    return numberCount <= 1 && isValueCell(cell, (word) => isPhrase([word], 'servingNouns'));
  });
  const hasUnit = isUnitCell(nextLines[countCells.length]);
  return !hasUnit && holdsField(countCells, false) ? countCells.length : 0;
};

function hasOnlyAmount(cell: TextLine | undefined): boolean {
  return cell !== undefined && isAmountCell(cell.text);
}

/** A second amount in brackets does not count, since a name may start with one. */
function startsWithAmount(cell: TextLine | undefined): boolean {
  return cell !== undefined && startsWithNumber(cell.text.replace(/^\([^()]*\) /, ''));
}

function isNameCell(cell: TextLine | undefined): cell is TextLine {
  return (
    isPlainLine(cell) &&
    !startsWithAmount(cell) &&
    !/[.:]$/.test(cell.text) &&
    !isControl(cell) &&
    !isNumericLabel(cell.text) &&
    getFields(cell).length === 0
  );
}

/** The cells of a copied table, such as "1", "pound" and "beef". */
const countIngredientCells: JoinRule = (line, index, lines) => {
  const [previousLine, nextLine] = [lines[index - 1], lines[index + 1]];
  if (startsWithAmount(nextLine) || !hasOnlyAmount(line) || !isNameCell(nextLine)) return 0;
  // "1x", "2x" and "3x" in a row are buttons.
  if (MULTIPLIER.test(line.text)) return MULTIPLIER.test(previousLine?.text ?? '') ? 0 : 1;
  // One bare amount may be an ingredient, such as "4 cloves".
  const distance = /\d$/.test(line.text) ? MAX_NUMBER_DISTANCE : MAX_AMOUNT_DISTANCE;
  const nearbyLines = lines.slice(Math.max(index - distance, 0), index + distance + 1);
  if (!nearbyLines.some((other) => other !== line && hasOnlyAmount(other))) return 0;
  return isUnitCell(nextLine) && isNameCell(lines[index + 2]) ? 2 : 1;
};

/** Joins the names and amounts of each alternating run that has a food above its first amount and none below its last. */
function joinTrailingAmounts(lines: readonly TextLine[], language: Language): TextLine[] {
  const isFoodCell = (cell: TextLine | undefined): boolean =>
    isNameCell(cell) && !isInstruction(cell.text) && mentionsFood(cell.text, language);
  // Between two amounts, "1 15oz can" is one too.
  const continuesRun = (index: number): boolean =>
    hasOnlyAmount(lines[index]) || (startsWithAmount(lines[index]) && hasOnlyAmount(lines[index + 2]));
  const joinedLines: (TextLine | undefined)[] = [...lines];
  // The first line is the title.
  for (let index = 2; index < lines.length; index++) {
    if (startsWithAmount(lines[index - 1]) || !hasOnlyAmount(lines[index])) continue;
    const startIndex = index - 1;
    while (continuesRun(index + 2) && isNameCell(lines[index + 1])) index += 2;
    const rows = chunk(lines.slice(startIndex, index + 1), 2);
    const isNameFirst = isNameCell(lines[index + 1])
      ? isFoodCell(lines[startIndex]) && !isFoodCell(lines[index + 1]) && !isUnitCell(lines[index + 1])
      : isNameCell(lines[startIndex]);
    if (rows.length > 1 && isNameFirst)
      joinedLines.splice(
        startIndex,
        2 * rows.length,
        ...rows.flatMap(([name, amount]) => [name && amount && mergeLines(amount, [name], ' '), undefined]),
      );
  }
  return compact(joinedLines);
}

/** Joins the cells of each field and each ingredient that copying has put on separate lines. */
export function joinCells(lines: readonly TextLine[], language: Language): TextLine[] {
  return joinLines(joinTrailingAmounts(joinLines(lines, countFieldCells), language), countIngredientCells);
}
