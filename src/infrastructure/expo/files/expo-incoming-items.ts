import * as Linking from 'expo-linking';
import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';
import { Platform } from 'react-native';

import type { IncomingItem, IncomingItems } from '@domain/device/file-exchange';

import { requestShare, subscribeToShares } from './share-extension';

/** Other schemes belong to the development client, or to the URL that announces a share. */
const FILE_URL_PATTERN = /^(content|file):/;

function createFileItem(url: string | null): IncomingItem | null {
  return url !== null && FILE_URL_PATTERN.test(url) ? { kind: 'file', uri: url } : null;
}

/** Returns and clears the payload from Android's share sheet. On iOS these calls throw without a share extension. */
function consumeSharedItem(): IncomingItem | null {
  if (Platform.OS !== 'android') return null;
  const [payload] = getSharedPayloads();
  if (payload === undefined) return null;
  clearSharedPayloads();
  const isText = payload.shareType === 'text' || payload.shareType === 'url';
  return isText ? { kind: 'text', text: payload.value } : createFileItem(payload.value);
}

function consumeItem(url: string | null): IncomingItem | null {
  // Otherwise `url` is the launch item again when Android recreates the activity.
  Linking.clearInitialURL();
  if (url !== null) requestShare(url);
  return createFileItem(url) ?? consumeSharedItem();
}

/** `plugins/with-launch-intent-reset.ts` keeps Android from delivering a restored task's first intent again. */
export const expoIncomingItems: IncomingItems = {
  // Unlike `getInitialURL`, `getLinkingURL` includes an intent that reaches a restored task before JavaScript runs.
  consumeLaunchItem: () => consumeItem(Linking.getLinkingURL()),

  subscribe(listener, onError) {
    const unsubscribeFromShares = subscribeToShares(listener, onError);
    const subscription = Linking.addEventListener('url', ({ url }) => {
      const item = consumeItem(url);
      if (item !== null) listener(item);
    });
    return () => {
      subscription.remove();
      unsubscribeFromShares();
    };
  },
};
