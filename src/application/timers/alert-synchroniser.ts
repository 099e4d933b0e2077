import { Mutex } from 'async-mutex';
import isEqual from 'lodash/isEqual';

import type { ErrorReporter } from '@application/errors/error-store';
import type { Clock } from '@domain/device/clock';
import type { TimerAlert, TimerAlerts } from '@domain/timers/timer-ports';

/**
 * Keeps one notification for each listed alert. Synchronisations run one at a time and no caller waits for them,
 * so a change during a slow system call is corrected by the synchronisation that the change enqueues.
 */
interface AlertSynchroniser {
  /**
   * Registers the notifications of an earlier launch, so that they can be cancelled or dismissed. Until then a
   * synchronisation does nothing, because it would cancel them.
   */
  readonly registerStoredAlerts: (alerts: readonly TimerAlert[]) => void;
  readonly synchroniseAlerts: () => void;
  /** Also schedules unchanged alerts again, because a permission applies only to alerts scheduled after its grant. */
  readonly rescheduleAlerts: () => void;
  readonly hasSchedulingFailed: (alertId: string) => boolean;
}

export interface AlertSynchroniserDependencies {
  readonly timerAlerts: TimerAlerts;
  readonly clock: Clock;
  readonly reportError: ErrorReporter;
}

interface Callbacks {
  /** Returns the alerts that are to be scheduled or, once due, to stay delivered. */
  readonly listAlerts: () => readonly TimerAlert[];
  readonly isTimerFinished: (alertId: string) => boolean;
  /** Returns whether the app rings in place of `alert`. */
  readonly ringForTimer: (alert: TimerAlert) => boolean;
  readonly onNotificationIdChange: (alertId: string, notificationId: string | null) => void;
  readonly onSynchronised: () => void;
}

export function createAlertSynchroniser(
  { timerAlerts, clock, reportError }: AlertSynchroniserDependencies,
  { listAlerts, isTimerFinished, ringForTimer, onNotificationIdChange, onSynchronised }: Callbacks,
): AlertSynchroniser {
  const mutex = new Mutex();
  const registeredAlertsById = new Map<string, TimerAlert>();
  const failedAlertIds = new Set<string>();
  let hasStoredAlerts = false;

  /** Cancels or dismisses the notification of each alert that has moved or is no longer listed. */
  async function cancelObsoleteAlerts(alerts: readonly TimerAlert[]): Promise<void> {
    for (const { id, endsAt } of [...registeredAlertsById.values()]) {
      if (alerts.some((alert) => alert.id === id && alert.endsAt === endsAt)) continue;
      // After a failure the alert is not registered, so cancelRedundantAlerts tries again.
      await timerAlerts.cancelAlert(id).catch(reportError);
      registeredAlertsById.delete(id);
      onNotificationIdChange(id, null);
    }
  }

  async function scheduleAlert(alert: TimerAlert): Promise<void> {
    try {
      const notificationId = await timerAlerts.scheduleAlert(alert);
      registeredAlertsById.set(alert.id, alert);
      failedAlertIds.delete(alert.id);
      onNotificationIdChange(alert.id, notificationId);
    } catch {
      failedAlertIds.add(alert.id);
    }
  }

  async function scheduleAlerts(alerts: readonly TimerAlert[], includesUnchanged: boolean): Promise<void> {
    for (const alert of alerts) {
      // Android drops a date in the past, and iOS rejects it.
      if (isTimerFinished(alert.id) || alert.endsAt <= clock.getNow()) continue;
      if (includesUnchanged || !isEqual(alert, registeredAlertsById.get(alert.id))) await scheduleAlert(alert);
    }
  }

  /**
   * Cancels each scheduled alert that is not registered, because the process ended between a database write and the
   * system call. Also cancels one that is late for its finished timer if the app rings instead, so that it rings once.
   */
  async function cancelRedundantAlerts(): Promise<void> {
    for (const alertId of await timerAlerts.listScheduledAlertIds()) {
      const alert = registeredAlertsById.get(alertId);
      if (alert === undefined || (isTimerFinished(alertId) && ringForTimer(alert)))
        await timerAlerts.cancelAlert(alertId);
    }
  }

  function enqueueSynchronisation({ includesUnchanged }: { readonly includesUnchanged: boolean }): void {
    if (!hasStoredAlerts) return;
    mutex
      .runExclusive(async () => {
        const alerts = listAlerts();
        await cancelObsoleteAlerts(alerts);
        await scheduleAlerts(alerts, includesUnchanged);
        await cancelRedundantAlerts();
      })
      .finally(onSynchronised)
      .catch(reportError);
  }

  return {
    registerStoredAlerts(alerts) {
      for (const alert of alerts) registeredAlertsById.set(alert.id, alert);
      hasStoredAlerts = true;
    },

    synchroniseAlerts: () => enqueueSynchronisation({ includesUnchanged: false }),

    rescheduleAlerts: () => enqueueSynchronisation({ includesUnchanged: true }),

    hasSchedulingFailed: (alertId) => failedAlertIds.has(alertId),
  };
}
