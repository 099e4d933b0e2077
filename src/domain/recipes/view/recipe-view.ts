import { detectLocale, type RecipeLocale, type RecipeView } from '@domain/languages/detect-locale';
import type { AmountView } from '@domain/measures/amount-view';

import type { RecipeContent } from '../recipe-content';

type RecipeText = Pick<RecipeContent, 'source' | 'ingredientSections' | 'stepSections'>;

const localesByRecipe = new WeakMap<RecipeText, RecipeLocale>();

function joinRecipeText({ ingredientSections, stepSections }: RecipeText): string {
  return [
    ...ingredientSections.flatMap(({ ingredients }) =>
      ingredients.map(({ unit, name, note }) => [unit, name, note].join(' ')),
    ),
    ...stepSections.flatMap(({ steps }) => steps.map(({ text }) => text)),
  ].join('\n');
}

export function getRecipeLocale(recipe: RecipeText): RecipeLocale {
  const locale = localesByRecipe.get(recipe) ?? detectLocale(joinRecipeText(recipe), recipe.source);
  localesByRecipe.set(recipe, locale);
  return locale;
}

/** Adds the language and region of `recipe` to `amountView`. Screens, shared text and print all start from here. */
export function getRecipeView(recipe: RecipeText, { scaleFactor, unitSystem }: AmountView): RecipeView {
  return { scaleFactor, unitSystem, ...getRecipeLocale(recipe) };
}
