import type { RecipeListState } from '@application/recipes/recipe-list-store';
import { hasActiveFilters } from '@domain/search/recipe-query';

export function isListFiltered({ loadedQuery }: RecipeListState): boolean {
  return loadedQuery.searchTerms.length > 0 || loadedQuery.tagId !== null || hasActiveFilters(loadedQuery.filters);
}

export function getContentKind(state: RecipeListState): 'loading' | 'failed' | 'empty' | 'noMatches' | 'grid' {
  if (state.status !== 'ready') return state.status;
  if (state.summaries.length > 0) return 'grid';
  return isListFiltered(state) ? 'noMatches' : 'empty';
}
