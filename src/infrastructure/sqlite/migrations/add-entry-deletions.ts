import { TRANSFER_LIMITS } from '@domain/backup/transfer-limits';

import type { MigrationContext } from './migration';

const RECORD_CONTRIBUTION_SQL = `INSERT INTO entryDeletions VALUES ('contribution', OLD.json ->> 'id') ON CONFLICT DO NOTHING;`;

/** The most recent tombstones of meals and shopping contributions. One applies only while no row has its id. */
const SCHEMA_CHANGES = `
  CREATE TABLE entryDeletions (kind TEXT NOT NULL, id TEXT NOT NULL, UNIQUE (kind, id));
  CREATE TRIGGER limitEntryDeletions AFTER INSERT ON entryDeletions BEGIN
    DELETE FROM entryDeletions WHERE rowid <= NEW.rowid - ${TRANSFER_LIMITS.entryDeletionCount};
  END;
  CREATE TRIGGER recordMealDeletion AFTER DELETE ON plannedMeals BEGIN
    INSERT INTO entryDeletions VALUES ('meal', OLD.id) ON CONFLICT DO NOTHING;
  END;
  CREATE TRIGGER recordContributionDeletion AFTER DELETE ON shoppingContributions BEGIN ${RECORD_CONTRIBUTION_SQL} END;
  CREATE TRIGGER recordContributionUpdate AFTER UPDATE OF json ON shoppingContributions BEGIN ${RECORD_CONTRIBUTION_SQL} END;
`;

export function addEntryDeletions({ connection }: MigrationContext): Promise<void> {
  return connection.runScript(SCHEMA_CHANGES);
}
