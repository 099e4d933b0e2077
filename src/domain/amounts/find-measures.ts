import { NUMERAL_PATTERN } from '@domain/quantities/parse-number';
import { matchAt, skipPattern, type TextSpan } from '@domain/text/scan-text';

import { areEquivalent, getBaseAmount, getQuantityInUnit, isInSystem, type Measure } from './convert-measure';
import { addLowerBound, readMeasureInDigits, readMeasureInWords, type WrittenMeasure } from './read-measure';

/** One amount in each of the units that the text gives for it, such as "2 cups (8½ oz, 240 g)". */
export interface MeasureGroup extends TextSpan {
  readonly measures: readonly [WrittenMeasure, ...WrittenMeasure[]];
}

/** The first character of a number, or (group 1) a unit that may follow a number in words. */
const MEASURE_ANCHOR = new RegExp(
  String.raw`\.?${NUMERAL_PATTERN}| (cup|t(?:able|ea)spoon|tb?sp|pound|ounce|pint|quart|gallon|lit(?:re|er)|kilo|gram)s?\b`,
  'gi',
);
const NUMBER_REST = /[\d.,/⁄]*/y;

const SUM_SEPARATOR = /^(?: | ?\+ ?|,? plus )$/i;
/** Accepts "1 lb 15 oz" as a sum, and rejects "1 lb 16 oz". */
const MAX_REMAINDER_RATIO = 0.95;
const RANGE_SEPARATOR = /^(?: ?[-–] ?| to )$/;
const APPROXIMATION = '(?:(?:about|approx\\.?|approximately|around|roughly|or) |[~≈] ?)?';
/** The text between two forms of one amount, as in "200 g/7 oz" and "1 cup (about 240 ml)". */
const EQUIVALENT_SEPARATOR = new RegExp(`^(?: ?[(/[|=;] ?| or )${APPROXIMATION}$`, 'i');
/** Precedes an equivalent only if the values agree and no other food follows: "1 cup of milk (240 ml)". */
const LOOSE_SEPARATOR = new RegExp(
  `^(?!.* (?:and|with|plus|to|in|into) )[^.,;]{0,50}(?:, (?:[a-z ]{1,30}\\()?${APPROXIMATION})?$`,
  'i',
);
const PHRASE_END = / ?[),;/]|$/y;
const TRAILING_BRACKETS = /[([][^)\]]*[)\]]$/;
const MAX_GROUP_SIZE = 4;

/** Returns whether the two measures share their dimension and their unit system. */
function areCommensurable(first: Measure, second: Measure): boolean {
  return (
    first.unitDefinition.dimension === second.unitDefinition.dimension &&
    isInSystem(first, 'us') === isInSystem(second, 'us')
  );
}

function hasSmallerUnit(measure: Measure, other: Measure): boolean {
  return (measure.unitDefinition.baseAmount ?? 1) < (other.unitDefinition.baseAmount ?? 1);
}

/** Returns "1 lb" and "2 oz" as one measure, or null if `second` is not a remainder of `first` in a smaller unit. */
function joinSum(first: WrittenMeasure, second: WrittenMeasure): WrittenMeasure | null {
  const isRemainder =
    first.quantityMax === null &&
    second.quantityMax === null &&
    hasSmallerUnit(second, first) &&
    getBaseAmount(second) < getBaseAmount(first) * MAX_REMAINDER_RATIO;
  if (!isRemainder) return null;
  const sum = first.quantity + getQuantityInUnit(second.quantity, second.unitDefinition, first.unitDefinition);
  const isWholeQuarters = Number.isInteger(4 * sum);
  // 1¼ lb reads better than 20 oz, and 21 oz better than 1.31 lb.
  const { unit, unitDefinition } = first.unitDefinition.dimension === 'mass' && !isWholeQuarters ? second : first;
  const quantity = getQuantityInUnit(sum, first.unitDefinition, unitDefinition);
  return { ...first, quantity, unit, unitDefinition, end: second.end, terms: [first, second] };
}

/** Returns "750 g" and "1 kg" as a range in the smaller unit, or null if they do not ascend. */
function joinRange(first: WrittenMeasure, second: WrittenMeasure): WrittenMeasure | null {
  const { unit, unitDefinition } = hasSmallerUnit(second, first) ? second : first;
  const quantity = getQuantityInUnit(first.quantity, first.unitDefinition, unitDefinition);
  const quantityMax = getQuantityInUnit(second.quantityMax ?? second.quantity, second.unitDefinition, unitDefinition);
  if (quantityMax <= quantity) return null;
  return { quantity, quantityMax, unit, unitDefinition, start: first.start, end: second.end, hasUnitPerBound: true };
}

/** Applies `joinPair` to each two commensurable neighbours in `measures` that `separator` separates in `text`. */
function joinNeighbours(
  text: string,
  measures: readonly WrittenMeasure[],
  separator: RegExp,
  joinPair: (first: WrittenMeasure, second: WrittenMeasure) => WrittenMeasure | null,
): WrittenMeasure[] {
  const joinedMeasures: WrittenMeasure[] = [];
  for (const measure of measures) {
    const previous = joinedMeasures.at(-1);
    const isPair =
      previous && areCommensurable(previous, measure) && separator.test(text.slice(previous.end, measure.start));
    const joined = isPair ? joinPair(previous, measure) : null;
    if (joined === null) joinedMeasures.push(measure);
    else joinedMeasures[joinedMeasures.length - 1] = joined;
  }
  return joinedMeasures;
}

/** Returns the weights and volumes of `text` in order. A sum or a range is one measure. */
export function findMeasures(text: string): WrittenMeasure[] {
  const measures: WrittenMeasure[] = [];
  MEASURE_ANCHOR.lastIndex = 0;
  for (let match = MEASURE_ANCHOR.exec(text); match !== null; match = MEASURE_ANCHOR.exec(text)) {
    const minStart = measures.at(-1)?.end ?? 0;
    const measure =
      match[1] === undefined ? readMeasureInDigits(text, match.index) : readMeasureInWords(text, match.index, minStart);
    MEASURE_ANCHOR.lastIndex = measure?.end ?? skipPattern(NUMBER_REST, text, MEASURE_ANCHOR.lastIndex);
    if (measure !== null) measures.push(addLowerBound(text, measure, minStart));
  }
  // Sums are joined first, because one may be the bound of a range: "2 lb-2 lb 4 oz".
  return joinNeighbours(text, joinNeighbours(text, measures, SUM_SEPARATOR, joinSum), RANGE_SEPARATOR, joinRange);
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

/** Returns the measures of `text`, grouped by equivalence. A group includes the bracket that closes its last measure. */
export function findMeasureGroups(text: string): MeasureGroup[] {
  const groups: MeasureGroup[] = [];
  for (const measure of findMeasures(text)) {
    const group = groups.at(-1);
    if (group !== undefined && isRestatement(text, group, measure)) {
      const closesBracket = TRAILING_BRACKETS.test(text.slice(group.start, measure.end + 1));
      const end = closesBracket ? measure.end + 1 : measure.end;
      groups[groups.length - 1] = { start: group.start, end, measures: [...group.measures, measure] };
    } else {
      groups.push({ start: measure.start, end: measure.end, measures: [measure] });
    }
  }
  return groups;
}
