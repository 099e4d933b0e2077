import type { QuantityRange } from '@domain/measures/measure';
import { isCountUnit } from '@domain/measures/unit';
import { hasPhraseAt, hasPhraseBetween, skipPhrase } from '@domain/text/phrase-index';
import { isJoiningHyphen, skipToken, type TokenSpan } from '@domain/text/tokenize';

import { isCountOf, isSingular, startsProductName } from './counted-noun';
import { findLengthEndIndex, isAmountByLength, isMultipack, skipMeasures, skipSize } from './sizes';
import { splitNote } from './split-note';
import { readWordSpan } from './word-spans';
import { findAmountGroups, isMultiplicationSign } from '../tokens/find-amounts';
import { type AmountSpan, hasUnit, type MeasureSpan, readAmount } from '../tokens/read-amount';
import { readUnit, type UnitMatch } from '../tokens/read-unit';
import { getLineText, skipBrackets, sliceLine, type TokenLine } from '../tokens/token-line';

/** The amount of a line, and the text that remains without it. */
export interface LineAmount extends QuantityRange {
  readonly unit: string | null;
  readonly rest: TokenLine;
  /** Text that goes before the name, such as the "(7oz)" of "200g/7oz". */
  readonly namePrefix?: string;
  /** Text that goes before the note, such as the "(15 ounce)" of "2 x 15 ounce cans". */
  readonly notePrefix?: string;
}

const QUANTITY_OF_ONE: QuantityRange = { quantity: 1, quantityMax: null };
const NO_QUANTITY: QuantityRange = { quantity: null, quantityMax: null };

/** Returns the line from `index` on, without the comma or "of" that joins it to an amount. */
function sliceRest(line: TokenLine, index: number): TokenLine {
  const { tokens, lexicon } = line;
  const linkIndex = skipToken(tokens, index, ',');
  const restIndex = skipPhrase(tokens, linkIndex, lexicon.ingredients.omittedLinks);
  return sliceLine(line, tokens[restIndex]?.isAttached === false ? restIndex : linkIndex);
}

/** Returns whether no more than a note starts at `index`, so that the word before is the product: "3 cloves, crushed". */
function isNoteOnly(line: TokenLine, index: number): boolean {
  const wordIndex = skipBrackets(line, index);
  if (wordIndex === line.tokens.length) return true;
  const { role, endIndex } = readWordSpan(line, wordIndex);
  return (
    role === 'separator' ||
    ((role === 'noteStart' || role === 'conjunction') && line.tokens[endIndex]?.kind !== 'number')
  );
}

/** In a note, a weight beside "2 slices" reads as their total, so the weight of one slice gets the word "each". */
function formatSize(size: TokenLine, { unit }: UnitMatch): string {
  const { tokens, lexicon } = size;
  const { sizeSuffixes, sizePrefixes, totals, remarks } = lexicon.ingredients;
  const text = getLineText(size)
    .replace(/^[([]|[)\]]$/g, '')
    .replace(/ ?[([](?!.*[)\]])/, '/');
  const isUnambiguous =
    unit.kind === 'container' ||
    findAmountGroups(tokens, lexicon).some(({ amounts }) => amounts[0].unit?.kind === 'length') ||
    [sizeSuffixes, sizePrefixes, totals].some((phrases) => hasPhraseBetween(tokens, 0, tokens.length, phrases));
  return isUnambiguous ? `(${text})` : `(${text} ${remarks.each})`;
}

