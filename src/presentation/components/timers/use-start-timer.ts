import { AccessibilityInfo } from 'react-native';

import type { TimerRequest } from '@domain/timers/step-timer';
import { useExclusiveAction } from '@presentation/hooks/use-exclusive-action';
import { useServices } from '@presentation/hooks/use-services';
import { useStrings } from '@presentation/i18n/use-strings';

/** Returns a handler that starts a timer, tells a screen reader so, and then calls `onStarted`. */
export function useStartTimer(onStarted?: () => void): (request: TimerRequest) => void {
  const { timers, time } = useStrings();
  const { timerStore } = useServices();

  return useExclusiveAction(async (request: TimerRequest) => {
    await timerStore.getState().startTimer(request);
    AccessibilityInfo.announceForAccessibility(timers.formatStarted(time.formatDuration(request.durationSeconds)));
    onStarted?.();
  });
}
