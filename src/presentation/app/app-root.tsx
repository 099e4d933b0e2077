import { useFonts } from 'expo-font';
import { type ReactNode, useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import type { AppServices } from '@application/app-services';
import type { MaintenanceStore } from '@application/recovery/maintenance-store';
import type { SystemServices } from '@domain/device/system-services';
import { PressGuardProvider } from '@presentation/components/controls/press-guard-context';
import { useAsyncValue } from '@presentation/hooks/use-async-value';
import { ServicesContext } from '@presentation/hooks/use-services';
import { useTimeout } from '@presentation/hooks/use-timeout';
import { ThemeProvider } from '@presentation/theme/theme-provider';
import { FONT_ASSETS } from '@presentation/theme/typography';

import { AppShell } from './app-shell';
import { LaunchScreen } from './launch-screen';

interface Props {
  readonly loadServices: () => Promise<AppServices>;
  readonly maintenanceStore: MaintenanceStore;
  readonly system: SystemServices;
}

/** Shorter maintenance ends behind the splash screen, so that its progress does not flash. */
const PROGRESS_DELAY_MS = 500;

export function AppRoot({ loadServices, maintenanceStore, system }: Props): ReactNode {
  const [services, retryLoad] = useAsyncValue(loadServices);
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const { maintenance } = useStore(maintenanceStore);
  const [hasLongMaintenance, setHasLongMaintenance] = useState(false);
  useTimeout(maintenance !== null, PROGRESS_DELAY_MS, () => setHasLongMaintenance(true));
  // The app stays usable in the system font if the bundled one fails to load.
  const isReady = (services.status !== 'loading' || hasLongMaintenance) && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) system.hideSplashScreen();
  }, [isReady, system]);

  if (!isReady) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <PressGuardProvider>
            {services.status === 'ready' ? (
              <ServicesContext value={services.value}>
                <AppShell />
              </ServicesContext>
            ) : (
              <ThemeProvider appearance="system" system={system}>
                <LaunchScreen services={services} maintenance={maintenance} onRetry={retryLoad} />
              </ThemeProvider>
            )}
          </PressGuardProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
