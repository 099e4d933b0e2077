import minBy from 'lodash/minBy';
import uniq from 'lodash/uniq';
import unzip from 'lodash/unzip';

import { listWords } from '@domain/parsing/document/lines/phrases';
import { createPhraseSet, matchPhrase, type PhraseList } from '@domain/text/phrase-index';

import type { FieldLabel, LabelledFieldName } from '../fields/field-labels';

type Row = readonly string[];

/** The names of the columns that precede an ingredient's name in its line. */
const AMOUNT_COLUMN_NAMES: readonly PhraseList[] = [
  'quantity, qty, amount, menge, quantité, cantidad, quantità, hoeveelheid',
  'unit, units, measure, einheit, unité, unidad, unità, eenheid',
];
/** Nothing, or a name with at most a decimal comma before it and one note after it. */
const SINGLE_INGREDIENT = /^(?:\d{1,4},\d)?[^\n|;<,]{0,100}(?:,[^\n|;<,\d]{1,100})?$/;

/** Returns the index of the least ambiguous of `labels` that names `fieldName`, or -1. */
export function findColumnIndex(labels: readonly FieldLabel[], fieldName: LabelledFieldName): number {
  const label = minBy(labels, ({ fieldNames }) => (fieldNames.includes(fieldName) ? fieldNames.length : undefined));
  return label === undefined ? -1 : labels.indexOf(label);
}

function getCell(row: Row, index: number): string {
  return row[index]?.trim() ?? '';
}

/**
 * Joins the rows of a table that has one ingredient in each. They belong to one recipe while their title is repeated
 * or blank.
 */
export function joinRecipeRows(rows: readonly Row[], labels: readonly FieldLabel[]): readonly Row[] {
  const [titleIndex, ingredientIndex] = [findColumnIndex(labels, 'title'), findColumnIndex(labels, 'ingredients')];
  if (titleIndex === -1 || ingredientIndex === -1) return rows;
  const amountIndexes = AMOUNT_COLUMN_NAMES.map((names) => createPhraseSet(names)).map((names) =>
    labels.findIndex(({ text }) => matchPhrase(listWords(text), 0, names) !== null),
  );

  function continuesRecipe(row: Row, firstRow: Row): boolean {
    const [title, ingredient] = [getCell(firstRow, titleIndex), getCell(firstRow, ingredientIndex)];
    return (
      title !== '' &&
      [title, ''].includes(getCell(row, titleIndex)) &&
      ingredient !== getCell(row, ingredientIndex) &&
      [ingredient, getCell(row, ingredientIndex)].every((cell) => SINGLE_INGREDIENT.test(cell))
    );
  }

  function moveAmount(row: Row): string[] {
    const ingredientLine = [...amountIndexes, ingredientIndex].map((index) => getCell(row, index)).join(' ');
    return row.map((cell, index) => {
      if (index === ingredientIndex) return ingredientLine;
      return amountIndexes.includes(index) ? '' : cell;
    });
  }

  function joinGroup(group: readonly Row[]): Row {
    return unzip(group.map(moveAmount)).map((cells, index) =>
      (index === ingredientIndex ? cells : uniq(cells)).join('\n'),
    );
  }

  const groups: [Row, ...Row[]][] = [];
  for (const row of rows) {
    const group = groups.at(-1);
    if (group !== undefined && continuesRecipe(row, group[0])) group.push(row);
    else groups.push([row]);
  }
  return groups.map((group) => (group.length === 1 ? group[0] : joinGroup(group)));
}
