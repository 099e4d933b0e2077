import { useEffect } from 'react';

import { useServices } from '@presentation/hooks/use-services';

/** Starts the work that the first screen does not wait for. */
export function useLaunchTasks(): void {
  const { draftStore, backupReminderStore, automaticBackupStore, recoveryStore, reconcileFiles, reportError } =
    useServices();

  useEffect(() => {
    backupReminderStore.getState().loadReminder().catch(reportError);
    // `reconcileFiles` may repair photos or report them lost, so the report and the backup follow it.
    void draftStore
      .getState()
      .loadDrafts()
      .then(reconcileFiles)
      .then(recoveryStore.getState().loadReport)
      .catch(reportError)
      .then(automaticBackupStore?.getState().runDueBackup);
  }, [draftStore, backupReminderStore, automaticBackupStore, recoveryStore, reconcileFiles, reportError]);
}
