import { File } from 'expo-file-system';
import * as Linking from 'expo-linking';

import type { IncomingItem } from '@domain/device/file-exchange';
import { createFile, EXTERNAL_DIRECTORY, resetFileSystem } from '@test/expo-mocks/file-system';
import { shareIntentModule, storeShare } from '@test/expo-mocks/share-intent-module';

import { expoIncomingItems } from '../expo-incoming-items';

jest.mock('expo-linking');
jest.mock('expo-sharing', () => ({ getSharedPayloads: () => [] }));
jest.mock('expo-constants', () => ({ expoConfig: { scheme: 'hobnote' } }));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  requireOptionalNativeModule: () => jest.requireActual('@test/expo-mocks/share-intent-module').shareIntentModule,
}));

const PAGE_URL = 'https://example.com/soup';

/** Launches the app as the extension does, and returns the item that arrives. */
async function receiveShare(type: string, content: object): Promise<IncomingItem> {
  jest.mocked(Linking.getLinkingURL).mockReturnValue(storeShare(type, content));
  let unsubscribe = () => {};
  return new Promise<IncomingItem>((resolve, reject) => {
    expoIncomingItems.consumeLaunchItem();
    unsubscribe = expoIncomingItems.subscribe(resolve, reject);
  }).finally(() => unsubscribe());
}

function receivePage(pageHtml: string): Promise<IncomingItem> {
  return receiveShare('weburl', { weburls: [{ url: PAGE_URL, meta: JSON.stringify({ pageHtml }) }] });
}

function readItemFile(item: IncomingItem): Promise<string> {
  if (item.kind !== 'file') throw new Error(`Expected a file, actual ${JSON.stringify(item)}`);
  return new File(item.uri).text();
}

beforeEach(() => {
  resetFileSystem();
  jest.mocked(Linking.addEventListener).mockReturnValue({ remove: jest.fn() } as never);
});

it("delivers Safari's page as a file", async () => {
  expect(await readItemFile(await receivePage('<h1>Soup</h1>'))).toBe('<h1>Soup</h1>');
});

it('removes the page from the App Group', async () => {
  await receivePage('<h1>Soup</h1>');

  expect(shareIntentModule.userDefaults.size).toBe(0);
});

it("delivers another browser's link as text", async () => {
  // The library logs its failure to parse the empty `meta`.
  jest.spyOn(console, 'debug').mockImplementation();

  expect(await receiveShare('weburl', { weburls: [{ url: PAGE_URL, meta: '' }] })).toEqual({
    kind: 'text',
    text: PAGE_URL,
  });
});

it('delivers text', async () => {
  expect(await receiveShare('text', { text: 'Soup' })).toEqual({ kind: 'text', text: 'Soup' });
});

it('moves a file out of the App Group', async () => {
  const { uri } = createFile(new File(EXTERNAL_DIRECTORY, 'A1.txt').uri, new TextEncoder().encode('Soup'));

  const item = await receiveShare('file', { files: [{ path: uri, fileName: 'Soup.txt' }] });

  expect(await readItemFile(item)).toBe('Soup');
  expect(new File(uri).exists).toBe(false);
});

it('reports a page that cannot be stored', async () => {
  jest.spyOn(File.prototype, 'write').mockRejectedValue(new Error('Write failed'));

  await expect(receivePage('<h1>Soup</h1>')).rejects.toMatchObject({ reason: 'inaccessible' });
});
