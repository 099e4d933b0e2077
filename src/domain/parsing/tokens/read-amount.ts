import minBy from 'lodash/minBy';

import { inflectFoodName } from '@domain/foods/inflect-food-name';
import { isInSystem } from '@domain/measures/convert-measure';
import { getBaseAmount, getQuantityInUnit, isValidQuantity, type QuantityBounds } from '@domain/measures/measure';
import { isCountUnit, isWeightOrVolume, type Unit } from '@domain/measures/unit';
import type { TokenSpan } from '@domain/text/tokenize';

import { hasThousandsSeparator, type NumberMatch, type NumberNotation, readWrittenNumber } from './read-number';
import { readCountUnit, readUnit, type UnitMatch } from './read-unit';
import type { TokenLine } from './token-line';

interface RangeMatch extends QuantityBounds {
  readonly notation: NumberNotation;
  readonly endIndex: number;
}

/** A number or a range in a text, with its unit if it has one. */
export interface AmountSpan extends QuantityBounds, TokenSpan {
  readonly notation: NumberNotation;
  readonly unit: Unit | null;
  /** Where `unit` is written. */
  readonly unitMatch: UnitMatch | null;
  /** The first term of a sum, such as "1 lb 2 oz", and the rest. `quantity` is their total, in the unit of the first. */
  readonly terms: readonly [MeasureSpan, MeasureSpan] | null;
}

/** An amount that has a unit, and so is a `Measure`. */
export interface MeasureSpan extends AmountSpan {
  readonly unit: Unit;
  readonly unitMatch: UnitMatch;
}

/** Two numbers of two digits, unless they are sixteenths or thirty-seconds. */
const GRADE = /^\d\d\/(?!16|32)\d\d$/;
const MAX_FOOD_TOKEN_COUNT = 3;

export function hasUnit(amount: AmountSpan | null): amount is MeasureSpan {
  return amount !== null && amount.unit !== null;
}

/** Returns the unit of `amount` as `line` has it, with its modifiers, or null. */
export function getUnitText(line: TokenLine, { unitMatch }: AmountSpan): string | null {
  return unitMatch && line.getText(unitMatch.startIndex, unitMatch.endIndex);
}

/** Returns the index after the "-", "to" or "-to-" at `index`, or `index`. */
export function skipRangeSeparator(line: TokenLine, index: number): number {
  const wordIndex = line.skip(index, '-');
  return line.hasAt(wordIndex, 'rangeWords') ? line.skip(wordIndex, 'rangeWords', '-') : line.skip(wordIndex, '~');
}

/** Like `skipRangeSeparator`, with the "or" of "two or three" and the "and" of "between 1 and 2". */
function skipRangeLink(line: TokenLine, startIndex: number, index: number): number {
  const isBetween = line.hasAt(index, 'conjunctions') && line.hasBefore(startIndex, 'rangeOpeners');
  if (isBetween) return line.skip(index, 'conjunctions');
  return Math.max(skipRangeSeparator(line, index), line.skip(index, '-', 'alternativeWords'));
}

/** Returns whether "1st", or a grade such as "80/20" or "16/20", is written from `index` up to `endIndex`. */
function isOrdinalOrGrade(line: TokenLine, index: number, { value, endIndex }: NumberMatch): boolean {
  if (endIndex > index + 1) return GRADE.test(line.getText(index, endIndex));
  return Number.isInteger(value) && line.isAttached(endIndex) && line.hasAt(endIndex, 'ordinalSuffixes');
}

/** Returns whether "2/3 cloves" or "200/250 g" starts at `index`. A fraction takes no plural, except in "2/3 cups". */
function isSlashRange(line: TokenLine, index: number, min: number, max: number): boolean {
  if (!(min > 1 && max > min && max <= 2 * min && isValidQuantity(max))) return false;
  const words = line.slice(index + 3, index + 3 + MAX_FOOD_TOKEN_COUNT);
  const { unit, spelling } = readUnit(words, 0) ?? {};
  if (unit?.system === 'metric') return min >= 10;
  if (unit && spelling) return spelling.isPlural && (isCountUnit(unit) || unit.key === 'tbsp');

  const [mention] = index === 0 && !words.hasAt(0, 'partitives', 'determiners') ? words.listFoods() : [];
  // "16/20 prawns" have a grade.
  if (mention === undefined || (min >= 10 && mention.food.aisle === 'fish')) return false;
  const name = words.getText(mention.startIndex, mention.endIndex);
  return (
    readCountUnit(words, mention.endIndex)?.spelling.isPlural ?? inflectFoodName(name, mention, 'singular') !== name
  );
}

