import groupBy from 'lodash/groupBy';
import memoize from 'lodash/memoize';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';

import type { ForeignLibrary } from '@domain/backup/foreign-recipe';
import { assertTransferLimit } from '@domain/backup/transfer-limits';
import type { ImageFiles } from '@infrastructure/importers/containers/image-files';
import type { SourceFile } from '@infrastructure/importers/containers/source-file';
import { createLazyRecipeReader, type ForeignFields } from '@infrastructure/importers/fields/build-foreign-recipe';
import { FLAG_SCHEMA, NAME_SCHEMA, NUMBER_SCHEMA, TEXT_SCHEMA } from '@infrastructure/importers/fields/field-schemas';
import { isJsonObject, type JsonObject } from '@infrastructure/validation/schemas';

import { readMealieFields } from './read-mealie';

/** Returns the rows of a table whose column has `value`, in the order of their positions. */
type RowSelector = (tableName: string, columnName: string, value: unknown) => readonly JsonObject[];

/** A backup from SQLite stores ids without the hyphens that the names of their directories have. */
const UUID_WITHOUT_HYPHENS = /^(\w{8})(\w{4})(\w{4})(\w{4})(\w{12})$/;

function listRows(table: unknown): JsonObject[] {
  return Array.isArray(table) ? table.filter(isJsonObject) : [];
}

function indexRows(table: unknown, columnName: string): Map<string, JsonObject[]> {
  const rows = sortBy(listRows(table), ({ position }) => NUMBER_SCHEMA.parse(position));
  return new Map(Object.entries(groupBy(rows, (row) => TEXT_SCHEMA.parse(row[columnName]))));
}

function createRowSelector(tables: JsonObject): RowSelector {
  const getIndex = memoize(
    (tableName: string, columnName: string) => indexRows(tables[tableName], columnName),
    (tableName, columnName) => `${tableName}.${columnName}`,
  );
  return (tableName, columnName, value) =>
    value ? (getIndex(tableName, columnName).get(TEXT_SCHEMA.parse(value)) ?? []) : [];
}

/** Joins the rows of one recipe into the record that Mealie's export has for it. */
async function readFields(recipe: JsonObject, selectRows: RowSelector, images: ImageFiles): Promise<ForeignFields> {
  const findRow = (tableName: string, id: unknown): JsonObject | undefined => selectRows(tableName, 'id', id)[0];
  const listOwnRows = (tableName: string): readonly JsonObject[] => selectRows(tableName, 'recipe_id', recipe.id);
  const listLinkedRows = (tableName: string, columnName: string): unknown[] =>
    listOwnRows(`recipes_to_${tableName}`).map((link) => findRow(tableName, link[columnName]));

  const userRows = listOwnRows('users_to_recipes');
  const record = {
    ...recipe,
    rating: recipe.rating ?? userRows.find(({ rating }) => rating)?.rating,
    recipe_ingredient: listOwnRows('recipes_ingredients').map((row) => ({
      ...row,
      unit: findRow('ingredient_units', row.unit_id),
      food: findRow('ingredient_foods', row.food_id),
      referenced_recipe: findRow('recipes', row.referenced_recipe_id),
    })),
    recipe_instructions: listOwnRows('recipe_instructions'),
    notes: listOwnRows('notes'),
    comments: listOwnRows('recipe_comments'),
    assets: listOwnRows('recipe_assets'),
    nutrition: listOwnRows('recipe_nutrition')[0],
    settings: listOwnRows('recipe_settings')[0],
    recipe_category: listLinkedRows('categories', 'category_id'),
    tags: listLinkedRows('tags', 'tag_id'),
    tools: listLinkedRows('tools', 'tool_id'),
  };
  const directoryName = TEXT_SCHEMA.parse(recipe.id).replace(UUID_WITHOUT_HYPHENS, '$1-$2-$3-$4-$5');
  return {
    ...(await readMealieFields(record, images, `data/recipes/${directoryName}/`)),
    isFavourite:
      listOwnRows('users_to_favorites').length > 0 || userRows.some((row) => FLAG_SCHEMA.parse(row.is_favorite)),
  };
}

/** Reads the `database.json` of a Mealie backup, which has one array for each table, or returns null for other JSON. */
export function readMealieBackup({ getJson, images }: SourceFile): ForeignLibrary | null {
  const tables = getJson();
  if (!isJsonObject(tables) || !('recipes' in tables && 'recipes_ingredients' in tables)) return null;
  const recipes = uniqBy(listRows(tables.recipes), (recipe) => recipe.id ?? recipe);
  assertTransferLimit('recipeCount', recipes.length);
  const selectRows = createRowSelector(tables);
  return recipes.map((recipe) =>
    createLazyRecipeReader(() => readFields(recipe, selectRows, images), NAME_SCHEMA.parse(recipe)),
  );
}
