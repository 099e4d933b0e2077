import { createStore, type StoreApi } from 'zustand';

import type { FieldAddress } from './field-order';

/** The editor's state that is no part of the form, and so of no draft. */
interface ViewState {
  /** The field that last had the focus. It stays set after a blur, so that a tap on a suggestion does not hide it. */
  readonly activeField: FieldAddress | null;
  /** The field that is to take the focus as soon as it is mounted. */
  readonly requestedField: FieldAddress | null;
  /** The rows whose name is being typed for the first time. Only such a name is read as a whole line. */
  readonly newRowIds: readonly string[];
  /** The photo that is open above the fields. */
  readonly pinnedPhotoId: string | null;
  /** No count, because iOS never settles the call of a picker that it drops, and the next pick must clear this. */
  readonly isPickerOpen: boolean;
  /** The number of picks whose images are being converted. */
  readonly pendingPickCount: number;
}

export type ViewStore = StoreApi<ViewState>;

export function createViewStore(): ViewStore {
  return createStore<ViewState>(() => ({
    activeField: null,
    requestedField: null,
    newRowIds: [],
    pinnedPhotoId: null,
    isPickerOpen: false,
    pendingPickCount: 0,
  }));
}
