import type { RecipeContent } from '@domain/recipes/recipe-content';

/** A recipe from another app's file. `content` and `tagNames` are within `RECIPE_LIMITS`. */
export interface ForeignRecipe {
  readonly kind: 'recipe';
  readonly content: RecipeContent;
  readonly isFavourite: boolean;
  readonly tagNames: readonly string[];
  /** ISO 8601 in UTC, or null if the file does not say. */
  readonly createdAt: string | null;
  /** Encoded images in any format and size, the cover first. */
  readonly images: readonly Uint8Array[];
  /** Images that the file refers to, but that are missing or damaged. */
  readonly unreadableImageCount: number;
}

export interface SkippedRecipe {
  readonly kind: 'skipped';
  readonly title: string;
  readonly reason: 'unreadable' | 'tooLarge' | 'empty';
}

/** One lazy read for each recipe or entry, so that memory holds the images of one read at a time. */
export type ForeignLibrary = readonly (() => Promise<readonly (ForeignRecipe | SkippedRecipe)[]>)[];
