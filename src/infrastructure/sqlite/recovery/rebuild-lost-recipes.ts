import upperFirst from 'lodash/upperFirst';

import { DEFAULT_CARD_STYLE } from '@domain/recipes/card-style';
import type { Recipe } from '@domain/recipes/recipe';

import { queryReadableRows, type TableRow } from './read-damaged-table';
import { readIndexEntries } from './read-index-entries';
import type { SqlConnection } from '../connection/sql-connection';

/** The columns that precede `createdAt` in a stored row. */
const LEADING_COLUMNS_SQL =
  'title, prepMinutes, cookMinutes, totalMinutes, servings, hasServingCount, isFavourite, cardColor, cardPattern';

/** A damaged overflow page leaves the start of its row readable. The expected `createdAt` proves that part intact. */
async function copyLeadingColumns(
  connection: SqlConnection,
  source: SqlConnection,
  { id, createdAt }: Pick<Recipe, 'id' | 'createdAt'>,
): Promise<void> {
  const rows = await queryReadableRows<TableRow>(
    source,
    `SELECT ${LEADING_COLUMNS_SQL} FROM recipes WHERE id = ? AND createdAt = ?`,
    [id, createdAt],
  );
  const row = rows?.[0];
  if (row === undefined) return;
  const assignments = Object.keys(row).map((columnName) => `${columnName} = ?`);
  await connection.runStatement(`UPDATE recipes SET ${assignments.join(', ')} WHERE id = ?`, [
    ...Object.values(row),
    id,
  ]);
}

/**
 * Inserts a row for each recipe whose own row is unreadable, so that its ingredients, steps and photos are kept.
 * The indexes of `source` give its id, folded title and creation time. Returns the ids of those recipes.
 */
export async function rebuildLostRecipes(connection: SqlConnection, source: SqlConnection): Promise<string[]> {
  const indexEntries = await readIndexEntries(source, 'recipes', 'recipesByNewest', ['titleKey', 'createdAt']);
  const entries = indexEntries.map((entry) => ({ ...entry, title: upperFirst(entry.titleKey) }));
  const insertedRows = await connection.queryRows<Pick<Recipe, 'id' | 'createdAt'>>(
    `INSERT OR IGNORE INTO recipes
       (id, title, titleKey, searchText, createdAt, updatedAt, servings, hasServingCount, isFavourite, cardColor, cardPattern)
     SELECT value ->> 'id', value ->> 'title', value ->> 'titleKey', value ->> 'titleKey', value ->> 'createdAt',
       value ->> 'createdAt', 1, 0, 0, ?, ?
     FROM json_each(?) WHERE trim(value ->> 'title') <> '' RETURNING id, createdAt`,
    [DEFAULT_CARD_STYLE.cardColor, DEFAULT_CARD_STYLE.cardPattern, JSON.stringify(entries)],
  );
  for (const row of insertedRows) await copyLeadingColumns(connection, source, row);
  return insertedRows.map(({ id }) => id);
}
