import type { ReactNode } from 'react';

import { IconButton } from '@presentation/components/controls/icon-button';
import { MenuItem, MenuSheet } from '@presentation/components/overlays/menu-sheet';
import { useOverlays } from '@presentation/components/overlays/overlay-store';
import type { Week } from '@presentation/components/planning/use-week';
import { useExclusiveAction } from '@presentation/hooks/use-exclusive-action';
import { useServices } from '@presentation/hooks/use-services';
import { formatPlanText } from '@presentation/i18n/meal-text';
import { useStrings } from '@presentation/i18n/use-strings';

import { useCopyWeek } from './use-copy-week';
import { useRemoveMeals } from './use-remove-meals';

export function PlanHeaderActions({ week }: { readonly week: Week }): ReactNode {
  const strings = useStrings();
  const { sharing } = useServices();
  const { openSheet } = useOverlays();
  const removeMeals = useRemoveMeals();
  const copyControlProps = useCopyWeek(week);
  const { meals, weekOffset, setWeekOffset } = week;
  const shareWeek = useExclusiveAction(() => sharing.shareText(formatPlanText(meals, strings)));

  function openMenu(): void {
    openSheet(
      <MenuSheet title={strings.plan.formatWeekOffset(weekOffset)}>
        <MenuItem icon="copy-outline" {...copyControlProps} />
        {weekOffset !== 0 && (
          <MenuItem icon="today-outline" label={strings.plan.returnToThisWeek} onPress={() => setWeekOffset(0)} />
        )}
        {meals.length > 0 && (
          <MenuItem
            icon="trash-outline"
            label={strings.plan.clearWeek}
            isDestructive
            onPress={() => removeMeals(meals)}
          />
        )}
      </MenuSheet>,
    );
  }

  return (
    <>
      {meals.length > 0 && <IconButton icon="share-outline" label={strings.plan.share} onPress={shareWeek} />}
      <IconButton icon="ellipsis-horizontal" label={strings.plan.menu} onPress={openMenu} />
    </>
  );
}
