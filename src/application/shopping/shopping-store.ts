import { Mutex } from 'async-mutex';
import intersection from 'lodash/intersection';
import partition from 'lodash/partition';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { NotebookEvents } from '@application/notebook/notebook-events';
import { reuseUnchangedItems } from '@application/notebook/reuse-unchanged-items';
import type { UndoAction } from '@application/notebook/undo-action';
import type { LanguageStore } from '@application/settings/language-store';
import type { SettingsStore } from '@application/settings/settings-store';
import type { Clock } from '@domain/device/clock';
import type { Aisle } from '@domain/foods/food';
import type { IdGenerator } from '@domain/ids/id-generator';
import type { Language } from '@domain/languages/language';
import type { AmountLabels } from '@domain/languages/shared-text-labels';
import type { Recipe } from '@domain/recipes/recipe';
import { diffShoppingLists } from '@domain/shopping/compare-lists';
import { editItem } from '@domain/shopping/edit-item';
import { parseShoppingText } from '@domain/shopping/entries/parse-shopping-text';
import {
  listMealIds,
  listRecipeContributions,
  listUncheckedMealIds,
  type RecipeAddition,
  removeContributions,
  revertAddition,
} from '@domain/shopping/entries/recipe-contributions';
import { rescaleMeal } from '@domain/shopping/entries/rescale-meal';
import { reviseMeal } from '@domain/shopping/entries/revise-meal';
import { addTypedEntries, updateFromEntries } from '@domain/shopping/entries/typed-text';
import { identifyEntry } from '@domain/shopping/identify-product';
import type { Contribution, ShoppingEntry, ShoppingItem } from '@domain/shopping/shopping-item';
import {
  addContributions,
  insertItems,
  replaceItems,
  type ShoppingList,
  sortItems,
  toggleItem,
} from '@domain/shopping/shopping-list';
import {
  addMealIds,
  addRecentNames,
  DEFAULT_SHOPPING_PROFILE,
  moveAisle,
  type ProductChoiceUpdate,
  removeMealIds,
  type ShoppingProfile,
  updateProductChoice,
} from '@domain/shopping/shopping-profile';
import type { ShoppingRepository } from '@domain/shopping/shopping-repository';

interface ShoppingData {
  /** In the order "Newest". An item that does not change keeps its identity. */
  readonly items: ShoppingList;
  readonly profile: ShoppingProfile;
  /** The title of each existing recipe that an item came from, by recipe id. */
  readonly sourceTitles: ReadonlyMap<string, string>;
}

type ShoppingUpdate = (data: ShoppingData) => Partial<ShoppingData>;

/** What a removal took away. `undoRemoval` puts it back. */
export interface ShoppingRemoval {
  readonly items: readonly ShoppingItem[];
  readonly mealIds: readonly string[];
}

/** Stores a change of the list in one transaction with the change of the plan that causes it. */
type ChangeWriter = ShoppingRepository['saveChanges'];

/**
 * Actions run one at a time, each in one transaction. An action shows its change while that is written, and resolves
 * when it is stored. If the write fails, or the result is past `SHOPPING_LIMITS`, it rejects and changes nothing.
 */
