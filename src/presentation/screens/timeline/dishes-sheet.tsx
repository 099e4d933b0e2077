import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getAdjacentDuration } from '@domain/timeline/minute-increments';
import { LEAD_MINUTES_RANGE, type SessionDish } from '@domain/timeline/timeline-session';
import { AppText } from '@presentation/components/base/app-text';
import { IconButton } from '@presentation/components/controls/icon-button';
import { RowGroup } from '@presentation/components/layout/row-group';
import { useOverlays } from '@presentation/components/overlays/overlay-store';
import { Sheet } from '@presentation/components/overlays/sheet';
import { Stepper } from '@presentation/components/timeline/stepper';
import { useLastTimeline } from '@presentation/components/timeline/use-timeline';
import { useExclusiveAction } from '@presentation/hooks/use-exclusive-action';
import { useServices } from '@presentation/hooks/use-services';
import { useStrings } from '@presentation/i18n/use-strings';
import { SPACING } from '@presentation/theme/tokens';

import { DishMarker } from './dish-marker';

const MIN_LEAD_INCREMENT = 5;

interface DishRowProps {
  readonly dish: SessionDish;
  readonly onRemove: () => void;
}

function DishRow({ dish: { recipe, colorIndex, leadMinutes }, onRemove }: DishRowProps): ReactNode {
  const { timeline: strings, time } = useStrings();
  const { timelineService, reportError } = useServices();

  function changeLead(direction: -1 | 1): void {
    const newLeadMinutes = getAdjacentDuration(leadMinutes, direction, MIN_LEAD_INCREMENT);
    timelineService.setLeadMinutes(recipe.id, newLeadMinutes).catch(reportError);
  }

  return (
    <View style={styles.dish}>
      <DishMarker colorIndex={colorIndex} />
      <View style={styles.fill}>
        <View style={styles.titleRow}>
          <AppText variant="bodyBold" style={styles.fill}>
            {recipe.title}
          </AppText>
          <IconButton
            variant="plain"
            icon="trash-outline"
            label={strings.formatRemoveLabel(recipe.title)}
            onPress={onRemove}
          />
        </View>
        <Stepper
          text={leadMinutes === 0 ? strings.readyWithMeal : strings.formatLead(time.formatMinutes(leadMinutes))}
          variant="body"
          decreaseLabel={strings.formatLaterLabel(recipe.title)}
          increaseLabel={strings.formatEarlierLabel(recipe.title)}
          canDecrease={leadMinutes > LEAD_MINUTES_RANGE.min}
          canIncrease={leadMinutes < LEAD_MINUTES_RANGE.max}
          onStep={changeLead}
        />
      </View>
    </View>
  );
}

/** Has a dish ready earlier, or removes one. */
export function DishesSheet(): ReactNode {
  const { common, timeline: strings } = useStrings();
  const { timelineService } = useServices();
  const { closeSheet, showRemovalToast } = useOverlays();
  const dishes = useLastTimeline()?.dishes ?? [];

  const removeDish = useExclusiveAction(async ({ recipe }: SessionDish) => {
    if (dishes.length === 1) closeSheet();
    showRemovalToast(common.formatRemoved(recipe.title), await timelineService.removeDishes([recipe.id]));
  });

  return (
    <Sheet title={strings.dishes}>
      <RowGroup>
        {dishes.map((dish) => (
          <DishRow key={dish.recipe.id} dish={dish} onRemove={() => removeDish(dish)} />
        ))}
      </RowGroup>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  dish: { flexDirection: 'row', gap: SPACING.md, padding: SPACING.md },
  titleRow: { flexDirection: 'row', alignItems: 'center', marginTop: -SPACING.sm },
  fill: { flex: 1 },
});
