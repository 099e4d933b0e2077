import capitalize from 'lodash/capitalize';
import compact from 'lodash/compact';

import { cleanLine } from '@domain/text/clean-text';
import { splitLines } from '@domain/text/split-lines';

import { parseFrontMatter } from './front-matter';
import { markVideoChapters, unmarkOutline } from './outlines';
import { isNumericLabel } from '../lines/fields';
import { isAmountCell } from '../lines/line-wording';
import { countWords, startsWithNumber } from '../lines/text-features';
import { createTextLine, parseTextLine, type TextLine } from '../lines/text-line';

/** The timestamp and sender of a copied message, as in "[18:02, 07/01/2027] Anna: " and "7.1.27, 6:02 pm - Anna: ". */
const MESSAGE_PREFIX = /^\[?(?=.{0,14}\d:\d\d)(?:[\d/.:, -]|[a-z]{1,2}\b(?! \d)){10,28}(?:\]| -) ([^:]{1,40}): /i;
const MAX_AMOUNT_WORD_COUNT = 3;
/** An amount that touches a capitalised name, as in "600 gFlour": a browser copies adjacent boxes without a space. */
const ATTACHED_AMOUNT = /^[\d¼-¾][\d.,/]{0,4} ?(?:[A-Z]{2}|[A-Z]?[a-zà-ÿ]{1,9})?(?=[A-ZÀ-Þ][a-zà-ÿ])/;
/** The start of a Markdown callout above a paragraph. Groups: its type and its title. */
const CALLOUT = /^> ?\[!(\w{1,20})\][+-]?(.{0,200})\r?\n> ?(?![-*\d ])/gm;
const TABLE_RULE = /^\|[-:| ]+$/;

/** Returns the result of `splitLines` without the prefixes of copied messages. */
export function splitMessageLines(text: string): string[] {
  return splitLines(text).map((line) => line.replace(MESSAGE_PREFIX, ''));
}

function listCells(row = ''): string[] {
  return row
    .split('|')
    .slice(1, -1)
    .map((cell) => cell.replaceAll('*', '').trim());
}

/** Joins a table's header such as "| Prep | Serves |" to the values under it. */
function transposeFieldTables(rawLines: readonly string[]): string[] {
  const lines = [...rawLines];
  rawLines.forEach((line, index) => {
    if (!TABLE_RULE.test(line)) return;
    const labels = listCells(rawLines[index - 1]);
    const values = listCells(rawLines[index + 1]);
    if (!labels.some(isNumericLabel) || values.length !== labels.length) return;
    lines[index - 1] = '';
    lines[index + 1] = labels.map((label, column) => `${label}: ${values[column]}`).join(' | ');
  });
  return lines;
}

/** Puts the amount first in a table's row such as "flour | 200 g". */
function moveAmountCell(row: string): string {
  const [name = '', amount = '', ...otherCells] = /^\|.*\|$/.test(row) ? listCells(row) : row.split('\t');
  const isNameFirst =
    name.length > 1 &&
    startsWithNumber(amount) &&
    countWords(amount) <= MAX_AMOUNT_WORD_COUNT &&
    !/^[\d•*-]|:$/.test(name);
  return isNameFirst && !isNumericLabel(name) ? [`${amount} ${name}`, ...compact(otherCells)].join(', ') : row;
}

function separateAmount(line: string): string {
  return line.replace(ATTACHED_AMOUNT, (text) => (isAmountCell(text) ? `${text} ` : text));
}

function formatCalloutLabel(_match: string, type: string, title: string): string {
  return `${compact([capitalize(type), title.trim()]).join(': ')}: `;
}

function parseBodyLine(rawLine: string): TextLine[] {
  const [prefix = '', sender] = MESSAGE_PREFIX.exec(rawLine) ?? [];
  return compact([
    sender !== undefined && createTextLine(cleanLine(prefix), { role: 'leftOut', sender }),
    parseTextLine(separateAmount(moveAmountCell(rawLine.slice(prefix.length)))),
  ]);
}

/** Returns the non-blank lines of plain text, Markdown or a copied chat, each with its markup. */
export function parseMarkup(text: string): TextLine[] {
  const rawLines = compact(splitLines(text.replace(CALLOUT, formatCalloutLabel)));
  const lines = parseFrontMatter(rawLines, (bodyLines) => transposeFieldTables(bodyLines).flatMap(parseBodyLine));
  return unmarkOutline(markVideoChapters(lines));
}