interface ShoppingState extends ShoppingData {
  readonly loadItems: () => Promise<void>;
  /** Adds a typed line or a pasted list. */
  readonly addText: (text: string) => Promise<void>;
  /** Gives the listed products the amounts and ticks of a pasted list, and adds its other lines. */
  readonly updateFromText: (text: string, labels: AmountLabels) => Promise<void>;
  /** Adds the recipes in the cook's unit system. A meal in `profile.addedMealIds` is skipped. */
  readonly addRecipes: (
    additions: readonly RecipeAddition[],
    excludedProductKeys?: readonly string[],
  ) => Promise<UndoAction>;
  /** Corrects what the meal still contributes to the unchecked items. */
  readonly rescaleMeal: (meal: RecipeAddition, saveChanges?: ChangeWriter) => Promise<void>;
  /** Applies the edit of `previousRecipe` to what its `meals` contribute. */
  readonly reviseMeals: (meals: readonly RecipeAddition[], previousRecipe: Recipe) => Promise<void>;
  /** Subtracts the meals from the unchecked items, after which they can be added again. */
  readonly removeMeals: (mealIds: readonly string[], saveChanges?: ChangeWriter) => Promise<ShoppingRemoval>;
  /** Subtracts the recipe, with all its meals, from the unchecked items. */
  readonly removeRecipe: (recipeId: string) => Promise<ShoppingRemoval>;
  readonly deleteItems: (itemIds: readonly string[]) => Promise<ShoppingRemoval>;
  /** Deletes every item. A meal with items, none of them checked, can then be added again. */
  readonly clearList: () => Promise<ShoppingRemoval>;
  /** Merges what was removed with what has been added since. */
  readonly undoRemoval: (removal: ShoppingRemoval, saveChanges?: ChangeWriter) => Promise<void>;
  readonly toggleItem: (itemId: string) => Promise<void>;
  readonly editItem: (itemId: string, edit: ShoppingEntry) => Promise<void>;
  readonly updateProductChoice: (update: ProductChoiceUpdate) => Promise<void>;
  readonly moveAisle: (aisle: Aisle, offset: number) => Promise<void>;
}

export type ShoppingStore = StoreApi<ShoppingState>;

interface Dependencies {
  readonly shoppingRepository: ShoppingRepository;
  readonly settingsStore: SettingsStore;
  readonly languageStore: LanguageStore;
  readonly notebookEvents: NotebookEvents;
  readonly clock: Clock;
  readonly generateId: IdGenerator;
}

