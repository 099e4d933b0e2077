import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { createOverlayStore, OverlayContext, useOverlayState } from '@presentation/components/overlays/overlay-store';
import { SheetHost } from '@presentation/components/overlays/sheet-host';
import { useToastTimeout } from '@presentation/components/overlays/toast';
import { PendingActionsContext } from '@presentation/hooks/use-exclusive-action';
import { useServices } from '@presentation/hooks/use-services';
import { useSetting } from '@presentation/hooks/use-setting';
import { useRecoveryOverlay } from '@presentation/screens/recovery/use-recovery-overlay';
import { ThemeProvider } from '@presentation/theme/theme-provider';

import { ErrorBoundary } from './error-boundary';
import { ExportProgress } from './export-progress';
import { RootNavigator } from './navigators/root-navigator';
import { useErrorToasts } from './use-error-toasts';
import { useLaunchTasks } from './use-launch-tasks';
import { useTimerAnnouncements } from './use-timer-announcements';

function AppLayers(): ReactNode {
  const { exportStore } = useServices();
  const isSheetOpen = useOverlayState((state) => state.isSheetOpen);
  const isExporting = useStore(exportStore, (state) => state.progress !== null);
  const recoveryOverlay = useRecoveryOverlay();

  useErrorToasts();
  useToastTimeout();
  useTimerAnnouncements();
  useLaunchTasks();

  return (
    <>
      <View
        aria-hidden={isSheetOpen || isExporting || recoveryOverlay !== null}
        collapsable={false}
        style={styles.navigator}
      >
        <RootNavigator />
      </View>
      <SheetHost />
      {isExporting && <ExportProgress />}
      {recoveryOverlay}
    </>
  );
}

/** Owns the overlay store below the error boundary, so that a reset also closes a sheet that failed to render. */
function OverlayRoot(): ReactNode {
  const [overlayStore] = useState(createOverlayStore);
  const [pendingActionKeys] = useState(() => new Set<string>());
  return (
    <OverlayContext value={overlayStore}>
      <PendingActionsContext value={pendingActionKeys}>
        <AppLayers />
      </PendingActionsContext>
    </OverlayContext>
  );
}

export function AppShell(): ReactNode {
  const { system } = useServices();
  const [appearance] = useSetting('appearance');

  return (
    <ThemeProvider appearance={appearance} system={system}>
      <ErrorBoundary>
        <OverlayRoot />
      </ErrorBoundary>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({ navigator: { flex: 1 } });
