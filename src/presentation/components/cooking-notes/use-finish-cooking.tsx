import type { ReactElement } from 'react';

import type { Recipe } from '@domain/recipes/recipe';
import { useServices } from '@presentation/hooks/use-services';
import { useStrings } from '@presentation/i18n/use-strings';

import { FinishSheet } from './finish-sheet';

/** Returns a function that logs `recipes` as cooked, takes them off the timeline, and resolves to the sheet to open. */
export function useFinishCooking(recipes: readonly Recipe[]): (onKeepCooking?: () => void) => Promise<ReactElement> {
  const { common, cooking } = useStrings();
  const { cookingStore, timelineService, reportError } = useServices();

  return async function finishCooking(onKeepCooking) {
    const dishes = await Promise.all(
      recipes.map(async (recipe) => ({ recipe, ...(await cookingStore.getState().finishCooking(recipe)) })),
    );
    const restoreDishes = await timelineService.removeDishes(recipes.map(({ id }) => id));

    function undoFinish(): void {
      Promise.all([...dishes.map((dish) => dish.undoFinish()), restoreDishes()]).catch(reportError);
      onKeepCooking?.();
    }

    return (
      <FinishSheet dishes={dishes} undoLabel={onKeepCooking ? cooking.keepCooking : common.undo} onUndo={undoFinish} />
    );
  };
}
