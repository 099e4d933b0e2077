import type { Ingredient } from '@domain/ingredients/ingredient';
import type { Photo } from '@domain/photos/photo';
import type { Recipe, Step } from '@domain/recipes/recipe';

import type { SqlConnection } from './sql-connection';

type ChildFieldName = 'tagIds' | 'coverPhotos' | 'ingredientSections' | 'stepSections';
type BooleanFieldName = 'hasServingCount' | 'isFavourite';
type RecipeRow = Omit<Recipe, ChildFieldName | BooleanFieldName> & Record<BooleanFieldName, number>;

interface SectionRow {
  readonly id: string;
  readonly kind: 'ingredient' | 'step';
  readonly title: string | null;
}

const REQUESTED_IDS = '(SELECT value FROM json_each(?))';
const REQUESTED_SECTION_IDS = `(SELECT id FROM sections WHERE recipeId IN ${REQUESTED_IDS})`;

/** Reads the recipes with `recipeIds`, in the order in which they were added. The caller holds the database mutex. */
export async function readRecipes(connection: SqlConnection, recipeIds: readonly string[]): Promise<Recipe[]> {
  const parameters = [JSON.stringify(recipeIds)];

  /** Runs `sql`, which selects a `parentId` column, and returns a function that looks up the rows of one parent. */
  async function queryChildRows<Row>(sql: string): Promise<(parentId: string) => Row[]> {
    const rowsByParentId = new Map<string, Row[]>();
    const rows = await connection.queryRows<{ parentId: string }>(`${sql} ORDER BY parentId, position`, parameters);
    for (const { parentId, ...row } of rows) {
      const siblingRows = rowsByParentId.get(parentId) ?? [];
      siblingRows.push(row as Row);
      rowsByParentId.set(parentId, siblingRows);
    }
    return (parentId) => rowsByParentId.get(parentId) ?? [];
  }

  const recipeRows = await connection.queryRows<RecipeRow>(
    `SELECT id, title, description, source, notes, prepMinutes, cookMinutes, servings, hasServingCount, yieldText,
       isFavourite, cardColor, cardPattern, createdAt, updatedAt, lastCookedAt
     FROM recipes WHERE id IN ${REQUESTED_IDS} ORDER BY rowid`,
    parameters,
  );
  const getSections = await queryChildRows<SectionRow>(
    `SELECT recipeId AS parentId, id, kind, title FROM sections WHERE recipeId IN ${REQUESTED_IDS}`,
  );
  const getIngredients = await queryChildRows<Ingredient>(
    `SELECT sectionId AS parentId, id, quantity, quantityMax, unit, name, note
     FROM ingredients WHERE sectionId IN ${REQUESTED_SECTION_IDS}`,
  );
  const getSteps = await queryChildRows<Omit<Step, 'photos'>>(
    `SELECT sectionId AS parentId, id, text, timerSeconds FROM steps WHERE sectionId IN ${REQUESTED_SECTION_IDS}`,
  );
  const getPhotos = await queryChildRows<Photo>(
    `SELECT COALESCE(stepId, recipeId) AS parentId, id, fileName, width, height, byteCount, crc32, createdAt
     FROM photos WHERE recipeId IN ${REQUESTED_IDS}`,
  );
  const getTags = await queryChildRows<{ tagId: string }>(
    `SELECT recipeId AS parentId, tagId FROM recipeTags WHERE recipeId IN ${REQUESTED_IDS}`,
  );

  return recipeRows.map((row) => ({
    ...row,
    hasServingCount: row.hasServingCount === 1,
    isFavourite: row.isFavourite === 1,
    tagIds: getTags(row.id).map(({ tagId }) => tagId),
    coverPhotos: getPhotos(row.id),
    ingredientSections: getSections(row.id)
      .filter(({ kind }) => kind === 'ingredient')
      .map(({ id, title }) => ({ id, title, ingredients: getIngredients(id) })),
    stepSections: getSections(row.id)
      .filter(({ kind }) => kind === 'step')
      .map(({ id, title }) => ({
        id,
        title,
        steps: getSteps(id).map((step) => ({ ...step, photos: getPhotos(step.id) })),
      })),
  }));
}
