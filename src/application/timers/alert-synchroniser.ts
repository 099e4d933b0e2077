import { Mutex } from 'async-mutex';
import isEqual from 'lodash/isEqual';

import type { ErrorReporter } from '@application/errors/error-store';
import type { Clock } from '@domain/device/clock';
import { getEndTime, type StepTimer } from '@domain/timers/step-timer';
import type { TimerAlert, TimerAlerts } from '@domain/timers/timer-ports';

/**
 * Keeps one scheduled alert for each running timer. Passes run one at a time and no caller waits for them, so a change
 * during a slow system call is corrected by the pass that the change requests.
 */
interface AlertSynchroniser {
  /** Registers the notifications of an earlier launch, so that they can be cancelled or dismissed. */
  readonly registerStoredAlerts: (timers: readonly StepTimer[]) => void;
  readonly synchroniseAlerts: () => void;
  /** Also schedules unchanged alerts again, because a permission applies only to alerts scheduled after its grant. */
  readonly rescheduleAlerts: () => void;
  readonly hasSchedulingFailed: (timerId: string) => boolean;
}

export interface AlertSynchroniserDependencies {
  readonly timerAlerts: TimerAlerts;
  readonly clock: Clock;
  readonly reportError: ErrorReporter;
  readonly formatAlertText: (timer: StepTimer) => Pick<TimerAlert, 'title' | 'body'>;
}

interface Callbacks {
  readonly getTimers: () => readonly StepTimer[];
  readonly onNotificationIdChange: (timerId: string, notificationId: string | null) => void;
  readonly onPassEnd: () => void;
}

interface NotificationRecord {
  readonly notificationId: string;
  readonly alert: TimerAlert;
}

export function createAlertSynchroniser(
  { timerAlerts, clock, reportError, formatAlertText }: AlertSynchroniserDependencies,
  { getTimers, onNotificationIdChange, onPassEnd }: Callbacks,
): AlertSynchroniser {
  const mutex = new Mutex();
  const recordsByTimerId = new Map<string, NotificationRecord>();
  const failedTimerIds = new Set<string>();

  function buildAlert(timer: StepTimer): TimerAlert {
    return { timerId: timer.id, recipeId: timer.recipeId, endsAt: getEndTime(timer), ...formatAlertText(timer) };
  }

  /**
   * Cancels or dismisses the notification of each timer that is deleted, paused or extended.
   * A finished timer keeps its notification until it is dismissed, because the system may not have delivered it.
   */
  async function cancelObsoleteAlerts(timers: readonly StepTimer[]): Promise<void> {
    for (const [timerId, { notificationId, alert }] of [...recordsByTimerId]) {
      const timer = timers.find(({ id }) => id === timerId);
      if (timer !== undefined && timer.state !== 'paused' && getEndTime(timer) === alert.endsAt) continue;
      // After a failure the alert has no record, so cancelOrphanedAlerts tries again.
      await timerAlerts.cancelAlert(notificationId).catch(reportError);
      recordsByTimerId.delete(timerId);
      onNotificationIdChange(timerId, null);
    }
  }

  async function scheduleAlert(alert: TimerAlert): Promise<void> {
    try {
      const notificationId = await timerAlerts.scheduleAlert(alert);
      recordsByTimerId.set(alert.timerId, { notificationId, alert });
      failedTimerIds.delete(alert.timerId);
      onNotificationIdChange(alert.timerId, notificationId);
    } catch {
      failedTimerIds.add(alert.timerId);
    }
  }

  async function scheduleAlerts(timers: readonly StepTimer[], includesUnchanged: boolean): Promise<void> {
    for (const timer of timers) {
      // Android drops a date in the past, and iOS rejects it.
      if (timer.state !== 'running' || getEndTime(timer) <= clock.getNow()) continue;
      const alert = buildAlert(timer);
      if (includesUnchanged || !isEqual(alert, recordsByTimerId.get(timer.id)?.alert)) await scheduleAlert(alert);
    }
  }

  /** An alert is orphaned if the process ends between a database write and the system call that follows it. */
  async function cancelOrphanedAlerts(): Promise<void> {
    const recordedIds = new Set([...recordsByTimerId.values()].map(({ notificationId }) => notificationId));
    for (const notificationId of await timerAlerts.listScheduledAlertIds()) {
      if (!recordedIds.has(notificationId)) await timerAlerts.cancelAlert(notificationId);
    }
  }

  function requestPass({ includesUnchanged }: { readonly includesUnchanged: boolean }): void {
    mutex
      .runExclusive(async () => {
        const timers = getTimers();
        await cancelObsoleteAlerts(timers);
        await scheduleAlerts(timers, includesUnchanged);
        await cancelOrphanedAlerts();
      })
      .finally(onPassEnd)
      .catch(reportError);
  }

  return {
    registerStoredAlerts(timers) {
      for (const timer of timers) {
        const { id, notificationId } = timer;
        if (notificationId !== null) recordsByTimerId.set(id, { notificationId, alert: buildAlert(timer) });
      }
    },

    synchroniseAlerts: () => requestPass({ includesUnchanged: false }),

    rescheduleAlerts: () => requestPass({ includesUnchanged: true }),

    hasSchedulingFailed: (timerId) => failedTimerIds.has(timerId),
  };
}
