import { useStore } from 'zustand';

import type { Settings } from '@domain/settings/settings';

import { useServices } from './use-services';

/** Returns one setting and a function that stores a new value for it. */
export function useSetting<Key extends keyof Settings>(key: Key): [Settings[Key], (value: Settings[Key]) => void] {
  const { settingsStore, reportError } = useServices();
  const value = useStore(settingsStore, (state) => state.settings[key]);

  function setValue(newValue: Settings[Key]): void {
    settingsStore
      .getState()
      .updateSettings({ [key]: newValue })
      .catch(reportError);
  }

  return [value, setValue];
}
