import minBy from 'lodash/minBy';
import round from 'lodash/round';

import { type Dimension, findUnit, type Unit } from '@domain/quantities/units';
import { createWordSet } from '@domain/text/word-lists';

import type { UnitSystem } from './amount-view';

export type TargetSystem = Exclude<UnitSystem, 'asWritten'>;

/** A weight or a volume. */
export interface Measure {
  readonly quantity: number;
  readonly quantityMax: number | null;
  /** The spelling to show. */
  readonly unit: string;
  readonly unitDefinition: Unit;
}

/** A unit, the steps to whose multiples it is rounded, and the bounds of the rounded quantity. */
type RoundingRule = readonly [unit: string, steps: readonly number[], min: number, max: number];

/** In order of preference. */
const ROUNDING_RULES: Record<TargetSystem, Record<Dimension, readonly RoundingRule[]>> = {
  metric: {
    mass: [
      ['g', [0.1], 0.1, 5],
      ['g', [1], 5, 50],
      ['g', [5], 50, 250],
      ['g', [10, 25], 250, 700],
      ['g', [25], 700, 975],
      ['kg', [0.05], 1, 2],
      ['kg', [0.1, 0.25], 2, Infinity],
    ],
    volume: [
      ['ml', [0.5], 0.5, 25],
      ['ml', [5], 25, 250],
      ['ml', [10], 250, 990],
      ['l', [0.1], 1, Infinity],
    ],
  },
  us: {
    mass: [
      ['lb', [1 / 4], 1, Infinity],
      ['oz', [1], 8, 32],
      ['oz', [1 / 2], 3, 8],
      ['oz', [1 / 4], 1, 3],
      ['oz', [1 / 4, 1 / 3], 1 / 4, 1],
      ['oz', [0.1], 0.3, 2],
    ],
    volume: [
      ['quart', [1 / 4], 2, Infinity],
      ['cup', [1], 1, 3],
      ['cup', [1 / 4, 1 / 3], 1 / 4, 8],
      ['tbsp', [1], 1, 7],
      ['tsp', [1 / 4], 1 / 4, 5],
      ['tbsp', [1 / 2], 1, 7],
      ['fl oz', [1], 3, 16],
      ['tsp', [1 / 8], 1 / 8, 1 / 8],
    ],
  },
};

/** Accepts 150 ml as ⅔ cup, and rejects 200 ml as ¾ cup and 500 g as 1 lb. */
const PREFERRED_RELATIVE_ERROR = 0.07;
/** Where no rule is that accurate, accepts 1 ml as ¼ tsp. */
const MAX_RELATIVE_ERROR = 0.25;

/** Wide enough for the equivalents that authors round most, such as "10 g/½ oz". */
const MAX_EQUIVALENT_RATIO = 1.45;

const METRIC_UNIT_KEYS = createWordSet('mg g dag hg kg ml cl dl l');
const US_UNIT_KEYS = new Set(['oz', 'lb', 'fl oz', 'cup', 'pint', 'quart', 'gallon']);

/** Returns the lower bound of `measure` in grams or millilitres. */
export function getBaseAmount({ quantity, unitDefinition }: Measure): number {
  return quantity * (unitDefinition.baseAmount ?? 1);
}

/** Returns `quantity` of `unit` as a quantity of `targetUnit`. Rounding removes floating-point error. */
export function getQuantityInUnit(quantity: number, unit: Unit, targetUnit: Unit): number {
  return round((quantity * (unit.baseAmount ?? 1)) / (targetUnit.baseAmount ?? 1), 6);
}

/** Returns null for a spoon, which both systems use. */
function getUnitSystem({ key }: Unit): TargetSystem | null {
  if (METRIC_UNIT_KEYS.has(key)) return 'metric';
  return US_UNIT_KEYS.has(key) ? 'us' : null;
}

