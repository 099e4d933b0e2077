import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ErrorReporter } from '@application/errors/error-store';
import { readRecipesById } from '@application/notebook/read-recipes-by-id';
import { removePersonalFields } from '@domain/backup/conversion/build-manifest';
import { getBackupFileName, getCollectionFileName, getRecipeFileName } from '@domain/backup/export-file-name';
import { type ProgressReporter, scaleProgress, TransferCancelledError } from '@domain/backup/transfer-task';
import { getTimestamp } from '@domain/device/clock';
import { SaveDialogUnavailableError, type Sharing } from '@domain/device/file-exchange';
import type { FileStorage, StoredFile } from '@domain/device/file-storage';
import { type AppLifecycle, waitForForeground } from '@domain/device/system-services';
import type { RecipeLabels } from '@domain/recipes/content/recipe-labels';

import type { TemporaryFiles } from './temporary-files';
import { createTransferTask, type TransferTask, type TransferTaskDependencies } from './transfer-task';
import { type FileWriterOpener, writeArchive } from './write-archive';
import { writeBackup, type WriteBackupDependencies, type WrittenBackup } from './write-backup';
import { writePhotoZip, type WritePhotoZipDependencies } from './write-photo-zip';

export type ExportDestination = 'share' | 'saveDialog';

export interface ExportResult {
  /** `prepared` follows the share sheet, which does not report whether it was cancelled. */
  readonly outcome: 'saved' | 'prepared' | 'cancelled';
  /** The recipes that have a missing or corrupt photo file. The archive has them without that photo. */
  readonly missingPhotoRecipeTitles: readonly string[];
}

/** One export runs at a time. A call during another export resolves as `cancelled`. */
interface ExportState {
  /** From 0 to 1 while an archive is written or copied. It is null while the share sheet is open. */
  readonly progress: number | null;
  readonly exportBackup: (destination: ExportDestination) => Promise<ExportResult>;
  /** Opens the share sheet with a ZIP of the recipes, without their personal fields. It is not a backup. */
  readonly exportRecipes: (recipeIds: readonly string[]) => Promise<ExportResult>;
  /** Opens the save dialog for a ZIP of photo files that belong to no recipe. */
  readonly exportPhotoFiles: (fileNames: readonly string[], zipFileName: string) => Promise<ExportResult>;
  readonly cancelExport: () => void;
}

export type ExportStore = StoreApi<ExportState>;

interface Dependencies extends WriteBackupDependencies, WritePhotoZipDependencies, TransferTaskDependencies {
  readonly fileStorage: FileStorage;
  readonly temporaryFiles: TemporaryFiles;
  readonly sharing: Sharing;
  readonly appLifecycle: AppLifecycle;
  readonly reportError: ErrorReporter;
  readonly getRecipeLabels: () => RecipeLabels;
}

/** Writes the file, and returns `ExportResult.missingPhotoRecipeTitles`. */
type FileProducer = (openWriter: FileWriterOpener, reportProgress: ProgressReporter) => Promise<readonly string[]>;

const CANCELLED_RESULT: ExportResult = { outcome: 'cancelled', missingPhotoRecipeTitles: [] };

const READ_END_PROGRESS = 0.2;
const COPY_START_PROGRESS = 0.5;

export function createExportStore(dependencies: Dependencies): ExportStore {
  const { notebookRepository, settingsStore, temporaryFiles, sharing, fileStorage, clock, reportError } = dependencies;
  let runningTask: TransferTask | null = null;

  async function deliverFile(
    file: StoredFile,
    destination: ExportDestination,
    task: TransferTask,
  ): Promise<ExportResult['outcome']> {
    // Android does not let an app in the background open a dialog.
    await waitForForeground(dependencies.appLifecycle);
    if (destination === 'saveDialog') {
      const reportCopyProgress = scaleProgress(task.reportProgress, COPY_START_PROGRESS, 1);
      try {
        const isSaved = await task.raceCancellation(sharing.saveZipFile(file, reportCopyProgress));
        return isSaved ? 'saved' : 'cancelled';
      } catch (error) {
        // The share sheet is another native module, and also reaches the phone's files and cloud drives.
        if (!(error instanceof SaveDialogUnavailableError)) throw error;
      }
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
        const exportFile = await temporaryFiles.allocateExportFile(fileName);
        file = exportFile;
        const writeEndProgress = destination === 'saveDialog' ? COPY_START_PROGRESS : 1;
        const reportWriteProgress = scaleProgress(task.reportProgress, 0, writeEndProgress);
        const missingPhotoRecipeTitles = await produceFile(
          () => fileStorage.openWriter(exportFile),
          reportWriteProgress,
        );
        await reportWriteProgress(1);
        const outcome = await deliverFile(file, destination, task);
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
      let backup: WrittenBackup | undefined;
      const result = await runExport(
        getBackupFileName(clock.getNow(), dependencies.getRecipeLabels()),
        destination,
        async (openWriter, reportProgress) => {
          backup = await writeBackup(dependencies, openWriter, reportProgress);
          return backup.missingPhotoRecipeTitles;
        },
      );
      if (backup !== undefined && result.outcome !== 'cancelled') {
        const lastBackup = { createdAt: backup.createdAt, outcome: result.outcome };
        await dependencies.changeLog.markExported(backup.changeTokens).catch(reportError);
        await settingsStore.getState().updateSettings({ lastBackup }).catch(reportError);
      }
      return result;
    },

    async exportRecipes(recipeIds) {
      const [onlyRecipe] = recipeIds.length === 1 ? await notebookRepository.findRecipes(recipeIds) : [];
      const fileName = onlyRecipe
        ? getRecipeFileName(onlyRecipe.title, dependencies.getRecipeLabels())
        : getCollectionFileName(clock.getNow(), dependencies.getRecipeLabels());
      return runExport(fileName, 'share', async (openWriter, reportProgress) => {
        const reportReadProgress = scaleProgress(reportProgress, 0, READ_END_PROGRESS);
        const recipesById = await readRecipesById(
          notebookRepository.findSerializedRecipes,
          recipeIds,
          reportReadProgress,
        );
        if (recipesById.size === 0) throw new Error(`None of the ${recipeIds.length} recipeIds exists`);
        const content = {
          header: { kind: 'recipe', exportedAt: getTimestamp(clock) } as const,
          recipes: [...recipesById.values()].map(removePersonalFields),
        };
        return writeArchive(dependencies, openWriter, content, scaleProgress(reportProgress, READ_END_PROGRESS, 1));
      });
    },

    exportPhotoFiles: (fileNames, zipFileName) =>
      runExport(zipFileName, 'saveDialog', async (openWriter, reportProgress) => {
        await writePhotoZip(dependencies, openWriter, fileNames, reportProgress);
        return [];
      }),

    cancelExport: () => runningTask?.cancel(),
  }));
  return store;
}
