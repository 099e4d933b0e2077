import type { Photo } from '@domain/photos/photo';
import type { ChangeCounts } from '@domain/recipes/change-counts';
import type { RecipeDeletion, RecipeIdentity } from '@domain/recipes/recipe-identity';

export type IndexedPhoto = Pick<Photo, 'fileName' | 'crc32' | 'width' | 'height'>;

export interface IndexedRecipe extends RecipeIdentity {
  readonly id: string;
  readonly title: string;
  readonly source: string | null;
  readonly createdAt: string;
  readonly changeCounts: ChangeCounts;
  /** The cover photos, then the photos of each step. */
  readonly photos: readonly IndexedPhoto[];
}

/** What a Merge needs to know of every recipe. It is read without the recipes' text. */
export interface NotebookIndex {
  readonly recipes: readonly IndexedRecipe[];
  readonly deletions: readonly RecipeDeletion[];
}
