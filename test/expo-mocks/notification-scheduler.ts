import * as Notifications from 'expo-notifications';

import { createListenerSet } from '@test/fakes/listener-set';

/** Gives the mock of expo-notifications its channels, its scheduled requests and the user's responses to them. */
export function installNotificationScheduler() {
  const notifications = jest.mocked(Notifications);
  const channelsById = new Map<string, Notifications.NotificationChannelInput>();
  const requestsById = new Map<string, Notifications.NotificationRequestInput>();
  const responseListeners = createListenerSet<Notifications.NotificationResponse>();
  let lastResponse: Notifications.NotificationResponse | null = null;

  const listRequests = () => [...requestsById.values()];

  notifications.setNotificationChannelAsync.mockImplementation(async (channelId, channel) => {
    channelsById.set(channelId, channel);
    return channel as never;
  });
  notifications.getNotificationChannelAsync.mockImplementation(async (id) => (channelsById.get(id) ?? null) as never);
  // Scheduling succeeds without the permission.
  notifications.scheduleNotificationAsync.mockImplementation(async (request) => {
    requestsById.set(request.identifier!, request);
    return request.identifier!;
  });
  notifications.cancelScheduledNotificationAsync.mockImplementation(async (id) => void requestsById.delete(id));
  notifications.dismissNotificationAsync.mockResolvedValue();
  notifications.getAllScheduledNotificationsAsync.mockImplementation(async () => listRequests() as never);
  notifications.getLastNotificationResponse.mockImplementation(() => lastResponse);
  notifications.clearLastNotificationResponse.mockImplementation(() => (lastResponse = null));
  notifications.addNotificationResponseReceivedListener.mockImplementation((listener) => ({
    remove: responseListeners.subscribe(listener),
  }));

  return {
    listRequests,

    /** Delivers the first scheduled notification, and taps it or presses its button `actionIdentifier`. */
    respondToNotification(actionIdentifier: string = Notifications.DEFAULT_ACTION_IDENTIFIER): void {
      const [request] = listRequests();
      requestsById.delete(request!.identifier!);
      lastResponse = { actionIdentifier, notification: { request } } as Notifications.NotificationResponse;
      responseListeners.emit(lastResponse);
    },

    failScheduling: () => notifications.scheduleNotificationAsync.mockRejectedValue(new Error('Injected failure')),

    suspendScheduling: () => notifications.scheduleNotificationAsync.mockReturnValue(new Promise(() => {})),
  };
}
