import type { Photo } from '@domain/photos/photo';
import type { ImportKind, SkippedRecipeSummary } from '@domain/transfer/import-preview';
import type { ManifestShoppingItem, ManifestTag, PortableRecipe } from '@domain/transfer/manifest';

export interface SourcePhoto {
  /** The CRC-32 that the stored photo will have, or null if the image is converted first. */
  readonly crc32: number | null;
  /** Creates a photo file. Rejects with `UnreadableFileError` or `UnreadableImageError` if the photo is damaged. */
  readonly storePhoto: () => Promise<Photo>;
}

/** The content of a file of any format, in the form that the preview and the commit take. */
export interface ImportSource {
  readonly kind: ImportKind;
  readonly exportedAt: string | null;
  readonly recipes: readonly PortableRecipe[];
  readonly skippedRecipes: readonly SkippedRecipeSummary[];
  readonly tags: readonly ManifestTag[];
  readonly shoppingItems: readonly ManifestShoppingItem[];
  /** The recipes' photos. One that is known to be damaged or missing has no entry. */
  readonly photosByFileName: ReadonlyMap<string, SourcePhoto>;
}

export function removePhotos(source: ImportSource, fileNames: ReadonlySet<string>): ImportSource {
  const remainingEntries = [...source.photosByFileName].filter(([fileName]) => !fileNames.has(fileName));
  return { ...source, photosByFileName: new Map(remainingEntries) };
}
