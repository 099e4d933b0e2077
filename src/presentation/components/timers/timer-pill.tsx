import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { StepTimer } from '@domain/timers/step-timer';
import { useServices } from '@presentation/hooks/use-services';
import { useStrings } from '@presentation/i18n/use-strings';
import { createStylesHook, getSurfaceStyle } from '@presentation/theme/theme-context';
import { SPACING } from '@presentation/theme/tokens';

import { CountdownText, TimerStatusText } from './countdown-text';
import { ExtraTimeButton } from './extra-time-button';
import { useCancelTimer } from './use-cancel-timer';
import { AppText } from '../base/app-text';
import { Chip } from '../controls/chip';
import { IconButton } from '../controls/icon-button';
import { WrappingRow } from '../layout/rows';

interface Props {
  readonly timer: StepTimer;
  readonly isNameVisible?: boolean;
}

/** A started timer: large digits with its controls. */
export function TimerPill({ timer, isNameVisible = false }: Props): ReactNode {
  const strings = useStrings();
  const styles = useStyles();
  const { timerStore, reportError } = useServices();
  const cancelTimer = useCancelTimer();
  const { extendTimer, pauseTimer, resumeTimer } = timerStore.getState();
  const isFinished = timer.state === 'finished';
  const isPaused = timer.state === 'paused';
  const captionColor = isFinished ? 'warningText' : 'mutedText';

  function runAction(action: (timerId: string) => Promise<unknown>): void {
    action(timer.id).catch(reportError);
  }

  return (
    <View style={[styles.pill, isFinished && styles.finished]}>
      {isNameVisible && timer.name !== null && (
        <AppText variant="captionBold" color={captionColor} numberOfLines={1} style={styles.name}>
          {timer.name}
        </AppText>
      )}
      <View style={styles.time}>
        <CountdownText timer={timer} variant="countdown" color={isFinished ? 'warningText' : 'primary'} />
        <TimerStatusText timer={timer} color={captionColor} />
      </View>
      <WrappingRow>
        <Chip
          label={strings.timers.extend}
          accessibilityHint={strings.timers.extendLabel}
          onPress={() => runAction(extendTimer)}
        />
        {!isFinished && (
          <IconButton
            icon={isPaused ? 'play' : 'pause'}
            label={isPaused ? strings.timers.resume : strings.timers.pause}
            onPress={() => runAction(isPaused ? resumeTimer : pauseTimer)}
          />
        )}
        <IconButton
          variant={isFinished ? 'filled' : 'outlined'}
          icon={isFinished ? 'checkmark' : 'close'}
          label={isFinished ? strings.timers.dismiss : strings.timers.cancel}
          onPress={() => void cancelTimer(timer).catch(reportError)}
        />
      </WrappingRow>
      <ExtraTimeButton timer={timer} style={styles.extraTime} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  pill: {
    ...getSurfaceStyle(colors, SPACING.xxl),
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.xs,
    padding: SPACING.sm,
  },
  finished: { backgroundColor: colors.warningFill },
  name: { width: '100%', marginBottom: -SPACING.xs, paddingHorizontal: SPACING.md },
  extraTime: { width: '100%' },
  time: { flexGrow: 1, paddingLeft: SPACING.md },
}));
