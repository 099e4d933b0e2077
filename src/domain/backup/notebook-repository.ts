import type { PlannedMeal } from '@domain/planning/planned-meal';
import type { Recipe } from '@domain/recipes/recipe';
import type { RecipeDeletion } from '@domain/recipes/recipe-identity';
import type { ShoppingItem } from '@domain/shopping/shopping-item';
import type { ShoppingProfile } from '@domain/shopping/shopping-profile';
import type { Tag } from '@domain/tags/tag';

import type { UnverifiedImport } from './import-journal';
import type { ImportMode, MergeFlags } from './import-preview';
import type { EntryIds, SerializedRecipe } from './manifest';
import type { NotebookIndex } from './notebook-index';
import type { ProgressReporter } from './transfer-task';

export interface NotebookSnapshot {
  /** In the order in which they were added. */
  readonly recipes: readonly SerializedRecipe[];
  readonly tags: readonly Tag[];
  readonly shoppingItems: readonly ShoppingItem[];
  readonly shoppingProfile: ShoppingProfile;
  readonly plannedMeals: readonly PlannedMeal[];
  readonly deletions: readonly RecipeDeletion[];
  readonly deletedEntryIds: EntryIds;
}

export interface RecipeUpdates {
  readonly updatedRecipes: readonly Recipe[];
  readonly deletedRecipeIds: readonly string[];
  /** The write rejects with `StalePreviewError` unless the stored recipes have these revisions. */
  readonly expectedRevisions: readonly Pick<Recipe, 'id' | 'revisionId'>[];
}

export interface TagUpdate {
  readonly id: string;
  /** Differs from the stored name at most in case. Null deletes the tag, unless a recipe has it. */
  readonly name: string | null;
}

export interface ImportedRecords extends Omit<NotebookSnapshot, 'recipes'>, RecipeUpdates {
  readonly recipes: readonly Recipe[];
  readonly tagUpdates: readonly TagUpdate[];
}

export interface NotebookImport extends ImportedRecords, Pick<MergeFlags, 'restoresItems' | 'restoresMeals'> {
  readonly mode: ImportMode;
  /** Whether the file is a backup of all that the notebook holds after the import. */
  readonly isBackedUp: boolean;
  /** Merge ignores them. */
  readonly hiddenTagNames: readonly string[];
  readonly unverifiedImport: UnverifiedImport;
}

/** Operations on the whole notebook. A rejection of `reportProgress` aborts the operation. */
export interface NotebookRepository {
  readonly readIndex: () => Promise<NotebookIndex>;
  readonly readEntryIds: () => Promise<EntryIds>;
  readonly readDeletedEntryIds: () => Promise<EntryIds>;
  readonly findRecipes: (recipeIds: readonly string[]) => Promise<Recipe[]>;
  readonly findSerializedRecipes: (recipeIds: readonly string[]) => Promise<SerializedRecipe[]>;
  readonly savePhotoDigests: (digestsByFileName: ReadonlyMap<string, string>) => Promise<void>;
  /** Writes `updates` in one transaction. */
  readonly updateRecipes: (updates: RecipeUpdates) => Promise<void>;
  /** Reads one consistent state. Other operations run between its batches. */
  readonly readSnapshot: (reportProgress: ProgressReporter) => Promise<NotebookSnapshot>;
  /**
   * Writes the records, and their `ImportJournal` entries, in one transaction.
   * A tag whose key is taken maps to the stored tag's id.
   * Replace first deletes everything but the drafts and the built-in tags.
   * Merge adds the shopping contributions and the meals that the notebook never had, and applies `deletedEntryIds`.
   * Returns the file names of the photos that Replace has deleted.
   */
  readonly importNotebook: (notebook: NotebookImport, reportProgress: ProgressReporter) => Promise<string[]>;
}
