import { matchAt, skipPattern } from '@domain/quantities/scan-text';

import { areEquivalent, getBaseAmount, isInSystem, type Measure } from './convert-measure';
import { addLowerBound, readMeasureInDigits, readMeasureInWords, type WrittenMeasure } from './read-measure';
import type { TextSpan } from './sentence-context';

/** One amount in each of the units that the text gives for it, such as "2 cups (8½ oz, 240 g)". */
export interface MeasureGroup extends TextSpan {
  readonly measures: readonly [WrittenMeasure, ...WrittenMeasure[]];
}

/** The first character of a number, or (group 1) a unit that may follow a number in words. */
const MEASURE_ANCHOR =
  /\.?[\d¼-¾⅐-⅞]| (cup|t(?:able|ea)spoon|tb?sp|pound|ounce|pint|quart|gallon|lit(?:re|er)|kilo|gram)s?\b/gi;
const NUMBER_REST = /[\d.,/⁄]*/y;

const SUM_SEPARATOR = /^(?: | ?\+ ?|,? plus )$/i;
/** Accepts "1 lb 15 oz" as a sum, and rejects "1 lb 16 oz". */
const MAX_REMAINDER_RATIO = 0.95;
const RANGE_SEPARATOR = /^(?: ?[-–] ?| to )$/;
const APPROXIMATION = '(?:(?:about|approx\\.?|approximately|around|roughly|or) |[~≈] ?)?';
const EQUIVALENT_SEPARATOR = new RegExp(`^(?: ?[(/[|=;] ?| or )${APPROXIMATION}$`, 'i');
/** Precedes an equivalent only if the values agree and no other food follows: "1 cup of milk (240 ml)". */
const LOOSE_SEPARATOR = new RegExp(
  `^(?!.* (?:and|with|plus|to|in|into) )[^.,;]{0,50}(?:, (?:[a-z ]{1,30}\\()?${APPROXIMATION})?$`,
  'i',
);
const PHRASE_END = / ?[),;/]|$/y;
const MAX_GROUP_SIZE = 4;

/** Returns whether the two measures share their dimension and their unit system. */
function areCommensurable(first: Measure, second: Measure): boolean {
  return (
    first.unitDefinition.dimension === second.unitDefinition.dimension &&
    isInSystem(first, 'us') === isInSystem(second, 'us')
  );
}

/** Returns the sum of "1 lb" and "2 oz", or null if `second` is not a remainder of `first` in a smaller unit. */
function addRemainder(first: Measure, second: Measure): Measure | null {
  const { dimension, baseAmount } = first.unitDefinition;
  const isRemainder =
    first.quantityMax === null &&
    second.quantityMax === null &&
    areCommensurable(first, second) &&
    (second.unitDefinition.baseAmount ?? 0) < (baseAmount ?? 0) &&
    getBaseAmount(second) < getBaseAmount(first) * MAX_REMAINDER_RATIO;
  if (!isRemainder) return null;
  const sum = getBaseAmount(first) + getBaseAmount(second);
  // 1¼ lb reads better than 20 oz, and 21 oz better than 1.31 lb.
  const isWholeQuarters = Number.isInteger(Number(((4 * sum) / (baseAmount ?? 1)).toFixed(6)));
  const { unit, unitDefinition } = dimension === 'mass' && !isWholeQuarters ? second : first;
  const quantity = sum / (unitDefinition.baseAmount ?? 1);
  return { quantity: Number(quantity.toFixed(6)), quantityMax: null, unit, unitDefinition };
}

/** Joins the two parts of "1 lb 2 oz" or of "170 g to 180 g". */
function joinMeasures(text: string, first: WrittenMeasure, second: WrittenMeasure): Measure | null {
  const separator = text.slice(first.end, second.start);
  if (SUM_SEPARATOR.test(separator)) return addRemainder(first, second);
  if (!RANGE_SEPARATOR.test(separator) || !areCommensurable(first, second)) return null;
  const unitRatio = (second.unitDefinition.baseAmount ?? 1) / (first.unitDefinition.baseAmount ?? 1);
  const quantityMax = (second.quantityMax ?? second.quantity) * unitRatio;
  return quantityMax > first.quantity ? { ...first, quantityMax } : null;
}

function findMeasures(text: string): WrittenMeasure[] {
  const measures: WrittenMeasure[] = [];
  MEASURE_ANCHOR.lastIndex = 0;
  for (let match = MEASURE_ANCHOR.exec(text); match !== null; match = MEASURE_ANCHOR.exec(text)) {
    const previous = measures.at(-1);
    const measure =
      match[1] === undefined
        ? readMeasureInDigits(text, match.index)
        : readMeasureInWords(text, match.index, previous?.end ?? 0);
    MEASURE_ANCHOR.lastIndex = measure?.end ?? skipPattern(NUMBER_REST, text, MEASURE_ANCHOR.lastIndex);
    if (measure === null) continue;

    const joined = previous && joinMeasures(text, previous, measure);
    if (joined) measures[measures.length - 1] = { ...joined, start: previous.start, end: measure.end };
    else measures.push(addLowerBound(text, measure, previous?.end ?? 0));
  }
  return measures;
}

function isRestatement(text: string, { measures, end }: MeasureGroup, measure: WrittenMeasure): boolean {
  if (measures.length === MAX_GROUP_SIZE) return false;
  if (measures.some(({ unitDefinition }) => unitDefinition === measure.unitDefinition)) return false;
  const separator = text.slice(end, measure.start);
  if (EQUIVALENT_SEPARATOR.test(separator)) return true;
  return (
    measures.some((other) => areEquivalent(other, measure)) &&
    LOOSE_SEPARATOR.test(separator) &&
    matchAt(PHRASE_END, text, measure.end) !== null
  );
}

/** Returns the weights and volumes of `text` in order. A group includes the bracket that closes its last measure. */
export function findMeasureGroups(text: string): MeasureGroup[] {
  const groups: MeasureGroup[] = [];
  for (const measure of findMeasures(text)) {
    const group = groups.at(-1);
    if (group !== undefined && isRestatement(text, group, measure)) {
      const closesBracket = /[([][^)\]]*[)\]]$/.test(text.slice(group.start, measure.end + 1));
      const end = closesBracket ? measure.end + 1 : measure.end;
      groups[groups.length - 1] = { start: group.start, end, measures: [...group.measures, measure] };
    } else {
      groups.push({ start: measure.start, end: measure.end, measures: [measure] });
    }
  }
  return groups;
}
