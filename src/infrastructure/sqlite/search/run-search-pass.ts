import type { SortOrder } from '@domain/recipes/sort-order';
import { listIncludedNames } from '@domain/search/filter-food';
import type { RecipeFilters, RecipeQuery } from '@domain/search/recipe-query';

import { matchSubstrings, type SearchPass } from './search-conditions';
import { createFragment, joinConditions, type SqlFragment } from './sql-fragment';
import { queryJsonColumn } from '../connection/query-column';
import type { SqlConnection } from '../connection/sql-connection';

/** Each clause matches an index, so that SQLite stops reading at the limit. */
const ORDER_CLAUSES: Record<SortOrder, string> = {
  newest: 'createdAt DESC, titleKey, rowid',
  title: 'titleKey, rowid',
  quickest: 'totalMinutes IS NULL, totalMinutes, titleKey, rowid',
  lastCooked: 'lastCookedAt DESC, titleKey, rowid',
};

/** The recipe count up to which reading all of a tag's recipes is faster than scanning the sort index for them. */
const RARE_TAG_MAX_RECIPE_COUNT = 200;

const NO_LIMIT = -1;

/**
 * SQLite has no statistics by tag, so the form of the condition selects the query plan. `IN` reads and sorts all of
 * the tag's recipes, whereas `EXISTS` scans the sort index and stops at the limit.
 */
async function buildTagCondition(connection: SqlConnection, tagId: string): Promise<SqlFragment> {
  const excessRows = await connection.queryRows('SELECT 1 FROM recipeTags WHERE tagId = ? LIMIT 1 OFFSET ?', [
    tagId,
    RARE_TAG_MAX_RECIPE_COUNT,
  ]);
  const sql =
    excessRows.length === 0
      ? 'id IN (SELECT recipeId FROM recipeTags WHERE tagId = ?)'
      : 'EXISTS (SELECT 1 FROM recipeTags WHERE recipeId = recipes.id AND tagId = ?)';
  return createFragment(sql, tagId);
}

function buildFilterCondition(filters: RecipeFilters): SqlFragment {
  const { maxMinutes, minRating, isNeverCooked, isUntagged, availableFoods, requiresAllFoods } = filters;
  const foodConditions = availableFoods.map((food) =>
    matchSubstrings('ingredientText', listIncludedNames(food, food.language)),
  );
  return joinConditions('AND', [
    maxMinutes !== null && createFragment('totalMinutes + COALESCE(waitingMinutes, 0) <= ?', maxMinutes),
    minRating !== null && createFragment('rating >= ?', minRating),
    // The unary plus keeps SQLite on the sort index, so that it stops at the limit.
    isNeverCooked && createFragment('+lastCookedAt IS NULL'),
    isUntagged && createFragment('NOT EXISTS (SELECT 1 FROM recipeTags WHERE recipeId = recipes.id)'),
    foodConditions.length > 0 && joinConditions(requiresAllFoods ? 'AND' : 'OR', foodConditions),
  ]);
}

interface PassRange {
  readonly limit: number;
  /** The only recipes to read, or undefined for all. */
  readonly scopeIds: readonly string[] | undefined;
  readonly excludedIds: readonly string[];
}

/** Returns the ids of the first `limit` matches of a pass. */
export async function runSearchPass(
  connection: SqlConnection,
  query: RecipeQuery,
  { columnName, condition, preferences }: SearchPass,
  { limit, scopeIds, excludedIds }: PassRange,
): Promise<string[]> {
  const { sql, parameters } = joinConditions('AND', [
    scopeIds !== undefined && createFragment('id IN (SELECT value FROM json_each(?))', JSON.stringify(scopeIds)),
    query.isFavouritesOnly && createFragment('isFavourite = 1'),
    query.tagId !== null && (await buildTagCondition(connection, query.tagId)),
    buildFilterCondition(query.filters),
    // `iif` and the plus of the limit hide the parameters from the planner, which would compile the statement twice.
    { ...condition, sql: `iif(${condition.sql}, 1, 0)` },
    excludedIds.length > 0 && createFragment('id NOT IN (SELECT value FROM json_each(?))', JSON.stringify(excludedIds)),
  ]);
  // The covering index is a quarter of the table's size, so scanning it is faster in every sort order.
  const isIndexScan = columnName === 'ingredientText' || (columnName === 'titleKey' && limit === Infinity);
  const indexClause = isIndexScan && scopeIds === undefined ? 'INDEXED BY recipesForSearch' : '';
  // Outside a condition, SQLite evaluates every operand of AND and OR.
  const orderTerms = [
    ...preferences.map((preference) => `iif(${preference.sql}, 0, 1)`),
    ORDER_CLAUSES[query.sortOrder],
  ];
  const [recipeIds = []] = await queryJsonColumn<string[]>(
    connection,
    `SELECT json_group_array(id) FROM (
       SELECT id FROM recipes ${indexClause} WHERE ${sql} ORDER BY ${orderTerms.join(', ')} LIMIT +?)`,
    [
      ...parameters,
      ...preferences.flatMap((preference) => preference.parameters),
      Number.isFinite(limit) ? limit : NO_LIMIT,
    ],
  );
  return recipeIds;
}
