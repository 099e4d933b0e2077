import type { SkippedRecipe } from './foreign-recipe';

/** A full backup, one shared recipe, or another app's file. */
export type ImportKind = 'full' | 'recipe' | 'foreign';

export type ImportMode = 'merge' | 'replace';

export type SkippedRecipeSummary = Pick<SkippedRecipe, 'title' | 'reason'>;

export interface ImportPreview {
  readonly kind: ImportKind;
  /** Null for another app's file. */
  readonly exportedAt: string | null;
  /** `isIdentical` is true if the notebook has a recipe with the same text, numbers and photos. */
  readonly recipes: readonly { readonly title: string; readonly isIdentical: boolean }[];
  readonly skippedRecipes: readonly SkippedRecipeSummary[];
  /** The photos that are known to be damaged or missing. An import leaves them out. */
  readonly damagedPhotoCount: number;
  readonly shoppingItemCount: number;
  /** The number of recipes in the notebook, all of which Replace deletes. */
  readonly existingRecipeCount: number;
}

export interface ImportChoice {
  /** `replace` is valid only for a full backup. */
  readonly mode: ImportMode;
  /** Indexes into `ImportPreview.recipes`. Replace ignores them and imports every recipe. */
  readonly recipeIndexes: readonly number[];
}

export interface ImportResult {
  readonly kind: ImportKind;
  readonly mode: ImportMode;
  /** The ids of the new recipes, in the file's order. */
  readonly recipeIds: readonly string[];
  readonly skippedRecipes: readonly SkippedRecipeSummary[];
  readonly lostPhotos: readonly { readonly recipeTitle: string; readonly photoCount: number }[];
}
