import type { QuantityRange } from '@domain/measures/measure';
import { isCountUnit, isWeightOrVolume } from '@domain/measures/unit';
import type { TokenSpan } from '@domain/text/tokenize';

import { isCountOf, isSingular, startsProductName } from './counted-noun';
import { findLengthEndIndex, isAmountByLength, isMultipack, skipMeasures, skipSize } from './sizes';
import { splitNote } from './split-note';
import { isAdjective, listWordSpans, readWordSpan } from './word-spans';
import { type AmountSpan, hasUnit, type MeasureSpan, readAmount } from '../tokens/read-amount';
import { readCountUnit, readUnit, type UnitMatch } from '../tokens/read-unit';
import { createTokenLine, type TokenLine } from '../tokens/token-line';

/** The amount of a line, and the text that remains without it. */
export interface LineAmount extends QuantityRange {
  readonly unit: string | null;
  readonly rest: TokenLine;
  /** Text that goes before the name, such as the "(7oz)" of "200g/7oz". */
  readonly namePrefix?: string;
  /** Text that goes before the note, such as the "(15 ounce)" of "2 x 15 ounce cans". */
  readonly notePrefix?: string;
}

/** Returns the line from `index` on, without the comma or "of" that joins it to an amount. */
function sliceRest(line: TokenLine, index: number): TokenLine {
  const linkIndex = line.skip(index, ',');
  const restIndex = line.skip(linkIndex, 'omittedLinks');
  return line.slice(restIndex < line.length && !line.isAttached(restIndex) ? restIndex : linkIndex);
}

/** Returns whether no more than a note starts at `index`, so that the word before is the product: "3 cloves, crushed". */
function isNoteOnly(line: TokenLine, index: number): boolean {
  const wordIndex = line.skipBrackets(index);
  if (wordIndex === line.length) return true;
  const { role, endIndex } = readWordSpan(line, wordIndex);
  return role === 'separator' || ((role === 'noteStart' || role === 'conjunction') && !line.isNumber(endIndex));
}

/** In a note, a weight beside "2 slices" reads as their total, so the weight of one slice gets the word "each". */
function formatSize(size: TokenLine, { unit }: UnitMatch): string {
  const text = size
    .getText()
    .replace(/^[([]|[)\]]$/g, '')
    .replace(/ ?[([](?!.*[)\]])/, '/');
  const isLength = size.scanSpans(readAmount).some((amount) => amount.unit?.kind === 'length');
  const isExplicit = size.includes('sizeSuffixes') || size.includes('sizePrefixes') || size.includes('totals');
  const needsEach = unit.kind !== 'container' && !isLength && !isExplicit;
  return needsEach ? `(${text} ${size.lexicon.words.remarks.each})` : `(${text})`;
}

/** Completes an amount with the text after its unit. Returns null if the unit's word is, or starts, the product. */
function splitAfterUnit(
  line: TokenLine,
  { quantity, quantityMax, endIndex: amountEndIndex = 0 }: QuantityRange & Partial<TokenSpan>,
  unitMatch: UnitMatch,
  sizeBefore?: TokenLine,
): LineAmount | null {
  // The unit of "750g-1kg" and of "un litre et demi" is not the end of the amount.
  let restIndex = line.skip(Math.max(amountEndIndex, unitMatch.endIndex), '.', 'pluralMarkers');
  let size = sizeBefore;
  let namePrefix: string | undefined;
  const secondIndex = line.skip(restIndex, '/|');
  if (unitMatch.unit.kind === 'container' && size === undefined) {
    // A word may link the size to its container: "boîte de 400 g", "Dose à 400 g".
    const sizeIndex = line.skip(secondIndex, 'partitives', 'sizePrefixes');
    const sizeEndIndex = skipSize(line, sizeIndex);
    if (sizeEndIndex > sizeIndex) [size, restIndex] = [line.slice(sizeIndex, sizeEndIndex), sizeEndIndex];
  } else if (secondIndex > restIndex) {
    const numberIndex = line.skip(secondIndex, 'approximations');
    const endIndex = Math.max(skipMeasures(line, numberIndex), readAmount(line, numberIndex)?.endIndex ?? 0);
    if (endIndex > numberIndex) [namePrefix, restIndex] = [`(${line.getText(secondIndex, endIndex)})`, endIndex];
  }

  const rest = sliceRest(line, restIndex);
  const startsProduct = line.hasAt(unitMatch.spellingIndex, 'amountLikeProducts');
  const isProduct = isCountUnit(unitMatch.unit) && (startsProduct || isNoteOnly(line, restIndex));
  if (isProduct || rest.length === 0) return null;
  const unit = line.getText(unitMatch.startIndex, line.skip(unitMatch.endIndex, '.'));
  return { quantity, quantityMax, unit, rest, namePrefix, notePrefix: size && formatSize(size, unitMatch) };
}

