import type { Recipe } from '@domain/recipes/recipe';
import type { ShoppingItem } from '@domain/shopping/shopping-item';
import type { Tag } from '@domain/tags/tag';

import type { ImportMode } from './import-preview';
import type { ProgressReporter } from './transfer-task';

export interface NotebookSnapshot {
  /** In the order in which they were added. */
  readonly recipes: readonly Recipe[];
  readonly tags: readonly Tag[];
  readonly shoppingItems: readonly ShoppingItem[];
}

export interface NotebookImport extends NotebookSnapshot {
  readonly mode: ImportMode;
}

/** Operations on the whole notebook. A rejection of `reportProgress` aborts the operation. */
export interface NotebookRepository {
  readonly listTitles: () => Promise<Pick<Recipe, 'id' | 'title'>[]>;
  readonly findRecipes: (recipeIds: readonly string[]) => Promise<Recipe[]>;
  /** Reads one consistent state. */
  readonly readSnapshot: (reportProgress: ProgressReporter) => Promise<NotebookSnapshot>;
  /**
   * Inserts the records in one transaction. A tag whose key is taken maps to the stored tag's id.
   * Replace first deletes everything but the drafts and the built-in tags.
   * Returns the file names of the deleted recipes' photos.
   */
  readonly importNotebook: (notebook: NotebookImport, reportProgress: ProgressReporter) => Promise<string[]>;
}
