import difference from 'lodash/difference';

import { TRANSFER_LIMITS } from '@domain/backup/transfer-limits';
import { type RecipeDeletion, uniteRevisionIds } from '@domain/recipes/recipe-identity';

import { parseStoredJson } from '../connection/parse-stored-json';
import type { SqlConnection } from '../connection/sql-connection';

/** Returns the most recent tombstones that fit in a backup, oldest first. */
export async function readRecipeDeletions(connection: SqlConnection): Promise<RecipeDeletion[]> {
  const rows = await connection.queryRows<{ originId: string; revisionIdsJson: string }>(
    'SELECT originId, revisionIdsJson FROM recipeDeletions ORDER BY rowid DESC LIMIT ?',
    [TRANSFER_LIMITS.recipeCount],
  );
  return rows
    .reverse()
    .map(({ originId, revisionIdsJson }) => ({ originId, revisionIds: parseStoredJson<string[]>(revisionIdsJson) }));
}

/**
 * Stores another notebook's `deletions`, so that they reach a third one, and drops the tombstones of recipes that
 * exist. The caller holds the transaction.
 */
export async function mergeRecipeDeletions(
  connection: SqlConnection,
  deletions: readonly RecipeDeletion[],
): Promise<void> {
  const storedIds = new Map(
    (await readRecipeDeletions(connection)).map(({ originId, revisionIds }) => [originId, revisionIds]),
  );
  const rows = deletions
    .filter(({ originId, revisionIds }) => difference(revisionIds, storedIds.get(originId) ?? []).length > 0)
    .map(({ originId, revisionIds }) => [originId, uniteRevisionIds(storedIds.get(originId) ?? [], revisionIds)]);
  await connection.runStatement(
    `INSERT INTO recipeDeletions SELECT value ->> 0, value -> 1 FROM json_each(?)
     WHERE value ->> 0 NOT IN (SELECT originId FROM recipes)
     ON CONFLICT DO UPDATE SET revisionIdsJson = excluded.revisionIdsJson`,
    [JSON.stringify(rows)],
  );
  await connection.runScript('DELETE FROM recipeDeletions WHERE originId IN (SELECT originId FROM recipes)');
}
