import type { ReactNode } from 'react';

import { MenuItem, MenuSheet } from '@presentation/components/overlays/menu-sheet';
import { useOverlays } from '@presentation/components/overlays/overlay-store';
import { ServingTimeSheet } from '@presentation/components/timeline/serving-time-sheet';
import { useLastTimeline } from '@presentation/components/timeline/use-timeline';
import { useServices } from '@presentation/hooks/use-services';
import { useStrings } from '@presentation/i18n/use-strings';

import { DishesSheet } from './dishes-sheet';

export function TimelineMenuSheet({ onFinish }: { readonly onFinish: () => void }): ReactNode {
  const { cookingNotes, timeline: strings } = useStrings();
  const { timelineService } = useServices();
  const { openSheet, showRemovalToast } = useOverlays();
  const recipeIds = useLastTimeline()?.dishes.map(({ recipe }) => recipe.id) ?? [];

  async function clearTimeline(): Promise<void> {
    showRemovalToast(strings.cleared, await timelineService.removeDishes(recipeIds));
  }

  return (
    <MenuSheet title={strings.menu}>
      <MenuItem
        icon="restaurant-outline"
        label={strings.dishes}
        help={strings.dishesHelp}
        onPress={() => openSheet(<DishesSheet />)}
      />
      <MenuItem icon="time-outline" label={strings.setTime} onPress={() => openSheet(<ServingTimeSheet />)} />
      <MenuItem icon="checkmark" label={cookingNotes.markAsCooked} onPress={onFinish} />
      <MenuItem
        icon="stop-circle-outline"
        label={strings.clear}
        help={strings.clearHelp}
        isDestructive
        onPress={clearTimeline}
      />
    </MenuSheet>
  );
}
