import type { MigrationContext } from './migration';

/**
 * - A `lastCookedAt` without an entry in the cooking log implies one.
 * - Ratings and times that an earlier import wrote into the notes stay there, because the cook may have edited them.
 * - `sha256` starts as null, because computing it would read every photo file during the launch.
 * - Schema 1 identifies a built-in tag by its English name, which becomes its key.
 */
const COLUMNS_SCRIPT = `
ALTER TABLE recipes ADD COLUMN waitingMinutes INTEGER;
ALTER TABLE recipes ADD COLUMN rating INTEGER;
ALTER TABLE recipes ADD COLUMN cookingLogJson TEXT NOT NULL DEFAULT '[]';
ALTER TABLE recipes ADD COLUMN stepLengthsJson TEXT NOT NULL DEFAULT '[]';
ALTER TABLE photos ADD COLUMN sha256 TEXT;
ALTER TABLE tags ADD COLUMN builtInKey TEXT;
UPDATE tags SET builtInKey = name WHERE builtIn = 1;
CREATE UNIQUE INDEX tagsByBuiltInKey ON tags (builtInKey) WHERE builtInKey IS NOT NULL;
`;

/**
 * - `recipeVersions.json` is a `RecipeContent`, and position 0 is the most recent.
 * - The trigger lets the meal of a deleted recipe keep that recipe's last title.
 * - `timeline` applies only while `timelineDishes` has a row. Its times are minutes since the Unix epoch.
 * - `pendingHiddenTags` has at most one row.
 */
const TABLES_SCRIPT = `
CREATE TABLE recipeVersions (
  recipeId TEXT NOT NULL REFERENCES recipes (id) ON DELETE CASCADE,
  position INTEGER NOT NULL,
  savedAt TEXT NOT NULL,
  json TEXT NOT NULL,
  PRIMARY KEY (recipeId, position)
);

CREATE TABLE plannedMeals (
  id TEXT PRIMARY KEY NOT NULL,
  date TEXT NOT NULL,
  position INTEGER NOT NULL,
  title TEXT NOT NULL,
  recipeId TEXT REFERENCES recipes (id) ON DELETE SET NULL,
  servings REAL,
  scaleFactor REAL NOT NULL
);
CREATE INDEX plannedMealsByDate ON plannedMeals (date, position);
CREATE INDEX plannedMealsByRecipe ON plannedMeals (recipeId, date);
CREATE TRIGGER updateMealTitles AFTER UPDATE OF title ON recipes BEGIN
  UPDATE plannedMeals SET title = NEW.title WHERE recipeId = NEW.id;
END;

CREATE TABLE timeline (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  serveAt INTEGER,
  hasAlerts INTEGER NOT NULL,
  updatedAt INTEGER NOT NULL,
  previousOffsetsJson TEXT NOT NULL
);
CREATE TABLE timelineDishes (
  recipeId TEXT PRIMARY KEY NOT NULL REFERENCES recipes (id) ON DELETE CASCADE,
  colorIndex INTEGER NOT NULL,
  leadMinutes INTEGER NOT NULL,
  stepRecordsJson TEXT NOT NULL
);

CREATE TABLE unverifiedImports (
  sourceFileName TEXT PRIMARY KEY NOT NULL,
  importedAt TEXT NOT NULL,
  photosJson TEXT NOT NULL
);
CREATE TABLE pendingHiddenTags (namesJson TEXT NOT NULL);

CREATE TABLE inheritedPhotoFiles (fileName TEXT PRIMARY KEY NOT NULL) WITHOUT ROWID;
CREATE TABLE recoveryReports (json TEXT NOT NULL);
`;

/** Adds the columns and tables of schema 2 that need no value from TypeScript. */
export function extendSchema({ connection }: MigrationContext): Promise<void> {
  return connection.runScript(COLUMNS_SCRIPT + TABLES_SCRIPT);
}
