import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import * as Notifications from 'expo-notifications';
import { Platform, Vibration } from 'react-native';

import type { Alarm } from '@domain/timers/timer-ports';
import { buildTimerAlert } from '@test/builders/timer-builders';
import { createAudioModule } from '@test/expo-mocks/audio-module';
import { installNotificationManager } from '@test/expo-mocks/notification-manager';

import { createChannelAlarm, MIN_POST_INTERVAL_MS } from '../channel-alarm';
import { createExpoAlarm } from '../expo-alarm';
import { SOUND_DURATION_MS } from '../timer-channel';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));
jest.mock('expo-notifications', () => jest.requireActual('@test/expo-mocks/expo-notifications'));

const notifications = jest.mocked(Notifications);
const { LOW, MAX } = Notifications.AndroidImportance;

const ALERT = buildTimerAlert();

let audioModule: ReturnType<typeof createAudioModule>;
let manager: ReturnType<typeof installNotificationManager>;
let alarm: Alarm;

const setChannel = (channel: object | null) =>
  notifications.getNotificationChannelAsync.mockResolvedValue(channel as never);
const setPermission = (status: string) => notifications.getPermissionsAsync.mockResolvedValue({ status } as never);
const countSounds = () => ({ channel: manager.soundCount, player: audioModule.listAudiblePlayers().length });

beforeEach(() => {
  jest.resetAllMocks();
  jest.useFakeTimers();
  audioModule = createAudioModule();
  jest.mocked(createAudioPlayer).mockImplementation(() => audioModule.createPlayer() as never);
  jest.mocked(setAudioModeAsync).mockResolvedValue();
  manager = installNotificationManager();
  setChannel({ importance: MAX, sound: 'custom' });
  setPermission('granted');
  alarm = createChannelAlarm(createExpoAlarm());
  alarm.setEnabled!(true);
});

afterEach(() => jest.useRealTimers());

it.each([
  [true, 0],
  [false, 1],
])('after setEnabled(%s), a scheduled alert plays %i sounds', async (isEnabled, soundCount) => {
  alarm.setEnabled!(isEnabled);

  await manager.deliverNotification(ALERT.id);

  expect(manager).toMatchObject({ soundCount, ringtoneCount: 0 });
});

it('presents a step alert in the foreground, where no alarm rings for it', async () => {
  await manager.deliverNotification('step-1', { kind: 'step' });

  expect(manager).toMatchObject({ soundCount: 1, ringtoneCount: 0 });
});

it('vibrates until it is stopped', async () => {
  await alarm.startRinging(ALERT);
  expect(Vibration.vibrate).toHaveBeenCalledWith(expect.any(Array), true);

  alarm.stopRinging();
  expect(Vibration.cancel).toHaveBeenCalled();
});

it('stays silent when it is stopped while it starts', async () => {
  const start = alarm.startRinging(ALERT);
  alarm.stopRinging();
  await start;

  expect(countSounds()).toEqual({ channel: 0, player: 0 });
  expect(Vibration.vibrate).not.toHaveBeenCalled();
});

if (Platform.OS === 'ios') {
  it('rings through the player, which silent mode does not mute', async () => {
    await alarm.startRinging(ALERT);

    expect(countSounds()).toEqual({ channel: 0, player: 1 });
  });
}

if (Platform.OS === 'android') {
  it('rings on the alarm channel, and not at the media volume', async () => {
    await alarm.startRinging(ALERT);

    expect(countSounds()).toEqual({ channel: 1, player: 0 });
    expect(notifications.scheduleNotificationAsync.mock.lastCall).toMatchObject([
      {
        content: { title: 'Soup', body: 'Step 2', data: { recipeId: 'recipe-1' } },
        trigger: { channelId: 'timers-v1' },
      },
    ]);
  });

  it('rings once although the scheduled alert arrives too', async () => {
    await alarm.startRinging(ALERT);

    await manager.deliverNotification(ALERT.id);

    expect(countSounds()).toEqual({ channel: 1, player: 0 });
  });

  it('rings for a timer that ends within a second of another', async () => {
    await alarm.startRinging(ALERT);
    await jest.advanceTimersByTimeAsync(500);

    alarm.stopRinging();
    await Promise.all([
      alarm.startRinging(buildTimerAlert({ id: 'timer-2' })),
      jest.advanceTimersByTimeAsync(MIN_POST_INTERVAL_MS),
    ]);

    expect(manager.soundCount).toBe(2);
  });

  it('repeats the sound each time that it ends', async () => {
    await alarm.startRinging(ALERT);

    await jest.advanceTimersByTimeAsync(2 * SOUND_DURATION_MS);

    expect(manager.soundCount).toBe(3);
  });

  it('stops the sound and its repetition', async () => {
    await alarm.startRinging(ALERT);

    alarm.stopRinging();
    await jest.advanceTimersByTimeAsync(SOUND_DURATION_MS);

    expect(manager).toMatchObject({ presentedIds: new Set(), soundCount: 1, ringtoneCount: 0 });
  });

  it('does not repeat a notification that the user has swiped away', async () => {
    await alarm.startRinging(ALERT);

    manager.presentedIds.clear();
    await jest.advanceTimersByTimeAsync(SOUND_DURATION_MS);

    expect(manager.soundCount).toBe(1);
  });

  it.each([
    ['notifications are denied', () => setPermission('denied')],
    ['the channel is set to silent', () => setChannel({ importance: LOW, sound: 'custom' })],
    ['the channel has no sound', () => setChannel({ importance: MAX, sound: null })],
    ['Android 7 has no channel', () => setChannel(null)],
    ['posting fails', () => notifications.scheduleNotificationAsync.mockRejectedValue(new Error('Injected failure'))],
  ])('rings through the player when %s', async (_condition, applyCondition) => {
    applyCondition();

    await alarm.startRinging(ALERT);

    expect(countSounds()).toEqual({ channel: 0, player: 1 });
  });
}
