import { Directory, File, Paths } from 'expo-file-system';

import type { FileStorage, FileWriter, StorageDirectory, StoredFile } from '@domain/device/file-storage';

import { mapDiskFullError } from './disk-full';
import { openFileReader, openFileWriter } from './file-handles';

const DOCUMENT_URI = Paths.document.uri;
const CACHE_URI = Paths.cache.uri;

const DIRECTORY_URIS: Readonly<Record<StorageDirectory, string>> = {
  photos: Paths.join(DOCUMENT_URI, 'photos/'),
  exports: Paths.join(CACHE_URI, 'exports/'),
  imports: Paths.join(DOCUMENT_URI, 'imports/'),
};

/** iOS copies an incoming document to `Documents/Inbox`, and a picked document to the container's `tmp`. */
const TEMPORARY_DIRECTORY_URIS = [CACHE_URI, Paths.join(DOCUMENT_URI, 'Inbox/'), Paths.join(DOCUMENT_URI, '../tmp/')];

/** `Paths.join` leaves `[`, `]` and `|` unescaped, and Android's `java.net.URI` rejects them. */
function getFileUri({ directory, fileName }: StoredFile): string {
  return DIRECTORY_URIS[directory] + encodeURIComponent(fileName);
}

function findFile(uri: string): File | null {
  const file = new File(uri);
  return file.exists ? file : null;
}

function isTemporaryCopy(uri: string): boolean {
  // Another app chooses `uri`. `Paths.join` resolves `..` segments, except behind an escaped separator.
  if (/%2f/i.test(uri)) return false;
  // iOS reports the container both under `/var` and under the target of that link, `/private/var`.
  const normalisedUri = Paths.join(uri).replace(/^file:\/\/\/private\//, 'file:///');
  const containsFile = (directoryUri: string): boolean => normalisedUri.startsWith(directoryUri);
  return TEMPORARY_DIRECTORY_URIS.some(containsFile) && !Object.values(DIRECTORY_URIS).some(containsFile);
}

function openWriter(storedFile: StoredFile): Promise<FileWriter> {
  return mapDiskFullError(async () => {
    const file = new File(getFileUri(storedFile));
    file.create({ intermediates: true, overwrite: true });
    return openFileWriter(file);
  });
}

/** Every write creates its directory, because the system may clear the cache while the app runs. */
export const expoFileStorage: FileStorage = {
  getFileUri,

  async listFileNames(storageDirectory) {
    const directory = new Directory(DIRECTORY_URIS[storageDirectory]);
    // `info` is one native call, whereas `list` parses a URL and constructs a native object for each file.
    return directory.exists ? (directory.info().files ?? []) : [];
  },

  getModificationTime: async (file) => findFile(getFileUri(file))?.lastModified ?? null,

  readFile: async (file) => findFile(getFileUri(file))?.bytes() ?? null,

  async writeFile(file, bytes) {
    // On Android, `File.write` ignores a short write, so a full disk would truncate the file without an error.
    const writer = await openWriter(file);
    await writer.writeBytes(bytes).finally(writer.close);
  },

  deleteFile: async (file) => findFile(getFileUri(file))?.delete(),

  openReader: async (file) => openFileReader(new File(getFileUri(file))),

  openWriter,

  copyFromUri: (sourceUri, target) =>
    mapDiskFullError(async () => {
      new Directory(DIRECTORY_URIS[target.directory]).create({ intermediates: true, idempotent: true });
      await new File(sourceUri).copy(new File(getFileUri(target)), { overwrite: true });
    }),

  async deleteTemporaryCopy(uri) {
    if (isTemporaryCopy(uri)) findFile(uri)?.delete();
  },
};
