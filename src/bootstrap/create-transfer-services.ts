import { createExportStore, type ExportStore } from '@application/transfer/export-store';
import { createImportStore, type ImportStore } from '@application/transfer/import-store';
import { createIncomingItemsStarter, type IncomingItemsStarter } from '@application/transfer/incoming-items';
import { createTemporaryFiles } from '@application/transfer/temporary-files';
import { createArchiveWriter } from '@infrastructure/archive/archive-writer';
import { readImportFile } from '@infrastructure/archive/read-import-file';
import { createNotebookRepository } from '@infrastructure/sqlite/notebook-repository';

import type { CoreServices } from './create-core-services';

export interface TransferServices {
  readonly exportStore: ExportStore;
  readonly importStore: ImportStore;
  readonly startIncomingItems: IncomingItemsStarter;
  /** Deletes orphaned photos, old exports and the import files of earlier launches. It is safe beside an import. */
  readonly deleteStaleFiles: () => Promise<void>;
}

export function createTransferServices(core: CoreServices): TransferServices {
  const notebookRepository = createNotebookRepository(core.database);
  const temporaryFiles = createTemporaryFiles(core);
  const importStore = createImportStore({ ...core, notebookRepository, temporaryFiles, readImportFile });

  return {
    exportStore: createExportStore({ ...core, notebookRepository, temporaryFiles, createArchiveWriter }),
    importStore,
    startIncomingItems: createIncomingItemsStarter({ ...core, importStore }),

    async deleteStaleFiles() {
      await Promise.all([temporaryFiles.deleteStaleFiles(), core.photoStorage.deleteOrphanedFiles()]);
    },
  };
}
