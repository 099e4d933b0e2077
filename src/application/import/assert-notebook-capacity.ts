import sumBy from 'lodash/sumBy';
import uniq from 'lodash/uniq';

import type { TagStore } from '@application/tags/tag-store';
import { NotebookFullError } from '@domain/backup/import-errors';
import type { ImportMode } from '@domain/backup/import-preview';
import { listPhotoReferences } from '@domain/backup/manifest';
import { encodeJsonText } from '@domain/backup/measure-json';
import type { IndexedRecipe } from '@domain/backup/notebook-index';
import type { NotebookRepository } from '@domain/backup/notebook-repository';
import { TRANSFER_LIMITS } from '@domain/backup/transfer-limits';
import { processInBatches, type ProgressReporter } from '@domain/backup/transfer-task';
import { getTagKey } from '@domain/tags/tag';

import { type ImportContent, listTagNames } from './import-content';

export interface CapacityDependencies {
  readonly notebookRepository: NotebookRepository;
  readonly tagStore: TagStore;
}

/** Writing the default of every absent field makes a manifest less than three times as large. */
const MAX_MANIFEST_GROWTH_RATIO = 4;

function assertNotebookLimit(limitName: keyof typeof TRANSFER_LIMITS, value: number): void {
  const limit = TRANSFER_LIMITS[limitName];
  if (value > limit)
    throw new NotebookFullError(`${limitName} after the import is ${value}, expected at most ${limit}`);
}

async function measureRecipes<Item>(
  recipes: readonly Item[],
  reportProgress: ProgressReporter,
  serializeBatch: (batch: Item[]) => string | Promise<string>,
): Promise<number> {
  let byteCount = 0;
  await processInBatches(recipes, reportProgress, async (batch) => {
    byteCount += encodeJsonText(await serializeBatch(batch)).countedByteCount;
  });
  return byteCount;
}

/** Rejects with `NotebookFullError` if a notebook of `keptRecipes` and `source` could not be backed up. */
export async function assertNotebookCapacity(
  { notebookRepository, tagStore }: CapacityDependencies,
  keptRecipes: readonly IndexedRecipe[],
  source: ImportContent,
  mode: ImportMode,
  reportProgress: ProgressReporter,
): Promise<void> {
  const isMerge = mode === 'merge';
  const keptTags = tagStore.getState().tags.filter(({ builtIn }) => isMerge || builtIn);
  const tagNames = uniq([...keptTags.map(({ name }) => name), ...listTagNames(source)]);
  const keptPhotoCount = sumBy(keptRecipes, ({ photos }) => photos.length);
  const addedPhotoCount = sumBy(source.recipes, (recipe) => listPhotoReferences(recipe).length);
  assertNotebookLimit('recipeCount', keptRecipes.length + source.recipes.length);
  assertNotebookLimit('tagCount', new Set(tagNames.map(getTagKey)).size);
  // The manifest takes one more entry.
  assertNotebookLimit('entryCount', keptPhotoCount + addedPhotoCount + 1);

  const limitName = isMerge ? 'mergedRecipeByteCount' : 'manifestByteCount';
  const keptByteCount = await measureRecipes(keptRecipes, reportProgress, async (batch) => {
    const recipes = await notebookRepository.findSerializedRecipes(batch.map(({ id }) => id));
    return recipes.map(({ json }) => json).join();
  });
  const maxAddedByteCount = (source.manifestByteCount ?? Infinity) * MAX_MANIFEST_GROWTH_RATIO;
  if (keptByteCount + maxAddedByteCount <= TRANSFER_LIMITS[limitName]) return;
  const addedByteCount = await measureRecipes(source.recipes, reportProgress, JSON.stringify);
  assertNotebookLimit(limitName, keptByteCount + addedByteCount);
}
