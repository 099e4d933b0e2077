import type { StepTimer } from '@domain/timers/step-timer';
import { useServices } from '@presentation/hooks/use-services';
import { useStrings } from '@presentation/i18n/use-strings';

import { useOverlays } from '../overlays/overlay-store';

/** Returns a function that cancels or dismisses a timer, and offers Undo if it had time left. */
export function useCancelTimer(): (timer: StepTimer) => Promise<void> {
  const strings = useStrings();
  const { cancelTimer, restoreTimer } = useServices().timerStore.getState();
  const { showRemovalToast } = useOverlays();

  return async (timer) => {
    await cancelTimer(timer.id);
    if (timer.state !== 'finished') showRemovalToast(strings.timers.cancelled, () => restoreTimer(timer));
  };
}
