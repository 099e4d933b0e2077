import type { ShoppingList } from './shopping-list';
import type { ShoppingChanges } from './shopping-repository';

/** Returns what to write to turn `previousList` into `list`. Items are compared by identity. */
export function findChanges(previousList: ShoppingList, list: ShoppingList): ShoppingChanges {
  const previousItems = new Set(previousList);
  const itemIds = new Set(list.map(({ id }) => id));
  return {
    savedItems: list.filter((item) => !previousItems.has(item)),
    deletedItemIds: previousList.filter(({ id }) => !itemIds.has(id)).map(({ id }) => id),
  };
}
