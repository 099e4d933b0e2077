import { useEffect } from 'react';

import { useServices } from './use-services';

/** Prevents automatic backups while the caller is mounted and `isSuspended` is true. */
export function useSuspendedBackups(isSuspended = true): void {
  const { automaticBackupStore } = useServices();

  useEffect(
    () => (isSuspended ? automaticBackupStore?.getState().suspendBackups() : undefined),
    [automaticBackupStore, isSuspended],
  );
}
