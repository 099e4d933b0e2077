import type { Tag } from '@domain/tags/tag';

import type { CardStyle } from './card-style';
import type { CookingHistory } from './cooking-log';
import type { Recipe } from './recipe';

/** What a card in the grid shows. */
export interface RecipeSummary extends CardStyle {
  readonly id: string;
  readonly title: string;
  readonly totalMinutes: number | null;
  readonly isFavourite: boolean;
  readonly coverFileName: string | null;
}

/** The fields that change outside the editor. */
export type RecipePatch = Partial<Pick<Recipe, 'isFavourite' | 'rating' | 'cardColor' | 'cardPattern'>>;

export interface SaveOptions {
  /** For a change from outside the editor, which does not include the draft's changes. */
  readonly keepsDraft?: boolean;
}

export interface RecipeRepository {
  readonly findRecipe: (recipeId: string) => Promise<Recipe | null>;
  /** Returns the recipes that exist, in the order of `recipeIds`. */
  readonly findRecipes: (recipeIds: readonly string[]) => Promise<Recipe[]>;
  /**
   * Inserts or replaces `recipe`, inserts `newTags` and deletes the recipe's draft, in one transaction. A stored tag
   * replaces a new one of the same name, and unknown ids in `tagIds` are ignored.
   */
  readonly saveRecipe: (recipe: Recipe, newTags?: readonly Tag[], options?: SaveOptions) => Promise<void>;
  /** Applies `patch` to each recipe, in one transaction. */
  readonly patchRecipes: (recipeIds: readonly string[], patch: RecipePatch) => Promise<void>;
  /** Returns those of `recipeIds` that belong to favourites. */
  readonly findFavouriteIds: (recipeIds: readonly string[]) => Promise<string[]>;
  /** Stores what `getHistory` returns for the stored history, in one transaction. Ignores an unknown `recipeId`. */
  readonly updateCookingHistory: (
    recipeId: string,
    getHistory: (history: CookingHistory) => CookingHistory,
  ) => Promise<void>;
  /**
   * Deletes the recipes with their drafts, timers, cooking progress and shopping links, in one transaction.
   * Returns the names of their photo files, which it does not delete.
   */
  readonly deleteRecipes: (recipeIds: readonly string[]) => Promise<string[]>;
  /** Returns those of `fileNames` that no recipe refers to. */
  readonly findUnreferencedFileNames: (fileNames: readonly string[]) => Promise<string[]>;
}
