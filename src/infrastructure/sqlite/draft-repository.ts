import type { DraftRepository, RecipeDraft } from '@domain/drafts/recipe-draft';

import type { Database } from './database';

export function createDraftRepository(database: Database): DraftRepository {
  return {
    async listDrafts() {
      // INSERT OR REPLACE assigns a new rowid, so the highest rowid is the most recently stored draft.
      const rows = await database.runQueries((connection) =>
        connection.queryRows<{ json: string }>('SELECT json FROM drafts ORDER BY rowid DESC'),
      );
      return rows.map(({ json }) => JSON.parse(json) as RecipeDraft);
    },

    saveDraft: (draft) =>
      database.runTransaction((connection) =>
        connection.runStatement('INSERT OR REPLACE INTO drafts (recipeId, json) VALUES (?, ?)', [
          draft.recipeId,
          JSON.stringify(draft),
        ]),
      ),

    deleteDraft: (recipeId) =>
      database.runTransaction((connection) =>
        connection.runStatement('DELETE FROM drafts WHERE recipeId = ?', [recipeId]),
      ),
  };
}
