import difference from 'lodash/difference';
import differenceBy from 'lodash/differenceBy';

import { readRecipesById } from '@application/notebook/read-recipes-by-id';
import type { PhotoStorage } from '@application/photos/photo-storage';
import { StalePreviewError } from '@domain/backup/import-errors';
import type { ImportChoice, ImportPreview, RecipeComparison } from '@domain/backup/import-preview';
import { overrideLocalRemovals } from '@domain/backup/merge/merge-counted-fields';
import {
  getResolution,
  listAdditions,
  type RecipeAddition,
  type RecipeMerge,
} from '@domain/backup/merge/recipe-changes';
import type { IndexedRecipe } from '@domain/backup/notebook-index';
import type { NotebookRepository } from '@domain/backup/notebook-repository';
import { type ProgressReporter, scaleProgress } from '@domain/backup/transfer-task';
import type { IdGenerator } from '@domain/ids/id-generator';
import { listPhotos } from '@domain/recipes/recipe';

/** What an import does to the recipes. */
export interface ImportPlan {
  readonly additions: readonly RecipeAddition[];
  readonly merges: readonly RecipeMerge[];
  readonly deletedRecipes: readonly IndexedRecipe[];
  /** The stored recipes that stay in the notebook. */
  readonly keptRecipes: readonly IndexedRecipe[];
}

interface Dependencies {
  readonly notebookRepository: NotebookRepository;
  readonly photoStorage: PhotoStorage;
  readonly generateId: IdGenerator;
}

const RECIPES_END_PROGRESS = 0.3;

async function listMerges(
  { notebookRepository, photoStorage }: Dependencies,
  comparisons: readonly RecipeComparison[],
  choice: ImportChoice,
  reportProgress: ProgressReporter,
): Promise<RecipeMerge[]> {
  const copiedIndexes = new Set(choice.recipeIndexes);
  const matches = comparisons.flatMap((comparison, index) =>
    comparison.localRecipe === null || copiedIndexes.has(index)
      ? []
      : { ...comparison, resolution: getResolution(choice, comparison, index) },
  );
  const recipeIds = matches.map(({ localRecipe }) => localRecipe.id);
  const recipesById = await readRecipesById(
    notebookRepository,
    recipeIds,
    scaleProgress(reportProgress, 0, RECIPES_END_PROGRESS),
  );

  const merges: RecipeMerge[] = [];
  const reportPhotoProgress = scaleProgress(reportProgress, RECIPES_END_PROGRESS, 1);
  for (const match of matches) {
    const localRecipe = recipesById.get(match.localRecipe.id);
    if (localRecipe?.revisionId !== match.localRecipe.revisionId) throw new StalePreviewError(match.localRecipe.id);
    const photos = listPhotos(localRecipe);
    const lostPhotos = await photoStorage.findDamagedPhotos(photos, () =>
      reportPhotoProgress(merges.length / matches.length),
    );
    merges.push({ ...match, localRecipe, intactPhotos: difference(photos, lostPhotos), lostPhotos });
  }
  return merges;
}

/** Applies `choice` to `preview`. Rejects with `StalePreviewError` if a matched recipe has changed since the preview. */
export async function planImport(
  dependencies: Dependencies,
  preview: ImportPreview,
  choice: ImportChoice,
  reportProgress: ProgressReporter,
): Promise<ImportPlan> {
  if (choice.mode === 'replace') {
    if (preview.kind !== 'full') throw new Error(`mode "replace" requires kind "full", but kind is "${preview.kind}"`);
    const additions = preview.recipes.map(({ remoteRecipe }) => ({ remoteRecipe, localRecipe: null }));
    return { additions, merges: [], deletedRecipes: [], keptRecipes: [] };
  }

  const selectedIds = new Set(choice.deletedRecipeIds);
  const deletedRecipes = preview.remoteDeletions
    .map(({ localRecipe }) => localRecipe)
    .filter(({ id }) => selectedIds.has(id));
  const { recipes } = await dependencies.notebookRepository.readIndex();
  const keptRecipes = differenceBy(recipes, deletedRecipes, 'id');
  const keptOriginIds = keptRecipes.map(({ originId }) => originId);
  const comparisons = choice.restoresTags ? preview.recipes.map(overrideLocalRemovals) : preview.recipes;
  return {
    additions: listAdditions(comparisons, choice, keptOriginIds, dependencies.generateId),
    merges: await listMerges(dependencies, comparisons, choice, reportProgress),
    deletedRecipes,
    keptRecipes,
  };
}
