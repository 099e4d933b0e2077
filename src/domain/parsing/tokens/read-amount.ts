import type { Lexicon } from '@domain/languages/lexicon';
import { isInSystem } from '@domain/measures/convert-measure';
import { getBaseAmount, getQuantityInUnit, isValidQuantity, type QuantityBounds } from '@domain/measures/measure';
import { isWeightOrVolume, type Unit } from '@domain/measures/unit';
import { hasPhraseAt, skipPhrase, hasPhraseBefore } from '@domain/text/phrase-index';
import { createTokenSpan, skipToken, type Token, type TokenSpan } from '@domain/text/tokenize';

import { hasThousandsSeparator, isNumberPart, type NumberNotation, readWrittenNumber } from './read-number';
import { readUnit, type UnitMatch } from './read-unit';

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

export function hasUnit(amount: AmountSpan | null): amount is MeasureSpan {
  return amount !== null && amount.unit !== null;
}

/** Returns the unit of `amount` as `text` has it, with its modifiers, or null. */
export function getUnitText(
  text: string,
  tokens: readonly Token[],
  { unitMatch }: Pick<AmountSpan, 'unitMatch'>,
): string | null {
  return unitMatch && text.slice(tokens[unitMatch.startIndex]?.start, tokens[unitMatch.endIndex - 1]?.end);
}

/** Returns the index after the "-", "to" or "-to-" at `index`, or `index`. */
export function skipRangeSeparator(tokens: readonly Token[], index: number, lexicon: Lexicon): number {
  const wordIndex = skipToken(tokens, index, '-');
  const wordEndIndex = skipPhrase(tokens, wordIndex, lexicon.measures.rangeWords);
  return wordEndIndex > wordIndex ? skipToken(tokens, wordEndIndex, '-') : skipToken(tokens, wordIndex, '~');
}

/** Like `skipRangeSeparator`, with the "or" of "two or three" and the "and" of "between 1 and 2". */
function skipRangeLink(tokens: readonly Token[], startIndex: number, index: number, lexicon: Lexicon): number {
  const { conjunctions, alternativeWords } = lexicon.measures;
  const endIndex = skipPhrase(tokens, index, conjunctions);
  if (endIndex > index && hasPhraseBefore(tokens, startIndex, lexicon.steps.rangeOpeners)) return endIndex;
  return Math.max(
    skipRangeSeparator(tokens, index, lexicon),
    skipPhrase(tokens, skipToken(tokens, index, '-'), alternativeWords),
  );
}

/** Returns the number, or the ascending range ("2-3", "two or three"), that starts at `tokens[index]`. */
function readRange(tokens: readonly Token[], index: number, lexicon: Lexicon): RangeMatch | null {
  const lower = readWrittenNumber(tokens, index, lexicon);
  if (lower === null || !isValidQuantity(lower.value)) return null;
  const { value: quantity, endIndex } = lower;
  const upperIndex = isNumberPart(tokens[endIndex], lexicon.measures)
    ? skipRangeLink(tokens, index, endIndex, lexicon)
    : endIndex;
  const upper = upperIndex > endIndex ? readWrittenNumber(tokens, upperIndex, lexicon) : null;
  // In "1,125–1,5 kg" the unit will show that the first separator is a decimal mark.
  const minQuantity = hasThousandsSeparator(tokens[index]) ? quantity / 1000 : quantity;
  return upper !== null && upper.notation !== 'article' && upper.value > minQuantity && isValidQuantity(upper.value)
    ? { quantity, quantityMax: upper.value, notation: upper.notation, endIndex: upper.endIndex }
    : { quantity, quantityMax: null, notation: lower.notation, endIndex };
}

/** "1,250" is 1250 of a small unit such as g, and 1.25 of a large one such as kg. */
function resolveThousands(value: number, token: Token | undefined, unit: Unit | null): number {
  return value >= 1000 && unit !== null && unit.baseAmount > 1 && hasThousandsSeparator(token) ? value / 1000 : value;
}

/** Returns one number or range with its unit: "2-3 tbsp". */
export function readSimpleAmount(tokens: readonly Token[], startIndex: number, lexicon: Lexicon): AmountSpan | null {
  const range = readRange(tokens, startIndex, lexicon);
  if (range === null) return null;
  // A hyphen may join a unit to its number, and a word to a fraction: "15-ounce", "¼ de litro", "1/4th tsp".
  const linkIndex = tokens[range.endIndex]?.isAttached ? skipToken(tokens, range.endIndex, '-') : range.endIndex;
  const { fractionSuffixes, partitives } = lexicon.measures;
  const unitIndex =
    range.quantity % 1 === 0
      ? linkIndex
      : skipPhrase(tokens, skipPhrase(tokens, linkIndex, fractionSuffixes), partitives);
  const unitMatch = readUnit(tokens, unitIndex, lexicon);
  const { notation } = range;
  if (unitMatch === null && notation === 'foreignWords') return null;

  const unit = unitMatch?.unit ?? null;
  const quantity = resolveThousands(range.quantity, tokens[startIndex], unit);
  const quantityMax = range.quantityMax && resolveThousands(range.quantityMax, tokens[range.endIndex - 1], unit);
  if (quantityMax !== null && quantityMax <= quantity) return null;

  const { endIndex } = unitMatch ?? range;
  const { start, end } = createTokenSpan(tokens, startIndex, endIndex);
  return { quantity, quantityMax, notation, unit, unitMatch, terms: null, startIndex, endIndex, start, end };
}

