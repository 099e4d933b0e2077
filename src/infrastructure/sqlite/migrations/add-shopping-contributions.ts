import { convertVersion1Item, type Version1Item } from '@domain/shopping/entries/convert-version-1-item';

import type { MigrationContext } from './migration';
import { insertRows } from '../connection/insert-rows';

type Version1Row = Omit<Version1Item, 'checked' | 'sourceRecipeIds'> & {
  id: string;
  checked: number;
  recipeIdsJson: string;
};

const SCHEMA_CHANGES = `
  DROP TABLE shoppingItemSources;
  DROP TABLE shoppingItems;
  CREATE TABLE shoppingItems (
    id TEXT PRIMARY KEY NOT NULL,
    checked INTEGER NOT NULL,
    addedAt TEXT NOT NULL,
    checkedAt TEXT
  );
  CREATE TABLE shoppingContributions (
    itemId TEXT NOT NULL REFERENCES shoppingItems (id) ON DELETE CASCADE,
    position INTEGER NOT NULL,
    recipeId TEXT REFERENCES recipes (id) ON DELETE SET NULL,
    json TEXT NOT NULL,
    PRIMARY KEY (itemId, position)
  );
  CREATE INDEX shoppingContributionsByRecipe ON shoppingContributions (recipeId);
  CREATE TABLE shoppingProfile (id INTEGER NOT NULL UNIQUE CHECK (id = 1), json TEXT NOT NULL);
`;

export async function addShoppingContributions({ connection }: MigrationContext): Promise<void> {
  const rows = await connection.queryRows<Version1Row>(
    `SELECT *,
       (SELECT json_group_array(recipeId ORDER BY position) FROM shoppingItemSources WHERE itemId = id) AS recipeIdsJson
     FROM shoppingItems`,
  );
  const itemRows = rows.map(({ id, checked, addedAt, checkedAt }) => [id, checked, addedAt, checkedAt]);
  const contributionRows = rows.flatMap((row) => {
    const sourceRecipeIds = JSON.parse(row.recipeIdsJson) as string[];
    const { contributions } = convertVersion1Item({ ...row, checked: row.checked === 1, sourceRecipeIds });
    return contributions.map(({ recipeId, ...fields }, position) => [
      row.id,
      position,
      recipeId,
      JSON.stringify(fields),
    ]);
  });

  await connection.runScript(SCHEMA_CHANGES);
  await insertRows(connection, 'shoppingItems', ['id', 'checked', 'addedAt', 'checkedAt'], itemRows);
  await insertRows(connection, 'shoppingContributions', ['itemId', 'position', 'recipeId', 'json'], contributionRows);
}
