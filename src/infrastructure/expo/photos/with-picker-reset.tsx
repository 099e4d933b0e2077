import { type ComponentType, useEffect, useState, useSyncExternalStore } from 'react';

import { appLifecycle } from '../app-lifecycle';
import type { RecoveringPhotoPicker } from './recovering-photo-picker';

/**
 * The root mounts during a pick only if Android has destroyed the activity behind the picker. That pick never settles,
 * and the native module cancels every later one until it is reset.
 */
export function withPickerReset(App: ComponentType, photoPicker: RecoveringPhotoPicker): ComponentType {
  return function PickerResetRoot() {
    const [isReloadPending, setIsReloadPending] = useState(photoPicker.hasUnsettledPick);
    const isInForeground = useSyncExternalStore(appLifecycle.subscribe, appLifecycle.isInForeground);

    useEffect(() => {
      // A reload needs a resumed activity. If it fails, everything but the photo picker still works.
      if (isReloadPending && isInForeground) photoPicker.resetPicker().catch(() => setIsReloadPending(false));
    }, [isReloadPending, isInForeground]);

    return isReloadPending ? null : <App />;
  };
}
