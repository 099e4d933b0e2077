import { createStore, type StoreApi } from 'zustand/vanilla';

import type { DeviceLocale } from '@domain/device/device-locale';
import type { AppLifecycle } from '@domain/device/system-services';
import { type Language, LANGUAGES } from '@domain/languages/language';

import type { SettingsStore } from './settings-store';

/** Holds the interface language, and notifies its listeners only when that changes. */
export type LanguageStore = StoreApi<{ readonly language: Language }>;

interface Dependencies {
  readonly settingsStore: SettingsStore;
  readonly deviceLocale: DeviceLocale;
  readonly appLifecycle: AppLifecycle;
}

/** Returns the first supported language among `languageTags`, or English. */
function matchLanguage(languageTags: readonly string[]): Language {
  return languageTags.flatMap((tag) => LANGUAGES.filter((language) => language === tag.split('-')[0]))[0] ?? 'en';
}

export function createLanguageStore({ settingsStore, deviceLocale, appLifecycle }: Dependencies): LanguageStore {
  function resolveLanguage(): Language {
    const { language } = settingsStore.getState().settings;
    return language === 'system' ? matchLanguage(deviceLocale.listLanguageTags()) : language;
  }

  function updateLanguage(): void {
    const language = resolveLanguage();
    if (language !== store.getState().language) store.setState({ language });
  }

  const store: LanguageStore = createStore(() => ({ language: resolveLanguage() }));
  settingsStore.subscribe(updateLanguage);
  // Android keeps the process when the system language or the per-app language changes.
  appLifecycle.subscribe(updateLanguage);
  return store;
}
