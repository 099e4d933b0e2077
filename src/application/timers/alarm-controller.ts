import type { ErrorReporter } from '@application/errors/error-store';
import type { Clock } from '@domain/device/clock';
import type { Alarm, TimerAlert } from '@domain/timers/timer-ports';

const MAX_RINGING_MS = 60_000;

/**
 * Rings one alarm while any timer is ringing. It reads no time, so a change of the phone's clock can neither silence
 * nor prolong it.
 */
interface AlarmController {
  /** Rings for `MAX_RINGING_MS`, unless the timer is ringing already. Returns false, and is silent, while disabled. */
  readonly ringForTimer: (alert: TimerAlert) => boolean;
  /** Stops ringing for every timer that is not in `timerIds`. */
  readonly retainTimers: (timerIds: readonly string[]) => void;
  /** The controller starts disabled. Disabling it stops ringing for every timer. */
  readonly setEnabled: (isEnabled: boolean) => void;
}

export interface AlarmControllerDependencies {
  readonly alarm: Alarm;
  readonly clock: Clock;
  readonly reportError: ErrorReporter;
}

interface RingingTimer {
  readonly alert: TimerAlert;
  readonly cancelTimeout: () => void;
}

export function createAlarmController({ alarm, clock, reportError }: AlarmControllerDependencies): AlarmController {
  let isEnabled = false;
  /** The alarm names the last one. */
  let ringingTimers: readonly RingingTimer[] = [];

  function setRingingTimers(timers: readonly RingingTimer[]): void {
    const previousTimers = ringingTimers;
    ringingTimers = timers;
    for (const timer of previousTimers) if (!timers.includes(timer)) timer.cancelTimeout();

    const latestTimer = timers.at(-1);
    if (latestTimer === previousTimers.at(-1)) return;
    if (previousTimers.length > 0) alarm.stopRinging();
    if (latestTimer !== undefined) alarm.startRinging(latestTimer.alert).catch(reportError);
  }

  return {
    ringForTimer(alert) {
      if (isEnabled && ringingTimers.every((timer) => timer.alert.id !== alert.id)) {
        const stopRinging = (): void => setRingingTimers(ringingTimers.filter((timer) => timer.alert !== alert));
        setRingingTimers([...ringingTimers, { alert, cancelTimeout: clock.startTimeout(stopRinging, MAX_RINGING_MS) }]);
      }
      return isEnabled;
    },

    retainTimers: (timerIds) => setRingingTimers(ringingTimers.filter(({ alert }) => timerIds.includes(alert.id))),

    setEnabled(value) {
      isEnabled = value;
      alarm.setEnabled?.(value);
      if (!isEnabled) setRingingTimers([]);
    },
  };
}
