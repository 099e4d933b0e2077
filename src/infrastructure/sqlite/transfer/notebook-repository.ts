import uniq from 'lodash/uniq';

import { NO_ENTRY_IDS } from '@domain/backup/manifest';
import type { NotebookImport, NotebookRepository } from '@domain/backup/notebook-repository';
import { processInBatches, type ProgressReporter } from '@domain/backup/transfer-task';
import type { Recipe } from '@domain/recipes/recipe';
import { getTagKey, type Tag } from '@domain/tags/tag';

import { markNotebookExported } from './change-log';
import type { SqlConnection } from '../connection/sql-connection';
import type { Database } from '../database';
import { insertEntryDeletions, readDeletedEntryIds, readEntryIds } from './entry-deletions';
import { writeImportJournal } from './import-journal';
import { mergePlannedMeals, mergeShoppingItems, updateRecipes } from './merge-records';
import { readRecipes } from '../read-recipes';
import { readSnapshot } from './read-snapshot';
import { mergeRecipeDeletions, readRecipeDeletions } from './recipe-deletions';
import { readIndexedRecipes, readSerializedRecipes } from './recipe-queries';
import { queryColumn } from '../connection/query-column';
import { writeShoppingItems, writeShoppingProfile } from '../shopping-repository';
import { insertMissingTags, readTags, updateTags } from '../tag-repository';
import { insertRecipes } from '../write-recipes';

/**
 * Children come before their parents, because a cascade deletes row by row. Cascades cover the small tables, and
 * `recipeTags`, whose trigger then has no recipe to update.
 */
const DELETE_NOTEBOOK_SCRIPT = `
  DELETE FROM photos; DELETE FROM steps; DELETE FROM ingredients; DELETE FROM sections;
  DELETE FROM plannedMeals; DELETE FROM recipes; DELETE FROM shoppingItems; DELETE FROM tags WHERE builtIn = 0;
  DELETE FROM recipeDeletions; DELETE FROM entryDeletions; DELETE FROM recoveryReports`;

/** Returns a function that maps the id of one of `importedTags` to the id of the first tag that has the same key. */
function createTagIdResolver(storedTags: readonly Tag[], importedTags: readonly Tag[]): (tagId: string) => string {
  // Reversed, because a Map keeps the last entry of a key.
  const idsByKey = new Map([...storedTags, ...importedTags].reverse().map(({ id, name }) => [getTagKey(name), id]));
  const resolvedIds = new Map(importedTags.map(({ id, name }) => [id, idsByKey.get(getTagKey(name))]));
  return (tagId) => resolvedIds.get(tagId) ?? tagId;
}

async function importNotebook(
  connection: SqlConnection,
  notebook: NotebookImport,
  reportProgress: ProgressReporter,
): Promise<string[]> {
  const { mode, recipes, tags, shoppingItems } = notebook;
  // Resolved before the deletion, so that a tag that Replace restores keeps its id and a draft keeps that tag.
  const resolveTagId = createTagIdResolver(await readTags(connection), tags);
  const deletedFileNames = mode === 'replace' ? await queryColumn(connection, 'SELECT fileName FROM photos') : [];
  if (mode === 'replace') await connection.runScript(DELETE_NOTEBOOK_SCRIPT);
  const resolvedTags = tags.map((tag) => ({ ...tag, id: resolveTagId(tag.id) }));
  await insertMissingTags(connection, resolvedTags);
  const resolveTags = (recipe: Recipe): Recipe => ({ ...recipe, tagIds: uniq(recipe.tagIds.map(resolveTagId)) });
  const updatedRecipes = notebook.updatedRecipes.map(resolveTags);
  await updateRecipes(connection, { ...notebook, updatedRecipes }, () => reportProgress(0));

  await processInBatches(recipes, reportProgress, (batch) => insertRecipes(connection, batch.map(resolveTags)));
  await updateTags(connection, notebook.tagUpdates);
  await mergeRecipeDeletions(connection, notebook.deletions);
  const locallyDeletedIds = await readDeletedEntryIds(connection);
  await insertEntryDeletions(connection, notebook.deletedEntryIds);
  await mergePlannedMeals(connection, notebook, notebook.restoresMeals ? NO_ENTRY_IDS : locallyDeletedIds);
  if (mode === 'replace') {
    await writeShoppingItems(connection, shoppingItems);
    await writeShoppingProfile(connection, notebook.shoppingProfile);
  } else {
    await mergeShoppingItems(connection, notebook, notebook.restoresItems ? NO_ENTRY_IDS : locallyDeletedIds);
  }
  if (notebook.isBackedUp) await markNotebookExported(connection);
  await writeImportJournal(connection, notebook);
  await reportProgress(1);
  return deletedFileNames;
}

export function createNotebookRepository(database: Database): NotebookRepository {
  return {
    readIndex: () =>
      database.runQueries(async (connection) => ({
        recipes: await readIndexedRecipes(connection),
        deletions: await readRecipeDeletions(connection),
      })),

    readEntryIds: () => database.runQueries(readEntryIds),

    readDeletedEntryIds: () => database.runQueries(readDeletedEntryIds),

    updateRecipes: (updates) => database.runTransaction((connection) => updateRecipes(connection, updates)),

    findRecipes: (recipeIds) => database.runQueries((connection) => readRecipes(connection, recipeIds)),

    findSerializedRecipes: (recipeIds) =>
      database.runQueries((connection) => readSerializedRecipes(connection, recipeIds)),

    savePhotoDigests: (digestsByFileName) =>
      database.runStatement(
        'UPDATE photos SET sha256 = digests.value FROM json_each(?) AS digests WHERE fileName = digests.key',
        [JSON.stringify(Object.fromEntries(digestsByFileName))],
      ),

    readSnapshot: (reportProgress) => readSnapshot(database, reportProgress),

    importNotebook: (notebook, reportProgress) =>
      database.runTransaction((connection) => importNotebook(connection, notebook, reportProgress)),
  };
}
