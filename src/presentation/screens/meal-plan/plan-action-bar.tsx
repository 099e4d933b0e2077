import type { ReactNode } from 'react';

import { selectUnlistedMeals } from '@domain/planning/planned-meal';
import { Button } from '@presentation/components/controls/button';
import { ActionBar } from '@presentation/components/layout/action-bar';
import { useOverlays } from '@presentation/components/overlays/overlay-store';
import type { Week } from '@presentation/components/planning/use-week';
import { AddToListSheet } from '@presentation/components/shopping/add-to-list-sheet';
import { useExclusiveAction } from '@presentation/hooks/use-exclusive-action';
import { useServices } from '@presentation/hooks/use-services';
import { useStrings } from '@presentation/i18n/use-strings';

import { useListedMealIds } from './use-listed-meal-ids';

export function PlanActionBar({ week }: { readonly week: Week }): ReactNode {
  const strings = useStrings();
  const { planService } = useServices();
  const { openSheet } = useOverlays();
  const meals = selectUnlistedMeals(week.meals, week.today, useListedMealIds());

  const openAddSheet = useExclusiveAction(async () => {
    openSheet(<AddToListSheet additions={await planService.buildListAdditions(meals)} />);
  });

  if (meals.length === 0) return null;
  return (
    <ActionBar isAboveTabBar>
      <Button icon="cart-outline" label={strings.plan.formatAddToList(meals.length)} onPress={openAddSheet} />
    </ActionBar>
  );
}
