import compact from 'lodash/compact';
import isEqual from 'lodash/isEqual';
import range from 'lodash/range';

import { findUnit } from '@domain/parsing/tokens/unit-text';

import { type AnalysedLine, hasEvidence } from '../roles/analysed-line';

const MIN_AMOUNT_COUNT = 3;
const LIST_LENGTHS = range(MIN_AMOUNT_COUNT, 50);
/** Short enough for "Ei" and "Eier" to be equal. */
const PREFIX_LENGTH = 2;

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
