import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { TimerAlerts } from '@domain/timers/timer-ports';
import { buildTimerAlert } from '@test/builders/timer-builders';
import { flushPromises } from '@test/support/test-core-services';

import { createExpoTimerAlerts } from '../expo-timer-alerts';

jest.mock('expo-notifications', () => jest.requireActual('@test/expo-mocks/expo-notifications'));

const notifications = jest.mocked(Notifications);

const ALERT = buildTimerAlert({ endsAt: 1_799_323_200_001 });
const ALERT_REFERENCE = { id: 'timer-1', kind: 'timer', recipeId: 'recipe-1', endsAt: ALERT.endsAt };
const LABELS = { extend: '+1 min', stop: 'Stop', channelName: 'Timers', channelDescription: 'Rings.' };

let timerAlerts: TimerAlerts;

function setPermission(status: string, { granted = status === 'granted', canAskAgain = true } = {}) {
  notifications.getPermissionsAsync.mockResolvedValue({ status, granted, canAskAgain } as never);
}

function buildResponse(data: Record<string, unknown>, actionIdentifier = Notifications.DEFAULT_ACTION_IDENTIFIER) {
  const request = { identifier: 'notification-1', content: { data } };
  return { actionIdentifier, notification: { request } } as Notifications.NotificationResponse;
}

function emitResponse(response: Notifications.NotificationResponse) {
  for (const [listener] of notifications.addNotificationResponseReceivedListener.mock.calls) listener(response);
}

beforeEach(() => {
  jest.resetAllMocks();
  notifications.getExactAlarmPermissionsAsync.mockResolvedValue({ granted: true } as never);
  notifications.dismissNotificationAsync.mockResolvedValue();
  notifications.getNotificationChannelAsync.mockResolvedValue(null);
  timerAlerts = createExpoTimerAlerts();
  timerAlerts.setLabels(LABELS);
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
      data: ALERT_REFERENCE,
      categoryIdentifier: 'timer',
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
    notifications.getLastNotificationResponse.mockReturnValue(buildResponse(ALERT_REFERENCE));
    const listener = jest.fn();

    timerAlerts.subscribeToTaps(listener);

    expect(listener.mock.calls).toEqual([[ALERT_REFERENCE]]);
    expect(notifications.clearLastNotificationResponse).toHaveBeenCalled();
  });

  it.each([
    ['of release 1.0', { recipeId: 'recipe-2' }, 'recipe-2'],
    ['without a recipe', { id: 'timer-1', kind: 'timer', endsAt: 1 }, null],
  ])('reports a later tap on a notification %s', (_description, data, recipeId) => {
    const listener = jest.fn();
    timerAlerts.subscribeToTaps(listener);

    emitResponse(buildResponse(data));

    expect(listener.mock.calls).toMatchObject([[{ kind: 'timer', recipeId }]]);
  });

  it('removes its listener on unsubscribing', () => {
    const remove = jest.fn();
    notifications.addNotificationResponseReceivedListener.mockReturnValue({ remove });

    timerAlerts.subscribeToTaps(jest.fn())();

    expect(remove).toHaveBeenCalled();
  });
});

describe('buttons', () => {
  it('have the current labels, and open the app unless the system completes the action', async () => {
    timerAlerts.setLabels({ ...LABELS, extend: '+1 Min.', stop: 'Stopp' });

    await timerAlerts.scheduleAlert(ALERT);

    expect(notifications.setNotificationCategoryAsync).toHaveBeenLastCalledWith('timer', [
      { identifier: 'extend', buttonTitle: '+1 Min.', options: { opensAppToForeground: true } },
      { identifier: 'stop', buttonTitle: 'Stopp', options: { opensAppToForeground: Platform.OS === 'android' } },
    ]);
  });

  it('are absent from a step alert', async () => {
    await timerAlerts.scheduleAlert({ ...ALERT, kind: 'step', recipeId: null });

    expect(notifications.scheduleNotificationAsync.mock.lastCall?.[0].content).not.toHaveProperty('categoryIdentifier');
  });

  it('do not prevent scheduling if their registration fails', async () => {
    notifications.setNotificationCategoryAsync.mockRejectedValue(new Error('Injected category failure'));

    await timerAlerts.scheduleAlert(ALERT);

    expect(notifications.scheduleNotificationAsync).toHaveBeenCalled();
  });

  it('report a press as no tap, and dismiss the notification', () => {
    const [tapListener, actionListener] = [jest.fn(), jest.fn()];
    timerAlerts.subscribeToTaps(tapListener);
    timerAlerts.subscribeToActions(actionListener);

    emitResponse(buildResponse(ALERT_REFERENCE, 'extend'));

    expect(tapListener).not.toHaveBeenCalled();
    expect(actionListener.mock.calls).toEqual([[ALERT_REFERENCE, 'extend']]);
    expect(notifications.dismissNotificationAsync).toHaveBeenCalledWith('notification-1');
  });

  it('report and clear the press that started the app', () => {
    notifications.getLastNotificationResponse.mockReturnValue(buildResponse(ALERT_REFERENCE, 'stop'));
    const listener = jest.fn();

    timerAlerts.subscribeToActions(listener);

    expect(listener.mock.calls).toEqual([[ALERT_REFERENCE, 'stop']]);
    expect(notifications.clearLastNotificationResponse).toHaveBeenCalled();
  });

  it('leave the tap that started the app for its own subscriber', () => {
    notifications.getLastNotificationResponse.mockReturnValue(buildResponse(ALERT_REFERENCE));

    timerAlerts.subscribeToActions(jest.fn());

    expect(notifications.clearLastNotificationResponse).not.toHaveBeenCalled();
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
}

describe('new labels on Android', () => {
  async function setGermanLabels(existingChannel: object | null) {
    const platform = jest.replaceProperty(Platform, 'OS', 'android');
    notifications.getNotificationChannelAsync.mockResolvedValue(existingChannel as never);
    timerAlerts.setLabels({ ...LABELS, channelName: 'Timer', channelDescription: 'Klingelt.' });
    await flushPromises();
    platform.restore();
  }

  it('rename the channel although no alert is scheduled', async () => {
    await setGermanLabels({ description: LABELS.channelDescription });

    expect(notifications.setNotificationChannelAsync.mock.lastCall?.[1]).toMatchObject({
      name: 'Timer',
      description: 'Klingelt.',
    });
  });

  it('create no channel', async () => {
    await setGermanLabels(null);

    expect(notifications.setNotificationChannelAsync).not.toHaveBeenCalled();
  });
});
