import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { Vibration } from 'react-native';

import timerSound from '@assets/sounds/timer_done.wav';
import type { Alarm } from '@domain/timers/timer-ports';

const VIBRATION_PATTERN_MS = [0, 700, 1300];

/** Repeats until the alarm's `stopRinging`. */
export function startVibration(): void {
  Vibration.vibrate(VIBRATION_PATTERN_MS, true);
}

/** Rings through an audio player, at the media volume. */
export function createExpoAlarm(): Alarm {
  /** Null unless the alarm is ringing. */
  let activePlayer: AudioPlayer | null = null;

  return {
    async startRinging() {
      if (activePlayer !== null) return;
      startVibration();

      const player = createAudioPlayer(timerSound);
      player.loop = true;
      activePlayer = player;
      // A sound in the wrong mode is better than none, so a failure does not prevent playback.
      await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' }).catch(() => undefined);
      if (activePlayer === player) player.play();
    },

    stopRinging() {
      Vibration.cancel();
      // `pause` deactivates the iOS audio session, which restores the volume of other apps.
      activePlayer?.pause();
      // In the foreground, expo-audio on iOS resumes each player that it paused for the background, despite `pause`.
      activePlayer?.release();
      activePlayer = null;
    },
  };
}
