import type { ChangeLog, ChangeSummary } from '@domain/backup/automatic/change-log';

import { queryColumn } from '../connection/query-column';
import type { SqlConnection } from '../connection/sql-connection';
import type { Database } from '../database';

const MARK_EXPORTED_SQL = 'UPDATE changeLog SET isExported = 1, noticedAt = NULL';

/** Records that a backup holds the whole notebook, as after Replace. */
export function markNotebookExported(connection: SqlConnection): Promise<void> {
  return connection.runScript(MARK_EXPORTED_SQL);
}

/** Returns each recipe's token by its id, in the order in which they were added. It is null without a logged change. */
export async function readRecipeChangeTokens(connection: SqlConnection): Promise<Map<string, string | null>> {
  const rows = await connection.queryRows<{ id: string; changeToken: string | null }>(
    'SELECT id, changeToken FROM recipes LEFT JOIN changeLog ON recipeId = id ORDER BY recipes.rowid',
  );
  return new Map(rows.map(({ id, changeToken }) => [id, changeToken]));
}

export function createChangeLog(database: Database): ChangeLog {
  function runForTokens(sql: string, changeTokens: readonly string[]): Promise<void> {
    return database.runStatement(`${sql} WHERE changeToken IN (SELECT value FROM json_each(?))`, [
      JSON.stringify(changeTokens),
    ]);
  }

  return {
    listChangeTokens: () => queryColumn(database, 'SELECT changeToken FROM changeLog'),

    deleteChanges: (changeTokens) => runForTokens('DELETE FROM changeLog', changeTokens),

    markExported: (changeTokens) => runForTokens(MARK_EXPORTED_SQL, changeTokens),

    summarizeChanges: (timestamp, lastBackupAt) =>
      database.runTransaction(async (connection) => {
        await connection.runStatement('UPDATE changeLog SET noticedAt = ? WHERE noticedAt IS NULL AND NOT isExported', [
          timestamp,
        ]);
        // A token equals its `recipeId` until the first change after the migration from schema 1.
        await connection.runStatement(`${MARK_EXPORTED_SQL} WHERE changeToken = recipeId AND noticedAt < ?`, [
          lastBackupAt,
        ]);
        const [row] = await connection.queryRows<Omit<ChangeSummary, 'hasRecipes'> & { hasRecipes: number }>(
          `SELECT COUNT(NULLIF(recipeId, '')) AS changedRecipeCount, MIN(noticedAt) AS oldestChangeAt,
             EXISTS (SELECT 1 FROM recipes) AS hasRecipes
           FROM changeLog WHERE NOT isExported`,
        );
        if (row === undefined) throw new Error('The change summary query returned no row');
        return { ...row, hasRecipes: row.hasRecipes === 1 };
      }),
  };
}
