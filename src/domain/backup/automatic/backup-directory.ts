import type { FileReader, FileWriter } from '@domain/device/file-storage';

/** The backup directory was moved or deleted, or its permission was withdrawn. Android does not report which. */
export class DirectoryUnavailableError extends Error {
  override readonly name = 'DirectoryUnavailableError';
}

export interface PickedDirectory {
  readonly uri: string;
  /** Null if the storage provider does not reveal it. */
  readonly name: string | null;
}

/** Directories outside the app, to which it keeps access across launches. */
export interface ExternalDirectories {
  /** Returns null on cancellation. Rejects with `DirectoryUnavailableError` if the access cannot be kept. */
  readonly pickDirectory: () => Promise<PickedDirectory | null>;
  readonly isAccessible: (directoryUri: string) => Promise<boolean>;
  readonly hasFile: (fileUri: string) => Promise<boolean>;
  /** Creates an empty ZIP file, and returns its URI. */
  readonly createZipFile: (directoryUri: string, fileName: string) => Promise<string>;
  /** Returns the URI of a file that `createZipFile` created and nothing has written to, or null if it is not found. */
  readonly findEmptyZipFile: (directoryUri: string, fileName: string) => Promise<string | null>;
  readonly openWriter: (fileUri: string) => Promise<FileWriter>;
  readonly openReader: (fileUri: string) => Promise<FileReader>;
  /** Does nothing if the file does not exist. */
  readonly deleteFile: (fileUri: string) => Promise<void>;
}

/** An automatic backup that this install wrote and verified. */
export interface BackupFile {
  readonly uri: string;
  /** The local date, as YYYY-MM-DD. */
  readonly date: string;
  readonly recipeCount: number;
  readonly photoCount: number;
  /** Measures the text, of which a recovery can lose much without losing a recipe. Older settings lack it. */
  readonly manifestByteCount?: number;
  /** False if a missing or corrupt photo was left out. */
  readonly hasAllPhotos: boolean;
}

export interface BackupDirectory extends PickedDirectory {
  /** In the order written, which no change of the clock alters. */
  readonly files: readonly BackupFile[];
  /** The file of a backup that is running or was interrupted. `uri` is null until the file's creation is recorded. */
  readonly unverifiedFile: { readonly name: string; readonly uri: string | null } | null;
  /** The hidden tags in the newest file. They are a setting, which the change log does not cover. */
  readonly hiddenTagNames: readonly string[];
}
