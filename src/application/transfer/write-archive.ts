import type { PhotoStorage } from '@application/photos/photo-storage';
import type { FileStorage, StoredFile } from '@domain/device/file-storage';
import type { Photo } from '@domain/photos/photo';
import { listPhotos, type Recipe } from '@domain/recipes/recipe';
import type { Tag } from '@domain/tags/tag';
import type { ArchiveWriter, ArchiveWriterFactory } from '@domain/transfer/archive-ports';
import { buildManifestRecipe, indexTagNames } from '@domain/transfer/build-manifest';
import type { ManifestHeader, ManifestRecipe } from '@domain/transfer/manifest';
import { type ProgressReporter, scaleProgress } from '@domain/transfer/transfer-task';

export interface ArchiveContent {
  readonly header: ManifestHeader;
  readonly recipes: readonly Recipe[];
  readonly tags: readonly Tag[];
}

export interface WriteArchiveDependencies {
  readonly fileStorage: FileStorage;
  readonly photoStorage: PhotoStorage;
  readonly createArchiveWriter: ArchiveWriterFactory;
}

const PHOTOS_END_PROGRESS = 0.8;

/**
 * Writes `content` to `file`, and returns the titles of the recipes that have a missing or unreadable photo file.
 * The caller deletes `file` after a failure.
 */
export async function writeArchive(
  { fileStorage, photoStorage, createArchiveWriter }: WriteArchiveDependencies,
  file: StoredFile,
  { header, recipes, tags }: ArchiveContent,
  reportProgress: ProgressReporter,
): Promise<string[]> {
  const photosByRecipe = new Map(recipes.map((recipe) => [recipe, listPhotos(recipe)]));
  const tagNamesById = indexTagNames(tags);
  const manifestRecipes: ManifestRecipe[] = [];
  const missingPhotoRecipeTitles: string[] = [];

  async function writeRecipe(writer: ArchiveWriter, recipe: Recipe, photos: readonly Photo[]): Promise<void> {
    const missingPhotos: Photo[] = [];
    for (const [photoIndex, photo] of photos.entries()) {
      await reportRecipeProgress(photoIndex / photos.length);
      // One unreadable file must not prevent every backup. It is reported like a missing one.
      const bytes = await photoStorage.readPhoto(photo.fileName).catch(() => null);
      // A file of another size is no longer the photo whose CRC-32 is recorded.
      if (bytes?.length === photo.byteCount) await writer.writePhoto(photo, bytes);
      else missingPhotos.push(photo);
    }
    if (missingPhotos.length > 0) missingPhotoRecipeTitles.push(recipe.title);
    await reportRecipeProgress(1);
    manifestRecipes.push(buildManifestRecipe(recipe, tagNamesById, missingPhotos));
  }

  function reportRecipeProgress(recipeProgress: number): Promise<void> {
    return reportProgress((PHOTOS_END_PROGRESS * (manifestRecipes.length + recipeProgress)) / recipes.length);
  }

  // The user may edit or delete a recipe while its photos are still to be written.
  const releasePhotos = photoStorage.retainPhotos([...photosByRecipe.values()].flat());
  try {
    const fileWriter = await fileStorage.openWriter(file);
    try {
      const writer = createArchiveWriter(fileWriter, Date.parse(header.exportedAt));
      for (const [recipe, photos] of photosByRecipe) await writeRecipe(writer, recipe, photos);
      // The manifest comes last, because it lists only the photos that were found.
      const manifest = { ...header, recipes: manifestRecipes };
      await writer.finishArchive(manifest, scaleProgress(reportProgress, PHOTOS_END_PROGRESS, 1));
    } finally {
      await fileWriter.close();
    }
  } finally {
    releasePhotos();
  }
  return missingPhotoRecipeTitles;
}
