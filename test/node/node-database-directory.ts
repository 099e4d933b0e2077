import * as fs from 'node:fs';
import * as path from 'node:path';

import type { DatabaseDirectory } from '@infrastructure/sqlite/connection/database-files';

export function createNodeDatabaseDirectory(directory: string): DatabaseDirectory {
  return {
    listFileNames: async () => [...fs.readdirSync(directory)],
    renameFile: async (fileName, newFileName) =>
      fs.renameSync(path.join(directory, fileName), path.join(directory, newFileName)),
    async copyFile(fileName, newFileName, leadingBytes) {
      fs.copyFileSync(path.join(directory, fileName), path.join(directory, newFileName), fs.constants.COPYFILE_EXCL);
      fs.writeFileSync(path.join(directory, newFileName), leadingBytes, { flag: 'r+' });
    },
    deleteFile: async (fileName) => fs.rmSync(path.join(directory, fileName)),
  };
}
