import type { PlannedMeal } from '@domain/planning/planned-meal';
import { useOverlays } from '@presentation/components/overlays/overlay-store';
import { useServices } from '@presentation/hooks/use-services';
import { useStrings } from '@presentation/i18n/use-strings';

/** Returns a function that removes meals and offers Undo. */
export function useRemoveMeals(): (meals: readonly PlannedMeal[]) => Promise<void> {
  const strings = useStrings();
  const { planService } = useServices();
  const { showRemovalToast } = useOverlays();

  return async (meals) => {
    const undoRemoval = await planService.removeMeals(meals.map(({ id }) => id));
    const singleTitle = meals.length === 1 ? meals[0]?.title : undefined;
    const message = strings.common.formatRemoved(singleTitle ?? strings.plan.formatMealCount(meals.length));
    showRemovalToast(message, undoRemoval);
  };
}
