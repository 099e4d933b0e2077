import * as fs from 'node:fs';
import * as path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import type { FileReader, FileStorage, FileWriter, StoredFile } from '@domain/device/file-storage';

/** Returns a plain `Uint8Array`, as a phone does: `Buffer.slice` shares memory, whereas `Uint8Array.slice` copies. */
function convertBuffer(buffer: Buffer): Uint8Array {
  return new Uint8Array(buffer.buffer, buffer.byteOffset, buffer.byteLength);
}

export async function openNodeFileReader(filePath: string): Promise<FileReader> {
  const descriptor = fs.openSync(filePath, 'r');
  const byteCount = fs.fstatSync(descriptor).size;
  return {
    byteCount,
    async readBytes(offset, length) {
      const bytes = new Uint8Array(Math.max(0, Math.min(length, byteCount - offset)));
      if (bytes.length > 0) fs.readSync(descriptor, bytes, 0, bytes.length, offset);
      return bytes;
    },
    close: async () => fs.closeSync(descriptor),
  };
}

export async function openNodeFileWriter(filePath: string): Promise<FileWriter> {
  const descriptor = fs.openSync(filePath, 'w');
  return {
    writeBytes: async (bytes) => fs.writeFileSync(descriptor, bytes),
    close: async () => fs.closeSync(descriptor),
  };
}

/** Stores files below `rootDirectory`. Its `cache` directory holds the temporary copies of pickers and converters. */
export function createNodeFileStorage(rootDirectory: string): FileStorage {
  for (const directory of ['photos', 'exports', 'imports', 'cache']) {
    fs.mkdirSync(path.join(rootDirectory, directory), { recursive: true });
  }
  const getPath = (file: StoredFile) => `${rootDirectory}/${file.directory}/${file.fileName}`;

  return {
    getFileUri: (file) => pathToFileURL(getPath(file)).href,

    listFileNames: async (directory) => [...fs.readdirSync(path.join(rootDirectory, directory))],

    getModificationTime: async (file) => fs.statSync(getPath(file), { throwIfNoEntry: false })?.mtimeMs ?? null,

    readFile: async (file) => (fs.existsSync(getPath(file)) ? convertBuffer(fs.readFileSync(getPath(file))) : null),

    writeFile: async (file, bytes) => fs.writeFileSync(getPath(file), bytes),

    deleteFile: async (file) => fs.rmSync(getPath(file), { force: true }),

    openReader: (file) => openNodeFileReader(getPath(file)),

    openWriter: (file) => openNodeFileWriter(getPath(file)),

    copyFromUri: async (sourceUri, target) => fs.copyFileSync(fileURLToPath(sourceUri), getPath(target)),

    async deleteTemporaryCopy(uri) {
      const filePath = fileURLToPath(uri);
      if (path.dirname(filePath) === path.join(rootDirectory, 'cache')) fs.rmSync(filePath, { force: true });
    },
  };
}
