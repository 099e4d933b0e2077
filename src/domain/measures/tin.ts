import round from 'lodash/round';

export const TIN_SHAPES = ['round', 'square', 'rectangular'] as const;
export const TIN_UNITS = ['cm', 'inch'] as const;

export type TinShape = (typeof TIN_SHAPES)[number];
export type TinUnit = (typeof TIN_UNITS)[number];

export interface Tin {
  readonly shape: TinShape;
  /** For a round tin, the diameter. */
  readonly width: number;
  /** Equals `width` unless `shape` is rectangular. */
  readonly length: number;
  readonly unit: TinUnit;
  /** How many such tins the mixture is divided between. */
  readonly count: number;
}

const CENTIMETRES_PER_UNIT: Readonly<Record<TinUnit, number>> = { cm: 1, inch: 2.54 };

export const MAX_TIN_COUNT = 6;
/** From a tartlet tin to a full sheet pan. */
export const TIN_SIDE_RANGES = { cm: { min: 9, max: 66 }, inch: { min: 4, max: 26 } } as const;

/** Tin sizes are nominal: "8 inch" and "20 cm" name the same tin, and their areas differ by 3.2%. */
const NOMINAL_SIZE_TOLERANCE = 0.035;

export function isValidTinSide(side: number, unit: TinUnit): boolean {
  return side >= TIN_SIDE_RANGES[unit].min && side <= TIN_SIDE_RANGES[unit].max;
}

export function isValidTinCount(count: number): boolean {
  return Number.isInteger(count) && count >= 1 && count <= MAX_TIN_COUNT;
}

/** Returns the total base area in square centimetres. */
function getTinArea({ shape, width, length, unit, count }: Tin): number {
  const boundingArea = count * width * length * CENTIMETRES_PER_UNIT[unit] ** 2;
  return shape === 'round' ? (boundingArea * Math.PI) / 4 : boundingArea;
}

/** Returns the factor that fills `targetTin` to the depth that the written amounts reach in `recipeTin`. */
export function getTinScaleFactor(recipeTin: Tin, targetTin: Tin): number {
  const areaRatio = getTinArea(targetTin) / getTinArea(recipeTin);
  const nearestQuarter = Math.round(areaRatio * 4) / 4;
  return Math.abs(nearestQuarter / areaRatio - 1) <= NOMINAL_SIZE_TOLERANCE ? nearestQuarter : round(areaRatio, 2);
}
