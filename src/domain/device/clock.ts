export interface Clock {
  /** Returns the time in milliseconds since the Unix epoch. */
  readonly getNow: () => number;
  /** Calls `callback` once after `delayMs`, and returns a function that cancels the call. */
  readonly startTimeout: (callback: () => void, delayMs: number) => () => void;
}

export function getTimestamp(clock: Clock): string {
  return new Date(clock.getNow()).toISOString();
}
