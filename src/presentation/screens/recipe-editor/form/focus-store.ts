import { createStore, type StoreApi } from 'zustand';

import type { FieldAddress } from './field-order';

interface FocusState {
  /** The field that last had the focus. It stays set after a blur, so that a tap on a suggestion does not hide it. */
  readonly activeField: FieldAddress | null;
  /** The field that is to take the focus as soon as it is mounted. */
  readonly requestedField: FieldAddress | null;
}

export type FocusStore = StoreApi<FocusState>;

export function createFocusStore(): FocusStore {
  return createStore<FocusState>(() => ({ activeField: null, requestedField: null }));
}
