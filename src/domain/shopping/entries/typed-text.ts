import groupBy from 'lodash/groupBy';
import isEqual from 'lodash/isEqual';
import pull from 'lodash/pull';

import type { IdGenerator } from '@domain/ids/id-generator';
import type { Language } from '@domain/languages/language';
import type { AmountLabels } from '@domain/languages/shared-text-labels';

import { parseSharedLine, type TypedEntry } from './parse-shopping-text';
import { editItem } from '../edit-item';
import { formatShoppingItem } from '../format-shopping-item';
import { assignLanguage, identifyEntry } from '../identify-product';
import type { ShoppingEntry, ShoppingItem } from '../shopping-item';
import { addContributions, replaceItems, type ShoppingList } from '../shopping-list';

interface SharedItem {
  readonly item: ShoppingItem;
  /** The item as it is read back from its line of a shared list. */
  readonly sharedEntry: ShoppingEntry;
}

export function addTypedEntries(
  list: ShoppingList,
  entries: readonly TypedEntry[],
  now: number,
  generateId: IdGenerator,
  language: Language = 'en',
): ShoppingList {
  const contributions = entries.map((entry) => ({
    ...assignLanguage(entry, language),
    id: generateId(),
    recipeId: null,
    mealId: null,
    source: null,
  }));
  return addContributions(list, contributions, now);
}

/** Pairs entries with the items for their products, one to one. Of two such items, the one in the entry's state is taken. */
export function matchEntries(
  list: ShoppingList,
  entries: readonly TypedEntry[],
  labels: AmountLabels,
): Map<TypedEntry, SharedItem> {
  const sharedItems = list.map((item) => ({ item, sharedEntry: parseSharedLine(formatShoppingItem(item, labels)) }));
  const unmatchedItemsByKey = groupBy(sharedItems, ({ sharedEntry }) => identifyEntry(sharedEntry).key);
  const matches = new Map<TypedEntry, SharedItem>();
  for (const entry of entries) {
    const candidates = unmatchedItemsByKey[identifyEntry(entry).key] ?? [];
    const match = candidates.find(({ item }) => item.checked === entry.checked) ?? candidates[0];
    if (match === undefined) continue;
    pull(candidates, match);
    matches.set(entry, match);
  }
  return matches;
}

/** Gives listed products the amounts and ticks of `entries`, and adds the other entries. No item is removed. */
export function updateFromEntries(
  list: ShoppingList,
  entries: readonly TypedEntry[],
  labels: AmountLabels,
  now: number,
  generateId: IdGenerator,
  language: Language = 'en',
): ShoppingList {
  const matches = matchEntries(list, entries, labels);
  const changedItems = [...matches].flatMap(([{ checked, ...entry }, { item, sharedEntry }]) => {
    const editedItem = isEqual(entry, sharedEntry) ? item : editItem(item, entry, generateId(), language);
    if (checked === item.checked) return editedItem === item ? [] : editedItem;
    return { ...editedItem, checked, checkedAt: checked ? new Date(now).toISOString() : null };
  });
  return addTypedEntries(
    replaceItems(list, changedItems),
    entries.filter((entry) => !matches.has(entry)),
    now,
    generateId,
    language,
  );
}
