import type { Clock } from '@domain/device/clock';

/** Keeps continuous rendering from starving the work that yields. */
const IDLE_TIMEOUT_MS = 16;

export const systemClock: Clock = {
  getNow: () => Date.now(),

  startTimeout(callback, delayMs) {
    const timeoutId = setTimeout(callback, delayMs);
    return () => clearTimeout(timeoutId);
  },

  // Android pauses `setTimeout` with the activity, and React Native's `setImmediate` is a microtask. An idle callback
  // is a task of the runtime scheduler, which runs events and rendering first and does not pause.
  yieldToEventLoop: () => new Promise((resolve) => requestIdleCallback(() => resolve(), { timeout: IDLE_TIMEOUT_MS })),
};
