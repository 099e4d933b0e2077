import type { EntryIds } from '@domain/backup/manifest';

import { queryColumn } from '../connection/query-column';
import type { SqlConnection } from '../connection/sql-connection';

type EntryKind = keyof EntryIds;

const STORED_IDS_SQL = {
  meal: 'SELECT id FROM plannedMeals',
  contribution: "SELECT json ->> 'id' FROM shoppingContributions",
};

async function queryEntryIds(connection: SqlConnection, getSql: (kind: EntryKind) => string): Promise<EntryIds> {
  return {
    meal: await queryColumn(connection, getSql('meal')),
    contribution: await queryColumn(connection, getSql('contribution')),
  };
}

export function readEntryIds(connection: SqlConnection): Promise<EntryIds> {
  return queryEntryIds(connection, (kind) => STORED_IDS_SQL[kind]);
}

/** Returns the ids oldest first, without those that are stored again, as after Undo or a move. */
export function readDeletedEntryIds(connection: SqlConnection): Promise<EntryIds> {
  return queryEntryIds(
    connection,
    (kind) =>
      `SELECT id FROM entryDeletions WHERE kind = '${kind}' AND id NOT IN (${STORED_IDS_SQL[kind]}) ORDER BY rowid`,
  );
}

export function insertEntryDeletions(connection: SqlConnection, deletedEntryIds: EntryIds): Promise<void> {
  return connection.runStatement(
    `INSERT INTO entryDeletions SELECT kinds.key, ids.value FROM json_each(?) AS kinds, json_each(kinds.value) AS ids
     WHERE TRUE ON CONFLICT DO NOTHING`,
    [JSON.stringify(deletedEntryIds)],
  );
}
