import type { PlannedMeal } from '@domain/planning/planned-meal';
import type { RecipeContent } from '@domain/recipes/recipe-content';

import type { RoleGuess, SkippedRecipe } from './foreign-recipe';
import type { ManifestShoppingItem, PortableRecipe } from './manifest';
import type { IndexedRecipe } from './notebook-index';

/** A full backup, shared recipes, or another app's file. */
export type ImportKind = 'full' | 'recipe' | 'foreign';

export type ImportMode = 'merge' | 'replace';

export type SkippedRecipeSummary = Pick<SkippedRecipe, 'title' | 'reason'>;

/**
 * How a recipe of the file (remote) relates to its match in the notebook (local). `legacyImport` is another app's
 * recipe that release 1.0 imported: it has no hash, so an edit cannot be told from a change of the parser.
 */
export type MatchStatus = 'unchanged' | 'locallyChanged' | 'remotelyChanged' | 'conflict' | 'legacyImport';

/** Every resolution but `skip` is recorded, so that the remote revision is not asked about again. */
export type Resolution = 'update' | 'keepBoth' | 'keepLocal' | 'skip';

export function needsResolution(status: RecipeComparison['status']): boolean {
  return status === 'remotelyChanged' || status === 'conflict' || status === 'legacyImport';
}

export interface OriginPlan {
  /** The local recipe's origin after the merge, unless it becomes a copy. */
  readonly mergedOriginId: string;
  /** The side whose revision gets a new origin in "Keep both". */
  readonly copiedSide: 'local' | 'remote';
}

export interface MatchedComparison extends OriginPlan {
  readonly status: MatchStatus;
  readonly remoteRecipe: PortableRecipe;
  readonly localRecipe: IndexedRecipe;
  /** Null if both sides have the same revision. */
  readonly localContent: RecipeContent | null;
  /** The local photos that an update would delete. */
  readonly droppedPhotoCount: number;
  readonly hasRestorablePhotos: boolean;
}

interface UnmatchedComparison {
  readonly status: 'new' | 'locallyDeleted';
  readonly remoteRecipe: PortableRecipe;
  readonly localRecipe: null;
  /** True if the remote recipe has an edit that the deleted one lacked. */
  readonly hasUndeletedEdit: boolean;
}

export type RecipeComparison = MatchedComparison | UnmatchedComparison;

export interface RemoteDeletion {
  readonly localRecipe: IndexedRecipe;
  /** True if the local recipe has an edit that the deleted one lacked. */
  readonly hasUndeletedEdit: boolean;
}

export interface ImportPreview {
  readonly kind: ImportKind;
  /** Null for another app's file. */
  readonly exportedAt: string | null;
  /** In the file's order. */
  readonly recipes: readonly RecipeComparison[];
  readonly remoteDeletions: readonly RemoteDeletion[];
  readonly skippedRecipes: readonly SkippedRecipeSummary[];
  /** The photos that are known to be damaged or missing. An import leaves them out. */
  readonly damagedPhotoCount: number;
  readonly shoppingItemCount: number;
  readonly plannedMealCount: number;
  /** Whether the file has tombstones for something on the notebook's shopping list, and in its plan. */
  readonly hasDeletedItems: boolean;
  readonly hasDeletedMeals: boolean;
  /** The file's shopping items and meals that the notebook has tombstones for. */
  readonly restorableItems: readonly ManifestShoppingItem[];
  readonly restorableMeals: readonly PlannedMeal[];
  /** Whether a recipe of the file has a tag or a favourite mark that was removed from its match. */
  readonly hasRestorableTags: boolean;
  /** The number of recipes in the notebook, all of which Replace deletes. */
  readonly existingRecipeCount: number;
  /** Present if the file is one page without structured data. */
  readonly roleGuess?: RoleGuess;
}

/** What a Merge takes besides the recipes. */
export interface MergeFlags {
  readonly includesShoppingList?: boolean;
  readonly includesMealPlan?: boolean;
  /** These three undo the notebook's own removals. `restoresTags` also covers favourite marks. */
  readonly restoresItems?: boolean;
  readonly restoresMeals?: boolean;
  readonly restoresTags?: boolean;
}

/** Indexes refer to `ImportPreview.recipes`. Replace reads only `mode`, and imports the whole file. */
export interface ImportChoice extends MergeFlags {
  /** `replace` is valid only for a full backup. */
  readonly mode: ImportMode;
  /** The recipes to add. One that the notebook already has is added as a copy. */
  readonly recipeIndexes: readonly number[];
  /** Read for the recipes that need a resolution. The default is `skip`. */
  readonly resolutions?: ReadonlyMap<number, Resolution>;
  /** The local recipes of `ImportPreview.remoteDeletions` to delete. */
  readonly deletedRecipeIds?: readonly string[];
}

export interface ImportResult {
  readonly kind: ImportKind;
  readonly mode: ImportMode;
  /** The ids of the added recipes in the file's order, then those of the "Keep both" copies. */
  readonly recipeIds: readonly string[];
  /** The recipe that the notebook already had, if a shared recipe was added as its copy. */
  readonly earlierRecipeId: string | null;
  readonly updatedRecipeCount: number;
  /** The recipes that kept their text and gained photos or personal fields. */
  readonly supplementedRecipeCount: number;
  readonly deletedRecipeCount: number;
  readonly includesShoppingList: boolean;
  readonly includesMealPlan: boolean;
  readonly skippedRecipes: readonly SkippedRecipeSummary[];
  readonly lostPhotos: readonly { readonly recipeTitle: string; readonly photoCount: number }[];
}