/** Completes an amount with the text after its unit. Returns null if the unit's word is, or starts, the product. */
function splitAfterUnit(
  line: TokenLine,
  { quantity, quantityMax, endIndex: amountEndIndex = 0 }: QuantityRange & Partial<TokenSpan>,
  unitMatch: UnitMatch,
  sizeBefore?: TokenLine,
): LineAmount | null {
  const { tokens, lexicon } = line;
  // The unit of "750g-1kg" and of "un litre et demi" is not the end of the amount.
  const unitEndIndex = skipToken(tokens, Math.max(amountEndIndex, unitMatch.endIndex), '.');
  let restIndex = skipPhrase(tokens, unitEndIndex, lexicon.ingredients.pluralMarkers);
  let size = sizeBefore;
  let namePrefix: string | undefined;

  const secondIndex = skipToken(tokens, skipToken(tokens, restIndex, '/'), '|');
  if (unitMatch.unit.kind === 'container' && size === undefined) {
    // A word may link the size to its container: "boîte de 400 g", "Dose à 400 g".
    const linkEndIndex = skipPhrase(tokens, secondIndex, lexicon.measures.partitives);
    const sizeIndex = skipPhrase(tokens, linkEndIndex, lexicon.ingredients.sizePrefixes);
    const sizeEndIndex = skipSize(line, sizeIndex);
    if (sizeEndIndex > sizeIndex) [size, restIndex] = [sliceLine(line, sizeIndex, sizeEndIndex), sizeEndIndex];
  } else if (secondIndex > restIndex) {
    const numberIndex = skipPhrase(tokens, secondIndex, lexicon.measures.approximations);
    const endIndex = Math.max(skipMeasures(line, numberIndex), readAmount(tokens, numberIndex, lexicon)?.endIndex ?? 0);
    if (endIndex > numberIndex) [namePrefix, restIndex] = [`(${getLineText(line, secondIndex, endIndex)})`, endIndex];
  }

  const rest = sliceRest(line, restIndex);
  const startsProduct = hasPhraseAt(tokens, unitMatch.spellingIndex, lexicon.ingredients.amountLikeProducts);
  const isProduct = isCountUnit(unitMatch.unit) && (startsProduct || isNoteOnly(line, restIndex));
  if (isProduct || rest.tokens.length === 0) return null;
  const unit = getLineText(line, unitMatch.startIndex, skipToken(tokens, unitMatch.endIndex, '.'));
  return { quantity, quantityMax, unit, rest, namePrefix, notePrefix: size && formatSize(size, unitMatch) };
}

/** Reads a size with the container or piece that it describes: "400g tins", "(3-inch) piece". */
function splitSizedUnit(line: TokenLine, sizeIndex: number, range: QuantityRange): LineAmount | null {
  const unitIndex = skipSize(line, sizeIndex);
  const unitMatch = unitIndex > sizeIndex ? readUnit(line.tokens, unitIndex, line.lexicon) : null;
  if (unitMatch === null || !isCountUnit(unitMatch.unit)) return null;
  return splitAfterUnit(line, range, unitMatch, sliceLine(line, sizeIndex, unitIndex));
}

/** Reads a line that starts with a size. "2-inch piece" is one piece, and "8 1/2-inch slices" is eight slices. */
function splitUncountedSize(line: TokenLine): LineAmount | null {
  const { tokens, lexicon } = line;
  const isPlural = readUnit(tokens, skipSize(line, 0), lexicon)?.spelling.isPlural;
  if (!isPlural && readWordSpan(line, 1).role !== 'separator') return splitSizedUnit(line, 0, QUANTITY_OF_ONE);
  const count = readAmount(tokens.slice(0, 1), 0, lexicon);
  return count && splitSizedUnit(line, skipToken(tokens, 1, '-'), count);
}

/** The article of "a 4 lb chicken" is a count. Those of "a 5 litre pot" and "another 20 g butter" are not. */
function countsSizedFood({ tokens, lexicon }: TokenLine, count: AmountSpan): boolean {
  if (count.notation !== 'article') return true;
  const { shareWords, equipmentAndTinWords } = lexicon.steps;
  const hasContents = hasPhraseBetween(tokens, 0, tokens.length, lexicon.measures.partitives);
  const isEquipment = !hasContents && hasPhraseBetween(tokens, 0, tokens.length, equipmentAndTinWords);
  return !isEquipment && !hasPhraseAt(tokens, 0, shareWords);
}

