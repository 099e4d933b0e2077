import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { AlertPermissionStatus, TimerAlert, TimerAlerts } from '@domain/timers/timer-ports';

import { appLifecycle } from './app-lifecycle';

/** Android never changes the sound or importance of an existing channel, so new values need a new id. */
const CHANNEL_ID = 'timers-v1';

/** app.config.ts bundles this file. */
const SOUND_FILE_NAME = 'timer_done.wav';

const CHANNEL: Notifications.NotificationChannelInput = {
  name: 'Timers',
  description: 'Rings when a step timer ends.',
  importance: Notifications.AndroidImportance.MAX,
  sound: SOUND_FILE_NAME,
  audioAttributes: {
    usage: Notifications.AndroidAudioUsage.ALARM,
    contentType: Notifications.AndroidAudioContentType.SONIFICATION,
  },
  enableVibrate: true,
  vibrationPattern: [0, 700, 1300, 700, 1300, 700],
};

async function createChannel(): Promise<void> {
  if (Platform.OS === 'android') await Notifications.setNotificationChannelAsync(CHANNEL_ID, CHANNEL);
}

/** The user can block the channel while the app's notifications remain allowed. */
async function isChannelBlocked(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

async function scheduleAlert({ timerId, recipeId, endsAt, title, body }: TimerAlert): Promise<string> {
  await createChannel();
  return Notifications.scheduleNotificationAsync({
    identifier: timerId,
    content: {
      title,
      body,
      data: { recipeId },
      sound: SOUND_FILE_NAME,
      interruptionLevel: 'timeSensitive',
      // Android 7 has no channels.
      priority: Notifications.AndroidNotificationPriority.MAX,
    },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      // iOS truncates the date to seconds, which would ring early.
      date: Math.ceil(endsAt / 1000) * 1000,
      channelId: CHANNEL_ID,
      delivery: 'alarmClock',
    },
  });
}

async function getPermissionStatus(): Promise<AlertPermissionStatus> {
  const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
  // On Android 13 and later, `status` is `denied` even before the first prompt.
  if (!granted && canAskAgain) return 'undetermined';
  if (status !== Notifications.PermissionStatus.GRANTED || (await isChannelBlocked())) return 'denied';
  return (await Notifications.getExactAlarmPermissionsAsync()).granted ? 'granted' : 'inexact';
}

function subscribeToTaps(listener: (recipeId: string) => void): () => void {
  function handleResponse(response: Notifications.NotificationResponse): void {
    // The module keeps the last response, and would report it to the next subscriber too.
    Notifications.clearLastNotificationResponse();
    const recipeId = response.notification.request.content.data?.recipeId;
    if (typeof recipeId === 'string') listener(recipeId);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscription.remove();
}

/**
 * In the foreground the app shows "Done" and plays its own sound. Android also calls this handler shortly after the
 * activity pauses, when the app no longer rings.
 */
async function handleNotification(): Promise<Notifications.NotificationBehavior> {
  const isPresented = !appLifecycle.isInForeground();
  return {
    shouldShowBanner: isPresented,
    shouldShowList: isPresented,
    shouldPlaySound: isPresented,
    shouldSetBadge: false,
  };
}

export function createExpoTimerAlerts(): TimerAlerts {
  Notifications.setNotificationHandler({ handleNotification });

  return {
    scheduleAlert,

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
      await createChannel();
      if ((await getPermissionStatus()) !== 'undetermined') return;
      await Notifications.requestPermissionsAsync({ android: {}, ios: { allowAlert: true, allowSound: true } });
    },

    async requestExactAlarmPermission() {
      await Notifications.requestExactAlarmPermissionsAsync();
    },

    subscribeToTaps,
  };
}
