import { Fragment, type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAndroidBack } from '@presentation/hooks/use-android-back';
import { useTimeout } from '@presentation/hooks/use-timeout';
import { FIXED_COLORS } from '@presentation/theme/colors';
import { MOTION, SPACING } from '@presentation/theme/tokens';

import { useOverlays, useOverlayState } from './overlay-store';
import { Toast } from './toast';
import { GuardedPressable } from '../controls/guarded-pressable';

/**
 * Draws the open sheet above the navigator. It is a view and not a native modal, because iOS drops a picker or a
 * share sheet that opens while a modal closes.
 */
export function SheetHost(): ReactNode {
  const { dismissSheet } = useOverlays();
  const sheet = useOverlayState((state) => state.sheet);
  const isOpen = useOverlayState((state) => state.isSheetOpen);
  const insets = useSafeAreaInsets();
  const [unmountedSheet, setUnmountedSheet] = useState(sheet);
  const openFraction = useSharedValue(0);

  useAndroidBack(isOpen, dismissSheet);

  useEffect(() => {
    const duration = isOpen ? MOTION.sheetInMs : MOTION.sheetOutMs;
    openFraction.set(withTiming(isOpen ? 1 : 0, { duration, easing: Easing.out(Easing.cubic) }));
  }, [isOpen, openFraction]);

  useTimeout(isOpen ? null : sheet, MOTION.sheetOutMs, () => setUnmountedSheet(sheet));

  const fadeStyle = useAnimatedStyle(() => ({ opacity: openFraction.get() }));
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: `${(1 - openFraction.get()) * 100}%` }] }));

  if (sheet === null || sheet === unmountedSheet) return null;

  return (
    <View aria-hidden={!isOpen} collapsable={false} style={StyleSheet.absoluteFill}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, fadeStyle]} />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.container, { paddingTop: insets.top + SPACING.xl }]}
      >
        <GuardedPressable
          testID="sheet-backdrop"
          aria-hidden
          focusable={false}
          onPress={dismissSheet}
          style={StyleSheet.absoluteFill}
        />
        <Animated.View
          role="dialog"
          aria-modal
          accessibilityViewIsModal
          onAccessibilityEscape={dismissSheet}
          style={[styles.slider, !isOpen && styles.closing, slideStyle]}
        >
          <Toast layer="sheet" />
          <Fragment key={sheet.key}>{sheet.content}</Fragment>
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: FIXED_COLORS.scrim },
  container: { flex: 1, justifyContent: 'flex-end' },
  slider: { alignSelf: 'center', flexShrink: 1, width: '100%', maxWidth: 560 },
  closing: { pointerEvents: 'none' },
});
