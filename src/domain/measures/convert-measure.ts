import minBy from 'lodash/minBy';

import type { UnitSystem } from './amount-view';
import { getBaseAmount, type Measure } from './measure';
import { getRegionalUnit, type Region, type Unit, type UnitKey, UNITS } from './unit';

export type TargetSystem = Exclude<UnitSystem, 'asWritten'>;

/** A unit, the steps to whose multiples it is rounded, and the bounds of the rounded quantity. */
type RoundingRule = readonly [unitKey: UnitKey, steps: readonly number[], min: number, max: number];

/** In order of preference. */
const ROUNDING_RULES: Record<TargetSystem, Record<'mass' | 'volume', readonly RoundingRule[]>> = {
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
      ['ml', [5], 25, 300],
      ['ml', [10], 300, 990],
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

/** Dry foods are measured in cups and spoons only. */
const CUP_ROUNDING_RULES: readonly RoundingRule[] = [
  ['cup', [1 / 4, 1 / 3], 1 / 4, Infinity],
  ['tbsp', [1], 1, 7],
  ['cup', [1 / 8], 1 / 2, 2],
  ['tbsp', [1 / 2], 1, 7],
  ['tsp', [1 / 4], 1 / 4, 5],
  ['tsp', [1 / 8], 1 / 8, 1 / 8],
];

/** Accepts 150 ml as ⅔ cup, and rejects 200 ml as ¾ cup and 500 g as 1 lb. */
const PREFERRED_RELATIVE_ERROR = 0.07;
/** Where no rule is that accurate, accepts 1 ml as ¼ tsp. */
const MAX_RELATIVE_ERROR = 0.25;

/** Returns whether `unit` is the `system` side of a pair. In "1 tbsp (15 ml)" the spoon is the US side. */
export function isInSystem(unit: Unit, system: TargetSystem): boolean {
  return (unit.system ?? 'us') === system;
}

/** Returns the nearest multiple of any of `steps`. */
export function roundToSteps(value: number, steps: readonly number[]): number {
  // Division by the reciprocal gives 1.2 where multiplication by 0.1 gives 1.2000000000000002.
  const multiples = steps.map((step) => Math.round(value / step) / (1 / step));
  return minBy(multiples, (multiple) => Math.abs(multiple - value)) ?? value;
}

/** Applies the first of `rules` that is accurate enough, else the most accurate. Returns null if none is in bounds. */
function roundBaseAmount(baseAmount: number, rules: readonly RoundingRule[]): Measure | null {
  let closest: Measure | null = null;
  let closestError = Infinity;
  for (const [unitKey, steps, min, max] of rules) {
    const unit = UNITS[unitKey];
    const exactQuantity = baseAmount / unit.baseAmount;
    const quantity = roundToSteps(exactQuantity, steps);
    const error = Math.abs(quantity / exactQuantity - 1);
    if (quantity < min || quantity > max || error > MAX_RELATIVE_ERROR || error >= closestError) continue;

    closest = { quantity, quantityMax: null, unit };
    closestError = error;
    if (error <= PREFERRED_RELATIVE_ERROR) break;
  }
  return closest;
}

/** Rounds both bounds of a range in one unit. If they round to the same quantity, the result is that quantity. */
function applyRoundingRules(measure: Measure, rules: readonly RoundingRule[]): Measure | null {
  const minAmount = getBaseAmount(measure);
  if (measure.quantityMax === null) return roundBaseAmount(minAmount, rules);
  const maxAmount = measure.quantityMax * measure.unit.baseAmount;
  const ranges = [...new Set(rules.map(([unit]) => unit))].flatMap((rangeUnit) => {
    const unitRules = rules.filter(([unit]) => unit === rangeUnit);
    const lower = roundBaseAmount(minAmount, unitRules);
    if (lower === null) return [];
    const exactMax = maxAmount / lower.unit.baseAmount;
    const upper = roundBaseAmount(maxAmount, unitRules);
    const max = upper?.quantity ?? Number(exactMax.toPrecision(2));
    const error = Math.max(Math.abs(getBaseAmount(lower) / minAmount - 1), Math.abs(max / exactMax - 1));
    const isPreferred = upper !== null && error <= PREFERRED_RELATIVE_ERROR;
    return [{ measure: { ...lower, quantityMax: max > lower.quantity ? max : null }, error, isPreferred }];
  });
  return (ranges.find(({ isPreferred }) => isPreferred) ?? minBy(ranges, ({ error }) => error))?.measure ?? null;
}

/** Returns `measure` in the units of `system`, rounded to what kitchen scales and cups measure, or null if none fits. */
export function roundMeasure(measure: Measure, system: TargetSystem): Measure | null {
  const { kind } = measure.unit;
  return kind === 'mass' || kind === 'volume' ? applyRoundingRules(measure, ROUNDING_RULES[system][kind]) : null;
}

export function roundToCups(volume: Measure): Measure | null {
  return applyRoundingRules(volume, CUP_ROUNDING_RULES);
}

/**
 * Returns the weight or volume `measure`, written in `region`, as a weight or volume of `system`. Returns null for a
 * spoon, a unit of `system`, a pint of unknown size, and an amount too small for the units, such as 2 g in ounces.
 */
export function convertMeasure(measure: Measure, system: TargetSystem, region: Region | null): Measure | null {
  const unit = getRegionalUnit(measure.unit, region);
  if ((unit.system ?? system) === system || (unit.key === 'pint' && region === null)) return null;
  return roundMeasure({ quantity: measure.quantity, quantityMax: measure.quantityMax, unit }, system);
}
