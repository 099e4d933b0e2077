import type { RecipeMeal } from '@domain/planning/planned-meal';
import { useOverlays } from '@presentation/components/overlays/overlay-store';
import { AddToListSheet } from '@presentation/components/shopping/add-to-list-sheet';
import { useExclusiveAction } from '@presentation/hooks/use-exclusive-action';
import { useServices } from '@presentation/hooks/use-services';

/** Returns a function that opens the sheet which adds `meals` to the shopping list. */
export function useAddMealsToList(): (meals: readonly RecipeMeal[]) => void {
  const { planService } = useServices();
  const { openSheet } = useOverlays();

  return useExclusiveAction(async (meals: readonly RecipeMeal[]) => {
    openSheet(<AddToListSheet additions={await planService.loadListAdditions(meals.map(({ id }) => id))} />);
  });
}
