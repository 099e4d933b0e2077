import type { ShoppingItem } from '@domain/shopping/shopping-item';
import type { ShoppingRepository } from '@domain/shopping/shopping-repository';

import type { Database } from './database';
import { insertRows } from './insert-rows';
import type { SqlConnection } from './sql-connection';

const ITEM_COLUMNS = ['id', 'name', 'normalizedName', 'quantity', 'unit', 'note', 'addedAt', 'checkedAt'] as const;

type ItemRow = Omit<ShoppingItem, 'checked' | 'sourceRecipeIds'> & { checked: number; sourceRecipeIds: string };

export async function readShoppingItems(connection: SqlConnection): Promise<ShoppingItem[]> {
  const rows = await connection.queryRows<ItemRow>(
    `SELECT *,
       (SELECT json_group_array(recipeId ORDER BY position) FROM shoppingItemSources WHERE itemId = id) AS sourceRecipeIds
     FROM shoppingItems`,
  );
  return rows.map((row) => ({
    ...row,
    checked: row.checked === 1,
    sourceRecipeIds: JSON.parse(row.sourceRecipeIds) as string[],
  }));
}

/** Inserts new `items`, ignoring links to recipes that do not exist. The caller holds the transaction. */
export async function insertShoppingItems(connection: SqlConnection, items: readonly ShoppingItem[]): Promise<void> {
  const itemRows = items.map((item) => [...ITEM_COLUMNS.map((name) => item[name]), Number(item.checked)]);
  await insertRows(connection, 'shoppingItems', [...ITEM_COLUMNS, 'checked'], itemRows);

  const sourceRows = items.flatMap((item) =>
    item.sourceRecipeIds.map((recipeId, position) => ({ itemId: item.id, recipeId, position })),
  );
  await connection.runStatement(
    `INSERT OR IGNORE INTO shoppingItemSources (itemId, recipeId, position)
     SELECT value ->> 'itemId', value ->> 'recipeId', value ->> 'position'
     FROM json_each(?) WHERE value ->> 'recipeId' IN (SELECT id FROM recipes)`,
    [JSON.stringify(sourceRows)],
  );
}

export function createShoppingRepository(database: Database): ShoppingRepository {
  return {
    listItems: () => database.runQueries(readShoppingItems),

    async findRecipeTitles(recipeIds) {
      const rows = await database.runQueries((connection) =>
        connection.queryRows<{ id: string; title: string }>(
          'SELECT id, title FROM recipes WHERE id IN (SELECT value FROM json_each(?))',
          [JSON.stringify(recipeIds)],
        ),
      );
      return new Map(rows.map(({ id, title }) => [id, title]));
    },

    saveChanges: ({ savedItems, deletedItemIds }) =>
      database.runTransaction(async (connection) => {
        await connection.runStatement('DELETE FROM shoppingItems WHERE id IN (SELECT value FROM json_each(?))', [
          JSON.stringify([...deletedItemIds, ...savedItems.map(({ id }) => id)]),
        ]);
        await insertShoppingItems(connection, savedItems);
      }),
  };
}
