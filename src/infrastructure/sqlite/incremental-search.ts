import type { PageRange, RecipeSummary } from '@domain/recipes/recipe-repository';
import type { RecipeQuery } from '@domain/recipes/recipe-search';

import { querySummaries } from './query-summaries';
import type { SqlConnection } from './sql-connection';

type SummarySearch = (connection: SqlConnection, query: RecipeQuery, page: PageRange) => Promise<RecipeSummary[]>;

/** All matches of `query`, valid while the connection's `total_changes()` equals `changeCount`. */
interface CompleteResult {
  readonly query: RecipeQuery;
  readonly recipeIds: readonly string[];
  readonly changeCount: number;
}

/** Returns true if every match of `query` is also a match of `broaderQuery`. */
function isRefinement(query: RecipeQuery, broaderQuery: RecipeQuery): boolean {
  return (
    query.tagId === broaderQuery.tagId &&
    query.isFavouritesOnly === broaderQuery.isFavouritesOnly &&
    broaderQuery.searchTerms.every((broaderTerm) => query.searchTerms.some((term) => term.includes(broaderTerm)))
  );
}

async function readChangeCount(connection: SqlConnection): Promise<number> {
  const [row] = await connection.queryRows<{ changeCount: number }>('SELECT total_changes() AS changeCount');
  return row?.changeCount ?? NaN;
}

/**
 * A search with less than a page of matches reads every recipe. The returned function caches the ids of those
 * matches, so that the keystrokes that follow read only them. It serves one connection, whose mutex the caller holds.
 */
export function createIncrementalSearch(): SummarySearch {
  let cachedResult: CompleteResult | null = null;

  return async (connection, query, page) => {
    if (query.searchTerms.length === 0) return querySummaries(connection, query, page, null);

    const changeCount = await readChangeCount(connection);
    if (cachedResult?.changeCount === changeCount && isRefinement(query, cachedResult.query)) {
      return querySummaries(connection, query, page, cachedResult.recipeIds);
    }

    const summaries = await querySummaries(connection, query, page, null);
    if (page.offset === 0 && summaries.length < page.limit) {
      cachedResult = { query, recipeIds: summaries.map(({ id }) => id), changeCount };
    }
    return summaries;
  };
}
