import sumBy from 'lodash/sumBy';

import { weighMeasure } from '@domain/foods/convert-food-measure';
import type { Product } from '@domain/foods/food';
import type { Measure } from '@domain/measures/measure';

import { type ShoppingAmount, splitUnit } from './shopping-amount';

/** A need this little above a whole number of pieces does not call for another piece. */
const PIECE_TOLERANCE = 0.1;

/** Returns null for an unspecified amount, an unknown unit and a pack with a size. */
export function convertToMeasure({ quantity, unit }: ShoppingAmount): Measure | null {
  const { knownUnit, sizeKey } = splitUnit(unit);
  return quantity === null || knownUnit === null || sizeKey !== null
    ? null
    : { quantity, quantityMax: null, unit: knownUnit };
}

/** Returns the total of `amounts` in grams, or null if the weight of one is unknown. */
export function weighAmounts(amounts: readonly ShoppingAmount[], product: Product | null): number | null {
  const weights = amounts.map(convertToMeasure).map((measure) => measure && weighMeasure(measure, product, null));
  return weights.includes(null) ? null : sumBy(weights, (weight) => weight?.quantity ?? 0);
}

export function roundUpPieceCount(pieceCount: number): number {
  return Math.max(1, Math.ceil(pieceCount - PIECE_TOLERANCE));
}
