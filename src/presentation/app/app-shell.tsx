import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { createOverlayStore, OverlayContext, useOverlayState } from '@presentation/components/overlays/overlay-store';
import { SheetHost } from '@presentation/components/overlays/sheet-host';
import { useToastTimeout } from '@presentation/components/overlays/toast';
import { useServices } from '@presentation/hooks/use-services';
import { useSetting } from '@presentation/hooks/use-setting';
import { RootNavigator } from '@presentation/navigation/root-navigator';
import { ThemeProvider } from '@presentation/theme/theme-provider';

import { ErrorBoundary } from './error-boundary';
import { ExportProgress } from './export-progress';
import { useErrorToasts } from './use-error-toasts';
import { useTimerAnnouncements } from './use-timer-announcements';

function AppLayers(): ReactNode {
  const { exportStore, draftStore, deleteStaleFiles, reportError } = useServices();
  const isSheetOpen = useOverlayState((state) => state.isSheetOpen);
  const isExporting = useStore(exportStore, (state) => state.progress !== null);

  useErrorToasts();
  useToastTimeout();
  useTimerAnnouncements();

  useEffect(() => {
    draftStore.getState().loadDrafts().then(deleteStaleFiles).catch(reportError);
  }, [draftStore, deleteStaleFiles, reportError]);

  return (
    <>
      <View aria-hidden={isSheetOpen || isExporting} collapsable={false} style={styles.navigator}>
        <RootNavigator />
      </View>
      <SheetHost />
      {isExporting && <ExportProgress />}
    </>
  );
}

/** Owns the overlay store below the error boundary, so that a reset also closes a sheet that failed to render. */
function OverlayRoot(): ReactNode {
  const [overlayStore] = useState(createOverlayStore);
  return (
    <OverlayContext value={overlayStore}>
      <AppLayers />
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
