import type { MigrationContext } from './migration';

const SCHEMA_1 = `
CREATE TABLE recipes (
  id TEXT PRIMARY KEY NOT NULL,
  title TEXT NOT NULL,
  titleKey TEXT NOT NULL,
  prepMinutes INTEGER,
  cookMinutes INTEGER,
  totalMinutes INTEGER,
  servings INTEGER NOT NULL,
  hasServingCount INTEGER NOT NULL,
  isFavourite INTEGER NOT NULL,
  cardColor TEXT NOT NULL,
  cardPattern TEXT NOT NULL,
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL,
  lastCookedAt TEXT,
  searchText TEXT NOT NULL,
  yieldText TEXT,
  description TEXT,
  source TEXT,
  notes TEXT
);
-- One index for each sort order. Each holds titleKey, so a title search reads no table row that it does not return.
CREATE INDEX recipesByNewest ON recipes (createdAt DESC, titleKey);
CREATE INDEX recipesByTitle ON recipes (titleKey);
CREATE INDEX recipesByQuickest ON recipes (totalMinutes IS NULL, totalMinutes, titleKey);
CREATE INDEX recipesByLastCooked ON recipes (lastCookedAt DESC, titleKey);
CREATE INDEX favouritesByNewest ON recipes (createdAt DESC, titleKey) WHERE isFavourite = 1;
CREATE INDEX favouritesByTitle ON recipes (titleKey) WHERE isFavourite = 1;
CREATE INDEX favouritesByQuickest ON recipes (totalMinutes IS NULL, totalMinutes, titleKey) WHERE isFavourite = 1;
CREATE INDEX favouritesByLastCooked ON recipes (lastCookedAt DESC, titleKey) WHERE isFavourite = 1;

CREATE TABLE sections (
  id TEXT PRIMARY KEY NOT NULL,
  recipeId TEXT NOT NULL REFERENCES recipes (id) ON DELETE CASCADE,
  kind TEXT NOT NULL CHECK (kind IN ('ingredient', 'step')),
  title TEXT,
  position INTEGER NOT NULL
);
CREATE INDEX sectionsByRecipe ON sections (recipeId);

CREATE TABLE ingredients (
  id TEXT NOT NULL,
  sectionId TEXT NOT NULL REFERENCES sections (id) ON DELETE CASCADE,
  position INTEGER NOT NULL,
  quantity REAL,
  quantityMax REAL,
  unit TEXT,
  name TEXT NOT NULL,
  note TEXT,
  PRIMARY KEY (sectionId, position)
);

-- position counts across the sections of a recipe, so a step's number is position + 1.
CREATE TABLE steps (
  id TEXT PRIMARY KEY NOT NULL,
  sectionId TEXT NOT NULL REFERENCES sections (id) ON DELETE CASCADE,
  position INTEGER NOT NULL,
  text TEXT NOT NULL,
  timerSeconds INTEGER
);
CREATE INDEX stepsBySection ON steps (sectionId, position);

-- stepId is NULL for a cover photo.
CREATE TABLE photos (
  id TEXT PRIMARY KEY NOT NULL,
  recipeId TEXT NOT NULL REFERENCES recipes (id) ON DELETE CASCADE,
  stepId TEXT REFERENCES steps (id) ON DELETE CASCADE,
  position INTEGER NOT NULL,
  fileName TEXT NOT NULL UNIQUE,
  width INTEGER NOT NULL,
  height INTEGER NOT NULL,
  byteCount INTEGER NOT NULL,
  crc32 INTEGER NOT NULL,
  createdAt TEXT NOT NULL
);
CREATE INDEX photosByRecipe ON photos (recipeId, stepId, position);
CREATE INDEX photosByStep ON photos (stepId) WHERE stepId IS NOT NULL;

CREATE TABLE tags (
  id TEXT PRIMARY KEY NOT NULL,
  name TEXT NOT NULL,
  nameKey TEXT NOT NULL UNIQUE,
  builtIn INTEGER NOT NULL
);

CREATE TABLE recipeTags (
  recipeId TEXT NOT NULL REFERENCES recipes (id) ON DELETE CASCADE,
  tagId TEXT NOT NULL REFERENCES tags (id) ON DELETE CASCADE,
  position INTEGER NOT NULL,
  PRIMARY KEY (recipeId, tagId)
) WITHOUT ROWID;
CREATE INDEX recipeTagsByTag ON recipeTags (tagId);

CREATE TABLE shoppingItems (
  id TEXT PRIMARY KEY NOT NULL,
  name TEXT NOT NULL,
  normalizedName TEXT NOT NULL,
  quantity REAL,
  unit TEXT,
  note TEXT,
  checked INTEGER NOT NULL,
  addedAt TEXT NOT NULL,
  checkedAt TEXT
);

CREATE TABLE shoppingItemSources (
  itemId TEXT NOT NULL REFERENCES shoppingItems (id) ON DELETE CASCADE,
  recipeId TEXT NOT NULL REFERENCES recipes (id) ON DELETE CASCADE,
  position INTEGER NOT NULL,
  PRIMARY KEY (itemId, recipeId)
) WITHOUT ROWID;
CREATE INDEX shoppingItemSourcesByRecipe ON shoppingItemSources (recipeId);

-- stepId has no foreign key: a timer keeps running when an edit deletes its step.
CREATE TABLE stepTimers (
  id TEXT PRIMARY KEY NOT NULL,
  recipeId TEXT NOT NULL REFERENCES recipes (id) ON DELETE CASCADE,
  stepId TEXT NOT NULL,
  durationSeconds INTEGER NOT NULL,
  endsAt TEXT,
  remainingSeconds INTEGER NOT NULL,
  state TEXT NOT NULL CHECK (state IN ('running', 'paused', 'finished', 'cancelled')),
  notificationId TEXT
);

CREATE TABLE cookingProgress (
  recipeId TEXT PRIMARY KEY NOT NULL REFERENCES recipes (id) ON DELETE CASCADE,
  scaleFactor REAL NOT NULL,
  checkedIngredientIds TEXT NOT NULL,
  currentStepId TEXT,
  updatedAt TEXT NOT NULL
);

-- recipeId has no foreign key: a draft may be for a recipe that is new, or that a restore has replaced.
CREATE TABLE drafts (
  recipeId TEXT PRIMARY KEY NOT NULL,
  json TEXT NOT NULL
);
`;

export function migrateToVersion1({ connection }: MigrationContext): Promise<void> {
  return connection.runScript(SCHEMA_1);
}
