import type { PhotoChecksums } from '@domain/photos/photo';

export interface UnverifiedPhoto extends PhotoChecksums {
  /** The photo's `PhotoReference.fileName` in the source file. */
  readonly referenceName: string;
}

/** A committed import whose photo files a power loss may have damaged, because the file system API has no `fsync`. */
export interface UnverifiedImport {
  /** The copy of the imported file, in the `imports` directory. */
  readonly sourceFileName: string;
  readonly importedAt: string;
  readonly photos: readonly UnverifiedPhoto[];
}

/** The work outside the database that committed imports still need. `importNotebook` records it in its transaction. */
export interface ImportJournal {
  readonly listSourceFileNames: () => Promise<string[]>;
  readonly listUnverifiedImports: () => Promise<UnverifiedImport[]>;
  readonly deleteUnverifiedImport: (sourceFileName: string) => Promise<void>;
  /** Returns the hidden tags of a Replace that are not yet in the settings, or null. */
  readonly findPendingHiddenTags: () => Promise<string[] | null>;
  readonly deletePendingHiddenTags: () => Promise<void>;
}
