import { assertTransferLimit } from '@domain/backup/transfer-limits';
import type { YieldControl } from '@domain/backup/transfer-task';
import type { FileReader } from '@domain/device/file-storage';
import { UnreadableFileError } from '@domain/errors/errors';

import { readRange } from './read-range';
import {
  assertSignature,
  CENTRAL_HEADER,
  CENTRAL_HEADER_OFFSETS,
  createDataView,
  ENCRYPTED_FLAG,
  END_RECORD,
  END_RECORD_OFFSETS,
  EXTRA_FIELD_OFFSETS,
  MAX_UINT16,
  MAX_UINT32,
  ZIP64_END_RECORD,
  ZIP64_END_RECORD_OFFSETS,
  ZIP64_EXTRA_FIELD_ID,
  ZIP64_LOCATOR,
  ZIP64_LOCATOR_OFFSETS,
} from './zip-format';

export interface ZipEntry {
  /** The path in the archive, with forward slashes. It is untrusted: never build a file path from it. */
  readonly name: string;
  /** The size after decompression, as the archive declares it. */
  readonly byteCount: number;
  readonly compressedByteCount: number;
  readonly compressionMethod: number;
  readonly isEncrypted: boolean;
  readonly crc32: number;
  readonly localHeaderOffset: number;
}

interface DirectoryLocation {
  readonly entryCount: number;
  readonly byteCount: number;
  readonly offset: number;
}

const UINT64_LENGTH = 8;

function getUint64(view: DataView, offset: number): number {
  return view.getUint32(offset, true) + view.getUint32(offset + 4, true) * 2 ** 32;
}

function parseZip64Location(endRecord: Uint8Array): DirectoryLocation {
  const view = createDataView(endRecord);
  assertSignature(view, 0, ZIP64_END_RECORD.signature);
  return {
    entryCount: getUint64(view, ZIP64_END_RECORD_OFFSETS.entryCount),
    byteCount: getUint64(view, ZIP64_END_RECORD_OFFSETS.directoryByteCount),
    offset: getUint64(view, ZIP64_END_RECORD_OFFSETS.directoryOffset),
  };
}

/** The end record is followed by a comment of unknown length, so it is found by a backward search. */
async function locateDirectory(reader: FileReader): Promise<DirectoryLocation> {
  const tailLength = Math.min(reader.byteCount, ZIP64_LOCATOR.length + END_RECORD.length + MAX_UINT16);
  const tail = createDataView(await readRange(reader, reader.byteCount - tailLength, tailLength));

  let recordOffset = tailLength - END_RECORD.length;
  while (recordOffset >= 0 && tail.getUint32(recordOffset, true) !== END_RECORD.signature) recordOffset -= 1;
  if (recordOffset < 0) {
    throw new UnreadableFileError('The file has no end of central directory record', { reason: 'incomplete' });
  }

  const locatorOffset = recordOffset - ZIP64_LOCATOR.length;
  if (locatorOffset >= 0 && tail.getUint32(locatorOffset, true) === ZIP64_LOCATOR.signature) {
    const zip64Offset = getUint64(tail, locatorOffset + ZIP64_LOCATOR_OFFSETS.endRecordOffset);
    return readRange(reader, zip64Offset, ZIP64_END_RECORD.length).then(parseZip64Location);
  }
  return {
    entryCount: tail.getUint16(recordOffset + END_RECORD_OFFSETS.entryCount, true),
    byteCount: tail.getUint32(recordOffset + END_RECORD_OFFSETS.directoryByteCount, true),
    offset: tail.getUint32(recordOffset + END_RECORD_OFFSETS.directoryOffset, true),
  };
}

/** Returns the offset of the ZIP64 field's data among the extra fields from `startOffset` to `endOffset`. */
function findZip64Field(view: DataView, startOffset: number, endOffset: number): number {
  let offset = startOffset;
  while (offset < endOffset) {
    const dataOffset = offset + EXTRA_FIELD_OFFSETS.data;
    if (view.getUint16(offset, true) === ZIP64_EXTRA_FIELD_ID) return dataOffset;
    offset = dataOffset + view.getUint16(offset + EXTRA_FIELD_OFFSETS.dataLength, true);
  }
  throw new UnreadableFileError(`No ZIP64 extra field at central directory offset ${startOffset}`);
}

async function parseHeaders(bytes: Uint8Array, yieldControl: YieldControl): Promise<ZipEntry[]> {
  const view = createDataView(bytes);
  const nameDecoder = new TextDecoder();
  const entries: ZipEntry[] = [];

  for (let offset = 0; offset < bytes.length;) {
    assertSignature(view, offset, CENTRAL_HEADER.signature);
    const nameOffset = offset + CENTRAL_HEADER.length;
    const extraOffset = nameOffset + view.getUint16(offset + CENTRAL_HEADER_OFFSETS.nameLength, true);
    const commentOffset = extraOffset + view.getUint16(offset + CENTRAL_HEADER_OFFSETS.extraLength, true);

    // The ZIP64 field holds only the values that overflow, in the order in which they are read below.
    let overflowCount = 0;
    const getExtendedValue = (fieldOffset: number): number => {
      const value = view.getUint32(fieldOffset, true);
      if (value !== MAX_UINT32) return value;
      return getUint64(view, findZip64Field(view, extraOffset, commentOffset) + UINT64_LENGTH * overflowCount++);
    };

    entries.push({
      name: nameDecoder.decode(bytes.subarray(nameOffset, extraOffset)).replaceAll('\\', '/'),
      isEncrypted: (view.getUint16(offset + CENTRAL_HEADER_OFFSETS.flags, true) & ENCRYPTED_FLAG) !== 0,
      compressionMethod: view.getUint16(offset + CENTRAL_HEADER_OFFSETS.compressionMethod, true),
      crc32: view.getUint32(offset + CENTRAL_HEADER_OFFSETS.crc32, true),
      byteCount: getExtendedValue(offset + CENTRAL_HEADER_OFFSETS.byteCount),
      compressedByteCount: getExtendedValue(offset + CENTRAL_HEADER_OFFSETS.compressedByteCount),
      localHeaderOffset: getExtendedValue(offset + CENTRAL_HEADER_OFFSETS.localHeaderOffset),
    });
    assertTransferLimit('entryCount', entries.length);
    offset = commentOffset + view.getUint16(offset + CENTRAL_HEADER_OFFSETS.commentLength, true);
    await yieldControl();
  }
  return entries;
}

/** Returns every entry of the central directory, in its order. */
export async function readCentralDirectory(reader: FileReader, yieldControl: YieldControl): Promise<ZipEntry[]> {
  const location = await locateDirectory(reader);
  const { entryCount, byteCount, offset } = location;
  // Checked before the limits, so that a corrupt file is not reported as a file that is too large.
  if (offset + byteCount > reader.byteCount || entryCount * CENTRAL_HEADER.length > byteCount) {
    throw new UnreadableFileError(`Invalid central directory location ${JSON.stringify(location)}`);
  }
  assertTransferLimit('entryCount', entryCount);
  assertTransferLimit('centralDirectoryByteCount', byteCount);

  const bytes = await readRange(reader, offset, byteCount);
  try {
    return await parseHeaders(bytes, yieldControl);
  } catch (cause) {
    // DataView throws RangeError for a header that extends past the end of the directory.
    throw cause instanceof RangeError
      ? new UnreadableFileError('The central directory is truncated', { cause })
      : cause;
  }
}
