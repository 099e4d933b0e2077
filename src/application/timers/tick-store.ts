import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Clock } from '@domain/device/clock';
import type { AppLifecycle } from '@domain/device/system-services';
import { MILLISECONDS_PER_SECOND } from '@domain/measures/time-units';
import { getEndTime, type StepTimer } from '@domain/timers/step-timer';

import type { TimerStore } from './timer-store';

export interface TickState {
  /** Milliseconds since the Unix epoch. */
  readonly now: number;
}

export type TickStore = StoreApi<TickState>;

interface Dependencies {
  readonly timerStore: TimerStore;
  readonly clock: Clock;
  readonly appLifecycle: AppLifecycle;
}

/** Returns the delay until a whole number of seconds separates the time from the end of `timer`. */
function getTickDelay(timer: StepTimer, now: number): number {
  const remainderMs = (getEndTime(timer) - now) % MILLISECONDS_PER_SECOND;
  return remainderMs > 0 ? remainderMs : remainderMs + MILLISECONDS_PER_SECOND;
}

/**
 * Creates the tick that all countdown texts share. It is separate from the timer store, so that nothing else renders
 * each second. It runs only in the foreground, and only while a timer is running or finished.
 */
export function createTickStore({ timerStore, clock, appLifecycle }: Dependencies): TickStore {
  const store = createStore<TickState>(() => ({ now: clock.getNow() }));
  let cancelTimeout: (() => void) | undefined;

  function updateNow(): void {
    const now = clock.getNow();
    const { timers } = timerStore.getState();
    // Ticks align with the next timer to end, so that its countdown reaches zero as it rings.
    const referenceTimer =
      timers.find(({ state }) => state === 'running') ?? timers.find(({ state }) => state === 'finished');
    cancelTimeout?.();
    if (referenceTimer !== undefined && appLifecycle.isInForeground()) {
      cancelTimeout = clock.startTimeout(updateNow, getTickDelay(referenceTimer, now));
    }
    store.setState({ now });
  }

  timerStore.subscribe(({ timers }, { timers: previousTimers }) => {
    if (timers !== previousTimers) updateNow();
  });
  appLifecycle.subscribe(updateNow);
  updateNow();
  return store;
}
