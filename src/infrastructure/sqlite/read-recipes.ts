import type { IndexedRecipe } from '@domain/backup/notebook-index';
import type { Recipe } from '@domain/recipes/recipe';

import { queryJsonColumn } from './connection/query-column';
import type { SqlConnection } from './connection/sql-connection';

/** The result column `coverFileName`, for a row of `recipes`. */
export const COVER_COLUMN_SQL =
  '(SELECT fileName FROM photos WHERE recipeId = recipes.id AND stepId IS NULL AND position = 0) AS coverFileName';

/** Returns the SQL of a JSON object that has a member for each of `columnNames` and each of `expressions`. */
function buildJsonObjectSql(columnNames: readonly string[], expressions: Record<string, string> = {}): string {
  const members = [...columnNames.map((name) => [name, name]), ...Object.entries(expressions)];
  return `json_object(${members.map(([name, expression]) => `'${name}', ${expression}`).join(', ')})`;
}

/** Returns the SQL of a JSON array that has `element` for each of `rows`, by position. */
function buildJsonArraySql(element: string, rows: string): string {
  return `json((SELECT json_group_array(${element} ORDER BY position) FROM ${rows}))`;
}

function buildJsonBooleanSql(columnName: string): string {
  return `json(iif(${columnName}, 'true', 'false'))`;
}

/** SQLite's JSON functions round a REAL to 15 digits, whereas `quote` prints as many as it takes to read it back. */
function buildJsonRealSql(columnName: string): string {
  return `json(nullif(quote(${columnName}), 'NULL'))`;
}

const PHOTO = buildJsonObjectSql(['id', 'fileName', 'width', 'height', 'byteCount', 'crc32', 'sha256', 'createdAt']);

const INGREDIENT = buildJsonObjectSql(['id', 'unit', 'name', 'note'], {
  quantity: buildJsonRealSql('quantity'),
  quantityMax: buildJsonRealSql('quantityMax'),
});

const STEP = buildJsonObjectSql(['id', 'text', 'timerSeconds'], {
  photos: buildJsonArraySql(PHOTO, 'photos WHERE stepId = steps.id'),
});

const INGREDIENT_SECTION = buildJsonObjectSql(['id', 'title'], {
  ingredients: buildJsonArraySql(INGREDIENT, 'ingredients WHERE sectionId = sections.id'),
});

const STEP_SECTION = buildJsonObjectSql(['id', 'title'], {
  steps: buildJsonArraySql(STEP, 'steps WHERE sectionId = sections.id'),
});

const VERSION = buildJsonObjectSql(['savedAt'], { content: 'json(json)' });

const RECIPE_COLUMNS = [
  'id',
  'title',
  'description',
  'source',
  'notes',
  'prepMinutes',
  'cookMinutes',
  'waitingMinutes',
  'rating',
  'originId',
  'revisionId',
  'servings',
  'yieldText',
  'cardColor',
  'cardPattern',
  'createdAt',
  'updatedAt',
  'lastCookedAt',
];

const RECIPE = buildJsonObjectSql(RECIPE_COLUMNS, {
  ancestorIds: 'json(ancestorIdsJson)',
  changeCounts: 'json(changeCountsJson)',
  cookingLog: 'json(cookingLogJson)',
  stepLengths: 'json(stepLengthsJson)',
  hasServingCount: buildJsonBooleanSql('hasServingCount'),
  isFavourite: buildJsonBooleanSql('isFavourite'),
  tagIds: buildJsonArraySql('tagId', 'recipeTags WHERE recipeId = recipes.id'),
  coverPhotos: buildJsonArraySql(PHOTO, 'photos WHERE recipeId = recipes.id AND stepId IS NULL'),
  ingredientSections: buildJsonArraySql(
    INGREDIENT_SECTION,
    "sections WHERE recipeId = recipes.id AND kind = 'ingredient'",
  ),
  stepSections: buildJsonArraySql(STEP_SECTION, "sections WHERE recipeId = recipes.id AND kind = 'step'"),
  // SQLite does not detect damage within a long value, which must not make the whole recipe unreadable.
  earlierVersions: buildJsonArraySql(VERSION, 'recipeVersions WHERE recipeId = recipes.id AND json_valid(json)'),
});

/**
 * Reads the recipes with `recipeIds`, in the order in which they were added. The caller holds the database mutex.
 * SQLite assembles each recipe as JSON, so one value crosses from native code instead of one for each column and row.
 */
export function readRecipes(connection: SqlConnection, recipeIds: readonly string[]): Promise<Recipe[]> {
  return queryJsonColumn(
    connection,
    `SELECT ${RECIPE} AS json FROM recipes WHERE id IN (SELECT value FROM json_each(?)) ORDER BY rowid`,
    [JSON.stringify(recipeIds)],
  );
}

const INDEXED_RECIPE = buildJsonObjectSql(['id', 'title', 'source', 'createdAt', 'originId', 'revisionId'], {
  ancestorIds: 'json(ancestorIdsJson)',
  changeCounts: 'json(changeCountsJson)',
  photos: `json((
    SELECT json_group_array(${buildJsonObjectSql(['fileName', 'crc32', 'width', 'height'])} ORDER BY steps.position, photos.position)
    FROM photos LEFT JOIN steps ON steps.id = stepId WHERE recipeId = recipes.id))`,
});

export function readIndexedRecipes(connection: SqlConnection): Promise<IndexedRecipe[]> {
  return queryJsonColumn(connection, `SELECT ${INDEXED_RECIPE} AS json FROM recipes ORDER BY rowid`);
}
