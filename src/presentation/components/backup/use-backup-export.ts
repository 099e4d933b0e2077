import type { ExportDestination } from '@application/backup/export-store';
import { useExclusiveAction } from '@presentation/hooks/use-exclusive-action';
import { useServices } from '@presentation/hooks/use-services';
import { useStrings } from '@presentation/i18n/use-strings';

import { useOverlays } from '../overlays/overlay-store';
import { useMissingPhotosReport } from '../photos/use-missing-photos-report';

/** Returns a handler that makes a full backup and reports its outcome. */
export function useBackupExport(): (destination: ExportDestination) => void {
  const strings = useStrings();
  const { exportStore } = useServices();
  const { showToast } = useOverlays();
  const reportMissingPhotos = useMissingPhotosReport();

  return useExclusiveAction(async (destination: ExportDestination) => {
    const result = await exportStore.getState().exportBackup(destination);
    reportMissingPhotos(result);
    if (result.outcome !== 'cancelled') showToast(strings.export.outcomes[result.outcome]);
  });
}