/** Returns whether `second` has the kind of unit and the unit system of `first`. */
function isCommensurable(first: MeasureSpan, second: AmountSpan | null): second is MeasureSpan {
  return second?.unit?.kind === first.unit.kind && isInSystem(first.unit, 'us') === isInSystem(second.unit, 'us');
}

/** Extends `first` over a remainder that has no unit: "un litre et demi", "1 kg 500 de pommes". */
function appendBareRemainder(
  tokens: readonly Token[],
  first: MeasureSpan,
  second: AmountSpan | null,
  lexicon: Lexicon,
): MeasureSpan {
  const isGrams = first.unit.key === 'kg' && second?.unit === null && second.quantity >= 100 && second.quantity < 1000;
  if (isGrams && hasPhraseAt(tokens, second.endIndex, lexicon.measures.partitives)) {
    return { ...first, quantity: first.quantity + second.quantity / 1000, endIndex: second.endIndex, end: second.end };
  }
  const endIndex = skipPhrase(tokens, first.endIndex, lexicon.times.halfSuffixes);
  // In "1 cup and a half teaspoon" the half starts an amount of its own.
  if (endIndex === first.endIndex || readUnit(tokens, endIndex, lexicon) !== null) return first;
  return { ...first, quantity: first.quantity + 0.5, ...createTokenSpan(tokens, first.startIndex, endIndex) };
}

/** Returns the index after the "plus", "+" or "and" at `index`, or `index`. */
export function skipSumLink(tokens: readonly Token[], index: number, { measures }: Lexicon): number {
  return Math.max(skipPhrase(tokens, index, measures.additionWords), skipPhrase(tokens, index, measures.conjunctions));
}

/** Extends `first` over the terms that may follow it in ever smaller units: "1 lb 2 oz", "1 cup + 2 tbsp + 1 tsp". */
function appendRemainder(tokens: readonly Token[], first: MeasureSpan, lexicon: Lexicon): MeasureSpan {
  if (first.quantityMax !== null) return first;
  const second = readSimpleAmount(tokens, skipSumLink(tokens, first.endIndex, lexicon), lexicon);
  if (!hasUnit(second)) return appendBareRemainder(tokens, first, second, lexicon);
  if (!isWeightOrVolume(first.unit) || !isCommensurable(first, second) || second.quantityMax !== null) return first;
  if (getBaseAmount(second) >= getBaseAmount(first) || second.unit.baseAmount >= first.unit.baseAmount) return first;
  const remainder = appendRemainder(tokens, second, lexicon);
  const quantity = first.quantity + getQuantityInUnit(remainder.quantity, remainder.unit, first.unit);
  return { ...first, quantity, terms: [first, remainder], endIndex: remainder.endIndex, end: remainder.end };
}

/**
 * Returns the amount that starts at `tokens[startIndex]`. A sum is one amount, and so is a range whose bounds each have
 * a unit: "750 g-1 kg" is 750–1000 g. A number outside `QUANTITY_LIMITS` is not an amount.
 */
export function readAmount(tokens: readonly Token[], startIndex: number, lexicon: Lexicon): AmountSpan | null {
  const words = lexicon.measures;
  const first = isNumberPart(tokens[startIndex], words) ? readSimpleAmount(tokens, startIndex, lexicon) : null;
  if (!hasUnit(first) || !isNumberPart(tokens[first.endIndex], words)) return first;
  const lower = appendRemainder(tokens, first, lexicon);
  if (lower.quantityMax !== null) return lower;
  const upperIndex = skipRangeSeparator(tokens, lower.endIndex, lexicon);
  if (upperIndex === lower.endIndex) return lower;
  const upperTerm = readSimpleAmount(tokens, upperIndex, lexicon);
  if (!isCommensurable(lower, upperTerm) || upperTerm.notation === 'article') return lower;
  const upper = appendRemainder(tokens, upperTerm, lexicon);
  if (!isWeightOrVolume(lower.unit) && lower.unit !== upper.unit) return lower;

  const { unit, unitMatch } = lower.unit.baseAmount < upper.unit.baseAmount ? lower : upper;
  const quantity = getQuantityInUnit(lower.quantity, lower.unit, unit);
  const quantityMax = getQuantityInUnit(upper.quantityMax ?? upper.quantity, upper.unit, unit);
  if (quantityMax <= quantity || !isValidQuantity(quantityMax)) return lower;
  return { ...lower, quantity, quantityMax, unit, unitMatch, terms: null, endIndex: upper.endIndex, end: upper.end };
}
