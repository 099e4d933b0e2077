import type { TimerAlert, TimerAlerts } from '@domain/timers/timer-ports';

import { isPermissionDenied, openDevMenu } from './simulated-settings';

/** Shows a desktop notification if the tab is hidden and the browser allows it. The dev menu sets the status. */
export function createBrowserTimerAlerts(): TimerAlerts {
  const timeoutsById = new Map<string, number>();
  const tapListeners = new Set<(recipeId: string) => void>();

  function deliverAlert({ timerId, recipeId, title, body }: TimerAlert): void {
    timeoutsById.delete(timerId);
    if (!document.hidden || isPermissionDenied('notifications') || Notification.permission !== 'granted') return;
    new Notification(title, { body }).onclick = () => {
      window.focus();
      tapListeners.forEach((listener) => listener(recipeId));
    };
  }

  return {
    async scheduleAlert(alert) {
      window.clearTimeout(timeoutsById.get(alert.timerId));
      timeoutsById.set(alert.timerId, window.setTimeout(deliverAlert, alert.endsAt - Date.now(), alert));
      return alert.timerId;
    },

    async cancelAlert(notificationId) {
      window.clearTimeout(timeoutsById.get(notificationId));
      timeoutsById.delete(notificationId);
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
  };
}
