import { Zip, type ZipInputFile } from 'fflate/browser';
import clamp from 'lodash/clamp';

import { updateCrc32 } from '@domain/backup/compute-crc32';
import type { FileWriter } from '@domain/device/file-storage';

import { COMPRESSION_METHODS } from './zip-format';

interface EntryWriter {
  readonly writeBytes: (bytes: Uint8Array) => Promise<void>;
  readonly finishEntry: () => Promise<void>;
}

/** Streams a ZIP file, one entry at a time. Callers await each call before they make the next. */
export interface ZipWriter {
  /** Writes an entry whose CRC-32 is known, which needs no pass over `bytes`. */
  readonly writeEntry: (name: string, bytes: Uint8Array, crc32: number) => Promise<void>;
  readonly startEntry: (name: string) => EntryWriter;
  /** Writes the central directory. */
  readonly finishArchive: () => Promise<void>;
}

/** fflate throws for a local date outside 1980 to 2099, and a wrong device clock must not prevent a backup. */
const MIN_MODIFICATION_TIME = Date.UTC(1980, 0, 2);
const MAX_MODIFICATION_TIME = Date.UTC(2099, 11, 30);

/** Entries are stored uncompressed: JPEGs do not shrink, and interpreted DEFLATE runs near 1 MB/s. */
export function createZipWriter(fileWriter: FileWriter, modificationTime: number): ZipWriter {
  const mtime = clamp(modificationTime, MIN_MODIFICATION_TIME, MAX_MODIFICATION_TIME);
  const pendingChunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error !== null) throw error;
    if (chunk.length > 0) pendingChunks.push(chunk);
  });

  function addEntry(filename: string, size: number, crc: number): ZipInputFile {
    const entry: ZipInputFile = { filename, size, crc, mtime, compression: COMPRESSION_METHODS.stored };
    zip.add(entry);
    return entry;
  }

  async function flushChunks(): Promise<void> {
    for (const chunk of pendingChunks.splice(0)) await fileWriter.writeBytes(chunk);
  }

  function writeData(entry: ZipInputFile, bytes: Uint8Array, isFinal: boolean): Promise<void> {
    entry.ondata?.(null, bytes as Uint8Array<ArrayBuffer>, isFinal);
    return flushChunks();
  }

  return {
    writeEntry: (name, bytes, crc32) => writeData(addEntry(name, bytes.length, crc32), bytes, true),

    startEntry(name) {
      const entry = addEntry(name, 0, 0);
      return {
        writeBytes(bytes) {
          entry.size += bytes.length;
          entry.crc = updateCrc32(entry.crc, bytes);
          return writeData(entry, bytes, false);
        },
        finishEntry: () => writeData(entry, new Uint8Array(0), true),
      };
    },

    finishArchive() {
      zip.end();
      return flushChunks();
    },
  };
}
