import type { IngredientContent } from './ingredient';
import { ADVERBS, PREPARATION_WORDS, SIZE_WORDS } from './ingredient-words';

/** Returns the product to buy for `ingredient`: its name without sizes, preparation and remarks. */
export function getShoppingName(ingredient: IngredientContent): string {
  const words = ingredient.name
    .replace(/\([^()]*\)/g, ' ')
    .trim()
    .split(/ +/);
  const start = words.findIndex((word) => !ADVERBS.has(word) && !PREPARATION_WORDS.has(word) && !SIZE_WORDS.has(word));
  return words.slice(Math.max(start, 0)).join(' ') || ingredient.name;
}
