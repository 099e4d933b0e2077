import type { Photo } from '@domain/photos/photo';
import { getTotalMinutes, type Recipe } from '@domain/recipes/recipe';
import { buildSearchText } from '@domain/recipes/recipe-search';
import { foldText } from '@domain/text/fold-text';

import { insertRows } from './insert-rows';
import type { SqlConnection, SqlValue } from './sql-connection';

/** The tables that belong to a recipe, parents before children. */
const CHILD_COLUMNS = {
  sections: ['id', 'recipeId', 'kind', 'title', 'position'],
  ingredients: ['id', 'sectionId', 'position', 'quantity', 'quantityMax', 'unit', 'name', 'note'],
  steps: ['id', 'sectionId', 'position', 'text', 'timerSeconds'],
  photos: ['id', 'recipeId', 'stepId', 'position', 'fileName', 'width', 'height', 'byteCount', 'crc32', 'createdAt'],
  recipeTags: ['recipeId', 'tagId', 'position'],
} as const;

type ChildTableName = keyof typeof CHILD_COLUMNS;
type ChildRows = Record<ChildTableName, SqlValue[][]>;

function buildRecipeRow(recipe: Recipe): Record<string, SqlValue> {
  return {
    id: recipe.id,
    title: recipe.title,
    titleKey: foldText(recipe.title),
    prepMinutes: recipe.prepMinutes,
    cookMinutes: recipe.cookMinutes,
    totalMinutes: getTotalMinutes(recipe),
    servings: recipe.servings,
    hasServingCount: Number(recipe.hasServingCount),
    isFavourite: Number(recipe.isFavourite),
    cardColor: recipe.cardColor,
    cardPattern: recipe.cardPattern,
    createdAt: recipe.createdAt,
    updatedAt: recipe.updatedAt,
    lastCookedAt: recipe.lastCookedAt,
    searchText: buildSearchText(recipe),
    yieldText: recipe.yieldText,
    description: recipe.description,
    source: recipe.source,
    notes: recipe.notes,
  };
}

function appendChildRows(rows: ChildRows, recipe: Recipe): void {
  function appendPhotoRows(photos: readonly Photo[], stepId: string | null): void {
    photos.forEach(({ id, fileName, width, height, byteCount, crc32, createdAt }, position) => {
      rows.photos.push([id, recipe.id, stepId, position, fileName, width, height, byteCount, crc32, createdAt]);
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
}

async function insertChildRows(connection: SqlConnection, recipes: readonly Recipe[]): Promise<void> {
  const rows: ChildRows = { sections: [], ingredients: [], steps: [], photos: [], recipeTags: [] };
  for (const recipe of recipes) appendChildRows(rows, recipe);
  for (const tableName of Object.keys(CHILD_COLUMNS) as ChildTableName[]) {
    await insertRows(connection, tableName, CHILD_COLUMNS[tableName], rows[tableName]);
  }
}

/** Inserts new `recipes`, whose tags must exist. The caller holds the transaction. */
export async function insertRecipes(connection: SqlConnection, recipes: readonly Recipe[]): Promise<void> {
  const rows = recipes.map(buildRecipeRow);
  await insertRows(connection, 'recipes', Object.keys(rows[0] ?? {}), rows.map(Object.values<SqlValue>));
  await insertChildRows(connection, recipes);
}

/**
 * Inserts or updates `recipe`, whose tags must exist. The caller holds the transaction.
 * The recipe row is updated, not replaced, so that its timers, progress and shopping links are kept.
 */
export async function upsertRecipe(connection: SqlConnection, recipe: Recipe): Promise<void> {
  const row = buildRecipeRow(recipe);
  const columnNames = Object.keys(row);
  await connection.runStatement(
    `INSERT INTO recipes (${columnNames.join(', ')}) VALUES (${columnNames.map(() => '?').join(', ')})
     ON CONFLICT (id) DO UPDATE SET ${columnNames.map((name) => `${name} = excluded.${name}`).join(', ')}`,
    Object.values(row),
  );
  for (const tableName of ['photos', 'sections', 'recipeTags']) {
    await connection.runStatement(`DELETE FROM ${tableName} WHERE recipeId = ?`, [recipe.id]);
  }
  await insertChildRows(connection, [recipe]);
}
