import { assertPlanLimit, assertValidMeal } from '@domain/planning/plan-limits';
import type { PlanRepository } from '@domain/planning/plan-repository';
import type { MealRecipe, PlannedMeal, ResolvedMeal } from '@domain/planning/planned-meal';

import { insertRows } from './connection/insert-rows';
import { queryNumber } from './connection/query-column';
import type { SqlConnection, SqlValue } from './connection/sql-connection';
import type { Database } from './database';
import { COVER_COLUMN_SQL } from './read-recipes';
import { writeShoppingChanges } from './shopping-repository';

const MEAL_COLUMNS = ['id', 'date', 'position', 'title', 'recipeId', 'servings', 'scaleFactor'] as const;

const ID_LIST_CONDITION = 'id IN (SELECT value FROM json_each(?))';

type FlagName = 'hasServingCount' | 'hasIngredients' | 'hasSteps';

/** Returns the meals that meet `conditionSql`, by date and position. */
export function readPlannedMeals(
  connection: SqlConnection,
  conditionSql = 'TRUE',
  parameters: SqlValue[] = [],
): Promise<PlannedMeal[]> {
  return connection.queryRows(
    `SELECT ${MEAL_COLUMNS.join(', ')} FROM plannedMeals WHERE ${conditionSql} ORDER BY date, position, rowid`,
    parameters,
  );
}

/** Inserts new `meals`, whose recipes must exist. The caller holds the transaction, which a limit error rolls back. */
export async function insertPlannedMeals(connection: SqlConnection, meals: readonly PlannedMeal[]): Promise<void> {
  meals.forEach(assertValidMeal);
  const rows = meals.map((meal) => MEAL_COLUMNS.map((columnName) => meal[columnName]));
  await insertRows(connection, 'plannedMeals', MEAL_COLUMNS, rows);
  const [counts] = await connection.queryRows<{ mealCount: number | null; dailyMealCount: number | null }>(
    `SELECT SUM(rowCount) AS mealCount, MAX(rowCount) AS dailyMealCount
     FROM (SELECT COUNT(*) AS rowCount FROM plannedMeals GROUP BY date)`,
  );
  assertPlanLimit('mealCount', counts?.mealCount ?? 0);
  assertPlanLimit('dailyMealCount', counts?.dailyMealCount ?? 0);
}

export function deletePlannedMeals(connection: SqlConnection, mealIds: readonly string[]): Promise<void> {
  return connection.runStatement(`DELETE FROM plannedMeals WHERE ${ID_LIST_CONDITION}`, [JSON.stringify(mealIds)]);
}

async function readMealRecipes(
  connection: SqlConnection,
  recipeIds: readonly string[],
): Promise<Map<string, MealRecipe>> {
  const buildExistsSql = (tableName: string): string =>
    `EXISTS (SELECT 1 FROM sections JOIN ${tableName} ON sectionId = sections.id WHERE recipeId = recipes.id)`;
  const rows = await connection.queryRows<Omit<MealRecipe, FlagName> & Record<FlagName, number>>(
    `SELECT id, title, totalMinutes, cardColor, cardPattern, servings, hasServingCount,
       ${buildExistsSql('ingredients')} AS hasIngredients, ${buildExistsSql('steps')} AS hasSteps,
       ${COVER_COLUMN_SQL}
     FROM recipes WHERE ${ID_LIST_CONDITION}`,
    [JSON.stringify(recipeIds)],
  );
  const recipes = rows.map((row) => ({
    ...row,
    hasServingCount: row.hasServingCount === 1,
    hasIngredients: row.hasIngredients === 1,
    hasSteps: row.hasSteps === 1,
  }));
  return new Map(recipes.map((recipe) => [recipe.id, recipe]));
}

/** Adds each meal's recipe, and clears a `recipeId` that no recipe has. */
async function resolveMeals(connection: SqlConnection, meals: readonly PlannedMeal[]): Promise<ResolvedMeal[]> {
  const recipeIds = meals.flatMap(({ recipeId }) => recipeId ?? []);
  const recipesById = await readMealRecipes(connection, recipeIds);
  return meals.map((meal) => {
    const recipe = meal.recipeId === null ? null : (recipesById.get(meal.recipeId) ?? null);
    return { ...meal, recipe, recipeId: recipe?.id ?? null };
  });
}

export function createPlanRepository(database: Database): PlanRepository {
  function queryMeals(conditionSql: string, parameters: SqlValue[]): Promise<ResolvedMeal[]> {
    return database.runQueries(async (connection) =>
      resolveMeals(connection, await readPlannedMeals(connection, conditionSql, parameters)),
    );
  }

  return {
    listMeals: (startDate, endDate) => queryMeals('date BETWEEN ? AND ?', [startDate, endDate]),

    findMeals: (mealIds) => queryMeals(ID_LIST_CONDITION, [JSON.stringify(mealIds)]),

    findMealRecipes: (recipeIds) => database.runQueries((connection) => readMealRecipes(connection, recipeIds)),

    getNextPosition: () => queryNumber(database, 'SELECT MAX(position) + 1 FROM plannedMeals'),

    saveMeals: (meals, listChanges) =>
      database.runTransaction(async (connection) => {
        const mealIds = meals.map(({ id }) => id);
        await deletePlannedMeals(connection, mealIds);
        await insertPlannedMeals(connection, await resolveMeals(connection, meals));
        if (listChanges !== undefined) await writeShoppingChanges(connection, listChanges);
      }),

    deleteMeals: (mealIds, listChanges) =>
      database.runTransaction(async (connection) => {
        await deletePlannedMeals(connection, mealIds);
        await writeShoppingChanges(connection, listChanges);
      }),
  };
}
