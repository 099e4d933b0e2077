import * as Notifications from 'expo-notifications';

/** Android 8.1 and later mute a notification this soon after the app's last sound. */
const SOUND_INTERVAL_MS = 1000;

/** Gives the mock of expo-notifications the foreground behaviour of `ExpoPresentationDelegate.kt`. */
export function installNotificationManager() {
  const notifications = jest.mocked(Notifications);
  const presentedIds = new Set<string>();
  let lastSoundTime = -Infinity;
  const manager = {
    presentedIds,
    /** How often a presented notification has started its channel's sound. */
    soundCount: 0,
    /** Sounds without a notification, which no call can stop. */
    ringtoneCount: 0,

    async deliverNotification(identifier: string, data: object = {}): Promise<void> {
      const [handler] = notifications.setNotificationHandler.mock.lastCall!;
      const behavior = await handler!.handleNotification({ request: { identifier, content: { data } } } as never);
      const isPresented = behavior.shouldShowBanner || behavior.shouldShowList;
      if (isPresented) presentedIds.add(identifier);
      if (!behavior.shouldPlaySound || Date.now() - lastSoundTime < SOUND_INTERVAL_MS) return;
      lastSoundTime = Date.now();
      manager[isPresented ? 'soundCount' : 'ringtoneCount'] += 1;
    },
  };

  notifications.scheduleNotificationAsync.mockImplementation(async ({ identifier, trigger }) => {
    if (trigger === null || !('type' in trigger)) await manager.deliverNotification(identifier!);
    return identifier!;
  });
  notifications.dismissNotificationAsync.mockImplementation(async (identifier) => void presentedIds.delete(identifier));
  notifications.getPresentedNotificationsAsync.mockImplementation(async () =>
    [...presentedIds].map((identifier) => ({ request: { identifier } }) as never),
  );
  return manager;
}
