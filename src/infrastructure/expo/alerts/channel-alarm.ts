import * as Notifications from 'expo-notifications';
import uniqueId from 'lodash/uniqueId';

import type { Alarm, TimerAlert } from '@domain/timers/timer-ports';

import { startVibration } from './expo-alarm';
import { ignoreFailure } from '../ignore-failure';
import {
  buildNotificationContent,
  CHANNEL_ID,
  findChannel,
  readAlertReference,
  SOUND_DURATION_MS,
} from './timer-channel';

/** Android 8.1 and later mute a notification that follows the app's last sound within a second. */
export const MIN_POST_INTERVAL_MS = 1500;

/** The user can silence the channel while the app's notifications remain allowed. */
async function isChannelAudible(): Promise<boolean> {
  const channel = await findChannel();
  if (!channel?.sound || channel.importance < Notifications.AndroidImportance.DEFAULT) return false;
  return (await Notifications.getPermissionsAsync()).status === Notifications.PermissionStatus.GRANTED;
}

/**
 * Rings by posting a notification on Android's timer channel, which plays at the alarm volume. `playerAlarm` plays at
 * the media volume, which may be zero, so it rings only where the channel cannot.
 */
export function createChannelAlarm(playerAlarm: Alarm): Alarm {
  /** The notification id of the current ring, or null while the alarm is stopped. */
  let activeId: string | null = null;
  let repeatTimeoutId: ReturnType<typeof setTimeout> | undefined;
  let postDelay = Promise.resolve();
  let isEnabled = false;

  Notifications.setNotificationHandler({
    async handleNotification(notification) {
      // A timer's alert would double an enabled alarm. The system also asks during launch, and just after a pause.
      const isPresented =
        notification.request.identifier === activeId || readAlertReference(notification).kind === 'step' || !isEnabled;
      // The flags agree, because a sound without a notification plays as a ringtone that nothing can stop.
      return {
        shouldShowBanner: isPresented,
        shouldShowList: isPresented,
        shouldPlaySound: isPresented,
        shouldSetBadge: false,
      };
    },
  });

  async function postNotification(identifier: string, alert: TimerAlert): Promise<void> {
    await postDelay;
    if (identifier !== activeId) return;
    postDelay = new Promise((resolve) => setTimeout(resolve, MIN_POST_INTERVAL_MS));
    repeatTimeoutId = setTimeout(() => ignoreFailure(repeatNotification(identifier, alert)), SOUND_DURATION_MS);
    // This trigger is immediate, so it needs no exact-alarm permission.
    const trigger = { channelId: CHANNEL_ID };
    await Notifications.scheduleNotificationAsync({ identifier, content: buildNotificationContent(alert), trigger });
  }

  /** A notification plays its sound once. One that the user has tapped or swiped away is not repeated. */
  async function repeatNotification(identifier: string, alert: TimerAlert): Promise<void> {
    const notifications = await Notifications.getPresentedNotificationsAsync();
    if (notifications.some(({ request }) => request.identifier === identifier))
      await postNotification(identifier, alert);
  }

  /** Returns false if the channel would be silent. */
  async function ringOnChannel(identifier: string, alert: TimerAlert): Promise<boolean> {
    if (!(await isChannelAudible())) return false;
    await postNotification(identifier, alert);
    return true;
  }

  return {
    async startRinging(alert) {
      const identifier = uniqueId('alarm-');
      activeId = identifier;
      const isChannelRinging = await ringOnChannel(identifier, alert).catch(() => false);
      if (identifier !== activeId) return;
      if (isChannelRinging) startVibration();
      else await playerAlarm.startRinging(alert);
    },

    stopRinging() {
      clearTimeout(repeatTimeoutId);
      // Dismissing a notification stops its sound.
      if (activeId !== null) ignoreFailure(Notifications.dismissNotificationAsync(activeId));
      activeId = null;
      playerAlarm.stopRinging();
    },

    setEnabled(value) {
      isEnabled = value;
    },
  };
}
