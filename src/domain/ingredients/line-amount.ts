import { FRACTION_CHARACTERS, hasNumeral } from '@domain/quantities/parse-number';
import { readAmount, skipUnitModifiers } from '@domain/quantities/read-amount';
import { UNIT_WORDS } from '@domain/quantities/units';

import { formatNote } from './format-ingredient';
import { endsInGrocery } from './groceries';
import { isCountableNoun } from './inflect-name';
import { FRUIT_PART_PREFIX, NOTE_START_WORDS, NUMBERED_PRODUCT, TRAILING_UNIT } from './ingredient-words';
import { type LineAmount, splitLeadingAmount } from './leading-amount';
import { splitPlainAmount } from './plain-amount';
import { splitNote } from './split-note';

/** A short name, a separator, and text from a number to the end of the line. */
const NAME_THEN_NUMBER = new RegExp(
  String.raw`^([^\d${FRACTION_CHARACTERS}(),:;]{1,60}?(?: 00?)?)(: ?| [-–—] |, | \(| )([1-9${FRACTION_CHARACTERS}][^()]*|0[.,][^()]*)\)?$`,
);
/** "x3 milk". Groups: the count and the name. */
const LEADING_MULTIPLIER = /^[x×] ?([1-9]\d{0,2}) (\D.*)$/i;
/** Groups: the name, the count of "milk x3", and the count of "milk 3x". */
const FINAL_MULTIPLIER = /^(.{0,60}[^\d ,]),? \(?(?:[x×] ?([1-9]\d{0,2})|([1-9]\d{0,2}) ?[x×])\)?$/i;

/** A larger bare number after a name is a grade or a weight, as in "flour 405" and "mince 500". */
const MAX_BARE_COUNT = 36;

/** Reads "juice of 2 lemons" as 2 of "juice of lemons". `formatIngredientParts` puts the number back in place. */
function splitFruitCount(text: string): LineAmount | null {
  const match = FRUIT_PART_PREFIX.exec(text);
  if (match === null) return null;
  const [prefix, parts, preposition = 'of'] = match;
  const amount = splitLeadingAmount(text.slice(prefix.length));
  return amount?.unit === null ? { ...amount, rest: `${parts} ${preposition} ${amount.rest}` } : null;
}

/** Reads "flour 200 g", "flour (200 g)", "tea lights: 2" and "eggs 6". */
function splitFinalAmount(text: string): LineAmount | null {
  const [, name, separator = '', amountText = ''] = NAME_THEN_NUMBER.exec(text) ?? [];
  if (name === undefined || NUMBERED_PRODUCT.test(amountText)) return null;
  const amount = readAmount(amountText, 0);
  const words = name.toLowerCase().split(' ');
  if (amount?.end !== amountText.length || words.some((word) => NOTE_START_WORDS.has(word))) return null;
  // Without a dash or a colon, a bare number may belong to the name, as in "omega 3" and "nappies size 4".
  const isKnownProduct = endsInGrocery(name) || isCountableNoun(words.at(-1) ?? '');
  const isCount = /[-–—:]/.test(separator) || (isKnownProduct && amount.quantity <= MAX_BARE_COUNT);
  if (amount.unitMatch === null && !isCount) return null;

  const unit = amount.unitMatch === null ? null : amountText.slice(amount.unitMatch.start);
  return { quantity: amount.quantity, quantityMax: amount.quantityMax, unit, size: null, rest: name.trimEnd() };
}

/** Reads "milk x3" and "milk 3x". */
function splitFinalMultiplier(text: string): LineAmount | null {
  const match = FINAL_MULTIPLIER.exec(text);
  return match && splitLeadingAmount(`${match[2] ?? match[3]} x ${match[1]}`);
}

/** Reads "x3 milk". */
function splitLeadingMultiplier(text: string): LineAmount | null {
  const match = LEADING_MULTIPLIER.exec(text);
  return match && splitLeadingAmount(`${match[1]} x ${match[2]}`);
}

/** Reads an amount that ends the line, or that only a note follows: "milk x2 (skimmed)". */
function splitAmountAfterName(text: string): LineAmount | null {
  const finalAmount = splitFinalMultiplier(text) ?? splitFinalAmount(text);
  if (finalAmount !== null) return finalAmount;
  const { name, note } = splitNote(text);
  const amount = note === null ? null : (splitFinalMultiplier(name) ?? splitFinalAmount(name));
  return amount && { ...amount, rest: amount.rest + formatNote(note) };
}

/** Reads an amount that follows a name or a multiplication sign. */
function splitNonLeadingAmount(text: string): LineAmount | null {
  if (!hasNumeral(text)) return null;
  return splitLeadingMultiplier(text) ?? splitAmountAfterName(text);
}

/** Takes the amount out of `text`, one clean line, whether it starts the line, ends it or follows "juice of". */
export function splitLineAmount(text: string): LineAmount {
  const amount =
    splitPlainAmount(text) ?? splitLeadingAmount(text) ?? splitFruitCount(text) ?? splitNonLeadingAmount(text);
  return amount ?? { quantity: null, quantityMax: null, unit: null, size: null, rest: text };
}

/** Splits "large garlic cloves" into the unit "large cloves" and the name "garlic". Returns null for other names. */
export function splitTrailingUnit(name: string): { readonly unit: string; readonly name: string } | null {
  const unitStart = name.lastIndexOf(' ') + 1;
  if (!UNIT_WORDS.has(name.slice(unitStart).toLowerCase())) return null;
  if (!TRAILING_UNIT.test(name) || hasNumeral(name)) return null;
  const nameStart = skipUnitModifiers(name, 0);
  if (nameStart === unitStart) return null;
  return { unit: name.slice(0, nameStart) + name.slice(unitStart), name: name.slice(nameStart, unitStart - 1) };
}
