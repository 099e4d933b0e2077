import sumBy from 'lodash/sumBy';

import type { FileReader } from '@domain/device/file-storage';
import { UnreadableFileError } from '@domain/errors/errors';
import { assertAtMost } from '@domain/errors/limit-assertions';
import { assertTransferLimit } from '@domain/transfer/transfer-limits';
import type { YieldControl } from '@domain/transfer/transfer-task';

import { computeCrc32 } from './compute-crc32';
import { inflateBytes } from './decompress';
import { readCentralDirectory, type ZipEntry } from './read-central-directory';
import { readRange } from './read-range';
import { assertSignature, COMPRESSION_METHODS, createDataView, LOCAL_HEADER, LOCAL_HEADER_OFFSETS } from './zip-format';

export type { ZipEntry };

export interface ZipArchive {
  /** The files, without directories and macOS metadata. */
  readonly entries: readonly ZipEntry[];
  /**
   * Returns the verified content of `entry`. Callers await each call before they make the next.
   * Rejects with `LimitExceededError` if it is larger than `maxByteCount`, and `UnreadableFileError` if it is corrupt.
   */
  readonly readEntry: (entry: ZipEntry, maxByteCount: number) => Promise<Uint8Array>;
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

/**
 * Opens a ZIP file through its central directory. The caller closes `reader`.
 * fflate's readers are unsuitable: `Unzip` truncates a stored entry that contains a ZIP signature, `unzipSync` needs
 * the whole archive in memory, and neither verifies CRC-32.
 */
export async function openZipArchive(reader: FileReader, yieldControl: YieldControl): Promise<ZipArchive> {
  const allEntries = await readCentralDirectory(reader, yieldControl);
  const entries = allEntries.filter(({ name }) => !IGNORED_ENTRY_NAME.test(name));
  assertTransferLimit('expansionByteCount', sumBy(entries, ({ byteCount }) => byteCount) - reader.byteCount);

  return {
    entries,

    async readEntry(entry, maxByteCount) {
      const { name, byteCount, crc32 } = entry;
      assertAtMost(`byteCount of entry "${name}"`, byteCount, maxByteCount);
      const bytes = await readEntryData(reader, entry, yieldControl);
      const actualCrc32 = await computeCrc32(bytes, yieldControl);
      if (actualCrc32 !== crc32) {
        throw new UnreadableFileError(`CRC-32 mismatch in entry "${name}": expected ${crc32}, actual ${actualCrc32}`);
      }
      return bytes;
    },
  };
}
