import type { UnitKey } from '@domain/measures/unit';

import { findCountedNoun } from './counted-noun';
import { joinNameAndNote } from './format-ingredient';
import { type LineAmount, splitLeadingAmount } from './leading-amount';
import { splitNote } from './split-note';
import { listWordSpans, type WordRole } from './word-spans';
import { type AmountSpan, readAmount } from '../tokens/read-amount';
import { readCountUnit, readUnit } from '../tokens/read-unit';
import { createTokenLine, type TokenLine } from '../tokens/token-line';

/** A larger bare number after a name is a grade or a weight, as in "flour 405" and "mince 500". */
const MAX_BARE_COUNT = 36;
/** More words before a final amount are a sentence, whose order must stay. */
const MAX_NAME_WORD_COUNT = 7;
const REMARK_ROLES = new Set<WordRole>(['connector', 'noteStart', 'separator', 'brackets']);
/** Units that may follow any food: "thyme sprigs". */
const TRAILING_UNIT_KEYS = new Set<UnitKey>(['sprig', 'slice', 'rasher']);

export function endsInFood(line: TokenLine): boolean {
  return line.listFoods().at(-1)?.endIndex === line.length;
}

/** Where a food's description follows it, that may stand between the food and its `amount`: "Uova (medie) 3". */
function isDescribedFood(name: TokenLine, amount: AmountSpan): boolean {
  if (name.lexicon.foods.headPosition === 'last') return false;
  const [mention] = name.listFoods();
  if (mention?.startIndex !== 0 || (amount.unit === null && !mention.food.isCountable)) return false;
  return !name.hasBefore(name.length, 'labelWords', 'boundaryWords', 'partitives', 'sizePrefixes');
}

/** A bare number may belong to the name, as in "omega 3" and "nappies size 4". */
function isCountAfter(name: TokenLine, { quantity }: AmountSpan): boolean {
  return quantity <= MAX_BARE_COUNT && (endsInFood(name) || findCountedNoun(name, 0)?.end === name.tokens.at(-1)?.end);
}

/** Reads an amount that ends `line`: "flour 200 g", "flour (200 g)", "tea lights: 2", "eggs 6" and "milk x3". */
function splitFinalAmount(line: TokenLine): LineAmount | null {
  const numberIndex = line.tokens.findIndex(({ kind }, index) => kind === 'number' && readAmount(line, index));
  const amount = numberIndex > 0 ? readAmount(line, numberIndex) : null;
  if (amount === null || amount.terms !== null) return null;

  const startIndex = line.isMultiplicationSign(numberIndex - 1) ? numberIndex - 1 : numberIndex;
  // A length may describe a piece: "ginger - 1 inch piece".
  const piece = amount.unit?.kind === 'length' ? readCountUnit(line, amount.endIndex) : null;
  const amountEndIndex = (piece ?? amount).endIndex;
  const endIndex = line.isMultiplicationSign(amountEndIndex) ? amountEndIndex + 1 : amountEndIndex;
  const name = line.slice(0, line.skipBack(startIndex, ':-,('));
  const continuesName = line.isAttached(startIndex) && !line.hasBefore(startIndex, '(:');
  if (continuesName || name.length === 0 || line.skip(endIndex, '.', 'pluralMarkers', ')') < line.length) return null;

  const hasMultiplier = startIndex < numberIndex || endIndex > amountEndIndex;
  const words = listWordSpans(name);
  const hasRemark = words.length > MAX_NAME_WORD_COUNT || words.some(({ role }) => REMARK_ROLES.has(role));
  const isAmount = amount.unit !== null || line.hasBefore(startIndex, ':-') || isCountAfter(name, amount);
  if (!hasMultiplier && (hasRemark || !isAmount) && !isDescribedFood(name, amount)) return null;
  const amountText = line.getText(numberIndex, amountEndIndex) + (amount.unit ? '' : ' ×');
  return splitLeadingAmount(createTokenLine(`${amountText} ${name.getText()}`, line.lexicon.language));
}

/** Reads an amount that ends the line, or that only a note follows: "milk x2 (skimmed)". */
export function splitAmountAfterName(line: TokenLine): LineAmount | null {
  const finalAmount = splitFinalAmount(line);
  if (finalAmount !== null) return finalAmount;
  // In "Cream: 4 dl, chilled" and "Sugar - 100 g, sifted" the separator introduces the amount, and not the note.
  const amountIndex = line.tokens.findIndex((_, index) => line.isNumber(index + 1) && line.hasAt(index, ':-')) + 1;
  const { name, note } = splitNote(line.slice(amountIndex));
  const amount = note === null ? null : splitFinalAmount(line.slice(0, amountIndex + name.length));
  return amount && { ...amount, rest: joinNameAndNote({ name: amount.rest.getText(), note }, line.lexicon.language) };
}

/** Splits "large garlic cloves" into the unit "large cloves" and the name "garlic". Returns null for other names. */
export function splitTrailingUnit(name: TokenLine): { readonly unit: string; readonly name: string } | null {
  const unitIndex = name.length - 1;
  const unit = readUnit(name, unitIndex)?.unit;
  if (unit === undefined || name.isAttached(unitIndex)) return null;
  const isUnit = TRAILING_UNIT_KEYS.has(unit.key) || name.skipBack(name.length, 'productsWithUnit') < unitIndex;
  const nameIndex = name.skip(0, 'unitModifiers', 'unitModifiers');
  if (!isUnit || nameIndex >= unitIndex || name.tokens.some(({ kind }) => kind === 'number')) return null;
  // The count of "2 lemons in slices" is one of lemons.
  if (name.includes('boundaryWords', 0, unitIndex)) return null;
  const modifierCount = name.isAttached(nameIndex) ? 0 : nameIndex;
  return {
    unit: `${name.getText(0, modifierCount)} ${name.getText(unitIndex)}`.trim(),
    name: name.getText(modifierCount, unitIndex),
  };
}