/** Reads a size with the container or piece that it describes: "400g tins", "(3-inch) piece". */
function splitSizedUnit(line: TokenLine, sizeIndex: number, range: QuantityRange): LineAmount | null {
  const unitIndex = skipSize(line, sizeIndex);
  const unitMatch = unitIndex > sizeIndex ? readCountUnit(line, unitIndex) : null;
  return unitMatch && splitAfterUnit(line, range, unitMatch, line.slice(sizeIndex, unitIndex));
}

/** Reads the rest of "2 (30 ml) tbsp honey", whose brackets restate the whole amount. */
function splitRestatedUnit(rest: TokenLine, range: QuantityRange): LineAmount | null {
  const unitIndex = rest.skipBrackets(0);
  const unitMatch = unitIndex > 0 && readAmount(rest, 1)?.unit?.system === 'metric' ? readUnit(rest, unitIndex) : null;
  const amount = unitMatch && isWeightOrVolume(unitMatch.unit) ? splitAfterUnit(rest, range, unitMatch) : null;
  return amount && { ...amount, namePrefix: rest.getText(0, unitIndex) };
}

/** Reads a line that starts with a size. "2-inch piece" is one piece, "8 1/2-inch slices" eight, and "1-15 oz can" no range. */
function splitUncountedSize(line: TokenLine): LineAmount | null {
  const { unit, spelling } = readUnit(line, skipSize(line, 0)) ?? {};
  const isOnePack = unit?.kind === 'container' && /^1[-–]\d+(?![\d/])/.test(line.getText());
  const startsWithCount = spelling?.isPlural || isOnePack || readWordSpan(line, 1).role === 'separator';
  if (!startsWithCount) return splitSizedUnit(line, 0, { quantity: 1, quantityMax: null });
  const count = readAmount(line.slice(0, 1), 0);
  return count && splitSizedUnit(line, line.skip(1, '-'), count);
}

/** The article of "a 4 lb chicken" is a count. Those of "a 5 litre pot" and "another 20 g butter" are not. */
function countsSizedFood(line: TokenLine, count: AmountSpan): boolean {
  if (count.notation !== 'article') return true;
  const isEquipment = line.includes('equipmentAndTinWords') && !line.includes('partitives');
  return !isEquipment && !line.hasAt(0, 'shareWords');
}

/** Adds the half of "1 cebolla y media" to `count`. */
function addFinalHalf({ quantity, quantityMax }: AmountSpan, rest: TokenLine): LineAmount {
  const name = rest.slice(0, rest.skipBack(rest.length, 'halfSuffixes'));
  const hasHalf = quantityMax === null && name.length > 0 && name.length < rest.length;
  return { quantity: hasHalf ? quantity + 0.5 : quantity, quantityMax, unit: null, rest: hasHalf ? name : rest };
}

/** Reads a number that no unit follows directly: "2 eggs", "3x milk", "2 x 400g tins". */
function splitCount(line: TokenLine, count: AmountSpan): LineAmount | null {
  const range = { quantity: count.quantity, quantityMax: count.quantityMax };
  // The point of "1. eggs" numbers the line, whereas that of "1 doz. eggs" or "½. cup" belongs to the count.
  const isLineNumber = line.isNumber(count.endIndex - 1) && Number.isInteger(count.quantity);
  const endIndex = count.unitMatch?.startIndex ?? (isLineNumber ? count.endIndex : line.skip(count.endIndex, '.'));
  const hasMultiplier = line.isMultiplicationSign(endIndex) && !line.isJoiningHyphen(endIndex + 1);
  // "Un demi-citron" is a count, and "demi-glace" a name.
  const hasLink = hasMultiplier || (count.quantity < 1 && line.hasAt(0, 'articles') && line.isJoiningHyphen(endIndex));
  const rest = sliceRest(line, hasLink ? endIndex + 1 : endIndex);
  const isElided = line.getKey(endIndex - 1).endsWith("'");
  const startsWord = line.isAttached(endIndex) && !hasLink && !isElided && !line.hasAt(endIndex, '(');
  if (rest.length === 0 || startsWord) return null;

  if (skipSize(rest, 0) > 0 || rest.isNumber(0)) {
    // Without a unit the size stays in the name, where an "x" keeps it apart from the count.
    const sizedName = hasMultiplier ? line.slice(endIndex) : rest;
    const sizedCount = countsSizedFood(line, count) ? { ...range, unit: null, rest: sizedName } : null;
    return splitSizedUnit(rest, 0, range) ?? splitRestatedUnit(rest, range) ?? sizedCount;
  }
  const unitMatch = readUnit(rest, 0);
  const amountWithUnit = unitMatch && splitAfterUnit(rest, range, unitMatch);
  return amountWithUnit ?? (isCountOf(count, rest) ? addFinalHalf(count, rest) : null);
}

