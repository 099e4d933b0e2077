import type { IngredientContent } from '@domain/ingredients/ingredient';
import { scaleIngredient } from '@domain/ingredients/scale-ingredient';

import type { AmountView } from './amount-view';
import { convertIngredient } from './convert-ingredient';

/**
 * Returns the stored `ingredient` with the amounts that `view` asks for. Every screen, list and export takes its
 * amounts from here. Scaling comes first, so a converted amount is rounded only once.
 */
export function getShownIngredient<T extends IngredientContent>(ingredient: T, view: AmountView): T {
  const scaledIngredient = scaleIngredient(ingredient, view.scaleFactor);
  return view.unitSystem === 'asWritten' ? scaledIngredient : convertIngredient(scaledIngredient, view.unitSystem);
}
