import type { TextSpan } from '@domain/text/scan-text';

import { roundToSteps, type TargetSystem } from './convert-measure';
import { getSentenceContext, type SentenceContext } from './sentence-context';

type TemperatureScale = 'C' | 'F';

interface Temperature extends TextSpan {
  /** One value, or the two bounds of a range. */
  readonly degrees: readonly number[];
  readonly scale: TemperatureScale;
  /** An oven's dial has coarse steps. Meat, sugar and yeast need the exact degree. */
  readonly isOvenSetting: boolean;
}

interface ConvertedTemperature {
  /** The index after the written temperature. */
  readonly end: number;
  readonly text: string;
}

const DEGREES = '\\d{1,3}(?:[.,]\\d)?';
/** Includes the "o" of "180oC" and the "*" of "350*F". */
const DEGREE_SIGN = '[°º˚]|deg(?:rees?)?\\b|(?<=\\d\\d)[o*](?=[cf]\\b)';
const SCALE_NAME = "(?:celsius|celcius|centigrade|fahrenheit|farenheit|grad(?: celsius)?|[cf])(?![a-zà-ÿ'’])|[℃℉]";
/** Groups: the first value, the upper bound of a range, the degree sign and the scale. */
const TEMPERATURE = new RegExp(
  `(${DEGREES})(?:[°º]?(?: ?[-–] ?| to | and | or )(${DEGREES}))?\\d*(?:[ -]?(${DEGREE_SIGN}))?(?: ?(${SCALE_NAME}))?`,
  'gi',
);