/** Returns the number, or the ascending range ("2-3", "two or three"), that starts at `index`. */
function readRange(line: TokenLine, index: number): RangeMatch | null {
  const lower = readWrittenNumber(line, index);
  if (lower === null || !isValidQuantity(lower.value)) return null;
  if (line.tokens[index + 1]?.text === '/') {
    const [min, max] = [Number(line.getKey(index)), Number(line.getKey(index + 2))];
    if (isSlashRange(line, index, min, max)) return { ...lower, quantity: min, quantityMax: max, endIndex: index + 3 };
  }
  if (isOrdinalOrGrade(line, index, lower)) return null;
  const { value: quantity, endIndex } = lower;
  const upperIndex = skipRangeLink(line, index, endIndex);
  const upper = upperIndex > endIndex ? readWrittenNumber(line, upperIndex) : null;
  // In "1,125–1,5 kg" the unit will show that the first separator is a decimal mark.
  const minQuantity = hasThousandsSeparator(line.getKey(index)) ? quantity / 1000 : quantity;
  return upper !== null && upper.notation !== 'article' && upper.value > minQuantity && isValidQuantity(upper.value)
    ? { quantity, quantityMax: upper.value, notation: upper.notation, endIndex: upper.endIndex }
    : { quantity, quantityMax: null, notation: lower.notation, endIndex };
}

/** "1,250" is 1250 of a small unit such as g, and 1.25 of a large one such as kg. */
function resolveThousands(value: number, key: string, unit: Unit | null): number {
  return value >= 1000 && unit !== null && unit.baseAmount > 1 && hasThousandsSeparator(key) ? value / 1000 : value;
}

/** Returns one number or range with its unit: "2-3 tbsp". */
export function readSimpleAmount(line: TokenLine, startIndex: number): AmountSpan | null {
  const range = readRange(line, startIndex);
  if (range === null) return null;
  // A hyphen may join a unit to its number, and a word to a fraction: "15-ounce", "¼ de litro", "1/4th tsp".
  const linkIndex = line.isAttached(range.endIndex) ? line.skip(range.endIndex, '-') : range.endIndex;
  const unitIndex = range.quantity % 1 === 0 ? linkIndex : line.skip(linkIndex, 'ordinalSuffixes', 'partitives');
  const unitMatch = readUnit(line, unitIndex);
  const { notation } = range;
  if (unitMatch === null && notation === 'foreignWords') return null;

  const unit = unitMatch?.unit ?? null;
  const quantity = resolveThousands(range.quantity, line.getKey(startIndex), unit);
  const quantityMax = range.quantityMax && resolveThousands(range.quantityMax, line.getKey(range.endIndex - 1), unit);
  if (quantityMax !== null && quantityMax <= quantity) return null;
  const { endIndex, start, end } = line.getSpan(startIndex, (unitMatch ?? range).endIndex);
  return { quantity, quantityMax, notation, unit, unitMatch, terms: null, startIndex, endIndex, start, end };
}

/** Returns whether `second` has the kind of unit and the unit system of `first`. */
function isCommensurable(first: MeasureSpan, second: AmountSpan | null): second is MeasureSpan {
  return second?.unit?.kind === first.unit.kind && isInSystem(first.unit, 'us') === isInSystem(second.unit, 'us');
}

/** Extends `first` over a remainder that has no unit: "un litre et demi", "1 verre ½ de lait", "1 kg 500 de pommes". */
function appendBareRemainder(line: TokenLine, first: MeasureSpan, second: AmountSpan | null): MeasureSpan {
  const halfEndIndex = line.skip(first.endIndex, 'halfSuffixes');
  // In "1 cup and a half teaspoon" the half starts an amount of its own.
  if (halfEndIndex > first.endIndex && readUnit(line, halfEndIndex) === null)
    return { ...first, quantity: first.quantity + 0.5, ...line.getSpan(first.startIndex, halfEndIndex) };
  if (second?.notation !== 'digits') return first;
  const { quantity, start, end, endIndex } = second;
  const fraction = first.unit.key === 'kg' && quantity >= 100 ? quantity / 1000 : quantity;
  const isRemainder = fraction < 1 && (start === first.end || line.hasAt(endIndex, 'partitives'));
  return isRemainder ? { ...first, quantity: first.quantity + fraction, endIndex, end } : first;
}

