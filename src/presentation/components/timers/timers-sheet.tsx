import sortBy from 'lodash/sortBy';
import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { StepTimer } from '@domain/timers/step-timer';
import { useServices } from '@presentation/hooks/use-services';
import { joinDetails } from '@presentation/i18n/formatting/neutral-formats';
import { formatTimerName, formatTimerSource, formatTimerTitle } from '@presentation/i18n/timer-text';
import { useStrings } from '@presentation/i18n/use-strings';
import { SPACING } from '@presentation/theme/tokens';

import { AlertProblemNotice } from './alert-problem-notice';
import { NewTimerSheet } from './new-timer-sheet';
import { TimerPill } from './timer-pill';
import { AppText } from '../base/app-text';
import { Icon } from '../base/icon';
import { Button } from '../controls/button';
import { Touchable } from '../controls/touchable';
import { useOverlays } from '../overlays/overlay-store';
import { Sheet } from '../overlays/sheet';

interface Props {
  readonly onOpenRecipe: (recipeId: string) => void;
}

function TimerHeading({ timer, onOpenRecipe }: Props & { readonly timer: StepTimer }): ReactNode {
  const strings = useStrings();
  const { recipeId, name, stepText, durationSeconds } = timer;
  const detail = name === null ? stepText : formatTimerSource(timer, strings);
  const texts = (
    <View style={styles.texts}>
      <AppText variant="bodyBold">{formatTimerName(timer, strings)}</AppText>
      {(name !== null || recipeId !== null) && (
        <AppText variant="caption" color="mutedText" numberOfLines={name === null ? 1 : 2}>
          {joinDetails(strings.time.formatDuration(durationSeconds), detail)}
        </AppText>
      )}
    </View>
  );
  if (recipeId === null) return <View style={styles.heading}>{texts}</View>;

  return (
    <Touchable
      aria-label={formatTimerTitle(timer, strings)}
      onPress={() => onOpenRecipe(recipeId)}
      style={styles.heading}
    >
      {texts}
      <Icon name="chevron-forward" color="mutedText" />
    </Touchable>
  );
}

export function TimersSheet({ onOpenRecipe }: Props): ReactNode {
  const strings = useStrings();
  const timers = useStore(useServices().timerStore, (state) => state.timers);
  const { openSheet, closeSheet } = useOverlays();
  const isEmpty = timers.length === 0;
  // The rows keep their initial order, so that a repeated tap on "+1 min" or pause reaches the same timer.
  const [initialIds] = useState(() => timers.map(({ id }) => id));
  const orderedTimers = sortBy(timers, ({ id }) => initialIds.indexOf(id));

  useEffect(() => {
    if (isEmpty) closeSheet();
  }, [isEmpty, closeSheet]);

  function openRecipe(recipeId: string): void {
    closeSheet();
    onOpenRecipe(recipeId);
  }

  return (
    <Sheet
      title={strings.timers.title}
      footer={
        <Button
          variant="secondary"
          icon="add"
          label={strings.timers.newTimer}
          onPress={() => openSheet(<NewTimerSheet />)}
        />
      }
    >
      <AlertProblemNotice hasHelp />
      {orderedTimers.map((timer) => (
        <View key={timer.id} style={styles.timer}>
          <TimerHeading timer={timer} onOpenRecipe={openRecipe} />
          <TimerPill timer={timer} />
        </View>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  timer: { gap: SPACING.xs, paddingBottom: SPACING.sm },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  texts: { flex: 1 },
});
