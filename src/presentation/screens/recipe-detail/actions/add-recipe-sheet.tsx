import { type ReactNode, useMemo } from 'react';

import type { Recipe } from '@domain/recipes/recipe';
import { ScaleNotice } from '@presentation/components/cooking/scale-notice';
import { useScaleFactor } from '@presentation/components/cooking/use-scale-factor';
import { AddToListSheet } from '@presentation/components/shopping/add-to-list-sheet';

/** Adds a recipe to the shopping list at the amounts that its page shows. */
export function AddRecipeSheet({ recipe }: { readonly recipe: Recipe }): ReactNode {
  const [scaleFactor] = useScaleFactor(recipe);
  const additions = useMemo(() => [{ recipe, scaleFactor, mealId: null }], [recipe, scaleFactor]);
  return <AddToListSheet additions={additions} notice={<ScaleNotice recipe={recipe} />} />;
}
