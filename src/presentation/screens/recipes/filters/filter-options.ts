import isMatch from 'lodash/isMatch';
import pick from 'lodash/pick';
import without from 'lodash/without';

import { RECIPE_LIMITS } from '@domain/recipes/recipe-limits';
import { EMPTY_FILTERS, type RecipeFilters } from '@domain/search/recipe-query';
import type { Strings } from '@presentation/i18n/strings';

const MAX_MINUTES_OPTIONS = [15, 30, 60, 120];
const MIN_RATING_OPTIONS = [3, 4, 5];
const FLAG_NAMES = ['isNeverCooked', 'isUntagged', 'isPossibleDuplicate'] as const;

export type FoodListName = 'availableFoods' | 'avoidedFoods';

/** A chip, with the `changes` that pressing it makes. */
export interface FilterOption {
  readonly label: string;
  readonly isActive: boolean;
  readonly changes: Partial<RecipeFilters>;
}

interface FilterGroup {
  readonly title: string;
  readonly options: readonly FilterOption[];
}

export function listFilterGroups(filters: RecipeFilters, { detail, search }: Strings): FilterGroup[] {
  function createOption(label: string, values: Partial<RecipeFilters>): FilterOption {
    const isActive = isMatch(filters, values);
    return { label, isActive, changes: isActive ? pick(EMPTY_FILTERS, Object.keys(values)) : values };
  }

  return [
    {
      title: search.time,
      options: MAX_MINUTES_OPTIONS.map((maxMinutes) =>
        createOption(search.formatMaxMinutes(maxMinutes), { maxMinutes }),
      ),
    },
    {
      title: detail.rating,
      options: MIN_RATING_OPTIONS.map((minRating) =>
        createOption(search.formatMinRating(minRating, minRating === RECIPE_LIMITS.rating.max), { minRating }),
      ),
    },
    { title: search.showOnly, options: FLAG_NAMES.map((name) => createOption(search.flags[name], { [name]: true })) },
  ];
}

export function listFoodOptions(filters: RecipeFilters, listName: FoodListName, { search }: Strings): FilterOption[] {
  return filters[listName].map((food) => ({
    label: search[listName].formatChip(food.name),
    isActive: true,
    changes: { [listName]: without(filters[listName], food) },
  }));
}

export function listActiveOptions(filters: RecipeFilters, strings: Strings): FilterOption[] {
  return [
    ...listFilterGroups(filters, strings).flatMap(({ options }) => options.filter(({ isActive }) => isActive)),
    ...listFoodOptions(filters, 'availableFoods', strings),
    ...listFoodOptions(filters, 'avoidedFoods', strings),
  ];
}
