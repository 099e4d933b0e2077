import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { ALERT_ACTIONS } from '@domain/timers/timer-ports';

import { notificationStore, pressNotificationAction, tapNotification } from '../stand-ins/browser-timer-alerts';
import { devMenuStore } from '../stand-ins/simulated-settings';

/** Lists the delivered notifications with their buttons, as the phone's notification centre would. */
export function NotificationList(): ReactNode {
  const { deliveredAlerts, labels } = useStore(notificationStore);

  return deliveredAlerts.map((alert) => (
    <fieldset key={alert.id} aria-label="Notification" onClick={() => devMenuStore.setState({ isOpen: false })}>
      <button onClick={() => tapNotification(alert)}>
        <strong>{alert.title}</strong> {alert.body}
      </button>
      {alert.kind === 'timer' &&
        ALERT_ACTIONS.map((action) => (
          <button key={action} onClick={() => pressNotificationAction(alert, action)}>
            {labels?.[action]}
          </button>
        ))}
    </fieldset>
  ));
}
