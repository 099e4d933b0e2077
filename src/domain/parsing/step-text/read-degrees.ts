import type { TemperatureScale } from '@domain/measures/temperature';
import { hasPhraseAt, skipPhrase } from '@domain/text/phrase-index';
import { createTokenSpan, isJoiningHyphen, skipToken, type TokenSpan } from '@domain/text/tokenize';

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

function readDegreeNumber({ tokens }: TokenLine, index: number): number | null {
  const token = tokens[index];
  return token?.kind === 'number' && DEGREE_NUMBER.test(token.key) ? Number(token.key.replace(',', '.')) : null;
}

function readDegreeUnit({ tokens, lexicon }: TokenLine, index: number): DegreeUnit {
  const { degreeWords, celsiusWords, fahrenheitWords } = lexicon.steps;
  const signIndex = isJoiningHyphen(tokens, index) ? index + 1 : index;
  const signEndIndex = DEGREE_SIGNS.has(tokens[signIndex]?.text ?? '')
    ? signIndex + 1
    : skipPhrase(tokens, signIndex, degreeWords);
  const hasDegreeSign = signEndIndex > signIndex;
  const scaleIndex = hasDegreeSign ? signEndIndex : skipToken(tokens, index, '*');

  const { key = '', isAttached = false } = tokens[scaleIndex] ?? {};
  const [, symbolSign, scaleLetter] = (isAttached ? ATTACHED_SCALE_SYMBOL : SCALE_SYMBOL).exec(key) ?? [];
  const isCelsius = scaleLetter === 'c' || hasPhraseAt(tokens, scaleIndex, celsiusWords);
  const isFahrenheit = scaleLetter === 'f' || hasPhraseAt(tokens, scaleIndex, fahrenheitWords);
  if (!isCelsius && !isFahrenheit)
    return { hasDegreeSign, scale: null, endIndex: hasDegreeSign ? signEndIndex : index };
  const scale = isCelsius ? 'C' : 'F';
  return { hasDegreeSign: hasDegreeSign || symbolSign !== undefined, scale, endIndex: scaleIndex + 1 };
}

/** The sign of "at -18°C", as opposed to the hyphen of "170°C -180°C". */
function followsMinusSign({ tokens }: TokenLine, index: number): boolean {
  const signToken = tokens[index - 1];
  if (signToken?.key !== '-' || !tokens[index]?.isAttached) return false;
  const { kind, key = '(' } = tokens[index - 2] ?? {};
  return key === '(' || (!signToken.isAttached && kind === 'word' && key.length > 1);
}

export function readDegrees(step: TokenLine, startIndex: number): WrittenDegrees | null {
  const { tokens, lexicon } = step;
  const magnitude = readDegreeNumber(step, startIndex);
  if (magnitude === null) return null;
  const lower = magnitude < MAX_WIDE_RANGE_DEGREES && followsMinusSign(step, startIndex) ? -magnitude : magnitude;
  const lowerUnit = readDegreeUnit(step, startIndex + 1);

  const upperIndex = Math.max(
    skipRangeSeparator(tokens, lowerUnit.endIndex, lexicon),
    skipPhrase(tokens, lowerUnit.endIndex, lexicon.measures.alternativeWords),
    skipPhrase(tokens, lowerUnit.endIndex, lexicon.measures.conjunctions),
  );
  const upper = lowerUnit.scale === null && upperIndex > lowerUnit.endIndex ? readDegreeNumber(step, upperIndex) : null;
  const isRange = upper !== null && lower < upper && (upper < MAX_WIDE_RANGE_DEGREES || lower > upper / 2);
  const unit = isRange ? readDegreeUnit(step, upperIndex + 1) : lowerUnit;
  const degrees = isRange ? ([lower, upper] as const) : ([lower] as const);
  return { ...unit, degrees, ...createTokenSpan(tokens, startIndex, unit.endIndex) };
}
