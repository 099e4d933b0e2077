import { AppState, type AppStateStatus } from 'react-native';

import { createListenerSet } from '@test/fakes/listener-set';

/** Gives the mock of React Native's `AppState` a state and its change event. */
export function installAppState() {
  const listeners = createListenerSet<AppStateStatus>();
  Object.assign(AppState, { currentState: 'active' });
  jest
    .mocked(AppState.addEventListener)
    .mockImplementation((_type, listener) => ({ remove: listeners.subscribe(listener) }));

  return {
    setState(currentState: AppStateStatus): void {
      Object.assign(AppState, { currentState });
      listeners.emit(currentState);
    },
  };
}
