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

function buildRankQuery(query: RecipeQuery, rankConditions: readonly SqlFragment[], rowLimit: number): SqlFragment {
  const conditions = [...rankConditions];
  if (query.isFavouritesOnly) conditions.unshift({ sql: 'isFavourite = 1', parameters: [] });
  if (query.tagId !== null) {
    conditions.unshift({ sql: 'id IN (SELECT recipeId FROM recipeTags WHERE tagId = ?)', parameters: [query.tagId] });
  }
  return {
    sql: `SELECT * FROM (
      SELECT id, title, totalMinutes, isFavourite, cardColor, cardPattern FROM recipes
      WHERE ${conditions.map(({ sql }) => sql).join(' AND ') || 'TRUE'}
      ORDER BY ${ORDER_CLAUSES[query.sortOrder]} LIMIT ?)`,
    parameters: [...conditions.flatMap(({ parameters }) => parameters), rowLimit],
  };
}

export async function querySummaries(
  connection: SqlConnection,
  query: RecipeQuery,
  { offset, limit }: PageRange,
): Promise<RecipeSummary[]> {
  const rankQueries = buildRankConditions(query.searchTerms).map((conditions) =>
    buildRankQuery(query, conditions, offset + limit),
  );
  const rows = await connection.queryRows<Omit<RecipeSummary, 'isFavourite'> & { isFavourite: number }>(
    `SELECT page.*,
       (SELECT fileName FROM photos WHERE recipeId = page.id AND stepId IS NULL AND position = 0) AS coverFileName
     FROM (${rankQueries.map(({ sql }) => sql).join(' UNION ALL ')} LIMIT ? OFFSET ?) AS page`,
    [...rankQueries.flatMap(({ parameters }) => parameters), limit, offset],
  );
  return rows.map((row) => ({ ...row, isFavourite: row.isFavourite === 1 }));
}
