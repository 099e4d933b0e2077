import isEqual from 'lodash/isEqual';

import type { SortOrder } from '@domain/recipes/sort-order';

import type { FilterFood } from './filter-food';
import type { SearchTerm } from './search-terms';

/** The limit of each list of foods. */
export const MAX_FILTER_FOOD_COUNT = 30;

export interface RecipeFilters {
  /** The limit of prep, cook and waiting time together. A recipe without a total time does not match. */
  readonly maxMinutes: number | null;
  readonly minRating: number | null;
  readonly isNeverCooked: boolean;
  readonly isUntagged: boolean;
  readonly isPossibleDuplicate: boolean;
  /** A recipe must use one of them, or all if `requiresAllFoods`. */
  readonly availableFoods: readonly FilterFood[];
  readonly requiresAllFoods: boolean;
  readonly avoidedFoods: readonly FilterFood[];
}

export const EMPTY_FILTERS: RecipeFilters = {
  maxMinutes: null,
  minRating: null,
  isNeverCooked: false,
  isUntagged: false,
  isPossibleDuplicate: false,
  availableFoods: [],
  requiresAllFoods: false,
  avoidedFoods: [],
};

/** All conditions combine with AND. */
export interface RecipeQuery {
  readonly searchTerms: readonly SearchTerm[];
  readonly tagId: string | null;
  readonly filters: RecipeFilters;
  readonly isFavouritesOnly: boolean;
  readonly sortOrder: SortOrder;
}

export function hasActiveFilters(filters: RecipeFilters): boolean {
  return !isEqual({ ...filters, requiresAllFoods: false }, EMPTY_FILTERS);
}

export function hasFoodFilter({ availableFoods, avoidedFoods }: RecipeFilters): boolean {
  return availableFoods.length > 0 || avoidedFoods.length > 0;
}

/** Returns whether results are ordered by their missing foods, and list them. */
export function isRankedByMissingFoods({ availableFoods }: RecipeFilters): boolean {
  return availableFoods.length > 1;
}
