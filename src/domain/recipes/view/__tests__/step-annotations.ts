import { detectLanguage } from '@domain/languages/detect-locale';
import { type AmountView, type UnitSystem } from '@domain/measures/amount-view';
import { parseIngredientLine } from '@domain/parsing/ingredient-line/parse-ingredient-line';
import { listSteps } from '@domain/recipes/recipe';
import { buildRecipe } from '@test/builders/recipe-builders';

import { getRecipeView } from '../recipe-view';
import { getStepTextSegments } from '../shown-step';

export function listSegments(text: string, view: AmountView, ingredientLines: string[] = []) {
  const language = detectLanguage([...ingredientLines, text].join('\n'));
  const recipe = buildRecipe({
    ingredients: ingredientLines.map((line) => parseIngredientLine(line, language)),
    steps: [{ text }],
  });
  return getStepTextSegments(recipe, listSteps(recipe)[0], getRecipeView(recipe, view));
}

/** Annotates `markedText` without its parts in braces, and returns it with the actual annotations in braces. */
export function annotateText(
  markedText: string,
  unitSystem: UnitSystem,
  scaleFactor = 1,
  ingredientLines: string[] = [],
) {
  return listSegments(markedText.replace(/\{.*?\}/g, ''), { scaleFactor, unitSystem }, ingredientLines)
    .map(({ text, isAnnotation }) => (isAnnotation ? `{${text.slice(2, -1)}}` : text))
    .join('');
}
