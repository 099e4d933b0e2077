import type { IngredientContent } from '@domain/ingredients/ingredient';
import { splitTrailingUnit } from '@domain/ingredients/line-amount';
import { getShoppingName } from '@domain/ingredients/shopping-name';
import { readAmount, readUnit } from '@domain/quantities/read-amount';
import { skipLength } from '@domain/quantities/skip-measures';
import { findUnit } from '@domain/quantities/units';
import { skipPattern } from '@domain/text/scan-text';

import { moveSizeToUnit } from './pack-size';
import type { ShoppingAmount } from './shopping-amount';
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

const ADDITION_WORD = /(?:plus|and) |\+ ?/iy;
/** The text after an added amount that names no other product. */
const SAME_PRODUCT = /^(?:$|[,;)]| (?:more|extra|for|to)\b)/i;
const LEADING_BRACKETS = /^\(([^()]*)\) /;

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
export function createRecipeEntry(fields: IngredientContent, recipeId: string): ShoppingEntry {
  // A row that was typed field by field may have "garlic cloves" as its name.
  const isCount = fields.quantity !== null && fields.unit === null;
  const ingredient = isCount ? { ...fields, ...splitTrailingUnit(fields.name) } : fields;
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
