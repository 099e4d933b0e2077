import once from 'lodash/once';

import { parseUnitCount, UNIT_COUNT_PATTERN } from '@domain/durations/unit-count';
import { readAmount, readUnit, type UnitMatch } from '@domain/quantities/read-amount';
import { matchAt, skipPattern } from '@domain/quantities/scan-text';

import { areEquivalent, getBaseAmount, isInSystem, type Measure } from './convert-measure';
import type { TextSpan } from './sentence-context';

export interface WrittenMeasure extends Measure, TextSpan {}

/** One amount in each of the units that the text gives for it, such as "2 cups (8½ oz, 240 g)". */
export interface MeasureGroup extends TextSpan {
  readonly measures: readonly [WrittenMeasure, ...WrittenMeasure[]];
}

/** The first character of a number, or (group 1) a unit that may follow a number in words. */
const MEASURE_ANCHOR =
  /\.?[\d¼-¾⅐-⅞]| (cup|t(?:able|ea)spoon|tb?sp|pound|ounce|pint|quart|gallon|lit(?:re|er)|kilo|gram)s?\b/gi;
const NUMBER_REST = /[\d.,/⁄]*/y;
const MAX_COUNT_LENGTH = 32;
const getTrailingCountExpression = once(
  () => new RegExp(`(?<![^ (])(${UNIT_COUNT_PATTERN})(?: more| additional| extra| further)?$`),
);

/** The point of "tbsp. oil" belongs to the unit, and the point of "200 g. Stir" to the sentence. */
const SENTENCE_CONTINUATION = / [a-z(\d]|[,;/)]/y;
const HALF_SUFFIX = / and a half\b(?! (?:an?|cup|tea|table))/iy;
const MAX_ONE_LETTER_CUPS = 12;

const SUM_SEPARATOR = /^(?: | ?\+ ?|,? plus )$/i;
/** Accepts "1 lb 15 oz" as a sum, and rejects "1 lb 16 oz". */
const MAX_REMAINDER_RATIO = 0.95;
const RANGE_SEPARATOR = /^(?: ?[-–] ?| to )$/;
const APPROXIMATION = '(?:(?:about|approx\\.?|approximately|around|roughly|or) |[~≈] ?)?';
const EQUIVALENT_SEPARATOR = new RegExp(`^(?: ?[(/[|=;] ?| or )${APPROXIMATION}$`, 'i');
/** Precedes an equivalent only if the values agree and no other food follows: "1 cup of milk (240 ml)". */
const LOOSE_SEPARATOR = new RegExp(`^(?!.* (?:and|with|plus|to|in|into) )[^.,;]{0,50}(?:, ${APPROXIMATION})?$`, 'i');
const PHRASE_END = / ?[),;/]|$/y;
const MAX_GROUP_SIZE = 4;

function createMeasure(
  text: string,
  start: number,
  { quantity, quantityMax }: Pick<Measure, 'quantity' | 'quantityMax'>,
  unitMatch: UnitMatch | null,
): WrittenMeasure | null {
  if (!unitMatch?.unit.dimension || quantity <= 0) return null;
  const endsSentence = text[unitMatch.end - 1] === '.' && matchAt(SENTENCE_CONTINUATION, text, unitMatch.end) === null;
  const unitEnd = endsSentence ? unitMatch.end - 1 : unitMatch.end;
  const end = quantityMax === null ? skipPattern(HALF_SUFFIX, text, unitEnd) : unitEnd;
  const unit = text.slice(unitMatch.start, unitEnd);
  return {
    quantity: quantity + (end > unitEnd ? 0.5 : 0),
    quantityMax,
    unit,
    unitDefinition: unitMatch.unit,
    start,
    end,
  };
}

/** "2 C flour" is cups, and "180 C", "at 4 C overnight" and "around 10 C." are degrees. */
function isCelsius(text: string, { unit, quantity, start, end }: WrittenMeasure): boolean {
  if (!/^c\.?$/i.test(unit)) return false;
  return (
    quantity > MAX_ONE_LETTER_CUPS ||
    text[end] === '.' ||
    /\b(?:at|to|below|above) -?$/.test(text.slice(Math.max(0, start - 8), start))
  );
}

function readMeasureInDigits(text: string, start: number): WrittenMeasure | null {
  const amount = /[a-wyz]/i.test(text.charAt(start - 1)) ? null : readAmount(text, start);
  if (amount === null) return null;
  const unitMatch = amount.unitMatch ?? (text[amount.end] === '-' ? readUnit(text, amount.end + 1) : null);
  const measure = createMeasure(text, start, amount, unitMatch);
  return measure === null || isCelsius(text, measure) ? null : measure;
}

/** Reads "two cups" or "half a pint" from the space before the unit, looking back no further than `minStart`. */
function readMeasureInWords(text: string, spaceIndex: number, minStart: number): WrittenMeasure | null {
  const precedingText = text.slice(Math.max(minStart, spaceIndex - MAX_COUNT_LENGTH), spaceIndex).toLowerCase();
  const [matchedText, countText] = getTrailingCountExpression().exec(precedingText) ?? [];
  const unitMatch = readUnit(text, spaceIndex + 1);
  if (matchedText === undefined || countText === undefined || unitMatch === null) return null;
  const range = { quantity: parseUnitCount(countText), quantityMax: null };
  const measure = createMeasure(text, spaceIndex - matchedText.length, range, unitMatch);
  // Without "of", "a cup" and "a teaspoon" are utensils.
  return measure === null || (/^(?:an?|another)$/.test(countText) && !text.startsWith(' of ', measure.end))
    ? null
    : measure;
}

/** Returns the sum of "1 lb" and "2 oz", or null if `second` is not a remainder of `first` in a smaller unit. */
function addRemainder(first: Measure, second: Measure): Measure | null {
  const { dimension, baseAmount } = first.unitDefinition;
  const isRemainder =
    first.quantityMax === null &&
    second.quantityMax === null &&
    dimension === second.unitDefinition.dimension &&
    (second.unitDefinition.baseAmount ?? 0) < (baseAmount ?? 0) &&
    isInSystem(first, 'us') === isInSystem(second, 'us') &&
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
  const isRange =
    first.unitDefinition === second.unitDefinition &&
    first.quantity < second.quantity &&
    RANGE_SEPARATOR.test(separator);
  return isRange ? { ...first, quantityMax: second.quantityMax ?? second.quantity } : null;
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
    else measures.push(measure);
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
