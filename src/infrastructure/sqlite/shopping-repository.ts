import groupBy from 'lodash/groupBy';

import type { Contribution, ShoppingItem } from '@domain/shopping/shopping-item';
import { DEFAULT_SHOPPING_PROFILE, type ShoppingProfile } from '@domain/shopping/shopping-profile';
import type { ShoppingChanges, ShoppingRepository } from '@domain/shopping/shopping-repository';
import { assertValidShoppingItem } from '@domain/validation/record-assertions';

import { parseStoredJson } from './connection/parse-stored-json';
import { queryJsonValue } from './connection/query-column';
import type { SqlConnection } from './connection/sql-connection';
import type { Database } from './database';

type ItemRow = Omit<ShoppingItem, 'checked' | 'contributions'> & { checked: number };

interface ContributionRow {
  readonly itemId: string;
  readonly recipeId: string | null;
  /** The other fields of the contribution. */
  readonly json: string;
}

function parseContribution({ recipeId, json }: ContributionRow): Contribution {
  return { ...parseStoredJson<Omit<Contribution, 'recipeId'>>(json), recipeId };
}

export async function readShoppingItems(connection: SqlConnection): Promise<ShoppingItem[]> {
  const itemRows = await connection.queryRows<ItemRow>('SELECT * FROM shoppingItems');
  const contributionRows = await connection.queryRows<ContributionRow>(
    'SELECT itemId, recipeId, json FROM shoppingContributions ORDER BY itemId, position',
  );
  const rowsByItemId = groupBy(contributionRows, 'itemId');
  return itemRows.flatMap((row) => {
    const contributions = rowsByItemId[row.id]?.map(parseContribution);
    // The recovery of a damaged database may keep an item and lose its contributions.
    return contributions === undefined ? [] : { ...row, checked: row.checked === 1, contributions };
  });
}

async function writeItemRows(connection: SqlConnection, items: readonly ShoppingItem[]): Promise<void> {
  if (items.length === 0) return;
  items.forEach(assertValidShoppingItem);
  await connection.runStatement(
    `INSERT INTO shoppingItems (id, checked, addedAt, checkedAt)
     SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3 FROM json_each(?) WHERE TRUE
     ON CONFLICT DO UPDATE SET checked = excluded.checked, addedAt = excluded.addedAt, checkedAt = excluded.checkedAt`,
    [JSON.stringify(items.map(({ id, checked, addedAt, checkedAt }) => [id, checked, addedAt, checkedAt]))],
  );
}

/** Drops the links to recipes that do not exist. An unchanged contribution is not rewritten. */
async function writeContributionRows(connection: SqlConnection, items: readonly ShoppingItem[]): Promise<void> {
  if (items.length === 0) return;
  await connection.runStatement(
    `DELETE FROM shoppingContributions WHERE rowid IN (
       SELECT stored.rowid FROM json_each(?) CROSS JOIN shoppingContributions AS stored
       ON itemId = value ->> 0 AND position >= value ->> 1)`,
    [JSON.stringify(items.map(({ id, contributions }) => [id, contributions.length]))],
  );

  const contributionRows = items.flatMap((item) =>
    item.contributions.map(({ recipeId, ...fields }, position) => [
      item.id,
      position,
      recipeId,
      JSON.stringify(fields),
    ]),
  );
  await connection.runStatement(
    `INSERT INTO shoppingContributions (itemId, position, recipeId, json)
     SELECT value ->> 0, value ->> 1, (SELECT recipes.id FROM recipes WHERE recipes.id = value ->> 2), value ->> 3
     FROM json_each(?) WHERE TRUE
     ON CONFLICT DO UPDATE SET recipeId = excluded.recipeId, json = excluded.json
     WHERE (recipeId, json) IS NOT (excluded.recipeId, excluded.json)`,
    [JSON.stringify(contributionRows)],
  );
}

/** Inserts or updates `items`. The caller holds the transaction. */
export async function writeShoppingItems(connection: SqlConnection, items: readonly ShoppingItem[]): Promise<void> {
  await writeItemRows(connection, items);
  await writeContributionRows(connection, items);
}

export async function readShoppingProfile(connection: SqlConnection): Promise<ShoppingProfile> {
  const profile = await queryJsonValue<ShoppingProfile>(connection, 'SELECT json FROM shoppingProfile');
  return profile ?? DEFAULT_SHOPPING_PROFILE;
}

export function writeShoppingProfile(connection: SqlConnection, profile: ShoppingProfile): Promise<void> {
  return connection.runStatement('INSERT OR REPLACE INTO shoppingProfile (id, json) VALUES (1, ?)', [
    JSON.stringify(profile),
  ]);
}

/** The caller holds the transaction. */
export async function writeShoppingChanges(
  connection: SqlConnection,
  { savedItems, toggledItems = [], deletedItemIds, profile }: ShoppingChanges,
): Promise<void> {
  if (deletedItemIds.length > 0) {
    await connection.runStatement('DELETE FROM shoppingItems WHERE id IN (SELECT value FROM json_each(?))', [
      JSON.stringify(deletedItemIds),
    ]);
  }
  await writeShoppingItems(connection, savedItems);
  await writeItemRows(connection, toggledItems);
  if (profile !== undefined) await writeShoppingProfile(connection, profile);
}

export function createShoppingRepository(database: Database): ShoppingRepository {
  return {
    listItems: () => database.runQueries(readShoppingItems),

    readProfile: () => database.runQueries(readShoppingProfile),

    async listSourceTitles() {
      const rows = await database.queryRows<{ id: string; title: string }>(
        'SELECT id, title FROM recipes WHERE id IN (SELECT recipeId FROM shoppingContributions)',
      );
      return new Map(rows.map(({ id, title }) => [id, title]));
    },

    saveChanges: (changes) => database.runTransaction((connection) => writeShoppingChanges(connection, changes)),
  };
}
