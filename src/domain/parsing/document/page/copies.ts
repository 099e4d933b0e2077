import compact from 'lodash/compact';
import isEqual from 'lodash/isEqual';
import range from 'lodash/range';

import { findUnit } from '@domain/parsing/tokens/unit-text';

import { joinWordKeys } from '../lines/phrases';
import { getMatchRatio } from '../lines/text-features';
import { type AnalysedLine, hasEvidence, isAmount, isProse } from '../roles/analysed-line';

const ROW_KEY_WORD_COUNT = 4;
/** A cake and its icing may share some rows. */
const MIN_COPIED_ROW_RATIO = 0.7;
const MIN_COPY_LENGTH = 3;
const MIN_AMOUNT_COUNT = 3;
const LIST_LENGTHS = range(MIN_AMOUNT_COUNT, 50);
/** Short enough for "Ei" and "Eier" to be equal. */
const PREFIX_LENGTH = 2;

/** Returns a key that a row shares with its copies elsewhere on the page. */
export function getRowKey({ words }: AnalysedLine): string {
  return joinWordKeys(words.slice(0, ROW_KEY_WORD_COUNT));
}

export function isSameList(rows: readonly AnalysedLine[], otherRows: readonly AnalysedLine[]): boolean {
  const [shorterRows, longerRows] = rows.length < otherRows.length ? [rows, otherRows] : [otherRows, rows];
  const keys = new Set(longerRows.map(getRowKey));
  return getMatchRatio(shorterRows, (row) => keys.has(getRowKey(row))) >= MIN_COPIED_ROW_RATIO;
}

/**
 * Marks each run of lines that repeats a list from its start, as a layout for another screen size does. Lines are
 * compared only since the last one for which `startsScope` is true.
 */
export function markCopies(
  lines: readonly AnalysedLine[],
  startsScope: (analysis: AnalysedLine) => boolean,
): boolean[] {
  const startFlagsByText = new Map<string, boolean>();
  let isListStart = true;
  let runLength = 0;
  const runLengths = lines.map((analysis) => {
    if (startsScope(analysis)) startFlagsByText.clear();
    const repeatsStart = startFlagsByText.get(analysis.line.text);
    runLength = repeatsStart === true || (repeatsStart === false && runLength > 0) ? runLength + 1 : 0;
    isListStart ||= analysis.headedPart !== null || startsScope(analysis);
    if (repeatsStart !== true) startFlagsByText.set(analysis.line.text, isListStart);
    isListStart &&= !isAmount(analysis) && !isProse(analysis);
    return runLength;
  });
  return lines.map((_line, index) => Math.max(...runLengths.slice(index, index + MIN_COPY_LENGTH)) >= MIN_COPY_LENGTH);
}

/** Returns a key that is the same for "1 egg" and "2 eggs", and for "500 ml milk" and "2 cups milk". */
function getNameKey({ words }: AnalysedLine): string {
  const nameWords = words.filter(({ kind, text }) => kind === 'word' && findUnit(text) === null);
  return nameWords.map(({ key }) => key.slice(0, PREFIX_LENGTH)).join();
}

/** Marks each run of lines that repeats all of the run before it, apart from the amounts, as for other servings or units. */
export function markScaledCopies(lines: readonly AnalysedLine[]): boolean[] {
  const amountKeys = lines.map((analysis) => (hasEvidence(analysis, 'measure', 'count') ? getNameKey(analysis) : ''));
  const keys = lines.map(({ line }, index) => amountKeys[index] || line.text.replace(/\d+/g, ''));
  const isCopy = (index: number, length: number): boolean =>
    keys[index - length] === keys[index] &&
    isEqual(keys.slice(index - length, index), keys.slice(index, index + length)) &&
    new Set(compact(amountKeys.slice(index, index + length))).size >= MIN_AMOUNT_COUNT;

  let copyEndIndex = 0;
  return lines.map((_analysis, index) => {
    if (index >= copyEndIndex) copyEndIndex = index + (LIST_LENGTHS.find((length) => isCopy(index, length)) ?? 0);
    return index < copyEndIndex;
  });
}
