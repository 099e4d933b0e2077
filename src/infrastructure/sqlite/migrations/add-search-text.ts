import { buildSearchColumns, type FieldsByKind, foldFields } from '@domain/search/search-content';

import { type MigrationContext, runInSequence } from './migration';
import { rewriteRows } from './rewrite-rows';
import { FIELDS_BY_KIND_SQL } from '../search/search-content-sql';

/** `foldedText` has a table of its own, because it would triple the pages that a scan of `recipes` reads. */
const EXTEND_SCHEMA_SCRIPT = `
  ALTER TABLE recipes ADD COLUMN ingredientText TEXT NOT NULL DEFAULT '';
  CREATE TABLE foldedRecipes (
    recipeId TEXT PRIMARY KEY ON CONFLICT REPLACE NOT NULL REFERENCES recipes (id) ON DELETE CASCADE,
    foldedText TEXT NOT NULL
  );`;

/** Covers every column that a search of titles and ingredients filters or sorts by. */
const CREATE_INDEX_SQL = `CREATE INDEX recipesForSearch ON recipes (
  createdAt DESC, titleKey, id, ingredientText, isFavourite, totalMinutes, waitingMinutes, rating, lastCookedAt)`;

async function rewriteFoldedRecipes(context: MigrationContext): Promise<void> {
  await context.connection.runScript("INSERT INTO foldedRecipes SELECT id, '' FROM recipes ORDER BY rowid");
  await rewriteRows(context, {
    tableName: 'foldedRecipes',
    selectedColumnsSql: `(SELECT ${FIELDS_BY_KIND_SQL} FROM recipes WHERE id = foldedRecipes.recipeId) AS json`,
    updatedColumnNames: ['foldedText'],
    computeValues: ({ json }: { json: string }) => ({ foldedText: foldFields(JSON.parse(json) as FieldsByKind) }),
  });
}

function rewriteSearchColumns(context: MigrationContext): Promise<void> {
  return rewriteRows(context, {
    tableName: 'recipes',
    selectedColumnsSql: '(SELECT foldedText FROM foldedRecipes WHERE recipeId = recipes.id) AS foldedText',
    updatedColumnNames: ['ingredientText', 'searchText'],
    computeValues: ({ foldedText }: { foldedText: string }) => buildSearchColumns(foldedText),
  });
}

/** Computes all text that a search reads from the stored rows of each recipe. */
export function rewriteSearchText(context: MigrationContext): Promise<void> {
  return runInSequence([rewriteFoldedRecipes, rewriteSearchColumns], context);
}

/** The `searchText` of schema 1 lacks units and section titles. */
export async function addSearchText(context: MigrationContext): Promise<void> {
  await context.connection.runScript(EXTEND_SCHEMA_SCRIPT);
  await rewriteSearchText(context);
  await context.connection.runScript(CREATE_INDEX_SQL);
}
