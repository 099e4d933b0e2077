import type { Tin } from '@domain/measures/tin';
import { formatIngredientLine } from '@domain/parsing/ingredient-line/format-ingredient';
import { findTinSpans } from '@domain/parsing/step-text/find-tins';
import { createTokenLine } from '@domain/parsing/tokens/token-line';

import { listIngredients, listSteps, type Recipe } from '../recipe';
import { getRecipeLocale } from './recipe-view';

interface WrittenTin {
  readonly tin: Tin;
  /** The recipe's own words for it. */
  readonly text: string;
}

/** Returns the first tin whose size the steps give, else the first in the recipe's other text, else null. */
export function findRecipeTin(recipe: Recipe): WrittenTin | null {
  const { language } = getRecipeLocale(recipe);
  const texts = [
    ...listSteps(recipe).map(({ text }) => text),
    ...listIngredients(recipe).map((ingredient) => formatIngredientLine(ingredient)),
    ...[recipe.yieldText, recipe.description, recipe.notes].filter((text) => text !== null),
  ];
  for (const text of texts) {
    const [span] = findTinSpans(createTokenLine(text, language));
    if (span !== undefined) return { tin: span.tin, text: text.slice(span.start, span.end) };
  }
  return null;
}
