import { convertToCelsius, type TemperatureRole, type TemperatureScale } from '@domain/measures/temperature';
import type { TokenSpan } from '@domain/text/tokenize';

import type { TokenLine } from '../tokens/token-line';
import { readDegrees, type WrittenDegrees } from './read-degrees';
import { endsNounPhrase, followsTerm, hasEarlierInSentence, hasInSentence } from './span-context';

interface Temperature extends TokenSpan, Pick<WrittenDegrees, 'degrees'> {
  readonly scale: TemperatureScale;
  readonly role: TemperatureRole;
}

export interface TemperatureSpan extends Temperature {
  /** True if the text gives it in the other scale too, as in "180°C/160°C fan/350°F". */
  readonly isRestated: boolean;
}

const MIN_OVEN_CELSIUS = 90;
/** Sugar work ends below this temperature, so a higher one is an oven's even where the sentence names none. */
const MAX_THERMOMETER_CELSIUS = 160;
/** No domestic oven reaches this many degrees Celsius. */
const MIN_IMPLIED_FAHRENHEIT = 300;
/** Settings that only a Celsius dial has. 200, 225 and 250 are on both dials. */
const IMPLIED_CELSIUS = new Set([160, 180, 190, 210, 220, 230, 240]);
/** Below this, a "C" without a degree sign may mean cups. */
const MIN_UNSIGNED_DEGREES = 20;
const MAX_DIFFERENCE_DEGREES = 100;
/** Covers the lower setting of a fan oven. */
const MAX_RESTATEMENT_ERROR_CELSIUS = 30;
/** In characters. */
const MAX_RESTATEMENT_DISTANCE = 30;

/** Returns the scale of `written`, which names none, or null where it is ambiguous or is no temperature. */
function inferScale(step: TokenLine, written: WrittenDegrees): TemperatureScale | null {
  const { hasDegreeSign, startIndex, endIndex } = written;
  const degrees = Math.max(...written.degrees);
  if (!hasDegreeSign && (degrees < MIN_OVEN_CELSIUS || !endsNounPhrase(step, endIndex))) return null;
  // Of the six languages, only English is written by cooks with Fahrenheit ovens.
  if (hasDegreeSign && step.lexicon.language !== 'en' && degrees <= MIN_IMPLIED_FAHRENHEIT) {
    return hasInSentence(step, written, 'angleWords') ? null : 'C';
  }

  const isSetting = followsTerm(step, startIndex, 'settingPrepositions');
  const isOven = step.hasAt(endIndex, 'ovenWords') || (isSetting && hasEarlierInSentence(step, written, 'ovenWords'));
  const isHeat = isSetting && hasDegreeSign && hasEarlierInSentence(step, written, 'heatWords');
  if (degrees >= MIN_IMPLIED_FAHRENHEIT) return isOven || isHeat ? 'F' : null;
  const isReading = hasEarlierInSentence(step, written, 'thermometerWords');
  return isOven && !isReading && IMPLIED_CELSIUS.has(degrees) ? 'C' : null;
}

/** "Lower the oven by 20°C", "reduce the heat 25°F", "subtract 20°C" and "20°C hotter". */
function isDifference(step: TokenLine, written: WrittenDegrees): boolean {
  const { degrees, startIndex, endIndex } = written;
  if (Math.max(...degrees) > MAX_DIFFERENCE_DEGREES) return false;
  if (step.hasAt(endIndex, 'comparatives')) return true;
  if (followsTerm(step, startIndex, 'differenceOpeners') && endsNounPhrase(step, endIndex)) return true;
  return (
    !followsTerm(step, startIndex, 'settingPrepositions') &&
    followsTerm(step, startIndex, 'differencePrepositions', 'heatWords') &&
    hasInSentence(step, written, 'changeVerbs')
  );
}

function getTemperatureRole(step: TokenLine, written: WrittenDegrees, scale: TemperatureScale): TemperatureRole {
  if (isDifference(step, written)) return 'difference';
  if (hasEarlierInSentence(step, written, 'thermometerWords')) return 'reading';
  const minOvenCelsius = hasInSentence(step, written, 'ovenWords') ? MIN_OVEN_CELSIUS : MAX_THERMOMETER_CELSIUS;
  return convertToCelsius(Math.max(...written.degrees), scale) >= minOvenCelsius ? 'ovenSetting' : 'reading';
}

function readTemperature(step: TokenLine, startIndex: number): Temperature | null {
  const written = readDegrees(step, startIndex);
  const scale = written && (written.scale ?? inferScale(step, written));
  if (written === null || scale === null) return null;
  const role = getTemperatureRole(step, written, scale);
  const mayBeCups =
    !written.hasDegreeSign && role !== 'difference' && Math.max(...written.degrees) < MIN_UNSIGNED_DEGREES;
  return mayBeCups ? null : { ...written, scale, role };
}

function isRestatedBy(temperature: Temperature, other: Temperature): boolean {
  if (other.scale === temperature.scale) return false;
  // One separator, as in "180°C / 350°F", makes two temperatures equivalents regardless of their values.
  if (Math.max(other.startIndex - temperature.endIndex, temperature.startIndex - other.endIndex) <= 1) return true;
  const distance = Math.max(other.start - temperature.end, temperature.start - other.end);
  const error =
    convertToCelsius(temperature.degrees[0], temperature.scale) - convertToCelsius(other.degrees[0], other.scale);
  return distance <= MAX_RESTATEMENT_DISTANCE && Math.abs(error) <= MAX_RESTATEMENT_ERROR_CELSIUS;
}

const MAX_NEIGHBOUR_COUNT = 3;

export function findTemperatureSpans(step: TokenLine): TemperatureSpan[] {
  return step.scanSpans(readTemperature).map((temperature, index, temperatures) => {
    const neighbours = temperatures.slice(Math.max(0, index - MAX_NEIGHBOUR_COUNT), index + MAX_NEIGHBOUR_COUNT + 1);
    return { ...temperature, isRestated: neighbours.some((other) => isRestatedBy(temperature, other)) };
  });
}
