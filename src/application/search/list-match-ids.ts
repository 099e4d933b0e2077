import intersection from 'lodash/intersection';

import type { RecipeQuery } from '@domain/search/recipe-query';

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
): Promise<string[]> {
  const { searchRepository } = dependencies;
  const { isPossibleDuplicate, availableFoods, avoidedFoods } = query.filters;
  const hasFoodFilter = availableFoods.length > 0 || avoidedFoods.length > 0;
  let recipeIds = await searchRepository.listCandidateIds(
    query,
    isPossibleDuplicate || hasFoodFilter ? Infinity : limit,
  );
  if (isPossibleDuplicate) recipeIds = listGroupedIds(recipeIds, await searchRepository.listDuplicateGroups());
  return hasFoodFilter ? filterByFoods(dependencies, recipeIds, query.filters, limit) : recipeIds.slice(0, limit);
}
