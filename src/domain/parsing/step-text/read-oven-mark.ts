import { convertGasMark, convertThermostatMark } from '@domain/measures/temperature';
import type { TokenSpan } from '@domain/text/tokenize';

import type { WrittenDegrees } from './read-degrees';
import { skipRangeSeparator } from '../tokens/read-amount';
import type { TokenLine } from '../tokens/token-line';

type OvenMark = TokenSpan & Pick<WrittenDegrees, 'degrees'>;

/** Reads "gas mark 4" or "th. 6/7" as degrees Celsius. */
export function readOvenMark(step: TokenLine, startIndex: number): OvenMark | null {
  if (!step.hasAt(startIndex, 'gasMarkWords', 'thermostatWords')) return null;
  const convertMark = step.hasAt(startIndex, 'gasMarkWords') ? convertGasMark : convertThermostatMark;
  const readCelsius = (index: number): number | undefined =>
    convertMark(Number(step.getKey(index)), step.lexicon.language)?.degrees;
  const lowerIndex = step.skip(startIndex, 'gasMarkWords', 'thermostatWords', '.:');
  const upperIndex = skipRangeSeparator(step, step.skip(lowerIndex + 1, '/', 'alternativeWords'));
  const [lower, upper] = [readCelsius(lowerIndex), readCelsius(upperIndex)];
  // "Gas mark 1/2" is a fraction.
  if (lower === undefined || step.getText(lowerIndex, upperIndex) === '1/') return null;
  return upper !== undefined && upper > lower && upperIndex > lowerIndex + 1
    ? { ...step.getSpan(startIndex, upperIndex + 1), degrees: [lower, upper] }
    : { ...step.getSpan(startIndex, lowerIndex + 1), degrees: [lower] };
}
