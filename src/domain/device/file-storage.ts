/** `exports` is in the cache directory, which the system may clear. The others are in the document directory. */
export type StorageDirectory = 'photos' | 'exports' | 'imports';

export interface StoredFile {
  readonly directory: StorageDirectory;
  /** One path segment. The app stores names, never paths, because the iOS container moves. */
  readonly fileName: string;
}

/** Random access to one file. Callers await each call before they make the next. */
export interface FileReader {
  readonly byteCount: number;
  /** Returns `length` bytes from `offset`, or fewer at the end of the file. */
  readonly readBytes: (offset: number, length: number) => Promise<Uint8Array>;
  readonly close: () => Promise<void>;
}

/** Appends to one file. Callers await each call before they make the next. */
export interface FileWriter {
  readonly writeBytes: (bytes: Uint8Array) => Promise<void>;
  readonly close: () => Promise<void>;
}

/** The app's own files. A write creates or replaces its target, and rejects with `DiskFullError` on a full disk. */
export interface FileStorage {
  /** Returns the URI through which an image view, the image converter or the share sheet reads `file`. */
  readonly getFileUri: (file: StoredFile) => string;
  readonly listFileNames: (directory: StorageDirectory) => Promise<string[]>;
  /** Returns the modification time in milliseconds since the Unix epoch, or null if `file` does not exist. */
  readonly getModificationTime: (file: StoredFile) => Promise<number | null>;
  /** Returns the content of `file`, or null if it does not exist. */
  readonly readFile: (file: StoredFile) => Promise<Uint8Array | null>;
  readonly writeFile: (file: StoredFile, bytes: Uint8Array) => Promise<void>;
  /** Does nothing if `file` does not exist. */
  readonly deleteFile: (file: StoredFile) => Promise<void>;
  readonly openReader: (file: StoredFile) => Promise<FileReader>;
  readonly openWriter: (file: StoredFile) => Promise<FileWriter>;
  /** Copies the file at `sourceUri`, which comes from a picker, the image converter or another app, to `target`. */
  readonly copyFromUri: (sourceUri: string, target: StoredFile) => Promise<void>;
  /** Deletes the file at `uri` if it is the app's own temporary copy (cache or iOS Inbox). Any other file stays. */
  readonly deleteTemporaryCopy: (uri: string) => Promise<void>;
}
