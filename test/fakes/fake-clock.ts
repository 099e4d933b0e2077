import { setImmediate } from 'node:timers/promises';

import type { Clock } from '@domain/device/clock';

export interface FakeClock extends Clock {
  /** Moves the time forward, and calls each timeout that falls due at its own time. */
  readonly advanceTime: (durationMs: number) => void;
  /** Moves the time forward without calling timeouts, as for a suspended app. */
  readonly skipTime: (durationMs: number) => void;
  /** Changes the phone's clock by `offsetMs`. No time passes, so each timeout keeps its remaining delay. */
  readonly shiftWallClock: (offsetMs: number) => void;
  readonly getTimeoutCount: () => number;
}

export function createFakeClock(startTime = Date.parse('2027-01-07T12:00:00.000Z')): FakeClock {
  let now = startTime;
  const timeouts = new Set<{ dueAt: number; callback: () => void }>();

  const findNextTimeout = (endTime: number) =>
    [...timeouts].filter(({ dueAt }) => dueAt <= endTime).sort((first, second) => first.dueAt - second.dueAt)[0];

  return {
    getNow: () => now,

    startTimeout(callback, delayMs) {
      const timeout = { dueAt: now + delayMs, callback };
      timeouts.add(timeout);
      return () => timeouts.delete(timeout);
    },

    yieldToEventLoop: () => setImmediate(),

    advanceTime(durationMs) {
      const endTime = now + durationMs;
      for (let timeout = findNextTimeout(endTime); timeout !== undefined; timeout = findNextTimeout(endTime)) {
        timeouts.delete(timeout);
        now = Math.max(now, timeout.dueAt);
        timeout.callback();
      }
      now = endTime;
    },

    skipTime(durationMs) {
      now += durationMs;
    },

    shiftWallClock(offsetMs) {
      now += offsetMs;
      for (const timeout of timeouts) timeout.dueAt += offsetMs;
    },

    getTimeoutCount: () => timeouts.size,
  };
}
