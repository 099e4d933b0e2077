import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useServices } from '@presentation/hooks/use-services';
import { useTimeout } from '@presentation/hooks/use-timeout';
import { useStrings } from '@presentation/i18n/use-strings';
import { createStylesHook } from '@presentation/theme/theme-context';
import { CONTENT_COLUMN, MOTION, RADII, SHADOWS, SIZES, SPACING } from '@presentation/theme/tokens';

import { type ToastSlot, useOverlays, useOverlayState } from './overlay-store';
import { AppText, BarView } from '../base/app-text';
import { TextButton } from '../controls/text-button';

function useSlotTimeout(slot: ToastSlot, durationMs: number): void {
  const { hideToast } = useOverlays();
  const toast = useOverlayState((state) => state[slot]);

  useTimeout(toast, durationMs, () => hideToast(slot));
}

/** Hides each toast after its time. It is called once, so that a change of screen does not restart the time. */
export function useToastTimeout(): void {
  useSlotTimeout('messageToast', MOTION.toastMs);
  useSlotTimeout('undoToast', MOTION.actionToastMs);
  useSlotTimeout('removalToast', MOTION.actionToastMs);
}

interface Props {
  readonly layer: 'screen' | 'sheet';
}

function SlotToast({ layer, slot }: Props & { readonly slot: ToastSlot }): ReactNode {
  const strings = useStrings();
  const styles = useStyles();
  const { reportError } = useServices();
  const { hideToast } = useOverlays();
  const toast = useOverlayState((state) => state[slot]);
  const isOnTop = useOverlayState(({ isSheetOpen, sheet }) =>
    layer === 'sheet' ? isSheetOpen && sheet?.key === toast?.sheetKey : !isSheetOpen,
  );

  if (toast === null || !isOnTop) return null;
  const { message, undoCallbacks, undoLabel = strings.common.undo } = toast;
  const undoCount = undoCallbacks.length;

  return (
    <View style={[styles.container, undoCount === 0 && styles.nonInteractive]}>
      <BarView style={styles.toast}>
        <AppText color="background" numberOfLines={4} style={styles.message}>
          {undoCount > 1 ? strings.common.appendRemovalCount(message, undoCount) : message}
        </AppText>
        {undoCount > 0 && (
          <TextButton
            label={undoLabel}
            accessibilityHint={message}
            color="inversePrimary"
            onPress={() => {
              hideToast(slot);
              undoCallbacks.forEach((undoChange) => void Promise.resolve(undoChange()).catch(reportError));
            }}
          />
        )}
      </BarView>
    </View>
  );
}

/** Shows the current toasts if `layer` is the topmost one. A new toast appears above those that stay, and moves none. */
export function Toast({ layer }: Props): ReactNode {
  return (
    <>
      <SlotToast layer={layer} slot="messageToast" />
      <SlotToast layer={layer} slot="undoToast" />
      <SlotToast layer={layer} slot="removalToast" />
    </>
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
