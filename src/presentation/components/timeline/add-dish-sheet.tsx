import type { ReactNode } from 'react';

import { listSteps } from '@domain/recipes/recipe';
import type { RecipeSummary } from '@domain/recipes/recipe-repository';
import { useExclusiveAction } from '@presentation/hooks/use-exclusive-action';
import { useServices } from '@presentation/hooks/use-services';
import { useStrings } from '@presentation/i18n/use-strings';

import { useCloseOwnSheet, useOverlays } from '../overlays/overlay-store';
import { RecipePicker } from '../recipes/recipe-picker';

/** Calls `onAdd` for a picked recipe that has steps. */
export function AddDishSheet({ onAdd }: { readonly onAdd: (recipeId: string) => Promise<void> }): ReactNode {
  const strings = useStrings();
  const { recipeService } = useServices();
  const { showToast } = useOverlays();
  const closeOwnSheet = useCloseOwnSheet();

  const addDish = useExclusiveAction(async ({ id, title }: RecipeSummary) => {
    const recipe = await recipeService.findRecipe(id);
    if (recipe === null || listSteps(recipe).length === 0) return showToast(strings.timeline.formatNoSteps(title));
    await onAdd(id);
    closeOwnSheet();
  });

  return <RecipePicker title={strings.timeline.addDish} searchLabel={strings.grid.searchRecipes} onPick={addDish} />;
}
