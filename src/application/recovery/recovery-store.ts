import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ExportStore } from '@application/backup/export-store';
import type { ErrorReporter } from '@application/errors/error-store';
import type { ImportStore } from '@application/import/import-store';
import type { NotebookEvents } from '@application/notebook/notebook-events';
import type { RecoveryReport, RecoveryRepository } from '@domain/recovery/recovery-report';

interface RecoveryState {
  /** Stays across launches, until the user dismisses it or restores a backup. */
  readonly report: RecoveryReport | null;
  readonly loadReport: () => Promise<void>;
  readonly dismissReport: (report: RecoveryReport) => Promise<void>;
}

export type RecoveryStore = StoreApi<RecoveryState>;

interface Dependencies {
  readonly recoveryRepository: RecoveryRepository;
  readonly notebookEvents: NotebookEvents;
  readonly exportStore: ExportStore;
  readonly importStore: ImportStore;
  readonly reportError: ErrorReporter;
}

export function createRecoveryStore({
  recoveryRepository,
  notebookEvents,
  exportStore,
  importStore,
  reportError,
}: Dependencies): RecoveryStore {
  const store = createStore<RecoveryState>((set, get) => ({
    report: null,

    loadReport: () => recoveryRepository.findReport().then((report) => set({ report })),

    async dismissReport(report) {
      // Set first, so that a failed write does not keep the user from the notebook.
      set({ report: null });
      await recoveryRepository.deleteReport(report);
      await get().loadReport();
    },
  }));

  // A recovery imports the readable rows into a new database, so every store reloads as it does after a restore.
  recoveryRepository.subscribeToRecovery(() => void notebookEvents.publish('notebookImported'));
  notebookEvents.subscribe(['notebookImported'], store.getState().loadReport);

  // An export that met the damage may lack rows, and could be saved over the backup that would restore them.
  recoveryRepository.subscribeToRecovery(exportStore.getState().cancelExport);

  // A restore answers the report that preceded it, but not a report of damage that it met itself.
  let reportBeforeImport: RecoveryReport | null = null;
  importStore.subscribe(({ phase }, { phase: previousPhase }) => {
    if (previousPhase.status === 'idle') reportBeforeImport = store.getState().report;
    if (phase.status !== 'done' || reportBeforeImport === null) return;
    // Lost photos may have come from a file of any kind.
    if (phase.result.kind === 'full' || reportBeforeImport.cause === 'lostPhotos') {
      store.getState().dismissReport(reportBeforeImport).catch(reportError);
    }
  });
  return store;
}
