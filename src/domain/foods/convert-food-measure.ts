import { convertMeasure, roundMeasure, roundToCups, type TargetSystem } from '@domain/measures/convert-measure';
import { getBaseAmount, type Measure, scaleRange } from '@domain/measures/measure';
import { getRegionalUnit, type Region, type Unit, UNITS } from '@domain/measures/unit';

import { type Aisle, type Food, PIECE_UNITS, type Product } from './food';
import { isKindOf } from './food-catalogue';
import { getFillFactor, getGramsPerMillilitre, getGramsPerUnit } from './food-weights';
import { getAisle } from './product';

export interface Conversion {
  readonly measure: Measure;
  /** True if `measure` rests on the density of the food. It is shown after `APPROXIMATION_SIGN`. */
  readonly isApproximate: boolean;
}

export const APPROXIMATION_SIGN = '≈';

const CUP_AISLES: readonly Aisle[] = ['baking', 'spices', 'condiments', 'grains'];
/** Foods of those aisles that do not settle in a cup. */
const WEIGHED_FOOD_IDS = ['pasta', 'noodles', 'gnocchi'];

/** US cooks cut less butter than this by the tablespoons on its wrapper. */
const MAX_SPOONED_FAT_GRAMS = 50;

function getGramsInUnit(unit: Unit, product: Product | null): number | null {
  if (unit.kind === 'mass') return unit.baseAmount;
  if (product === null) return null;
  if (unit.kind === 'volume') {
    const density = getGramsPerMillilitre(product);
    return density === null ? null : density * unit.baseAmount * getFillFactor(product);
  }
  const isPacket = unit.key === 'pack' || unit.key === 'sachet' || unit.key === 'envelope';
  const pieceUnit = isPacket ? 'packet' : PIECE_UNITS.find((key) => key === unit.key);
  return pieceUnit === undefined ? null : getGramsPerUnit(product, pieceUnit);
}

/** Returns `measure` of `product` in grams, unrounded, or null if the weight of its unit is unknown. */
export function weighMeasure(measure: Measure, product: Product | null, region: Region | null): Measure | null {
  const grams = getGramsInUnit(getRegionalUnit(measure.unit, region), product);
  return grams === null ? null : { ...scaleRange(measure, grams), unit: UNITS.g };
}

/** A stick from the dairy aisle is a standard pack, so its weight is exact. Other sticks stay sticks. */
function convertSticks(measure: Measure, product: Product | null): Conversion | null {
  const weight = product?.food.aisle === 'dairy' ? weighMeasure(measure, product, null) : null;
  if (weight === null || getBaseAmount(weight) < 1) return null;
  const quantityMax = weight.quantityMax === null ? null : Math.round(weight.quantityMax);
  return { measure: { ...weight, quantity: Math.round(weight.quantity), quantityMax }, isApproximate: false };
}

/** Returns whether US cooks measure `product` by volume. They weigh the other foods. */
function isMeasuredInCups(product: Product): boolean {
  const { id, isLiquid, gramsPerCup } = product.food;
  const aisle = getAisle(product);
  // A food that has to be cut up to fill a cup is sold by the ounce, unless it is a dried herb.
  if (aisle !== 'spices' && ('chopped' in gramsPerCup || 'grated' in gramsPerCup)) return false;
  if (WEIGHED_FOOD_IDS.some((foodId) => foodId === id || isKindOf(product.food, foodId))) return false;
  return isLiquid || CUP_AISLES.includes(aisle);
}

function convertToCups(weight: Measure, product: Product | null): Conversion | null {
  if (weight.unit.kind !== 'mass' || weight.unit.system !== 'metric') return null;
  const isSpoonedFat = product?.food.category === 'fat' && getBaseAmount(weight) < MAX_SPOONED_FAT_GRAMS;
  if (product === null || !(isSpoonedFat || isMeasuredInCups(product))) return null;
  const density = getGramsPerMillilitre(product);
  const volume =
    density === null ? null : roundToCups({ ...scaleRange(weight, weight.unit.baseAmount / density), unit: UNITS.ml });
  return volume && { measure: volume, isApproximate: true };
}

/** "2 oz gin" is a volume. Oils, syrups and tinned sauces, which are denser or lighter than water, are sold by weight. */
function hasFluidOunces({ isLiquid, aisle, gramsPerCup }: Food): boolean {
  return isLiquid && aisle !== 'condiments' && (aisle !== 'tins' || gramsPerCup.cup === UNITS.cup.baseAmount);
}

/** Returns false for a `unit` that stays as written in `system` for every food. */
export function isConvertible(unit: Unit, system: TargetSystem, region: Region | null): boolean {
  return (getRegionalUnit(unit, region).system ?? system) !== system || (system === 'metric' && unit.key === 'stick');
}

/**
 * Returns `measure` of `product` as a cook in `system` measures it, or null if it stays as written. Metric weighs
 * solids and pours liquids; a volume of a solid without a density, or of an unknown `product`, keeps its cups.
 */
export function convertFoodMeasure(
  measure: Measure,
  product: Product | null,
  system: TargetSystem,
  region: Region | null,
): Conversion | null {
  const unit =
    measure.unit.key === 'oz' && product !== null && hasFluidOunces(product.food) ? UNITS['fl oz'] : measure.unit;
  if (system === 'metric' && unit.key === 'stick') return convertSticks(measure, product);
  const converted = convertMeasure({ ...measure, unit }, system, region);
  const exactConversion = converted && { measure: converted, isApproximate: false };

  if (system === 'us') return convertToCups(measure, product) ?? exactConversion;
  if (converted === null || unit.kind !== 'volume' || unit.key === 'fl oz' || product?.food.isLiquid)
    return exactConversion;
  const exactWeight = weighMeasure(measure, product, region);
  const weight = exactWeight && roundMeasure(exactWeight, 'metric');
  if (weight !== null) return { measure: weight, isApproximate: true };
  return unit.key === 'cup' ? null : exactConversion;
}
