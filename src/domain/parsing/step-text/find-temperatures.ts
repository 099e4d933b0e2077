import { convertToCelsius, type TemperatureRole, type TemperatureScale } from '@domain/measures/temperature';
import type { TokenSpan } from '@domain/text/tokenize';

import { readDegrees, type WrittenDegrees } from './read-degrees';
import { countTokensBetween, endsNounPhrase, followsTerm, hasEarlierInSentence, hasInSentence } from './span-context';
import type { TokenLine } from '../tokens/token-line';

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
/** Below this, even a US recipe may mean a difference or an angle. */
const MIN_US_FAHRENHEIT = 101;
const FULL_TURN_DEGREES = 360;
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
function inferScale(step: TokenLine, written: WrittenDegrees, hasOnlyUsUnits: boolean): TemperatureScale | null {
  const { hasDegreeSign, startIndex, endIndex } = written;
  const degrees = Math.max(...written.degrees);
  const precedesFan = step.hasAt(endIndex, 'fanWords');
  if (!hasDegreeSign && (degrees < MIN_OVEN_CELSIUS || !(precedesFan || endsNounPhrase(step, endIndex)))) return null;
  const isFanSetting = precedesFan || step.hasBefore(step.skipBack(startIndex, ':'), 'fanWords');
  if (isFanSetting && degrees < MIN_IMPLIED_FAHRENHEIT) return 'C';
  // Of the six languages, only English is written by cooks with Fahrenheit ovens.
  const isEnglish = step.lexicon.language === 'en';
  if (hasDegreeSign && !isEnglish && degrees <= MIN_IMPLIED_FAHRENHEIT) {
    return hasInSentence(step, written, 'angleWords') ? null : 'C';
  }

  const isSetting = followsTerm(step, startIndex, 'settingPrepositions');
  const isOven = step.hasAt(endIndex, 'ovenWords') || (isSetting && hasEarlierInSentence(step, written, 'ovenWords'));
  const isHeat = isSetting && hasDegreeSign && hasEarlierInSentence(step, written, 'heatWords');
  if (degrees >= MIN_IMPLIED_FAHRENHEIT)
    return isOven || isHeat || (isEnglish && hasDegreeSign && degrees !== FULL_TURN_DEGREES) ? 'F' : null;
  const isReading = hasEarlierInSentence(step, written, 'thermometerWords');
  if (isOven && !isReading && IMPLIED_CELSIUS.has(degrees)) return 'C';
  const isTemperature = hasDegreeSign && degrees >= MIN_US_FAHRENHEIT && (isOven || isHeat || isReading);
  return hasOnlyUsUnits && isTemperature ? 'F' : null;
}

function mayBeCups({ hasDegreeSign, degrees }: WrittenDegrees): boolean {
  return !hasDegreeSign && Math.max(...degrees) < MIN_UNSIGNED_DEGREES;
}

/** "Lower the oven by 20°C", "reduce the heat 25°F", "subtract 20°C" and "20°C hotter". */
function isDifference(step: TokenLine, written: WrittenDegrees): boolean {
  const { degrees, startIndex, endIndex } = written;
  if (Math.max(...degrees) > MAX_DIFFERENCE_DEGREES) return false;
  if (step.hasAt(endIndex, 'comparatives')) return true;
  if (followsTerm(step, startIndex, 'differenceOpeners') && endsNounPhrase(step, endIndex) && !mayBeCups(written))
    return true;
  return (
    !followsTerm(step, startIndex, 'settingPrepositions') &&
    followsTerm(step, startIndex, 'differencePrepositions', 'heatWords') &&
    hasInSentence(step, written, 'changeVerbs')
  );
}

function getTemperatureRole(step: TokenLine, written: WrittenDegrees, scale: TemperatureScale): TemperatureRole {
  if (isDifference(step, written)) return 'difference';
  if (hasEarlierInSentence(step, written, 'thermometerWords')) return 'reading';
  const isAdjusted =
    hasEarlierInSentence(step, written, 'changeVerbs') && hasEarlierInSentence(step, written, 'heatWords');
  const minOvenCelsius =
    isAdjusted || hasInSentence(step, written, 'ovenWords') ? MIN_OVEN_CELSIUS : MAX_THERMOMETER_CELSIUS;
  return convertToCelsius(Math.max(...written.degrees), scale) >= minOvenCelsius ? 'ovenSetting' : 'reading';
}

function readTemperature(step: TokenLine, startIndex: number, hasOnlyUsUnits: boolean): Temperature | null {
  const written = readDegrees(step, startIndex);
  const scale = written && (written.scale ?? inferScale(step, written, hasOnlyUsUnits));
  if (written === null || scale === null) return null;
  const role = getTemperatureRole(step, written, scale);
  return role !== 'difference' && mayBeCups(written) ? null : { ...written, scale, role };
}

function isRestatedBy(temperature: Temperature, other: Temperature): boolean {
  if (other.scale === temperature.scale) return false;
  // One separator, as in "180°C / 350°F", makes two temperatures equivalents regardless of their values.
  if (countTokensBetween(temperature, other) <= 1) return true;
  const distance = Math.max(other.start - temperature.end, temperature.start - other.end);
  const error =
    convertToCelsius(temperature.degrees[0], temperature.scale) - convertToCelsius(other.degrees[0], other.scale);
  return distance <= MAX_RESTATEMENT_DISTANCE && Math.abs(error) <= MAX_RESTATEMENT_ERROR_CELSIUS;
}

const MAX_NEIGHBOUR_COUNT = 3;

/** In a recipe that `hasOnlyUsUnits`, degrees that fit either scale are Fahrenheit. */
export function findTemperatureSpans(step: TokenLine, hasOnlyUsUnits = false): TemperatureSpan[] {
  const temperatures = step.scanSpans((_, index) => readTemperature(step, index, hasOnlyUsUnits));
  return temperatures.map((temperature, index) => {
    const neighbours = temperatures.slice(Math.max(0, index - MAX_NEIGHBOUR_COUNT), index + MAX_NEIGHBOUR_COUNT + 1);
    return { ...temperature, isRestated: neighbours.some((other) => isRestatedBy(temperature, other)) };
  });
}
