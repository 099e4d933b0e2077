import { useEffect, useEffectEvent } from 'react';

/** Calls `onTimeout` once `value` has stayed the same for `delayMs`. No timeout runs while `value` is null or false. */
export function useTimeout(value: object | boolean | null, delayMs: number, onTimeout: () => void): void {
  const handleTimeout = useEffectEvent(onTimeout);
  useEffect(() => {
    if (value === null || value === false) return undefined;
    const timeout = setTimeout(() => handleTimeout(), delayMs);
    return () => clearTimeout(timeout);
  }, [value, delayMs]);
}
