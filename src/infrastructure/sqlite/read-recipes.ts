import type { Recipe } from '@domain/recipes/recipe';

import type { SqlConnection } from './sql-connection';

/** Returns the SQL of a JSON object that has a member for each of `columnNames` and each of `expressions`. */
function selectObject(columnNames: readonly string[], expressions: Record<string, string> = {}): string {
  const members = [...columnNames.map((name) => [name, name]), ...Object.entries(expressions)];
  return `json_object(${members.map(([name, expression]) => `'${name}', ${expression}`).join(', ')})`;
}

/** Returns the SQL of a JSON array that has `element` for each of `rows`, by position. */
function selectArray(element: string, rows: string): string {
  return `json((SELECT json_group_array(${element} ORDER BY position) FROM ${rows}))`;
}

function selectBoolean(columnName: string): string {
  return `json(iif(${columnName}, 'true', 'false'))`;
}

/** SQLite's JSON functions round a REAL to 15 digits, whereas `quote` prints as many as it takes to read it back. */
function selectReal(columnName: string): string {
  return `json(nullif(quote(${columnName}), 'NULL'))`;
}

const PHOTO = selectObject(['id', 'fileName', 'width', 'height', 'byteCount', 'crc32', 'createdAt']);

const INGREDIENT = selectObject(['id', 'unit', 'name', 'note'], {
  quantity: selectReal('quantity'),
  quantityMax: selectReal('quantityMax'),
});

const STEP = selectObject(['id', 'text', 'timerSeconds'], {
  photos: selectArray(PHOTO, 'photos WHERE stepId = steps.id'),
});

const INGREDIENT_SECTION = selectObject(['id', 'title'], {
  ingredients: selectArray(INGREDIENT, 'ingredients WHERE sectionId = sections.id'),
});

const STEP_SECTION = selectObject(['id', 'title'], {
  steps: selectArray(STEP, 'steps WHERE sectionId = sections.id'),
});

const RECIPE_COLUMNS = [
  'id',
  'title',
  'description',
  'source',
  'notes',
  'prepMinutes',
  'cookMinutes',
  'servings',
  'yieldText',
  'cardColor',
  'cardPattern',
  'createdAt',
  'updatedAt',
  'lastCookedAt',
];

const RECIPE = selectObject(RECIPE_COLUMNS, {
  hasServingCount: selectBoolean('hasServingCount'),
  isFavourite: selectBoolean('isFavourite'),
  tagIds: selectArray('tagId', 'recipeTags WHERE recipeId = recipes.id'),
  coverPhotos: selectArray(PHOTO, 'photos WHERE recipeId = recipes.id AND stepId IS NULL'),
  ingredientSections: selectArray(INGREDIENT_SECTION, "sections WHERE recipeId = recipes.id AND kind = 'ingredient'"),
  stepSections: selectArray(STEP_SECTION, "sections WHERE recipeId = recipes.id AND kind = 'step'"),
});

/**
 * Reads the recipes with `recipeIds`, in the order in which they were added. The caller holds the database mutex.
 * SQLite assembles each recipe as JSON, so one value crosses from native code instead of one for each column and row.
 */
export async function readRecipes(connection: SqlConnection, recipeIds: readonly string[]): Promise<Recipe[]> {
  const rows = await connection.queryRows<{ json: string }>(
    `SELECT ${RECIPE} AS json FROM recipes WHERE id IN (SELECT value FROM json_each(?)) ORDER BY rowid`,
    [JSON.stringify(recipeIds)],
  );
  return rows.map(({ json }) => JSON.parse(json) as Recipe);
}
