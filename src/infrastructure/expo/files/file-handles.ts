import { type File, FileMode } from 'expo-file-system';

import type { FileReader, FileWriter } from '@domain/device/file-storage';

import { mapDiskFullError } from './disk-full';

export function openFileReader(file: File): FileReader {
  const handle = file.open(FileMode.ReadOnly);
  // `file.size` is a document provider's metadata, which is optional and may not yet include the last write.
  const byteCount = handle.size ?? file.size;

  return {
    byteCount,

    async readBytes(offset, length) {
      // A corrupt archive can supply any `offset`, and a failed seek on iOS is a fatal Objective-C exception.
      const availableLength = Math.min(length, byteCount - offset);
      if (availableLength <= 0) return new Uint8Array(0);
      handle.offset = offset;
      return handle.readBytes(availableLength);
    },

    close: async () => handle.close(),
  };
}

/** Opens `file`, which must exist, and discards its content. */
export function openFileWriter(file: File): FileWriter {
  // Android's write mode keeps the old bytes past the last write, and not every document provider can truncate.
  const handle = file.open(file.size > 0 ? FileMode.Truncate : FileMode.WriteOnly);

  return {
    writeBytes: (bytes) => mapDiskFullError(() => handle.writeBytes(bytes)),
    close: () => mapDiskFullError(async () => handle.close()),
  };
}
