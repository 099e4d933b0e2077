import clamp from 'lodash/clamp';
import round from 'lodash/round';

import type { RecipeContent } from '../recipe-content';
import { RECIPE_LIMITS } from '../recipe-limits';

/** Covers every factor that the servings stepper can reach. */
export const SCALE_FACTOR_RANGE = { min: 0.01, max: 100 } as const;

/** Returns the servings at `scaleFactor`, which may be fractional. Rounding removes floating-point error. */
export function getShownServings(recipe: Pick<RecipeContent, 'servings'>, scaleFactor: number): number {
  return round(recipe.servings * scaleFactor, 6);
}

/** Returns the next whole number of servings above (`direction` 1) or below (-1) `shownServings`, within the limits. */
export function getAdjacentServings(shownServings: number, direction: 1 | -1): number {
  const servings = direction === 1 ? Math.floor(shownServings) + 1 : Math.ceil(shownServings) - 1;
  return clamp(servings, RECIPE_LIMITS.servings.min, RECIPE_LIMITS.servings.max);
}
