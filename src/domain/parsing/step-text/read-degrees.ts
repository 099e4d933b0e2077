import type { TemperatureScale } from '@domain/measures/temperature';
import type { TokenSpan } from '@domain/text/tokenize';

import { skipRangeSeparator } from '../tokens/read-amount';
import type { TokenLine } from '../tokens/token-line';

/** A number or a range with its degree sign and scale, of which either may be missing. */
export interface WrittenDegrees extends TokenSpan {
  /** One value, or the two bounds of a range. */
  readonly degrees: readonly [number] | readonly [number, number];
  readonly hasDegreeSign: boolean;
  readonly scale: TemperatureScale | null;
}

type DegreeUnit = Pick<WrittenDegrees, 'hasDegreeSign' | 'scale' | 'endIndex'>;

const DEGREE_NUMBER = /^\d{1,3}(?:[.,]\d)?$/;
const DEGREE_SIGNS = new Set('°º˚');
/** Matches the keys of "C" and "℃". Groups: the degree sign and the scale. */
const SCALE_SYMBOL = /^(°)?([cf])$/;
/** Also matches in "350oF", which "2 of the eggs" must not. */
const ATTACHED_SCALE_SYMBOL = /^([°o])?([cf])$/;
/** Above this, a range spans less than a factor of two: the 4 of "gas 4 - 180°C" is no bound. */
const MAX_WIDE_RANGE_DEGREES = 90;

function readDegreeNumber(step: TokenLine, index: number): number | null {
  const key = step.getKey(index);
  return step.isNumber(index) && DEGREE_NUMBER.test(key) ? Number(key.replace(',', '.')) : null;
}

function readDegreeUnit(step: TokenLine, index: number): DegreeUnit {
  const signIndex = step.isJoiningHyphen(index) ? index + 1 : index;
  const isSign = DEGREE_SIGNS.has(step.tokens[signIndex]?.text ?? '');
  const signEndIndex = isSign ? signIndex + 1 : step.skip(signIndex, 'degreeWords');
  const hasDegreeSign = signEndIndex > signIndex;

  const scaleIndex = hasDegreeSign ? signEndIndex : step.skip(index, '*');
  const symbolPattern = step.isAttached(scaleIndex) ? ATTACHED_SCALE_SYMBOL : SCALE_SYMBOL;
  const [, symbolSign, scaleLetter] = symbolPattern.exec(step.getKey(scaleIndex)) ?? [];
  const isCelsius = scaleLetter === 'c' || step.hasAt(scaleIndex, 'celsiusWords');
  const isFahrenheit = scaleLetter === 'f' || step.hasAt(scaleIndex, 'fahrenheitWords');
  if (!isCelsius && !isFahrenheit)
    return { hasDegreeSign, scale: null, endIndex: hasDegreeSign ? signEndIndex : index };
  const scale = isCelsius ? 'C' : 'F';
  return { hasDegreeSign: hasDegreeSign || symbolSign !== undefined, scale, endIndex: scaleIndex + 1 };
}

/** The sign of "at -18°C", as opposed to the hyphen of "170°C -180°C". */
function followsMinusSign(step: TokenLine, index: number): boolean {
  if (!step.hasAt(index - 1, '-') || !step.isAttached(index)) return false;
  const followsWord = !step.isAttached(index - 1) && step.isWord(index - 2) && step.getKey(index - 2).length > 1;
  return index === 1 || step.hasAt(index - 2, '(') || followsWord;
}

export function readDegrees(step: TokenLine, startIndex: number): WrittenDegrees | null {
  const magnitude = readDegreeNumber(step, startIndex);
  if (magnitude === null) return null;
  const lower = magnitude < MAX_WIDE_RANGE_DEGREES && followsMinusSign(step, startIndex) ? -magnitude : magnitude;
  const lowerUnit = readDegreeUnit(step, startIndex + 1);
  const linkIndex = lowerUnit.endIndex;
  const upperIndex = Math.max(
    skipRangeSeparator(step, linkIndex),
    step.skip(linkIndex, 'conjunctions', 'alternativeWords'),
  );
  const upper = lowerUnit.scale === null && upperIndex > linkIndex ? readDegreeNumber(step, upperIndex) : null;

  const isRange = upper !== null && lower < upper && (upper < MAX_WIDE_RANGE_DEGREES || lower > upper / 2);
  const unit = isRange ? readDegreeUnit(step, upperIndex + 1) : lowerUnit;
  return { ...unit, degrees: isRange ? [lower, upper] : [lower], ...step.getSpan(startIndex, unit.endIndex) };
}
