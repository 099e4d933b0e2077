import { createExportStore, type ExportStore } from '@application/transfer/export-store';
import { createImportStore, type ImportStore } from '@application/transfer/import-store';
import { startIncomingItems } from '@application/transfer/incoming-items';
import { createTemporaryFiles } from '@application/transfer/temporary-files';
import { createArchiveWriter } from '@infrastructure/archive/archive-writer';
import { readImportFile } from '@infrastructure/archive/read-import-file';
import { createNotebookRepository } from '@infrastructure/sqlite/notebook-repository';

import type { CoreServices } from './create-core-services';

export interface TransferServices {
  readonly exportStore: ExportStore;
  readonly importStore: ImportStore;
  /** Delivers the launch item and later items: files to `importStore`, text to `onText`. Returns a function that stops. */
  readonly startIncomingItems: (onText: (text: string) => void) => () => void;
  /** Deletes orphaned photos, old exports and the import files of earlier launches. It is safe beside an import. */
  readonly deleteStaleFiles: () => Promise<void>;
}

export function createTransferServices(core: CoreServices): TransferServices {
  const notebookRepository = createNotebookRepository(core.database);
  const temporaryFiles = createTemporaryFiles(core);
  const importStore = createImportStore({ ...core, notebookRepository, temporaryFiles, readImportFile });

  return {
    exportStore: createExportStore({ ...core, notebookRepository, createArchiveWriter }),
    importStore,
    startIncomingItems: (onText) => startIncomingItems({ ...core, importStore }, onText),

    async deleteStaleFiles() {
      await Promise.all([temporaryFiles.deleteStaleFiles(), core.photoStorage.deleteOrphanedFiles()]);
    },
  };
}
