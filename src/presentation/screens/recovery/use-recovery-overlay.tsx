import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@presentation/hooks/use-services';
import { useSuspendedBackups } from '@presentation/hooks/use-suspended-backups';

import { MaintenanceScreen } from './maintenance-screen';
import { RecoveryScreen } from './recovery-screen';

/** Returns the screen that covers the app during and after a recovery, or null. The report waits for an open import. */
export function useRecoveryOverlay(): ReactNode {
  const { maintenanceStore, recoveryStore, importStore } = useServices();
  const { maintenance } = useStore(maintenanceStore);
  const report = useStore(recoveryStore, (state) => state.report);
  const isImportOpen = useStore(importStore, (state) => state.phase.status !== 'idle');

  // The report offers a restore, so the newest backup must not become one of the damaged notebook.
  useSuspendedBackups(report !== null);

  if (maintenance !== null) return <MaintenanceScreen {...maintenance} />;
  return report === null || isImportOpen ? null : <RecoveryScreen report={report} />;
}
