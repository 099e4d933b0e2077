import type { PageRange, RecipeSummary } from '@domain/recipes/recipe-repository';
import type { RecipeQuery, SortOrder } from '@domain/recipes/recipe-search';

import type { SqlConnection } from './sql-connection';

/** Each clause matches an index, so that SQLite stops reading at the page limit. */
const ORDER_CLAUSES: Record<SortOrder, string> = {
  newest: 'createdAt DESC, titleKey, rowid',
  title: 'titleKey, rowid',
  quickest: 'totalMinutes IS NULL, totalMinutes, titleKey, rowid',
  lastCooked: 'lastCookedAt DESC, titleKey, rowid',
};

/** The recipe count up to which reading all of a tag's recipes is faster than scanning the sort index for them. */
const RARE_TAG_MAX_RECIPE_COUNT = 200;

interface SqlFragment {
  readonly sql: string;
  readonly parameters: readonly (string | number)[];
}

/** GLOB on folded text is used because SQLite on a phone folds ASCII only, and FTS5 does not match inside words. */
function buildContainsCondition(columnName: string, searchTerms: readonly string[]): SqlFragment {
  return {
    sql: `(${searchTerms.map(() => `${columnName} GLOB ?`).join(' AND ')})`,
    parameters: searchTerms.map((term) => `*${term.replace(/[*?[]/g, '[$&]')}*`),
  };
}

/** Returns the conditions of each rank: title matches, then all other matches. */
function buildRankConditions(searchTerms: readonly string[]): SqlFragment[][] {
  if (searchTerms.length === 0) return [[]];
  const titleCondition = buildContainsCondition('titleKey', searchTerms);
  return [
    [titleCondition],
    [{ ...titleCondition, sql: `NOT ${titleCondition.sql}` }, buildContainsCondition('searchText', searchTerms)],
  ];
}

/**
 * SQLite has no statistics by tag, so the form of the condition selects the query plan. `IN` reads and sorts all of
 * the tag's recipes, whereas `EXISTS` scans the sort index and stops at the page limit.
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
  return { sql, parameters: [tagId] };
}

function buildRankQuery(conditions: readonly SqlFragment[], sortOrder: SortOrder, rowLimit: number): SqlFragment {
  return {
    sql: `SELECT * FROM (
      SELECT id, title, totalMinutes, isFavourite, cardColor, cardPattern FROM recipes
      WHERE ${conditions.map(({ sql }) => sql).join(' AND ') || 'TRUE'}
      ORDER BY ${ORDER_CLAUSES[sortOrder]} LIMIT ?)`,
    parameters: [...conditions.flatMap(({ parameters }) => parameters), rowLimit],
  };
}

/** Returns one page of matches. Unless `candidateIds` is null, only the recipes with those ids are read. */
export async function querySummaries(
  connection: SqlConnection,
  query: RecipeQuery,
  { offset, limit }: PageRange,
  candidateIds: readonly string[] | null,
): Promise<RecipeSummary[]> {
  const filterConditions: SqlFragment[] = [];
  if (candidateIds !== null) {
    filterConditions.push({
      sql: 'id IN (SELECT value FROM json_each(?))',
      parameters: [JSON.stringify(candidateIds)],
    });
  }
  if (query.isFavouritesOnly) filterConditions.push({ sql: 'isFavourite = 1', parameters: [] });
  if (query.tagId !== null) filterConditions.push(await buildTagCondition(connection, query.tagId));
  const rankQueries = buildRankConditions(query.searchTerms).map((rankConditions) =>
    buildRankQuery([...filterConditions, ...rankConditions], query.sortOrder, offset + limit),
  );
  const rows = await connection.queryRows<Omit<RecipeSummary, 'isFavourite'> & { isFavourite: number }>(
    `SELECT page.*,
       (SELECT fileName FROM photos WHERE recipeId = page.id AND stepId IS NULL AND position = 0) AS coverFileName
     FROM (${rankQueries.map(({ sql }) => sql).join(' UNION ALL ')} LIMIT ? OFFSET ?) AS page`,
    [...rankQueries.flatMap(({ parameters }) => parameters), limit, offset],
  );
  return rows.map((row) => ({ ...row, isFavourite: row.isFavourite === 1 }));
}