/** Returns whether `measure` is the `system` side of a pair. In "1 tbsp (15 ml)" the spoon is the US side. */
export function isInSystem(measure: Measure, system: TargetSystem): boolean {
  return (getUnitSystem(measure.unitDefinition) ?? 'us') === system;
}

/** Returns whether the two measures state about the same weight, or the same volume, in different units. */
export function areEquivalent(first: Measure, second: Measure): boolean {
  const ratio = getBaseAmount(first) / getBaseAmount(second);
  return (
    first.unitDefinition !== second.unitDefinition &&
    first.unitDefinition.dimension === second.unitDefinition.dimension &&
    Math.max(ratio, 1 / ratio) <= MAX_EQUIVALENT_RATIO
  );
}

/** Returns the nearest multiple of any of `steps`. */
export function roundToSteps(value: number, steps: readonly number[]): number {
  // Division by the reciprocal gives 1.2 where multiplication by 0.1 gives 1.2000000000000002.
  const multiples = steps.map((step) =>
    step < 1 ? Math.round(value / step) / (1 / step) : Math.round(value / step) * step,
  );
  return minBy(multiples, (multiple) => Math.abs(multiple - value)) ?? value;
}

/** Applies the first of `rules` that is accurate enough, else the most accurate. Returns null if none is in bounds. */
function roundBaseAmount(baseAmount: number, rules: readonly RoundingRule[]): Measure | null {
  let closest: Measure | null = null;
  let closestError = Infinity;
  for (const [unit, steps, min, max] of rules) {
    const unitDefinition = findUnit(unit);
    if (!unitDefinition?.baseAmount) continue;
    const exactQuantity = baseAmount / unitDefinition.baseAmount;
    const quantity = roundToSteps(exactQuantity, steps);
    const error = Math.abs(quantity / exactQuantity - 1);
    if (quantity < min || quantity > max || error > MAX_RELATIVE_ERROR || error >= closestError) continue;

    closest = { quantity, quantityMax: null, unit, unitDefinition };
    closestError = error;
    if (error <= PREFERRED_RELATIVE_ERROR) break;
  }
  return closest;
}

/** Rounds both bounds in one unit. A range whose bounds round to the same quantity becomes that quantity. */
function roundRange(minAmount: number, maxAmount: number, rules: readonly RoundingRule[]): Measure | null {
  const ranges = [...new Set(rules.map(([unit]) => unit))].flatMap((rangeUnit) => {
    const unitRules = rules.filter(([unit]) => unit === rangeUnit);
    const lower = roundBaseAmount(minAmount, unitRules);
    if (lower === null) return [];
    const exactMax = maxAmount / (lower.unitDefinition.baseAmount ?? 1);
    const upper = roundBaseAmount(maxAmount, unitRules);
    const max = upper?.quantity ?? Number(exactMax.toPrecision(2));
    const error = Math.max(Math.abs(getBaseAmount(lower) / minAmount - 1), Math.abs(max / exactMax - 1));
    const isPreferred = upper !== null && error <= PREFERRED_RELATIVE_ERROR;
    return [{ measure: { ...lower, quantityMax: max > lower.quantity ? max : null }, error, isPreferred }];
  });
  return (ranges.find(({ isPreferred }) => isPreferred) ?? minBy(ranges, ({ error }) => error))?.measure ?? null;
}

/**
 * Returns `measure` in `system`, in the same dimension and rounded to what kitchen scales and cups measure.
 * Returns null for a spoon, a unit of `system`, and an amount too small for its units, such as 2 g in ounces.
 */
export function convertMeasure(measure: Measure, system: TargetSystem): Measure | null {
  const { dimension, baseAmount } = measure.unitDefinition;
  if (dimension === null || baseAmount === null || (getUnitSystem(measure.unitDefinition) ?? system) === system) {
    return null;
  }
  const rules = ROUNDING_RULES[system][dimension];
  return measure.quantityMax === null
    ? roundBaseAmount(getBaseAmount(measure), rules)
    : roundRange(getBaseAmount(measure), measure.quantityMax * baseAmount, rules);
}
