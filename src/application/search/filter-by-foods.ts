import chunk from 'lodash/chunk';
import sortBy from 'lodash/sortBy';

import {
  buildPantry,
  computeCoverage,
  type CoverageCounts,
  createCoverageEstimator,
  type Pantry,
} from '@domain/search/available-foods';
import { hasAvoidedFood } from '@domain/search/avoided-foods';
import { isRankedByMissingFoods, MAX_FILTER_FOOD_COUNT, type RecipeFilters } from '@domain/search/recipe-query';
import type { SearchContent } from '@domain/search/search-content';
import type { SearchRepository } from '@domain/search/search-repository';

import type { SearchDependencies } from './search-dependencies';

/** Bounds the parsing between two reads, during which the interface cannot respond. */
const BATCH_RECIPE_COUNT = 20;

type FoodFilters = Pantry & Pick<RecipeFilters, 'requiresAllFoods' | 'avoidedFoods'>;

function isFoodMatch(content: SearchContent, filters: FoodFilters): boolean {
  const { availableFoods, requiresAllFoods, avoidedFoods } = filters;
  if (hasAvoidedFood(content, avoidedFoods)) return false;
  if (availableFoods.length === 0) return true;
  return computeCoverage(content.ingredients, filters).usedFoodCount >= (requiresAllFoods ? availableFoods.length : 1);
}

async function listFirstMatches(
  searchRepository: SearchRepository,
  candidateIds: readonly string[],
  filters: FoodFilters,
  limit: number,
): Promise<string[]> {
  const matchIds: string[] = [];
  for (const batchIds of chunk(candidateIds, BATCH_RECIPE_COUNT)) {
    if (matchIds.length >= limit) break;
    const contents = await searchRepository.findContents(batchIds);
    matchIds.push(...contents.filter((content) => isFoodMatch(content, filters)).map(({ id }) => id));
  }
  return matchIds.slice(0, limit);
}

/** A lower rank is better: the fewest missing foods, and then the most used foods. */
function computeRank({ missingCount, usedFoodCount }: CoverageCounts): number {
  return missingCount * (MAX_FILTER_FOOD_COUNT + 1) - usedFoodCount;
}

/** Parses only the candidates whose estimated rank may put them among the first `limit`. */
async function listBestMatches(
  searchRepository: SearchRepository,
  candidateIds: readonly string[],
  filters: FoodFilters,
  limit: number,
): Promise<string[]> {
  const estimateCoverage = createCoverageEstimator(filters);
  const texts = await searchRepository.findIngredientTexts(candidateIds);
  const estimates = texts.map(({ id, ingredientText }) => ({ id, ...estimateCoverage(ingredientText) }));
  let candidates = sortBy(estimates, 'missingCount');

  let matches: { id: string; rank: number }[] = [];
  while (candidates.length > 0) {
    const batch = candidates.splice(0, BATCH_RECIPE_COUNT);
    const minRanksById = new Map(batch.map((candidate) => [candidate.id, computeRank(candidate)]));
    for (const content of await searchRepository.findContents([...minRanksById.keys()])) {
      if (!isFoodMatch(content, filters)) continue;
      const { missingFoods, usedFoodCount } = computeCoverage(content.ingredients, filters);
      const rank = computeRank({ missingCount: missingFoods.length, usedFoodCount });
      // A rank below its estimate would make the order depend on `limit`.
      matches.push({ id: content.id, rank: Math.max(rank, minRanksById.get(content.id) ?? rank) });
    }
    if (matches.length <= limit) continue;
    matches = sortBy(matches, 'rank').slice(0, limit);
    const cutoffRank = matches.at(-1)?.rank ?? Infinity;
    candidates = candidates.filter((candidate) => computeRank(candidate) < cutoffRank);
  }
  return sortBy(matches, 'rank').map(({ id }) => id);
}

/** Returns the first `limit` of `candidateIds` that pass the food filters. It parses only as many as that takes. */
export async function filterByFoods(
  { searchRepository, shoppingRepository }: SearchDependencies,
  candidateIds: readonly string[],
  filters: RecipeFilters,
  limit: number,
): Promise<string[]> {
  const pantry = buildPantry(filters.availableFoods, await shoppingRepository.readProfile());
  const listMatches = isRankedByMissingFoods(filters) ? listBestMatches : listFirstMatches;
  return listMatches(searchRepository, candidateIds, { ...filters, ...pantry }, limit);
}
