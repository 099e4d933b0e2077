import { roundToSteps } from './convert-measure';
import { getQuantityInUnit, type Measure } from './measure';

/** Kitchen scales show quarter ounces. */
const REMAINDER_STEP = 1 / 4;

/** Returns the quantities of a scaled sum of weights in normal form: 5 and 4 for "3 lb 36 oz", 0 and 14 for "½ lb 6 oz". */
export function normalizeSum(first: Measure, remainder: Measure): [first: number, remainder: number] {
  const unitRatio = getQuantityInUnit(1, first.unit, remainder.unit);
  const exactTotal = first.quantity * unitRatio + remainder.quantity;
  const total = roundToSteps(exactTotal, [REMAINDER_STEP]);
  return total < unitRatio ? [0, exactTotal] : [Math.floor(total / unitRatio), total % unitRatio];
}
