import memoize from 'lodash/memoize';
import uniqBy from 'lodash/uniqBy';

import type { ImportFileScope } from '@application/backup/temporary-files';
import type { PhotoStorage } from '@application/photos/photo-storage';
import type { SettingsStore } from '@application/settings/settings-store';
import type { TagStore } from '@application/tags/tag-store';
import type { HobnoteArchive, ImportFileReader } from '@domain/backup/archive-ports';
import { convertForeignRecipe } from '@domain/backup/conversion/convert-foreign-recipe';
import { type IdentifiedRecipe, readIdentifiedRecipes } from '@domain/backup/conversion/identity-text';
import { deduplicateOrigins, getForeignRecipeIdentity } from '@domain/backup/derived-identity';
import type { ForeignLibrary } from '@domain/backup/foreign-recipe';
import type { SkippedRecipeSummary } from '@domain/backup/import-preview';
import { NO_ENTRY_IDS, type PortableRecipe } from '@domain/backup/manifest';
import { assertTransferLimit } from '@domain/backup/transfer-limits';
import type { ProgressReporter, YieldControl } from '@domain/backup/transfer-task';
import { type Clock, getTimestamp } from '@domain/device/clock';
import type { FileReader, FileStorage } from '@domain/device/file-storage';
import { LimitExceededError, UnreadableFileError } from '@domain/errors/errors';
import type { Sha256Hasher } from '@domain/photos/photo-ports';
import { getNewCardStyle, rotateCardColor } from '@domain/recipes/card-style';
import type { RecipeLabels } from '@domain/recipes/content/recipe-labels';
import { RECIPE_LIMITS } from '@domain/recipes/recipe-limits';
import { DEFAULT_SHOPPING_PROFILE } from '@domain/shopping/shopping-profile';
import { type BuiltInTagNames, getStoredTagName, getTagKey } from '@domain/tags/tag';

import type { ImportContent, SourcePhoto } from './import-content';

export interface ReadSourceDependencies {
  readonly readImportFile: ImportFileReader;
  readonly computeSha256: Sha256Hasher;
  readonly fileStorage: FileStorage;
  readonly photoStorage: PhotoStorage;
  readonly settingsStore: SettingsStore;
  readonly clock: Clock;
  readonly tagStore: TagStore;
  readonly getRecipeLabels: () => RecipeLabels;
  /** The labels from which a recipe's identity derives, in every interface language. */
  readonly identityLabels: RecipeLabels;
  readonly getBuiltInTagNames: () => BuiltInTagNames;
}

/** The records that only a full backup has. */
const EMPTY_BACKUP_RECORDS = {
  tags: [],
  shoppingItems: [],
  shoppingProfile: DEFAULT_SHOPPING_PROFILE,
  plannedMeals: [],
  deletions: [],
  deletedEntryIds: NO_ENTRY_IDS,
};

function buildHobnoteSource(photoStorage: PhotoStorage, archive: HobnoteArchive): ImportContent {
  const photosByFileName = new Map<string, SourcePhoto>();
  archive.photosByFileName.forEach((photo, fileName) => {
    photosByFileName.set(fileName, {
      crc32: photo.crc32,
      width: photo.width,
      height: photo.height,
      async storePhoto() {
        const { bytes, sha256 } = await photo.readContent();
        return photoStorage.addPhotoBytes(bytes, { ...photo, sha256 });
      },
    });
  });
  return {
    ...EMPTY_BACKUP_RECORDS,
    ...archive.manifest,
    manifestByteCount: archive.manifestByteCount,
    skippedRecipes: [],
    photosByFileName,
  };
}

function createNoRecipesError(skippedRecipes: readonly SkippedRecipeSummary[]): Error {
  const reasons = new Set(skippedRecipes.map(({ reason }) => reason));
  const message = `The file has no readable recipe, and ${skippedRecipes.length} skipped ones`;
  if (reasons.has('tooLarge')) return new LimitExceededError(message);
  return new UnreadableFileError(message, { reason: reasons.has('unreadable') ? 'damaged' : 'unknownFormat' });
}

