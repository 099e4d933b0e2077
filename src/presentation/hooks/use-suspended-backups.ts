import { useEffect } from 'react';

import { useServices } from './use-services';

/** Prevents automatic backups while the calling screen is mounted. */
export function useSuspendedBackups(): void {
  const { automaticBackupStore } = useServices();

  useEffect(() => automaticBackupStore?.getState().suspendBackups(), [automaticBackupStore]);
}
