import { RECIPE_LIMITS } from '@domain/recipes/recipe-limits';

import type { MigrationContext } from './migration';

/** It uses no JSON path, because a tag's name may hold any character. */
function buildIncrementSql(keySql: string, recipeIdsSql: string): string {
  return `
    UPDATE recipes SET changeCountsJson = json_patch(changeCountsJson, json_object(${keySql}, (
      SELECT MIN(COALESCE(MAX(value), 0) + 1, ${RECIPE_LIMITS.changeCount.max}) FROM json_each(changeCountsJson) WHERE key = ${keySql})))
    WHERE id IN (${recipeIdsSql});`;
}

/**
 * Triggers keep `Recipe.changeCounts`, so that no write can omit a count. None runs on an insertion, as in a restore.
 * A tag's links are deleted before it, because its name is gone by the time of the cascade. A link whose tag was lost
 * in a recovery is not counted, nor is a Merge's change of capitalisation, which does not set `nameKey`.
 */
const SCHEMA_CHANGES = `
  ALTER TABLE recipes ADD COLUMN changeCountsJson TEXT NOT NULL DEFAULT '{}';
  CREATE TRIGGER countFavouriteRemoval AFTER UPDATE OF isFavourite ON recipes WHEN NEW.isFavourite < OLD.isFavourite BEGIN
    ${buildIncrementSql("'favourite'", 'NEW.id')}
  END;
  CREATE TRIGGER countRatingChange AFTER UPDATE OF rating ON recipes WHEN NEW.rating IS NOT OLD.rating BEGIN
    ${buildIncrementSql("'rating'", 'NEW.id')}
  END;
  CREATE TRIGGER countTagRemoval AFTER DELETE ON recipeTags WHEN OLD.tagId IN (SELECT id FROM tags) BEGIN
    ${buildIncrementSql("(SELECT 'tag:' || nameKey FROM tags WHERE tags.id = OLD.tagId)", 'OLD.recipeId')}
  END;
  CREATE TRIGGER countTagRename AFTER UPDATE OF nameKey ON tags WHEN NEW.name <> OLD.name BEGIN
    ${buildIncrementSql("'tag:' || OLD.nameKey", 'SELECT recipeId FROM recipeTags WHERE tagId = OLD.id')}
  END;
  CREATE TRIGGER deleteTagLinks BEFORE DELETE ON tags BEGIN DELETE FROM recipeTags WHERE tagId = OLD.id; END;
`;

export function addChangeCounts({ connection }: MigrationContext): Promise<void> {
  return connection.runScript(SCHEMA_CHANGES);
}
