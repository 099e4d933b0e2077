import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { StepTimer } from '@domain/timers/step-timer';
import { useServices } from '@presentation/hooks/use-services';
import { strings } from '@presentation/i18n/strings';
import { createStylesHook, getSurfaceStyle } from '@presentation/theme/theme-context';
import { SPACING } from '@presentation/theme/tokens';

import { CountdownText, TimerStatusText } from './countdown-text';
import { Chip } from '../controls/chip';
import { IconButton } from '../controls/icon-button';
import { WrappingRow } from '../layout/rows';
import { useOverlays } from '../overlays/overlay-store';

/** A started timer: large digits with its controls. */
export function TimerPill({ timer }: { readonly timer: StepTimer }): ReactNode {
  const styles = useStyles();
  const { timerStore, reportError } = useServices();
  const { showUndoToast } = useOverlays();
  const { extendTimer, pauseTimer, resumeTimer, cancelTimer, restoreTimer } = timerStore.getState();
  const isFinished = timer.state === 'finished';

  function runAction(action: (timerId: string) => Promise<unknown>): void {
    action(timer.id).catch(reportError);
  }

  async function cancelWithUndo(timerId: string): Promise<void> {
    await cancelTimer(timerId);
    showUndoToast(strings.timers.cancelled, () => void restoreTimer(timer).catch(reportError));
  }

  return (
    <View style={[styles.pill, isFinished && styles.finished]}>
      <View style={styles.time}>
        <CountdownText timer={timer} variant="countdown" color={isFinished ? 'warningText' : 'primary'} />
        <TimerStatusText timer={timer} color={isFinished ? 'warningText' : 'mutedText'} />
      </View>
      <WrappingRow>
        <Chip
          label={strings.timers.extend}
          accessibilityHint={strings.timers.extendLabel}
          onPress={() => runAction(extendTimer)}
        />
        {timer.state === 'running' && (
          <IconButton icon="pause" label={strings.timers.pause} onPress={() => runAction(pauseTimer)} />
        )}
        {timer.state === 'paused' && (
          <IconButton icon="play" label={strings.timers.resume} onPress={() => runAction(resumeTimer)} />
        )}
        {isFinished ? (
          <IconButton
            variant="filled"
            icon="checkmark"
            label={strings.timers.dismiss}
            onPress={() => runAction(cancelTimer)}
          />
        ) : (
          <IconButton icon="close" label={strings.timers.cancel} onPress={() => runAction(cancelWithUndo)} />
        )}
      </WrappingRow>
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
  time: { flexGrow: 1, paddingLeft: SPACING.md },
}));
