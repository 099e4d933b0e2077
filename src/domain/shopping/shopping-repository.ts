import type { ShoppingItem } from './shopping-item';
import type { ShoppingProfile } from './shopping-profile';

export interface ShoppingChanges {
  readonly savedItems: readonly ShoppingItem[];
  /** Stored items that have changed, but not in their contributions. */
  readonly toggledItems?: readonly ShoppingItem[];
  readonly deletedItemIds: readonly string[];
  /** Absent if it has not changed. */
  readonly profile?: ShoppingProfile;
}

export interface ShoppingRepository {
  readonly listItems: () => Promise<ShoppingItem[]>;
  readonly readProfile: () => Promise<ShoppingProfile>;
  /** Returns the titles of the recipes that the stored items refer to, by recipe id. */
  readonly listSourceTitles: () => Promise<Map<string, string>>;
  /** Applies `changes` in one transaction. A `recipeId` that no longer exists is stored as null. */
  readonly saveChanges: (changes: ShoppingChanges) => Promise<void>;
}
