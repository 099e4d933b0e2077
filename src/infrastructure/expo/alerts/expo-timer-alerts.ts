import * as Notifications from 'expo-notifications';

import {
  ALERT_ACTIONS,
  type AlertLabels,
  type AlertPermissionStatus,
  type TimerAlert,
  type TimerAlerts,
} from '@domain/timers/timer-ports';

import { ignoreFailure } from '../ignore-failure';
import {
  buildNotificationContent,
  CHANNEL_ID,
  createCategory,
  createChannel,
  findChannel,
  readAlertReference,
} from './timer-channel';

/** Creates no channel, so that the system settings list none before the first timer. */
async function renameChannel(labels: AlertLabels): Promise<void> {
  const channel = await findChannel();
  if (channel !== null && channel.description !== labels.channelDescription) await createChannel(labels);
}

async function scheduleAlert(alert: TimerAlert, labels: AlertLabels): Promise<string> {
  await createChannel(labels);
  // Without its buttons the notification still rings.
  ignoreFailure(createCategory(labels));
  return Notifications.scheduleNotificationAsync({
    identifier: alert.id,
    content: buildNotificationContent(alert),
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      // iOS truncates the date to seconds, which would ring early.
      date: Math.ceil(alert.endsAt / 1000) * 1000,
      channelId: CHANNEL_ID,
      delivery: 'alarmClock',
    },
  });
}

async function getPermissionStatus(): Promise<AlertPermissionStatus> {
  const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
  // On Android 13 and later, `status` is `denied` even before the first prompt.
  if (!granted && canAskAgain) return 'undetermined';
  if (status !== Notifications.PermissionStatus.GRANTED) return 'denied';
  // The user can block the channel while the app's notifications remain allowed.
  if ((await findChannel())?.importance === Notifications.AndroidImportance.NONE) return 'denied';
  return (await Notifications.getExactAlarmPermissionsAsync()).granted ? 'granted' : 'inexact';
}

/** Calls `listener` for each response to one of `actionIds`, including one that started the app. */
function subscribeToResponses<ActionId extends string>(
  actionIds: readonly ActionId[],
  listener: (notification: Notifications.Notification, actionId: ActionId) => void,
): () => void {
  function handleResponse({ notification, actionIdentifier }: Notifications.NotificationResponse): void {
    const actionId = actionIds.find((id) => id === actionIdentifier);
    if (actionId === undefined) return;
    // The module keeps the last response, and would report it to the next subscriber too.
    Notifications.clearLastNotificationResponse();
    listener(notification, actionId);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscription.remove();
}

/** `createChannelAlarm` decides what is presented in the foreground. */
export function createExpoTimerAlerts(): TimerAlerts {
  let currentLabels: AlertLabels | undefined;

  function getLabels(): AlertLabels {
    if (currentLabels === undefined) throw new Error('setLabels has not been called');
    return currentLabels;
  }

  return {
    setLabels(labels) {
      currentLabels = labels;
      ignoreFailure(renameChannel(labels));
    },

    scheduleAlert: async (alert) => scheduleAlert(alert, getLabels()),

    async cancelAlert(notificationId) {
      await Notifications.cancelScheduledNotificationAsync(notificationId);
      await Notifications.dismissNotificationAsync(notificationId);
    },

    async listScheduledAlertIds() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map(({ identifier }) => identifier);
    },

    getPermissionStatus,

    async requestPermission() {
      await createChannel(getLabels());
      if ((await getPermissionStatus()) !== 'undetermined') return;
      await Notifications.requestPermissionsAsync({ android: {}, ios: { allowAlert: true, allowSound: true } });
    },

    async requestExactAlarmPermission() {
      await Notifications.requestExactAlarmPermissionsAsync();
    },

    subscribeToTaps: (listener) =>
      subscribeToResponses([Notifications.DEFAULT_ACTION_IDENTIFIER], (notification) =>
        listener(readAlertReference(notification)),
      ),

    subscribeToActions: (listener) =>
      subscribeToResponses(ALERT_ACTIONS, (notification, action) => {
        // Android keeps a notification, and plays its sound, after a press on one of its buttons.
        ignoreFailure(Notifications.dismissNotificationAsync(notification.request.identifier));
        listener(readAlertReference(notification), action);
      }),
  };
}
