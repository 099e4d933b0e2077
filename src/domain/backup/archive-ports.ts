import type { FileReader, FileWriter } from '@domain/device/file-storage';
import type { Photo, PhotoChecksums, PhotoContent } from '@domain/photos/photo';
import type { Sha256Hasher } from '@domain/photos/photo-ports';

import type { ForeignLibrary } from './foreign-recipe';
import type { Manifest } from './manifest';
import type { ProgressReporter, YieldControl } from './transfer-task';

/**
 * Writes a Hobnote ZIP. Callers await each call before they make the next.
 * A call rejects with `LimitExceededError` instead of writing an archive that the app would refuse to read.
 */
export interface ArchiveWriter {
  readonly writePhoto: (photo: PhotoChecksums, bytes: Uint8Array) => Promise<void>;
  /** Writes `manifest`, whose recipes are JSON texts, and the end of the archive. */
  readonly finishArchive: (manifest: Manifest<string>, reportProgress: ProgressReporter) => Promise<void>;
}

/** The caller closes `fileWriter`. `modificationTime` is in milliseconds since the Unix epoch. */
export type ArchiveWriterFactory = (
  fileWriter: FileWriter,
  modificationTime: number,
  computeSha256: Sha256Hasher,
) => ArchiveWriter;

export interface ArchivedPhoto extends Pick<Photo, 'width' | 'height' | 'crc32'> {
  /** Returns the verified content and its digest. Rejects with `UnreadableFileError` if it is damaged. */
  readonly readContent: () => Promise<PhotoContent>;
}

export interface HobnoteArchive {
  readonly format: 'hobnote';
  readonly manifest: Manifest;
  /** The size with which the manifest counts towards its limit. */
  readonly manifestByteCount: number;
  /** The manifest's photos. One that is missing from the archive has no entry. */
  readonly photosByFileName: ReadonlyMap<string, ArchivedPhoto>;
}

export type RecognisedFile = HobnoteArchive | { readonly format: 'foreign'; readonly library: ForeignLibrary };

/**
 * Recognises a file by its content: `fileName` only titles a recipe that has no title.
 * The result reads from `reader` until the caller closes it.
 * Rejects with `UnreadableFileError`, `NewerFileVersionError` or `LimitExceededError`.
 */
export type ImportFileReader = (
  reader: FileReader,
  computeSha256: Sha256Hasher,
  yieldControl: YieldControl,
  fileName?: string,
) => Promise<RecognisedFile>;
