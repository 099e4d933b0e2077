import type { ErrorReporter } from '@application/errors/error-store';
import type { Clock } from '@domain/device/clock';
import type { AppLifecycle } from '@domain/device/system-services';
import { getEndTime, type StepTimer } from '@domain/timers/step-timer';
import type { Alarm } from '@domain/timers/timer-ports';

const MAX_RINGING_MS = 60_000;

/**
 * Rings for each timer that ends in the foreground, until it is dismissed or extended, `MAX_RINGING_MS` passes or the
 * app leaves the foreground. A timer that ends in the background is announced by its notification only.
 */
interface AlarmController {
  /** Starts or stops the alarm to match the current timers. */
  readonly updateAlarm: () => void;
}

export interface AlarmControllerDependencies {
  readonly alarm: Alarm;
  readonly appLifecycle: AppLifecycle;
  readonly clock: Clock;
  readonly reportError: ErrorReporter;
}

export function createAlarmController(
  { alarm, appLifecycle, clock, reportError }: AlarmControllerDependencies,
  getTimers: () => readonly StepTimer[],
): AlarmController {
  /** `Infinity` while the app is in the background. */
  let foregroundStartTime = appLifecycle.isInForeground() ? clock.getNow() : Infinity;
  let isRinging = false;
  let cancelStopTimeout: (() => void) | null = null;

  function updateAlarm(): void {
    const endTimes = getTimers()
      .filter((timer) => timer.state === 'finished' && getEndTime(timer) > foregroundStartTime)
      .map(getEndTime);
    const remainingMs = Math.max(...endTimes) + MAX_RINGING_MS - clock.getNow();
    const wasRinging = isRinging;
    isRinging = remainingMs > 0;

    cancelStopTimeout?.();
    cancelStopTimeout = isRinging ? clock.startTimeout(updateAlarm, remainingMs) : null;
    if (isRinging && !wasRinging) alarm.startRinging().catch(reportError);
    if (!isRinging && wasRinging) alarm.stopRinging();
  }

  appLifecycle.subscribe((isInForeground) => {
    // iOS reports the foreground again after Control Centre closes, without a report of the background before it.
    foregroundStartTime = isInForeground ? Math.min(foregroundStartTime, clock.getNow()) : Infinity;
    updateAlarm();
  });
  return { updateAlarm };
}
