import { useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { useStore } from 'zustand';

import type { StepTimer } from '@domain/timers/step-timer';
import { useServices } from '@presentation/hooks/use-services';
import { formatMoreCount } from '@presentation/i18n/formatting/neutral-formats';
import { formatTimerName, formatTimerSource } from '@presentation/i18n/timer-text';
import { useStrings } from '@presentation/i18n/use-strings';
import { isShowingRecipe, useStackNavigation } from '@presentation/navigation/routes';
import { createStylesHook } from '@presentation/theme/theme-context';
import { CONTENT_COLUMN, RADII, SPACING } from '@presentation/theme/tokens';

import { AlertProblemNotice } from './alert-problem-notice';
import { CountdownText, TimerStatusText } from './countdown-text';
import { ExtraTimeButton } from './extra-time-button';
import { TimersSheet } from './timers-sheet';
import { AppText, BarView } from '../base/app-text';
import { Icon } from '../base/icon';
import { IconButton } from '../controls/icon-button';
import { Touchable } from '../controls/touchable';
import { useOverlays } from '../overlays/overlay-store';

function TimerBar({ timer, otherCount }: { readonly timer: StepTimer; readonly otherCount: number }): ReactNode {
  const strings = useStrings();
  const styles = useStyles();
  const { timerStore, reportError } = useServices();
  const { openSheet } = useOverlays();
  const navigation = useStackNavigation();
  const route = useRoute();
  const isFinished = timer.state === 'finished';
  const color = isFinished ? 'warningFill' : 'onPrimary';
  const source = timer.name === null ? null : formatTimerSource(timer, strings);

  function openRecipe(recipeId: string): void {
    if (!isShowingRecipe(route, recipeId)) navigation.push('RecipeDetail', { recipeId });
  }

  return (
    <View style={[styles.bar, isFinished && styles.finishedBar]}>
      <View style={styles.row}>
        <Touchable
          accessibilityHint={strings.timers.open}
          onPress={() => openSheet(<TimersSheet onOpenRecipe={openRecipe} />)}
          style={styles.target}
        >
          <Icon name={isFinished ? 'alarm' : 'timer-outline'} color={color} />
          <View style={styles.name}>
            <AppText
              variant="bodyBold"
              color={color}
              numberOfLines={1}
              ellipsizeMode={timer.name === null ? 'middle' : 'tail'}
            >
              {formatTimerName(timer, strings)}
            </AppText>
            {source !== null && (
              <AppText variant="caption" color={color} numberOfLines={1} ellipsizeMode="middle">
                {source}
              </AppText>
            )}
          </View>
          <View style={styles.countdown}>
            <CountdownText timer={timer} variant="heading" color={color} />
            <TimerStatusText timer={timer} color={color} />
          </View>
          {otherCount > 0 && <AppText color={color}>{formatMoreCount(otherCount)}</AppText>}
          <Icon name="chevron-up" color={color} />
        </Touchable>
        {isFinished && (
          <IconButton
            variant="plain"
            icon="close"
            color={color}
            label={strings.timers.dismiss}
            actionKey={`dismiss ${timer.id}`}
            onPress={() => void timerStore.getState().cancelTimer(timer.id).catch(reportError)}
          />
        )}
      </View>
      <ExtraTimeButton timer={timer} style={styles.extraTime} />
    </View>
  );
}

interface Props {
  /** The step whose timers the screen keeps in view, and the banner omits. */
  readonly shownStepId?: string;
  readonly style?: StyleProp<ViewStyle>;
}

/** Shows the timer that ends first and how many more there are. It takes up no space while there is none. */
export function TimerBanner({ shownStepId, style }: Props): ReactNode {
  const styles = useStyles();
  const { timerStore } = useServices();
  const timers = useStore(timerStore, (state) => state.timers);
  const hasAlertProblem = useStore(timerStore, (state) => state.alertProblem !== null);
  const [firstTimer, ...otherTimers] = timers.filter(({ stepId }) => stepId !== shownStepId);
  if (firstTimer === undefined && !hasAlertProblem) return null;

  return (
    <BarView testID="timer-banner" style={[styles.banner, style]}>
      <AlertProblemNotice />
      {firstTimer !== undefined && <TimerBar timer={firstTimer} otherCount={otherTimers.length} />}
    </BarView>
  );
}

/** For screens that have no room for a countdown, so that a ringing timer can still be dismissed there. */
export function FinishedTimerBanner(): ReactNode {
  const hasFinishedTimer = useStore(useServices().timerStore, ({ timers }) =>
    timers.some((timer) => timer.state === 'finished'),
  );
  return hasFinishedTimer && <TimerBanner />;
}

const useStyles = createStylesHook((colors) => ({
  banner: { ...CONTENT_COLUMN, gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  row: { flexDirection: 'row' },
  extraTime: { margin: SPACING.sm, marginTop: 0 },
  bar: { borderRadius: RADII.control, backgroundColor: colors.primary },
  finishedBar: { backgroundColor: colors.warningText },
  target: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  name: { flex: 1 },
  countdown: { alignItems: 'flex-end' },
}));
