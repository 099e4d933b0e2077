import { Platform } from 'react-native';

import { installLinkingModule } from '@test/expo-mocks/linking-module';
import { installSharingModule } from '@test/expo-mocks/sharing-module';

import { expoIncomingItems } from '../expo-incoming-items';

jest.mock('expo-linking');
jest.mock('expo-sharing');

const FILE_URL = Platform.OS === 'ios' ? 'file:///private/var/Documents/Inbox/Soup.zip' : 'content://mail/12';
const SHARE_URL = 'app.hobnote://expo-sharing';

let deliverUrl;
let storePayload;

function subscribeListener() {
  const listener = jest.fn();
  return { listener, unsubscribe: expoIncomingItems.subscribe(listener, jest.fn()) };
}

beforeEach(() => {
  ({ deliverUrl } = installLinkingModule());
  ({ storePayload } = installSharingModule());
});

it('has no launch item after an ordinary launch', () => {
  expect(expoIncomingItems.consumeLaunchItem()).toBeNull();
});

it('returns a file that arrived before the app was ready as the launch item, once', () => {
  deliverUrl(FILE_URL);

  expect(expoIncomingItems.consumeLaunchItem()).toEqual({ kind: 'file', uri: FILE_URL });
  expect(expoIncomingItems.consumeLaunchItem()).toBeNull();
});

it('reports a file that arrives while the app runs', () => {
  const { listener } = subscribeListener();

  deliverUrl(FILE_URL);

  expect(listener.mock.calls).toEqual([[{ kind: 'file', uri: FILE_URL }]]);
});

it('does not repeat a reported file as the launch item', () => {
  subscribeListener();

  deliverUrl(FILE_URL);

  expect(expoIncomingItems.consumeLaunchItem()).toBeNull();
});

it('reports nothing after unsubscribing', () => {
  const { listener, unsubscribe } = subscribeListener();

  unsubscribe();
  deliverUrl(FILE_URL);

  expect(listener).not.toHaveBeenCalled();
});

describe.each(['hobnote-dev://expo-development-client/?url=metro', SHARE_URL])('the URL %s', (url) => {
  it('is no launch item', () => {
    deliverUrl(url);

    expect(expoIncomingItems.consumeLaunchItem()).toBeNull();
  });

  it('is not reported', () => {
    const { listener } = subscribeListener();

    deliverUrl(url);

    expect(listener).not.toHaveBeenCalled();
  });
});

if (Platform.OS === 'android') {
  it.each([
    ['file', FILE_URL, { kind: 'file', uri: FILE_URL }],
    ['text', 'file: Soup', { kind: 'text', text: 'file: Soup' }],
    ['url', 'https://example.com/soup', { kind: 'text', text: 'https://example.com/soup' }],
  ] as const)('reports a shared %s once', (shareType, value, expectedItem) => {
    const { listener } = subscribeListener();
    storePayload({ shareType, value });

    deliverUrl(SHARE_URL);
    deliverUrl(SHARE_URL);

    expect(listener.mock.calls).toEqual([[expectedItem]]);
  });

  it('returns a share to a restored task, which has no URL, as the launch item', () => {
    storePayload({ shareType: 'text', value: 'Soup' });

    expect(expoIncomingItems.consumeLaunchItem()).toEqual({ kind: 'text', text: 'Soup' });
  });
}
