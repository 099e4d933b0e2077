import difference from 'lodash/difference';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { RecipeListStore } from './recipe-list-store';

interface RecipeSelectionState {
  /** The list that the recipes are selected in, or null outside a selection. */
  readonly listStore: RecipeListStore | null;
  /** In the order of selection. A recipe stays selected when a search or a filter hides it. */
  readonly selectedIds: ReadonlySet<string>;
  /** Does nothing during a selection in `listStore`. */
  readonly startSelection: (listStore: RecipeListStore) => void;
  readonly toggleRecipe: (recipeId: string) => void;
  readonly selectRecipes: (recipeIds: readonly string[]) => void;
  readonly deselectAll: () => void;
  /** Deselects the recipes of a finished action, and ends the selection unless others were selected meanwhile. */
  readonly completeAction: (recipeIds: readonly string[]) => void;
  readonly endSelection: () => void;
}

export type RecipeSelectionStore = StoreApi<RecipeSelectionState>;

export function createRecipeSelectionStore(): RecipeSelectionStore {
  return createStore<RecipeSelectionState>((set, get) => ({
    listStore: null,
    selectedIds: new Set(),

    startSelection(listStore) {
      if (listStore !== get().listStore) set({ listStore, selectedIds: new Set() });
    },

    toggleRecipe(recipeId) {
      const selectedIds = new Set(get().selectedIds);
      if (!selectedIds.delete(recipeId)) selectedIds.add(recipeId);
      set({ selectedIds });
    },

    selectRecipes: (recipeIds) => set({ selectedIds: new Set([...get().selectedIds, ...recipeIds]) }),

    deselectAll: () => set({ selectedIds: new Set() }),

    completeAction(recipeIds) {
      const selectedIds = new Set(difference([...get().selectedIds], recipeIds));
      if (selectedIds.size === 0) get().endSelection();
      else set({ selectedIds });
    },

    endSelection: () => set({ listStore: null, selectedIds: new Set() }),
  }));
}
