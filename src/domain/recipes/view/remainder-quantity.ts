import type { Language } from '@domain/languages/language';
import type { IngredientContent } from '@domain/parsing/ingredient-line/ingredient';
import { readIngredientSpans } from '@domain/parsing/ingredient-line/ingredient-spans';

/** Returns the part of the main amount that starts the name, in `ingredient.unit`: 0.75 for "1 lb 12 oz", else 0. */
export function getRemainderQuantity(ingredient: IngredientContent, language: Language = 'en'): number {
  const span = readIngredientSpans(ingredient, language).amounts[0]?.spans[0];
  return span?.start === 0 && span.terms !== null ? span.quantity - span.terms[0].quantity : 0;
}
