import { assertAtMost } from '@domain/errors/limit-assertions';
import { getItemKey } from '@domain/ingredients/item-key';
import { cleanLine, cleanOptionalLine } from '@domain/text/clean-text';

import { convertToEntry, createItem, mergeEntry } from './merge-entries';
import type { ShoppingEntry } from './shopping-entry';
import type { ShoppingItem, ShoppingItemEdit } from './shopping-item';
import { assertItemLimits, SHOPPING_LIMITS } from './shopping-limits';

/**
 * Items in display order. The functions of this module keep the identity of the items that they do not change, and
 * throw `LimitExceededError` for a result past `SHOPPING_LIMITS`. `now` is in milliseconds since the Unix epoch.
 */
export type ShoppingList = readonly ShoppingItem[];

/** An entry with the id that its item gets if the product is not on the list. */
export interface NewEntry extends ShoppingEntry {
  readonly id: string;
}

function getSortTimestamp(item: ShoppingItem): string {
  return item.checkedAt ?? item.addedAt;
}

function compareItems(first: ShoppingItem, second: ShoppingItem): number {
  if (first.checked !== second.checked) return first.checked ? 1 : -1;
  const firstTimestamp = getSortTimestamp(first);
  const secondTimestamp = getSortTimestamp(second);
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
  return topItem === undefined ? now : Math.max(now, Date.parse(getSortTimestamp(topItem)) + 1);
}

function indexByProduct(list: ShoppingList, checked: boolean): Map<string, ShoppingItem> {
  const itemsByKey = new Map<string, ShoppingItem>();
  for (const item of list) {
    if (item.checked === checked) itemsByKey.set(item.normalizedName, item);
  }
  return itemsByKey;
}

/** Returns `list` with the items of `changedItemsById` replaced or inserted. */
function upsertItems(list: ShoppingList, changedItemsById: ReadonlyMap<string, ShoppingItem>): ShoppingList {
  const items = [...changedItemsById.values(), ...list.filter(({ id }) => !changedItemsById.has(id))];
  assertAtMost('Item count', items.length, SHOPPING_LIMITS.itemCount);
  return sortItems(items);
}

/**
 * Puts `entries` at the top of the list, in their own order. An entry merges with the item for its product. If that
 * item is checked, its amount is already bought, so an unchecked entry replaces it.
 */
export function addEntries(list: ShoppingList, entries: readonly NewEntry[], now: number): ShoppingList {
  const uncheckedItems = indexByProduct(list, false);
  const checkedItems = indexByProduct(list, true);
  const changedItemsById = new Map<string, ShoppingItem>();
  const firstEntryTime = getNewestSortTime(list, false, now) + entries.length - 1;

  for (const [index, entry] of entries.entries()) {
    const key = getItemKey(entry.name);
    const groupItems = entry.checked ? checkedItems : uncheckedItems;
    const match = groupItems.get(key);
    const id = (match ?? checkedItems.get(key) ?? entry).id;
    const addedAt = changedItemsById.get(id)?.addedAt ?? new Date(firstEntryTime - index).toISOString();
    const item = match
      ? mergeEntry({ ...match, addedAt }, entry)
      : createItem(entry, { id, addedAt, checkedAt: entry.checked ? addedAt : null });

    if (match === undefined) checkedItems.delete(key);
    groupItems.set(key, item);
    changedItemsById.set(id, item);
  }
  return upsertItems(list, changedItemsById);
}

export function removeItems(list: ShoppingList, itemIds: readonly string[]): ShoppingList {
  const removedIds = new Set(itemIds);
  return list.filter(({ id }) => !removedIds.has(id));
}

/**
 * Inserts those of `items` whose id is not on the list, at the positions that their timestamps give. An unchecked
 * item merges with the unchecked item for its product. Checked items never merge, so that a tick can be reversed.
 */
export function insertItems(list: ShoppingList, items: readonly ShoppingItem[]): ShoppingList {
  const listedIds = new Set(list.map(({ id }) => id));
  const uncheckedItems = indexByProduct(list, false);
  const insertedItemsById = new Map<string, ShoppingItem>();
  const mergedIds: string[] = [];

  for (const item of items) {
    if (listedIds.has(item.id)) continue;
    listedIds.add(item.id);
    const match = item.checked ? undefined : uncheckedItems.get(item.normalizedName);
    if (match !== undefined) {
      mergedIds.push(match.id);
      insertedItemsById.delete(match.id);
    }
    const insertedItem = match === undefined ? item : mergeEntry(item, convertToEntry(match));
    insertedItemsById.set(item.id, insertedItem);
    if (!item.checked) uncheckedItems.set(item.normalizedName, insertedItem);
  }
  return upsertItems(removeItems(list, mergedIds), insertedItemsById);
}

function updateItem(list: ShoppingList, itemId: string, fields: Partial<ShoppingItem>): ShoppingList {
  const item = list.find(({ id }) => id === itemId);
  if (item === undefined) return list;
  const updatedItem = { ...item, ...fields };
  assertItemLimits(updatedItem);
  return insertItems(removeItems(list, [itemId]), [updatedItem]);
}

/** A checked item moves to the top of the checked items. An unchecked item returns to its earlier position. */
export function setItemChecked(list: ShoppingList, itemId: string, checked: boolean, now: number): ShoppingList {
  const checkedAt = checked ? new Date(getNewestSortTime(list, true, now)).toISOString() : null;
  return updateItem(list, itemId, { checked, checkedAt });
}

export function applyItemEdit(list: ShoppingList, itemId: string, edit: ShoppingItemEdit): ShoppingList {
  const name = cleanLine(edit.name);
  return updateItem(list, itemId, {
    name,
    normalizedName: getItemKey(name),
    quantity: edit.quantity,
    unit: cleanOptionalLine(edit.unit),
    note: cleanOptionalLine(edit.note),
  });
}
