import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useOverlays } from '@presentation/components/overlays/overlay-store';
import { useServices } from '@presentation/hooks/use-services';
import { formatErrorMessage } from '@presentation/i18n/error-messages';

/** Shows each reported error in a toast. */
export function useErrorToasts(): void {
  const lastReport = useStore(useServices().errorStore, (state) => state.lastReport);
  const { showToast } = useOverlays();

  useEffect(() => {
    if (lastReport !== null) showToast(formatErrorMessage(lastReport.error));
  }, [lastReport, showToast]);
}
