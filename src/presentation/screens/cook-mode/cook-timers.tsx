import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import type { Recipe, Step } from '@domain/recipes/recipe';
import { getRecipeLocale } from '@domain/recipes/view/recipe-view';
import { listTimerOffers } from '@domain/timers/timer-offers';
import { BarView } from '@presentation/components/base/app-text';
import { WrappingRow } from '@presentation/components/layout/rows';
import { StartTimerButton } from '@presentation/components/timers/start-timer-button';
import { TimerPill } from '@presentation/components/timers/timer-pill';
import { useStepTimers } from '@presentation/components/timers/use-step-timers';
import { SPACING } from '@presentation/theme/tokens';

/** Beyond this share of the window's height the timers scroll, so that the step stays readable. */
const MAX_HEIGHT_FRACTION = 0.4;

interface Props {
  readonly recipe: Recipe;
  readonly step: Step;
}

/** The started timers of a step, above a large button for each of its other times. */
export function CookTimers({ recipe, step }: Props): ReactNode {
  const { height } = useWindowDimensions();
  const offers = listTimerOffers(step, getRecipeLocale(recipe).language);
  const { timers, requests } = useStepTimers(recipe.id, step, offers);
  const itemCount = timers.length + requests.length;
  if (itemCount === 0) return null;

  return (
    <ScrollView
      key={step.id}
      alwaysBounceVertical={false}
      style={[styles.scrollView, { maxHeight: height * MAX_HEIGHT_FRACTION }]}
    >
      <BarView style={styles.content}>
        {timers.map((timer) => (
          <TimerPill key={timer.id} timer={timer} isNameVisible={itemCount > 1} />
        ))}
        {requests.length > 0 && (
          <WrappingRow>
            {requests.map((request) => (
              <StartTimerButton
                key={[request.durationSeconds, request.occurrenceIndex].join()}
                request={request}
                isNameVisible={itemCount > 1}
                style={styles.button}
              />
            ))}
          </WrappingRow>
        )}
      </BarView>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0 },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
  button: { flexGrow: 1, flexBasis: '40%', minHeight: 60 },
});
