import { errorCodes, pickDirectory } from '@react-native-documents/picker';
import { Directory, File } from 'expo-file-system';

import {
  DirectoryUnavailableError,
  type ExternalDirectories,
  type PickedDirectory,
} from '@domain/backup/automatic/backup-directory';
import type { Clock } from '@domain/device/clock';

import { catchCancellation } from '../error-code';
import { openFileReader, openFileWriter } from './file-handles';
import { guardPicker } from './guard-picker';

/** The id of a directory in the phone's own storage is "volume:path". Other providers' ids are opaque. */
const LOCAL_DIRECTORY_URI = /^content:\/\/com\.android\.externalstorage\.documents\/tree\/[^:]*:(.+)$/;

const ZIP_MIME_TYPE = 'application/zip';

function isEmptyZipFile(entry: Directory | File): boolean {
  return entry instanceof File && entry.size === 0 && entry.type === ZIP_MIME_TYPE;
}

/** expo-file-system's own picker never settles if Android destroys the activity behind it. */
async function openDirectoryPicker(): Promise<PickedDirectory | null> {
  const dialog = pickDirectory({ requestLongTermAccess: true });
  const result = await catchCancellation(dialog, errorCodes.OPERATION_CANCELED);
  if (result === null) return null;
  if (result.bookmarkStatus === 'error') throw new DirectoryUnavailableError(result.bookmarkError);
  return { uri: result.uri, name: LOCAL_DIRECTORY_URI.exec(decodeURIComponent(result.uri))?.[1] ?? null };
}

/** Android's Storage Access Framework. No installed library can keep access to a directory on iOS. */
export function createAndroidDirectories(clock: Pick<Clock, 'getNow'>): ExternalDirectories {
  return {
    pickDirectory: guardPicker(clock, openDirectoryPicker),

    isAccessible: async (directoryUri) => new Directory(directoryUri).exists,

    hasFile: async (fileUri) => new File(fileUri).exists,

    createZipFile: async (directoryUri, fileName) =>
      new Directory(directoryUri).createFile(fileName, ZIP_MIME_TYPE).uri,

    // `list` returns URIs, which may be opaque, and `info` returns names. So only a sole empty ZIP can be identified.
    async findEmptyZipFile(directoryUri, fileName) {
      const directory = new Directory(directoryUri);
      const [emptyFile, ...otherEmptyFiles] = directory.list().filter(isEmptyZipFile);
      if (emptyFile === undefined || otherEmptyFiles.length > 0) return null;
      return directory.info().files?.includes(fileName) ? emptyFile.uri : null;
    },

    openWriter: async (fileUri) => openFileWriter(new File(fileUri)),

    openReader: async (fileUri) => openFileReader(new File(fileUri)),

    async deleteFile(fileUri) {
      const file = new File(fileUri);
      if (file.exists) file.delete();
    },
  };
}
