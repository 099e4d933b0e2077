import { createErrorStore, type ErrorReporter, type ErrorStore } from '@application/errors/error-store';
import { createMaintenanceStore, type MaintenanceStore } from '@application/recovery/maintenance-store';
import { createLanguageStore, type LanguageStore } from '@application/settings/language-store';
import { createSettingsStore, type SettingsStore } from '@application/settings/settings-store';
import { createSettingsRepository } from '@infrastructure/settings/settings-repository';
import { CATALOGUES, type Strings } from '@presentation/i18n/strings';

import type { DeviceServices } from './device-services';

/** What exists before the database opens, so that a migration or a failure is shown in the interface language. */
export interface LaunchServices {
  readonly errorStore: ErrorStore;
  readonly reportError: ErrorReporter;
  readonly maintenanceStore: MaintenanceStore;
  readonly settingsStore: SettingsStore;
  /** Resolves when the settings have been read, or the failure has been reported. */
  readonly pendingSettings: Promise<void>;
  readonly languageStore: LanguageStore;
  /** Returns the catalogue of the current interface language. */
  readonly getStrings: () => Strings;
}

export function createLaunchServices(device: DeviceServices): LaunchServices {
  const errorStore = createErrorStore();
  const { reportError } = errorStore.getState();
  const settingsStore = createSettingsStore(createSettingsRepository(device.keyValueStorage));
  const languageStore = createLanguageStore({ ...device, settingsStore });

  return {
    errorStore,
    reportError,
    maintenanceStore: createMaintenanceStore(),
    settingsStore,
    pendingSettings: settingsStore.getState().loadSettings().catch(reportError),
    languageStore,
    getStrings: () => CATALOGUES[languageStore.getState().language],
  };
}
