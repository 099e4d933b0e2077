import { readIndexEntries } from './read-index-entries';
import type { SqlConnection } from '../connection/sql-connection';

/**
 * Inserts a row without a title for each section whose own row is unreadable, so that its ingredients or steps are kept.
 * The indexes of `source` give its id and its recipe, and its rowid gives its order. Returns the ids of those recipes.
 */
export async function rebuildLostSections(connection: SqlConnection, source: SqlConnection): Promise<string[]> {
  const entries = await readIndexEntries(source, 'sections', 'sectionsByRecipe', ['recipeId']);
  const insertedRows = await connection.queryRows<{ recipeId: string }>(
    `WITH entries AS (
       SELECT value ->> 'id' AS id, value ->> 'recipeId' AS recipeId, value ->> 'rowId' AS sourceRowId,
         iif(value ->> 'id' IN (SELECT sectionId FROM steps), 'step', 'ingredient') AS kind
       FROM json_each(?))
     INSERT OR IGNORE INTO sections (id, recipeId, kind, position)
     SELECT id, recipeId, kind, row_number() OVER (PARTITION BY recipeId, kind ORDER BY sourceRowId) - 1
     FROM entries WHERE kind = 'step' OR id IN (SELECT sectionId FROM ingredients) RETURNING recipeId`,
    [JSON.stringify(entries)],
  );
  return insertedRows.map(({ recipeId }) => recipeId);
}
