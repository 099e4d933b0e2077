import { reloadAppAsync } from 'expo';

import type { Clock } from '@domain/device/clock';

/** After this time an open picker covers the app, so no press can cause a second call. */
export const PRESENTATION_TIMEOUT_MS = 5000;

type PickerOpener<Result> = () => Promise<Result | null>;

/**
 * Returns `openPicker` for a native module that refuses a call while another is pending. Such a call resolves as null.
 * After `PRESENTATION_TIMEOUT_MS` it proves that the system has dropped the picker, so a reload replaces the module.
 */
export function guardPicker<Result>(
  clock: Pick<Clock, 'getNow'>,
  openPicker: PickerOpener<Result>,
): PickerOpener<Result> {
  let pendingSince: number | null = null;

  return async () => {
    if (pendingSince !== null) {
      if (clock.getNow() - pendingSince >= PRESENTATION_TIMEOUT_MS) await reloadAppAsync();
      return null;
    }
    pendingSince = clock.getNow();
    return openPicker().finally(() => (pendingSince = null));
  };
}
