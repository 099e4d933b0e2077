import * as Linking from 'expo-linking';
import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';
import { Platform } from 'react-native';

import type { IncomingItem, IncomingItems } from '@domain/device/file-exchange';

/** Other schemes belong to the development client, or to the URL with which expo-sharing announces a payload. */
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

export const expoIncomingItems: IncomingItems = {
  /**
   * When Android restores a task whose process has ended, it creates the activity with the task's first intent and
   * delivers the new intent before JavaScript runs. `getInitialURL` returns the first and `getLinkingURL` the latest.
   */
  async getLaunchItem() {
    const latestUrl = Linking.getLinkingURL();
    Linking.clearInitialURL();
    const fileItem = createFileItem(latestUrl);
    const sharedItem = consumeSharedItem();
    if (fileItem === null || sharedItem === null) return fileItem ?? sharedItem;

    const isFileFromFirstIntent = latestUrl === (await Linking.getInitialURL());
    return isFileFromFirstIntent ? sharedItem : fileItem;
  },

  subscribe(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => {
      // Otherwise `url` becomes the launch item when Android recreates the activity.
      Linking.clearInitialURL();
      const item = createFileItem(url) ?? consumeSharedItem();
      if (item !== null) listener(item);
    });
    return () => subscription.remove();
  },
};
