import type { IngredientContent } from '@domain/ingredients/ingredient';
import { scaleIngredient } from '@domain/ingredients/scale-ingredient';

import type { AmountView } from './amount-view';
import { normalizeSums, unifyRangeUnits } from './compound-measures';
import { convertIngredient } from './convert-ingredient';

/**
 * Returns the stored `ingredient` with the amounts that `view` asks for. Every screen, list and export takes its
 * amounts from here. Scaling precedes conversion, so that it does not multiply the rounding error.
 */
export function getShownIngredient<T extends IngredientContent>(ingredient: T, view: AmountView): T {
  const isScaled = view.scaleFactor !== 1 && ingredient.quantity !== null;
  const scaledIngredient = isScaled
    ? normalizeSums(scaleIngredient(unifyRangeUnits(ingredient), view.scaleFactor))
    : ingredient;
  return view.unitSystem === 'asWritten' ? scaledIngredient : convertIngredient(scaledIngredient, view.unitSystem);
}
