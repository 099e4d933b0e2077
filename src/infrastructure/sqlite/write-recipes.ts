import without from 'lodash/without';

import type { Photo } from '@domain/photos/photo';
import { getTotalMinutes, type Recipe } from '@domain/recipes/recipe';
import { listVersionsAfterEdit } from '@domain/recipes/recipe-versions';
import { buildSearchColumns, foldFields, getFieldsByKind } from '@domain/search/search-content';
import { foldText } from '@domain/text/fold-text';
import { assertValidRecipe } from '@domain/validation/record-assertions';

import { insertRows } from './connection/insert-rows';
import type { SqlConnection, SqlValue } from './connection/sql-connection';
import { readRecipes } from './read-recipes';

/** The tables that belong to a recipe, parents before children. */
const CHILD_COLUMNS = {
  sections: ['id', 'recipeId', 'kind', 'title', 'position'],
  ingredients: ['id', 'sectionId', 'position', 'quantity', 'quantityMax', 'unit', 'name', 'note'],
  steps: ['id', 'sectionId', 'position', 'text', 'timerSeconds'],
  photos: [
    'id',
    'recipeId',
    'stepId',
    'position',
    'fileName',
    'width',
    'height',
    'byteCount',
    'crc32',
    'sha256',
    'createdAt',
  ],
  recipeTags: ['recipeId', 'tagId', 'position'],
  recipeVersions: ['recipeId', 'position', 'savedAt', 'json'],
} as const;

type ChildTableName = keyof typeof CHILD_COLUMNS;
type ChildRows = Record<ChildTableName, SqlValue[][]>;

/** Returns the rows of `recipes` and `foldedRecipes`. Throws if `recipe` is invalid. */
function buildRecipeRows(recipe: Recipe): { row: Record<string, SqlValue>; foldedRow: SqlValue[] } {
  assertValidRecipe(recipe, [...recipe.ingredientSections, ...recipe.stepSections]);
  const foldedText = foldFields(getFieldsByKind(recipe));
  const row = {
    id: recipe.id,
    title: recipe.title,
    titleKey: foldText(recipe.title),
    prepMinutes: recipe.prepMinutes,
    cookMinutes: recipe.cookMinutes,
    waitingMinutes: recipe.waitingMinutes,
    totalMinutes: getTotalMinutes(recipe),
    servings: recipe.servings,
    hasServingCount: Number(recipe.hasServingCount),
    isFavourite: Number(recipe.isFavourite),
    rating: recipe.rating,
    changeCountsJson: JSON.stringify(recipe.changeCounts),
    originId: recipe.originId,
    revisionId: recipe.revisionId,
    ancestorIdsJson: JSON.stringify(recipe.ancestorIds),
    cardColor: recipe.cardColor,
    cardPattern: recipe.cardPattern,
    createdAt: recipe.createdAt,
    updatedAt: recipe.updatedAt,
    lastCookedAt: recipe.lastCookedAt,
    cookingLogJson: JSON.stringify(recipe.cookingLog),
    stepLengthsJson: JSON.stringify(recipe.stepLengths),
    ...buildSearchColumns(foldedText),
    yieldText: recipe.yieldText,
    description: recipe.description,
    source: recipe.source,
    notes: recipe.notes,
  };
  return { row, foldedRow: [recipe.id, foldedText] };
}

/** The table's conflict clause replaces the row that a recipe already has. */
function upsertFoldedRows(connection: SqlConnection, rows: readonly SqlValue[][]): Promise<void> {
  return insertRows(connection, 'foldedRecipes', ['recipeId', 'foldedText'], rows);
}

function appendChildRows(rows: ChildRows, recipe: Recipe): void {
  function appendPhotoRows(photos: readonly Photo[], stepId: string | null): void {
    photos.forEach(({ id, fileName, width, height, byteCount, crc32, sha256, createdAt }, position) => {
      rows.photos.push([id, recipe.id, stepId, position, fileName, width, height, byteCount, crc32, sha256, createdAt]);
    });
  }

  recipe.ingredientSections.forEach((section, sectionPosition) => {
    rows.sections.push([section.id, recipe.id, 'ingredient', section.title, sectionPosition]);
    section.ingredients.forEach(({ id, quantity, quantityMax, unit, name, note }, position) => {
      rows.ingredients.push([id, section.id, position, quantity, quantityMax, unit, name, note]);
    });
  });

  let stepPosition = 0;
  recipe.stepSections.forEach((section, sectionPosition) => {
    rows.sections.push([section.id, recipe.id, 'step', section.title, sectionPosition]);
    for (const step of section.steps) {
      rows.steps.push([step.id, section.id, stepPosition++, step.text, step.timerSeconds]);
      appendPhotoRows(step.photos, step.id);
    }
  });

  appendPhotoRows(recipe.coverPhotos, null);
  recipe.tagIds.forEach((tagId, position) => rows.recipeTags.push([recipe.id, tagId, position]));
  recipe.earlierVersions.forEach(({ savedAt, content }, position) => {
    rows.recipeVersions.push([recipe.id, position, savedAt, JSON.stringify(content)]);
  });
}

