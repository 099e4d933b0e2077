import { createStore } from 'zustand';

import type { AlertAction, AlertLabels, TimerAlert, TimerAlerts } from '@domain/timers/timer-ports';

import { isPermissionDenied, openDevMenu } from './simulated-settings';

/** The app cancels an alert that is still scheduled when its timer ends, so this timeout must run before the app's. */
const DELIVERY_LEAD_MS = 50;

interface NotificationState {
  readonly deliveredAlerts: readonly TimerAlert[];
  readonly labels: AlertLabels | null;
}

/** The dev menu lists these notifications, because a desktop notification cannot have buttons. */
export const notificationStore = createStore<NotificationState>(() => ({ deliveredAlerts: [], labels: null }));

const tapListeners = new Set<(alert: TimerAlert) => void>();
const actionListeners = new Set<(alert: TimerAlert, action: AlertAction) => void>();

function dismissNotification(alertId: string): void {
  notificationStore.setState(({ deliveredAlerts }) => ({
    deliveredAlerts: deliveredAlerts.filter(({ id }) => id !== alertId),
  }));
}

export function tapNotification(alert: TimerAlert): void {
  dismissNotification(alert.id);
  tapListeners.forEach((listener) => listener(alert));
}

export function pressNotificationAction(alert: TimerAlert, action: AlertAction): void {
  dismissNotification(alert.id);
  actionListeners.forEach((listener) => listener(alert, action));
}

/** Also shows a desktop notification if the tab is hidden and the browser allows it. The dev menu sets the status. */
export function createBrowserTimerAlerts(): TimerAlerts {
  const timeoutsById = new Map<string, number>();

  function deliverAlert(alert: TimerAlert): void {
    timeoutsById.delete(alert.id);
    if (isPermissionDenied('notifications')) return;
    dismissNotification(alert.id);
    notificationStore.setState(({ deliveredAlerts }) => ({ deliveredAlerts: [...deliveredAlerts, alert] }));
    if (!document.hidden || Notification.permission !== 'granted') return;
    new Notification(alert.title, { body: alert.body }).onclick = () => {
      window.focus();
      tapNotification(alert);
    };
  }

  return {
    setLabels: (labels) => notificationStore.setState({ labels }),

    async scheduleAlert(alert) {
      window.clearTimeout(timeoutsById.get(alert.id));
      timeoutsById.set(alert.id, window.setTimeout(deliverAlert, alert.endsAt - Date.now() - DELIVERY_LEAD_MS, alert));
      return alert.id;
    },

    async cancelAlert(notificationId) {
      window.clearTimeout(timeoutsById.get(notificationId));
      timeoutsById.delete(notificationId);
      dismissNotification(notificationId);
    },

    listScheduledAlertIds: async () => [...timeoutsById.keys()],

    async getPermissionStatus() {
      if (isPermissionDenied('notifications')) return 'denied';
      return isPermissionDenied('exactAlarms') ? 'inexact' : 'granted';
    },

    requestPermission: async () => undefined,

    requestExactAlarmPermission: openDevMenu,

    subscribeToTaps(listener) {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },

    subscribeToActions(listener) {
      actionListeners.add(listener);
      return () => actionListeners.delete(listener);
    },
  };
}
