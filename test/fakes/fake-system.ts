import licences from '@assets/licences.json';
import type { Appearance } from '@domain/device/appearance';
import type { AppLifecycle, SystemServices } from '@domain/device/system-services';
import type { Alarm } from '@domain/timers/timer-ports';

import { createListenerSet } from './listener-set';

export interface FakeSystem extends SystemServices {
  clipboardText: string;
  openSettingsCount: number;
  keepScreenOnCount: number;
  appliedAppearance: Appearance | null;
  isSplashScreenVisible: boolean;
  readonly openedUrls: string[];
}

export function createFakeSystem(): FakeSystem {
  const fake: FakeSystem = {
    appVersion: '1.2.3',
    clipboardText: '',
    openSettingsCount: 0,
    keepScreenOnCount: 0,
    appliedAppearance: null,
    isSplashScreenVisible: true,
    openedUrls: [],

    async openSettings() {
      fake.openSettingsCount += 1;
    },

    async openBrowser(url) {
      fake.openedUrls.push(url);
    },

    readClipboardText: async () => fake.clipboardText,

    readLicences: async () => licences,

    keepScreenOn() {
      fake.keepScreenOnCount += 1;
      return () => {
        fake.keepScreenOnCount -= 1;
      };
    },

    playSelectionHaptic() {},

    applyAppearance(appearance) {
      fake.appliedAppearance = appearance;
    },

    hideSplashScreen() {
      fake.isSplashScreenVisible = false;
    },
  };
  return fake;
}

export interface FakeAppLifecycle extends AppLifecycle {
  readonly setInForeground: (isInForeground: boolean) => void;
}

export function createFakeAppLifecycle(): FakeAppLifecycle {
  const { subscribe, emit } = createListenerSet<boolean>();
  let isInForeground = true;
  return {
    isInForeground: () => isInForeground,
    subscribe,
    setInForeground(value) {
      isInForeground = value;
      emit(value);
    },
  };
}

export interface FakeAlarm extends Alarm {
  isRinging: boolean;
}

export function createFakeAlarm(): FakeAlarm {
  const fake: FakeAlarm = {
    isRinging: false,
    async startRinging() {
      fake.isRinging = true;
    },
    stopRinging() {
      fake.isRinging = false;
    },
  };
  return fake;
}
