import type { Clock } from '@domain/device/clock';
import type { DeviceLocale } from '@domain/device/device-locale';
import type { AppLifecycle } from '@domain/device/system-services';
import { type PlainDate, getLocalDate, getNextMidnight } from '@domain/planning/plain-date';

export interface PlanCalendar extends Pick<DeviceLocale, 'getFirstWeekday'> {
  readonly getToday: () => PlainDate;
  /** Calls `listener` when the date or the first weekday may have changed, and returns a function that unsubscribes. */
  readonly subscribe: (listener: () => void) => () => void;
}

interface Dependencies {
  readonly clock: Clock;
  readonly deviceLocale: Pick<DeviceLocale, 'getFirstWeekday'>;
  readonly appLifecycle: AppLifecycle;
}

export function createPlanCalendar({ clock, deviceLocale, appLifecycle }: Dependencies): PlanCalendar {
  return {
    getToday: () => getLocalDate(clock.getNow()),

    getFirstWeekday: deviceLocale.getFirstWeekday,

    subscribe(listener) {
      function startMidnightTimeout(): () => void {
        const now = clock.getNow();
        return clock.startTimeout(notifyListener, getNextMidnight(now) - now);
      }

      function notifyListener(): void {
        cancelTimeout();
        cancelTimeout = startMidnightTimeout();
        listener();
      }

      let cancelTimeout = startMidnightTimeout();
      // Timeouts wait in the background, where the clock, the time zone and the locale can also change.
      const unsubscribeFromLifecycle = appLifecycle.subscribe(notifyListener);
      return () => {
        cancelTimeout();
        unsubscribeFromLifecycle();
      };
    },
  };
}