const OVEN_WORD = /oven|ofen|\b(?:pre-?heat|bak(?:e|ing)|roast|grill|broil|fry|oil\b)/;
const THERMOMETER_WORD = /\b(?:internal|thermometer|regist|reads|syrup|caramel|candy)/;
const SETTING_PREPOSITION = /\b(?:to|at) (?:about |around )?$/;
/** The context of an oven setting without a degree sign, as in "bake at 350 for an hour". */
const BARE_SETTING_BEFORE = /\b(?:oven (?:to|at)|preheat(?:ed)? to|(?:bake|roast) at) $/;
const BARE_SETTING_AFTER = /^(?:[.,)]|$| (?:and|for|until|with)\b)/;
/** The sign of "at -18°C", as opposed to the hyphen of a range. */
const MINUS_SIGN_BEFORE = /(?:^|[a-z]{2} |\()[-−]$/;

const MIN_OVEN_CELSIUS = 90;
/** Sugar work ends below this temperature, so a higher one is an oven's even where the sentence names none. */
const MAX_THERMOMETER_CELSIUS = 160;
/** No domestic oven reaches this many degrees Celsius. */
const MIN_IMPLIED_FAHRENHEIT = 300;
/** Settings that only a Celsius dial has. 200, 225 and 250 are on both dials. */
const IMPLIED_CELSIUS = new Set([160, 180, 190, 210, 220, 230, 240]);
/** Below this, a "C" without a degree sign may mean cups. */
const MIN_UNSIGNED_DEGREES = 20;
/** Covers the lower setting of a fan oven. */
const MAX_EQUIVALENT_DIFFERENCE_CELSIUS = 30;
/** In characters. */
const MAX_EQUIVALENT_DISTANCE = 30;
/** Temperatures this close, as in "180°C / 350°F", are equivalents regardless of their values. */
const MAX_SEPARATOR_LENGTH = 3;
const MAX_NEIGHBOUR_COUNT = 3;

const OVEN_STEP_DEGREES = 10;
const FAHRENHEIT_DIAL_STEP_DEGREES = 25;
/** Excludes 170°C (338°F), which is halfway between two settings of a Fahrenheit dial. */
const MAX_FAHRENHEIT_DIAL_ERROR = 11;

function convertToCelsius(degrees: number, scale: TemperatureScale): number {
  return scale === 'C' ? degrees : (degrees - 32) / 1.8;
}

/** Returns the scale of an oven setting that names none, or null where `degrees` is ambiguous or is an angle. */
function inferScale(
  degrees: number,
  hasDegreeSign: boolean,
  { before, after }: SentenceContext,
): TemperatureScale | null {
  const isSetting = hasDegreeSign
    ? after.startsWith(' oven') ||
      (SETTING_PREPOSITION.test(before) && (OVEN_WORD.test(before) || /heat|temp/.test(before)))
    : BARE_SETTING_BEFORE.test(before) && BARE_SETTING_AFTER.test(after);
  if (!isSetting) return null;
  if (degrees >= MIN_IMPLIED_FAHRENHEIT) return 'F';
  return IMPLIED_CELSIUS.has(degrees) && OVEN_WORD.test(before + after) && !THERMOMETER_WORD.test(before) ? 'C' : null;
}

function readTemperature(text: string, match: RegExpExecArray): Temperature | null {
  const { 0: matchedText, 1: firstText = '', 2: secondText, 3: degreeSign, 4: scaleName, index: start } = match;
  const first = Number(firstText.replace(',', '.'));
  const last = Number((secondText ?? firstText).replace(',', '.'));
  if (degreeSign === undefined && last < (scaleName === undefined ? MIN_OVEN_CELSIUS : MIN_UNSIGNED_DEGREES))
    return null;
  // No cooking temperature has four digits.
  if (/\d{4}/.test(matchedText)) return null;

  const span = { start, end: start + matchedText.length };
  const context = getSentenceContext(text, span);
  const namedScale = /^[f℉]/i.test(scaleName ?? '') ? 'F' : 'C';
  const scale = scaleName === undefined ? inferScale(last, degreeSign !== undefined, context) : namedScale;
  if (scale === null) return null;

  // The first number of "gas 4 - 180°C" is not the lower bound of a range.
  const isRange = first < last && (last < MIN_OVEN_CELSIUS || first > last / 2);
  const sign = MINUS_SIGN_BEFORE.test(context.before) && last < MIN_OVEN_CELSIUS ? -1 : 1;
  const celsius = convertToCelsius(last, scale);
  const sentence = `${context.before} ${context.after}`;
  const isOvenSetting =
    celsius >= (OVEN_WORD.test(sentence) ? MIN_OVEN_CELSIUS : MAX_THERMOMETER_CELSIUS) &&
    !THERMOMETER_WORD.test(context.before);
  return { ...span, degrees: isRange ? [sign * first, last] : [sign * last], scale, isOvenSetting };
}

/** Returns whether `other` gives `temperature` in the other scale, as in "180°C/160°C fan/350°F". */
function isRestatedBy(temperature: Temperature, other: Temperature): boolean {
  if (other.scale === temperature.scale) return false;
  const distance = Math.max(other.start - temperature.end, temperature.start - other.end);
  const difference =
    convertToCelsius(temperature.degrees[0] ?? 0, temperature.scale) -
    convertToCelsius(other.degrees[0] ?? 0, other.scale);
  return (
    distance <= MAX_SEPARATOR_LENGTH ||
    (distance <= MAX_EQUIVALENT_DISTANCE && Math.abs(difference) <= MAX_EQUIVALENT_DIFFERENCE_CELSIUS)
  );
}

function convertDegrees(degrees: number, { scale, isOvenSetting }: Temperature): number {
  if (scale === 'F') return roundToSteps(convertToCelsius(degrees, scale), [isOvenSetting ? OVEN_STEP_DEGREES : 1]);
  const fahrenheit = degrees * 1.8 + 32;
  if (!isOvenSetting) return Math.round(fahrenheit);
  const dialSetting = roundToSteps(fahrenheit, [FAHRENHEIT_DIAL_STEP_DEGREES]);
  return Math.abs(dialSetting - fahrenheit) <= MAX_FAHRENHEIT_DIAL_ERROR
    ? dialSetting
    : roundToSteps(fahrenheit, [OVEN_STEP_DEGREES]);
}

/** Returns the temperatures of `text` that are not given in the scale of `system`, converted to it and in order. */
export function convertTemperatures(text: string, system: TargetSystem): ConvertedTemperature[] {
  const targetScale = system === 'metric' ? 'C' : 'F';
  const temperatures = [...text.matchAll(TEMPERATURE)].flatMap((match) => readTemperature(text, match) ?? []);
  return temperatures.flatMap((temperature, index) => {
    const neighbours = temperatures.slice(Math.max(0, index - MAX_NEIGHBOUR_COUNT), index + MAX_NEIGHBOUR_COUNT + 1);
    if (temperature.scale === targetScale || neighbours.some((other) => isRestatedBy(temperature, other))) return [];
    const values = new Set(temperature.degrees.map((degrees) => convertDegrees(degrees, temperature)));
    return [{ end: temperature.end, text: `${[...values].join('–')}°${targetScale}` }];
  });
}
