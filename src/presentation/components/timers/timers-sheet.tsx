import sortBy from 'lodash/sortBy';
import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useServices } from '@presentation/hooks/use-services';
import { formatDuration } from '@presentation/i18n/format-time';
import { strings } from '@presentation/i18n/strings';
import { formatTimerName } from '@presentation/i18n/timer-text';
import { SPACING } from '@presentation/theme/tokens';

import { AlertProblemNotice } from './alert-problem-notice';
import { TimerPill } from './timer-pill';
import { AppText } from '../base/app-text';
import { Icon } from '../base/icon';
import { Touchable } from '../controls/touchable';
import { useOverlays } from '../overlays/overlay-store';
import { Sheet } from '../overlays/sheet';

export function TimersSheet({ onOpenRecipe }: { readonly onOpenRecipe: (recipeId: string) => void }): ReactNode {
  const timers = useStore(useServices().timerStore, (state) => state.timers);
  const { closeSheet } = useOverlays();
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
    <Sheet title={strings.timers.title}>
      <AlertProblemNotice hasHelp />
      {orderedTimers.map((timer) => (
        <View key={timer.id} style={styles.timer}>
          <Touchable aria-label={formatTimerName(timer)} onPress={() => openRecipe(timer.recipeId)} style={styles.link}>
            <View style={styles.texts}>
              <AppText variant="bodyBold">{formatTimerName(timer)}</AppText>
              <AppText variant="caption" color="mutedText" numberOfLines={1}>
                {strings.timers.formatDetail(formatDuration(timer.durationSeconds), timer.stepText)}
              </AppText>
            </View>
            <Icon name="chevron-forward" color="mutedText" />
          </Touchable>
          <TimerPill timer={timer} />
        </View>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  timer: { gap: SPACING.xs, paddingBottom: SPACING.sm },
  link: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  texts: { flex: 1 },
});
