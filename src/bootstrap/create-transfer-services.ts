import type { AppServices } from '@application/app-services';
import { createAutomaticBackupStore } from '@application/backup/automatic-backup-store';
import { createBackupReminderStore } from '@application/backup/backup-reminder-store';
import { createExportStore } from '@application/backup/export-store';
import { createTemporaryFiles } from '@application/backup/temporary-files';
import { completeImports } from '@application/import/complete-imports';
import { createImportStore } from '@application/import/import-store';
import { createEarlierRecipeUpdater } from '@application/import/update-earlier-recipe';
import { createIncomingItemsStarter } from '@application/incoming/incoming-items';
import { createArchiveWriter } from '@infrastructure/backup-format/archive-writer';
import { readImportFile } from '@infrastructure/importers/read-import-file';
import { createChangeLog } from '@infrastructure/sqlite/transfer/change-log';
import { createImportJournal } from '@infrastructure/sqlite/transfer/import-journal';
import { createNotebookRepository } from '@infrastructure/sqlite/transfer/notebook-repository';
import { createZipWriter } from '@infrastructure/zip/zip-writer';
import { CATALOGUES } from '@presentation/i18n/strings';

import type { CoreServices } from './create-core-services';

export type TransferServices = Pick<
  AppServices,
  | 'exportStore'
  | 'automaticBackupStore'
  | 'backupReminderStore'
  | 'importStore'
  | 'updateEarlierRecipe'
  | 'startIncomingItems'
  | 'reconcileFiles'
>;

export function createTransferServices(core: CoreServices): TransferServices {
  const notebookRepository = createNotebookRepository(core.database);
  const importJournal = createImportJournal(core.database);
  const temporaryFiles = createTemporaryFiles({ ...core, importJournal });
  const importDependencies = {
    ...core,
    notebookRepository,
    importJournal,
    temporaryFiles,
    // A direct reference would evaluate a lazy import at launch (see babel.config.js).
    readImportFile: (...args: Parameters<typeof readImportFile>) => readImportFile(...args),
    getRecipeLabels: () => core.getStrings().recipeLabels,
    identityLabels: CATALOGUES.en.recipeLabels,
  };
  const importStore = createImportStore(importDependencies);
  const backupDependencies = {
    ...importDependencies,
    changeLog: createChangeLog(core.database),
    createArchiveWriter: (...args: Parameters<typeof createArchiveWriter>) => createArchiveWriter(...args),
    createZipWriter: (...args: Parameters<typeof createZipWriter>) => createZipWriter(...args),
  };
  const { externalDirectories } = core;

  return {
    exportStore: createExportStore(backupDependencies),
    automaticBackupStore:
      externalDirectories && createAutomaticBackupStore({ ...backupDependencies, externalDirectories }),
    backupReminderStore: createBackupReminderStore(backupDependencies),
    importStore,
    updateEarlierRecipe: createEarlierRecipeUpdater(importDependencies),
    startIncomingItems: createIncomingItemsStarter({ ...core, importStore }),

    async reconcileFiles() {
      await completeImports(importDependencies);
      await Promise.all([temporaryFiles.deleteStaleFiles(), core.photoStorage.deleteOrphanedFiles()]);
    },
  };
}
