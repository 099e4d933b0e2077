import { getLegacyOriginId } from '@domain/backup/derived-identity';

import type { MigrationContext } from './migration';
import { rewriteRows } from './rewrite-rows';

/** A trigger writes the tombstone, so that no way of deleting a recipe can omit it. */
const SCHEMA_CHANGES = `
  ALTER TABLE recipes ADD COLUMN originId TEXT NOT NULL DEFAULT '';
  ALTER TABLE recipes ADD COLUMN revisionId TEXT NOT NULL DEFAULT '';
  ALTER TABLE recipes ADD COLUMN ancestorIdsJson TEXT NOT NULL DEFAULT '[]';
  CREATE TABLE recipeDeletions (originId TEXT PRIMARY KEY NOT NULL, revisionIdsJson TEXT NOT NULL);
  CREATE TRIGGER recordRecipeDeletion AFTER DELETE ON recipes BEGIN
    INSERT INTO recipeDeletions VALUES (OLD.originId, json_insert(OLD.ancestorIdsJson, '$[#]', OLD.revisionId))
    ON CONFLICT DO UPDATE SET revisionIdsJson = excluded.revisionIdsJson;
  END;
`;

export async function addRecipeIdentity(context: MigrationContext): Promise<void> {
  await context.connection.runScript(SCHEMA_CHANGES);
  await rewriteRows(context, {
    tableName: 'recipes',
    selectedColumnsSql: 'id, title, createdAt',
    updatedColumnNames: ['originId', 'revisionId'],
    computeValues: (row: { id: string; title: string; createdAt: string }) => ({
      originId: getLegacyOriginId(row),
      revisionId: row.id,
    }),
  });
  await context.connection.runScript(`
    UPDATE recipes SET originId = originId || ':' || id
    WHERE originId IN (SELECT originId FROM recipes GROUP BY originId HAVING COUNT(*) > 1)
  `);
}
