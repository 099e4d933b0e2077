import type { Recipe } from '@domain/recipes/recipe';

import { buildJsonArraySql, buildJsonBooleanSql, buildJsonObjectSql, buildJsonRealSql } from './connection/json-sql';
import { queryJsonColumn } from './connection/query-column';
import type { SqlConnection } from './connection/sql-connection';

/** The result column `coverFileName`, for a row of `recipes`. */
export const COVER_COLUMN_SQL =
  '(SELECT fileName FROM photos WHERE recipeId = recipes.id AND stepId IS NULL AND position = 0) AS coverFileName';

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

/** With `RECIPE_EXPRESSIONS`, the fields that a recipe and its manifest record have in common. */
export const RECIPE_COLUMNS = [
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

export const RECIPE_EXPRESSIONS = {
  ancestorIds: 'json(ancestorIdsJson)',
  changeCounts: 'json(changeCountsJson)',
  cookingLog: 'json(cookingLogJson)',
  stepLengths: 'json(stepLengthsJson)',
  hasServingCount: buildJsonBooleanSql('hasServingCount'),
  isFavourite: buildJsonBooleanSql('isFavourite'),
  // SQLite does not detect damage within a long value, which must not make the whole recipe unreadable.
  earlierVersions: buildJsonArraySql(VERSION, 'recipeVersions WHERE recipeId = recipes.id AND json_valid(json)'),
};

const RECIPE = buildJsonObjectSql(RECIPE_COLUMNS, {
  ...RECIPE_EXPRESSIONS,
  tagIds: buildJsonArraySql('json_quote(tagId)', 'recipeTags WHERE recipeId = recipes.id'),
  coverPhotos: buildJsonArraySql(PHOTO, 'photos WHERE recipeId = recipes.id AND stepId IS NULL'),
  ingredientSections: buildJsonArraySql(
    INGREDIENT_SECTION,
    "sections WHERE recipeId = recipes.id AND kind = 'ingredient'",
  ),
  stepSections: buildJsonArraySql(STEP_SECTION, "sections WHERE recipeId = recipes.id AND kind = 'step'"),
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
