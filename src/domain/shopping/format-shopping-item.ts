import { formatIngredientParts } from '@domain/ingredients/format-ingredient';

import type { ShoppingItem } from './shopping-item';
import { formatShoppingNote } from './shopping-note';

/** An absent part is an empty string. Joined by spaces, the parts read as a line. */
export interface ShoppingItemParts {
  readonly amount: string;
  readonly name: string;
  readonly note: string;
}

export function formatShoppingItemParts(item: ShoppingItem): ShoppingItemParts {
  const { amount, name } = formatIngredientParts({ ...item, quantityMax: null, note: null });
  return { amount, name, note: formatShoppingNote(item.note) };
}

export function formatShoppingItem(item: ShoppingItem): string {
  const { amount, name, note } = formatShoppingItemParts(item);
  return [amount, name, note].filter((part) => part !== '').join(' ');
}

/** Returns `items` as text to share, one line each after a checkbox. `parseShoppingText` reads it back. */
export function formatShoppingList(items: readonly ShoppingItem[]): string {
  return items.map((item) => `${item.checked ? '☑' : '☐'} ${formatShoppingItem(item)}`).join('\n');
}
