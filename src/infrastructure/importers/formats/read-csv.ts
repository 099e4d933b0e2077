import escapeRegExp from 'lodash/escapeRegExp';
import isEqual from 'lodash/isEqual';
import maxBy from 'lodash/maxBy';
import { parse as parseCsv, type ParseResult } from 'papaparse';

import type { ForeignLibrary } from '@domain/backup/foreign-recipe';
import { assertTransferLimit } from '@domain/backup/transfer-limits';
import { UnreadableFileError } from '@domain/errors/errors';
import { assertAtMost } from '@domain/errors/limit-assertions';
import { isPhrase, listWords } from '@domain/parsing/document/lines/phrases';
import { countOccurrences } from '@domain/text/count-occurrences';

import { findColumnIndex, joinRecipeRows } from './csv-row-groups';
import type { RecipeFormat } from './recipe-format';
import type { ImageFiles } from '../containers/image-files';
import type { SourceFile } from '../containers/source-file';
import { createLazyRecipeReader, type ForeignFields } from '../fields/build-foreign-recipe';
import { type FieldLabel, parseFieldLabel } from '../fields/field-labels';
import { readLabelledValues } from '../fields/labelled-values';
import { resolveQuestions } from '../fields/question-labels';

interface Header {
  readonly delimiter: string;
  readonly rowIndex: number;
  readonly labels: readonly FieldLabel[];
}

const CSV_FILE_NAME = /\.[ct]sv$/i;
const DELIMITERS = [',', ';', '\t', '|'];
const MARKDOWN_TABLE_RULE = /\| ?:?---/;
/** A rule under the header, or a code fence. */
const DECORATION_ROW = /^[\s`=:_-]*$/;

/** Bounds on where the header is looked for. A title and remarks may precede it. */
const MAX_HEADER_OFFSET = 5_000;
const MAX_HEADER_ROW_INDEX = 10;
/** Bounds on the rows and on the cells, empty ones included, that are held in memory. */
const MAX_SEPARATOR_COUNT = 2_000_000;
const MAX_SUM_ROW_LENGTH = 200;

/** Returns the rows that are not blank. Papa Parse takes a quote after a space as text, and one kind of line end. */
function parseRows(text: string, delimiter: string): ParseResult<string[]> {
  const separator = escapeRegExp(delimiter);
  const quotedCell = new RegExp(`(^|${separator}) *("[^"]*(?:""[^"]*){0,5000}") *(?=${separator}|$)`, 'gm');
  return parseCsv(text.replace(/\r\n?/g, '\n').replace(quotedCell, '$1$2'), { delimiter, skipEmptyLines: 'greedy' });
}

/** A file of another name needs the ingredients' column, because a recipe may hold a table of "Name, Preparation". */
function isHeaderRow(labels: readonly FieldLabel[], isNamedCsv: boolean): boolean {
  const columnIndexes = (['ingredients', 'title', 'steps'] as const).map((name) => findColumnIndex(labels, name));
  const columnCount = new Set(columnIndexes.filter((index) => index !== -1)).size;
  return columnCount >= 2 && (isNamedCsv || columnIndexes[0] !== -1);
}

function findHeader(text: string, isNamedCsv: boolean): Header | undefined {
  const sample = text.slice(0, MAX_HEADER_OFFSET);
  if (!isNamedCsv && MARKDOWN_TABLE_RULE.test(sample)) return undefined;
  const headers = DELIMITERS.flatMap((delimiter) => {
    const rows = parseRows(sample, delimiter).data.slice(0, MAX_HEADER_ROW_INDEX + 1);
    const candidates = rows.map((cells, rowIndex) => ({
      delimiter,
      rowIndex,
      labels: cells.length > 1 ? cells.map(parseFieldLabel) : [],
    }));
    // Any sentence may have a question's words, so a row of names has priority, and other files need one.
    const header =
      candidates.find(({ labels }) => isHeaderRow(labels, isNamedCsv)) ??
      candidates.find(({ labels }) => isNamedCsv && isHeaderRow(resolveQuestions(labels), isNamedCsv));
    return header === undefined ? [] : { ...header, labels: resolveQuestions(header.labels) };
  });
  return maxBy(headers, ({ labels }) => labels.length);
}

/** Returns true for a row that has only "Total" and numbers. */
function isSumRow(cells: readonly string[]): boolean {
  const text = cells.join(' ');
  const words = text.length > MAX_SUM_ROW_LENGTH ? [] : listWords(text).filter(({ kind }) => kind === 'word');
  return isPhrase(words, 'sumLabels');
}

/** A cell beyond the header means that a delimiter is not quoted, so that the cells before it are in wrong columns. */
function readRow(cells: readonly string[], labels: readonly FieldLabel[], images: ImageFiles): Promise<ForeignFields> {
  if (cells.slice(labels.length).some((cell) => cell.trim() !== '')) {
    throw new UnreadableFileError(`Row has ${cells.length} cells, expected at most ${labels.length}`);
  }
  return readLabelledValues(
    labels.slice(0, cells.length).map((label, index) => ({ label, text: cells[index] ?? '' })),
    images,
  );
}

function readFile({ text, fileName, images }: SourceFile): ForeignLibrary | null {
  const isNamedCsv = CSV_FILE_NAME.test(fileName);
  const header = findHeader(text, isNamedCsv);
  if (header === undefined) {
    if (!isNamedCsv || text.trim() === '') return null;
    throw new UnreadableFileError(`"${fileName}" has no row of known column names`, { reason: 'unknownColumns' });
  }

  const { delimiter, rowIndex, labels } = header;
  for (const separator of [delimiter, '\n', '\r']) {
    assertAtMost('CSV separator count', countOccurrences(text, separator, MAX_SEPARATOR_COUNT), MAX_SEPARATOR_COUNT);
  }
  const { data: rows, errors } = parseRows(text, delimiter);
  const [error] = errors;
  if (error) throw new UnreadableFileError(`${error.message} in row ${error.row}`, { reason: 'unbalancedQuotes' });

  const recipeRows = rows
    .slice(rowIndex + 1)
    .filter((cells) => !DECORATION_ROW.test(cells.join('')) && !isEqual(cells, rows[rowIndex]) && !isSumRow(cells));
  assertTransferLimit('recipeCount', recipeRows.length);
  const titleIndex = findColumnIndex(labels, 'title');
  return joinRecipeRows(recipeRows, labels).map((cells) =>
    createLazyRecipeReader(() => readRow(cells, labels, images), cells[titleIndex]),
  );
}

/** A table with one recipe or one ingredient in each row, whose columns are known by their names. */
export const CSV_FORMAT: RecipeFormat = { readFile };
