import type { ErrorReporter } from '@application/errors/error-store';
import type { PhotoStorage } from '@application/photos/photo-storage';
import type { ArchiveWriter, ArchiveWriterFactory } from '@domain/backup/archive-ports';
import { buildManifestRecipe, indexTagNames } from '@domain/backup/conversion/build-manifest';
import type { ManifestHeader, WrittenRecipe } from '@domain/backup/manifest';
import type { NotebookRepository } from '@domain/backup/notebook-repository';
import { type ProgressReporter, scaleProgress } from '@domain/backup/transfer-task';
import type { FileWriter } from '@domain/device/file-storage';
import type { Photo } from '@domain/photos/photo';
import type { Sha256Hasher } from '@domain/photos/photo-ports';
import { listPhotos, type Recipe } from '@domain/recipes/recipe';
import type { Tag } from '@domain/tags/tag';

export interface ArchiveContent {
  readonly header: ManifestHeader;
  readonly recipes: readonly Recipe[];
  readonly tags: readonly Tag[];
}

export type FileWriterOpener = () => Promise<FileWriter>;

export interface WriteArchiveDependencies {
  readonly photoStorage: PhotoStorage;
  readonly createArchiveWriter: ArchiveWriterFactory;
  readonly computeSha256: Sha256Hasher;
  readonly notebookRepository: NotebookRepository;
  readonly reportError: ErrorReporter;
}

const PHOTOS_END_PROGRESS = 0.8;

/**
 * Writes `content` as a ZIP, and returns the titles of the recipes that have a missing or corrupt photo file.
 * It records the digest of each intact photo that has none. The caller deletes the file after a failure.
 */
export async function writeArchive(
  { photoStorage, createArchiveWriter, computeSha256, notebookRepository, reportError }: WriteArchiveDependencies,
  openWriter: FileWriterOpener,
  { header, recipes, tags }: ArchiveContent,
  reportProgress: ProgressReporter,
): Promise<string[]> {
  const photosByRecipe = new Map(recipes.map((recipe) => [recipe, listPhotos(recipe)]));
  const tagNamesById = indexTagNames(tags);
  const manifestRecipes: WrittenRecipe[] = [];
  const missingPhotoRecipeTitles: string[] = [];
  const digestsByFileName = new Map<string, string>();
  const newDigestsByFileName = new Map<string, string>();

  async function writeRecipe(writer: ArchiveWriter, recipe: Recipe, photos: readonly Photo[]): Promise<void> {
    for (const [photoIndex, photo] of photos.entries()) {
      const reportPhotoProgress = (): Promise<void> => reportRecipeProgress(photoIndex / photos.length);
      await reportPhotoProgress();
      const content = await photoStorage.readVerifiedPhoto(photo, reportPhotoProgress);
      if (content === null) continue;
      await writer.writePhoto(photo, content.bytes);
      digestsByFileName.set(photo.fileName, content.sha256);
      if (photo.sha256 === null) newDigestsByFileName.set(photo.fileName, content.sha256);
    }
    if (photos.some(({ fileName }) => !digestsByFileName.has(fileName))) missingPhotoRecipeTitles.push(recipe.title);
    await reportRecipeProgress(1);
    manifestRecipes.push(buildManifestRecipe(recipe, tagNamesById, digestsByFileName));
  }

  function reportRecipeProgress(recipeProgress: number): Promise<void> {
    return reportProgress((PHOTOS_END_PROGRESS * (manifestRecipes.length + recipeProgress)) / recipes.length);
  }

  // The user may edit or delete a recipe while its photos are still to be written.
  const releasePhotos = photoStorage.retainPhotos([...photosByRecipe.values()].flat());
  try {
    const fileWriter = await openWriter();
    try {
      const writer = createArchiveWriter(fileWriter, Date.parse(header.exportedAt), computeSha256);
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
  if (newDigestsByFileName.size > 0) await notebookRepository.savePhotoDigests(newDigestsByFileName).catch(reportError);
  return missingPhotoRecipeTitles;
}
