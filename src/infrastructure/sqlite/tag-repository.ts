import differenceBy from 'lodash/differenceBy';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';

import type { TagUpdate } from '@domain/backup/notebook-repository';
import { InvalidRecordError } from '@domain/errors/errors';
import { buildBuiltInTag, BUILT_IN_TAG_KEYS, type BuiltInTagKey, getTagKey, type Tag } from '@domain/tags/tag';
import type { AppliedTagChanges, RecipeTag, TagChanges, TagRepository } from '@domain/tags/tag-repository';
import { foldText } from '@domain/text/fold-text';
import { assertValidTagName } from '@domain/validation/record-assertions';

import { insertRows } from './connection/insert-rows';
import { queryColumn } from './connection/query-column';
import type { SqlConnection } from './connection/sql-connection';
import type { Database } from './database';

const DELETE_TAG_SQL = 'DELETE FROM tags WHERE id = ? AND builtIn = 0';
const DELETE_UNUSED_TAGS_SQL = 'DELETE FROM tags WHERE builtIn = 0 AND id NOT IN (SELECT tagId FROM recipeTags)';

/** Ids are random, so a JSON string that equals one is a reference to its tag. */
const REPLACE_DRAFT_TAG_SQL = `
  UPDATE drafts SET json = replace(json, json_quote(tags.id), json_quote(?)) FROM tags WHERE tags.id = ? AND builtIn = 0`;

const APPEND_TAG_SQL = `
  INSERT INTO recipeTags (recipeId, tagId, position)
  SELECT recipes.id, tags.id, (SELECT COALESCE(MAX(position) + 1, 0) FROM recipeTags WHERE recipeId = recipes.id)
  FROM recipes, tags WHERE recipes.id IN (SELECT value FROM json_each(?)) AND tags.nameKey = ?
  ON CONFLICT DO NOTHING RETURNING recipeId, tagId, position`;

function getTagRank(tag: Tag): number {
  return tag.builtInKey === undefined ? BUILT_IN_TAG_KEYS.length : BUILT_IN_TAG_KEYS.indexOf(tag.builtInKey);
}

export async function readTags(connection: SqlConnection): Promise<Tag[]> {
  const rows = await connection.queryRows<{ id: string; name: string; builtInKey: BuiltInTagKey | null }>(
    'SELECT id, name, builtInKey FROM tags',
  );
  const tags = rows.map(({ id, name, builtInKey }): Tag =>
    builtInKey === null ? { id, name, builtIn: false } : buildBuiltInTag(id, builtInKey),
  );
  return sortBy(tags, getTagRank, (tag) => foldText(tag.name));
}

export async function insertMissingTags(connection: SqlConnection, tags: readonly Tag[]): Promise<void> {
  for (const { name } of tags) assertValidTagName(name);
  const storedKeys = new Set(await queryColumn(connection, 'SELECT nameKey FROM tags'));
  const rows = uniqBy(tags, ({ name }) => getTagKey(name))
    .filter(({ name }) => !storedKeys.has(getTagKey(name)))
    .map((tag) => [tag.id, tag.name, getTagKey(tag.name), Number(tag.builtIn), tag.builtInKey ?? null]);
  await insertRows(connection, 'tags', ['id', 'name', 'nameKey', 'builtIn', 'builtInKey'], rows);
}

function deleteTagsIfUnused(connection: SqlConnection, tagIds: readonly string[]): Promise<void> {
  return connection.runStatement(`${DELETE_UNUSED_TAGS_SQL} AND id IN (SELECT value FROM json_each(?))`, [
    JSON.stringify(tagIds),
  ]);
}

/** Leaves built-in tags unchanged. The caller holds the transaction. */
export async function updateTags(connection: SqlConnection, updates: readonly TagUpdate[]): Promise<void> {
  for (const { id, name } of updates) {
    if (name === null) await deleteTagsIfUnused(connection, [id]);
    else await connection.runStatement('UPDATE tags SET name = ? WHERE id = ? AND builtIn = 0', [name, id]);
  }
}

