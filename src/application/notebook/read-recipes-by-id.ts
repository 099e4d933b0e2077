import chunk from 'lodash/chunk';

import type { NotebookRepository } from '@domain/backup/notebook-repository';
import { BATCH_RECIPE_COUNT, type ProgressReporter } from '@domain/backup/transfer-task';
import type { Recipe } from '@domain/recipes/recipe';

/** Reads in batches, so that the interface can draw between them. An unknown id has no entry. */
export async function readRecipesById(
  notebookRepository: NotebookRepository,
  recipeIds: readonly string[],
  reportProgress: ProgressReporter,
): Promise<Map<string, Recipe>> {
  const recipesById = new Map<string, Recipe>();
  for (const batchIds of chunk(recipeIds, BATCH_RECIPE_COUNT)) {
    await reportProgress(recipesById.size / recipeIds.length);
    for (const recipe of await notebookRepository.findRecipes(batchIds)) recipesById.set(recipe.id, recipe);
  }
  return recipesById;
}
