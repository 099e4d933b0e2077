import { LimitExceededError, UnreadableFileError } from '@domain/errors/errors';
import { TRANSFER_LIMITS } from '@domain/transfer/transfer-limits';
import type { ZipArchive, ZipEntry } from '@infrastructure/archive/zip-reader';

export interface ArchiveImages {
  /** Returns the entry at `relativePath` from the directory of `documentEntry`. */
  readonly findEntry: (documentEntry: ZipEntry, relativePath: string) => ZipEntry | undefined;
  /** Returns the content of `entry`, or null if it is missing, empty, damaged or too large. */
  readonly readImage: (entry: ZipEntry | undefined) => Promise<Uint8Array | null>;
}

/** Bounds on what is read to recognise a format, so that an unrelated archive is refused quickly. */
const MAX_SAMPLE_COUNT = 20;
const MAX_SAMPLE_BYTE_COUNT = 16 * 2 ** 20;

export function getFileName({ name }: ZipEntry): string {
  return name.slice(name.lastIndexOf('/') + 1);
}

/** Returns the directory of `entry` with its trailing slash, or an empty string at the archive's root. */
function getDirectoryPath({ name }: ZipEntry): string {
  return name.slice(0, name.lastIndexOf('/') + 1);
}

/** Returns the first of `entries` that fit the bounds on a sample. */
export function sampleEntries(entries: readonly ZipEntry[]): ZipEntry[] {
  const sample: ZipEntry[] = [];
  let remainingByteCount = MAX_SAMPLE_BYTE_COUNT;
  for (const entry of entries) {
    if (entry.byteCount > remainingByteCount) continue;
    remainingByteCount -= entry.byteCount;
    sample.push(entry);
    if (sample.length === MAX_SAMPLE_COUNT) break;
  }
  return sample;
}

/** Returns null for a damaged or oversized entry. Rethrows any other error, such as a cancellation. */
export function ignoreEntryError(error: unknown): null {
  if (error instanceof UnreadableFileError || error instanceof LimitExceededError) return null;
  throw error;
}

export function createArchiveImages(archive: ZipArchive): ArchiveImages {
  // macOS decomposes the accents in file names when an export is zipped again.
  const entriesByPath = new Map(archive.entries.map((entry) => [entry.name.normalize('NFC'), entry]));
  return {
    findEntry: (documentEntry, relativePath) =>
      entriesByPath.get((getDirectoryPath(documentEntry) + relativePath.replaceAll('\\', '/')).normalize('NFC')),

    async readImage(entry) {
      if (entry === undefined || entry.byteCount === 0) return null;
      return archive.readEntry(entry, TRANSFER_LIMITS.photoByteCount).catch(ignoreEntryError);
    },
  };
}
