import type { RecipeRepository } from '@domain/recipes/recipe-repository';

import type { Database } from './database';
import { createIncrementalSearch } from './incremental-search';
import { readRecipes } from './read-recipes';
import { upsertRecipe } from './write-recipes';

export function createRecipeRepository(database: Database): RecipeRepository {
  const searchSummaries = createIncrementalSearch();

  return {
    async findRecipe(recipeId) {
      const [recipe] = await database.runQueries((connection) => readRecipes(connection, [recipeId]));
      return recipe ?? null;
    },

    listSummaries: (query, page) => database.runQueries((connection) => searchSummaries(connection, query, page)),

    saveRecipe: (recipe) =>
      database.runTransaction(async (connection) => {
        const tagRows = await connection.queryRows<{ id: string }>(
          'SELECT DISTINCT value AS id FROM json_each(?) WHERE value IN (SELECT id FROM tags)',
          [JSON.stringify(recipe.tagIds)],
        );
        // A scale factor is relative to the stored servings, so it is reset before an edit replaces them.
        await connection.runStatement(
          `UPDATE cookingProgress SET scaleFactor = 1
           WHERE recipeId = (SELECT id FROM recipes WHERE id = ? AND servings <> ?)`,
          [recipe.id, recipe.servings],
        );
        await upsertRecipe(connection, { ...recipe, tagIds: tagRows.map(({ id }) => id) });
        await connection.runStatement('DELETE FROM drafts WHERE recipeId = ?', [recipe.id]);
      }),

    patchRecipe: (recipeId, { isFavourite, cardColor, cardPattern, lastCookedAt }) =>
      database.runTransaction((connection) =>
        connection.runStatement(
          `UPDATE recipes SET isFavourite = COALESCE(?, isFavourite), cardColor = COALESCE(?, cardColor),
             cardPattern = COALESCE(?, cardPattern), lastCookedAt = COALESCE(?, lastCookedAt)
           WHERE id = ?`,
          [
            isFavourite === undefined ? null : Number(isFavourite),
            cardColor ?? null,
            cardPattern ?? null,
            lastCookedAt ?? null,
            recipeId,
          ],
        ),
      ),

    deleteRecipe: (recipeId) =>
      database.runTransaction((connection) => connection.runStatement('DELETE FROM recipes WHERE id = ?', [recipeId])),

    async findUnreferencedFileNames(fileNames) {
      const rows = await database.runQueries((connection) =>
        connection.queryRows<{ fileName: string }>(
          'SELECT value AS fileName FROM json_each(?) WHERE value NOT IN (SELECT fileName FROM photos)',
          [JSON.stringify(fileNames)],
        ),
      );
      return rows.map(({ fileName }) => fileName);
    },
  };
}
