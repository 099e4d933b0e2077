import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, ScrollView, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { strings } from '@presentation/i18n/strings';
import { createStylesHook } from '@presentation/theme/theme-context';
import { RADII, SPACING } from '@presentation/theme/tokens';

import { useOverlays } from './overlay-store';
import { AppText } from '../base/app-text';
import { getSwipeDirection } from '../base/swipe-direction';
import { IconButton } from '../controls/icon-button';

interface Props {
  readonly title: string;
  /** Pinned between the title and the scrolling body. */
  readonly header?: ReactNode;
  readonly children: ReactNode;
  /** Buttons, pinned below the body. */
  readonly footer?: ReactNode;
}

/** The layout of every sheet. Pass the component that renders it to `openSheet`. */
export function Sheet({ title, header, children, footer }: Props): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { closeSheet } = useOverlays();
  const dragOffset = useSharedValue(0);

  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  const dragGesture = usePanGesture({
    testID: 'sheet-drag',
    activeOffsetY: SPACING.sm,
    onUpdate: (event) => {
      dragOffset.set(Math.max(0, event.translationY));
    },
    onDeactivate: (event) => {
      if (getSwipeDirection(event.translationY, event.velocityY) > 0) scheduleOnRN(closeSheet);
      else dragOffset.set(withTiming(0));
    },
  });
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));

  return (
    <Animated.View style={[styles.sheet, { paddingBottom: insets.bottom + SPACING.sm }, dragStyle]}>
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false}>
          <View style={styles.grabber} />
          <View style={styles.titleRow}>
            <AppText role="heading" variant="heading" numberOfLines={3} style={styles.title}>
              {title}
            </AppText>
            <IconButton variant="plain" icon="close" label={strings.common.close} onPress={closeSheet} />
          </View>
        </View>
      </GestureDetector>
      {header !== undefined && <View style={styles.block}>{header}</View>}
      <ScrollView keyboardShouldPersistTaps="handled" alwaysBounceVertical={false} contentContainerStyle={styles.block}>
        {children}
      </ScrollView>
      {footer !== undefined && <View style={[styles.block, styles.footer]}>{footer}</View>}
    </Animated.View>
  );
}

const useStyles = createStylesHook((colors) => ({
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
    borderTopWidth: 1,
    borderColor: colors.cardOutline,
    backgroundColor: colors.background,
  },
  grabber: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: SPACING.sm,
    borderRadius: RADII.pill,
    backgroundColor: colors.inputOutline,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', padding: SPACING.xs, paddingLeft: SPACING.lg },
  title: { flex: 1 },
  block: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  footer: { paddingTop: SPACING.sm },
}));
