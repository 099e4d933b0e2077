import type { Recipe } from '@domain/recipes/recipe';
import type { ShoppingChanges } from '@domain/shopping/shopping-repository';

import type { PlainDate } from './plain-date';
import type { MealRecipe, PlannedMeal, ResolvedMeal } from './planned-meal';

export interface PlanRepository {
  /** Returns the meals from `startDate` to `endDate` inclusive, by date and position. */
  readonly listMeals: (startDate: PlainDate, endDate: PlainDate) => Promise<ResolvedMeal[]>;
  /** Unknown ids are ignored. */
  readonly findMeals: (mealIds: readonly string[]) => Promise<ResolvedMeal[]>;
  /** Returns the recipes by id. Unknown ids are ignored. */
  readonly findMealRecipes: (recipeIds: readonly string[]) => Promise<Map<string, MealRecipe>>;
  /** Returns a position above that of every stored meal. */
  readonly getNextPosition: () => Promise<number>;
  /**
   * Inserts or replaces `meals`, in one transaction with `listChanges`. A meal whose recipe does not exist is stored
   * as text. Rejects with `PlanLimitError` if a date or the plan would have too many meals.
   */
  readonly saveMeals: (meals: readonly PlannedMeal[], listChanges?: ShoppingChanges) => Promise<void>;
  readonly deleteMeals: (mealIds: readonly string[], listChanges: ShoppingChanges) => Promise<void>;
}

export interface SuggestionRepository {
  readonly findRecipes: (recipeIds: readonly string[]) => Promise<Recipe[]>;
  /** Returns the favourites not cooked since the timestamp `cutoff`, the least recently cooked or planned first. */
  readonly listStaleFavourites: (
    cutoff: string,
    excludedIds: readonly string[],
    limit: number,
  ) => Promise<Pick<Recipe, 'id' | 'lastCookedAt'>[]>;
  /**
   * Returns the ids of the recipes whose ingredient names best match `termGroups`. A group matches if one of its
   * lower-case terms is a substring, so the caller verifies each result with the catalogue.
   */
  readonly listCandidateIds: (
    termGroups: readonly (readonly string[])[],
    excludedIds: readonly string[],
    limit: number,
  ) => Promise<string[]>;
}
