import chunk from 'lodash/chunk';

import { buildPantry, countUsedFoods, listMissingFoods, type Pantry } from '@domain/search/available-foods';
import { hasAvoidedFood } from '@domain/search/avoided-foods';
import { type CoverageCounts, createCoverageEstimator } from '@domain/search/estimate-coverage';
import { isRankedByMissingFoods, MAX_FILTER_FOOD_COUNT, type RecipeFilters } from '@domain/search/recipe-query';
import type { IngredientList } from '@domain/search/search-content';
import type { SearchRepository } from '@domain/search/search-repository';

import type { SearchDependencies } from './search-dependencies';

/** Bounds the parsing between two reads, during which the interface cannot respond. */
const BATCH_RECIPE_COUNT = 20;

type FoodFilters = Pantry & Pick<RecipeFilters, 'requiresAllFoods' | 'avoidedFoods'>;

/** Returns those of `recipeIds` that pass `filters`. */
async function findMatches(
  searchRepository: SearchRepository,
  recipeIds: readonly string[],
  { availableFoods, requiresAllFoods, avoidedFoods }: FoodFilters,
  signal?: AbortSignal,
): Promise<IngredientList[]> {
  if (signal?.aborted) throw new Error('The food filter was aborted');
  const minUsedFoodCount = requiresAllFoods ? availableFoods.length : Math.min(1, availableFoods.length);
  const recipes =
    avoidedFoods.length === 0
      ? await searchRepository.findIngredientLists(recipeIds)
      : (await searchRepository.findContents(recipeIds)).filter((content) => !hasAvoidedFood(content, avoidedFoods));
  return recipes.filter(({ ingredients }) => countUsedFoods(ingredients, availableFoods) >= minUsedFoodCount);
}

async function listFirstMatches(
  searchRepository: SearchRepository,
  candidateIds: readonly string[],
  filters: FoodFilters,
  limit: number,
  signal?: AbortSignal,
): Promise<string[]> {
  const matchIds: string[] = [];
  for (const batchIds of chunk(candidateIds, BATCH_RECIPE_COUNT)) {
    if (matchIds.length >= limit) break;
    matchIds.push(...(await findMatches(searchRepository, batchIds, filters, signal)).map(({ id }) => id));
  }
  return matchIds.slice(0, limit);
}

/** A lower rank is better: the fewest missing foods, and then the most used foods. */
function computeRank({ missingCount, usedFoodCount }: CoverageCounts): number {
  return missingCount * (MAX_FILTER_FOOD_COUNT + 1) - usedFoodCount;
}

interface RankedRecipe {
  readonly id: string;
  readonly rank: number;
}

function compareRanks(first: RankedRecipe, second: RankedRecipe): number {
  return first.rank - second.rank;
}

/** Parses only the candidates whose estimated rank may put them among the first `limit`. */
async function listBestMatches(
  searchRepository: SearchRepository,
  candidateIds: readonly string[],
  filters: FoodFilters,
  limit: number,
  signal?: AbortSignal,
): Promise<string[]> {
  const estimateCoverage = createCoverageEstimator(filters);
  const texts = await searchRepository.findIngredientTexts(candidateIds);
  const estimates = texts.map(({ id, ingredientText }) => ({
    id,
    rank: computeRank(estimateCoverage(ingredientText)),
  }));
  let candidates = estimates.sort(compareRanks);

  let matches: RankedRecipe[] = [];
  while (candidates.length > 0) {
    const batchIds = candidates.splice(0, BATCH_RECIPE_COUNT).map(({ id }) => id);
    for (const { id, ingredients } of await findMatches(searchRepository, batchIds, filters, signal)) {
      const missingCount = listMissingFoods(ingredients, filters).length;
      const usedFoodCount = countUsedFoods(ingredients, filters.availableFoods);
      matches.push({ id, rank: computeRank({ missingCount, usedFoodCount }) });
    }
    if (matches.length <= limit) continue;
    matches = matches.sort(compareRanks).slice(0, limit);
    const cutoffRank = matches.at(-1)?.rank ?? Infinity;
    candidates = candidates.filter(({ rank }) => rank < cutoffRank);
  }
  return matches.sort(compareRanks).map(({ id }) => id);
}

/** Returns the first `limit` of `candidateIds` that pass the food filters. It parses only as many as that takes. */
export async function filterByFoods(
  { searchRepository, shoppingRepository }: SearchDependencies,
  candidateIds: readonly string[],
  filters: RecipeFilters,
  limit: number,
  signal?: AbortSignal,
): Promise<string[]> {
  const pantry = buildPantry(filters.availableFoods, await shoppingRepository.readProfile());
  const listMatches = isRankedByMissingFoods(filters) ? listBestMatches : listFirstMatches;
  return listMatches(searchRepository, candidateIds, { ...filters, ...pantry }, limit, signal);
}
