import type { DraftRepository, RecipeDraft } from '@domain/drafts/recipe-draft';

import { queryJsonColumn, queryJsonValue } from './connection/query-column';
import type { SqlConnection } from './connection/sql-connection';
import type { Database } from './database';

function readDraft(connection: SqlConnection, recipeId: string): Promise<RecipeDraft | null> {
  return queryJsonValue(connection, 'SELECT json FROM drafts WHERE recipeId = ?', [recipeId]);
}

export function createDraftRepository(database: Database): DraftRepository {
  return {
    // INSERT OR REPLACE assigns a new rowid, so the highest rowid is the most recently stored draft.
    listDrafts: () =>
      database.runQueries((connection) => queryJsonColumn(connection, 'SELECT json FROM drafts ORDER BY rowid DESC')),

    findDraft: (recipeId) => database.runQueries((connection) => readDraft(connection, recipeId)),

    saveDraft: (draft) =>
      database.runStatement('INSERT OR REPLACE INTO drafts (recipeId, json) VALUES (?, ?)', [
        draft.recipeId,
        JSON.stringify(draft),
      ]),

    updateDraft: (recipeId, update) =>
      database.runTransaction(async (connection) => {
        const draft = await readDraft(connection, recipeId);
        if (draft === null) return;
        const json = JSON.stringify(update(draft));
        await connection.runStatement('UPDATE drafts SET json = ? WHERE recipeId = ?', [json, recipeId]);
      }),

    deleteDraft: (recipeId) => database.runStatement('DELETE FROM drafts WHERE recipeId = ?', [recipeId]),
  };
}
