import type { Photo } from '@domain/photos/photo';
import type { Recipe } from '@domain/recipes/recipe';
import type { RecipeDeletion, RecipeIdentity } from '@domain/recipes/recipe-identity';

export type IndexedPhoto = Pick<Photo, 'fileName' | 'crc32' | 'sha256' | 'width' | 'height'>;

/** With the tags, these are the fields outside a revision that a Merge reads from the file. */
export const PERSONAL_FIELD_NAMES = [
  'isFavourite',
  'rating',
  'changeCounts',
  'cookingLog',
  'lastCookedAt',
  'stepLengths',
] as const;

export type PersonalFieldName = (typeof PERSONAL_FIELD_NAMES)[number];

export interface IndexedRecipe extends RecipeIdentity, Pick<Recipe, PersonalFieldName> {
  readonly id: string;
  readonly title: string;
  readonly source: string | null;
  readonly createdAt: string;
  readonly tags: readonly string[];
  /** The cover photos, then the photos of each step. */
  readonly photos: readonly IndexedPhoto[];
}

/** What a Merge needs to know of every recipe. It is read without the recipes' text. */
export interface NotebookIndex {
  readonly recipes: readonly IndexedRecipe[];
  readonly deletions: readonly RecipeDeletion[];
}