/** "1 x 5cm piece" and "4 x 20cm tortillas" start with a count, and "3 x 5cm strip" with the sides of one piece. */
function startsWithSides(line: TokenLine, amount: AmountSpan): boolean {
  const lengthEndIndex = findLengthEndIndex(line, amount);
  if (lengthEndIndex === null) return false;
  if (!line.isMultiplicationSign(amount.endIndex)) return true;
  return amount.quantity !== 1 && isSingular(splitNote(line.slice(lengthEndIndex)).name);
}

function splitMeasure(line: TokenLine, amount: MeasureSpan): LineAmount | null {
  // The remainder of a sum stays in the name, so that "1 lb 2 oz" is shown as written.
  const first = amount.terms?.[0] ?? amount;
  const { unit, unitMatch } = first;
  const result = splitAfterUnit(line, first, unitMatch);
  if (isCountUnit(unit)) return isMultipack(line, amount) ? null : (result ?? splitCount(line, amount));
  if (unit.kind === 'length') return splitUncountedSize(line) ?? (isAmountByLength(line, amount) ? result : null);

  const nextUnit = readCountUnit(line, skipSize(line, 0, amount))?.unit;
  const isSize = nextUnit && (nextUnit.kind === 'container' || line.isJoiningHyphen(unitMatch.startIndex - 1));
  return (isSize ? splitUncountedSize(line) : null) ?? result;
}

/** Returns the unit that starts `line` without a number and stands for one: "cup of milk", "tin tomatoes", not "tin foil". */
export function readBareUnit(line: TokenLine): UnitMatch | null {
  const match = readUnit(line, 0);
  if (match === null || match.spelling.isPlural || match.unit.kind === 'length') return null;
  const { unit, spellingIndex, endIndex } = match;
  // A gram or a millilitre has lost its number.
  if (isWeightOrVolume(unit) && unit.baseAmount <= 1) return null;
  if (line.hasAt(endIndex, 'partitives', 'halfSuffixes')) return match;
  // The "St." of "St. Agur" is no piece.
  if (unit.isStandalone) return line.hasBefore(endIndex, '.') ? null : match;
  if (!isCountUnit(unit)) return unit.kind === 'volume' && spellingIndex > 0 ? match : null;
  const mention = line.listFoods().find((food) => food.endIndex > endIndex);
  const innerWords = listWordSpans(line.slice(endIndex, mention?.startIndex));
  if (mention === undefined || !innerWords.every((word) => isAdjective(line, word))) return null;
  const isPackOfFood = unit.kind === 'container' && mention.startIndex >= endIndex;
  return isPackOfFood || mention.food.countUnit === unit.key ? match : null;
}

/** Reads a unit that has no number. "Cup of milk" and "taza y media" get their quantity, and "pinch of salt" keeps none. */
function splitBareUnit(line: TokenLine): LineAmount | null {
  const match = readBareUnit(line);
  if (match?.unit.isStandalone) return splitAfterUnit(line, { quantity: null, quantityMax: null }, match);
  if (!isWeightOrVolume(match?.unit)) return null;
  return splitLeadingAmount(createTokenLine(`1 ${line.getText()}`, line.lexicon.language));
}

/** Splits `line` after the amount that starts it. Returns null if it does not start with one. */
export function splitLeadingAmount(line: TokenLine): LineAmount | null {
  const amount = readAmount(line, 0);
  if (amount === null) return splitBareUnit(line);
  if (amount.notation === 'foreignWords' || startsProductName(line, amount)) return null;
  if (hasUnit(amount)) return splitMeasure(line, amount);
  return startsWithSides(line, amount) ? splitUncountedSize(line) : splitCount(line, amount);
}
