import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { getRemainingSeconds, type StepTimer } from '@domain/timers/step-timer';
import { useServices } from '@presentation/hooks/use-services';
import { formatTimerDigits } from '@presentation/i18n/formatting/neutral-formats';
import type { Strings } from '@presentation/i18n/strings';
import { useStrings } from '@presentation/i18n/use-strings';

import { AppText, type AppTextProps } from '../base/app-text';

// The two components in this file are the only readers of the tick store.

interface Props extends Pick<AppTextProps, 'variant' | 'color'> {
  readonly timer: StepTimer;
}

/** The remaining time, or "Done". */
export function CountdownText({ timer, ...textProps }: Props): ReactNode {
  const strings = useStrings();
  const text = useStore(useServices().tickStore, ({ now }) =>
    timer.state === 'finished' ? strings.timers.done : formatTimerDigits(getRemainingSeconds(timer, now)),
  );
  return (
    <AppText {...textProps} role="timer" style={styles.digits}>
      {text}
    </AppText>
  );
}

function formatStatus({ state, endsAt }: StepTimer, now: number, strings: Strings): string | null {
  if (state === 'paused') return strings.timers.paused;
  return state === 'finished' && endsAt !== null
    ? strings.time.formatElapsedTime((now - Date.parse(endsAt)) / 1000)
    : null;
}

/** "Paused", how long ago the timer finished, or nothing while it runs. */
export function TimerStatusText({ timer, color = 'mutedText' }: Props): ReactNode {
  const strings = useStrings();
  const text = useStore(useServices().tickStore, ({ now }) => formatStatus(timer, now, strings));
  if (text === null) return null;
  return (
    <AppText variant="caption" color={color}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({ digits: { fontVariant: ['tabular-nums'] } });
