import isEqual from 'lodash/isEqual';

/**
 * Returns `items` with the object identity of each equal item in `previousItems`, so that its row does not render
 * again. Returns `previousItems` itself if nothing has changed.
 */
export function reuseUnchangedItems<Item>(
  items: readonly Item[],
  previousItems: readonly Item[],
  keyName: keyof Item,
): readonly Item[] {
  const previousItemsByKey = new Map(previousItems.map((item) => [item[keyName], item]));
  const reusedItems = items.map((item) => {
    const previousItem = previousItemsByKey.get(item[keyName]);
    return previousItem !== undefined && isEqual(previousItem, item) ? previousItem : item;
  });
  const isUnchanged =
    items.length === previousItems.length && reusedItems.every((item, index) => item === previousItems[index]);
  return isUnchanged ? previousItems : reusedItems;
}
