import * as Linking from 'expo-linking';

import { createListenerSet } from '@test/fakes/listener-set';

/** Gives the mock of expo-linking the behaviour of `ExpoLinkingModule.kt`, which keeps the latest URL until cleared. */
export function installLinkingModule() {
  const listeners = createListenerSet<Linking.EventType>();
  let latestUrl: string | null = null;

  jest.mocked(Linking.getLinkingURL).mockImplementation(() => latestUrl);
  jest.mocked(Linking.clearInitialURL).mockImplementation(() => (latestUrl = null));
  jest
    .mocked(Linking.addEventListener)
    .mockImplementation((_type, listener) => ({ remove: listeners.subscribe(listener) }) as never);

  return {
    deliverUrl(url: string): void {
      latestUrl = url;
      listeners.emit({ url });
    },
  };
}
