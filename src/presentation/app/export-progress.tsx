import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { ProgressBar } from '@presentation/components/base/progress-bar';
import { Button } from '@presentation/components/controls/button';
import { Message } from '@presentation/components/layout/message-view';
import { useAndroidBack } from '@presentation/hooks/use-android-back';
import { useServices } from '@presentation/hooks/use-services';
import { useStrings } from '@presentation/i18n/use-strings';
import { FIXED_COLORS } from '@presentation/theme/colors';
import { createStylesHook, getSurfaceStyle } from '@presentation/theme/theme-context';
import { RADII, SPACING } from '@presentation/theme/tokens';

/** Covers the app while a ZIP is written. */
export function ExportProgress(): ReactNode {
  const strings = useStrings();
  const styles = useStyles();
  const { progress, cancelExport } = useStore(useServices().exportStore);

  useAndroidBack(true, cancelExport);

  return (
    <View style={[StyleSheet.absoluteFill, styles.backdrop]}>
      <View role="dialog" aria-modal accessibilityViewIsModal style={styles.card}>
        <Message icon="archive-outline" title={strings.export.working}>
          <ProgressBar label={strings.export.working} progress={progress ?? 1} />
          <Button variant="secondary" label={strings.common.cancel} onPress={cancelExport} style={styles.button} />
        </Message>
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  backdrop: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.xl,
    backgroundColor: FIXED_COLORS.scrim,
  },
  card: { ...getSurfaceStyle(colors, RADII.card), width: '100%', maxWidth: 360 },
  button: { marginTop: SPACING.lg },
}));
