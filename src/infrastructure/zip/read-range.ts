import type { FileReader } from '@domain/device/file-storage';
import { UnreadableFileError } from '@domain/errors/errors';

/** Returns exactly `length` bytes from `offset`. */
export async function readRange(reader: FileReader, offset: number, length: number): Promise<Uint8Array> {
  if (offset + length > reader.byteCount) {
    throw new UnreadableFileError(`${length} bytes at offset ${offset} exceed the file size of ${reader.byteCount}`);
  }
  return length === 0 ? new Uint8Array(0) : reader.readBytes(offset, length);
}
