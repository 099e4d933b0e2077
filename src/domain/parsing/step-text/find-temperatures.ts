import type { Term } from '@domain/languages/word-lists';
import { convertToCelsius, type TemperatureRole, type TemperatureScale } from '@domain/measures/temperature';
import type { TokenSpan } from '@domain/text/tokenize';

import { readDegrees, type WrittenDegrees } from './read-degrees';
import { readOvenMark } from './read-oven-mark';
import { countTokensBetween, endsNounPhrase, followsTerm, hasEarlierInSentence, hasInSentence } from './span-context';
import type { TokenLine } from '../tokens/token-line';

interface Temperature extends TokenSpan, Pick<WrittenDegrees, 'degrees'> {
  readonly scale: TemperatureScale;
  readonly role: TemperatureRole;
  /** True if the text gives a gas or thermostat mark, of which `degrees` is the usual equivalent. */
  readonly isMark?: boolean;
}

export interface TemperatureSpan extends Temperature {
  /** True if the text gives it in the other scale too, as in "180°C/160°C fan/350°F". */
  readonly isRestated: boolean;
}

/** The scale that a recipe's units and region point to. It decides degrees that fit either scale. */
export type RecipeScale = TemperatureScale | null;

const MIN_OVEN_CELSIUS = 90;
/** Except in sugar work, a temperature from this one up is an oven's even where the sentence names none. */
const MAX_THERMOMETER_CELSIUS = 160;
/** No domestic oven reaches this many degrees Celsius. */
const MIN_IMPLIED_FAHRENHEIT = 300;
/** Below this, English degrees without a scale may be a difference or an angle. */
const MIN_IMPLIED_DEGREES = 101;
const FULL_TURN_DEGREES = 360;
/** Settings that only a Celsius dial has. 200, 225 and 250 are on both dials. */
const IMPLIED_CELSIUS = new Set([160, 180, 190, 210, 220, 230, 240]);
/** Cooks who measure in cups bake at "170 degrees" Celsius, and keep food warm at as many degrees Fahrenheit. */
const MAX_AMBIGUOUS_SETTING = 200;
/** Below this, a "C" without a degree sign may mean cups. */
const MIN_UNSIGNED_DEGREES = 20;
const MAX_DIFFERENCE_DEGREES = 100;
/** Covers the lower setting of a fan oven. */
const MAX_RESTATEMENT_ERROR_CELSIUS = 30;
/** In characters. */
const MAX_RESTATEMENT_DISTANCE = 30;

/** Returns whether `written` is the value of `term`: "heat the oven to 180", "a moderate oven (180)", "auf 180 senken". */
function isSettingOf(step: TokenLine, written: WrittenDegrees, term: Term): boolean {
  const { startIndex } = written;
  if (step.hasBefore(startIndex, '(:')) return step.hasBefore(startIndex - 1, term);
  return (
    followsTerm(step, startIndex, 'settingPrepositions', 'temperatureOpeners') &&
    (hasEarlierInSentence(step, written, term) || step.hasAt(written.endIndex, term))
  );
}

/** Returns the scale of `written`, which names none, or null where it is ambiguous or is no temperature. */
function inferScale(step: TokenLine, written: WrittenDegrees, recipeScale: RecipeScale): TemperatureScale | null {
  const { hasDegreeSign, startIndex, endIndex } = written;
  const degrees = Math.max(...written.degrees);
  const precedesFan = step.hasAt(endIndex, 'fanWords');
  const hasNoun =
    !precedesFan && !endsNounPhrase(step, endIndex) && !step.hasAt(endIndex, 'allFinalVerbs', 'changeVerbs');
  if (!hasDegreeSign && (degrees < MIN_OVEN_CELSIUS || hasNoun || step.hasAt(endIndex, '%'))) return null;
  const isFanSetting = precedesFan || step.hasBefore(step.skipBack(startIndex, ':'), 'fanWords');
  if (isFanSetting && degrees < MIN_IMPLIED_FAHRENHEIT) return 'C';

  const isOven = step.hasAt(endIndex, 'ovenWords') || isSettingOf(step, written, 'ovenWords');
  const isSetting = isOven || isSettingOf(step, written, 'heatWords') || isSettingOf(step, written, 'changeVerbs');
  // Of the six languages, only English is written by cooks with Fahrenheit ovens.
  const isEnglish = step.lexicon.language === 'en';
  if (!isEnglish && degrees <= MIN_IMPLIED_FAHRENHEIT)
    return (hasDegreeSign || isSetting) && !hasInSentence(step, written, 'angleWords') ? 'C' : null;
  if (degrees >= MIN_IMPLIED_FAHRENHEIT)
    return isSetting || (isEnglish && hasDegreeSign && degrees !== FULL_TURN_DEGREES) ? 'F' : null;
  if (degrees < MIN_IMPLIED_DEGREES) return null;
  const isReading = hasEarlierInSentence(step, written, 'thermometerWords');
  if (isOven && !isReading && (recipeScale === 'C' || IMPLIED_CELSIUS.has(degrees))) return 'C';
  const isFahrenheitSetting = isSetting && degrees > MAX_AMBIGUOUS_SETTING;
  return recipeScale === 'F' && hasDegreeSign && (isFahrenheitSetting || isReading) ? 'F' : null;
}

