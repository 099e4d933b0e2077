import difference from 'lodash/difference';

import { getSecondCopyFileName } from '@domain/backup/export-file-name';
import type { ImportJournal } from '@domain/backup/import-journal';
import type { Clock } from '@domain/device/clock';
import type { FileStorage, StoredFile } from '@domain/device/file-storage';
import type { IdGenerator } from '@domain/ids/id-generator';
import { MILLISECONDS_PER_DAY } from '@domain/measures/time-units';

/** The receiver of a shared file may read it long after the share sheet has closed. */
const EXPORT_LIFETIME_MS = MILLISECONDS_PER_DAY;

/** The files of one import. */
export interface ImportFileScope {
  /** Returns an unused location. */
  readonly allocateFile: () => StoredFile;
  /** Closes this scope, and deletes every import file that neither an open scope nor the `ImportJournal` refers to. */
  readonly close: () => Promise<void>;
}

/** The files in the `imports` and `exports` directories. */
export interface TemporaryFiles {
  readonly openImportScope: () => ImportFileScope;
  /**
   * Returns the location for an export named `fileName`. It never replaces the last shared file of that name, which a
   * receiver may still read. It alternates between two names, so that repeated backups do not fill the disk.
   */
  readonly allocateExportFile: (fileName: string) => Promise<StoredFile>;
  /** Deletes the unreferenced import files, and the exports that are older than a day. */
  readonly deleteStaleFiles: () => Promise<void>;
}

interface Dependencies {
  readonly fileStorage: FileStorage;
  readonly importJournal: ImportJournal;
  readonly clock: Clock;
  readonly generateId: IdGenerator;
}

export function createTemporaryFiles({ fileStorage, importJournal, clock, generateId }: Dependencies): TemporaryFiles {
  const allocatedFileNames = new Set<string>();

  async function deleteUnreferencedImportFiles(): Promise<void> {
    // Scopes are read before the journal: a commit moves a reference from a scope to it, so one of the reads sees it.
    const fileNames = (await fileStorage.listFileNames('imports')).filter((name) => !allocatedFileNames.has(name));
    for (const fileName of difference(fileNames, await importJournal.listSourceFileNames())) {
      await fileStorage.deleteFile({ directory: 'imports', fileName });
    }
  }

  return {
    openImportScope() {
      const scopeFileNames: string[] = [];
      return {
        allocateFile() {
          const fileName = generateId();
          scopeFileNames.push(fileName);
          allocatedFileNames.add(fileName);
          return { directory: 'imports', fileName };
        },

        close() {
          for (const fileName of scopeFileNames) allocatedFileNames.delete(fileName);
          return deleteUnreferencedImportFiles();
        },
      };
    },

    async allocateExportFile(fileName) {
      const firstFile: StoredFile = { directory: 'exports', fileName };
      const secondFile: StoredFile = { directory: 'exports', fileName: getSecondCopyFileName(fileName) };
      const firstTime = (await fileStorage.getModificationTime(firstFile)) ?? -Infinity;
      const secondTime = (await fileStorage.getModificationTime(secondFile)) ?? -Infinity;
      return firstTime <= secondTime ? firstFile : secondFile;
    },

    async deleteStaleFiles() {
      await deleteUnreferencedImportFiles();
      for (const fileName of await fileStorage.listFileNames('exports')) {
        const file: StoredFile = { directory: 'exports', fileName };
        const modificationTime = await fileStorage.getModificationTime(file);
        const isExpired = modificationTime !== null && clock.getNow() - modificationTime > EXPORT_LIFETIME_MS;
        if (isExpired) await fileStorage.deleteFile(file);
      }
    },
  };
}
