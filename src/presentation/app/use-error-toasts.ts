import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';

import { useOverlays } from '@presentation/components/overlays/overlay-store';
import { useServices } from '@presentation/hooks/use-services';
import { formatErrorMessage } from '@presentation/i18n/error-messages';
import { useStrings } from '@presentation/i18n/use-strings';

/** Shows each reported error in a toast. */
export function useErrorToasts(): void {
  const strings = useStrings();
  const lastReport = useStore(useServices().errorStore, (state) => state.lastReport);
  const { showToast } = useOverlays();

  // An effect event, so that a change of language does not show `lastReport` again.
  const showError = useEffectEvent((error: unknown) => showToast(formatErrorMessage(error, strings)));

  useEffect(() => {
    if (lastReport !== null) showError(lastReport.error);
  }, [lastReport]);
}
