import { pickDirectory } from '@react-native-documents/picker';
import { File } from 'expo-file-system';

import { DirectoryUnavailableError } from '@domain/backup/automatic/backup-directory';
import { createCodedError } from '@test/expo-mocks/coded-error';
import { createFile, EXTERNAL_DIRECTORY, resetFileSystem } from '@test/expo-mocks/file-system';

import { createAndroidDirectories } from '../android-directories';

jest.mock('@react-native-documents/picker', () => jest.requireActual('@test/expo-mocks/documents-picker'));

const PROVIDER_URI = 'content://org.example.documents/tree/a81f';

const androidDirectories = createAndroidDirectories({ getNow: () => 0 });

beforeEach(resetFileSystem);

it('requests access that outlasts the launch', async () => {
  await androidDirectories.pickDirectory();

  expect(pickDirectory).toHaveBeenCalledWith({ requestLongTermAccess: true });
});

it('names a local directory by its path', async () => {
  expect((await androidDirectories.pickDirectory())?.name).toBe('Documents/My Sync');
});

it('gives no name to a directory with an opaque id', async () => {
  jest.mocked(pickDirectory).mockResolvedValueOnce({ uri: PROVIDER_URI, bookmarkStatus: 'success', bookmark: '' });

  expect(await androidDirectories.pickDirectory()).toEqual({ uri: PROVIDER_URI, name: null });
});

it('returns null when the picker is cancelled', async () => {
  jest.mocked(pickDirectory).mockRejectedValueOnce(createCodedError('OPERATION_CANCELED'));

  expect(await androidDirectories.pickDirectory()).toBeNull();
});

it('rejects a directory whose permission cannot be persisted', async () => {
  jest.mocked(pickDirectory).mockResolvedValueOnce({ uri: PROVIDER_URI, bookmarkStatus: 'error', bookmarkError: '' });

  await expect(androidDirectories.pickDirectory()).rejects.toThrow(DirectoryUnavailableError);
});

it('reads back a file that it created and wrote', async () => {
  const uri = await androidDirectories.createZipFile(EXTERNAL_DIRECTORY.uri, 'backup.zip');
  const writer = await androidDirectories.openWriter(uri);
  await writer.writeBytes(Uint8Array.of(1, 2, 3)).finally(writer.close);

  const reader = await androidDirectories.openReader(uri);

  expect([...(await reader.readBytes(0, reader.byteCount))]).toEqual([1, 2, 3]);
});

it('reads the whole of a file whose provider still reports it as empty', async () => {
  const { uri } = createFile(`${EXTERNAL_DIRECTORY.uri}/backup.zip`, Uint8Array.of(1, 2, 3));
  jest.spyOn(File.prototype, 'size', 'get').mockReturnValue(0);

  expect((await androidDirectories.openReader(uri)).byteCount).toBe(3);
});

it('reports a deleted directory as not accessible', async () => {
  EXTERNAL_DIRECTORY.delete();

  expect(await androidDirectories.isAccessible(EXTERNAL_DIRECTORY.uri)).toBe(false);
});

it('finds an empty ZIP by its name', async () => {
  const uri = await androidDirectories.createZipFile(EXTERNAL_DIRECTORY.uri, 'backup.zip');
  EXTERNAL_DIRECTORY.createFile('.nomedia', null);

  expect(await androidDirectories.findEmptyZipFile(EXTERNAL_DIRECTORY.uri, 'backup.zip')).toBe(uri);
});

it.each([[['tablet.zip']], [['tablet.zip', 'backup.zip']]])(
  "does not take another app's file for backup.zip among the empty files %j",
  async (fileNames) => {
    for (const fileName of fileNames) await androidDirectories.createZipFile(EXTERNAL_DIRECTORY.uri, fileName);

    expect(await androidDirectories.findEmptyZipFile(EXTERNAL_DIRECTORY.uri, 'backup.zip')).toBeNull();
  },
);
