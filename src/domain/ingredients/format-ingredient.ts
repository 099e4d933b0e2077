import { formatQuantityRange } from '@domain/quantities/format-quantity';
import { inflectUnit } from '@domain/quantities/units';

import type { IngredientContent } from './ingredient';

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

function formatNote(note: string | null): string {
  if (note === null || note === '') return '';
  return note.startsWith('(') ? ` ${note}` : `, ${note}`;
}

export function formatIngredientParts(ingredient: IngredientContent): IngredientParts {
  return { amount: formatAmount(ingredient), name: ingredient.name, note: formatNote(ingredient.note) };
}

export function joinIngredientParts({ amount, name, note }: IngredientParts): string {
  return amount === '' ? name + note : `${amount} ${name}${note}`;
}

/** Returns `ingredient` as one line that `parseIngredientLine` reads back. */
export function formatIngredientLine(ingredient: IngredientContent): string {
  return joinIngredientParts(formatIngredientParts(ingredient));
}
