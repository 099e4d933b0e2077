import { convertLeadingNumberWords } from '@domain/quantities/number-words';
import { FRACTION_CHARACTERS, NUMERAL_PATTERN } from '@domain/quantities/parse-number';
import { type AmountMatch, readAmount, readUnit, type UnitMatch } from '@domain/quantities/read-amount';
import { skipLength, skipMeasures } from '@domain/quantities/skip-measures';
import { inflectUnit } from '@domain/quantities/units';
import { matchAt, skipPattern, skipSpace } from '@domain/text/scan-text';

import { inflectName } from './inflect-name';
import type { QuantityRange } from './ingredient';
import { NUMBERED_PRODUCT, STANDALONE_UNIT_KEYS, UNIT_LIKE_PRODUCT, VAGUE_AMOUNT } from './ingredient-words';

/** The amount of a line, and the text that remains without it. */
export interface LineAmount extends QuantityRange {
  readonly unit: string | null;
  /** The size of one unit, in brackets: "(15 ounce)" for "2 (15 ounce) cans" and for "2 x 15 ounce cans". */
  readonly size: string | null;
  readonly rest: string;
}

const QUANTITY_OF_ONE: QuantityRange = { quantity: 1, quantityMax: null };
const NO_QUANTITY: QuantityRange = { quantity: null, quantityMax: null };

/** A word before an amount that moves to the note. Groups: an approximation, or a word such as "scant". */
const QUALIFIER =
  /^(?:(about|around|roughly|approx\.?|approximately|up to|at least|ca\.?|circa|etwa|environ)|(?:a )?(scant|generous|heaping|heaped)) |^~ ?/i;
