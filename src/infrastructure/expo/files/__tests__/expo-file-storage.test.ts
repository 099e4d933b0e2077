import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { DiskFullError } from '@domain/errors/errors';
import { describeFileStorageContract } from '@test/contracts/file-storage-contract';
import { createFile, EXTERNAL_DIRECTORY, failHandleWrites, resetFileSystem } from '@test/expo-mocks/file-system';

import { expoFileStorage } from '../expo-file-storage';

const EXPORT_FILE = { directory: 'exports', fileName: 'backup.zip' } as const;

beforeEach(resetFileSystem);

describeFileStorageContract(() => ({
  fileStorage: expoFileStorage,
  createSourceFile: (location, bytes) =>
    createFile(Paths.join(location === 'cache' ? Paths.cache : EXTERNAL_DIRECTORY, 'Picker/source.zip'), bytes).uri,
}));

it.each([
  ['photos', 'file:///mock/document/photos/a'],
  ['exports', 'file:///mock/cache/exports/a'],
  ['imports', 'file:///mock/document/imports/a'],
] as const)('stores %s at %s', (directory, expectedUri) => {
  expect(expoFileStorage.getFileUri({ directory, fileName: 'a' })).toBe(expectedUri);
});

it('escapes the characters that java.net.URI rejects', () => {
  const file = new File(expoFileStorage.getFileUri({ directory: 'exports', fileName: 'Pie [v2] a|b.zip' }));

  expect(file.uri).toBe('file:///mock/cache/exports/Pie%20%5Bv2%5D%20a%7Cb.zip');
});

it('copies from a content URI without changing its escapes or its query', async () => {
  const sourceUri = 'content://com.android.providers.downloads.documents/document/raw%3A%2FDownload%2FA%20B.zip?part=1';
  const copyFile = jest.spyOn(File.prototype, 'copy').mockResolvedValue();

  await expoFileStorage.copyFromUri(sourceUri, EXPORT_FILE);

  expect(copyFile.mock.contexts).toMatchObject([{ uri: sourceUri }]);
});

it('writes after the system has cleared the cache', async () => {
  await expoFileStorage.writeFile(EXPORT_FILE, Uint8Array.of(1));
  Paths.cache.delete();

  await expoFileStorage.writeFile(EXPORT_FILE, Uint8Array.of(2));

  expect(await expoFileStorage.readFile(EXPORT_FILE)).toEqual(Uint8Array.of(2));
});

it.each([
  "Unable to write to a file handle: 'No space left on device'",
  'write failed: ENOSPC',
  'You can’t save the file “backup.zip” because the volume “User” is out of space.',
  'The file couldn’t be saved because there isn’t enough space.',
])('rejects a write with DiskFullError for "%s"', async (message) => {
  failHandleWrites(message);

  await expect(expoFileStorage.writeFile(EXPORT_FILE, Uint8Array.of(1))).rejects.toThrow(DiskFullError);
});

it('rejects a write with DiskFullError for a translated message if iOS has no free space', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(4096);
  failHandleWrites('Die Datei konnte nicht gesichert werden.');

  await expect(expoFileStorage.writeFile(EXPORT_FILE, Uint8Array.of(1))).rejects.toThrow(DiskFullError);
});

it('rejects a write with the native error for any other failure', async () => {
  failHandleWrites('Input/output error');

  await expect(expoFileStorage.writeFile(EXPORT_FILE, Uint8Array.of(1))).rejects.toThrow('Input/output error');
});

it('rejects a copy to a full disk with DiskFullError', async () => {
  jest.spyOn(File.prototype, 'copy').mockRejectedValue(new Error('No space left on device'));

  await expect(expoFileStorage.copyFromUri('content://mail/1', EXPORT_FILE)).rejects.toThrow(DiskFullError);
});

it.each([
  { uri: 'file:///mock/document/Inbox/Soup.zip', isDeleted: true },
  { uri: 'file:///private/mock/document/Inbox/Soup.zip', isDeleted: true },
  { uri: 'file:///private/mock/tmp/app.hobnote-Inbox/Soup.zip', isDeleted: true },
  { uri: 'file:///mock/document/SQLite/hobnote.db', isDeleted: false },
  { uri: 'file:///mock/cache/../document/SQLite/hobnote.db', isDeleted: false },
  { uri: 'file:///mock/cache/..%2Fdocument%2FSQLite%2Fhobnote.db', isDeleted: false },
  { uri: 'file:///mock/cache-other/Soup.zip', isDeleted: false },
  { uri: 'content://downloads/document/12', isDeleted: false },
])('deletes $uri as a temporary copy: $isDeleted', async ({ uri, isDeleted }) => {
  const file = createFile(uri);

  await expoFileStorage.deleteTemporaryCopy(uri);

  expect(file.exists).toBe(!isDeleted);
});
