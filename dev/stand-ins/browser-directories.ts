import once from 'lodash/once';

import type { ExternalDirectories } from '@domain/backup/automatic/backup-directory';
import type { StoredFile } from '@domain/device/file-storage';

import { createBrowserFileStorage } from './browser-file-storage';
import { isPermissionDenied, permissionStore } from './simulated-settings';

const storage = createBrowserFileStorage('hobnote-preview-backup-directory');
const loadFiles = once(storage.loadFiles);

/** A file's name serves as its URI. */
function getStoredFile(fileName: string): StoredFile {
  return { directory: 'exports', fileName };
}

async function hasFile(fileName: string): Promise<boolean> {
  return (await storage.getModificationTime(getStoredFile(fileName))) !== null;
}

/** Returns the files of the simulated backup directory, for the dev menu. */
export function listBackupFileNames(): Promise<string[]> {
  return loadFiles().then(() => storage.listFileNames('exports'));
}

/** Returns a new URL, because the app revokes the URL of a file that it has imported. */
export async function createBackupFileUrl(fileName: string): Promise<string> {
  const response = await fetch(storage.getFileUri(getStoredFile(fileName)));
  return URL.createObjectURL(await response.blob());
}

/** One directory, as on Android. Picking it grants its permission again. */
export const browserDirectories: ExternalDirectories = {
  async pickDirectory() {
    permissionStore.setState(({ deniedPermissions }) => ({
      deniedPermissions: deniedPermissions.filter((permission) => permission !== 'backupDirectory'),
    }));
    return { uri: 'backup-directory', name: 'Documents/Sync' };
  },

  isAccessible: () => loadFiles().then(() => !isPermissionDenied('backupDirectory')),

  hasFile,

  async createZipFile(_directoryUri, fileName) {
    await storage.writeFile(getStoredFile(fileName), new Uint8Array());
    return fileName;
  },

  findEmptyZipFile: async (_directoryUri, fileName) => ((await hasFile(fileName)) ? fileName : null),

  openWriter: (fileName) => storage.openWriter(getStoredFile(fileName)),
  openReader: (fileName) => storage.openReader(getStoredFile(fileName)),
  deleteFile: (fileName) => storage.deleteFile(getStoredFile(fileName)),
};
