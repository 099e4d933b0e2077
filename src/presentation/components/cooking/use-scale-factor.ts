import type { Recipe } from '@domain/recipes/recipe';
import { useServices } from '@presentation/hooks/use-services';

import { useAmountView } from './use-amount-view';

/** Returns the scale factor of `recipe`, and a function that stores a new one. */
export function useScaleFactor(recipe: Recipe): [number, (scaleFactor: number) => void] {
  const { cookingStore, reportError } = useServices();
  const { scaleFactor } = useAmountView(recipe.id);
  return [
    scaleFactor,
    (newFactor) => void cookingStore.getState().setScaleFactor(recipe, newFactor).catch(reportError),
  ];
}
