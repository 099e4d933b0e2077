import type { ImportJournal, UnverifiedPhoto } from '@domain/backup/import-journal';
import type { NotebookImport } from '@domain/backup/notebook-repository';

import { parseStoredJson } from '../connection/parse-stored-json';
import { queryColumn, queryJsonValue } from '../connection/query-column';
import type { SqlConnection } from '../connection/sql-connection';
import type { Database } from '../database';

/** The caller holds the import's transaction. Replace drops the entries of earlier imports. */
export async function writeImportJournal(
  connection: SqlConnection,
  { mode, hiddenTagNames, unverifiedImport }: NotebookImport,
): Promise<void> {
  if (mode === 'replace') {
    await connection.runScript('DELETE FROM unverifiedImports; DELETE FROM pendingHiddenTags');
    await connection.runStatement('INSERT INTO pendingHiddenTags (namesJson) VALUES (?)', [
      JSON.stringify(hiddenTagNames),
    ]);
  }
  const { sourceFileName, importedAt, photos } = unverifiedImport;
  if (photos.length === 0) return;
  await connection.runStatement(
    'INSERT INTO unverifiedImports (sourceFileName, importedAt, photosJson) VALUES (?, ?, ?)',
    [sourceFileName, importedAt, JSON.stringify(photos)],
  );
}

export function createImportJournal(database: Database): ImportJournal {
  return {
    listSourceFileNames: () => queryColumn(database, 'SELECT sourceFileName FROM unverifiedImports'),

    listUnverifiedImports: () =>
      database.runQueries(async (connection) => {
        const rows = await connection.queryRows<{ sourceFileName: string; importedAt: string; photosJson: string }>(
          'SELECT sourceFileName, importedAt, photosJson FROM unverifiedImports',
        );
        return rows.map(({ photosJson, ...fields }) => ({
          ...fields,
          photos: parseStoredJson<UnverifiedPhoto[]>(photosJson),
        }));
      }),

    deleteUnverifiedImport: (sourceFileName) =>
      database.runStatement('DELETE FROM unverifiedImports WHERE sourceFileName = ?', [sourceFileName]),

    findPendingHiddenTags: () =>
      database.runQueries((connection) => queryJsonValue(connection, 'SELECT namesJson FROM pendingHiddenTags')),

    deletePendingHiddenTags: () => database.runStatement('DELETE FROM pendingHiddenTags', []),
  };
}
