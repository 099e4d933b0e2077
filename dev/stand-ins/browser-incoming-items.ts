import type { IncomingItem, IncomingItems } from '@domain/device/file-exchange';

export interface BrowserIncomingItems extends IncomingItems {
  readonly deliverItem: (item: IncomingItem) => void;
}

export function createBrowserIncomingItems(): BrowserIncomingItems {
  const listeners = new Set<(item: IncomingItem) => void>();
  return {
    consumeLaunchItem: () => null,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    deliverItem: (item) => listeners.forEach((listener) => listener(item)),
  };
}
