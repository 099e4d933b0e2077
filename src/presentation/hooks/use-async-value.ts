import { useEffect, useReducer, useState } from 'react';

export type AsyncValue<Value> =
  | { readonly status: 'loading' }
  | { readonly status: 'ready'; readonly value: Value }
  | { readonly status: 'failed'; readonly error: unknown };

/**
 * Calls `loadValue` on mount, when its identity changes and when the returned function is called.
 * The previous result stays until the next one arrives. `signal` is aborted when a call's result is no longer needed.
 */
export function useAsyncValue<Value>(
  loadValue: (signal: AbortSignal) => Promise<Value>,
): [AsyncValue<Value>, () => void] {
  const [result, setResult] = useState<AsyncValue<Value>>({ status: 'loading' });
  const [reloadCount, reloadValue] = useReducer((count: number) => count + 1, 0);

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    loadValue(signal).then(
      (value) => !signal.aborted && setResult({ status: 'ready', value }),
      (error: unknown) => !signal.aborted && setResult({ status: 'failed', error }),
    );
    return () => controller.abort();
  }, [loadValue, reloadCount]);

  return [result, reloadValue];
}
