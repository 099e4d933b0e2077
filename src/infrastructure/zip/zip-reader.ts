import sumBy from 'lodash/sumBy';

import { computeCrc32 } from '@domain/backup/compute-crc32';
import { assertTransferLimit } from '@domain/backup/transfer-limits';
import type { YieldControl } from '@domain/backup/transfer-task';
import type { FileReader } from '@domain/device/file-storage';
import { UnreadableFileError } from '@domain/errors/errors';
import { assertAtMost } from '@domain/errors/limit-assertions';

import { getMaxExpandedByteCount, gunzipBytes, inflateBytes, isGzip } from './decompress';
import { readCentralDirectory, type ZipEntry } from './read-central-directory';
import { readRange } from './read-range';
import { assertSignature, COMPRESSION_METHODS, createDataView, LOCAL_HEADER, LOCAL_HEADER_OFFSETS } from './zip-format';

export type { ZipEntry };

export interface ZipArchive {
  /** The files, without directories and macOS metadata. */
  readonly entries: readonly ZipEntry[];
  /**
   * Returns the verified content of `entry`. Callers await each call before they make the next.
   * Rejects with `LimitExceededError` if it exceeds `maxByteCount` or `getMaxExpandedByteCount`, and with
   * `UnreadableFileError` if it is corrupt.
   */
  readonly readEntry: (entry: ZipEntry, maxByteCount: number) => Promise<Uint8Array>;
  /** Acts as `readEntry`, and decompresses content that is itself gzipped. The limits apply to both layers together. */
  readonly readGunzippedEntry: (entry: ZipEntry, maxByteCount: number) => Promise<Uint8Array>;
  /** Returns the most that `entry` may expand to, through all of its layers of compression. */
  readonly getExpansionLimit: (entry: ZipEntry) => number;
  /** Acts as `readEntry` without the CRC-32 check, for a caller that verifies the content itself. */
  readonly readUnverifiedEntry: (entry: ZipEntry, maxByteCount: number) => Promise<Uint8Array>;
}

/** Directories, and the resource forks that macOS adds. */
const IGNORED_ENTRY_NAME = /\/$|(^|\/)(__MACOSX\/|\._[^/]*$)/;

/** An upper bound on what a DEFLATE encoder makes of `byteCount` incompressible bytes. */
function getMaxCompressedByteCount(byteCount: number): number {
  return byteCount * 1.25 + 1024;
}

async function readEntryData(reader: FileReader, entry: ZipEntry, yieldControl: YieldControl): Promise<Uint8Array> {
  const { name, byteCount, compressedByteCount, compressionMethod, localHeaderOffset } = entry;
  if (entry.isEncrypted) throw new UnreadableFileError(`Entry "${name}" is encrypted`, { reason: 'encrypted' });

  const isStored = compressionMethod === COMPRESSION_METHODS.stored && compressedByteCount === byteCount;
  const isDeflated =
    compressionMethod === COMPRESSION_METHODS.deflated && compressedByteCount <= getMaxCompressedByteCount(byteCount);
  if (!isStored && !isDeflated) {
    throw new UnreadableFileError(
      `Entry "${name}" declares ${byteCount} bytes as ${compressedByteCount} with method ${compressionMethod}`,
    );
  }

  const header = createDataView(await readRange(reader, localHeaderOffset, LOCAL_HEADER.length));
  assertSignature(header, 0, LOCAL_HEADER.signature);
  const nameLength = header.getUint16(LOCAL_HEADER_OFFSETS.nameLength, true);
  const extraLength = header.getUint16(LOCAL_HEADER_OFFSETS.extraLength, true);
  const dataOffset = localHeaderOffset + LOCAL_HEADER.length + nameLength + extraLength;
  const data = await readRange(reader, dataOffset, compressedByteCount);
  return isStored ? data : inflateBytes(data, byteCount, yieldControl);
}

/** Entries that share their data would multiply the expansion limit. The margin tolerates one corrupt header. */
function assertEntriesAreDisjoint(entries: readonly ZipEntry[], fileByteCount: number): void {
  const dataByteCount = sumBy(entries, ({ compressedByteCount }) => Math.min(compressedByteCount, fileByteCount));
  assertAtMost('Total compressedByteCount', dataByteCount, 2 * fileByteCount);
}

/**
 * Opens a ZIP file through its central directory. The caller closes `reader`.
 * The entries share `expansionLimit`, in bytes, which bounds a ZIP that was itself compressed.
 * fflate's readers are unsuitable: `Unzip` truncates a stored entry that contains a ZIP signature, `unzipSync` needs
 * the whole archive in memory, and neither verifies CRC-32.
 */
export async function openZipArchive(
  reader: FileReader,
  yieldControl: YieldControl,
  expansionLimit = Infinity,
): Promise<ZipArchive> {
  const allEntries = await readCentralDirectory(reader, yieldControl);
  const entries = allEntries.filter(({ name }) => !IGNORED_ENTRY_NAME.test(name));
  assertTransferLimit('expansionByteCount', sumBy(entries, ({ byteCount }) => byteCount) - reader.byteCount);
  assertEntriesAreDisjoint(entries, reader.byteCount);

  function getExpansionLimit({ compressedByteCount }: ZipEntry): number {
    const sharedLimit = (expansionLimit * Math.max(compressedByteCount, 1)) / reader.byteCount;
    return Math.min(sharedLimit, getMaxExpandedByteCount(compressedByteCount, entries.length));
  }

  function getEntryLimit(entry: ZipEntry, maxByteCount: number): number {
    return Math.min(maxByteCount, getExpansionLimit(entry));
  }

  async function readUnverifiedEntry(entry: ZipEntry, maxByteCount: number): Promise<Uint8Array> {
    await yieldControl();
    assertAtMost(`byteCount of entry "${entry.name}"`, entry.byteCount, getEntryLimit(entry, maxByteCount));
    return readEntryData(reader, entry, yieldControl);
  }

  async function readEntry(entry: ZipEntry, maxByteCount: number): Promise<Uint8Array> {
    const bytes = await readUnverifiedEntry(entry, maxByteCount);
    const crc32 = await computeCrc32(bytes, yieldControl);
    if (crc32 !== entry.crc32) {
      throw new UnreadableFileError(
        `CRC-32 mismatch in entry "${entry.name}": expected ${entry.crc32}, actual ${crc32}`,
      );
    }
    return bytes;
  }

  async function readGunzippedEntry(entry: ZipEntry, maxByteCount: number): Promise<Uint8Array> {
    const bytes = await readEntry(entry, maxByteCount);
    return isGzip(bytes) ? gunzipBytes(bytes, getEntryLimit(entry, maxByteCount), yieldControl) : bytes;
  }

  return { entries, readEntry, readGunzippedEntry, readUnverifiedEntry, getExpansionLimit };
}
