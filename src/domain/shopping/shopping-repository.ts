import type { ShoppingItem } from './shopping-item';

export interface ShoppingChanges {
  readonly savedItems: readonly ShoppingItem[];
  readonly deletedItemIds: readonly string[];
}

export interface ShoppingRepository {
  readonly listItems: () => Promise<ShoppingItem[]>;
  /** Returns the titles of those of `recipeIds` that exist, by recipe id. */
  readonly findRecipeTitles: (recipeIds: readonly string[]) => Promise<Map<string, string>>;
  /** Applies `changes` in one transaction. Ids in `sourceRecipeIds` that no longer exist are ignored. */
  readonly saveChanges: (changes: ShoppingChanges) => Promise<void>;
}
