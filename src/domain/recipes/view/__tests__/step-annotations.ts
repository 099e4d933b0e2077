import { type AmountView, type UnitSystem } from '@domain/measures/amount-view';
import { listSteps } from '@domain/recipes/recipe';
import { buildRecipe } from '@test/builders/recipe-builders';

import { getRecipeView } from '../recipe-view';
import { getStepTextSegments } from '../shown-step';

export function listSegments(text: string, view: AmountView, ingredientNames: string[] = []) {
  const recipe = buildRecipe({ ingredients: ingredientNames.map((name) => ({ name })), steps: [{ text }] });
  return getStepTextSegments(recipe, listSteps(recipe)[0], getRecipeView(recipe, view));
}

/** Annotates `markedText` without its parts in braces, and returns it with the actual annotations in braces. */
export function annotateText(
  markedText: string,
  unitSystem: UnitSystem,
  scaleFactor = 1,
  ingredientNames: string[] = [],
) {
  return listSegments(markedText.replace(/\{.*?\}/g, ''), { scaleFactor, unitSystem }, ingredientNames)
    .map(({ text, isAnnotation }) => (isAnnotation ? `{${text.slice(2, -1)}}` : text))
    .join('');
}
