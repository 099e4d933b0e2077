import type { RecoveryReport, RecoveryRepository } from '@domain/recovery/recovery-report';

import { type DatabaseDirectory, deleteDamagedDatabases, listDamagedDatabases } from './connection/database-files';
import { queryColumn, queryJsonValue } from './connection/query-column';
import type { SqlConnection } from './connection/sql-connection';
import type { Database } from './database';

export function insertRecoveryReport(connection: SqlConnection, report: RecoveryReport): Promise<void> {
  return connection.runStatement('INSERT INTO recoveryReports (json) VALUES (?)', [JSON.stringify(report)]);
}

export function createRecoveryRepository(database: Database, directory: DatabaseDirectory): RecoveryRepository {
  return {
    findReport: () =>
      database.runQueries((connection) =>
        queryJsonValue(connection, 'SELECT json FROM recoveryReports ORDER BY rowid'),
      ),

    reportLostPhotos: (fileNames) =>
      database.runTransaction(async (connection) => {
        const incompleteRecipeTitles = await queryColumn(
          connection,
          `SELECT title FROM recipes
           WHERE id IN (SELECT recipeId FROM photos WHERE fileName IN (SELECT value FROM json_each(?))) ORDER BY titleKey`,
          [JSON.stringify(fileNames)],
        );
        await insertRecoveryReport(connection, { cause: 'lostPhotos', incompleteRecipeTitles });
      }),

    deleteReport: (report) =>
      database.runStatement('DELETE FROM recoveryReports WHERE json = ?', [JSON.stringify(report)]),

    listInheritedFileNames: () => queryColumn(database, 'SELECT fileName FROM inheritedPhotoFiles'),

    countDamagedDatabases: async () => (await listDamagedDatabases(directory)).length,

    // As a database operation, it waits until a running or failed recovery has copied its source.
    deleteDamagedDatabases: () => database.runQueries(() => deleteDamagedDatabases(directory)),

    subscribeToRecovery: database.subscribeToRecovery,
  };
}