export function createShoppingStore(dependencies: Dependencies): ShoppingStore {
  const { shoppingRepository, settingsStore, notebookEvents, clock, generateId } = dependencies;
  const getLanguage = (): Language => dependencies.languageStore.getState().language;
  const mutex = new Mutex();
  let isLoaded = false;

  async function readStoredData(): Promise<void> {
    isLoaded = false;
    const items = sortItems(await shoppingRepository.listItems());
    const profile = await shoppingRepository.readProfile();
    const sourceTitles = await shoppingRepository.listSourceTitles();
    store.setState({ items: reuseUnchangedItems(items, store.getState().items, 'id'), profile, sourceTitles });
    isLoaded = true;
  }

  function loadSourceTitles(): Promise<void> {
    return mutex.runExclusive(async () =>
      store.setState({ sourceTitles: await shoppingRepository.listSourceTitles() }),
    );
  }

  function runUpdate(computeUpdate: ShoppingUpdate, saveChanges = shoppingRepository.saveChanges): Promise<void> {
    return mutex.runExclusive(async () => {
      if (!isLoaded) await readStoredData();
      const previousState = store.getState();
      store.setState(computeUpdate(previousState));
      const { items, profile } = store.getState();
      try {
        await saveChanges({
          ...diffShoppingLists(previousState.items, items),
          ...(profile !== previousState.profile && { profile }),
        });
      } catch (error) {
        store.setState(previousState);
        throw error;
      }
    });
  }

  async function runRemoval(
    removeFromList: (list: ShoppingList) => { items: ShoppingList; removedItems: readonly ShoppingItem[] },
    listRemovedMealIds: (removedItems: readonly ShoppingItem[]) => readonly string[],
    saveChanges?: ChangeWriter,
  ): Promise<ShoppingRemoval> {
    let removal: ShoppingRemoval = { items: [], mealIds: [] };
    await runUpdate(({ items: list, profile }) => {
      const { items, removedItems } = removeFromList(list);
      const mealIds = intersection(profile.addedMealIds, listRemovedMealIds(removedItems));
      removal = { items: removedItems, mealIds };
      return { items, profile: removeMealIds(profile, mealIds) };
    }, saveChanges);
    return removal;
  }

  const store = createStore<ShoppingState>(() => ({
    items: [],
    profile: DEFAULT_SHOPPING_PROFILE,
    sourceTitles: new Map(),

    loadItems: () => mutex.runExclusive(readStoredData),

    addText: (text) =>
      runUpdate(({ items, profile }) => {
        const entries = parseShoppingText(text);
        return {
          items: addTypedEntries(items, entries, clock.getNow(), generateId, getLanguage()),
          profile: addRecentNames(
            profile,
            entries.map(({ name }) => name),
          ),
        };
      }),

    updateFromText: (text, labels) =>
      runUpdate(({ items }) => ({
        items: updateFromEntries(items, parseShoppingText(text), labels, clock.getNow(), generateId, getLanguage()),
      })),

    async addRecipes(additions, excludedProductKeys = []) {
      let inverseUpdate: ShoppingUpdate;
      await runUpdate(({ items, profile, sourceTitles }) => {
        const { unitSystem } = settingsStore.getState().settings;
        const newAdditions = additions.filter(
          ({ mealId }) => mealId === null || !profile.addedMealIds.includes(mealId),
        );
        const contributions = newAdditions
          .flatMap((addition) => listRecipeContributions(addition, unitSystem, generateId))
          .filter((contribution) => !excludedProductKeys.some((key) => key === identifyEntry(contribution).key));
        const mealIds = listMealIds(newAdditions);
        inverseUpdate = (data) => ({
          items: revertAddition(data.items, contributions, items),
          profile: removeMealIds(data.profile, mealIds),
        });
        return {
          items: addContributions(items, contributions, clock.getNow()),
          profile: addMealIds(profile, mealIds),
          sourceTitles: new Map([
            ...sourceTitles,
            ...additions.map(({ recipe }) => [recipe.id, recipe.title] as const),
          ]),
        };
      });
      return () => runUpdate(inverseUpdate);
    },

    rescaleMeal: (meal, saveChanges) => runUpdate(({ items }) => ({ items: rescaleMeal(items, meal) }), saveChanges),

    reviseMeals: (meals, previousRecipe) =>
      runUpdate(({ items, profile }) => {
        const { unitSystem } = settingsStore.getState().settings;
        const context = { previousRecipe, profile, unitSystem, now: clock.getNow(), generateId };
        return { items: meals.reduce((list, meal) => reviseMeal(list, meal, context), items) };
      }),

    removeMeals: (mealIds, saveChanges) =>
      runRemoval(
        (list) => removeContributions(list, ({ mealId }) => mealId !== null && mealIds.includes(mealId)),
        () => mealIds,
        saveChanges,
      ),

    removeRecipe(recipeId) {
      const isOfRecipe = (contribution: Contribution): boolean => contribution.recipeId === recipeId;
      return runRemoval(
        (list) => removeContributions(list, isOfRecipe),
        (removedItems) => listMealIds(removedItems.flatMap((item) => item.contributions).filter(isOfRecipe)),
      );
    },

    deleteItems: (itemIds) =>
      runRemoval(
        (list) => {
          const removedIds = new Set(itemIds);
          const [removedItems, items] = partition(list, ({ id }) => removedIds.has(id));
          return { items, removedItems };
        },
        () => [],
      ),

    clearList: () => runRemoval((list) => ({ items: [], removedItems: list }), listUncheckedMealIds),

    undoRemoval: (removal, saveChanges) =>
      runUpdate(
        ({ items, profile }) => ({
          items: insertItems(items, removal.items),
          profile: addMealIds(profile, removal.mealIds),
        }),
        saveChanges,
      ).then(loadSourceTitles),

    toggleItem: (itemId) => runUpdate(({ items }) => ({ items: toggleItem(items, itemId, clock.getNow()) })),

    editItem: (itemId, edit) =>
      runUpdate(({ items }) => {
        const editedItems = items
          .filter(({ id }) => id === itemId)
          .map((item) => editItem(item, edit, generateId(), getLanguage()));
        return { items: replaceItems(items, editedItems) };
      }),

    updateProductChoice(update) {
      const commit = runUpdate(({ profile }) => ({ profile: updateProductChoice(profile, update) }));
      return notebookEvents.publishAfter('productChoiceChanged', commit);
    },

    moveAisle: (aisle, offset) => runUpdate(({ profile }) => ({ profile: moveAisle(profile, aisle, offset) })),
  }));

  notebookEvents.subscribe(['recipeDeleted', 'notebookImported'], store.getState().loadItems);
  notebookEvents.subscribe(['recipeSaved'], loadSourceTitles);
  return store;
}