async function insertChildRows(connection: SqlConnection, recipes: readonly Recipe[]): Promise<void> {
  const rows: ChildRows = { sections: [], ingredients: [], steps: [], photos: [], recipeTags: [], recipeVersions: [] };
  for (const recipe of recipes) appendChildRows(rows, recipe);
  for (const tableName of Object.keys(CHILD_COLUMNS) as ChildTableName[]) {
    await insertRows(connection, tableName, CHILD_COLUMNS[tableName], rows[tableName]);
  }
}

/** Inserts new `recipes`, whose tags must exist. The caller holds the transaction. */
export async function insertRecipes(connection: SqlConnection, recipes: readonly Recipe[]): Promise<void> {
  const recipeRows = recipes.map(buildRecipeRows);
  const rows = recipeRows.map(({ row }) => row);
  await insertRows(connection, 'recipes', Object.keys(rows[0] ?? {}), rows.map(Object.values<SqlValue>));
  await upsertFoldedRows(
    connection,
    recipeRows.map(({ foldedRow }) => foldedRow),
  );
  await insertChildRows(connection, recipes);
}

/**
 * Writes no child row. The row is updated, not replaced, so that its timers, progress and shopping links are kept.
 * An update leaves `changeCounts` to the triggers.
 */
async function upsertRecipeRow(connection: SqlConnection, recipe: Recipe): Promise<void> {
  const { row, foldedRow } = buildRecipeRows(recipe);
  const columnNames = Object.keys(row);
  const assignments = without(columnNames, 'changeCountsJson').map((name) => `${name} = excluded.${name}`);
  await connection.runStatement(
    `INSERT INTO recipes (${columnNames.join(', ')}) VALUES (${columnNames.map(() => '?').join(', ')})
     ON CONFLICT (id) DO UPDATE SET ${assignments.join(', ')}`,
    Object.values(row),
  );
  await upsertFoldedRows(connection, [foldedRow]);
}

/** Deletes only the rows of removed tags, because a trigger counts each deletion. */
async function upsertTagRows(connection: SqlConnection, { id, tagIds }: Recipe): Promise<void> {
  const parameters = [id, JSON.stringify(tagIds)];
  await connection.runStatement(
    'DELETE FROM recipeTags WHERE recipeId = ? AND tagId NOT IN (SELECT value FROM json_each(?))',
    parameters,
  );
  await connection.runStatement(
    `INSERT INTO recipeTags (recipeId, tagId, position) SELECT ?, value, key FROM json_each(?) WHERE TRUE
     ON CONFLICT DO UPDATE SET position = excluded.position`,
    parameters,
  );
}

/** Changes fields that are stored in the recipe's own row, if it exists. The caller holds the transaction. */
export async function updateRecipeRow(
  connection: SqlConnection,
  recipeId: string,
  getChanges: (recipe: Recipe) => Partial<Recipe>,
): Promise<void> {
  const [recipe] = await readRecipes(connection, [recipeId]);
  if (recipe !== undefined) await upsertRecipeRow(connection, { ...recipe, ...getChanges(recipe) });
}

/**
 * Inserts or updates `newRecipe`, whose tags must exist, and keeps the text that it replaces as an earlier version.
 * The caller holds the transaction.
 */
export async function upsertRecipe(connection: SqlConnection, newRecipe: Recipe): Promise<void> {
  const [storedRecipe] = await readRecipes(connection, [newRecipe.id]);
  const recipe =
    storedRecipe === undefined
      ? newRecipe
      : { ...newRecipe, earlierVersions: listVersionsAfterEdit(storedRecipe, newRecipe) };
  // A scale factor is relative to the stored servings, so it is reset before an edit replaces them.
  await connection.runStatement(
    `UPDATE cookingProgress SET scaleFactor = 1
           WHERE recipeId = (SELECT id FROM recipes WHERE id = ? AND servings <> ?)`,
    [recipe.id, recipe.servings],
  );
  await upsertRecipeRow(connection, recipe);
  for (const tableName of ['photos', 'sections', 'recipeVersions']) {
    await connection.runStatement(`DELETE FROM ${tableName} WHERE recipeId = ?`, [recipe.id]);
  }
  await insertChildRows(connection, [{ ...recipe, tagIds: [] }]);
  await upsertTagRows(connection, recipe);
}
