import { reloadAppAsync } from 'expo';
import { type ComponentType, useEffect, useState, useSyncExternalStore } from 'react';

import { appLifecycle } from '../app-lifecycle';
import type { RecoveringPhotoPicker } from './recovering-photo-picker';

/**
 * The root mounts during a pick only if Android has destroyed the activity behind the picker. That pick never settles,
 * and the native module cancels every later one. A reload replaces the module, and the launch recovers the photo.
 */
export function withPickerReset(App: ComponentType, photoPicker: RecoveringPhotoPicker): ComponentType {
  return function PickerResetRoot() {
    const [isReloadPending, setIsReloadPending] = useState(photoPicker.hasUnsettledPick);
    const isInForeground = useSyncExternalStore(appLifecycle.subscribe, appLifecycle.isInForeground);

    useEffect(() => {
      // A reload needs a resumed activity. If it fails, everything but the photo picker still works.
      if (isReloadPending && isInForeground) reloadAppAsync().catch(() => setIsReloadPending(false));
    }, [isReloadPending, isInForeground]);

    return isReloadPending ? null : <App />;
  };
}
