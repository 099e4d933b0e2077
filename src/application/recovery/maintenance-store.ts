import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Maintenance } from '@domain/recovery/maintenance';

/** Exists before the other stores, because they wait for the database. */
export type MaintenanceStore = StoreApi<{ readonly maintenance: Maintenance | null }>;

export function createMaintenanceStore(): MaintenanceStore {
  return createStore<{ readonly maintenance: Maintenance | null }>(() => ({ maintenance: null }));
}
