import { createStore, type StoreApi } from 'zustand/vanilla';

/** Reports a failure that no caller awaits, so that the user still sees it. */
export type ErrorReporter = (error: unknown) => void;

export interface ErrorState {
  /** A new object for each report, so that a repeated error is shown again. */
  readonly lastReport: { readonly error: unknown } | null;
  readonly reportError: ErrorReporter;
}

export type ErrorStore = StoreApi<ErrorState>;

export function createErrorStore(): ErrorStore {
  return createStore<ErrorState>((set) => ({
    lastReport: null,
    reportError: (error) => set({ lastReport: { error } }),
  }));
}
