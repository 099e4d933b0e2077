import * as Linking from 'expo-linking';
import { clearSharedPayloads, getSharedPayloads, type SharePayload } from 'expo-sharing';
import { Platform } from 'react-native';

import { expoIncomingItems } from '../expo-incoming-items';

jest.mock('expo-linking');
jest.mock('expo-sharing');

const FILE_URL = Platform.OS === 'ios' ? 'file:///private/var/Documents/Inbox/Soup.zip' : 'content://mail/12';
const SHARE_URL = 'app.hobnote://expo-sharing';
const TEXT_PAYLOAD: SharePayload = { shareType: 'text', value: 'Soup' };

const urlListeners = new Set<Linking.URLListener>();
let latestUrl: string | null;
let payloads: SharePayload[];

function deliverUrl(url: string) {
  latestUrl = url;
  urlListeners.forEach((listener) => listener({ url }));
}

function subscribeListener() {
  const listener = jest.fn();
  return { listener, unsubscribe: expoIncomingItems.subscribe(listener) };
}

beforeEach(() => {
  jest.resetAllMocks();
  urlListeners.clear();
  latestUrl = null;
  payloads = [];
  jest.mocked(Linking.getLinkingURL).mockImplementation(() => latestUrl);
  jest.mocked(Linking.clearInitialURL).mockImplementation(() => (latestUrl = null));
  jest.mocked(Linking.addEventListener).mockImplementation((_type, listener) => {
    urlListeners.add(listener);
    return { remove: () => urlListeners.delete(listener) } as never;
  });
  jest.mocked(getSharedPayloads).mockImplementation(() => payloads);
  jest.mocked(clearSharedPayloads).mockImplementation(() => (payloads = []));
});

it('has no launch item after an ordinary launch', async () => {
  expect(await expoIncomingItems.getLaunchItem()).toBeNull();
});

it('returns a file that arrived before the app was ready as the launch item, once', async () => {
  deliverUrl(FILE_URL);

  expect(await expoIncomingItems.getLaunchItem()).toEqual({ kind: 'file', uri: FILE_URL });
  expect(await expoIncomingItems.getLaunchItem()).toBeNull();
});

it('reports a file that arrives while the app runs', () => {
  const { listener } = subscribeListener();

  deliverUrl(FILE_URL);

  expect(listener.mock.calls).toEqual([[{ kind: 'file', uri: FILE_URL }]]);
});

it('does not repeat a reported file as the launch item', async () => {
  subscribeListener();

  deliverUrl(FILE_URL);

  expect(await expoIncomingItems.getLaunchItem()).toBeNull();
});

it('reports nothing after unsubscribing', () => {
  const { listener, unsubscribe } = subscribeListener();

  unsubscribe();
  deliverUrl(FILE_URL);

  expect(listener).not.toHaveBeenCalled();
});

describe.each(['hobnote-dev://expo-development-client/?url=metro', SHARE_URL])('the URL %s', (url) => {
  it('is no launch item', async () => {
    deliverUrl(url);

    expect(await expoIncomingItems.getLaunchItem()).toBeNull();
  });

  it('is not reported', () => {
    const { listener } = subscribeListener();

    deliverUrl(url);

    expect(listener).not.toHaveBeenCalled();
  });
});

if (Platform.OS === 'ios') {
  it('does not read shared payloads, which need a share extension', async () => {
    await expoIncomingItems.getLaunchItem();

    expect(getSharedPayloads).not.toHaveBeenCalled();
  });
}

if (Platform.OS === 'android') {
  it.each([
    ['file', FILE_URL, { kind: 'file', uri: FILE_URL }],
    ['text', 'file: Soup', { kind: 'text', text: 'file: Soup' }],
    ['url', 'https://example.com/soup', { kind: 'text', text: 'https://example.com/soup' }],
  ] as const)('reports a shared %s once', (shareType, value, expectedItem) => {
    const { listener } = subscribeListener();
    payloads = [{ shareType, value }];

    deliverUrl(SHARE_URL);
    deliverUrl(SHARE_URL);

    expect(listener.mock.calls).toEqual([[expectedItem]]);
  });

  it('returns a share to a restored task, which has no URL, as the launch item', async () => {
    payloads = [TEXT_PAYLOAD];

    expect(await expoIncomingItems.getLaunchItem()).toEqual({ kind: 'text', text: 'Soup' });
  });

  it.each([
    { firstUrl: FILE_URL, expectedKind: 'text' },
    { firstUrl: SHARE_URL, expectedKind: 'file' },
  ])('prefers the new $expectedKind to the first intent of a restored task', async ({ firstUrl, expectedKind }) => {
    jest.mocked(Linking.getInitialURL).mockResolvedValue(firstUrl);
    latestUrl = FILE_URL;
    payloads = [TEXT_PAYLOAD];

    expect(await expoIncomingItems.getLaunchItem()).toMatchObject({ kind: expectedKind });
  });
}
