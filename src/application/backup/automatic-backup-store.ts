import { Mutex } from 'async-mutex';
import noop from 'lodash/noop';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { BackupDirectory, PickedDirectory } from '@domain/backup/automatic/backup-directory';
import { TransferCancelledError } from '@domain/backup/transfer-task';
import type { AppLifecycle } from '@domain/device/system-services';

import { createTransferTask, type TransferTask, type TransferTaskDependencies } from './transfer-task';
import { type BackupDirectoryDependencies, updateBackupDirectory } from './update-backup-directory';

export const CHECK_INTERVAL_MS = 60_000;

interface AutomaticBackupState {
  readonly isWriting: boolean;
  /** Why the last check failed. The periodic check stops until a retry or a return to the app succeeds. */
  readonly failure: { readonly error: unknown } | null;
  /** The recipes whose missing or corrupt photos the last backup left out. */
  readonly missingPhotoRecipeTitles: readonly string[];
  /** Writes a backup if a directory is chosen and one is due. It never rejects: an error sets `failure`. */
  readonly runDueBackup: () => Promise<void>;
  /** Opens the directory picker, and starts the first backup without waiting for it. */
  readonly chooseDirectory: () => Promise<void>;
  /** Stops the automatic backups. The existing files stay. */
  readonly clearDirectory: () => Promise<void>;
  /** Cancels a running backup, and starts none until the returned function is called. Calls may overlap. */
  readonly suspendBackups: () => () => void;
  readonly dismissMissingPhotos: () => void;
}

export type AutomaticBackupStore = StoreApi<AutomaticBackupState>;

interface Dependencies extends BackupDirectoryDependencies, TransferTaskDependencies {
  readonly appLifecycle: AppLifecycle;
}

export function createAutomaticBackupStore(dependencies: Dependencies): AutomaticBackupStore {
  const { externalDirectories, settingsStore, appLifecycle, clock } = dependencies;
  const mutex = new Mutex();
  let currentTask: TransferTask | null = null;
  let suspensionCount = 0;
  let cancelNextCheck = noop;

  function getDirectory(): BackupDirectory | null {
    return settingsStore.getState().settings.backupDirectory;
  }

  async function checkDirectory(): Promise<void> {
    cancelNextCheck();
    const directory = getDirectory();
    if (directory === null || suspensionCount > 0) return;

    currentTask = createTransferTask(dependencies);
    try {
      const backup = await updateBackupDirectory(dependencies, directory, currentTask.yieldControl, () =>
        store.setState({ isWriting: true, failure: null }),
      );
      if (backup !== null) store.setState({ missingPhotoRecipeTitles: backup.missingPhotoRecipeTitles });
      store.setState({ isWriting: false, failure: null });
      cancelNextCheck = clock.startTimeout(() => void runDueBackup(), CHECK_INTERVAL_MS);
    } catch (error) {
      store.setState({ isWriting: false, failure: error instanceof TransferCancelledError ? null : { error } });
    }
  }

  function runDueBackup(): Promise<void> {
    return mutex.runExclusive(checkDirectory);
  }

  /** Picking the current directory again, as after a lost permission, keeps the record of the files that it still has. */
  async function buildDirectory(pickedDirectory: PickedDirectory): Promise<BackupDirectory> {
    const currentDirectory = getDirectory();
    if (currentDirectory?.uri !== pickedDirectory.uri)
      return { ...pickedDirectory, files: [], unverifiedFile: null, hiddenTagNames: [] };
    const existenceFlags = await Promise.all(currentDirectory.files.map(({ uri }) => externalDirectories.hasFile(uri)));
    return { ...currentDirectory, files: currentDirectory.files.filter((_, index) => existenceFlags[index]) };
  }

  function replaceDirectory(pickedDirectory: PickedDirectory | null): Promise<void> {
    currentTask?.cancel();
    return mutex.runExclusive(async () => {
      store.setState({ failure: null });
      const backupDirectory = pickedDirectory && (await buildDirectory(pickedDirectory));
      await settingsStore.getState().updateSettings({ backupDirectory });
    });
  }

  const store = createStore<AutomaticBackupState>((set) => ({
    isWriting: false,
    failure: null,
    missingPhotoRecipeTitles: [],
    runDueBackup,

    async chooseDirectory() {
      const pickedDirectory = await externalDirectories.pickDirectory();
      if (pickedDirectory === null) return;
      await replaceDirectory(pickedDirectory);
      void runDueBackup();
    },

    clearDirectory: () => replaceDirectory(null),

    suspendBackups() {
      suspensionCount++;
      currentTask?.cancel();
      return () => {
        suspensionCount--;
        void runDueBackup();
      };
    },

    dismissMissingPhotos: () => set({ missingPhotoRecipeTitles: [] }),
  }));

  appLifecycle.subscribe((isInForeground) => {
    if (isInForeground) void runDueBackup();
  });
  return store;
}
