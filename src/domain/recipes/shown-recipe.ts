import type { AmountView } from '@domain/amounts/amount-view';
import { getShownIngredient } from '@domain/amounts/shown-ingredient';
import { getStepTextSegments } from '@domain/amounts/step-text-segments';
import { formatQuantity } from '@domain/quantities/format-quantity';

import { createServingFields, type RecipeContent, type RecipeYield } from './recipe-content';
import { isInRange, RECIPE_LIMITS } from './recipe-limits';
import { getShownServings } from './recipe-scaling';

/** Returns `yieldText` with the factor before it, such as "2 × 900 g loaf": free text cannot be scaled in place. */
export function getShownYieldText(yieldText: string | null, scaleFactor: number): string | null {
  return yieldText === null || scaleFactor === 1 ? yieldText : `${formatQuantity(scaleFactor)} × ${yieldText}`;
}

function getShownYield({ servings, hasServingCount, yieldText }: RecipeYield, scaleFactor: number): RecipeYield {
  if (scaleFactor === 1 || !hasServingCount) {
    return { servings, hasServingCount, yieldText: getShownYieldText(yieldText, scaleFactor) };
  }
  const shownServings = getShownServings({ servings }, scaleFactor);
  return Number.isInteger(shownServings) && isInRange(shownServings, RECIPE_LIMITS.servings)
    ? { ...createServingFields(shownServings), yieldText: null }
    : { ...createServingFields(null), yieldText: `${formatQuantity(shownServings)} servings` };
}

/** Returns `recipe` as the screen shows it under `view`, for sharing and printing. */
export function getShownRecipe(recipe: RecipeContent, view: AmountView): RecipeContent {
  const getShownText = (text: string): string =>
    getStepTextSegments(text, view)
      .map((segment) => segment.text)
      .join('');

  return {
    ...recipe,
    ...getShownYield(recipe, view.scaleFactor),
    ingredientSections: recipe.ingredientSections.map(({ title, ingredients }) => ({
      title,
      ingredients: ingredients.map((ingredient) => getShownIngredient(ingredient, view)),
    })),
    stepSections: recipe.stepSections.map(({ title, steps }) => ({
      title,
      steps: steps.map(({ text, timerSeconds }) => ({ text: getShownText(text), timerSeconds })),
    })),
  };
}
