import { isInRange } from '@domain/errors/number-range';
import { formatQuantity } from '@domain/measures/format-quantity';

import { removeYieldLabel } from '../content/parse-yield';
import { createServingFields, type RecipeContent, type RecipeYield, type StepContent } from '../recipe-content';
import { RECIPE_LIMITS } from '../recipe-limits';
import { getShownServings } from './recipe-scaling';
import type { RecipeView } from './recipe-view';
import { getShownIngredient } from './shown-ingredient';
import { getStepTextSegments } from './shown-step';

/** Returns `yieldText` with the factor before it, such as "2 × 900 g loaf": free text cannot be scaled in place. */
export function getShownYieldText(
  yieldText: string | null,
  { scaleFactor, decimalMark, formatServings = String }: RecipeView,
): string | null {
  if (yieldText === null) return null;
  const text = removeYieldLabel(yieldText, formatServings);
  return scaleFactor === 1 ? text : `${formatQuantity(scaleFactor, null, decimalMark)} × ${text}`;
}

function getShownYield({ servings, hasServingCount, yieldText }: RecipeYield, view: RecipeView): RecipeYield {
  const { scaleFactor, decimalMark, formatServings = String } = view;
  const shownYieldText = getShownYieldText(yieldText, view);
  const shownServings = hasServingCount ? getShownServings({ servings }, scaleFactor) : null;
  if (shownServings === null || (Number.isInteger(shownServings) && isInRange(shownServings, RECIPE_LIMITS.servings))) {
    return { ...createServingFields(shownServings), yieldText: shownYieldText };
  }
  const servingsText = formatServings(formatQuantity(shownServings, null, decimalMark), shownServings);
  return {
    ...createServingFields(null),
    yieldText: shownYieldText === null ? servingsText : `${servingsText} (${shownYieldText})`,
  };
}

/** Returns `recipe` as the screen shows it under `view`, for sharing and printing. */
export function getShownRecipe(recipe: RecipeContent, view: RecipeView): RecipeContent {
  const getShownText = (step: StepContent): string =>
    getStepTextSegments(recipe, step, view)
      .map((segment) => segment.text)
      .join('');

  return {
    ...recipe,
    ...getShownYield(recipe, view),
    ingredientSections: recipe.ingredientSections.map(({ title, ingredients }) => ({
      title,
      ingredients: ingredients.map((ingredient) => getShownIngredient(ingredient, view)),
    })),
    stepSections: recipe.stepSections.map(({ title, steps }) => ({
      title,
      steps: steps.map((step) => ({ text: getShownText(step), timerSeconds: step.timerSeconds })),
    })),
  };
}
