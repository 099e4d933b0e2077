import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import sortedIndexBy from 'lodash/sortedIndexBy';
import unionBy from 'lodash/unionBy';

import { identifyEntry } from './identify-product';
import type { Contribution, ShoppingItem } from './shopping-item';
import { assertEntryLimits, assertShoppingLimit } from './shopping-limits';
import { getItemProductKey, summarizeItem } from './summarize-item';

/**
 * Items in display order. The functions that change a list keep the identity of the items that they do not change, and
 * throw `ShoppingLimitError` for a result past `SHOPPING_LIMITS`. `now` is in milliseconds since the Unix epoch.
 */
export type ShoppingList = readonly ShoppingItem[];

/** If its product is not on the list, its `id` also becomes that of the new item. */
export interface NewContribution extends Omit<Contribution, 'addedAt'> {
  readonly checked: boolean;
}

function compareItems(first: ShoppingItem, second: ShoppingItem): number {
  if (first.checked !== second.checked) return first.checked ? 1 : -1;
  const firstTimestamp = first.checkedAt ?? first.addedAt;
  const secondTimestamp = second.checkedAt ?? second.addedAt;
  if (firstTimestamp !== secondTimestamp) return firstTimestamp > secondTimestamp ? -1 : 1;
  if (first.id === second.id) return 0;
  return first.id < second.id ? -1 : 1;
}

/** Returns the unchecked items, newest first, above the checked items, last checked first. */
export function sortItems(items: Iterable<ShoppingItem>): ShoppingList {
  return [...items].sort(compareItems);
}

/** Returns a time that sorts first in its group, also within one millisecond and after the clock is set back. */
function getNewestSortTime(list: ShoppingList, checked: boolean, now: number): number {
  const topItem = list.find((item) => item.checked === checked);
  return topItem === undefined ? now : Math.max(now, Date.parse(topItem.checkedAt ?? topItem.addedAt) + 1);
}

function indexByProduct(list: ShoppingList, checked: boolean): Map<string, ShoppingItem> {
  const itemsByKey = new Map<string, ShoppingItem>();
  for (const item of list) if (item.checked === checked) itemsByKey.set(getItemProductKey(item), item);
  return itemsByKey;
}

/** Returns `item` with `contributions` in place of its own. Its position follows the latest of them. */
export function setContributions(item: ShoppingItem, contributions: readonly Contribution[]): ShoppingItem {
  assertShoppingLimit('contributionCount', contributions.length);
  const sortedContributions = sortBy(contributions, ({ addedAt }) => addedAt);
  return { ...item, addedAt: sortedContributions.at(-1)?.addedAt ?? item.addedAt, contributions: sortedContributions };
}

export function removeItems(list: ShoppingList, items: readonly Pick<ShoppingItem, 'id'>[]): ShoppingItem[] {
  const removedIds = new Set(items.map(({ id }) => id));
  return list.filter(({ id }) => !removedIds.has(id));
}

/** Returns `list` with `changedItems` replaced or inserted. */
export function upsertItems(list: ShoppingList, changedItems: readonly ShoppingItem[]): ShoppingList {
  const items = removeItems(list, changedItems);
  assertShoppingLimit('itemCount', items.length + changedItems.length);
  for (const item of sortItems(changedItems)) {
    [...item.contributions, summarizeItem(item)].forEach(assertEntryLimits);
    const index = sortedIndexBy(items, item, (other) => compareItems(other, item));
    items.splice(index, 0, item);
  }
  return items;
}

/**
 * Puts `contributions` at the top of the list, in their own order. Each joins the item for its product. If that item
 * is checked, its amount is already bought, so an unchecked contribution replaces its earlier ones.
 */
export function addContributions(
  list: ShoppingList,
  contributions: readonly NewContribution[],
  now: number,
): ShoppingList {
  const uncheckedItems = indexByProduct(list, false);
  const checkedItems = indexByProduct(list, true);
  const changedItemsById = new Map<string, ShoppingItem>();
  const groups = groupBy(contributions, (contribution) => `${contribution.checked} ${identifyEntry(contribution).key}`);
  // Each group has its own range of times, so an undone removal restores the order of the items and within each.
  let startTime = getNewestSortTime(list, false, now) + contributions.length;

  for (const group of Object.values(groups)) {
    startTime -= group.length;
    for (const [index, { checked, ...fields }] of group.entries()) {
      const addedAt = new Date(startTime + index).toISOString();
      const contribution = { ...fields, addedAt };
      const { key } = identifyEntry(contribution);
      const itemsByKey = checked ? checkedItems : uncheckedItems;
      const match = itemsByKey.get(key);
      const { id } = match ?? checkedItems.get(key) ?? fields;
      const item = match
        ? { ...match, addedAt, contributions: [...match.contributions, contribution] }
        : { id, checked, addedAt, checkedAt: checked ? addedAt : null, contributions: [contribution] };
      assertShoppingLimit('contributionCount', item.contributions.length);

      if (match === undefined) checkedItems.delete(key);
      itemsByKey.set(key, item);
      changedItemsById.set(id, item);
    }
  }
  return upsertItems(list, [...changedItemsById.values()]);
}

/**
 * Inserts `items` at the positions that their timestamps give. One that has the id of a listed item, or is unchecked
 * and has the product of an unchecked item, adds the contributions that this item lacks. Checked items of one product
 * stay apart, so that a tick can be reversed.
 */
export function insertItems(list: ShoppingList, items: readonly ShoppingItem[]): ShoppingList {
  const itemsById = new Map(list.map((item) => [item.id, item]));
  const uncheckedItems = indexByProduct(list, false);
  const changedItemsById = new Map<string, ShoppingItem>();

  for (const item of items) {
    const match = itemsById.get(item.id) ?? (item.checked ? undefined : uncheckedItems.get(getItemProductKey(item)));
    const insertedItem = match ? setContributions(match, unionBy(match.contributions, item.contributions, 'id')) : item;
    itemsById.set(insertedItem.id, insertedItem);
    changedItemsById.set(insertedItem.id, insertedItem);
    if (!insertedItem.checked) uncheckedItems.set(getItemProductKey(insertedItem), insertedItem);
  }
  return upsertItems(list, [...changedItemsById.values()]);
}

/** Replaces the items that have the ids of `items`. One that now is a listed product merges with that. */
export function replaceItems(list: ShoppingList, items: readonly ShoppingItem[]): ShoppingList {
  return insertItems(removeItems(list, items), items);
}

/** A checked item moves to the top of the checked items. An unchecked item returns to its earlier position. */
export function toggleItem(list: ShoppingList, itemId: string, now: number): ShoppingList {
  const item = list.find(({ id }) => id === itemId);
  if (item === undefined) return list;
  if (item.checked) return replaceItems(list, [{ ...item, checked: false, checkedAt: null }]);
  const checkedAt = new Date(getNewestSortTime(list, true, now)).toISOString();
  return upsertItems(list, [{ ...item, checked: true, checkedAt }]);
}
