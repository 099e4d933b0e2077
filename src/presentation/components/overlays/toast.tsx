import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '@presentation/theme/theme-context';
import { CONTENT_COLUMN, MOTION, RADII, SHADOWS, SIZES, SPACING } from '@presentation/theme/tokens';

import { useOverlays, useOverlayState } from './overlay-store';
import { AppText } from '../base/app-text';
import { TextButton } from '../controls/text-button';

/** Hides each toast after its time. It is called once, so that a change of screen does not restart the time. */
export function useToastTimeout(): void {
  const { hideToast } = useOverlays();
  const toast = useOverlayState((state) => state.toast);

  useEffect(() => {
    if (toast === null) return undefined;
    const timeout = setTimeout(hideToast, toast.action === undefined ? MOTION.toastMs : MOTION.actionToastMs);
    return () => clearTimeout(timeout);
  }, [toast, hideToast]);
}

/** Shows the current toast if `layer` is the topmost one. */
export function Toast({ layer }: { readonly layer: 'screen' | 'sheet' }): ReactNode {
  const styles = useStyles();
  const { hideToast } = useOverlays();
  const toast = useOverlayState((state) => (state.isSheetOpen === (layer === 'sheet') ? state.toast : null));

  if (toast === null) return null;
  const { message, action } = toast;

  return (
    <View style={[styles.container, action === undefined && styles.nonInteractive]}>
      <View style={styles.toast}>
        <AppText color="background" numberOfLines={4} style={styles.message}>
          {message}
        </AppText>
        {action !== undefined && (
          <TextButton
            label={action.label}
            color="inversePrimary"
            onPress={() => {
              hideToast();
              action.onPress();
            }}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { ...CONTENT_COLUMN, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  nonInteractive: { pointerEvents: 'none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: SIZES.button,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.control,
    backgroundColor: colors.text,
    boxShadow: SHADOWS.floating,
  },
  message: { flex: 1, marginVertical: SPACING.sm },
}));
