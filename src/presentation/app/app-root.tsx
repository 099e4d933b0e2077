import { useFonts } from 'expo-font';
import { type ReactNode, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import type { AppServices } from '@application/app-services';
import type { SystemServices } from '@domain/device/system-services';
import { useAsyncValue } from '@presentation/hooks/use-async-value';
import { ServicesContext } from '@presentation/hooks/use-services';
import { getErrorMessage } from '@presentation/i18n/error-messages';
import { strings } from '@presentation/i18n/strings';
import { ThemeProvider } from '@presentation/theme/theme-provider';
import { FONT_ASSETS } from '@presentation/theme/typography';

import { AppShell } from './app-shell';
import { FailureScreen } from './failure-screen';

interface Props {
  readonly loadServices: () => Promise<AppServices>;
  readonly system: SystemServices;
}

const DATABASE_ERROR_MESSAGE = { title: strings.errors.database, detail: strings.errors.databaseHelp };

export function AppRoot({ loadServices, system }: Props): ReactNode {
  const [services, retryLoad] = useAsyncValue(loadServices);
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  // The app stays usable in the system font if the bundled one fails to load.
  const isReady = services.status !== 'loading' && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) system.hideSplashScreen();
  }, [isReady, system]);

  if (!isReady) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          {services.status === 'ready' ? (
            <ServicesContext value={services.value}>
              <AppShell />
            </ServicesContext>
          ) : (
            <ThemeProvider appearance="system" system={system}>
              <FailureScreen
                message={getErrorMessage(services.error, DATABASE_ERROR_MESSAGE)}
                actionLabel={strings.common.retry}
                onAction={retryLoad}
              />
            </ThemeProvider>
          )}
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
