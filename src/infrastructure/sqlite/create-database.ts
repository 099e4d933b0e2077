import { LEGACY_PREFIX } from '@domain/backup/derived-identity';
import type { IdGenerator } from '@domain/ids/id-generator';
import { DAMAGED_REVISION_PREFIX } from '@domain/recipes/recipe-identity';
import { RECIPE_LIMITS } from '@domain/recipes/recipe-limits';
import { buildBuiltInTags } from '@domain/tags/tag';

import type { SqlConnection } from './connection/sql-connection';
import { rewriteSearchText } from './migrations/add-search-text';
import { fitRecipesToLimits } from './migrations/fit-recipes-to-limits';
import { MIGRATIONS, runMigrations, SCHEMA_VERSION } from './migrations/migrate-database';
import type { MigrationContext } from './migrations/migration';
import { buildRecoveryReport } from './recovery/build-recovery-report';
import { copyReadableRows, type CopyResult } from './recovery/copy-readable-rows';
import { readDamagedVersion } from './recovery/read-damaged-table';
import { insertRecoveryReport } from './recovery-repository';
import { insertMissingTags } from './tag-repository';

// Both functions record `photoFileNames`, the files that already exist, in the transaction that creates the schema.
// So no kill can leave a database that takes those files for orphans.

function insertInheritedFiles(connection: SqlConnection, photoFileNames: readonly string[]): Promise<void> {
  return connection.runStatement('INSERT OR IGNORE INTO inheritedPhotoFiles SELECT value FROM json_each(?)', [
    JSON.stringify(photoFileNames),
  ]);
}

/**
 * A recipe that has lost rows is no longer its stored revision, and supersedes no other. One whose own row was rebuilt
 * has no origin or revision, and is matched like a recipe of release 1.0. `recipeIds` is null if any may be affected.
 */
function resetRevisions(connection: SqlConnection, recipeIds: readonly string[] | null): Promise<void> {
  return connection.runStatement(
    `UPDATE recipes SET originId = iif(originId = '', ? || id, originId),
       revisionId = substr(? || hex(randomblob(4)) || ':' || revisionId, 1, ?), ancestorIdsJson = '[]'
     WHERE ? OR id IN (SELECT value FROM json_each(?))`,
    [
      LEGACY_PREFIX,
      DAMAGED_REVISION_PREFIX,
      RECIPE_LIMITS.revisionIdLength,
      Number(recipeIds === null),
      JSON.stringify(recipeIds),
    ],
  );
}

export function createEmptyDatabase(context: MigrationContext, photoFileNames: readonly string[]): Promise<void> {
  async function recordMissingDatabase({ connection }: MigrationContext): Promise<void> {
    if (photoFileNames.length === 0) return;
    await insertInheritedFiles(connection, photoFileNames);
    await insertRecoveryReport(connection, { cause: 'missing' });
  }

  return runMigrations(context, [...MIGRATIONS, recordMissingDatabase]);
}

/** Creates the schema version of the damaged `source`, copies its readable rows, and migrates them. */
export async function createRecoveredDatabase(
  context: MigrationContext,
  photoFileNames: readonly string[],
  source: SqlConnection,
  generateId: IdGenerator,
): Promise<void> {
  const sourceVersion = (await readDamagedVersion(source)) ?? SCHEMA_VERSION;
  let copyResult: CopyResult = { damagedTables: [], rebuiltRecipeIds: [] };

  async function copyRows(stepContext: MigrationContext): Promise<void> {
    copyResult = await copyReadableRows(stepContext, source);
  }

  async function completeRecovery({ connection }: MigrationContext): Promise<void> {
    await insertMissingTags(connection, buildBuiltInTags(generateId));
    await insertInheritedFiles(connection, photoFileNames);
    const { report, incompleteRecipeIds } = await buildRecoveryReport(connection, source, copyResult);
    await resetRevisions(connection, incompleteRecipeIds);
    // A lost meal or shopping contribution may have a tombstone, which would keep a Merge from restoring it.
    if (copyResult.damagedTables.length > 0) await connection.runScript('DELETE FROM entryDeletions');
    await insertRecoveryReport(connection, report);
  }

  await runMigrations(context, [
    ...MIGRATIONS.slice(0, sourceVersion),
    copyRows,
    ...MIGRATIONS.slice(sourceVersion),
    // Damage within a long row can change its values without an error.
    fitRecipesToLimits,
    rewriteSearchText,
    completeRecovery,
  ]);
}
