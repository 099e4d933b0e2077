import { setImmediate } from 'node:timers/promises';

import type { Clock } from '@domain/device/clock';
import { systemClock } from '@infrastructure/system-clock';

/** The real time, for scripts and benchmarks. Node has no `requestIdleCallback`. */
export const nodeClock: Clock = { ...systemClock, yieldToEventLoop: () => setImmediate() };
