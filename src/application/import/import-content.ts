import type { ForeignRecipe } from '@domain/backup/foreign-recipe';
import type { ImportKind, SkippedRecipeSummary } from '@domain/backup/import-preview';
import type { EntryIds, ManifestShoppingItem, ManifestTag, PortableRecipe } from '@domain/backup/manifest';
import type { RemotePhoto } from '@domain/backup/merge/merge-sides';
import { UnreadableFileError, UnreadableImageError } from '@domain/errors/errors';
import type { Photo } from '@domain/photos/photo';
import type { PlannedMeal } from '@domain/planning/planned-meal';
import type { RecipeDeletion } from '@domain/recipes/recipe-identity';
import type { ShoppingProfile } from '@domain/shopping/shopping-profile';

export interface SourcePhoto extends RemotePhoto {
  /** Creates a photo file. Rejects with `UnreadableFileError` or `UnreadableImageError` if the photo is damaged. */
  readonly storePhoto: () => Promise<Photo>;
}

/** The content of a file of any format, in the form that the preview and the commit take. */
export interface ImportContent extends Pick<ForeignRecipe, 'roleGuess'> {
  readonly kind: ImportKind;
  readonly exportedAt: string | null;
  /** Null for another app's file. */
  readonly manifestByteCount: number | null;
  readonly recipes: readonly PortableRecipe[];
  readonly skippedRecipes: readonly SkippedRecipeSummary[];
  readonly tags: readonly ManifestTag[];
  readonly shoppingItems: readonly ManifestShoppingItem[];
  readonly shoppingProfile: ShoppingProfile;
  readonly plannedMeals: readonly PlannedMeal[];
  readonly deletions: readonly RecipeDeletion[];
  readonly deletedEntryIds: EntryIds;
  /** The recipes' photos. One that is known to be damaged or missing has no entry. */
  readonly photosByFileName: ReadonlyMap<string, SourcePhoto>;
}

export function removePhotos(source: ImportContent, fileNames: ReadonlySet<string>): ImportContent {
  const remainingEntries = [...source.photosByFileName].filter(([fileName]) => !fileNames.has(fileName));
  return { ...source, photosByFileName: new Map(remainingEntries) };
}

/** Returns the new photo, or null if `sourcePhoto` is damaged. */
export function storeIntactPhoto(sourcePhoto: SourcePhoto): Promise<Photo | null> {
  return sourcePhoto.storePhoto().catch((error: unknown) => {
    if (error instanceof UnreadableFileError || error instanceof UnreadableImageError) return null;
    throw error;
  });
}

/** Returns the names of the listed tags and of the recipes' tags, with repetitions. */
export function listTagNames(source: ImportContent): string[] {
  return [...source.tags.map(({ name }) => name), ...source.recipes.flatMap(({ tags }) => tags)];
}