/** Extends `first` over the terms that may follow it in ever smaller units: "1 lb 2 oz", "1 cup minus 2 tbsp". */
function appendRemainder(line: TokenLine, first: MeasureSpan): MeasureSpan {
  if (first.quantityMax !== null) return first;
  const isDifference = first.unit.kind === 'volume' && line.hasAt(first.endIndex, 'subtractionWords');
  const second = readSimpleAmount(line, line.skip(first.endIndex, isDifference ? 'subtractionWords' : 'sumLinks'));
  if (!hasUnit(second)) return appendBareRemainder(line, first, second);
  if (!isWeightOrVolume(first.unit) || !isCommensurable(first, second) || second.quantityMax !== null) return first;
  if (getBaseAmount(second) >= getBaseAmount(first) || second.unit.baseAmount >= first.unit.baseAmount) return first;
  const remainder = appendRemainder(line, second);
  const quantity =
    first.quantity + (isDifference ? -1 : 1) * getQuantityInUnit(remainder.quantity, remainder.unit, first.unit);
  return { ...first, quantity, terms: [first, remainder], endIndex: remainder.endIndex, end: remainder.end };
}

/** Extends `lower` over an upper bound that follows its unit: "a tablespoon or two of oil". */
function appendBareUpperBound(line: TokenLine, lower: MeasureSpan): MeasureSpan {
  const upper = readSimpleAmount(line, line.skip(lower.endIndex, 'alternativeWords'));
  if (upper?.unit !== null || upper.quantity !== lower.quantity + 1) return lower;
  // In "1 tsp or 2 garlic cloves" the second number has a noun of its own.
  if (upper.endIndex < line.length && !line.hasAt(upper.endIndex, '.,;)', 'partitives', 'phraseBoundaries'))
    return lower;
  return { ...lower, quantityMax: upper.quantity, notation: upper.notation, endIndex: upper.endIndex, end: upper.end };
}

/**
 * Returns the amount that starts at `startIndex`. A sum is one amount, and so is a range whose bounds each have a
 * unit: "750 g-1 kg" is 750–1000 g. A number outside `QUANTITY_LIMITS` is not an amount.
 */
export function readAmount(line: TokenLine, startIndex: number): AmountSpan | null {
  const first = readSimpleAmount(line, startIndex);
  if (!hasUnit(first)) return first;
  const lower = appendRemainder(line, first);
  if (lower.quantityMax !== null) return lower;
  if (line.hasAt(lower.endIndex, 'alternativeWords')) return appendBareUpperBound(line, lower);
  const upperIndex = skipRangeSeparator(line, lower.endIndex);
  if (upperIndex === lower.endIndex) return lower;

  const upperTerm = readSimpleAmount(line, upperIndex);
  if (!isCommensurable(lower, upperTerm) || upperTerm.notation === 'article') return lower;
  const upper = appendRemainder(line, upperTerm);
  if (!isWeightOrVolume(lower.unit) && lower.unit !== upper.unit) return lower;

  // "2 lb 4 oz" is 2¼ lb, whereas no scale shows "2 lb 10 oz" as 2⅝ lb.
  const terms = [upper, lower].flatMap((bound) => (bound.terms && bound.quantity % 0.25 > 0 ? bound.terms : bound));
  const { unit, unitMatch } = minBy(terms, (term) => term.unit.baseAmount) ?? upper;
  const quantity = getQuantityInUnit(lower.quantity, lower.unit, unit);
  const quantityMax = getQuantityInUnit(upper.quantityMax ?? upper.quantity, upper.unit, unit);
  if (quantityMax <= quantity || !isValidQuantity(quantityMax)) return lower;
  return { ...lower, quantity, quantityMax, unit, unitMatch, terms: null, endIndex: upper.endIndex, end: upper.end };
}
