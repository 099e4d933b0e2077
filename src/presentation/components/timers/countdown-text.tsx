import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { getRemainingSeconds, type StepTimer } from '@domain/timers/step-timer';
import { useServices } from '@presentation/hooks/use-services';
import { formatCountdown, formatTimeAgo } from '@presentation/i18n/format-time';
import { strings } from '@presentation/i18n/strings';

import { AppText, type AppTextProps } from '../base/app-text';

// The two components in this file are the only readers of the tick store.

interface Props extends Pick<AppTextProps, 'variant' | 'color'> {
  readonly timer: StepTimer;
}

/** The remaining time, or "Done". */
export function CountdownText({ timer, ...textProps }: Props): ReactNode {
  const text = useStore(useServices().tickStore, ({ now }) =>
    timer.state === 'finished' ? strings.timers.done : formatCountdown(getRemainingSeconds(timer, now)),
  );
  return (
    <AppText {...textProps} role="timer" style={styles.digits}>
      {text}
    </AppText>
  );
}

function formatStatus({ state, endsAt }: StepTimer, now: number): string | null {
  if (state === 'paused') return strings.timers.paused;
  return state === 'finished' && endsAt !== null ? formatTimeAgo((now - Date.parse(endsAt)) / 1000) : null;
}

/** "Paused", how long ago the timer finished, or nothing while it runs. */
export function TimerStatusText({ timer, color = 'mutedText' }: Props): ReactNode {
  const text = useStore(useServices().tickStore, ({ now }) => formatStatus(timer, now));
  if (text === null) return null;
  return (
    <AppText variant="caption" color={color}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({ digits: { fontVariant: ['tabular-nums'] } });
