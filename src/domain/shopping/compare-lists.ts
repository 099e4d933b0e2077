import differenceBy from 'lodash/differenceBy';

import type { ShoppingList } from './shopping-list';
import type { ShoppingChanges } from './shopping-repository';

/** Returns what to write to turn `previousList` into `list`. Items are compared by identity. */
export function diffShoppingLists(previousList: ShoppingList, list: ShoppingList): ShoppingChanges {
  const outdatedItems = new Set(previousList);
  const savedItems = list.filter((item) => !outdatedItems.delete(item));
  return { savedItems, deletedItemIds: differenceBy([...outdatedItems], savedItems, 'id').map(({ id }) => id) };
}