const ARTICLE = /^an? /i;
/** The "8" of "8 1/2". */
const MIXED_NUMBER_WHOLE = new RegExp(String.raw`^\d+(?= \d+[/⁄]| [${FRACTION_CHARACTERS}])`);
const RANGE_SEPARATOR = / ?[-–—] ?| to /iy;
const MULTIPLIER = / ?(?:×|x(?=[ \d(]))/iy;
/** Brackets with a number near their start, such as "(15 ounce)" or "(about 400 g)". */
const BRACKETED_SIZE = new RegExp(
  String.raw`\([^()\d${FRACTION_CHARACTERS}]{0,15}${NUMERAL_PATTERN}[^()]{0,40}\)`,
  'y',
);
const SIZE_START = new RegExp(String.raw`[\d${FRACTION_CHARACTERS}(.]`, 'y');
const SLASH = / ?[/|] ?/y;
/** The optional plural ending of "cup(s)" or "Zehe/n". */
const PLURAL_MARKER = /\((?:e?s|e?n|e)\)|\/(?:e?n|e)(?= )/y;
const CONNECTOR = /(?: of)?(?: an?(?= ))? /iy;
/** Text that holds only a note, so that the word before it is the product, as in "3 cloves, crushed". */
const NOTE_START = /^(?:\([^()]*\) ?)*(?:$|[,;:]|(?:for|to|or|and) \D)/;
const PLURAL_NOUN = /(?: [a-z-]+){1,3}s\b/iy;
const PER_PIECE_WORD = /\b(?:each|total)\b/i;

/** The comma in "2 cups, plain flour". */
const LEADING_COMMA = /^, ?(?=\S)/;

function createAmount(range: QuantityRange, unit: string | null, size: string | null, rest: string): LineAmount {
  return { quantity: range.quantity, quantityMax: range.quantityMax, unit, size, rest };
}

/** Returns the text from `index` on, without the "of" or "a" that joins it to an amount. */
function readRest(text: string, index: number): string {
  return text.slice(skipPattern(CONNECTOR, text, index));
}

/** Returns the index after a size such as "(15 ounce)", "15-ounce" or "4-inch (10 cm)". */
function skipSize(text: string, start: number): number {
  if (skipPattern(SIZE_START, text, start) === start) return start;
  const measuresEnd = skipMeasures(text, start);
  const bracketStart = skipSpace(text, measuresEnd);
  const bracketEnd = skipPattern(BRACKETED_SIZE, text, bracketStart);
  return bracketEnd > bracketStart ? bracketEnd : measuresEnd;
}

/** In a note, a weight beside "2 slices" reads as their total, so the weight of one slice gets the word "each". */
function formatSize(sizeText: string, unitMatch: UnitMatch): string {
  const size = sizeText.replace(/^\(|\)$/g, '').replace(/ ?\(/, '/');
  const isUnambiguous = unitMatch.unit.isContainer || skipLength(size, 0) > 0 || PER_PIECE_WORD.test(size);
  return isUnambiguous ? `(${size})` : `(${size} each)`;
}

/** Completes an amount with the text after its unit. Returns null if the unit's word is, or starts, the product. */
function splitAfterUnit(text: string, range: QuantityRange, unitMatch: UnitMatch, sizeText = ''): LineAmount | null {
  const { unit, start, spellingStart } = unitMatch;
  const unitText = text.slice(start, unitMatch.end);
  const end = skipPattern(PLURAL_MARKER, text, unitMatch.end);
  let size = sizeText;
  let rest = readRest(text, end);

  const secondStart = skipPattern(SLASH, text, end);
  if (unit.isContainer && size === '') {
    const sizeStart = skipSpace(text, secondStart);
    size = text.slice(sizeStart, skipSize(text, sizeStart));
    if (size !== '') rest = readRest(text, sizeStart + size.length);
  } else if (secondStart > end) {
    const secondEnd = Math.max(skipMeasures(text, secondStart), readAmount(text, secondStart)?.unitMatch?.end ?? 0);
    if (secondEnd > secondStart) rest = `(${text.slice(secondStart, secondEnd)}) ${readRest(text, secondEnd)}`.trim();
  }

  if (rest === '') return null;
  if (unit.dimension === null && (NOTE_START.test(rest) || matchAt(UNIT_LIKE_PRODUCT, text, spellingStart)))
    return null;
  return createAmount(
    range,
    unitText,
    size === '' ? null : formatSize(size, unitMatch),
    rest.replace(LEADING_COMMA, ''),
  );
}

/** Reads a size with the container or piece that it describes: "400g tins", "(3-inch) piece". */
function splitSizedUnit(text: string, sizeStart: number, range: QuantityRange): LineAmount | null {
  const sizeEnd = skipSize(text, sizeStart);
  const unitMatch = sizeEnd === sizeStart ? null : readUnit(text, skipSpace(text, sizeEnd));
  if (unitMatch?.unit.dimension !== null) return null;
  return splitAfterUnit(text, range, unitMatch, text.slice(sizeStart, sizeEnd));
}

/** Reads a line that starts with a size. "2-inch piece" is one piece, and "8 1/2-inch slices" is eight slices. */
function splitUncountedSize(text: string): LineAmount | null {
  const amount = splitSizedUnit(text, 0, QUANTITY_OF_ONE);
  if (!amount?.unit) return null;
  if (inflectUnit(amount.unit, 1) === amount.unit) return amount;
  const countText = MIXED_NUMBER_WHOLE.exec(text)?.[0] ?? '';
  const count = readAmount(countText, 0);
  return count === null ? null : splitSizedUnit(text, countText.length + 1, count);
}

/** Reads a number that no unit follows directly: "2 eggs", "3x milk", "2 x 400g tins". */
function splitCount(text: string, range: QuantityRange, quantityEnd: number): LineAmount | null {
  const multiplierEnd = skipPattern(MULTIPLIER, text, quantityEnd);
  const restStart = skipPattern(CONNECTOR, text, multiplierEnd);
  if (restStart === text.length || (restStart === quantityEnd && text[restStart] !== '(')) return null;

  if (skipSize(text, restStart) > restStart || NUMBERED_PRODUCT.test(text.slice(restStart))) {
    // Without a unit the size stays in the name, where an "x" keeps it apart from the count.
    const nameStart = multiplierEnd > quantityEnd ? skipSpace(text, quantityEnd) : restStart;
    return splitSizedUnit(text, restStart, range) ?? createAmount(range, null, null, text.slice(nameStart));
  }
  const unitMatch = readUnit(text, restStart);
  return (
    (unitMatch && splitAfterUnit(text, range, unitMatch)) ?? createAmount(range, null, null, text.slice(restStart))
  );
}

/** Reads a range that repeats its unit, as in "75ml-110ml". */
function readRepeatedUnitRange(text: string, lower: AmountMatch): AmountMatch | null {
  const upperStart = skipPattern(RANGE_SEPARATOR, text, lower.end);
  const upper = upperStart === lower.end || lower.quantityMax !== null ? null : readAmount(text, upperStart);
  if (upper?.quantityMax !== null || upper.unitMatch?.unit !== lower.unitMatch?.unit) return null;
  return upper.quantity > lower.quantity ? { ...upper, quantity: lower.quantity, quantityMax: upper.quantity } : null;
}

/** Returns whether `amount` is the size of a container, as in "400g tin" and "400g (14oz) tin". */
function isContainerSize({ rest }: LineAmount): boolean {
  const wordStart = rest.startsWith('(') ? skipSpace(rest, rest.indexOf(')') + 1) : 0;
  return readUnit(rest, wordStart)?.unit.isContainer ?? false;
}

/** "1 x 5cm piece" and "4 x 20cm tortillas" start with a count, and "3 x 5cm strip" with the sides of one piece. */
function isCountOfLengths(text: string, { quantity, quantityEnd }: AmountMatch): boolean {
  if (skipPattern(MULTIPLIER, text, quantityEnd) === quantityEnd) return false;
  return quantity === 1 || matchAt(PLURAL_NOUN, text, skipMeasures(text, 0)) !== null;
}

function splitNumericAmount(text: string): LineAmount | null {
  const firstAmount = readAmount(text, 0);
  if (firstAmount === null || NUMBERED_PRODUCT.test(text)) return null;
  const amount = readRepeatedUnitRange(text, firstAmount) ?? firstAmount;
  const { unitMatch, quantityEnd } = amount;

  if (unitMatch === null) {
    const isSize = skipMeasures(text, 0) > 0 && !isCountOfLengths(text, amount);
    return isSize ? splitUncountedSize(text) : splitCount(text, amount, quantityEnd);
  }
  const result = splitAfterUnit(text, amount, unitMatch);
  if (unitMatch.unit.dimension === null) return result ?? splitCount(text, amount, quantityEnd);
  return result !== null && isContainerSize(result) ? (splitUncountedSize(text) ?? result) : result;
}

/** Reads a unit that has no number, as in "pinch of salt" and "large handful rocket". */
function splitStandaloneUnit(text: string): LineAmount | null {
  const unitMatch = readUnit(text, 0);
  if (unitMatch === null || text[unitMatch.end] !== ' ') return null;
  const unitText = text.slice(0, unitMatch.end);
  const isStandalone = STANDALONE_UNIT_KEYS.has(unitMatch.unit.key) && inflectUnit(unitText, 1) === unitText;
  return isStandalone ? splitAfterUnit(text, NO_QUANTITY, unitMatch) : null;
}

/** Splits `text`, one clean line, after the amount that starts it. Returns null if it does not start with one. */
export function splitLeadingAmount(text: string): LineAmount | null {
  const numericAmount = splitNumericAmount(convertLeadingNumberWords(text));
  if (numericAmount !== null) return numericAmount;

  const qualifier = QUALIFIER.exec(text);
  const amount = qualifier && splitNumericAmount(convertLeadingNumberWords(text.slice(qualifier[0].length)));
  if (qualifier !== null && amount !== null) {
    const qualifierText = (qualifier[1] ?? qualifier[2] ?? 'about').toLowerCase();
    return { ...amount, rest: `(${qualifierText}) ${amount.rest}` };
  }

  if (!ARTICLE.test(text)) return splitStandaloneUnit(text);
  // "A pinch of salt" is one pinch, but "a little salt" is not one of anything.
  const articleAmount = splitCount(text, QUANTITY_OF_ONE, text.indexOf(' '));
  return articleAmount?.unit || isCountableSingular(articleAmount?.rest ?? '') ? articleAmount : null;
}

function isCountableSingular(text: string): boolean {
  const [name = ''] = text.split(/,| \(/, 1);
  return !VAGUE_AMOUNT.test(name) && inflectName(name, 2) !== name;
}
