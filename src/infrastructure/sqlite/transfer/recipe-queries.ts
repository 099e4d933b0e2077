// The forms in which a backup and a Merge read recipes. The caller holds the database mutex.
import type { SerializedRecipe } from '@domain/backup/manifest';
import type { IndexedRecipe } from '@domain/backup/notebook-index';

import {
  buildJsonArraySql,
  buildJsonObjectSql,
  buildJsonRealSql,
  buildOptionalMemberSql,
} from '../connection/json-sql';
import { parseStoredJson } from '../connection/parse-stored-json';
import { queryJsonColumn } from '../connection/query-column';
import type { SqlConnection } from '../connection/sql-connection';
import { RECIPE_COLUMNS, RECIPE_EXPRESSIONS } from '../read-recipes';

const TAG_NAMES = buildJsonArraySql(
  'json_quote(COALESCE(builtInKey, name))',
  'recipeTags JOIN tags ON tags.id = tagId WHERE recipeId = recipes.id',
);

const PHOTO = buildJsonObjectSql(['fileName', 'width', 'height', 'crc32', 'sha256']);

const ALL_PHOTOS = buildJsonArraySql(
  PHOTO,
  'photos LEFT JOIN steps ON steps.id = stepId WHERE recipeId = recipes.id',
  'steps.position, photos.position',
);

// Rows omit their null fields, which would be a sixth of the bytes to checksum.
const INGREDIENT = buildJsonObjectSql(['name'], {
  quantity: buildOptionalMemberSql('quantity', buildJsonRealSql('quantity')),
  quantityMax: buildOptionalMemberSql('quantityMax', buildJsonRealSql('quantityMax')),
  unit: buildOptionalMemberSql('unit'),
  note: buildOptionalMemberSql('note'),
});

const STEP = buildJsonObjectSql(['text'], {
  timerSeconds: buildOptionalMemberSql('timerSeconds'),
  photos: buildJsonArraySql(PHOTO, 'photos WHERE stepId = steps.id'),
});

const INGREDIENTS = buildJsonArraySql(INGREDIENT, 'ingredients WHERE sectionId = sections.id');
const STEPS = buildJsonArraySql(STEP, 'steps WHERE sectionId = sections.id');

const SECTION = buildJsonObjectSql(['kind', 'title'], {
  ingredients: `iif(kind = 'ingredient', ${INGREDIENTS}, NULL)`,
  steps: `iif(kind = 'step', ${STEPS}, NULL)`,
});

const MANIFEST_RECIPE = buildJsonObjectSql(RECIPE_COLUMNS, {
  ...RECIPE_EXPRESSIONS,
  tags: TAG_NAMES,
  coverPhotos: buildJsonArraySql(PHOTO, 'photos WHERE recipeId = recipes.id AND stepId IS NULL'),
  sections: buildJsonArraySql(SECTION, 'sections WHERE recipeId = recipes.id', 'kind, position'),
});

/** Reads the recipes with `recipeIds`, in the order in which they were added. */
export async function readSerializedRecipes(
  connection: SqlConnection,
  recipeIds: readonly string[],
): Promise<SerializedRecipe[]> {
  const rows = await connection.queryRows<{ id: string; title: string; json: string; photosJson: string }>(
    `SELECT id, title, ${MANIFEST_RECIPE} AS json, ${ALL_PHOTOS} AS photosJson
     FROM recipes WHERE id IN (SELECT value FROM json_each(?)) ORDER BY rowid`,
    [JSON.stringify(recipeIds)],
  );
  return rows.map(({ id, title, json, photosJson }) => ({ id, title, json, photos: parseStoredJson(photosJson) }));
}

const INDEXED_RECIPE = buildJsonObjectSql(
  ['id', 'title', 'source', 'createdAt', 'originId', 'revisionId', 'rating', 'lastCookedAt'],
  {
    ancestorIds: RECIPE_EXPRESSIONS.ancestorIds,
    isFavourite: RECIPE_EXPRESSIONS.isFavourite,
    changeCounts: RECIPE_EXPRESSIONS.changeCounts,
    cookingLog: RECIPE_EXPRESSIONS.cookingLog,
    stepLengths: RECIPE_EXPRESSIONS.stepLengths,
    tags: TAG_NAMES,
    photos: ALL_PHOTOS,
  },
);

export function readIndexedRecipes(connection: SqlConnection): Promise<IndexedRecipe[]> {
  return queryJsonColumn(connection, `SELECT ${INDEXED_RECIPE} AS json FROM recipes ORDER BY rowid`);
}
