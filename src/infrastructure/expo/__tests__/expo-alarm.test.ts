import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { Vibration } from 'react-native';

import { createExpoAlarm } from '../expo-alarm';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

const player = { loop: false, play: jest.fn(), pause: jest.fn(), seekTo: jest.fn() };

beforeEach(() => {
  jest.resetAllMocks();
  jest.mocked(createAudioPlayer).mockReturnValue(player as never);
});

it('repeats the sound and the vibration', async () => {
  await createExpoAlarm().startRinging();

  expect(player.loop).toBe(true);
  expect(player.play).toHaveBeenCalled();
  expect(Vibration.vibrate).toHaveBeenCalledWith(expect.any(Array), true);
});

it('plays in silent mode, over other audio', async () => {
  await createExpoAlarm().startRinging();

  expect(setAudioModeAsync).toHaveBeenCalledWith({ playsInSilentMode: true, interruptionMode: 'duckOthers' });
});

it('plays although the audio mode fails', async () => {
  jest.mocked(setAudioModeAsync).mockRejectedValue(new Error('Injected audio mode failure'));

  await createExpoAlarm().startRinging();

  expect(player.play).toHaveBeenCalled();
});

it('stops the sound and the vibration', async () => {
  const alarm = createExpoAlarm();
  await alarm.startRinging();

  alarm.stopRinging();

  expect(player.pause).toHaveBeenCalled();
  expect(Vibration.cancel).toHaveBeenCalled();
});

it('stays silent when it is stopped while it starts', async () => {
  const alarm = createExpoAlarm();

  const start = alarm.startRinging();
  alarm.stopRinging();
  await start;

  expect(player.play).not.toHaveBeenCalled();
});

it('rewinds the same player for a second ring', async () => {
  const alarm = createExpoAlarm();
  await alarm.startRinging();
  alarm.stopRinging();

  await alarm.startRinging();

  expect(createAudioPlayer).toHaveBeenCalledTimes(1);
  expect(player.seekTo.mock.calls).toEqual([[0], [0]]);
});