/** Reads a number that no unit follows directly: "2 eggs", "3x milk", "2 x 400g tins". */
function splitCount(line: TokenLine, count: AmountSpan): LineAmount | null {
  const { tokens, lexicon } = line;
  const { quantity, quantityMax } = count;
  const numberEndIndex = count.unitMatch?.startIndex ?? count.endIndex;
  const nextToken = tokens[numberEndIndex];
  const hasMultiplier = isMultiplicationSign(nextToken) && !isJoiningHyphen(tokens, numberEndIndex + 1);
  const rest = sliceRest(line, hasMultiplier ? numberEndIndex + 1 : numberEndIndex);
  const isElided = tokens[numberEndIndex - 1]?.key.endsWith("'");
  const startsWord = nextToken?.isAttached && !hasMultiplier && !isElided && nextToken.key !== '(';
  if (rest.tokens.length === 0 || startsWord) return null;

  if (skipSize(rest, 0) > 0 || rest.tokens[0]?.kind === 'number') {
    // Without a unit the size stays in the name, where an "x" keeps it apart from the count.
    const sizedName = hasMultiplier ? sliceLine(line, numberEndIndex) : rest;
    const sizedCount = countsSizedFood(line, count) ? { quantity, quantityMax, unit: null, rest: sizedName } : null;
    return splitSizedUnit(rest, 0, { quantity, quantityMax }) ?? sizedCount;
  }
  const unitMatch = readUnit(rest.tokens, 0, lexicon);
  const amountWithUnit = unitMatch && splitAfterUnit(rest, { quantity, quantityMax }, unitMatch);
  return amountWithUnit ?? (isCountOf(count, rest) ? { quantity, quantityMax, unit: null, rest } : null);
}

/** "1 x 5cm piece" and "4 x 20cm tortillas" start with a count, and "3 x 5cm strip" with the sides of one piece. */
function startsWithSides(line: TokenLine, amount: AmountSpan): boolean {
  const lengthEndIndex = findLengthEndIndex(line, amount);
  if (lengthEndIndex === null) return false;
  if (!isMultiplicationSign(line.tokens[amount.endIndex])) return true;
  return amount.quantity !== 1 && isSingular(splitNote(sliceLine(line, lengthEndIndex)).name);
}

function splitMeasure(line: TokenLine, amount: MeasureSpan): LineAmount | null {
  const { tokens, lexicon } = line;
  // The remainder of a sum stays in the name, so that "1 lb 2 oz" is shown as written.
  const first = amount.terms?.[0] ?? amount;
  const { unit, unitMatch } = first;
  const result = splitAfterUnit(line, first, unitMatch);
  if (isCountUnit(unit)) return isMultipack(line, amount) ? null : (result ?? splitCount(line, amount));
  if (unit.kind === 'length') return splitUncountedSize(line) ?? (isAmountByLength(line, amount) ? result : null);

  const nextUnit = readUnit(tokens, skipSize(line, 0, amount), lexicon)?.unit;
  const isSize =
    nextUnit?.kind === 'container' || (isCountUnit(nextUnit) && isJoiningHyphen(tokens, unitMatch.startIndex - 1));
  return (isSize ? splitUncountedSize(line) : null) ?? result;
}

/** Reads a unit that has no number: "pinch of salt". That of "heaped teaspoon salt" and "cup of milk" stands for one. */
function splitStandaloneUnit(line: TokenLine): LineAmount | null {
  const { tokens, lexicon } = line;
  const unitMatch = readUnit(tokens, 0, lexicon);
  if (unitMatch === null || unitMatch.spelling.isPlural) return null;
  const { unit, spellingIndex, endIndex } = unitMatch;
  if (unit.isStandalone) return splitAfterUnit(line, NO_QUANTITY, unitMatch);
  const isMeasure = spellingIndex > 0 || hasPhraseAt(tokens, endIndex, lexicon.measures.partitives);
  return unit.kind === 'volume' && isMeasure ? splitAfterUnit(line, QUANTITY_OF_ONE, unitMatch) : null;
}

/** Splits `line` after the amount that starts it. Returns null if it does not start with one. */
export function splitLeadingAmount(line: TokenLine): LineAmount | null {
  const { tokens, lexicon } = line;
  const amount = readAmount(tokens, 0, lexicon);
  if (amount === null) return splitStandaloneUnit(line);
  if (amount.notation === 'foreignWords' || startsProductName(line, amount)) return null;
  if (hasUnit(amount)) return splitMeasure(line, amount);
  return startsWithSides(line, amount) ? splitUncountedSize(line) : splitCount(line, amount);
}
