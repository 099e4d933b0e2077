import type { IngredientContent } from '@domain/ingredients/ingredient';
import { findSecondAmounts } from '@domain/ingredients/second-amounts';
import { getShoppingName } from '@domain/ingredients/shopping-name';
import { readAmount, readUnit } from '@domain/quantities/read-amount';
import { skipPattern } from '@domain/quantities/scan-text';
import { skipLength, skipMeasures } from '@domain/quantities/skip-measures';
import { findUnit } from '@domain/quantities/units';

import { createSizedUnit, type ShoppingAmount } from './shopping-amount';
import { SHOPPING_LIMITS } from './shopping-limits';
import { removeOuterBrackets } from './shopping-note';

/** A product with its amounts: what is added to the list, and the form in which items merge. */
export interface ShoppingEntry {
  readonly name: string;
  /** The first amount is the item's own. The others go to its note. */
  readonly amounts: readonly ShoppingAmount[];
  /** The free text of the note; empty if there is none. */
  readonly remark: string;
  readonly checked: boolean;
  readonly sourceRecipeIds: readonly string[];
}

const SIZE_START = /(?:[x×] ?)?\(?/iy;
const SIZE_END = /(?: each)?\)?(?:,? |$)/iy;
/** In a note, a size stands apart. In "2 tbsp liquid reserved" the amount belongs to the words after it. */
const SIZE_NOTE = /^(?:\(|[\d.,]+ ?[a-z]+(?: each)?,)/i;
const ADDITION_WORD = /(?:plus|and) |\+ ?/iy;
const SAME_PRODUCT = /^(?:$|[,;)]| (?:more|extra|for|to)\b)/i;
const LEADING_BRACKETS = /^\(([^()]*)\) /;

/** Splits "(400 g), drained" and "x 400 g beans" after the weight or volume. Returns null for other text. */
function splitSize(text: string): { readonly size: string; readonly rest: string } | null {
  const sizeStart = skipPattern(SIZE_START, text, 0);
  const sizeEnd = skipMeasures(text, sizeStart);
  const restStart = skipPattern(SIZE_END, text, sizeEnd);
  const consumedText = text.slice(0, restStart);
  if (sizeEnd === sizeStart || skipLength(text, sizeStart) > sizeStart) return null;
  if (consumedText.includes('(') !== consumedText.includes(')')) return null;
  return { size: text.slice(sizeStart, sizeEnd), rest: text.slice(restStart) };
}

/** Moves the size of one pack or piece into the unit, because it decides what to buy and which amounts can be summed. */
function moveSizeToUnit(ingredient: IngredientContent): IngredientContent {
  const { quantity, unit } = ingredient;
  const field = unit === null ? 'name' : 'note';
  const parts = quantity === null ? null : splitSize(ingredient[field] ?? '');
  if (parts === null) return ingredient;

  const sizedIngredient = { ...ingredient, unit: createSizedUnit(parts.size, unit), [field]: parts.rest };
  if (sizedIngredient.name === '' || sizedIngredient.unit.length > SHOPPING_LIMITS.unitLength) return ingredient;
  // "4 (6 ounce) fillets" gives the size of each, and "8 (3 pounds) peaches" their total.
  if (unit === null) return ingredient.name.startsWith('(') && parts.size.endsWith('s') ? ingredient : sizedIngredient;

  if (!SIZE_NOTE.test(ingredient.note ?? '') && parts.rest !== '') return ingredient;
  // In "2 sticks butter (225 g)" the weight is the total.
  const [secondAmount] = findSecondAmounts(ingredient, 'note');
  const isTotal = secondAmount !== undefined && secondAmount.start < parts.size.length;
  return isTotal || readUnit(unit, 0)?.unit.dimension !== null ? ingredient : sizedIngredient;
}

/** A range counts as its upper end, and "pinch of salt" as one pinch. */
function getMainAmount({ quantity, quantityMax, unit }: IngredientContent): ShoppingAmount {
  if (quantity !== null) return { quantity: Math.max(quantityMax ?? quantity, SHOPPING_LIMITS.quantity.min), unit };
  return readUnit(unit ?? '', 0)?.unit.dimension === null ? { quantity: 1, unit } : { quantity: null, unit: null };
}

/** Reads the amount with a unit that starts `text`, after "plus" if that is there. */
function splitAddition(text: string): { readonly amount: ShoppingAmount; readonly rest: string } | null {
  const addition = readAmount(text, skipPattern(ADDITION_WORD, text, 0));
  if (!addition?.unitMatch) return null;
  const { quantity, quantityMax, unitMatch, end } = addition;
  return {
    amount: { quantity: quantityMax ?? quantity, unit: text.slice(unitMatch.start, end) },
    rest: text.slice(end),
  };
}

/** Returns both amounts of "1 cup plus 1 tbsp milk" or "1 lb 2 oz flour", and the name without the second. */
function splitAmounts(ingredient: IngredientContent): Pick<ShoppingEntry, 'name' | 'amounts'> {
  const { name, unit } = ingredient;
  const amounts = [getMainAmount(ingredient)];
  const addition = splitAddition(name);
  if (unit === null || !addition?.rest.startsWith(' ')) return { name, amounts };

  const isPoundsAndOunces = findUnit(unit)?.key === 'lb' && findUnit(addition.amount.unit ?? '')?.key === 'oz';
  if (!isPoundsAndOunces && skipPattern(ADDITION_WORD, name, 0) === 0) return { name, amounts };
  return { name: addition.rest.replace(/^ (?:of )?/, ''), amounts: [...amounts, addition.amount] };
}

/** Returns the 20 g of "plus 20 g for the tin", and nothing for "plus 2 tbsp of their juice". */
function findNoteAmounts(note: string): ShoppingAmount[] {
  const additionStart = note.search(/\bplus /i);
  const addition = additionStart === -1 ? null : splitAddition(note.slice(additionStart));
  return addition !== null && SAME_PRODUCT.test(addition.rest) ? [addition.amount] : [];
}

/** Returns the "2-inch" of "(2-inch), peeled", without which a piece of ginger is no amount. */
function findLength(note: string): string {
  const lengthEnd = skipLength(note, 1);
  return note.startsWith('(') && /[)/]/.test(note.charAt(lengthEnd)) ? note.slice(1, lengthEnd) : '';
}

/** Returns the entry for a recipe's ingredient. Preparation and the recipe's note are left out. */
export function createRecipeEntry(ingredient: IngredientContent, recipeId: string): ShoppingEntry {
  const note = ingredient.note ?? '';
  const amounts = [...splitAmounts(moveSizeToUnit(ingredient)).amounts, ...findNoteAmounts(note)];
  return {
    name: getShoppingName(ingredient),
    amounts,
    remark: findLength(note),
    checked: false,
    sourceRecipeIds: [recipeId],
  };
}

/** Returns the entry for a line that is written for the list. Every word stays: "sliced ham" is what to buy. */
export function createTypedEntry(ingredient: IngredientContent): ShoppingEntry {
  const sizedIngredient = moveSizeToUnit(ingredient);
  const { name, amounts } = splitAmounts(sizedIngredient);
  const [brackets = '', bracketedText = ''] = LEADING_BRACKETS.exec(name) ?? [];
  const remarks = [bracketedText, removeOuterBrackets(sizedIngredient.note ?? '')].filter((text) => text !== '');
  return {
    name: name.slice(brackets.length),
    amounts,
    remark: remarks.join(', '),
    checked: false,
    sourceRecipeIds: [],
  };
}
