import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ErrorReporter } from '@application/errors/error-store';
import type { SettingsStore } from '@application/settings/settings-store';
import type { TagStore } from '@application/tags/tag-store';
import { getTimestamp } from '@domain/device/clock';
import type { Sharing } from '@domain/device/file-exchange';
import type { StoredFile } from '@domain/device/file-storage';
import { buildBackupHeader, removePersonalFields } from '@domain/transfer/build-manifest';
import { getBackupFileName, getRecipeFileName } from '@domain/transfer/export-file-name';
import type { NotebookRepository } from '@domain/transfer/notebook-repository';
import { type ProgressReporter, scaleProgress, TransferCancelledError } from '@domain/transfer/transfer-task';

import type { TemporaryFiles } from './temporary-files';
import { createTransferTask, type TransferTask, type TransferTaskDependencies } from './transfer-task';
import { writeArchive, type WriteArchiveDependencies } from './write-archive';

export type ExportDestination = 'share' | 'directory';

export interface ExportResult {
  /** `prepared` follows the share sheet, which does not report whether it was cancelled. */
  readonly outcome: 'saved' | 'prepared' | 'cancelled';
  /** The recipes that have a missing or unreadable photo file. The archive has them without that photo. */
  readonly missingPhotoRecipeTitles: readonly string[];
}

/** One export runs at a time. A call during another export resolves as `cancelled`. */
interface ExportState {
  /** From 0 to 1 while an archive is written or copied. It is null while the share sheet is open. */
  readonly progress: number | null;
  readonly exportBackup: (destination: ExportDestination) => Promise<ExportResult>;
  /** Opens the share sheet with a ZIP of one recipe. */
  readonly exportRecipe: (recipeId: string) => Promise<ExportResult>;
  readonly cancelExport: () => void;
}

export type ExportStore = StoreApi<ExportState>;

interface Dependencies extends WriteArchiveDependencies, TransferTaskDependencies {
  readonly notebookRepository: NotebookRepository;
  readonly settingsStore: SettingsStore;
  readonly tagStore: TagStore;
  readonly temporaryFiles: TemporaryFiles;
  readonly sharing: Sharing;
  readonly reportError: ErrorReporter;
}

/** Writes `file`, and returns `ExportResult.missingPhotoRecipeTitles`. */
type FileProducer = (file: StoredFile, reportProgress: ProgressReporter) => Promise<string[]>;

const CANCELLED_RESULT: ExportResult = { outcome: 'cancelled', missingPhotoRecipeTitles: [] };

const SNAPSHOT_END_PROGRESS = 0.2;
const COPY_START_PROGRESS = 0.5;

export function createExportStore(dependencies: Dependencies): ExportStore {
  const { notebookRepository, settingsStore, tagStore, temporaryFiles, sharing, fileStorage, clock, reportError } =
    dependencies;
  let runningTask: TransferTask | null = null;

  async function deliverFile(
    file: StoredFile,
    destination: ExportDestination,
    reportProgress: ProgressReporter,
  ): Promise<ExportResult['outcome']> {
    if (destination === 'directory') {
      const isSaved = await sharing.saveZipFileToDirectory(file, scaleProgress(reportProgress, COPY_START_PROGRESS, 1));
      return isSaved ? 'saved' : 'cancelled';
    }
    setProgress(null);
    await sharing.shareZipFile(file);
    return 'prepared';
  }

  async function runExport(
    fileName: string,
    destination: ExportDestination,
    produceFile: FileProducer,
  ): Promise<ExportResult> {
    if (runningTask !== null) return CANCELLED_RESULT;
    const task = createTransferTask(dependencies);
    let file: StoredFile | undefined;
    let result = CANCELLED_RESULT;
    runningTask = task;
    try {
      result = await task.runStage(setProgress, async () => {
        file = await temporaryFiles.allocateExportFile(fileName);
        const writeEndProgress = destination === 'directory' ? COPY_START_PROGRESS : 1;
        const reportWriteProgress = scaleProgress(task.reportProgress, 0, writeEndProgress);
        const missingPhotoRecipeTitles = await produceFile(file, reportWriteProgress);
        await reportWriteProgress(1);
        const outcome = await deliverFile(file, destination, task.reportProgress);
        return outcome === 'cancelled' ? CANCELLED_RESULT : { outcome, missingPhotoRecipeTitles };
      });
    } catch (error) {
      if (!(error instanceof TransferCancelledError)) throw error;
    } finally {
      // The receiver of a shared file may read it after the share sheet has closed.
      if (file !== undefined && result.outcome !== 'prepared') await fileStorage.deleteFile(file).catch(reportError);
      runningTask = null;
      setProgress(null);
    }
    return result;
  }

  function setProgress(progress: number | null): void {
    store.setState({ progress });
  }

  const store = createStore<ExportState>(() => ({
    progress: null,

    async exportBackup(destination) {
      const createdAt = getTimestamp(clock);
      const result = await runExport(getBackupFileName(clock.getNow()), destination, async (file, reportProgress) => {
        const snapshot = await notebookRepository.readSnapshot(scaleProgress(reportProgress, 0, SNAPSHOT_END_PROGRESS));
        const header = buildBackupHeader(snapshot, settingsStore.getState().settings.hiddenTagNames, createdAt);
        const reportArchiveProgress = scaleProgress(reportProgress, SNAPSHOT_END_PROGRESS, 1);
        return writeArchive(dependencies, file, { ...snapshot, header }, reportArchiveProgress);
      });
      if (result.outcome !== 'cancelled') {
        const lastBackup = { createdAt, outcome: result.outcome };
        await settingsStore.getState().updateSettings({ lastBackup }).catch(reportError);
      }
      return result;
    },

    async exportRecipe(recipeId) {
      const [recipe] = await notebookRepository.findRecipes([recipeId]);
      if (recipe === undefined) throw new Error(`Recipe "${recipeId}" does not exist`);
      const header = { kind: 'recipe', exportedAt: getTimestamp(clock) } as const;
      const content = { header, recipes: [removePersonalFields(recipe)], tags: tagStore.getState().tags };
      return runExport(getRecipeFileName(recipe.title), 'share', (file, reportProgress) =>
        writeArchive(dependencies, file, content, reportProgress),
      );
    },

    cancelExport: () => runningTask?.cancel(),
  }));
  return store;
}
