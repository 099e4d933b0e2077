import isEqual from 'lodash/isEqual';

import type { RecipeQuery } from '@domain/search/recipe-query';
import type { SearchTerm } from '@domain/search/search-terms';

import { runSearchPass } from './run-search-pass';
import { PASS_BUILDERS } from './search-conditions';
import type { SqlConnection } from '../connection/sql-connection';

/** With more candidates, scanning an index up to the limit is faster than reading them all. */
const MAX_CACHED_ID_COUNT = 500;
const MAX_CACHED_RESULT_COUNT = 8;

export type IncrementalSearch = (query: RecipeQuery, limit: number) => Promise<string[]>;

/** All candidates of `query` up to and including one pass. */
interface CompleteResult {
  readonly query: RecipeQuery;
  readonly passIndex: number;
  readonly recipeIds: readonly string[];
}

/** Returns true if every recipe that matches `term` also matches `broaderTerm`. */
function isNarrowerTerm(term: SearchTerm, broaderTerm: SearchTerm): boolean {
  return (
    term.text.includes(broaderTerm.text) &&
    term.forms.every((form) => form.includes(broaderTerm.text) || broaderTerm.forms.includes(form)) &&
    term.tagIds.every((tagId) => broaderTerm.tagIds.includes(tagId))
  );
}

/** Returns true if every candidate of `query` is also a candidate of `broaderQuery`. */
function isRefinement(query: RecipeQuery, broaderQuery: RecipeQuery): boolean {
  return (
    query.tagId === broaderQuery.tagId &&
    query.isFavouritesOnly === broaderQuery.isFavouritesOnly &&
    isEqual(query.filters, broaderQuery.filters) &&
    broaderQuery.searchTerms.every((broaderTerm) => query.searchTerms.some((term) => isNarrowerTerm(term, broaderTerm)))
  );
}

/**
 * Returns a search that runs one pass after another until it has `limit` candidates. A pass with few matches reads
 * every recipe, so their ids are cached, and the keystrokes that follow read only them. It is valid until the next write.
 */
export function createIncrementalSearch(connection: SqlConnection): IncrementalSearch {
  let results: readonly CompleteResult[] = [];

  return async (query, limit) => {
    const scopes = results.filter((result) => isRefinement(query, result.query));
    let recipeIds: string[] = [];
    for (const [passIndex, buildPass] of PASS_BUILDERS.entries()) {
      const scopeIds = scopes.find((scope) => scope.passIndex >= passIndex)?.recipeIds;
      if (scopeIds?.length === recipeIds.length) continue;
      const pass = buildPass(query.searchTerms);
      // A pass with preferences reads every recipe regardless of its limit.
      const totalLimit =
        pass.isExhaustive && pass.preferences.length > 0 ? Math.max(limit, MAX_CACHED_ID_COUNT) : limit;
      const range = { limit: totalLimit - recipeIds.length, scopeIds, excludedIds: recipeIds };
      recipeIds = recipeIds.concat(await runSearchPass(connection, query, pass, range));
      if (pass.isExhaustive && recipeIds.length < Math.min(totalLimit, scopeIds?.length ?? MAX_CACHED_ID_COUNT)) {
        results = [{ query, passIndex, recipeIds }, ...results].slice(0, MAX_CACHED_RESULT_COUNT);
      }
      if (recipeIds.length >= limit || query.searchTerms.length === 0) break;
    }
    return recipeIds.slice(0, limit);
  };
}
