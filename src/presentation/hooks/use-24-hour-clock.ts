import { useStore } from 'zustand';

import { useServices } from './use-services';

/** Returns the phone's setting, which `timelineStore` reads again on each return to the foreground. */
export function use24HourClock(): boolean {
  return useStore(useServices().timelineStore, (state) => state.uses24HourClock);
}
