import intersection from 'lodash/intersection';

import { hasFoodFilter, type RecipeQuery } from '@domain/search/recipe-query';

import { filterByFoods } from './filter-by-foods';
import type { SearchDependencies } from './search-dependencies';

/** Returns those of `recipeIds` that are in one of `groups`. A group's first recipe is followed by its others. */
function listGroupedIds(recipeIds: readonly string[], groups: readonly (readonly string[])[]): string[] {
  const groupsById = new Map(groups.flatMap((group) => group.map((id) => [id, group] as const)));
  const orderedGroups = new Set(recipeIds.map((id) => groupsById.get(id)));
  return intersection(
    [...orderedGroups].flatMap((group) => group ?? []),
    recipeIds,
  );
}

/** Returns the ids of the first `limit` results of `query`, in order. `limit` may be `Infinity`. */
export async function listMatchIds(
  dependencies: SearchDependencies,
  query: RecipeQuery,
  limit: number,
  signal?: AbortSignal,
): Promise<string[]> {
  const { searchRepository } = dependencies;
  const { filters } = query;
  const candidateLimit = filters.isPossibleDuplicate || hasFoodFilter(filters) ? Infinity : limit;
  let recipeIds = await searchRepository.listCandidateIds(query, candidateLimit);
  if (filters.isPossibleDuplicate) recipeIds = listGroupedIds(recipeIds, await searchRepository.listDuplicateGroups());
  return hasFoodFilter(filters)
    ? filterByFoods(dependencies, recipeIds, filters, limit, signal)
    : recipeIds.slice(0, limit);
}
