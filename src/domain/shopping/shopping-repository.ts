import type { ShoppingItem } from './shopping-item';

export interface ShoppingChanges {
  readonly savedItems: readonly ShoppingItem[];
  readonly deletedItemIds: readonly string[];
}

export interface ShoppingRepository {
  readonly listItems: () => Promise<ShoppingItem[]>;
  /** Returns the title of each recipe that an item came from, by recipe id. */
  readonly listSourceTitles: () => Promise<Map<string, string>>;
  /** Applies `changes` in one transaction. Ids in `sourceRecipeIds` that no longer exist are ignored. */
  readonly saveChanges: (changes: ShoppingChanges) => Promise<void>;
}
