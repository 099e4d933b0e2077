import { UnreadableFileError } from '@domain/errors/errors';

// Constants of PKWARE's APPNOTE.TXT. All integers in a ZIP file are little-endian.

export const LOCAL_HEADER = { signature: 0x04034b50, length: 30 } as const;
export const CENTRAL_HEADER = { signature: 0x02014b50, length: 46 } as const;
export const END_RECORD = { signature: 0x06054b50, length: 22 } as const;
export const ZIP64_END_RECORD = { signature: 0x06064b50, length: 56 } as const;
export const ZIP64_LOCATOR = { signature: 0x07064b50, length: 20 } as const;

// The byte offsets, within each record, of the fields that the reader uses.
export const LOCAL_HEADER_OFFSETS = { nameLength: 26, extraLength: 28 } as const;
export const CENTRAL_HEADER_OFFSETS = {
  flags: 8,
  compressionMethod: 10,
  crc32: 16,
  compressedByteCount: 20,
  byteCount: 24,
  nameLength: 28,
  extraLength: 30,
  commentLength: 32,
  localHeaderOffset: 42,
} as const;
export const END_RECORD_OFFSETS = { entryCount: 10, directoryByteCount: 12, directoryOffset: 16 } as const;
export const ZIP64_END_RECORD_OFFSETS = { entryCount: 32, directoryByteCount: 40, directoryOffset: 48 } as const;
export const ZIP64_LOCATOR_OFFSETS = { endRecordOffset: 8 } as const;

/** An extra field starts with a 16-bit id and the 16-bit length of its data. */
export const EXTRA_FIELD_OFFSETS = { dataLength: 2, data: 4 } as const;
export const ZIP64_EXTRA_FIELD_ID = 1;
export const ENCRYPTED_FLAG = 1;

/** A 16-bit or 32-bit field that holds its maximum defers to the corresponding ZIP64 field. */
export const MAX_UINT16 = 0xffff;
export const MAX_UINT32 = 0xffffffff;

export const COMPRESSION_METHODS = { stored: 0, deflated: 8 } as const;

export function createDataView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

export function assertSignature(view: DataView, offset: number, expectedSignature: number): void {
  const signature = view.getUint32(offset, true);
  if (signature !== expectedSignature) {
    throw new UnreadableFileError(`Signature is ${signature.toString(16)}, expected ${expectedSignature.toString(16)}`);
  }
}
