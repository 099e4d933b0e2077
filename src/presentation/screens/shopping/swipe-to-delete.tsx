import { type ReactNode, useLayoutEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Icon } from '@presentation/components/base/icon';
import { getSwipeDirection } from '@presentation/components/base/swipe-direction';
import { usePressGuard } from '@presentation/components/controls/press-guard-context';
import { createStylesHook } from '@presentation/theme/theme-context';
import { SPACING } from '@presentation/theme/tokens';

interface Props {
  readonly itemId: string;
  readonly onDelete: () => void;
  readonly children: ReactNode;
}

/** Calls `onDelete` after a swipe to either side. */
export function SwipeToDelete({ itemId, onDelete, children }: Props): ReactNode {
  const styles = useStyles();
  const dragOffset = useSharedValue(0);
  const { claimSequence } = usePressGuard();

  // The list recycles this view for other items.
  useLayoutEffect(() => dragOffset.set(0), [itemId, dragOffset]);

  function deleteItem(): void {
    if (claimSequence()) onDelete();
  }

  const swipeGesture = usePanGesture({
    testID: `swipe-${itemId}`,
    activeOffsetX: [-SPACING.lg, SPACING.lg],
    failOffsetY: [-SPACING.lg, SPACING.lg],
    onUpdate: (event) => {
      dragOffset.set(event.translationX);
    },
    onDeactivate: (event) => {
      if (!event.canceled && getSwipeDirection(event.translationX, event.velocityX) !== 0) scheduleOnRN(deleteItem);
      dragOffset.set(withTiming(0));
    },
  });
  const rowStyle = useAnimatedStyle(() => ({ transform: [{ translateX: dragOffset.get() }] }));
  const backdropStyle = useAnimatedStyle(() => ({ opacity: dragOffset.get() === 0 ? 0 : 1 }));

  return (
    <GestureDetector gesture={swipeGesture}>
      <View collapsable={false}>
        <Animated.View style={[StyleSheet.absoluteFill, styles.backdrop, backdropStyle]}>
          <Icon name="trash-outline" color="onPrimary" />
          <Icon name="trash-outline" color="onPrimary" />
        </Animated.View>
        <Animated.View style={rowStyle}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createStylesHook((colors) => ({
  backdrop: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.lg,
    backgroundColor: colors.danger,
  },
}));
