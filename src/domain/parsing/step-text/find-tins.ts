import { isValidTinCount, isValidTinSide, type Tin, type TinUnit } from '@domain/measures/tin';
import type { TokenSpan } from '@domain/text/tokenize';

import { skipSideSeparator } from '../ingredient-line/sizes';
import { skipApproximationBackward } from '../tokens/find-amounts';
import { readDigits, readWrittenNumber } from '../tokens/read-number';
import { readUnit } from '../tokens/read-unit';
import type { TokenLine } from '../tokens/token-line';

/** Covers the count, the size and the noun: "two 20 cm round tins". */
export interface TinSpan extends TokenSpan {
  readonly tin: Tin;
}

interface Sides {
  readonly sides: readonly number[];
  readonly unit: TinUnit | null;
  readonly endIndex: number;
}

/** Width, length and depth. */
const MAX_SIDE_COUNT = 3;
/** The most tokens between a size and its noun. */
const MAX_NOUN_DISTANCE = 12;
/** A tin whose size has no unit, as in "9x13 pan", is in inches if no side is longer. */
const MAX_IMPLIED_INCHES = 18;
/** A single length up to this is the depth: "a 9 cm deep tin". */
const MAX_DEPTHS = { cm: 10, inch: 4 };

/** Reads "20 cm", "9x13", "13- by 9-inch" and "20 cm x 30 cm". */
function readSides(step: TokenLine, startIndex: number): Sides {
  const sides: number[] = [];
  let unit: TinUnit | null = null;
  let endIndex = startIndex;
  for (let side = readDigits(step, startIndex); side !== null && sides.length < MAX_SIDE_COUNT;) {
    sides.push(side.value);
    endIndex = step.skip(side.endIndex, 'diameterSuffixes');
    if (endIndex > side.endIndex) unit = 'cm';
    const unitMatch = readUnit(step, step.skip(endIndex, '-'));
    if (unitMatch?.unit.key === 'cm' || unitMatch?.unit.key === 'inch') {
      unit = unitMatch.unit.key;
      endIndex = unitMatch.endIndex;
    }
    const sideIndex = skipSideSeparator(step, endIndex);
    side = sideIndex > endIndex ? readDigits(step, sideIndex) : null;
  }
  return { sides, unit, endIndex };
}

function separatesSizeFromNoun(step: TokenLine, index: number): boolean {
  // The "in" of "20 cm/8 in" is a unit, and the "by" of "(23 by 33 cm)" a sign.
  if (step.isNumber(index - 1) && step.isWord(index)) return false;
  const isBoundary = step.hasAt(index, 'phraseBoundaries') && !step.isAttached(index);
  return isBoundary || step.hasAt(index, '.;', 'conjunctions', 'equipmentWords');
}

/** Returns `size` extended over the tin that it describes: "9-inch cake pan", "moule de 24 cm". */
function extendToTinWord(step: TokenLine, size: TokenSpan): TokenSpan | null {
  const maxIndex = size.endIndex + MAX_NOUN_DISTANCE;
  for (let index = size.endIndex; index <= maxIndex && !separatesSizeFromNoun(step, index); index++) {
    const endIndex = step.skip(index, 'tinWords', 'tinWords');
    if (endIndex > index) return step.getSpan(size.startIndex, endIndex);
  }
  const minIndex = size.startIndex - MAX_NOUN_DISTANCE;
  const linkIndex = step.skipBack(skipApproximationBackward(step, size.startIndex), 'tinSizeLinks');
  for (let index = linkIndex; index >= minIndex; index--) {
    const startIndex = step.skipBack(index, 'tinWords');
    if (startIndex < index) return step.getSpan(startIndex, step.skip(size.endIndex, ')'));
    if (separatesSizeFromNoun(step, index - 1) || (step.hasBefore(index, ',') && index < size.startIndex - 1)) break;
  }
  return null;
}

function readSingleTin(step: TokenLine, startIndex: number): TinSpan | null {
  const { sides, unit: writtenUnit, endIndex } = readSides(step, startIndex);
  const [width, secondSide] = sides;
  if (width === undefined || (writtenUnit === null && secondSide === undefined)) return null;
  const unit = writtenUnit ?? (Math.max(...sides) <= MAX_IMPLIED_INCHES ? 'inch' : 'cm');
  const isSide = isValidTinSide(width, unit) && !step.hasAt(step.skip(endIndex, '-'), 'nonSideWords');
  const span = isSide ? extendToTinWord(step, step.getSpan(startIndex, endIndex)) : null;
  if (span === null) return null;

  // The second side of a "9x2-inch round pan" is its depth.
  const length = secondSide !== undefined && isValidTinSide(secondSide, unit) ? secondSide : null;
  const isOblong = step.includes('oblongWords', span.startIndex - 1, span.endIndex);
  if (length === null && (isOblong || width <= MAX_DEPTHS[unit])) return null;
  const isSquare = step.includes('squareWords', span.startIndex - 1, span.endIndex + 1);
  const tin = { width, length: length ?? width, unit, count: 1 };
  if (length === null && !isSquare) return { ...span, tin: { shape: 'round', ...tin } };
  return { ...span, tin: { shape: tin.length === width ? 'square' : 'rectangular', ...tin } };
}

/** Reads a tin with its count, if it has one: "two 8-inch pans", "2 x 20 cm tins". */
function readTin(step: TokenLine, startIndex: number): TinSpan | null {
  const count = readWrittenNumber(step, startIndex);
  const isDenominator = step.isNumber(startIndex - 2) && step.hasBefore(startIndex, '/');
  if (count === null || count.notation === 'article' || isDenominator) return null;
  const hasSign = step.isMultiplicationSign(count.endIndex);
  const sizeIndex = hasSign ? count.endIndex + 1 : step.skip(count.endIndex, '(');
  const counted = isValidTinCount(count.value) ? readSingleTin(step, sizeIndex) : null;
  // "4 x 8 inch" is one loaf tin.
  if (counted === null || (hasSign && isValidTinSide(count.value, counted.tin.unit)))
    return readSingleTin(step, startIndex);
  const span = step.getSpan(Math.min(startIndex, counted.startIndex), counted.endIndex);
  return { ...span, tin: { ...counted.tin, count: count.value } };
}

export function findTinSpans(step: TokenLine): TinSpan[] {
  return step.scanSpans(readTin);
}
