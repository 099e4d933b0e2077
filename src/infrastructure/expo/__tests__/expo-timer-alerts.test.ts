import * as Notifications from 'expo-notifications';
import { AppState, Platform } from 'react-native';

import type { TimerAlerts } from '@domain/timers/timer-ports';

import { createExpoTimerAlerts } from '../expo-timer-alerts';

jest.mock('expo-notifications', () => jest.requireActual('@test/expo-mocks/expo-notifications'));

const notifications = jest.mocked(Notifications);

const ALERT = { timerId: 'timer-1', recipeId: 'recipe-1', endsAt: 1_799_323_200_001, title: 'Soup', body: 'Step 2' };

let timerAlerts: TimerAlerts;

function setPermission(status: string, { granted = status === 'granted', canAskAgain = true } = {}) {
  notifications.getPermissionsAsync.mockResolvedValue({ status, granted, canAskAgain } as never);
}

function buildResponse(data: Record<string, unknown> | undefined) {
  return { notification: { request: { content: { data } } } } as Notifications.NotificationResponse;
}

beforeEach(() => {
  jest.resetAllMocks();
  notifications.getExactAlarmPermissionsAsync.mockResolvedValue({ granted: true } as never);
  timerAlerts = createExpoTimerAlerts();
});

describe('scheduling', () => {
  async function getScheduledRequest() {
    await timerAlerts.scheduleAlert(ALERT);
    return notifications.scheduleNotificationAsync.mock.lastCall?.[0];
  }

  it('uses the timer id as the notification id, so that scheduling again replaces the alert', async () => {
    notifications.scheduleNotificationAsync.mockImplementation(async ({ identifier }) => identifier ?? 'generated');

    expect(await timerAlerts.scheduleAlert(ALERT)).toBe('timer-1');
  });

  it('gives an alarm-clock trigger, rounded up to the second', async () => {
    expect((await getScheduledRequest())?.trigger).toEqual({
      type: 'date',
      date: 1_799_323_201_000,
      channelId: 'timers-v1',
      delivery: 'alarmClock',
    });
  });

  it('gives time-sensitive content with the timer sound', async () => {
    expect((await getScheduledRequest())?.content).toEqual({
      title: 'Soup',
      body: 'Step 2',
      data: { recipeId: 'recipe-1' },
      sound: 'timer_done.wav',
      interruptionLevel: 'timeSensitive',
      priority: 'max',
    });
  });

  it('cancels both a scheduled and a delivered notification', async () => {
    await timerAlerts.cancelAlert('timer-1');

    expect(notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('timer-1');
    expect(notifications.dismissNotificationAsync).toHaveBeenCalledWith('timer-1');
  });

  it('lists the scheduled ids', async () => {
    notifications.getAllScheduledNotificationsAsync.mockResolvedValue([{ identifier: 'timer-1' }] as never);

    expect(await timerAlerts.listScheduledAlertIds()).toEqual(['timer-1']);
  });
});

describe('permission', () => {
  it.each([
    { status: 'undetermined', granted: false, canAskAgain: true, expected: 'undetermined' },
    { status: 'denied', granted: false, canAskAgain: true, expected: 'undetermined' },
    { status: 'denied', granted: false, canAskAgain: false, expected: 'denied' },
    { status: 'denied', granted: true, canAskAgain: true, expected: 'denied' },
    { status: 'granted', granted: true, canAskAgain: true, expected: 'granted' },
  ])('is $expected for $status, granted $granted, canAskAgain $canAskAgain', async ({ status, expected, ...flags }) => {
    setPermission(status, flags);

    expect(await timerAlerts.getPermissionStatus()).toBe(expected);
  });

  it('prompts for alerts and sound', async () => {
    setPermission('undetermined');

    await timerAlerts.requestPermission();

    expect(notifications.requestPermissionsAsync).toHaveBeenCalledWith({
      android: {},
      ios: { allowAlert: true, allowSound: true },
    });
  });

  it('does not prompt when the system allows no prompt', async () => {
    setPermission('denied', { canAskAgain: false });

    await timerAlerts.requestPermission();

    expect(notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  });
});

describe('taps', () => {
  it('reports and clears the tap that started the app', () => {
    notifications.getLastNotificationResponse.mockReturnValue(buildResponse({ recipeId: 'recipe-1' }));
    const listener = jest.fn();

    timerAlerts.subscribeToTaps(listener);

    expect(listener.mock.calls).toEqual([['recipe-1']]);
    expect(notifications.clearLastNotificationResponse).toHaveBeenCalled();
  });

  it('reports a later tap only if it names a recipe', () => {
    const listener = jest.fn();
    timerAlerts.subscribeToTaps(listener);
    const [emitResponse] = notifications.addNotificationResponseReceivedListener.mock.lastCall!;

    emitResponse(buildResponse(undefined));
    emitResponse(buildResponse({ recipeId: 'recipe-2' }));

    expect(listener.mock.calls).toEqual([['recipe-2']]);
  });

  it('removes its listener on unsubscribing', () => {
    const remove = jest.fn();
    notifications.addNotificationResponseReceivedListener.mockReturnValue({ remove });

    timerAlerts.subscribeToTaps(jest.fn())();

    expect(remove).toHaveBeenCalled();
  });
});

it.each([
  { currentState: 'active', isPresented: false },
  { currentState: 'background', isPresented: true },
])('presents a notification in the $currentState state: $isPresented', async ({ currentState, isPresented }) => {
  Object.assign(AppState, { currentState });
  const [handler] = notifications.setNotificationHandler.mock.lastCall!;

  expect(await handler?.handleNotification(buildResponse({}).notification)).toMatchObject({
    shouldShowBanner: isPresented,
    shouldPlaySound: isPresented,
  });
});

if (Platform.OS === 'android') {
  it('creates a channel of maximum importance that plays as an alarm', async () => {
    await timerAlerts.scheduleAlert(ALERT);

    expect(notifications.setNotificationChannelAsync.mock.lastCall).toMatchObject([
      'timers-v1',
      {
        importance: Notifications.AndroidImportance.MAX,
        sound: 'timer_done.wav',
        audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM },
        enableVibrate: true,
      },
    ]);
  });

  it('neither prompts nor schedules before the channel exists', async () => {
    setPermission('undetermined');
    notifications.setNotificationChannelAsync.mockRejectedValue(new Error('Injected channel failure'));

    await Promise.allSettled([timerAlerts.requestPermission(), timerAlerts.scheduleAlert(ALERT)]);

    expect(notifications.requestPermissionsAsync).not.toHaveBeenCalled();
    expect(notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
  });

  it('reports a blocked channel as denied', async () => {
    setPermission('granted');
    const importance = Notifications.AndroidImportance.NONE;
    notifications.getNotificationChannelAsync.mockResolvedValue({ importance } as never);

    expect(await timerAlerts.getPermissionStatus()).toBe('denied');
  });

  it('reports a missing exact-alarm permission as inexact', async () => {
    setPermission('granted');
    notifications.getExactAlarmPermissionsAsync.mockResolvedValue({ granted: false } as never);

    expect(await timerAlerts.getPermissionStatus()).toBe('inexact');
  });

  it('opens the setting for exact alarms', async () => {
    await timerAlerts.requestExactAlarmPermission();

    expect(notifications.requestExactAlarmPermissionsAsync).toHaveBeenCalled();
  });
}
