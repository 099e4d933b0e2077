import chunk from 'lodash/chunk';
import uniq from 'lodash/uniq';

import type { Recipe } from '@domain/recipes/recipe';
import { getTagKey, type Tag } from '@domain/tags/tag';
import type { NotebookImport, NotebookRepository, NotebookSnapshot } from '@domain/transfer/notebook-repository';
import { assertTransferLimit } from '@domain/transfer/transfer-limits';
import { BATCH_RECIPE_COUNT, type ProgressReporter } from '@domain/transfer/transfer-task';

import type { Database } from './database';
import { readRecipes } from './read-recipes';
import { insertShoppingItems, readShoppingItems } from './shopping-repository';
import type { SqlConnection } from './sql-connection';
import { insertMissingTags, readTags } from './tag-repository';
import { insertRecipes } from './write-recipes';

/** Children come before their parents, because a cascade deletes row by row. Cascades cover the small tables. */
const DELETE_NOTEBOOK_SCRIPT = `
  DELETE FROM photos; DELETE FROM steps; DELETE FROM ingredients; DELETE FROM sections; DELETE FROM recipeTags;
  DELETE FROM recipes; DELETE FROM shoppingItems; DELETE FROM tags WHERE builtIn = 0`;

async function readSnapshot(connection: SqlConnection, reportProgress: ProgressReporter): Promise<NotebookSnapshot> {
  const idRows = await connection.queryRows<{ id: string }>('SELECT id FROM recipes ORDER BY rowid');
  const recipeIds = idRows.map(({ id }) => id);
  const recipes: Recipe[] = [];
  for (const batchIds of chunk(recipeIds, BATCH_RECIPE_COUNT)) {
    recipes.push(...(await readRecipes(connection, batchIds)));
    await reportProgress(recipes.length / recipeIds.length);
  }
  return { recipes, tags: await readTags(connection), shoppingItems: await readShoppingItems(connection) };
}

/** Returns a function that maps the id of one of `importedTags` to the id of the first tag that has the same key. */
function createTagIdResolver(storedTags: readonly Tag[], importedTags: readonly Tag[]): (tagId: string) => string {
  // Reversed, because a Map keeps the last entry of a key.
  const idsByKey = new Map([...storedTags, ...importedTags].reverse().map(({ id, name }) => [getTagKey(name), id]));
  const resolvedIds = new Map(importedTags.map(({ id, name }) => [id, idsByKey.get(getTagKey(name))]));
  return (tagId) => resolvedIds.get(tagId) ?? tagId;
}

/** A notebook past these limits could not be backed up. */
async function assertNotebookWithinLimits(connection: SqlConnection): Promise<void> {
  const [counts] = await connection.queryRows<{ recipeCount: number; tagCount: number }>(
    'SELECT (SELECT COUNT(*) FROM recipes) AS recipeCount, (SELECT COUNT(*) FROM tags) AS tagCount',
  );
  assertTransferLimit('recipeCount', counts?.recipeCount ?? 0);
  assertTransferLimit('tagCount', counts?.tagCount ?? 0);
}

/** Returns the file names of the deleted photos. */
async function deleteNotebook(connection: SqlConnection): Promise<string[]> {
  const photos = await connection.queryRows<{ fileName: string }>('SELECT fileName FROM photos');
  await connection.runScript(DELETE_NOTEBOOK_SCRIPT);
  return photos.map(({ fileName }) => fileName);
}

async function importNotebook(
  connection: SqlConnection,
  { mode, recipes, tags, shoppingItems }: NotebookImport,
  reportProgress: ProgressReporter,
): Promise<string[]> {
  // Resolved before the deletion, so that a tag that Replace restores keeps its id and a draft keeps that tag.
  const resolveTagId = createTagIdResolver(await readTags(connection), tags);
  const deletedFileNames = mode === 'replace' ? await deleteNotebook(connection) : [];
  const resolvedTags = tags.map((tag) => ({ ...tag, id: resolveTagId(tag.id) }));
  await insertMissingTags(connection, resolvedTags);

  const batches = chunk(recipes, BATCH_RECIPE_COUNT);
  for (const [batchIndex, batch] of batches.entries()) {
    await reportProgress(batchIndex / batches.length);
    const resolvedRecipes = batch.map((recipe) => ({ ...recipe, tagIds: uniq(recipe.tagIds.map(resolveTagId)) }));
    await insertRecipes(connection, resolvedRecipes);
  }
  await insertShoppingItems(connection, shoppingItems);
  await assertNotebookWithinLimits(connection);
  await reportProgress(1);
  return deletedFileNames;
}

export function createNotebookRepository(database: Database): NotebookRepository {
  return {
    listTitles: () => database.runQueries((connection) => connection.queryRows('SELECT id, title FROM recipes')),

    findRecipes: (recipeIds) => database.runQueries((connection) => readRecipes(connection, recipeIds)),

    readSnapshot: (reportProgress) => database.runQueries((connection) => readSnapshot(connection, reportProgress)),

    importNotebook: (notebook, reportProgress) =>
      database.runTransaction((connection) => importNotebook(connection, notebook, reportProgress)),
  };
}
