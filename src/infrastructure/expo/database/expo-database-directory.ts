import { Directory, File, FileMode } from 'expo-file-system';
import { defaultDatabaseDirectory } from 'expo-sqlite';

import type { DatabaseDirectory } from '@infrastructure/sqlite/connection/database-files';

import { mapDiskFullError } from '../files/disk-full';

/** On both platforms `defaultDatabaseDirectory` is a plain path, whereas expo-file-system takes URIs. */
function getDirectory(): Directory {
  return new Directory(`file://${encodeURI(String(defaultDatabaseDirectory))}`);
}

export const expoDatabaseDirectory: DatabaseDirectory = {
  async listFileNames() {
    const directory = getDirectory();
    return directory.exists ? directory.list().map(({ name }) => name) : [];
  },

  renameFile: (fileName, newFileName) =>
    new File(getDirectory(), fileName).move(new File(getDirectory(), newFileName), { overwrite: true }),

  copyFile: (fileName, newFileName, leadingBytes) =>
    mapDiskFullError(async () => {
      const newFile = new File(getDirectory(), newFileName);
      await new File(getDirectory(), fileName).copy(newFile);
      const handle = newFile.open(FileMode.ReadWrite);
      await handle.writeBytes(leadingBytes).finally(() => handle.close());
    }),

  deleteFile: async (fileName) => new File(getDirectory(), fileName).delete(),
};
