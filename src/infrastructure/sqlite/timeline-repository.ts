import type { TimelineRepository } from '@domain/timeline/timeline-repository';
import { EMPTY_SESSION, type SessionDish, type TimelineSession } from '@domain/timeline/timeline-session';

import { parseStoredJson } from './connection/parse-stored-json';
import type { SqlConnection } from './connection/sql-connection';
import type { Database } from './database';
import { readRecipes } from './read-recipes';
import { updateRecipeRow } from './write-recipes';

type SessionRow = Pick<TimelineSession, 'serveAt' | 'updatedAt'> & { hasAlerts: number; previousOffsetsJson: string };
type DishRow = Pick<SessionDish, 'colorIndex' | 'leadMinutes'> & { recipeId: string; stepRecordsJson: string };

async function readDishes(connection: SqlConnection): Promise<SessionDish[]> {
  const rows = await connection.queryRows<DishRow>(
    'SELECT recipeId, colorIndex, leadMinutes, stepRecordsJson FROM timelineDishes ORDER BY rowid',
  );
  if (rows.length === 0) return [];
  const recipes = await readRecipes(
    connection,
    rows.map(({ recipeId }) => recipeId),
  );
  return rows.flatMap(({ recipeId, stepRecordsJson, ...fields }) => {
    const recipe = recipes.find(({ id }) => id === recipeId);
    const stepRecords = parseStoredJson<SessionDish['stepRecords']>(stepRecordsJson);
    return recipe === undefined ? [] : { ...fields, recipe, stepRecords };
  });
}

export function createTimelineRepository(database: Database): TimelineRepository {
  return {
    readSession: () =>
      database.runQueries(async (connection) => {
        const [row] = await connection.queryRows<SessionRow>('SELECT * FROM timeline');
        if (row === undefined) return EMPTY_SESSION;
        return {
          serveAt: row.serveAt,
          hasAlerts: row.hasAlerts === 1,
          updatedAt: row.updatedAt,
          previousOffsets: parseStoredJson<TimelineSession['previousOffsets']>(row.previousOffsetsJson),
          dishes: await readDishes(connection),
        };
      }),

    saveSession: ({ serveAt, hasAlerts, updatedAt, previousOffsets, dishes }) =>
      database.runTransaction(async (connection) => {
        const dishRows = dishes.map((dish) => [dish.recipe.id, dish.colorIndex, dish.leadMinutes, dish.stepRecords]);
        await connection.runStatement(
          'REPLACE INTO timeline (id, serveAt, hasAlerts, updatedAt, previousOffsetsJson) VALUES (1, ?, ?, ?, ?)',
          [serveAt, Number(hasAlerts), updatedAt, JSON.stringify(previousOffsets)],
        );
        await connection.runStatement('DELETE FROM timelineDishes', []);
        await connection.runStatement(
          `INSERT INTO timelineDishes (recipeId, colorIndex, leadMinutes, stepRecordsJson)
           SELECT value ->> 0, value ->> 1, value ->> 2, value -> 3 FROM json_each(?)
           WHERE value ->> 0 IN (SELECT id FROM recipes) ORDER BY key`,
          [JSON.stringify(dishRows)],
        );
      }),

    updateStepLengths: (recipeId, getLengths) =>
      database.runTransaction((connection) =>
        updateRecipeRow(connection, recipeId, (recipe) => ({ stepLengths: getLengths(recipe) })),
      ),
  };
}
