import sumBy from 'lodash/sumBy';
import uniq from 'lodash/uniq';

import type { TagStore } from '@application/tags/tag-store';
import { buildManifestRecipe, indexTagNames } from '@domain/backup/conversion/build-manifest';
import { NotebookFullError } from '@domain/backup/import-errors';
import type { ImportMode } from '@domain/backup/import-preview';
import { listPhotoReferences } from '@domain/backup/manifest';
import { encodeJsonText } from '@domain/backup/measure-json';
import type { NotebookRepository, NotebookUsage } from '@domain/backup/notebook-repository';
import { TRANSFER_LIMITS } from '@domain/backup/transfer-limits';
import { processInBatches, type ProgressReporter } from '@domain/backup/transfer-task';
import { getTagKey } from '@domain/tags/tag';

import { type ImportContent, listTagNames } from './import-content';

export interface CapacityDependencies {
  readonly notebookRepository: NotebookRepository;
  readonly tagStore: TagStore;
}

/** A manifest is usually under half the size of its database, which also holds ids, indexes and the search text. */
const MAX_MANIFEST_TO_DATABASE_RATIO = 2;

/** Writing the default of every absent field makes a manifest less than three times as large. */
const MAX_MANIFEST_GROWTH_RATIO = 4;

const EMPTY_USAGE: NotebookUsage = { recipeCount: 0, photoCount: 0, databaseByteCount: 0 };

function assertNotebookLimit(limitName: keyof typeof TRANSFER_LIMITS, value: number): void {
  const limit = TRANSFER_LIMITS[limitName];
  if (value > limit)
    throw new NotebookFullError(`${limitName} after the import is ${value}, expected at most ${limit}`);
}

async function measureRecipes<Item>(
  recipes: readonly Item[],
  reportProgress: ProgressReporter,
  getRecord: (recipe: Item) => object,
): Promise<number> {
  let byteCount = 0;
  await processInBatches(recipes, reportProgress, (batch) => {
    byteCount += encodeJsonText(JSON.stringify(batch.map(getRecord))).countedByteCount;
  });
  return byteCount;
}

/** Rejects with `NotebookFullError` if the notebook could not be backed up after the import of `source`. */
export async function assertNotebookCapacity(
  { notebookRepository, tagStore }: CapacityDependencies,
  source: ImportContent,
  mode: ImportMode,
  reportProgress: ProgressReporter,
): Promise<void> {
  const isMerge = mode === 'merge';
  const keptUsage = isMerge ? await notebookRepository.readUsage() : EMPTY_USAGE;
  const keptTags = tagStore.getState().tags.filter(({ builtIn }) => isMerge || builtIn);
  const tagNames = uniq([...keptTags.map(({ name }) => name), ...listTagNames(source)]);
  const photoCount = keptUsage.photoCount + sumBy(source.recipes, (recipe) => listPhotoReferences(recipe).length);
  assertNotebookLimit('recipeCount', keptUsage.recipeCount + source.recipes.length);
  assertNotebookLimit('tagCount', new Set(tagNames.map(getTagKey)).size);
  // The manifest takes one more entry.
  assertNotebookLimit('entryCount', photoCount + 1);

  const limitName = isMerge ? 'mergedRecipeByteCount' : 'manifestByteCount';
  // Measuring many recipes takes seconds, so each side is measured only when the total may be near the limit.
  const minFreeByteCount = TRANSFER_LIMITS[limitName] - keptUsage.databaseByteCount * MAX_MANIFEST_TO_DATABASE_RATIO;
  if ((source.manifestByteCount ?? Infinity) * MAX_MANIFEST_GROWTH_RATIO <= minFreeByteCount) return;
  const addedByteCount = await measureRecipes(source.recipes, reportProgress, (recipe) => recipe);
  assertNotebookLimit(limitName, addedByteCount);
  if (addedByteCount <= minFreeByteCount) return;

  const { recipes, tags } = await notebookRepository.readSnapshot(reportProgress);
  const tagNamesById = indexTagNames(tags);
  const storedByteCount = await measureRecipes(recipes, reportProgress, (recipe) =>
    buildManifestRecipe(recipe, tagNamesById),
  );
  assertNotebookLimit(limitName, addedByteCount + storedByteCount);
}
