import { AppState } from 'react-native';

import type { AppLifecycle } from '@domain/device/system-services';

/** iOS's `inactive` state, under a system prompt or Control Centre, counts as foreground: the app still runs. */
function isInForeground(): boolean {
  return AppState.currentState !== 'background';
}

export const appLifecycle: AppLifecycle = {
  isInForeground,

  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active' || state === 'background') listener(state === 'active');
    });
    return () => subscription.remove();
  },
};
