import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';

import { BUILT_IN_TAG_NAMES, getTagKey, type Tag } from '@domain/tags/tag';
import type { TagRepository } from '@domain/tags/tag-repository';
import { foldText } from '@domain/text/fold-text';

import type { Database } from './database';
import { insertRows } from './insert-rows';
import type { SqlConnection } from './sql-connection';

function getTagRank(tag: Tag): number {
  return tag.builtIn ? BUILT_IN_TAG_NAMES.findIndex((name) => name === tag.name) : BUILT_IN_TAG_NAMES.length;
}

export async function readTags(connection: SqlConnection): Promise<Tag[]> {
  const rows = await connection.queryRows<{ id: string; name: string; builtIn: number }>(
    'SELECT id, name, builtIn FROM tags',
  );
  const tags = rows.map((row) => ({ ...row, builtIn: row.builtIn === 1 }));
  return sortBy(tags, getTagRank, (tag) => foldText(tag.name));
}

export async function insertMissingTags(connection: SqlConnection, tags: readonly Tag[]): Promise<void> {
  const storedRows = await connection.queryRows<{ nameKey: string }>('SELECT nameKey FROM tags');
  const storedKeys = new Set(storedRows.map(({ nameKey }) => nameKey));
  const rows = uniqBy(tags, ({ name }) => getTagKey(name))
    .filter(({ name }) => !storedKeys.has(getTagKey(name)))
    .map(({ id, name, builtIn }) => [id, name, getTagKey(name), Number(builtIn)]);
  await insertRows(connection, 'tags', ['id', 'name', 'nameKey', 'builtIn'], rows);
}

export function createTagRepository(database: Database): TagRepository {
  return {
    listTags: () => database.runQueries(readTags),

    async countRecipesByTag() {
      const rows = await database.runQueries((connection) =>
        connection.queryRows<{ tagId: string; recipeCount: number }>(
          'SELECT tagId, COUNT(*) AS recipeCount FROM recipeTags GROUP BY tagId',
        ),
      );
      return new Map(rows.map(({ tagId, recipeCount }) => [tagId, recipeCount]));
    },

    insertMissingTags: (tags) => database.runTransaction((connection) => insertMissingTags(connection, tags)),

    renameTag: (tagId, name) =>
      database.runTransaction((connection) =>
        connection.runStatement('UPDATE tags SET name = ?, nameKey = ? WHERE id = ? AND builtIn = 0', [
          name,
          getTagKey(name),
          tagId,
        ]),
      ),

    deleteTag: (tagId) =>
      database.runTransaction((connection) =>
        connection.runStatement('DELETE FROM tags WHERE id = ? AND builtIn = 0', [tagId]),
      ),
  };
}
