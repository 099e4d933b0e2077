import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useServices } from '@presentation/hooks/use-services';
import { formatTimerTitle } from '@presentation/i18n/timer-text';
import { useStrings } from '@presentation/i18n/use-strings';

/** Tells a screen reader when a timer finishes. */
export function useTimerAnnouncements(): void {
  const strings = useStrings();
  const { timerStore } = useServices();

  useEffect(
    () =>
      timerStore.subscribe(({ timers }, { timers: previousTimers }) => {
        for (const timer of timers) {
          const previousState = previousTimers.find(({ id }) => id === timer.id)?.state;
          if (timer.state === 'finished' && previousState === 'running') {
            AccessibilityInfo.announceForAccessibility(strings.timers.formatFinished(formatTimerTitle(timer, strings)));
          }
        }
      }),
    [timerStore, strings],
  );
}
