import clamp from 'lodash/clamp';
import round from 'lodash/round';

import type { Language } from '@domain/languages/language';
import type { Unit } from '@domain/measures/unit';
import type { IngredientContent } from '@domain/parsing/ingredient-line/ingredient';
import { readIngredientSpans } from '@domain/parsing/ingredient-line/ingredient-spans';
import { findUnit } from '@domain/parsing/tokens/unit-text';

import type { RecipeContent } from '../recipe-content';
import { RECIPE_LIMITS } from '../recipe-limits';
import type { RecipeView } from './recipe-view';
import { getShownIngredient } from './shown-ingredient';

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

/** Returns false for a line without a quantity, and for a rate such as "100 g per person". */
export function hasScalableQuantity(ingredient: IngredientContent, view: RecipeView): boolean {
  return ingredient.quantity !== null && getShownIngredient(ingredient, { ...view, scaleFactor: 2 }).isScaled === true;
}

/**
 * Returns the factor at which `ingredient` uses up `availableQuantity`, which is in the unit of its unscaled line under
 * `view`. A range counts as its lower bound. `ingredient` must pass `hasScalableQuantity`.
 */
export function getIngredientScaleFactor(
  ingredient: IngredientContent,
  availableQuantity: number,
  view: RecipeView,
): number {
  const unscaled = getShownAmount(ingredient, { ...view, scaleFactor: 1 });
  const scaleFactor = availableQuantity / unscaled.quantity;
  // Floating-point error must not mark the written amounts as scaled.
  if (round(scaleFactor, 6) === 1) return 1;

  const scaled = getShownAmount(ingredient, { ...view, scaleFactor });
  if (unscaled.unit === null || scaled.unit?.kind !== unscaled.unit.kind) return scaleFactor;
  // A converted amount is rounded. If `unscaled` was rounded down, `scaled` can exceed `availableQuantity`.
  const excessRatio = (scaled.quantity * scaled.unit.baseAmount) / (availableQuantity * unscaled.unit.baseAmount);
  return scaleFactor / Math.max(1, round(excessRatio, 6));
}

/** Returns the part of the main amount that starts the name, in `ingredient.unit`: 0.75 for "1 lb 12 oz", else 0. */
function getRemainderQuantity(ingredient: IngredientContent, language: Language): number {
  const span = readIngredientSpans(ingredient, language).amounts[0]?.spans[0];
  return span?.start === 0 && span.terms !== null ? span.quantity - span.terms[0].quantity : 0;
}

function getShownAmount(ingredient: IngredientContent, view: RecipeView): { quantity: number; unit: Unit | null } {
  const shown = getShownIngredient(ingredient, view);
  return { quantity: (shown.quantity ?? 0) + getRemainderQuantity(shown, view.language), unit: findUnit(shown.unit) };
}
