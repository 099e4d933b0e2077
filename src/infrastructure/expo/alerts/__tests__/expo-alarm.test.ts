import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { Vibration } from 'react-native';

import { buildTimerAlert } from '@test/builders/timer-builders';
import { createAudioModule } from '@test/expo-mocks/audio-module';

import { createExpoAlarm } from '../expo-alarm';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

const ALERT = buildTimerAlert();

let audioModule: ReturnType<typeof createAudioModule>;

beforeEach(() => {
  jest.resetAllMocks();
  audioModule = createAudioModule();
  jest.mocked(createAudioPlayer).mockImplementation(() => audioModule.createPlayer() as never);
  jest.mocked(setAudioModeAsync).mockResolvedValue();
});

it('repeats the sound and the vibration', async () => {
  await createExpoAlarm().startRinging(ALERT);

  expect(audioModule.listAudiblePlayers()).toMatchObject([{ loop: true }]);
  expect(Vibration.vibrate).toHaveBeenCalledWith(expect.any(Array), true);
});

it('plays in silent mode, over other audio', async () => {
  await createExpoAlarm().startRinging(ALERT);

  expect(setAudioModeAsync).toHaveBeenCalledWith({ playsInSilentMode: true, interruptionMode: 'duckOthers' });
});

it('plays although the audio mode fails', async () => {
  jest.mocked(setAudioModeAsync).mockRejectedValue(new Error('Injected audio mode failure'));

  await createExpoAlarm().startRinging(ALERT);

  expect(audioModule.listAudiblePlayers()).toHaveLength(1);
});

it('stops the sound and the vibration', async () => {
  const alarm = createExpoAlarm();
  await alarm.startRinging(ALERT);

  alarm.stopRinging();

  expect(audioModule.listAudiblePlayers()).toEqual([]);
  expect(Vibration.cancel).toHaveBeenCalled();
});

it('stays silent in the foreground after it is stopped in the background', async () => {
  const alarm = createExpoAlarm();
  await alarm.startRinging(ALERT);

  audioModule.enterBackground();
  alarm.stopRinging();
  audioModule.enterForeground();

  expect(audioModule.listAudiblePlayers()).toEqual([]);
});

it('stays silent when it is stopped while it starts', async () => {
  const alarm = createExpoAlarm();

  const start = alarm.startRinging(ALERT);
  alarm.stopRinging();
  await start;

  expect(audioModule.listAudiblePlayers()).toEqual([]);
});

it('plays one sound when it is stopped and started again while it starts', async () => {
  const alarm = createExpoAlarm();

  const firstStart = alarm.startRinging(ALERT);
  alarm.stopRinging();
  await Promise.all([firstStart, alarm.startRinging(ALERT)]);

  expect(audioModule.listAudiblePlayers()).toHaveLength(1);
});

it('plays one sound when it is started twice', async () => {
  const alarm = createExpoAlarm();

  await alarm.startRinging(ALERT);
  await alarm.startRinging(ALERT);

  expect(audioModule.listAudiblePlayers()).toHaveLength(1);
});
