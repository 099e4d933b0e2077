import type { Recipe } from '@domain/recipes/recipe';
import { queryColumn } from '@infrastructure/sqlite/connection/query-column';
import type { Database } from '@infrastructure/sqlite/database';
import { readRecipes } from '@infrastructure/sqlite/read-recipes';

/** Returns every recipe, in the order in which they were added. */
export function readStoredRecipes(database: Database): Promise<Recipe[]> {
  return database.runQueries(async (connection) =>
    readRecipes(connection, await queryColumn(connection, 'SELECT id FROM recipes')),
  );
}
