import { roundToSteps } from './convert-measure';
import { getQuantityInUnit, type Measure } from './measure';

/** Kitchen scales show quarter ounces. */
const REMAINDER_STEP = 1 / 4;

/** Returns a scaled sum of weights in normal form: "3 lb 36 oz" becomes "5 lb 4 oz", and "½ lb 6 oz" becomes "14 oz". */
export function normalizeSum(first: Measure, remainder: Measure): [Measure] | [Measure, Measure] {
  const unitRatio = getQuantityInUnit(1, first.unit, remainder.unit);
  const exactTotal = first.quantity * unitRatio + remainder.quantity;
  const total = roundToSteps(exactTotal, [REMAINDER_STEP]);
  if (total < unitRatio) return [{ ...remainder, quantity: exactTotal }];

  const wholeTerm = { ...first, quantity: Math.floor(total / unitRatio) };
  return total % unitRatio === 0 ? [wholeTerm] : [wholeTerm, { ...remainder, quantity: total % unitRatio }];
}
