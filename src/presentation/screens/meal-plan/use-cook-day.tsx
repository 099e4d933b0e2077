import uniqBy from 'lodash/uniqBy';

import { isRecipeMeal } from '@domain/planning/planned-meal';
import { ConfirmSheet } from '@presentation/components/overlays/confirm-sheet';
import { useOverlays } from '@presentation/components/overlays/overlay-store';
import { useApplyPlannedScale } from '@presentation/components/planning/use-apply-planned-scale';
import type { PlannedDay } from '@presentation/components/planning/use-week';
import { useScreenExit } from '@presentation/components/screen/use-screen-exit';
import { ServingTimeSheet } from '@presentation/components/timeline/serving-time-sheet';
import { useExclusiveAction } from '@presentation/hooks/use-exclusive-action';
import { useServices } from '@presentation/hooks/use-services';
import { useStrings } from '@presentation/i18n/use-strings';
import { useStackNavigation } from '@presentation/navigation/routes';

export interface DayCooking {
  /** The number of the day's recipes that have steps. */
  readonly dishCount: number;
  /** Starts a timeline of those recipes at their planned sizes. It asks before it removes other dishes. */
  readonly cookDay: () => void;
}

export function useCookDay({ date, meals }: PlannedDay): DayCooking {
  const { timeline: strings } = useStrings();
  const { timelineStore, timelineService } = useServices();
  const { openSheet } = useOverlays();
  const navigation = useStackNavigation();
  const exitScreen = useScreenExit();
  const applyPlannedScale = useApplyPlannedScale();
  const dishMeals = uniqBy(meals.filter(isRecipeMeal), 'recipeId').filter(({ recipe }) => recipe.hasSteps);
  const recipeIds = dishMeals.map(({ recipe }) => recipe.id);

  const startTimeline = useExclusiveAction(async () => {
    await timelineService.replaceDishes(recipeIds);
    exitScreen(() => {
      navigation.navigate('Timeline');
      openSheet(<ServingTimeSheet plannedDate={date} />);
      dishMeals.forEach(applyPlannedScale);
    });
  });

  function cookDay(): void {
    const currentDishes = timelineStore.getState().timeline?.dishes ?? [];
    if (currentDishes.every(({ recipe }) => recipeIds.includes(recipe.id))) return startTimeline();
    openSheet(
      <ConfirmSheet
        title={strings.replaceTitle}
        message={strings.replaceHelp}
        confirmLabel={strings.replace}
        onConfirm={startTimeline}
      />,
    );
  }

  return { dishCount: recipeIds.length, cookDay };
}
