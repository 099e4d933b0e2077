import uniq from 'lodash/uniq';

import type { Clock } from '@domain/device/clock';
import { MILLISECONDS_PER_DAY } from '@domain/measures/time-units';
import { type FreshFoodMatch, listFoodTerms, listFreshFoods, rankByFreshFoods } from '@domain/planning/fresh-foods';
import { type PlainDate, getWeekEnd, offsetDate } from '@domain/planning/plain-date';
import type { PlanRepository, SuggestionRepository } from '@domain/planning/plan-repository';
import type { MealRecipe, PlannedMeal } from '@domain/planning/planned-meal';

/** A favourite that was cooked or planned within this many days is not suggested. */
const RECENT_DAY_COUNT = 21;

const SUGGESTIONS_PER_REASON = 3;

// These bound the parsing, regardless of the size of the notebook and the plan.
const MAX_WEEK_RECIPE_COUNT = 30;
const MAX_SEARCHED_FOOD_COUNT = 20;
const MAX_CANDIDATE_COUNT = 20;

export type SuggestionReason =
  | { readonly kind: 'freshFoods'; readonly foodNames: readonly string[] }
  | { readonly kind: 'favourite'; readonly lastCookedAt: string | null };

export interface RecipeSuggestion {
  readonly recipe: MealRecipe;
  readonly reason: SuggestionReason;
}

interface Dependencies {
  readonly planRepository: PlanRepository;
  readonly suggestionRepository: SuggestionRepository;
  readonly clock: Clock;
}

function listRecipeIds(meals: readonly PlannedMeal[]): string[] {
  return uniq(meals.flatMap(({ recipeId }) => recipeId ?? []));
}

async function findFreshFoodMatches(
  repository: SuggestionRepository,
  weekRecipeIds: readonly string[],
): Promise<FreshFoodMatch[]> {
  const weekFoods = listFreshFoods(await repository.findRecipes(weekRecipeIds.slice(0, MAX_WEEK_RECIPE_COUNT)));
  if (weekFoods.length === 0) return [];
  const termGroups = weekFoods.slice(0, MAX_SEARCHED_FOOD_COUNT).map(listFoodTerms);
  const candidateIds = await repository.listCandidateIds(termGroups, weekRecipeIds, MAX_CANDIDATE_COUNT);
  return rankByFreshFoods(await repository.findRecipes(candidateIds), weekFoods).slice(0, SUGGESTIONS_PER_REASON);
}

/** Returns recipes that the week lacks: those that share its fresh foods, then favourites not cooked recently. */
export async function suggestRecipes(
  { planRepository, suggestionRepository, clock }: Dependencies,
  weekStart: PlainDate,
): Promise<RecipeSuggestion[]> {
  const recentMeals = await planRepository.listMeals(offsetDate(weekStart, -RECENT_DAY_COUNT), getWeekEnd(weekStart));
  const weekRecipeIds = listRecipeIds(recentMeals.filter(({ date }) => date >= weekStart));
  const reasonsByRecipeId = new Map<string, SuggestionReason>();

  for (const { recipeId, foodNames } of await findFreshFoodMatches(suggestionRepository, weekRecipeIds)) {
    reasonsByRecipeId.set(recipeId, { kind: 'freshFoods', foodNames });
  }

  const cutoff = new Date(clock.getNow() - RECENT_DAY_COUNT * MILLISECONDS_PER_DAY).toISOString();
  const excludedIds = [...listRecipeIds(recentMeals), ...reasonsByRecipeId.keys()];
  const favourites = await suggestionRepository.listStaleFavourites(cutoff, excludedIds, SUGGESTIONS_PER_REASON);
  for (const { id, lastCookedAt } of favourites) reasonsByRecipeId.set(id, { kind: 'favourite', lastCookedAt });

  const recipesById = await planRepository.findMealRecipes([...reasonsByRecipeId.keys()]);
  return [...reasonsByRecipeId].flatMap(([recipeId, reason]) => {
    const recipe = recipesById.get(recipeId);
    return recipe === undefined ? [] : { recipe, reason };
  });
}
