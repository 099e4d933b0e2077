import { roundToSteps } from './convert-measure';

export type TemperatureScale = 'C' | 'F';

/**
 * An `ovenSetting` has the coarse steps of a dial. A `reading` of meat, sugar or yeast needs the exact degree, and so
 * does a `difference` between two temperatures.
 */
export type TemperatureRole = 'ovenSetting' | 'reading' | 'difference';

export interface OvenTemperature {
  readonly degrees: number;
  readonly scale: TemperatureScale;
}

const FAHRENHEIT_PER_CELSIUS = 1.8;
const FREEZING_POINT_FAHRENHEIT = 32;
const OVEN_STEP_DEGREES = 10;
const FAHRENHEIT_DIAL_STEP_DEGREES = 25;
/** Excludes 170°C (338°F), which is halfway between two settings of a Fahrenheit dial. */
const MAX_FAHRENHEIT_DIAL_ERROR = 11;
/** From mark 1 up. */
const BRITISH_GAS_CELSIUS = [140, 150, 160, 180, 190, 200, 220, 230, 240];
/** Makers differ by up to 25°C. These are the scales that recipes most often state beside degrees. */
const GAS_CELSIUS_BY_LANGUAGE: Readonly<Record<string, readonly number[]>> = {
  de: [150, 175, 200, 225, 250],
  nl: [140, 160, 180, 200, 220, 240, 260, 280],
};
const THERMOSTAT_CELSIUS = [30, 60, 90, 120, 150, 180, 210, 240, 270, 300];

function convertMark(mark: number, celsiusByMark: readonly number[]): OvenTemperature | null {
  const degrees = celsiusByMark[mark - 1];
  return degrees === undefined ? null : { degrees, scale: 'C' };
}

/** Returns null if the gas ovens of `language` have no such `mark`. */
export function convertGasMark(mark: number, language: string): OvenTemperature | null {
  return convertMark(mark, GAS_CELSIUS_BY_LANGUAGE[language] ?? BRITISH_GAS_CELSIUS);
}

/** Returns null if a French oven has no such `mark`. */
export function convertThermostatMark(mark: number): OvenTemperature | null {
  return convertMark(mark, THERMOSTAT_CELSIUS);
}

export function convertToCelsius(degrees: number, scale: TemperatureScale): number {
  return scale === 'C' ? degrees : (degrees - FREEZING_POINT_FAHRENHEIT) / FAHRENHEIT_PER_CELSIUS;
}

/** Returns `degrees` of `scale` in the other scale, rounded as `role` requires. */
export function convertDegrees(degrees: number, scale: TemperatureScale, role: TemperatureRole): number {
  if (role === 'difference')
    return Math.round(scale === 'C' ? degrees * FAHRENHEIT_PER_CELSIUS : degrees / FAHRENHEIT_PER_CELSIUS);
  const step = role === 'reading' ? 1 : OVEN_STEP_DEGREES;
  if (scale === 'F') return roundToSteps(convertToCelsius(degrees, scale), [step]);

  const fahrenheit = degrees * FAHRENHEIT_PER_CELSIUS + FREEZING_POINT_FAHRENHEIT;
  const dialSetting = roundToSteps(fahrenheit, [FAHRENHEIT_DIAL_STEP_DEGREES]);
  const isOnDial = role === 'ovenSetting' && Math.abs(dialSetting - fahrenheit) <= MAX_FAHRENHEIT_DIAL_ERROR;
  return isOnDial ? dialSetting : roundToSteps(fahrenheit, [step]);
}
