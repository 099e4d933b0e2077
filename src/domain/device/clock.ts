export interface Clock {
  /** Returns the time in milliseconds since the Unix epoch. It jumps when the phone's clock is changed. */
  readonly getNow: () => number;
  /** Calls `callback` once after `delayMs`, and returns a function that cancels it. It waits in the background. */
  readonly startTimeout: (callback: () => void, delayMs: number) => () => void;
  /** Resolves after pending input and rendering have been handled. It also resolves in the background. */
  readonly yieldToEventLoop: () => Promise<void>;
}

export function getTimestamp(clock: Clock): string {
  return new Date(clock.getNow()).toISOString();
}
