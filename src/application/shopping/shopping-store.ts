import { Mutex } from 'async-mutex';
import isEqual from 'lodash/isEqual';
import memoize from 'lodash/memoize';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { NotebookEvents } from '@application/notebook/notebook-events';
import { reuseUnchangedItems } from '@application/notebook/reuse-unchanged-items';
import type { Clock } from '@domain/device/clock';
import { LimitExceededError } from '@domain/errors/errors';
import { assertAtMost } from '@domain/errors/limit-assertions';
import type { IdGenerator } from '@domain/ids/id-generator';
import type { IngredientContent } from '@domain/ingredients/ingredient';
import { findChanges } from '@domain/shopping/compare-lists';
import { parseShoppingText } from '@domain/shopping/parse-shopping-text';
import { createRecipeEntry, type ShoppingEntry } from '@domain/shopping/shopping-entry';
import type { ShoppingItem, ShoppingItemEdit } from '@domain/shopping/shopping-item';
import { SHOPPING_LIMITS } from '@domain/shopping/shopping-limits';
import {
  addEntries,
  applyItemEdit,
  insertItems,
  removeItems,
  setItemChecked,
  type ShoppingList,
  sortItems,
} from '@domain/shopping/shopping-list';
import type { ShoppingRepository } from '@domain/shopping/shopping-repository';

/**
 * An action changes `items` at once and resolves when the change is stored. If the write fails, or the result is past
 * `SHOPPING_LIMITS`, the action rejects and its change alone is undone.
 */
interface ShoppingState {
  /** In display order. An item that does not change keeps its identity. */
  readonly items: readonly ShoppingItem[];
  /** The title of each existing recipe that an item came from, by recipe id. */
  readonly sourceTitles: ReadonlyMap<string, string>;
  readonly loadItems: () => Promise<void>;
  /** Adds a typed line or a pasted list. */
  readonly addText: (text: string) => Promise<void>;
  /** `ingredients` are already scaled to the amounts to buy. */
  readonly addIngredients: (ingredients: readonly IngredientContent[], recipeId: string) => Promise<void>;
  readonly toggleItem: (itemId: string) => Promise<void>;
  readonly editItem: (itemId: string, edit: ShoppingItemEdit) => Promise<void>;
  readonly deleteItems: (itemIds: readonly string[]) => Promise<void>;
  /** Undoes the deletion of `items`, and merges them with what was added since. */
  readonly restoreItems: (items: readonly ShoppingItem[]) => Promise<void>;
}

export type ShoppingStore = StoreApi<ShoppingState>;

interface Dependencies {
  readonly shoppingRepository: ShoppingRepository;
  readonly notebookEvents: NotebookEvents;
  readonly clock: Clock;
  readonly generateId: IdGenerator;
}

/** Must be pure: it runs again when the list before it changes through a reload or a failed write. */
type ListUpdate = (list: ShoppingList) => ShoppingList;

function previewUpdate(list: ShoppingList, update: ListUpdate): ShoppingList {
  try {
    return update(list);
  } catch (error) {
    // The action that owns `update` rejects with this error when its write is due.
    if (error instanceof LimitExceededError) return list;
    throw error;
  }
}

function getSourceIds(items: readonly ShoppingItem[]): string[] {
  return [...new Set(items.flatMap((item) => item.sourceRecipeIds))];
}

export function createShoppingStore({
  shoppingRepository,
  notebookEvents,
  clock,
  generateId,
}: Dependencies): ShoppingStore {
  // `items` is always `storedList` with `pendingUpdates` applied in order. The mutex orders reads and writes.
  const mutex = new Mutex();
  const pendingUpdates: ListUpdate[] = [];
  let storedList: ShoppingList = [];
  let isLoaded = false;

  function recomputeItems(): void {
    store.setState({ items: pendingUpdates.reduce(previewUpdate, storedList) });
  }

  async function readSourceTitles(list: ShoppingList): Promise<void> {
    const sourceTitles = await shoppingRepository.findRecipeTitles(getSourceIds(list));
    if (!isEqual(sourceTitles, store.getState().sourceTitles)) store.setState({ sourceTitles });
  }

  async function readStoredList(): Promise<void> {
    isLoaded = false;
    const list = sortItems(await shoppingRepository.listItems());
    await readSourceTitles(list);
    storedList = reuseUnchangedItems(list, storedList, 'id');
    isLoaded = true;
    recomputeItems();
  }

  async function writeUpdate(update: ListUpdate): Promise<void> {
    if (!isLoaded) await readStoredList();
    const list = update(storedList);
    const changes = findChanges(storedList, list);
    // Titles are read first, so that nothing can reject the action after its change is committed.
    const { sourceTitles } = store.getState();
    if (getSourceIds(changes.savedItems).some((id) => !sourceTitles.has(id))) await readSourceTitles(list);
    await shoppingRepository.saveChanges(changes);
    storedList = list;
  }

  async function runUpdate(computeList: ListUpdate): Promise<void> {
    // Memoised, so that the objects that are stored are the ones that are already shown.
    const update = memoize(computeList);
    const items = update(store.getState().items);
    pendingUpdates.push(update);
    const write = mutex.runExclusive(async () => {
      try {
        await writeUpdate(update);
      } finally {
        pendingUpdates.shift();
        recomputeItems();
      }
    });
    store.setState({ items });
    await write;
  }

  function runAddition(entries: readonly ShoppingEntry[]): Promise<void> {
    const newEntries = entries.map((entry) => ({ ...entry, id: generateId() }));
    const now = clock.getNow();
    return runUpdate((list) => addEntries(list, newEntries, now));
  }

  const store = createStore<ShoppingState>((_set, get) => ({
    items: storedList,
    sourceTitles: new Map(),

    loadItems: () => mutex.runExclusive(readStoredList),

    async addText(text) {
      await runAddition(parseShoppingText(text));
    },

    async addIngredients(ingredients, recipeId) {
      assertAtMost('Ingredient count', ingredients.length, SHOPPING_LIMITS.itemCount);
      await runAddition(ingredients.map((ingredient) => createRecipeEntry(ingredient, recipeId)));
    },

    toggleItem(itemId) {
      const checked = !get().items.find(({ id }) => id === itemId)?.checked;
      const now = clock.getNow();
      return runUpdate((list) => setItemChecked(list, itemId, checked, now));
    },

    editItem: (itemId, edit) => runUpdate((list) => applyItemEdit(list, itemId, edit)),
    deleteItems: (itemIds) => runUpdate((list) => removeItems(list, itemIds)),
    restoreItems: (items) => runUpdate((list) => insertItems(list, items)),
  }));

  notebookEvents.subscribe(['recipeDeleted', 'notebookImported'], store.getState().loadItems);
  notebookEvents.subscribe(['recipeSaved'], () => mutex.runExclusive(() => readSourceTitles(storedList)));
  return store;
}
