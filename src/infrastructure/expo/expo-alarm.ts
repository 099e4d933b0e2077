import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { Vibration } from 'react-native';

import timerSound from '@assets/sounds/timer_done.wav';
import type { Alarm } from '@domain/timers/timer-ports';

const VIBRATION_PATTERN_MS = [0, 700, 1300];

export function createExpoAlarm(): Alarm {
  let player: AudioPlayer | null = null;
  let isRinging = false;

  function playUnlessStopped(): void {
    if (isRinging) player?.play();
  }

  return {
    async startRinging() {
      isRinging = true;
      Vibration.vibrate(VIBRATION_PATTERN_MS, true);

      player ??= createAudioPlayer(timerSound);
      player.loop = true;
      // A sound in the wrong mode or from the wrong position is better than none, so neither failure prevents playback.
      await Promise.allSettled([
        setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' }),
        player.seekTo(0),
      ]);
      playUnlessStopped();
    },

    stopRinging() {
      isRinging = false;
      Vibration.cancel();
      player?.pause();
    },
  };
}
