import type { PhotoStorage } from '@application/photos/photo-storage';
import type { SettingsStore } from '@application/settings/settings-store';
import { type Clock, getTimestamp } from '@domain/device/clock';
import type { FileReader, FileStorage } from '@domain/device/file-storage';
import { LimitExceededError, UnreadableFileError } from '@domain/errors/errors';
import { rotateCardColor } from '@domain/recipes/card-style';
import { RECIPE_LIMITS } from '@domain/recipes/recipe-limits';
import type { HobnoteArchive, ImportFileReader } from '@domain/transfer/archive-ports';
import { convertForeignRecipe } from '@domain/transfer/convert-foreign-recipe';
import type { ForeignLibrary, ForeignRecipe } from '@domain/transfer/foreign-recipe';
import type { SkippedRecipeSummary } from '@domain/transfer/import-preview';
import type { PortableRecipe } from '@domain/transfer/manifest';
import { assertTransferLimit } from '@domain/transfer/transfer-limits';
import type { ProgressReporter, YieldControl } from '@domain/transfer/transfer-task';

import type { ImportSource, SourcePhoto } from './import-source';
import type { TemporaryFiles } from './temporary-files';

export interface ReadSourceDependencies {
  readonly readImportFile: ImportFileReader;
  readonly fileStorage: FileStorage;
  readonly temporaryFiles: TemporaryFiles;
  readonly photoStorage: PhotoStorage;
  readonly settingsStore: SettingsStore;
  readonly clock: Clock;
}

function buildHobnoteSource(photoStorage: PhotoStorage, archive: HobnoteArchive): ImportSource {
  const photosByFileName = new Map<string, SourcePhoto>();
  archive.photosByFileName.forEach((photo, fileName) => {
    photosByFileName.set(fileName, {
      crc32: photo.crc32,
      storePhoto: async () => photoStorage.addPhotoBytes(await photo.readBytes(), photo),
    });
  });
  return { tags: [], shoppingItems: [], ...archive.manifest, skippedRecipes: [], photosByFileName };
}

function createNoRecipesError(skippedRecipes: readonly SkippedRecipeSummary[]): Error {
  const reasons = new Set(skippedRecipes.map(({ reason }) => reason));
  const message = `The file has no readable recipe, and ${skippedRecipes.length} skipped ones`;
  if (reasons.has('tooLarge')) return new LimitExceededError(message);
  return new UnreadableFileError(message, { reason: reasons.has('unreadable') ? 'damaged' : 'unknownFormat' });
}

/** Reads `library` once. Each image goes to a temporary file, so that memory holds the images of one read at a time. */
async function readForeignSource(
  { fileStorage, temporaryFiles, photoStorage, settingsStore, clock }: ReadSourceDependencies,
  library: ForeignLibrary,
  fileByteCount: number,
  reportProgress: ProgressReporter,
): Promise<ImportSource> {
  const { lastCardStyle } = settingsStore.getState().settings;
  const timestamp = getTimestamp(clock);
  const recipes: PortableRecipe[] = [];
  const skippedRecipes: SkippedRecipeSummary[] = [];
  const photosByFileName = new Map<string, SourcePhoto>();
  // An entry may be compressed twice, so the sizes in the archive's directory do not bound these totals.
  let imageByteCount = 0;
  let contentLength = 0;

  async function addImage(fileName: string, image: Uint8Array): Promise<void> {
    imageByteCount += image.length;
    assertTransferLimit('expansionByteCount', imageByteCount - fileByteCount);
    const file = temporaryFiles.allocateImportFile();
    await fileStorage.writeFile(file, image);
    photosByFileName.set(fileName, {
      crc32: null,
      storePhoto: () => photoStorage.addImage(fileStorage.getFileUri(file)),
    });
  }

  async function addRecipe(recipe: ForeignRecipe): Promise<void> {
    contentLength += JSON.stringify([recipe.content, recipe.tagNames]).length;
    assertTransferLimit('manifestByteCount', contentLength);
    assertTransferLimit('recipeCount', recipes.length + 1);

    const id = String(recipes.length);
    const images = recipe.images.slice(0, RECIPE_LIMITS.photoCount);
    // A reference without an image is reported as a lost photo.
    const referenceCount = recipe.images.length + recipe.unreadableImageCount;
    const coverPhotos = Array.from({ length: referenceCount }, (_, index) => ({ fileName: `${id}/${index}` }));
    for (const [index, { fileName }] of coverPhotos.entries()) {
      const image = images[index];
      if (image !== undefined) await addImage(fileName, image);
    }
    // The colours vary, so that a library's cards without a photo are distinguishable.
    const cardStyle = rotateCardColor(lastCardStyle, recipes.length);
    recipes.push(convertForeignRecipe(recipe, { id, coverPhotos, cardStyle, timestamp }));
  }

  for (const [readIndex, readRecipes] of library.entries()) {
    for (const recipe of await readRecipes()) {
      if (recipe.kind === 'recipe') await addRecipe(recipe);
      else skippedRecipes.push({ title: recipe.title, reason: recipe.reason });
      await reportProgress(readIndex / library.length);
    }
  }
  if (recipes.length === 0) throw createNoRecipesError(skippedRecipes);
  return { kind: 'foreign', exportedAt: null, recipes, skippedRecipes, tags: [], shoppingItems: [], photosByFileName };
}

/** Reads the recipes of a file in any known format. The result's photos read from `reader` until it is closed. */
export async function readImportSource(
  dependencies: ReadSourceDependencies,
  reader: FileReader,
  yieldControl: YieldControl,
  reportProgress: ProgressReporter,
): Promise<ImportSource> {
  const file = await dependencies.readImportFile(reader, yieldControl);
  return file.format === 'hobnote'
    ? buildHobnoteSource(dependencies.photoStorage, file)
    : readForeignSource(dependencies, file.library, reader.byteCount, reportProgress);
}
