import compact from 'lodash/compact';

import type { FieldLocation } from '@domain/search/recipe-match';
import type { SearchRepository } from '@domain/search/search-repository';

import { createIncrementalSearch, type IncrementalSearch } from './incremental-search';
import { FIELD_LIST_SQL } from './search-content-sql';
import { createVocabularyReader } from './vocabulary-reader';
import { queryJsonColumn } from '../connection/query-column';
import type { Database } from '../database';
import { COVER_COLUMN_SQL } from '../read-recipes';

const MAX_CACHED_ROW_COUNT = 1000;

const SUMMARY_SQL = `json_object(
  'id', recipes.id, 'title', title, 'totalMinutes', totalMinutes, 'isFavourite', json(iif(isFavourite, 'true', 'false')),
  'cardColor', cardColor, 'cardPattern', cardPattern, 'coverFileName', (SELECT ${COVER_COLUMN_SQL}))`;

const INGREDIENT_LIST_SQL = `json_object('id', recipes.id, 'ingredients', json(${FIELD_LIST_SQL.ingredient}))`;

const CONTENT_SQL = `json_object(
  'id', recipes.id, 'ingredients', json(${FIELD_LIST_SQL.ingredient}), 'steps', json(${FIELD_LIST_SQL.step}))`;

const FOLDED_RECIPE_SQL = `json_object('id', recipes.id, 'tagIds', json(${FIELD_LIST_SQL.tag}),
  'foldedText', (SELECT foldedText FROM foldedRecipes WHERE recipeId = recipes.id))`;

const FIELD_LIST_CASES = Object.entries(FIELD_LIST_SQL).map(([kind, sql]) => `WHEN '${kind}' THEN ${sql}`);

/** `entry.value` is a `FieldLocation`. */
const FIELD_SQL = `json((
  SELECT json_object('recipeId', recipes.id, 'kind', entry.value ->> 1, 'value', value)
  FROM json_each(CASE entry.value ->> 1 ${FIELD_LIST_CASES.join(' ')} END) WHERE key = entry.value ->> 2 AND value <> ''))`;

/** The title without a bracket or a number at its end, spaces and hyphens: "stirfry" for "Stir-fry 2 (copy)". */
const BASE_TITLE_SQL = `replace(replace(
  rtrim(substr(titleKey, 1, instr(titleKey || ' (', ' (')), ' 0123456789#.!'), ' ', ''), '-', '')`;

/** Different recipes often share a list of one or two ingredients, so the pattern requires three lines. */
const DUPLICATE_GROUPS_SQL = `
  SELECT json_group_array(id) AS json FROM recipes INDEXED BY recipesForSearch
  WHERE ingredientText GLOB '*\n*\n*' GROUP BY ingredientText HAVING COUNT(*) > 1
  UNION ALL
  SELECT json_group_array(id) FROM (SELECT id, ${BASE_TITLE_SQL} AS baseTitle FROM recipes INDEXED BY recipesForSearch)
  WHERE baseTitle <> '' GROUP BY baseTitle HAVING COUNT(*) > 1`;

/** A recipe's id, alone or at the start of an array. */
type RowKey = string | FieldLocation;

/** What searches have read, valid until the next write. */
interface SearchCache {
  readonly revision: number;
  readonly rowsBySql: Record<string, Map<string, unknown>>;
  listCandidateIds?: IncrementalSearch;
}

export function createSearchRepository({ runQueries, getRevision }: Database): SearchRepository {
  const readVocabulary = createVocabularyReader();
  let cache: SearchCache | null = null;

  function getCache(): SearchCache {
    if (cache?.revision !== getRevision()) cache = { revision: getRevision(), rowsBySql: {} };
    return cache;
  }

  /** Returns the value of `rowSql` for each of `keys` that has one. Successive keystrokes mostly show the same rows. */
  async function findRows<Row>(rowSql: string, keys: readonly RowKey[]): Promise<Row[]> {
    if (keys.length === 0) return [];
    return runQueries(async (connection) => {
      const rowsByKey = (getCache().rowsBySql[rowSql] ??= new Map());
      const newKeys = keys.filter((key) => !rowsByKey.has(String(key)));
      if (newKeys.length > 0) {
        const [newRows] = await queryJsonColumn<unknown[]>(
          connection,
          `SELECT json_group_array(iif(recipes.id IS NULL, NULL, ${rowSql}))
           FROM json_each(?) AS entry LEFT JOIN recipes ON recipes.id = COALESCE(entry.atom, entry.value ->> 0)`,
          [JSON.stringify(newKeys)],
        );
        newKeys.forEach((key, index) => rowsByKey.set(String(key), newRows?.[index]));
      }
      const rows = compact(keys.map((key) => rowsByKey.get(String(key)) as Row | null));
      if (rowsByKey.size > MAX_CACHED_ROW_COUNT) rowsByKey.clear();
      return rows;
    });
  }

  return {
    listCandidateIds: (query, limit) =>
      runQueries((connection) => (getCache().listCandidateIds ??= createIncrementalSearch(connection))(query, limit)),
    listDuplicateGroups: () => runQueries((connection) => queryJsonColumn(connection, DUPLICATE_GROUPS_SQL)),
    findSummaries: (recipeIds) => findRows(SUMMARY_SQL, recipeIds),
    findIngredientLists: (recipeIds) => findRows(INGREDIENT_LIST_SQL, recipeIds),
    findContents: (recipeIds) => findRows(CONTENT_SQL, recipeIds),
    findFoldedRecipes: (recipeIds) => findRows(FOLDED_RECIPE_SQL, recipeIds),
    findFields: (locations) => findRows(FIELD_SQL, locations),
    findIngredientTexts: (recipeIds) =>
      findRows("json_object('id', recipes.id, 'ingredientText', ingredientText)", recipeIds),
    readVocabulary: () => runQueries(readVocabulary),
  };
}
