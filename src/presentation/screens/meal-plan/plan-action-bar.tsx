import type { ReactNode } from 'react';

import { selectUnlistedMeals } from '@domain/planning/planned-meal';
import { Button } from '@presentation/components/controls/button';
import { ActionBar } from '@presentation/components/layout/action-bar';
import type { Week } from '@presentation/components/planning/use-week';
import { useStrings } from '@presentation/i18n/use-strings';

import { useAddMealsToList } from './use-add-meals-to-list';
import { useListedMealIds } from './use-listed-meal-ids';

export function PlanActionBar({ week }: { readonly week: Week }): ReactNode {
  const strings = useStrings();
  const addMealsToList = useAddMealsToList();
  const meals = selectUnlistedMeals(week.meals, week.today, useListedMealIds());

  if (meals.length === 0) return null;
  return (
    <ActionBar isAboveTabBar>
      <Button
        icon="cart-outline"
        label={strings.plan.formatAddToList(meals.length)}
        onPress={() => addMealsToList(meals)}
      />
    </ActionBar>
  );
}
