import differenceBy from 'lodash/differenceBy';
import partition from 'lodash/partition';

import { readRecipesById } from '@application/notebook/read-recipes-by-id';
import type { PhotoStorage } from '@application/photos/photo-storage';
import { StalePreviewError } from '@domain/backup/import-errors';
import type {
  ImportChoice,
  ImportPreview,
  MatchedComparison,
  RecipeComparison,
  Resolution,
} from '@domain/backup/import-preview';
import { overrideLocalRemovals } from '@domain/backup/merge/merge-counted-fields';
import { hasEqualMergedFields } from '@domain/backup/merge/merge-recipe';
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
import { listFileNames } from '@domain/photos/photo';
import { listPhotos } from '@domain/recipes/recipe';
import type { Revision } from '@domain/recipes/recipe-identity';

/** What an import does to the recipes. */
export interface ImportPlan {
  readonly additions: readonly RecipeAddition[];
  /** The matched recipes that differ from the file's, or have a damaged photo. */
  readonly merges: readonly RecipeMerge[];
  /** The local id of every matched recipe, by its id in the file. */
  readonly matchedIdsByManifestId: ReadonlyMap<string, string>;
  readonly deletedRecipes: readonly IndexedRecipe[];
  /** The stored recipes that stay in the notebook. */
  readonly keptRecipes: readonly IndexedRecipe[];
}

interface Dependencies {
  readonly notebookRepository: NotebookRepository;
  readonly photoStorage: PhotoStorage;
  readonly generateId: IdGenerator;
}

type ResolvedMatch = MatchedComparison & { readonly resolution: Resolution };

const PHOTOS_END_PROGRESS = 0.7;

/** A matched recipe that `choice` adds as a copy is not merged. */
function listMatches(comparisons: readonly RecipeComparison[], choice: ImportChoice): ResolvedMatch[] {
  const copiedIndexes = new Set(choice.recipeIndexes);
  return comparisons.flatMap((comparison, index) =>
    comparison.localRecipe === null || copiedIndexes.has(index)
      ? []
      : { ...comparison, resolution: getResolution(choice, comparison, index) },
  );
}

/** Returns the entry of `previewedRecipe`. Throws `StalePreviewError` if there is none with the same revision. */
function getCurrentRecipe<Item extends Revision>(
  recipesById: ReadonlyMap<string, Item>,
  previewedRecipe: IndexedRecipe,
): Item {
  const recipe = recipesById.get(previewedRecipe.id);
  if (recipe?.revisionId !== previewedRecipe.revisionId) throw new StalePreviewError(previewedRecipe.id);
  return recipe;
}

/** Verifies the photos of all `matches`, and reads the text of only those that a merge can change. */
async function listMerges(
  { notebookRepository, photoStorage }: Dependencies,
  matches: readonly ResolvedMatch[],
  indexedRecipes: readonly IndexedRecipe[],
  reportProgress: ProgressReporter,
): Promise<RecipeMerge[]> {
  const indexedRecipesById = new Map(indexedRecipes.map((recipe) => [recipe.id, recipe]));
  const pendingMerges: { match: ResolvedMatch; lostFileNames: string[] }[] = [];
  for (const [index, match] of matches.entries()) {
    const reportMatchProgress = (): Promise<void> => reportProgress((PHOTOS_END_PROGRESS * index) / matches.length);
    await reportMatchProgress();
    const recipe = getCurrentRecipe(indexedRecipesById, match.localRecipe);
    const lostFileNames = listFileNames(await photoStorage.findDamagedPhotos(recipe.photos, reportMatchProgress));
    const lacksPhotos = lostFileNames.length > 0 || match.hasRestorablePhotos;
    if (lacksPhotos || !hasEqualMergedFields(recipe, match.remoteRecipe)) pendingMerges.push({ match, lostFileNames });
  }

  const recipesById = await readRecipesById(
    notebookRepository.findRecipes,
    pendingMerges.map(({ match }) => match.localRecipe.id),
    scaleProgress(reportProgress, PHOTOS_END_PROGRESS, 1),
  );
  return pendingMerges.map(({ match, lostFileNames }) => {
    const localRecipe = getCurrentRecipe(recipesById, match.localRecipe);
    const [lostPhotos, intactPhotos] = partition(listPhotos(localRecipe), ({ fileName }) =>
      lostFileNames.includes(fileName),
    );
    return { ...match, localRecipe, intactPhotos, lostPhotos };
  });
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
    return { additions, merges: [], matchedIdsByManifestId: new Map(), deletedRecipes: [], keptRecipes: [] };
  }

  const selectedIds = new Set(choice.deletedRecipeIds);
  const deletedRecipes = preview.remoteDeletions
    .map(({ localRecipe }) => localRecipe)
    .filter(({ id }) => selectedIds.has(id));
  const { recipes } = await dependencies.notebookRepository.readIndex();
  const keptRecipes = differenceBy(recipes, deletedRecipes, 'id');
  const keptOriginIds = keptRecipes.map(({ originId }) => originId);
  const comparisons = choice.restoresTags ? preview.recipes.map(overrideLocalRemovals) : preview.recipes;
  const matches = listMatches(comparisons, choice);
  return {
    additions: listAdditions(comparisons, choice, keptOriginIds, dependencies.generateId),
    merges: await listMerges(dependencies, matches, recipes, reportProgress),
    matchedIdsByManifestId: new Map(matches.map(({ remoteRecipe, localRecipe }) => [remoteRecipe.id, localRecipe.id])),
    deletedRecipes,
    keptRecipes,
  };
}
