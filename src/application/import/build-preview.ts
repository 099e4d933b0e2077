import intersection from 'lodash/intersection';
import sumBy from 'lodash/sumBy';

import { readRecipesById } from '@application/notebook/read-recipes-by-id';
import type { ImportPreview } from '@domain/backup/import-preview';
import { listPhotoReferences } from '@domain/backup/manifest';
import { classifyRecipes } from '@domain/backup/merge/classify-recipes';
import { listComparedRecipeIds } from '@domain/backup/merge/match-recipes';
import { listLocalRemovals } from '@domain/backup/merge/merge-counted-fields';
import type { NotebookRepository } from '@domain/backup/notebook-repository';
import type { ProgressReporter } from '@domain/backup/transfer-task';
import type { FileStorage } from '@domain/device/file-storage';

import type { ImportContent } from './import-content';

interface Dependencies {
  readonly notebookRepository: NotebookRepository;
  readonly fileStorage: FileStorage;
}

function countDamagedPhotos({ recipes, photosByFileName }: ImportContent): number {
  return sumBy(
    recipes,
    (recipe) => listPhotoReferences(recipe).filter(({ fileName }) => !photosByFileName.has(fileName)).length,
  );
}

/** Compares `source` with the notebook. A stored recipe's text is read only if the file has another revision of it. */
export async function buildPreview(
  { notebookRepository, fileStorage }: Dependencies,
  source: ImportContent,
  reportProgress: ProgressReporter,
): Promise<ImportPreview> {
  const index = await notebookRepository.readIndex();
  const recipesById = await readRecipesById(
    notebookRepository.findRecipes,
    listComparedRecipeIds(index.recipes, source),
    reportProgress,
  );
  const photoFileNames = new Set(await fileStorage.listFileNames('photos'));
  const entryIds = await notebookRepository.readEntryIds();
  const { meal, contribution } = await notebookRepository.readDeletedEntryIds();
  const deletedIds = new Set([...meal, ...contribution]);
  const isDeleted = ({ id }: { readonly id: string }): boolean => deletedIds.has(id);
  await reportProgress(1);
  const { comparisons, remoteDeletions } = classifyRecipes({ ...index, recipesById, photoFileNames }, source);

  return {
    kind: source.kind,
    exportedAt: source.exportedAt,
    recipes: comparisons,
    remoteDeletions,
    skippedRecipes: source.skippedRecipes,
    damagedPhotoCount: countDamagedPhotos(source),
    shoppingItemCount: source.shoppingItems.length,
    plannedMealCount: source.plannedMeals.length,
    hasDeletedItems: intersection(entryIds.contribution, source.deletedEntryIds.contribution).length > 0,
    hasDeletedMeals: intersection(entryIds.meal, source.deletedEntryIds.meal).length > 0,
    restorableItems: source.shoppingItems.filter(({ contributions }) => contributions.every(isDeleted)),
    restorableMeals: source.plannedMeals.filter(isDeleted),
    hasRestorableTags: comparisons.flatMap(listLocalRemovals).length > 0,
    existingRecipeCount: index.recipes.length,
    roleGuess: source.roleGuess,
  };
}
