import { type ReactNode, useState } from 'react';

import type { PlainDate } from '@domain/planning/plain-date';
import { PLAN_LIMITS } from '@domain/planning/plan-limits';
import { getMealScaleFactor, isRecipeMeal, type RecipeMeal, type ResolvedMeal } from '@domain/planning/planned-meal';
import { AppText } from '@presentation/components/base/app-text';
import { RowGroup } from '@presentation/components/layout/row-group';
import { MenuItem } from '@presentation/components/overlays/menu-sheet';
import { useCloseOwnSheet, useOverlays } from '@presentation/components/overlays/overlay-store';
import { RenameSheet } from '@presentation/components/overlays/rename-sheet';
import { Sheet } from '@presentation/components/overlays/sheet';
import { DateOptions } from '@presentation/components/planning/date-options';
import { MealSizeControl } from '@presentation/components/planning/meal-size-control';
import { useExclusiveAction } from '@presentation/hooks/use-exclusive-action';
import { useServices } from '@presentation/hooks/use-services';
import { useStrings } from '@presentation/i18n/use-strings';

import { useAddMealsToList } from './use-add-meals-to-list';
import type { DayCooking } from './use-cook-day';
import { useRemoveMeals } from './use-remove-meals';

function MealDateSheet({ meal }: { readonly meal: ResolvedMeal }): ReactNode {
  const strings = useStrings();
  const { planService } = useServices();
  const { showToast } = useOverlays();
  const closeOwnSheet = useCloseOwnSheet();

  const setMealDate = useExclusiveAction(async (date: PlainDate) => {
    await planService.setMealDate(meal.id, date);
    closeOwnSheet();
    showToast(strings.plan.formatMoved(date), () => planService.setMealDate(meal.id, meal.date, meal.position));
  });

  return (
    <Sheet title={strings.plan.formatMoveTitle(meal.title)}>
      <DateOptions currentDate={meal.date} onSelect={setMealDate} />
    </Sheet>
  );
}

/** Stores each change at once. A failure closes the sheet, so that the row shows the stored size. */
function MealSizeEditor({ meal }: { readonly meal: RecipeMeal }): ReactNode {
  const { planService, reportError } = useServices();
  const closeOwnSheet = useCloseOwnSheet();
  const [scaleFactor, setScaleFactor] = useState(getMealScaleFactor(meal));

  function changeScaleFactor(newScaleFactor: number): void {
    setScaleFactor(newScaleFactor);
    planService.setMealScaleFactor(meal.id, newScaleFactor).catch((error: unknown) => {
      closeOwnSheet();
      reportError(error);
    });
  }

  return <MealSizeControl recipe={meal.recipe} scaleFactor={scaleFactor} onChange={changeScaleFactor} />;
}

interface Props {
  readonly meal: ResolvedMeal;
  readonly isListed: boolean;
  readonly dayCooking: DayCooking;
  readonly onAddMeal: () => void;
  readonly onCook: (meal: RecipeMeal) => void;
}

export function MealSheet({ meal, isListed, dayCooking, onAddMeal, onCook }: Props): ReactNode {
  const strings = useStrings();
  const { openSheet } = useOverlays();
  const { planService } = useServices();
  const addMealsToList = useAddMealsToList();
  const removeMeals = useRemoveMeals();

  function openRenameSheet(): void {
    openSheet(
      <RenameSheet
        title={strings.plan.rename}
        label={strings.plan.mealName}
        initialName={meal.title}
        maxLength={PLAN_LIMITS.titleLength}
        onSave={(text) => planService.renameTextMeal(meal.id, text)}
      />,
    );
  }

  return (
    <Sheet title={meal.title}>
      <AppText color="mutedText">{strings.plan.formatDay(meal.date)}</AppText>
      {isRecipeMeal(meal) && <MealSizeEditor meal={meal} />}
      {isListed && (
        <AppText variant="caption" color="mutedText">
          {strings.plan.listedHelp}
        </AppText>
      )}
      <RowGroup>
        {isRecipeMeal(meal) && meal.recipe.hasSteps && (
          <MenuItem icon="play-outline" label={strings.cooking.start} onPress={() => onCook(meal)} />
        )}
        {dayCooking.dishCount > 0 && (
          <MenuItem
            icon="time-outline"
            label={dayCooking.dishCount > 1 ? strings.timeline.cookDay : strings.timeline.setTime}
            help={dayCooking.dishCount > 1 ? strings.timeline.cookDayHelp : strings.timeline.setTimeHelp}
            onPress={dayCooking.cookDay}
          />
        )}
        {isRecipeMeal(meal) && meal.recipe.hasIngredients && !isListed && (
          <MenuItem icon="cart-outline" label={strings.shopping.addToList} onPress={() => addMealsToList([meal])} />
        )}
        {!isRecipeMeal(meal) && (
          <MenuItem icon="create-outline" label={strings.plan.rename} onPress={openRenameSheet} />
        )}
        <MenuItem
          icon="calendar-outline"
          label={strings.plan.move}
          onPress={() => openSheet(<MealDateSheet meal={meal} />)}
        />
        <MenuItem icon="add" label={strings.plan.addAnotherMeal} onPress={onAddMeal} />
        <MenuItem icon="trash-outline" label={strings.plan.remove} isDestructive onPress={() => removeMeals([meal])} />
      </RowGroup>
    </Sheet>
  );
}
