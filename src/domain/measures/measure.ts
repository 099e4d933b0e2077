import round from 'lodash/round';

import type { Unit } from './unit';

const QUANTITY_LIMITS = { min: 0.0001, max: 1_000_000 } as const;

/** A number, or the range from `quantity` to `quantityMax`. */
export interface QuantityBounds {
  readonly quantity: number;
  readonly quantityMax: number | null;
}

/** Like `QuantityBounds`, for a row that may have no quantity. */
export interface QuantityRange {
  readonly quantity: number | null;
  readonly quantityMax: number | null;
}

export interface Measure extends QuantityBounds {
  readonly unit: Unit;
}

/** Wide enough for the equivalents that authors round most, such as "10 g/½ oz". */
const MAX_EQUIVALENT_RATIO = 1.45;

export function isValidQuantity(quantity: number): boolean {
  return quantity >= QUANTITY_LIMITS.min && quantity <= QUANTITY_LIMITS.max;
}

export function scaleRange({ quantity, quantityMax }: QuantityBounds, scaleFactor: number): QuantityBounds {
  return { quantity: quantity * scaleFactor, quantityMax: quantityMax === null ? null : quantityMax * scaleFactor };
}

export function scaleMeasure(measure: Measure, scaleFactor: number): Measure {
  const { quantity, quantityMax } = scaleRange(measure, scaleFactor);
  return { quantity, quantityMax, unit: measure.unit };
}

/** Returns the lower bound of `measure` in grams, millilitres or centimetres. */
export function getBaseAmount({ quantity, unit }: Measure): number {
  return quantity * unit.baseAmount;
}

/** Returns `quantity` of `unit` as a quantity of `targetUnit`. Rounding removes floating-point error. */
export function getQuantityInUnit(quantity: number, unit: Unit, targetUnit: Unit): number {
  return unit === targetUnit ? quantity : round((quantity * unit.baseAmount) / targetUnit.baseAmount, 6);
}

/** Returns whether the two measures state about the same weight, volume or length in different units. */
export function areEquivalent(first: Measure, second: Measure): boolean {
  const ratio = getBaseAmount(first) / getBaseAmount(second);
  return (
    first.unit.key !== second.unit.key &&
    first.unit.kind === second.unit.kind &&
    Math.max(ratio, 1 / ratio) <= MAX_EQUIVALENT_RATIO
  );
}
