import { EventEmitter } from 'node:events';

const SHARE_KEY = 'hobnoteShareKey';

const emitter = new EventEmitter();
const userDefaults = new Map<string, string>();

/** Stores `content` as the share extension does, and returns the URL with which the extension opens the app. */
export function storeShare(type: string, content: object): string {
  userDefaults.set(SHARE_KEY, JSON.stringify({ ...content, type }));
  return `hobnote://dataUrl=${SHARE_KEY}?nonce=1#${type}`;
}

/** Behaves as expo-share-intent's `ExpoShareIntentModule.swift`. */
export const shareIntentModule = {
  userDefaults,

  addListener(eventName: string, listener: (event: { value: string }) => void) {
    emitter.on(eventName, listener);
    return { remove: () => emitter.off(eventName, listener) };
  },

  async getShareIntent(url: string) {
    await Promise.resolve();
    const value = userDefaults.get(/dataUrl=(\w+)/.exec(url)?.[1] ?? '');
    if (value !== undefined) emitter.emit('onChange', { value });
  },

  clearShareIntent: (key: string) => userDefaults.delete(key),
};
