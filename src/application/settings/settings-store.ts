import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Settings, SettingsRepository } from '@domain/settings/settings';

export interface SettingsState {
  readonly settings: Settings;
  /** Applies `changes` at once, and resolves when they are stored. */
  readonly updateSettings: (changes: Partial<Settings>) => Promise<void>;
}

export type SettingsStore = StoreApi<SettingsState>;

export function createSettingsStore(settingsRepository: SettingsRepository, initialSettings: Settings): SettingsStore {
  const mutex = new Mutex();

  return createStore<SettingsState>((set, get) => ({
    settings: initialSettings,

    async updateSettings(changes) {
      set({ settings: { ...get().settings, ...changes } });
      await mutex.runExclusive(() => settingsRepository.saveSettings(get().settings));
    },
  }));
}
