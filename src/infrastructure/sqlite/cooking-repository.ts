import type { CookingProgress } from '@domain/cooking/cooking-progress';
import type { CookingRepository } from '@domain/cooking/cooking-repository';

import { parseStoredJson } from './connection/parse-stored-json';
import type { Database } from './database';

type ProgressRow = Omit<CookingProgress, 'checkedIngredientIds'> & { checkedIngredientIds: string };

export function createCookingRepository(database: Database): CookingRepository {
  return {
    listProgress: () =>
      database.runQueries(async (connection) => {
        const rows = await connection.queryRows<ProgressRow>(
          `SELECT recipeId, title AS recipeTitle, scaleFactor, checkedIngredientIds, currentStepId AS stepId,
             cookingProgress.updatedAt AS updatedAt
           FROM cookingProgress JOIN recipes ON recipes.id = recipeId
           ORDER BY cookingProgress.rowid`,
        );
        return rows.map((row) => ({
          ...row,
          checkedIngredientIds: parseStoredJson<string[]>(row.checkedIngredientIds),
        }));
      }),

    // An upsert keeps the rowid, and so the order started.
    saveProgress: ({ recipeId, scaleFactor, checkedIngredientIds, stepId, updatedAt }) =>
      database.runStatement(
        `INSERT INTO cookingProgress (recipeId, scaleFactor, checkedIngredientIds, currentStepId, updatedAt)
         VALUES (?, ?, ?, ?, ?)
         ON CONFLICT (recipeId) DO UPDATE SET scaleFactor = excluded.scaleFactor,
           checkedIngredientIds = excluded.checkedIngredientIds, currentStepId = excluded.currentStepId,
           updatedAt = excluded.updatedAt`,
        [recipeId, scaleFactor, JSON.stringify(checkedIngredientIds), stepId, updatedAt],
      ),

    deleteProgress: (recipeId) => database.runStatement('DELETE FROM cookingProgress WHERE recipeId = ?', [recipeId]),
  };
}
