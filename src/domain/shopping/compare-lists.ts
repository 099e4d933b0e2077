import differenceBy from 'lodash/differenceBy';
import partition from 'lodash/partition';

import type { ShoppingList } from './shopping-list';
import type { ShoppingChanges } from './shopping-repository';

/** Returns what to write to turn `previousList` into `list`. Items are compared by identity. */
export function diffShoppingLists(previousList: ShoppingList, list: ShoppingList): ShoppingChanges {
  const outdatedItems = new Set(previousList);
  const changedItems = list.filter((item) => !outdatedItems.delete(item));
  const contributionsById = new Map([...outdatedItems].map(({ id, contributions }) => [id, contributions]));
  const [toggledItems, savedItems] = partition(
    changedItems,
    (item) => contributionsById.get(item.id) === item.contributions,
  );
  const deletedItemIds = differenceBy([...outdatedItems], changedItems, 'id').map(({ id }) => id);
  return { savedItems, toggledItems, deletedItemIds };
}
