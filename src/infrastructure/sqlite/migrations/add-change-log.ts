import type { MigrationContext } from './migration';

/** Tables that no backup holds, and tables that change only together with a row of `recipes`. All others are logged. */
const UNLOGGED_TABLE_NAMES = [
  ...['changeLog', 'cookingProgress', 'drafts', 'stepTimers', 'timeline', 'timelineDishes'],
  ...['inheritedPhotoFiles', 'pendingHiddenTags', 'recoveryReports', 'unverifiedImports'],
  ...['foldedRecipes', 'ingredients', 'photos', 'recipeVersions', 'sections', 'steps'],
];

/**
 * One row for each changed recipe, and one with an empty `recipeId` for all other changes. Every migrated recipe is
 * logged with its id as the token, because only the settings know when release 1.0 made its last backup.
 */
const CREATE_TABLE_SCRIPT = `
  CREATE TABLE changeLog (
    recipeId TEXT PRIMARY KEY NOT NULL,
    changeToken TEXT NOT NULL DEFAULT (hex(randomblob(8))),
    isExported INTEGER NOT NULL DEFAULT 0,
    noticedAt TEXT
  ) WITHOUT ROWID;
  INSERT INTO changeLog (recipeId, changeToken, noticedAt) SELECT id, id, updatedAt FROM recipes;
  CREATE TRIGGER deleteRecipeChange AFTER DELETE ON recipes BEGIN DELETE FROM changeLog WHERE recipeId = OLD.id; END;`;

/** The tables whose rows are part of one recipe, with the column that holds its id. */
const RECIPE_ID_COLUMNS: Readonly<Record<string, string>> = { recipes: 'id', recipeTags: 'recipeId' };

function buildRecipeIdSql(tableName: string, operation: string): string {
  const columnName = RECIPE_ID_COLUMNS[tableName];
  if (columnName === undefined) return "''";
  return `COALESCE((SELECT id FROM recipes WHERE id = ${operation === 'Delete' ? 'OLD' : 'NEW'}.${columnName}), '')`;
}

function buildTriggerSql(tableName: string, operation: string): string {
  return `
    CREATE TRIGGER ${tableName}${operation}Log AFTER ${operation} ON ${tableName} BEGIN
      INSERT INTO changeLog (recipeId) VALUES (${buildRecipeIdSql(tableName, operation)})
      ON CONFLICT DO UPDATE SET changeToken = excluded.changeToken, isExported = 0;
    END;`;
}

/** Logs changes by triggers, so that no repository can omit one. It must follow the steps that create tables. */
export async function addChangeLog({ connection }: MigrationContext): Promise<void> {
  const tables = await connection.queryRows<{ name: string }>(
    `SELECT name FROM pragma_table_list WHERE schema = 'main' AND type = 'table' AND name NOT GLOB 'sqlite_*'
     AND name NOT IN (SELECT value FROM json_each(?)) ORDER BY name`,
    [JSON.stringify(UNLOGGED_TABLE_NAMES)],
  );
  const triggerScripts = tables.flatMap(({ name }) =>
    ['Insert', 'Update', 'Delete'].map((operation) => buildTriggerSql(name, operation)),
  );
  await connection.runScript(CREATE_TABLE_SCRIPT + triggerScripts.join(''));
}
