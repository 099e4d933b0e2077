import { detectLocale, type RecipeLocale } from '@domain/languages/detect-locale';
import type { AmountView } from '@domain/measures/amount-view';
import type { DecimalMark } from '@domain/measures/format-quantity';
import { memoizeWeak } from '@domain/text/memoize-weak';

import type { RecipeContent } from '../recipe-content';

/** All that decides how a recipe's text is shown. */
export interface RecipeView extends AmountView, RecipeLocale {
  /** Of the amounts that the view writes into text. Defaults to a point. */
  readonly decimalMark?: DecimalMark;
  /** The cook's words for "not scaled". Without them, no line is marked. */
  readonly unscaledMark?: string;
  /** Formats servings that a recipe cannot store, such as "1½ servings". A range, such as "4-6", has no `count`. */
  readonly formatServings?: (countText: string, count?: number) => string;
}

type RecipeText = Pick<RecipeContent, 'source' | 'ingredientSections' | 'stepSections'>;

function joinRecipeText({ ingredientSections, stepSections }: RecipeText): string {
  return [
    ...ingredientSections.flatMap(({ ingredients }) =>
      ingredients.map(({ unit, name, note }) => [unit, name, note].join(' ')),
    ),
    ...stepSections.flatMap(({ steps }) => steps.map(({ text }) => text)),
  ].join('\n');
}

export const getRecipeLocale = memoizeWeak((recipe: RecipeText) => detectLocale(joinRecipeText(recipe), recipe.source));

/** Adds the language and region of `recipe` to `amountView`. Screens, shared text and print all start from here. */
export function getRecipeView(recipe: RecipeText, { scaleFactor, unitSystem }: AmountView): RecipeView {
  return { scaleFactor, unitSystem, ...getRecipeLocale(recipe) };
}