function mayBeCups(step: TokenLine, { hasDegreeSign, degrees, startIndex, endIndex }: WrittenDegrees): boolean {
  if (hasDegreeSign || Math.max(...degrees) >= MIN_UNSIGNED_DEGREES) return false;
  return !followsTerm(step, startIndex, 'temperatureOpeners') || !endsNounPhrase(step, endIndex);
}

/** "Lower the oven by 20°C", "reduce the heat 25°F", "subtract 20°C" and "20°C hotter". */
function isDifference(step: TokenLine, written: WrittenDegrees): boolean {
  const { degrees, startIndex, endIndex } = written;
  if (Math.max(...degrees) > MAX_DIFFERENCE_DEGREES) return false;
  // The "más" of "40 °C más o menos" is no comparative.
  if (step.hasAt(endIndex, 'comparatives') && !step.hasAt(endIndex, 'amountHedges')) return true;
  if (followsTerm(step, startIndex, 'differenceOpeners') && endsNounPhrase(step, endIndex) && !mayBeCups(step, written))
    return true;
  return (
    !followsTerm(step, startIndex, 'settingPrepositions') &&
    followsTerm(step, startIndex, 'differencePrepositions', 'heatWords', 'changeVerbs') &&
    hasInSentence(step, written, 'changeVerbs')
  );
}

function getTemperatureRole(step: TokenLine, written: WrittenDegrees, scale: TemperatureScale): TemperatureRole {
  if (isDifference(step, written)) return 'difference';
  if (hasEarlierInSentence(step, written, 'thermometerWords')) return 'reading';
  const isAdjusted =
    hasEarlierInSentence(step, written, 'changeVerbs') && hasEarlierInSentence(step, written, 'heatWords');
  const isOven = isAdjusted || hasInSentence(step, written, 'ovenWords');
  if (!isOven && hasInSentence(step, written, 'readingWords')) return 'reading';
  const minOvenCelsius = isOven ? MIN_OVEN_CELSIUS : MAX_THERMOMETER_CELSIUS;
  return convertToCelsius(Math.max(...written.degrees), scale) >= minOvenCelsius ? 'ovenSetting' : 'reading';
}

function readTemperature(step: TokenLine, startIndex: number, recipeScale: RecipeScale): Temperature | null {
  const mark = readOvenMark(step, startIndex);
  if (mark !== null) return { ...mark, scale: 'C', role: 'ovenSetting', isMark: true };
  const written = readDegrees(step, startIndex);
  const scale = written && (written.scale ?? inferScale(step, written, recipeScale));
  if (written === null || scale === null) return null;
  const role = getTemperatureRole(step, written, scale);
  return role !== 'difference' && mayBeCups(step, written) ? null : { ...written, scale, role };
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

/** Returns the temperatures of `step`. A mark counts only if the step has no oven setting in degrees. */
export function findTemperatureSpans(step: TokenLine, recipeScale: RecipeScale = null): TemperatureSpan[] {
  const spans = step.scanSpans((_, index) => readTemperature(step, index, recipeScale));
  const hasOvenDegrees = spans.some(({ role, isMark }) => role === 'ovenSetting' && !isMark);
  const temperatures = hasOvenDegrees ? spans.filter(({ isMark }) => !isMark) : spans;
  return temperatures.map((temperature, index) => {
    const neighbours = temperatures.slice(Math.max(0, index - MAX_NEIGHBOUR_COUNT), index + MAX_NEIGHBOUR_COUNT + 1);
    return { ...temperature, isRestated: neighbours.some((other) => isRestatedBy(temperature, other)) };
  });
}
