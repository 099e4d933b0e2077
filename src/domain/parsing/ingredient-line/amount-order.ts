import { isWeightOrVolume } from '@domain/measures/unit';
import { hasUnit, readAmount } from '@domain/parsing/tokens/read-amount';
import { readUnit } from '@domain/parsing/tokens/read-unit';
import type { TokenLine } from '@domain/parsing/tokens/token-line';

import { findCountedNoun } from './counted-noun';
import { formatNote } from './format-ingredient';
import { skipSize } from './sizes';
import { splitNote } from './split-note';

/** Rewrites "400 g tin tomatoes x 2" as "2 x 400 g tin tomatoes". */
export function moveCountBeforeSize(line: TokenLine): string | null {
  const countIndex = line.tokens.findLastIndex(({ kind }) => kind === 'number');
  if (!line.isMultiplicationSign(countIndex - 1) || !isWeightOrVolume(readAmount(line, 0)?.unit)) return null;
  const product = line.slice(0, line.skipBack(countIndex - 1, '(,'));
  const noteIndex = line.skip(countIndex + 1, ')');
  // In "pastry, cut 4 x 6" the sign joins two sides.
  if (splitNote(product).note !== null || (noteIndex < line.length && !line.hasAt(noteIndex, '(,'))) return null;
  if (product.tokens.slice(skipSize(product, 0)).some(({ kind }) => kind === 'number')) return null;
  const note = formatNote(line.getText(line.skip(noteIndex, ',')));
  return `${line.getText(countIndex, countIndex + 1)} x ${product.getText()}${note}`;
}

/** Rewrites "1 (15) ounce can", whose bracket closes early, as "1 (15 ounce) can". "Two (2) pounds" repeats its number. */
export function moveUnitIntoBrackets(line: TokenLine): string | null {
  const size = line.hasAt(1, '(') ? readAmount(line, 2) : null;
  if (size?.unit !== null || !line.isNumber(0) || !line.hasAt(size.endIndex, ')')) return null;
  const unitMatch = readUnit(line, line.skip(size.endIndex, ')', '-'));
  if (unitMatch?.unit.kind !== 'mass' || unitMatch.unit.system !== 'us') return null;
  const { startIndex, endIndex } = unitMatch;
  return `${line.getText(0, size.endIndex)} ${line.getText(startIndex, endIndex)}) ${line.getText(endIndex)}`;
}

/** Rewrites "gr. 200 di farina" as "200 gr. di farina". */
export function moveUnitAfterNumber(line: TokenLine): string | null {
  const unitMatch = readUnit(line, 0);
  const number = unitMatch?.unit.system === 'metric' ? readAmount(line, unitMatch.endIndex) : null;
  if (number === null || hasUnit(number)) return null;
  const { startIndex, endIndex } = number;
  return [line.getText(startIndex, endIndex), line.getText(0, startIndex), line.getText(endIndex)].join(' ');
}

/** Rewrites "(2) eggs" as "2 eggs". The number of "(2) salt" is that of the line. */
export function removeCountBrackets(line: TokenLine): string | null {
  if (!line.hasAt(0, '(') || !line.isNumber(1) || !line.hasAt(2, ')')) return null;
  if (findCountedNoun(line, 3) === null && readUnit(line, 3) === null) return null;
  return [line.getText(1, 2), line.getText(3)].join(' ');
}
