import type { IngredientContent } from '@domain/ingredients/ingredient';

import { getQuantityInUnit, type Measure, roundToSteps } from './convert-measure';
import { findCompoundMeasures, type Replacement, replaceMeasures } from './ingredient-measures';
import type { WrittenMeasure } from './read-measure';

/** Kitchen scales show quarter ounces. */
const REMAINDER_STEP = 1 / 4;

/**
 * Returns the terms of a scaled sum of weights in normal form: "3 lb 36 oz" becomes "5 lb 4 oz", and "½ lb 6 oz"
 * becomes "14 oz". Volumes keep their terms, because the size of a pint or a cup depends on the author's country.
 */
export function normalizeSum(first: Measure, remainder: Measure): [Measure] | [Measure, Measure] {
  if (first.unitDefinition.dimension !== 'mass') return [first, remainder];
  const unitRatio = getQuantityInUnit(1, first.unitDefinition, remainder.unitDefinition);
  const exactTotal = first.quantity * unitRatio + remainder.quantity;
  const total = roundToSteps(exactTotal, [REMAINDER_STEP]);
  if (total < unitRatio) return [{ ...remainder, quantity: exactTotal }];

  const wholeTerm = { ...first, quantity: Math.floor(total / unitRatio) };
  return total % unitRatio === 0 ? [wholeTerm] : [wholeTerm, { ...remainder, quantity: total % unitRatio }];
}

/** Returns `ingredient` with one unit for both bounds of each range: "14oz-1lb" becomes "14–16 oz". */
export function unifyRangeUnits<T extends IngredientContent>(ingredient: T): T {
  const ranges = findCompoundMeasures(ingredient).filter(({ hasUnitPerBound }) => hasUnitPerBound);
  return replaceMeasures(
    ingredient,
    ranges.map((range) => ({ span: range, measure: range })),
  );
}

function listSumReplacements(measure: WrittenMeasure): Replacement[] {
  if (measure.terms === undefined) return [];
  const [first, remainder] = normalizeSum(...measure.terms);
  if (remainder === undefined) return [{ span: measure, measure: first }];
  return [
    { span: measure.terms[0], measure: first },
    { span: measure.terms[1], measure: remainder },
  ];
}

/** Applies `normalizeSum` to each sum in `ingredient`. */
export function normalizeSums<T extends IngredientContent>(ingredient: T): T {
  return replaceMeasures(ingredient, findCompoundMeasures(ingredient).flatMap(listSumReplacements));
}