/** Reads `library` once. Each image goes to a temporary file, so that memory holds the images of one read at a time. */
export async function readForeignSource(
  dependencies: ReadSourceDependencies,
  library: ForeignLibrary,
  fileByteCount: number,
  fileScope: ImportFileScope,
  reportProgress: ProgressReporter,
): Promise<ImportContent> {
  const { fileStorage, photoStorage, settingsStore, clock, getRecipeLabels, computeSha256 } = dependencies;
  const resolveTagName = memoize((name: string) =>
    getStoredTagName(name, dependencies.tagStore.getState().tags, dependencies.getBuiltInTagNames()),
  );
  const { lastCardStyle } = settingsStore.getState().settings;
  const timestamp = getTimestamp(clock);
  const recipes: PortableRecipe[] = [];
  const skippedRecipes: SkippedRecipeSummary[] = [];
  const photosByFileName = new Map<string, SourcePhoto>();
  // An entry may be compressed twice, so the sizes in the archive's directory do not bound these totals.
  let imageByteCount = 0;
  let contentLength = 0;
  let roleGuess: ImportContent['roleGuess'];

  async function addImage(fileName: string, image: Uint8Array): Promise<void> {
    imageByteCount += image.length;
    assertTransferLimit('expansionByteCount', imageByteCount - fileByteCount);
    const file = fileScope.allocateFile();
    await fileStorage.writeFile(file, image);
    photosByFileName.set(fileName, {
      crc32: null,
      storePhoto: () => photoStorage.addImage(fileStorage.getFileUri(file)),
    });
  }

  async function addRecipe(recipe: IdentifiedRecipe): Promise<void> {
    contentLength += JSON.stringify([recipe.content, recipe.tagNames]).length;
    assertTransferLimit('manifestByteCount', contentLength);

    roleGuess = library.length === 1 && recipes.length === 0 ? recipe.roleGuess : undefined;
    const id = String(recipes.length);
    const images = recipe.images.slice(0, RECIPE_LIMITS.photoCount);
    // A reference without an image is reported as a lost photo.
    const referenceCount = recipe.images.length + recipe.unreadableImageCount;
    const photos = Array.from({ length: referenceCount }, (_, index) => ({ fileName: `${id}/${index}` }));
    for (const [index, { fileName }] of photos.entries()) {
      const image = images[index];
      if (image !== undefined) await addImage(fileName, image);
    }
    // The colours vary, so that a library's cards without a photo are distinguishable.
    const firstCardStyle = getNewCardStyle(lastCardStyle, (recipes[0] ?? recipe.content).title);
    const cardStyle = rotateCardColor(firstCardStyle, recipes.length);
    const identity = getForeignRecipeIdentity(
      recipe,
      await computeSha256(new TextEncoder().encode(recipe.identityText)),
    );
    const tagNames = uniqBy(recipe.tagNames.map(resolveTagName), getTagKey);
    recipes.push(convertForeignRecipe({ ...recipe, tagNames }, { id, identity, photos, cardStyle, timestamp }));
  }

  for (const [readIndex, readRecipes] of library.entries()) {
    for (const recipe of await readIdentifiedRecipes(readRecipes, getRecipeLabels(), dependencies.identityLabels)) {
      assertTransferLimit('recipeCount', recipes.length + skippedRecipes.length + 1);
      if (recipe.kind === 'recipe') await addRecipe(recipe);
      else skippedRecipes.push({ title: recipe.title, reason: recipe.reason });
      await reportProgress(readIndex / library.length);
    }
  }
  if (recipes.length === 0) throw createNoRecipesError(skippedRecipes);
  return {
    kind: 'foreign',
    exportedAt: null,
    manifestByteCount: null,
    recipes,
    skippedRecipes,
    ...EMPTY_BACKUP_RECORDS,
    photosByFileName,
    roleGuess,
  };
}

/** Reads the recipes of a file in any known format. The result's photos need `reader` and `fileScope` to be open. */
export async function readImportContent(
  dependencies: ReadSourceDependencies,
  reader: FileReader,
  fileName: string,
  fileScope: ImportFileScope,
  yieldControl: YieldControl,
  reportProgress: ProgressReporter,
): Promise<ImportContent> {
  const file = await dependencies.readImportFile(reader, dependencies.computeSha256, yieldControl, fileName);
  const source =
    file.format === 'hobnote'
      ? buildHobnoteSource(dependencies.photoStorage, file)
      : await readForeignSource(dependencies, file.library, reader.byteCount, fileScope, reportProgress);
  return { ...source, recipes: deduplicateOrigins(source.recipes) };
}
