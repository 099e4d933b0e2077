import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { createCodedError } from '@test/expo-mocks/coded-error';
import { resetFileSystem } from '@test/expo-mocks/file-system';
import { createFakeClock } from '@test/fakes/fake-clock';

import { expoFileStorage } from '../expo-file-storage';
import { createExpoSharing } from '../expo-sharing';

jest.mock('@react-native-documents/picker', () => jest.requireActual('@test/expo-mocks/documents-picker'));
jest.mock('expo-print');
jest.mock('expo-sharing');

const ZIP_FILE = { directory: 'exports', fileName: 'Tomato Soup.zip' } as const;

const expoSharing = createExpoSharing(createFakeClock());

beforeEach(async () => {
  resetFileSystem();
  await expoFileStorage.writeFile(ZIP_FILE, Uint8Array.of(1, 2, 3));
});

it('shares a file with the ZIP type of both platforms', async () => {
  jest.mocked(shareAsync).mockResolvedValue();

  await expoSharing.shareZipFile(ZIP_FILE);

  expect(shareAsync).toHaveBeenCalledWith('file:///mock/cache/exports/Tomato%20Soup.zip', {
    mimeType: 'application/zip',
    UTI: 'public.zip-archive',
  });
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
