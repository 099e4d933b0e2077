import type { ShoppingList } from './shopping-list';
import type { ShoppingChanges } from './shopping-repository';

/** Returns what to write to turn `previousList` into `list`. Items are compared by identity. */
export function findChanges(previousList: ShoppingList, list: ShoppingList): ShoppingChanges {
  const replacedItems = new Set(previousList);
  const savedItems = list.filter((item) => !replacedItems.delete(item));
  const savedIds = new Set(savedItems.map(({ id }) => id));
  return { savedItems, deletedItemIds: [...replacedItems].map(({ id }) => id).filter((id) => !savedIds.has(id)) };
}
