import type { ComponentType } from 'react';

import type { AppServices } from '@application/app-services';
import { AppRoot } from '@presentation/app/app-root';
import { StringsProvider } from '@presentation/i18n/strings-provider';

import { createAppServices } from './create-app-services';
import { createLaunchServices } from './create-launch-services';
import type { DeviceServices } from './device-services';

/** The composition root. Returns the root component of the app on `device`. */
export function createApp(device: DeviceServices): ComponentType {
  const launchServices = createLaunchServices(device);
  const { languageStore, maintenanceStore } = launchServices;
  // Android can mount the root again in the same process, which must not open a second database connection.
  let pendingServices: Promise<AppServices> | null = null;

  function loadServices(): Promise<AppServices> {
    pendingServices ??= createAppServices(device, launchServices).catch((error: unknown) => {
      pendingServices = null;
      throw error;
    });
    return pendingServices;
  }

  return function App() {
    return (
      <StringsProvider languageStore={languageStore}>
        <AppRoot loadServices={loadServices} maintenanceStore={maintenanceStore} system={device.system} />
      </StringsProvider>
    );
  };
}
