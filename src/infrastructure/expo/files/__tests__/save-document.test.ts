import { saveDocuments } from '@react-native-documents/picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import { SaveDialogUnavailableError } from '@domain/device/file-exchange';
import { DiskFullError } from '@domain/errors/errors';
import { createCodedError } from '@test/expo-mocks/coded-error';
import { createFile, EXTERNAL_DIRECTORY, failHandleWrites, resetFileSystem } from '@test/expo-mocks/file-system';

import { expoFileStorage } from '../expo-file-storage';
import { saveDocument } from '../save-document';

jest.mock('@react-native-documents/picker', () => jest.requireActual('@test/expo-mocks/documents-picker'));

const ZIP_FILE = { directory: 'exports', fileName: 'Tomato Soup.zip' } as const;
const ZIP_BYTES = Uint8Array.of(1, 2, 3);

const getSavedFile = () => new File(EXTERNAL_DIRECTORY, ZIP_FILE.fileName);
const saveZipFile = (reportProgress = async () => {}) => saveDocument(ZIP_FILE, 'application/zip', reportProgress);

beforeEach(async () => {
  resetFileSystem();
  await expoFileStorage.writeFile(ZIP_FILE, ZIP_BYTES);
});

it('copies a file of several chunks byte for byte, under its own name', async () => {
  const bytes = new Uint8Array(Buffer.alloc(2_500_000, 'hobnote'));
  await expoFileStorage.writeFile(ZIP_FILE, bytes);

  expect(await saveZipFile()).toBe(true);

  expect(Buffer.compare(getSavedFile().bytesSync(), bytes)).toBe(0);
});

it('leaves no byte of a longer document that the user overwrites', async () => {
  createFile(getSavedFile().uri, new Uint8Array(100).fill(9));

  await saveZipFile();

  expect(getSavedFile().bytesSync()).toEqual(ZIP_BYTES);
});

it('returns false when the dialog is cancelled', async () => {
  jest.mocked(saveDocuments).mockRejectedValueOnce(createCodedError('OPERATION_CANCELED'));

  expect(await saveZipFile()).toBe(false);
});

it.each(['ASYNC_OP_IN_PROGRESS', 'UNABLE_TO_OPEN_FILE_TYPE', 'NULL_PRESENTER'])(
  'reports the dialog as unavailable after %s',
  async (code) => {
    jest.mocked(saveDocuments).mockRejectedValueOnce(createCodedError(code));

    await expect(saveZipFile()).rejects.toThrow(SaveDialogUnavailableError);
  },
);

if (Platform.OS === 'android') {
  it('leaves no partial file when reportProgress rejects', async () => {
    await expect(saveZipFile(() => Promise.reject(new Error('Cancelled')))).rejects.toThrow('Cancelled');

    expect(EXTERNAL_DIRECTORY.list()).toEqual([]);
  });

  it('keeps an existing document if the export was cancelled behind the dialog', async () => {
    createFile(getSavedFile().uri, Uint8Array.of(9));

    await expect(saveZipFile(() => Promise.reject(new Error('Cancelled')))).rejects.toThrow('Cancelled');

    expect(getSavedFile().bytesSync()).toEqual(Uint8Array.of(9));
  });

  it('leaves no partial file on a full disk', async () => {
    failHandleWrites('No space left on device');

    await expect(saveZipFile()).rejects.toThrow(DiskFullError);

    expect(EXTERNAL_DIRECTORY.list()).toEqual([]);
  });

  it('keeps an existing document whose provider cannot truncate it', async () => {
    createFile(getSavedFile().uri, Uint8Array.of(9));
    jest.spyOn(File.prototype, 'open').mockImplementation(() => {
      throw new Error('Unsupported mode: wt');
    });

    await expect(saveZipFile()).rejects.toThrow('Unsupported mode');

    expect(getSavedFile().bytesSync()).toEqual(Uint8Array.of(9));
  });
}
