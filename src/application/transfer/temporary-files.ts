import type { Clock } from '@domain/device/clock';
import type { FileStorage, StoredFile } from '@domain/device/file-storage';
import { MILLISECONDS_PER_DAY } from '@domain/durations/time-units';
import type { IdGenerator } from '@domain/ids/id-generator';
import { getSecondCopyFileName } from '@domain/transfer/export-file-name';

/** The receiver of a shared file may read it long after the share sheet has closed. */
const EXPORT_LIFETIME_MS = MILLISECONDS_PER_DAY;

/** The files in the `imports` and `exports` directories. */
export interface TemporaryFiles {
  /** Returns an unused location for a file of the running import. */
  readonly allocateImportFile: () => StoredFile;
  /**
   * Returns the location for an export named `fileName`. It never replaces the last shared file of that name, which a
   * receiver may still read. It alternates between two names, so that repeated backups do not fill the disk.
   */
  readonly allocateExportFile: (fileName: string) => Promise<StoredFile>;
  /** Deletes the files at the locations that `allocateImportFile` has returned so far. */
  readonly deleteImportFiles: () => Promise<void>;
  /** Deletes the import files of earlier launches, and the exports that are older than a day. */
  readonly deleteStaleFiles: () => Promise<void>;
}

interface Dependencies {
  readonly fileStorage: FileStorage;
  readonly clock: Clock;
  readonly generateId: IdGenerator;
}

export function createTemporaryFiles({ fileStorage, clock, generateId }: Dependencies): TemporaryFiles {
  const allocatedFileNames = new Set<string>();

  return {
    allocateImportFile() {
      const fileName = generateId();
      allocatedFileNames.add(fileName);
      return { directory: 'imports', fileName };
    },

    async allocateExportFile(fileName) {
      const firstFile: StoredFile = { directory: 'exports', fileName };
      const secondFile: StoredFile = { directory: 'exports', fileName: getSecondCopyFileName(fileName) };
      const firstTime = (await fileStorage.getModificationTime(firstFile)) ?? -Infinity;
      const secondTime = (await fileStorage.getModificationTime(secondFile)) ?? -Infinity;
      return firstTime <= secondTime ? firstFile : secondFile;
    },

    async deleteImportFiles() {
      for (const fileName of [...allocatedFileNames]) {
        allocatedFileNames.delete(fileName);
        await fileStorage.deleteFile({ directory: 'imports', fileName });
      }
    },

    async deleteStaleFiles() {
      for (const fileName of await fileStorage.listFileNames('imports')) {
        if (!allocatedFileNames.has(fileName)) await fileStorage.deleteFile({ directory: 'imports', fileName });
      }
      for (const fileName of await fileStorage.listFileNames('exports')) {
        const file: StoredFile = { directory: 'exports', fileName };
        const modificationTime = await fileStorage.getModificationTime(file);
        const isExpired = modificationTime !== null && clock.getNow() - modificationTime > EXPORT_LIFETIME_MS;
        if (isExpired) await fileStorage.deleteFile(file);
      }
    },
  };
}
