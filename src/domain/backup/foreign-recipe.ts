import type { DocumentLine } from '@domain/parsing/document/lines/text-line';
import type { RecipeLabels } from '@domain/recipes/content/recipe-labels';
import type { RecipeContent } from '@domain/recipes/recipe-content';

/** The identity of an imported recipe in the app that exported it. Both fields are null if there is none. */
export interface ForeignIdentity {
  /** The name of the other app's format, such as "paprika". */
  readonly foreignFormat: string | null;
  readonly foreignId: string | null;
}

export const NO_FOREIGN_IDENTITY: ForeignIdentity = { foreignFormat: null, foreignId: null };

/** The roles that were guessed for the lines of a page without structured data. */
export interface RoleGuess {
  readonly lines: readonly DocumentLine[];
  /** True if the cook should see `lines` before the import. */
  readonly isWeak: boolean;
}

/** A recipe from another app's file. Its fields are within `RECIPE_LIMITS`. */
export interface ForeignRecipe extends ForeignIdentity {
  readonly kind: 'recipe';
  readonly content: RecipeContent;
  readonly isFavourite: boolean;
  readonly rating: number | null;
  readonly tagNames: readonly string[];
  /** ISO 8601 in UTC, or null if the file does not say. */
  readonly createdAt: string | null;
  /** Encoded images in any format and size, the cover first. */
  readonly images: readonly Uint8Array[];
  /** For each of `images`, the index of its step among all steps. An image without such a step is a cover. */
  readonly imageStepIndexes?: readonly (number | null)[];
  /** Images that the file refers to, but that are missing or damaged. */
  readonly unreadableImageCount: number;
  readonly roleGuess?: RoleGuess & {
    /** Returns the recipe again, from `lines` with the roles that the cook has chosen. */
    readonly applyRoles: (lines: readonly DocumentLine[]) => ForeignLibrary;
  };
}

export interface SkippedRecipe {
  readonly kind: 'skipped';
  readonly title: string;
  readonly reason: 'unreadable' | 'tooLarge' | 'empty' | 'noRecipe' | 'notUtf8';
}

/** One lazy read for each recipe or entry, so that memory holds the images of one read at a time. */
export type ForeignLibrary = readonly ((labels: RecipeLabels) => Promise<readonly (ForeignRecipe | SkippedRecipe)[]>)[];
