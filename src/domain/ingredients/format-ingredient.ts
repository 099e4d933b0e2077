import { formatQuantityRange } from '@domain/quantities/format-quantity';
import { readUnit } from '@domain/quantities/read-amount';
import { inflectUnit } from '@domain/quantities/units';

import type { IngredientContent } from './ingredient';
import { FRUIT_PART_PREFIX, STANDALONE_UNIT_KEYS } from './ingredient-words';

export interface IngredientParts {
  /** Quantity and unit, or an empty string when there is neither. */
  readonly amount: string;
  readonly name: string;
  /** Starts with its own separator, ", " or " ", and is empty when there is no note. */
  readonly note: string;
}

/** Returns quantity and unit for reading. A known unit agrees in number with the quantity. */
export function formatAmount(amount: Pick<IngredientContent, 'quantity' | 'quantityMax' | 'unit'>): string {
  const { quantity, quantityMax, unit } = amount;
  if (quantity === null) return unit ?? '';
  const quantityText = formatQuantityRange(amount);
  return unit === null ? quantityText : `${quantityText} ${inflectUnit(unit, quantityMax ?? quantity)}`;
}

/** Returns `note` with the separator that joins it to the text before it. */
export function formatNote(note: string | null): string {
  if (note === null || note === '') return '';
  return note.startsWith('(') ? ` ${note}` : `, ${note}`;
}

/** Returns whether `unit` reads as "pinch" does in "pinch of salt". Only a unit's key is known to be English. */
function takesPartitive(unit: string): boolean {
  const key = readUnit(unit, 0)?.unit.key ?? '';
  return STANDALONE_UNIT_KEYS.has(key) && unit.toLowerCase().endsWith(key);
}

/** Returns the parts of `ingredient` for display. Shown in order, with a space after `amount`, they read as a line. */
export function formatIngredientParts(ingredient: IngredientContent): IngredientParts {
  const { quantity, unit, name } = ingredient;
  const amount = formatAmount(ingredient);
  const note = formatNote(ingredient.note);

  if (quantity !== null && unit === null) {
    const [prefix = '', , preposition] = FRUIT_PART_PREFIX.exec(name) ?? [];
    if (preposition !== undefined) return { amount: prefix + amount, name: name.slice(prefix.length), note };
  }
  if (quantity === null && unit !== null && takesPartitive(unit) && !/^of /i.test(name)) {
    return { amount: `${amount} of`, name, note };
  }
  return { amount, name, note };
}

export function joinIngredientParts({ amount, name, note }: IngredientParts): string {
  return amount === '' ? name + note : `${amount} ${name}${note}`;
}

/** Returns `ingredient` as one line that `parseIngredientLine` reads back. */
export function formatIngredientLine(ingredient: IngredientContent): string {
  return joinIngredientParts(formatIngredientParts(ingredient));
}