async function updateRecipeTags(
  connection: SqlConnection,
  recipeIds: readonly string[],
  { addedTags, removedTagIds }: TagChanges,
): Promise<AppliedTagChanges> {
  const recipeIdsJson = JSON.stringify(recipeIds);
  const removedRows = await connection.queryRows<RecipeTag>(
    `DELETE FROM recipeTags
     WHERE recipeId IN (SELECT value FROM json_each(?)) AND tagId IN (SELECT value FROM json_each(?))
     RETURNING recipeId, tagId, position`,
    [recipeIdsJson, JSON.stringify(removedTagIds)],
  );
  const createdTags = differenceBy(addedTags, await readTags(connection), ({ name }) => getTagKey(name));
  await insertMissingTags(connection, createdTags);
  const addedRowLists: RecipeTag[][] = [];
  for (const { name } of addedTags) {
    addedRowLists.push(await connection.queryRows<RecipeTag>(APPEND_TAG_SQL, [recipeIdsJson, getTagKey(name)]));
  }
  return { createdTagIds: createdTags.map(({ id }) => id), addedRows: addedRowLists.flat(), removedRows };
}

async function revertRecipeTags(
  connection: SqlConnection,
  { createdTagIds, addedRows, removedRows }: AppliedTagChanges,
): Promise<void> {
  await connection.runStatement(
    `DELETE FROM recipeTags WHERE (recipeId, tagId) IN (SELECT value ->> 'recipeId', value ->> 'tagId' FROM json_each(?))`,
    [JSON.stringify(addedRows)],
  );
  await connection.runStatement(
    `INSERT INTO recipeTags (recipeId, tagId, position)
     SELECT recipes.id, tags.id, value ->> 'position' FROM json_each(?) CROSS JOIN recipes CROSS JOIN tags
     WHERE recipes.id = value ->> 'recipeId' AND tags.id = value ->> 'tagId'
     ON CONFLICT DO NOTHING`,
    [JSON.stringify(removedRows)],
  );
  await deleteTagsIfUnused(connection, createdTagIds);
}

export function createTagRepository(database: Database): TagRepository {
  return {
    listTags: () => database.runQueries(readTags),

    async countRecipesByTag(recipeIds) {
      const conditionSql = recipeIds === undefined ? '' : 'WHERE recipeId IN (SELECT value FROM json_each(?))';
      const rows = await database.queryRows<{ tagId: string; recipeCount: number }>(
        `SELECT tagId, COUNT(*) AS recipeCount FROM recipeTags ${conditionSql} GROUP BY tagId`,
        recipeIds === undefined ? [] : [JSON.stringify(recipeIds)],
      );
      return new Map(rows.map(({ tagId, recipeCount }) => [tagId, recipeCount]));
    },

    insertMissingTags: (tags) => database.runTransaction((connection) => insertMissingTags(connection, tags)),

    renameTag: (tagId, name) =>
      database.runTransaction((connection) => {
        assertValidTagName(name);
        return connection.runStatement('UPDATE tags SET name = ?, nameKey = ? WHERE id = ? AND builtIn = 0', [
          name,
          getTagKey(name),
          tagId,
        ]);
      }),

    deleteTag: (tagId) => database.runStatement(DELETE_TAG_SQL, [tagId]),

    deleteUnusedTags: () => database.runStatement(DELETE_UNUSED_TAGS_SQL, []),

    mergeTag: (sourceTagId, targetTagId) =>
      database.runTransaction(async (connection) => {
        if (sourceTagId === targetTagId)
          throw new InvalidRecordError(`sourceTagId equals targetTagId "${targetTagId}"`);
        await connection.runStatement(
          `INSERT INTO recipeTags (recipeId, tagId, position)
           SELECT recipeId, ?, position FROM recipeTags JOIN tags ON tags.id = tagId WHERE tagId = ? AND builtIn = 0
           ON CONFLICT DO NOTHING`,
          [targetTagId, sourceTagId],
        );
        await connection.runStatement(REPLACE_DRAFT_TAG_SQL, [targetTagId, sourceTagId]);
        await connection.runStatement(DELETE_TAG_SQL, [sourceTagId]);
      }),

    updateRecipeTags: (recipeIds, changes) =>
      database.runTransaction((connection) => updateRecipeTags(connection, recipeIds, changes)),

    revertRecipeTags: (changes) => database.runTransaction((connection) => revertRecipeTags(connection, changes)),
  };
}
