import chunk from 'lodash/chunk';

import type { SerializedRecipe } from '@domain/backup/manifest';
import type { NotebookSnapshot } from '@domain/backup/notebook-repository';
import { BATCH_RECIPE_COUNT, type ProgressReporter } from '@domain/backup/transfer-task';

import { readRecipeChangeTokens } from './change-log';
import type { SqlConnection } from '../connection/sql-connection';
import type { Database } from '../database';
import { readDeletedEntryIds } from './entry-deletions';
import { readPlannedMeals } from '../plan-repository';
import { readRecipeDeletions } from './recipe-deletions';
import { readSerializedRecipes } from './recipe-queries';
import { readShoppingItems, readShoppingProfile } from '../shopping-repository';
import { readTags } from '../tag-repository';

/**
 * Reads the recipes in batches, and releases the database mutex between them so that no screen waits for the whole
 * notebook. One last operation reads the recipes that changed meanwhile and all other records, so the result is consistent.
 */
export async function readSnapshot(database: Database, reportProgress: ProgressReporter): Promise<NotebookSnapshot> {
  const recipesById = new Map<string, SerializedRecipe>();

  async function readBatch(connection: SqlConnection, recipeIds: readonly string[]): Promise<void> {
    for (const recipe of await readSerializedRecipes(connection, recipeIds)) recipesById.set(recipe.id, recipe);
  }

  const initialTokens = await database.runQueries(readRecipeChangeTokens);
  for (const batchIds of chunk([...initialTokens.keys()], BATCH_RECIPE_COUNT)) {
    await database.runQueries((connection) => readBatch(connection, batchIds));
    await reportProgress(recipesById.size / initialTokens.size);
  }

  return database.runQueries(async (connection) => {
    const currentTokens = await readRecipeChangeTokens(connection);
    const recipeIds = [...currentTokens.keys()];
    const changedIds = recipeIds.filter((id) => currentTokens.get(id) !== initialTokens.get(id));
    for (const batchIds of chunk(changedIds, BATCH_RECIPE_COUNT)) {
      await readBatch(connection, batchIds);
      await reportProgress(1);
    }
    return {
      recipes: recipeIds.flatMap((id) => recipesById.get(id) ?? []),
      tags: await readTags(connection),
      shoppingItems: await readShoppingItems(connection),
      shoppingProfile: await readShoppingProfile(connection),
      plannedMeals: await readPlannedMeals(connection),
      deletions: await readRecipeDeletions(connection),
      deletedEntryIds: await readDeletedEntryIds(connection),
    };
  });
}
