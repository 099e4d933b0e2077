import type { Clock } from '@domain/device/clock';

export const systemClock: Clock = {
  getNow: () => Date.now(),

  startTimeout(callback, delayMs) {
    const timeoutId = setTimeout(callback, delayMs);
    return () => clearTimeout(timeoutId);
  },
};
