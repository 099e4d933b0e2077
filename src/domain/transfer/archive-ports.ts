import type { FileReader, FileWriter } from '@domain/device/file-storage';
import type { Photo } from '@domain/photos/photo';

import type { ForeignLibrary } from './foreign-recipe';
import type { Manifest } from './manifest';
import type { ProgressReporter, YieldControl } from './transfer-task';

/**
 * Writes a Hobnote ZIP. Callers await each call before they make the next.
 * A call rejects with `LimitExceededError` instead of writing an archive that the app would refuse to read.
 */
export interface ArchiveWriter {
  readonly writePhoto: (photo: Photo, bytes: Uint8Array) => Promise<void>;
  /** Writes `manifest` and the end of the archive. */
  readonly finishArchive: (manifest: Manifest, reportProgress: ProgressReporter) => Promise<void>;
}

/** The caller closes `fileWriter`. `modificationTime` is in milliseconds since the Unix epoch. */
export type ArchiveWriterFactory = (fileWriter: FileWriter, modificationTime: number) => ArchiveWriter;

export interface ArchivedPhoto extends Pick<Photo, 'width' | 'height' | 'crc32'> {
  /** Returns the verified content. Rejects with `UnreadableFileError` if it is damaged. */
  readonly readBytes: () => Promise<Uint8Array>;
}

export interface HobnoteArchive {
  readonly format: 'hobnote';
  readonly manifest: Manifest;
  /** The manifest's photos. One that is missing from the archive has no entry. */
  readonly photosByFileName: ReadonlyMap<string, ArchivedPhoto>;
}

export type ImportFile = HobnoteArchive | { readonly format: 'foreign'; readonly library: ForeignLibrary };

/**
 * Recognises a file by its content. The result reads from `reader` until the caller closes it.
 * Rejects with `UnreadableFileError`, `NewerFileVersionError` or `LimitExceededError`.
 */
export type ImportFileReader = (reader: FileReader, yieldControl: YieldControl) => Promise<ImportFile>;
