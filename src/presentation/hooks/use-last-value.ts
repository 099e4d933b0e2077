import { useState } from 'react';

/**
 * Returns `value`, or its last value that was not null. It keeps the content of a screen that is leaving, because
 * clearing a screen in transition crashes Android.
 */
export function useLastValue<Value>(value: Value | null): Value | null {
  const [lastValue, setLastValue] = useState(value);
  if (value !== null && value !== lastValue) setLastValue(value);
  return lastValue;
}
