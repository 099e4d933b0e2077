import chunk from 'lodash/chunk';

import { listPhotos, type Recipe } from '@domain/recipes/recipe';
import { buildManifestRecipe } from '@domain/transfer/build-manifest';
import type { ImportPreview } from '@domain/transfer/import-preview';
import { listPhotoReferences, type PortableRecipe } from '@domain/transfer/manifest';
import type { NotebookRepository } from '@domain/transfer/notebook-repository';
import { getContentKey, getImportedTitle } from '@domain/transfer/recipe-identity';
import { BATCH_RECIPE_COUNT, type ProgressReporter } from '@domain/transfer/transfer-task';

import type { ImportSource } from './import-source';

/** For each title followed by a content key, the photo checksums of each stored recipe that has both. */
type RecipeIndex = Map<string, Set<number>[]>;

/** Returns the titles under which an earlier import may have stored `recipe`. */
function listPossibleTitles({ title }: PortableRecipe): string[] {
  return [title, getImportedTitle(title)];
}

function addToIndex(index: RecipeIndex, recipe: Recipe): void {
  const key = recipe.title + getContentKey(buildManifestRecipe(recipe, new Map()));
  const checksumSets = index.get(key) ?? [];
  checksumSets.push(new Set(listPhotos(recipe).map(({ crc32 }) => crc32)));
  index.set(key, checksumSets);
}

/** A stored recipe that lacks one of `photoChecksums` is not identical, because skipping `recipe` would lose a photo. */
function hasIdenticalRecipe(index: RecipeIndex, recipe: PortableRecipe, photoChecksums: readonly number[]): boolean {
  if (index.size === 0) return false;
  const contentKey = getContentKey(recipe);
  return listPossibleTitles(recipe).some((title) =>
    index.get(title + contentKey)?.some((checksums) => photoChecksums.every((crc32) => checksums.has(crc32))),
  );
}

/** Compares `source` with the notebook. Only the stored recipes that have a matching title are read. */
export async function buildPreview(
  notebookRepository: NotebookRepository,
  source: ImportSource,
  reportProgress: ProgressReporter,
): Promise<ImportPreview> {
  const storedTitles = await notebookRepository.listTitles();
  const possibleTitles = new Set(source.recipes.flatMap(listPossibleTitles));
  const candidateIds = storedTitles.filter(({ title }) => possibleTitles.has(title)).map(({ id }) => id);

  const index: RecipeIndex = new Map();
  const batches = chunk(candidateIds, BATCH_RECIPE_COUNT);
  for (const [batchIndex, batchIds] of batches.entries()) {
    await reportProgress(batchIndex / batches.length);
    for (const recipe of await notebookRepository.findRecipes(batchIds)) addToIndex(index, recipe);
  }

  const recipes = [];
  let damagedPhotoCount = 0;
  for (const recipe of source.recipes) {
    await reportProgress(1);
    const photos = listPhotoReferences(recipe).map(({ fileName }) => source.photosByFileName.get(fileName));
    const photoChecksums = photos.flatMap((photo) => photo?.crc32 ?? []);
    damagedPhotoCount += photos.filter((photo) => photo === undefined).length;
    recipes.push({ title: recipe.title, isIdentical: hasIdenticalRecipe(index, recipe, photoChecksums) });
  }

  return {
    kind: source.kind,
    exportedAt: source.exportedAt,
    recipes,
    skippedRecipes: source.skippedRecipes,
    damagedPhotoCount,
    shoppingItemCount: source.shoppingItems.length,
    existingRecipeCount: storedTitles.length,
  };
}
