import type { Recipe } from '@domain/recipes/recipe';
import type { RecipeRepository } from '@domain/recipes/recipe-repository';
import { getTagKey, type Tag } from '@domain/tags/tag';
import { assertValidRecipePatch } from '@domain/validation/record-assertions';

import { queryColumn } from './connection/query-column';
import type { SqlConnection } from './connection/sql-connection';
import type { Database } from './database';
import { readRecipes } from './read-recipes';
import { insertMissingTags } from './tag-repository';
import { updateRecipeRow, upsertRecipe } from './write-recipes';

const DELETE_DRAFTS_SQL = 'DELETE FROM drafts WHERE recipeId IN (SELECT value FROM json_each(?))';

/** Returns the stored tags of `tagIds`, in order. The id of one of `newTags` is matched by that tag's name. */
function findStoredTagIds(
  connection: SqlConnection,
  tagIds: readonly string[],
  newTags: readonly Tag[],
): Promise<string[]> {
  const nameKeysById = new Map(newTags.map(({ id, name }) => [id, getTagKey(name)]));
  return queryColumn(
    connection,
    `SELECT tags.id FROM json_each(?) AS entry
     JOIN tags ON tags.id = entry.value ->> 'id' OR tags.nameKey = entry.value ->> 'nameKey'
     GROUP BY tags.id ORDER BY MIN(entry.key)`,
    [JSON.stringify(tagIds.map((id) => ({ id, nameKey: nameKeysById.get(id) })))],
  );
}

export function createRecipeRepository(database: Database): RecipeRepository {
  async function findRecipes(recipeIds: readonly string[]): Promise<Recipe[]> {
    const recipes = await database.runQueries((connection) => readRecipes(connection, recipeIds));
    const recipesById = new Map(recipes.map((recipe) => [recipe.id, recipe]));
    return recipeIds.flatMap((recipeId) => recipesById.get(recipeId) ?? []);
  }

  return {
    findRecipe: (recipeId) => findRecipes([recipeId]).then((recipes) => recipes[0] ?? null),

    findRecipes,

    saveRecipe: (recipe, newTags = [], { keepsDraft = false } = {}) =>
      database.runTransaction(async (connection) => {
        await insertMissingTags(connection, newTags);
        const tagIds = await findStoredTagIds(connection, recipe.tagIds, newTags);
        await upsertRecipe(connection, { ...recipe, tagIds });
        if (!keepsDraft) await connection.runStatement(DELETE_DRAFTS_SQL, [JSON.stringify([recipe.id])]);
      }),

    patchRecipes: (recipeIds, { isFavourite, rating, cardColor, cardPattern }) =>
      database.runTransaction((connection) => {
        assertValidRecipePatch({ rating, cardColor, cardPattern });
        return connection.runStatement(
          `UPDATE recipes SET isFavourite = COALESCE(?, isFavourite), cardColor = COALESCE(?, cardColor),
             cardPattern = COALESCE(?, cardPattern), rating = IIF(?, ?, rating)
           WHERE id IN (SELECT value FROM json_each(?))`,
          [
            isFavourite === undefined ? null : Number(isFavourite),
            cardColor ?? null,
            cardPattern ?? null,
            Number(rating !== undefined),
            rating ?? null,
            JSON.stringify(recipeIds),
          ],
        );
      }),

    findFavouriteIds: (recipeIds) =>
      queryColumn(database, 'SELECT id FROM recipes WHERE isFavourite = 1 AND id IN (SELECT value FROM json_each(?))', [
        JSON.stringify(recipeIds),
      ]),

    updateCookingHistory: (recipeId, getHistory) =>
      database.runTransaction((connection) => updateRecipeRow(connection, recipeId, getHistory)),

    deleteRecipes: (recipeIds) =>
      database.runTransaction(async (connection) => {
        const parameters = [JSON.stringify(recipeIds)];
        const fileNames = await queryColumn(
          connection,
          'SELECT fileName FROM photos WHERE recipeId IN (SELECT value FROM json_each(?))',
          parameters,
        );
        await connection.runStatement('DELETE FROM recipes WHERE id IN (SELECT value FROM json_each(?))', parameters);
        await connection.runStatement(DELETE_DRAFTS_SQL, parameters);
        return fileNames;
      }),

    findUnreferencedFileNames: (fileNames) =>
      queryColumn(database, 'SELECT value FROM json_each(?) WHERE value NOT IN (SELECT fileName FROM photos)', [
        JSON.stringify(fileNames),
      ]),
  };
}
