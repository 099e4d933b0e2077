import union from 'lodash/union';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { findTimerDurations } from '@domain/durations/find-durations';
import type { Step } from '@domain/recipes/recipe';
import { useServices } from '@presentation/hooks/use-services';
import { formatDuration } from '@presentation/i18n/format-time';
import { strings } from '@presentation/i18n/strings';
import { RADII, SIZES, SPACING } from '@presentation/theme/tokens';

import { TimerPill } from './timer-pill';
import { Button } from '../controls/button';

interface Props {
  readonly recipeId: string;
  readonly step: Step;
  readonly isLarge?: boolean;
}

/** Offers the step's own timer, or else one for each duration in its text. A started one shows its countdown. */
export function StepTimers({ recipeId, step, isLarge = false }: Props): ReactNode {
  const { timerStore, reportError } = useServices();
  const timers = useStore(
    timerStore,
    useShallow((state) => state.timers.filter((timer) => timer.stepId === step.id)),
  );
  const offeredDurations = step.timerSeconds === null ? findTimerDurations(step.text) : [step.timerSeconds];
  // A timer keeps its duration when the step is edited.
  const durations = union(
    offeredDurations,
    timers.map((timer) => timer.durationSeconds),
  );

  function startTimer(durationSeconds: number): void {
    timerStore.getState().startTimer({ recipeId, stepId: step.id, durationSeconds }).catch(reportError);
  }

  return durations.map((durationSeconds) => {
    const timer = timers.find((candidate) => candidate.durationSeconds === durationSeconds);
    if (timer !== undefined) return <TimerPill key={durationSeconds} timer={timer} />;
    return (
      <Button
        key={durationSeconds}
        variant="secondary"
        icon="timer-outline"
        label={strings.timers.formatStart(formatDuration(durationSeconds))}
        onPress={() => startTimer(durationSeconds)}
        style={isLarge ? styles.largeButton : styles.button}
      />
    );
  });
}

const styles = StyleSheet.create({
  // Both stay at the start of the row, so that the second tap of a double tap lands on the digits and not on a control.
  button: { alignSelf: 'flex-start', minHeight: SIZES.touchTarget, borderRadius: RADII.pill },
  largeButton: { alignSelf: 'flex-start', minHeight: 62, paddingHorizontal: SPACING.lg, borderRadius: RADII.pill },
});
