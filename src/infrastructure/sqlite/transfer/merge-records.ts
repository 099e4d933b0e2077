// The writes of a Merge that depend on stored rows. The caller holds the transaction.
import isEqual from 'lodash/isEqual';

import { StalePreviewError } from '@domain/backup/import-errors';
import type { EntryIds } from '@domain/backup/manifest';
import { mergeShoppingLists, mergeShoppingProfiles } from '@domain/backup/merge/merge-shopping-lists';
import type { ImportedRecords, RecipeUpdates } from '@domain/backup/notebook-repository';
import type { YieldControl } from '@domain/backup/transfer-task';
import { listMissingMeals } from '@domain/planning/planned-meal';
import { diffShoppingLists } from '@domain/shopping/compare-lists';

import type { SqlConnection } from '../connection/sql-connection';
import { deletePlannedMeals, insertPlannedMeals, readPlannedMeals } from '../plan-repository';
import { readShoppingItems, readShoppingProfile, writeShoppingChanges } from '../shopping-repository';
import { upsertRecipe } from '../write-recipes';

export async function updateRecipes(
  connection: SqlConnection,
  { updatedRecipes, deletedRecipeIds, expectedRevisions }: RecipeUpdates,
  yieldControl?: YieldControl,
): Promise<void> {
  const [staleRow] = await connection.queryRows<{ id: string }>(
    `SELECT value ->> 0 AS id FROM json_each(?)
     WHERE value ->> 1 IS NOT (SELECT revisionId FROM recipes WHERE recipes.id = value ->> 0) LIMIT 1`,
    [JSON.stringify(expectedRevisions.map(({ id, revisionId }) => [id, revisionId]))],
  );
  if (staleRow !== undefined) throw new StalePreviewError(staleRow.id);

  // The deletion comes first, because an updated recipe may take over a deleted recipe's photos.
  await connection.runStatement('DELETE FROM recipes WHERE id IN (SELECT value FROM json_each(?))', [
    JSON.stringify(deletedRecipeIds),
  ]);
  for (const recipe of updatedRecipes) {
    await yieldControl?.();
    await upsertRecipe(connection, recipe);
    // The triggers have counted the merged changes as local ones.
    await connection.runStatement('UPDATE recipes SET changeCountsJson = ? WHERE id = ?', [
      JSON.stringify(recipe.changeCounts),
      recipe.id,
    ]);
  }
}

export async function mergeShoppingItems(
  connection: SqlConnection,
  remote: ImportedRecords,
  locallyDeletedIds: EntryIds,
): Promise<void> {
  const storedItems = await readShoppingItems(connection);
  const storedProfile = await readShoppingProfile(connection);
  const local = { shoppingItems: storedItems, shoppingProfile: storedProfile, deletedEntryIds: locallyDeletedIds };
  const profile = mergeShoppingProfiles(local, remote);
  await writeShoppingChanges(connection, {
    ...diffShoppingLists(storedItems, mergeShoppingLists(local, remote)),
    profile: isEqual(profile, storedProfile) ? undefined : profile,
  });
}

/** Deletes the meals that the file has deleted, and inserts those that the plan never had, unless the date has that dish. */
export async function mergePlannedMeals(
  connection: SqlConnection,
  { plannedMeals, deletedEntryIds }: ImportedRecords,
  locallyDeletedIds: EntryIds,
): Promise<void> {
  await deletePlannedMeals(connection, deletedEntryIds.meal);
  const storedMeals = await readPlannedMeals(connection);
  const knownIds = new Set([...storedMeals.map(({ id }) => id), ...locallyDeletedIds.meal]);
  const newMeals = plannedMeals.filter(({ id }) => !knownIds.has(id));
  await insertPlannedMeals(connection, listMissingMeals(newMeals, storedMeals));
}
