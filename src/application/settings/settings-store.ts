import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { DEFAULT_SETTINGS, type Settings, type SettingsRepository } from '@domain/settings/settings';

export interface SettingsState {
  /** The defaults until `loadSettings` has succeeded. */
  readonly settings: Settings;
  readonly loadSettings: () => Promise<void>;
  /** Applies `changes` at once, and resolves when they are stored. */
  readonly updateSettings: (changes: Partial<Settings>) => Promise<void>;
}

export type SettingsStore = StoreApi<SettingsState>;

export function createSettingsStore(settingsRepository: SettingsRepository): SettingsStore {
  const mutex = new Mutex();
  let changesSinceLaunch: Partial<Settings> = {};
  let isLoaded = false;

  return createStore<SettingsState>((set, get) => ({
    settings: DEFAULT_SETTINGS,

    async loadSettings() {
      const storedSettings = await settingsRepository.loadSettings();
      isLoaded = true;
      set({ settings: { ...storedSettings, ...changesSinceLaunch } });
    },

    updateSettings(changes) {
      changesSinceLaunch = { ...changesSinceLaunch, ...changes };
      set({ settings: { ...get().settings, ...changes } });
      return mutex.runExclusive(async () => {
        // After a failed read, a write would replace the stored settings with the defaults.
        if (!isLoaded) await get().loadSettings();
        await settingsRepository.saveSettings(get().settings);
      });
    },
  }));
}
