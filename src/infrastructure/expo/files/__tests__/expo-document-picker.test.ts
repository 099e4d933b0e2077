import { getDocumentAsync } from 'expo-document-picker';

import { createExpoDocumentPicker } from '../expo-document-picker';

jest.mock('expo-document-picker');

const expoDocumentPicker = createExpoDocumentPicker({ getNow: () => 0 });

beforeEach(() => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
});

it('offers every file type, and makes no copy', async () => {
  await expoDocumentPicker.pickFile();

  expect(getDocumentAsync).toHaveBeenCalledWith({ type: '*/*', copyToCacheDirectory: false, base64: false });
});

it('returns the URI and the name of the picked file', async () => {
  const assets = [{ uri: 'content://downloads/12', name: 'Soup.zip', lastModified: 0 }];
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });

  expect(await expoDocumentPicker.pickFile()).toMatchObject({ uri: 'content://downloads/12', name: 'Soup.zip' });
});

it('returns null on cancellation', async () => {
  expect(await expoDocumentPicker.pickFile()).toBeNull();
});
