import { getMealScaleFactor, type RecipeMeal } from '@domain/planning/planned-meal';
import { useServices } from '@presentation/hooks/use-services';
import { useStrings } from '@presentation/i18n/use-strings';

import { useOverlays } from '../overlays/overlay-store';

/**
 * Returns a function that scales a meal's recipe to the planned size. A recipe that is being cooked at another size keeps
 * its amounts, because some are already in the pan, and a toast offers the planned ones.
 */
export function useApplyPlannedScale(): (meal: RecipeMeal) => void {
  const strings = useStrings();
  const { cookingStore, reportError } = useServices();
  const { showToast } = useOverlays();

  return (meal) => {
    const { progressList, setScaleFactor } = cookingStore.getState();
    const progress = progressList.find(({ recipeId }) => recipeId === meal.recipe.id);
    const scaleFactor = getMealScaleFactor(meal);
    const applyScaleFactor = (): void => void setScaleFactor(meal.recipe, scaleFactor).catch(reportError);

    if (progress !== undefined && progress.stepId !== null && progress.scaleFactor !== scaleFactor) {
      showToast(strings.plan.cookingScaleKept, applyScaleFactor, strings.plan.applyPlannedScale);
    } else {
      applyScaleFactor();
    }
  };
}
