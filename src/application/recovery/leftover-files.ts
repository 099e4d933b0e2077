import type { PhotoStorage } from '@application/photos/photo-storage';
import type { RecoveryRepository } from '@domain/recovery/recovery-report';

/** The files that the app has kept after a damaged or missing database, and that the notebook does not use. */
export interface Leftovers {
  readonly photoFileNames: readonly string[];
  readonly databaseCount: number;
}

export interface LeftoverFiles {
  /** Returns null if there are none. */
  readonly findLeftovers: () => Promise<Leftovers | null>;
  /** Only for the user's request, because a leftover photo may be the only copy. It deletes no photo that is in use. */
  readonly deleteLeftovers: (leftovers: Leftovers) => Promise<void>;
}

interface Dependencies {
  readonly photoStorage: PhotoStorage;
  readonly recoveryRepository: RecoveryRepository;
}

export function createLeftoverFiles({ photoStorage, recoveryRepository }: Dependencies): LeftoverFiles {
  return {
    async findLeftovers() {
      const photoFileNames = await photoStorage.listLeftoverFiles();
      const databaseCount = await recoveryRepository.countDamagedDatabases();
      return photoFileNames.length === 0 && databaseCount === 0 ? null : { photoFileNames, databaseCount };
    },

    async deleteLeftovers({ photoFileNames }) {
      await recoveryRepository.deleteDamagedDatabases();
      await photoStorage.deleteUnreferencedFiles(photoFileNames);
    },
  };
}
