import { useEffect, useReducer, useState } from 'react';

export type AsyncValue<Value> =
  | { readonly status: 'loading' }
  | { readonly status: 'ready'; readonly value: Value }
  | { readonly status: 'failed'; readonly error: unknown };

/**
 * Calls `loadValue` on mount, when its identity changes and when the returned function is called.
 * The previous result stays until the next one arrives.
 */
export function useAsyncValue<Value>(loadValue: () => Promise<Value>): [AsyncValue<Value>, () => void] {
  const [result, setResult] = useState<AsyncValue<Value>>({ status: 'loading' });
  const [reloadCount, reloadValue] = useReducer((count: number) => count + 1, 0);

  useEffect(() => {
    let isCurrent = true;
    loadValue().then(
      (value) => isCurrent && setResult({ status: 'ready', value }),
      (error: unknown) => isCurrent && setResult({ status: 'failed', error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [loadValue, reloadCount]);

  return [result, reloadValue];
}
