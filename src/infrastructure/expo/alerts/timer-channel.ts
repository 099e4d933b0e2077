import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import {
  ALERT_ACTIONS,
  type AlertAction,
  type AlertLabels,
  type AlertReference,
  type TimerAlert,
} from '@domain/timers/timer-ports';

/** Android never changes the sound or importance of an existing channel, so new values need a new id. */
export const CHANNEL_ID = 'timers-v1';

const CATEGORY_ID = 'timer';

/** app.config.ts bundles this file. */
const SOUND_FILE_NAME = 'timer_done.wav';

export const SOUND_DURATION_MS = 20_000;

const CHANNEL: Omit<Notifications.NotificationChannelInput, 'name'> = {
  importance: Notifications.AndroidImportance.MAX,
  sound: SOUND_FILE_NAME,
  audioAttributes: {
    usage: Notifications.AndroidAudioUsage.ALARM,
    contentType: Notifications.AndroidAudioContentType.SONIFICATION,
  },
  enableVibrate: true,
  vibrationPattern: [0, 700, 1300, 700, 1300, 700],
};

/** Renames the channel if it exists. */
export async function createChannel({
  channelName: name,
  channelDescription: description,
}: AlertLabels): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, { ...CHANNEL, name, description });
}

/**
 * A button that does not open the app may reach no listener once the process has ended. Only Stop on iOS can do
 * without one: iOS silences and removes the notification itself, whereas Android leaves it ringing.
 */
function needsOpenApp(action: AlertAction): boolean {
  return action !== 'stop' || Platform.OS !== 'ios';
}

/** Creates or replaces the buttons. Both systems read them when they present a notification. */
export async function createCategory(labels: AlertLabels): Promise<void> {
  const actions = ALERT_ACTIONS.map((identifier) => ({
    identifier,
    buttonTitle: labels[identifier],
    options: { opensAppToForeground: needsOpenApp(identifier) },
  }));
  await Notifications.setNotificationCategoryAsync(CATEGORY_ID, actions);
}

/** Returns the channel with the user's changes, or null on iOS and Android 7, which have no channels. */
export async function findChannel(): Promise<Notifications.NotificationChannel | null> {
  return Platform.OS === 'android' ? Notifications.getNotificationChannelAsync(CHANNEL_ID) : null;
}

export function buildNotificationContent(alert: TimerAlert): Notifications.NotificationContentInput {
  const { id, kind, recipeId, endsAt, title, body } = alert;
  return {
    title,
    body,
    // iOS stores `data` as a property list, which has no null.
    data: { id, kind, endsAt, ...(recipeId !== null && { recipeId }) },
    ...(kind === 'timer' && { categoryIdentifier: CATEGORY_ID }),
    sound: SOUND_FILE_NAME,
    interruptionLevel: 'timeSensitive',
    // Android 7 has no channels.
    priority: Notifications.AndroidNotificationPriority.MAX,
  };
}

/** Reads the `data` of `buildNotificationContent`. A notification of release 1.0 has only `recipeId`. */
export function readAlertReference({ request }: Notifications.Notification): AlertReference {
  const { id, kind, recipeId, endsAt } = request.content.data ?? {};
  return {
    id: typeof id === 'string' ? id : request.identifier,
    kind: kind === 'step' ? 'step' : 'timer',
    recipeId: typeof recipeId === 'string' ? recipeId : null,
    endsAt: Number(endsAt),
  };
}
