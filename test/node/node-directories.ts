import * as fs from 'node:fs';
import * as path from 'node:path';

import type { ExternalDirectories } from '@domain/backup/automatic/backup-directory';

import { openNodeFileReader, openNodeFileWriter } from './node-file-storage';

/** A picker that returns `directoryPath`, which it creates. Paths serve as URIs. */
export function createNodeDirectories(directoryPath: string): ExternalDirectories {
  return {
    async pickDirectory() {
      fs.mkdirSync(directoryPath, { recursive: true });
      return { uri: directoryPath, name: path.basename(directoryPath) };
    },

    isAccessible: async (directoryUri) => fs.existsSync(directoryUri),

    hasFile: async (filePath) => fs.existsSync(filePath),

    async createZipFile(directoryUri, fileName) {
      const filePath = path.join(directoryUri, fileName);
      fs.writeFileSync(filePath, '', { flag: 'wx' });
      return filePath;
    },

    async findEmptyZipFile(directoryUri, fileName) {
      const filePath = path.join(directoryUri, fileName);
      return fs.statSync(filePath, { throwIfNoEntry: false })?.size === 0 ? filePath : null;
    },

    openWriter: openNodeFileWriter,
    openReader: openNodeFileReader,
    deleteFile: async (filePath) => fs.rmSync(filePath, { force: true }),
  };
}
