import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Timeline, TimelineRow } from '@domain/timeline/build-timeline';
import { getMealName } from '@domain/timeline/serving-time';
import { Button } from '@presentation/components/controls/button';
import { IconButton } from '@presentation/components/controls/icon-button';
import { useFinishCooking } from '@presentation/components/cooking-notes/use-finish-cooking';
import { ActionBar } from '@presentation/components/layout/action-bar';
import { useOverlays } from '@presentation/components/overlays/overlay-store';
import { Screen } from '@presentation/components/screen/screen';
import { StackHeader } from '@presentation/components/screen/screen-header';
import { useExitWhenObsolete } from '@presentation/components/screen/use-screen-exit';
import { AddDishSheet } from '@presentation/components/timeline/add-dish-sheet';
import { useLastTimeline, useTimeline } from '@presentation/components/timeline/use-timeline';
import { NewTimerSheet } from '@presentation/components/timers/new-timer-sheet';
import { TimerBanner } from '@presentation/components/timers/timer-banner';
import { useExclusiveAction } from '@presentation/hooks/use-exclusive-action';
import { useKeepScreenOn } from '@presentation/hooks/use-keep-screen-on';
import { useServices } from '@presentation/hooks/use-services';
import { useSuspendedBackups } from '@presentation/hooks/use-suspended-backups';
import { useStrings } from '@presentation/i18n/use-strings';
import { useStackNavigation } from '@presentation/navigation/routes';
import { SIZES, SPACING } from '@presentation/theme/tokens';

import { ServingHeader } from './serving-header';
import { TimelineList } from './timeline-list';
import { TimelineMenuSheet } from './timeline-menu-sheet';

function TimelineView({ timeline }: { readonly timeline: Timeline }): ReactNode {
  const strings = useStrings();
  const { timelineService } = useServices();
  const { openSheet } = useOverlays();
  const navigation = useStackNavigation();
  const recipes = timeline.dishes.map(({ recipe }) => recipe);
  const finishCooking = useFinishCooking(recipes);
  const { currentRow } = timeline;

  useKeepScreenOn();
  useSuspendedBackups();

  function showStep({ dish: { recipe }, plan }: TimelineRow): void {
    navigation.navigate('CookMode', { recipeId: recipe.id, stepId: plan.step.id });
  }

  function openDishPicker(): void {
    openSheet(
      <AddDishSheet
        addedRecipeIds={recipes.map(({ id }) => id)}
        onAdd={(recipeId) => timelineService.addDishes([recipeId])}
      />,
    );
  }

  const finishMeal = useExclusiveAction(() => finishCooking(() => navigation.navigate('Timeline')).then(openSheet));

  return (
    <Screen
      unpaddedEdges={['bottom']}
      footer={
        <>
          <TimerBanner />
          <ActionBar>
            <Button
              variant="secondary"
              icon="timer-outline"
              label={strings.timers.newTimer}
              onPress={() => openSheet(<NewTimerSheet />)}
            />
            {currentRow === null ? (
              <Button icon="checkmark" label={strings.cooking.finish} onPress={finishMeal} />
            ) : (
              <Button icon="play" label={strings.timeline.goToStep} onPress={() => showStep(currentRow)} />
            )}
          </ActionBar>
        </>
      }
    >
      <StackHeader
        title={strings.timeline.mealNames[getMealName(timeline.serveAt ?? timeline.readyAt)]}
        closeLabel={strings.timeline.close}
        sideWidth={2 * SIZES.touchTarget + SPACING.sm}
      >
        <View style={styles.headerButtons}>
          <IconButton icon="add" label={strings.timeline.addDish} onPress={openDishPicker} />
          <IconButton
            icon="ellipsis-horizontal"
            label={strings.timeline.menu}
            onPress={() => openSheet(<TimelineMenuSheet onFinish={finishMeal} />)}
          />
        </View>
      </StackHeader>
      <ServingHeader timeline={timeline} />
      <TimelineList timeline={timeline} onShowStep={showStep} />
    </Screen>
  );
}

/** Leaves when the timeline ends. */
export function TimelineScreen(): ReactNode {
  const timeline = useLastTimeline();
  useExitWhenObsolete(useTimeline() === null);
  return timeline !== null && <TimelineView timeline={timeline} />;
}

const styles = StyleSheet.create({ headerButtons: { flexDirection: 'row', gap: SPACING.sm } });
