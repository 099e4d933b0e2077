import chunk from 'lodash/chunk';

import { BATCH_RECIPE_COUNT, type ProgressReporter } from '@domain/backup/transfer-task';

/** Reads in batches, so that the interface can draw between them. An unknown id has no entry. */
export async function readRecipesById<Item extends { readonly id: string }>(
  findRecipes: (recipeIds: readonly string[]) => Promise<Item[]>,
  recipeIds: readonly string[],
  reportProgress: ProgressReporter,
): Promise<Map<string, Item>> {
  const recipesById = new Map<string, Item>();
  for (const batchIds of chunk(recipeIds, BATCH_RECIPE_COUNT)) {
    await reportProgress(recipesById.size / recipeIds.length);
    for (const recipe of await findRecipes(batchIds)) recipesById.set(recipe.id, recipe);
  }
  return recipesById;
}
