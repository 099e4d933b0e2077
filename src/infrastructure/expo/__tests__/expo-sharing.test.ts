import { Directory, File, Paths } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { DiskFullError } from '@domain/errors/errors';
import { createCodedError } from '@test/expo-mocks/coded-error';
import { createFile, EXTERNAL_DIRECTORY, failHandleWrites, resetFileSystem } from '@test/expo-mocks/file-system';

import { expoFileStorage } from '../expo-file-storage';
import { expoSharing } from '../expo-sharing';

jest.mock('expo-print');
jest.mock('expo-sharing');

const ZIP_FILE = { directory: 'exports', fileName: 'Tomato Soup.zip' } as const;

const listSavedFileNames = () => EXTERNAL_DIRECTORY.list().map(({ name }) => name);

beforeEach(async () => {
  resetFileSystem();
  await expoFileStorage.writeFile(ZIP_FILE, Uint8Array.of(1, 2, 3));
});

it('shares a file with the ZIP type of both platforms', async () => {
  await expoSharing.shareZipFile(ZIP_FILE);

  expect(shareAsync).toHaveBeenCalledWith('file:///mock/cache/exports/Tomato%20Soup.zip', {
    mimeType: 'application/zip',
    UTI: 'public.zip-archive',
  });
});

it('shares text as a message', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction', activityType: undefined });

  await expoSharing.shareText('Tomato Soup');

  expect(Share.share).toHaveBeenCalledWith({ message: 'Tomato Soup' });
});

describe('printHtml', () => {
  it('prints on A4', async () => {
    await expoSharing.printHtml('<h1>Soup</h1>');

    expect(printAsync).toHaveBeenCalledWith(
      expect.objectContaining({ html: '<h1>Soup</h1>', width: 595, height: 842 }),
    );
  });

  it('resolves when the user closes the dialog', async () => {
    jest.mocked(printAsync).mockRejectedValueOnce(createCodedError('ERR_PRINT_INCOMPLETE'));

    await expect(expoSharing.printHtml('<p></p>')).resolves.toBeUndefined();
  });

  it('rejects when the job fails', async () => {
    jest.mocked(printAsync).mockRejectedValueOnce(createCodedError('ERR_PRINTING_JOB_FAILED'));

    await expect(expoSharing.printHtml('<p></p>')).rejects.toThrow('ERR_PRINTING_JOB_FAILED');
  });
});

describe('saveZipFileToDirectory', () => {
  const saveZipFile = (reportProgress = async () => {}) => expoSharing.saveZipFileToDirectory(ZIP_FILE, reportProgress);

  it('copies a file of several chunks byte for byte', async () => {
    const bytes = new Uint8Array(Buffer.alloc(2_500_000, 'hobnote'));
    await expoFileStorage.writeFile(ZIP_FILE, bytes);

    expect(await saveZipFile()).toBe(true);

    const [savedFile] = EXTERNAL_DIRECTORY.list();
    expect(savedFile?.name).toBe('Tomato Soup.zip');
    expect(Buffer.compare((savedFile as File).bytesSync(), bytes)).toBe(0);
  });

  it('numbers the copy instead of replacing a file', async () => {
    createFile(Paths.join(EXTERNAL_DIRECTORY, 'Tomato Soup.zip'));
    createFile(Paths.join(EXTERNAL_DIRECTORY, 'Tomato Soup (2).zip'));

    await saveZipFile();

    expect(listSavedFileNames()).toEqual(['Tomato Soup.zip', 'Tomato Soup (2).zip', 'Tomato Soup (3).zip']);
  });

  it.each(['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'])('returns false for %s', async (code) => {
    jest.spyOn(Directory, 'pickDirectoryAsync').mockRejectedValue(createCodedError(code));

    expect(await saveZipFile()).toBe(false);
  });

  it('rejects when the picker fails', async () => {
    jest.spyOn(Directory, 'pickDirectoryAsync').mockRejectedValue(createCodedError('ERR_MISSING_VIEW_CONTROLLER'));

    await expect(saveZipFile()).rejects.toThrow('ERR_MISSING_VIEW_CONTROLLER');
  });

  it('leaves no partial file when reportProgress rejects', async () => {
    await expect(saveZipFile(() => Promise.reject(new Error('Cancelled')))).rejects.toThrow('Cancelled');

    expect(listSavedFileNames()).toEqual([]);
  });

  it('leaves no partial file on a full disk', async () => {
    failHandleWrites('No space left on device');

    await expect(saveZipFile()).rejects.toThrow(DiskFullError);

    expect(listSavedFileNames()).toEqual([]);
  });
});
