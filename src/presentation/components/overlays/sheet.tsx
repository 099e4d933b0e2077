import { type ReactNode, useEffect } from 'react';
import { ScrollView, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { useAnnouncement } from '@presentation/hooks/use-announcement';
import { useStrings } from '@presentation/i18n/use-strings';
import { createStylesHook } from '@presentation/theme/theme-context';
import { RADII, SPACING } from '@presentation/theme/tokens';

import { useOverlays, useOverlayState } from './overlay-store';
import { AppText, BarView } from '../base/app-text';
import { Notice } from '../base/notice';
import { getSwipeDirection } from '../base/swipe-direction';
import { Button } from '../controls/button';
import { ButtonRow } from '../controls/button-row';
import { IconButton } from '../controls/icon-button';

interface Props {
  readonly title: string;
  /** Pinned between the title and the scrolling body. */
  readonly header?: ReactNode;
  readonly children: ReactNode;
  /** Buttons, pinned below the body. */
  readonly footer?: ReactNode;
  /** If true, dismissing the sheet replaces `footer` with a question. */
  readonly hasUnsavedInput?: boolean;
}

function DiscardPrompt(): ReactNode {
  const strings = useStrings();
  const { closeSheet, setSheetInputStatus } = useOverlays();

  useAnnouncement(strings.common.discardTitle);

  return (
    <>
      <Notice icon="alert-circle-outline" title={strings.common.discardTitle} />
      <ButtonRow>
        <Button variant="secondary" label={strings.common.keepEditing} onPress={() => setSheetInputStatus('changed')} />
        <Button variant="danger" label={strings.common.discard} onPress={closeSheet} />
      </ButtonRow>
    </>
  );
}

/** The layout of every sheet. Pass the component that renders it to `openSheet`. */
export function Sheet({ title, header, children, footer, hasUnsavedInput = false }: Props): ReactNode {
  const strings = useStrings();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { dismissSheet, setSheetInputStatus } = useOverlays();
  const isConfirmingDiscard = useOverlayState((state) => state.sheetInputStatus === 'confirmingDiscard');
  const dragOffset = useSharedValue(0);

  useAnnouncement(title);
  useEffect(
    () => setSheetInputStatus(hasUnsavedInput ? 'changed' : 'unchanged'),
    [hasUnsavedInput, setSheetInputStatus],
  );

  const dragGesture = usePanGesture({
    testID: 'sheet-drag',
    activeOffsetY: SPACING.sm,
    onUpdate: (event) => {
      dragOffset.set(Math.max(0, event.translationY));
    },
    onDeactivate: (event) => {
      const isSwipeDown = !event.canceled && getSwipeDirection(event.translationY, event.velocityY) > 0;
      if (isSwipeDown) scheduleOnRN(dismissSheet);
      if (!isSwipeDown || hasUnsavedInput) dragOffset.set(withTiming(0));
    },
  });
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));

  return (
    <Animated.View style={[styles.sheet, { paddingBottom: insets.bottom + SPACING.sm }, dragStyle]}>
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false}>
          <View style={styles.grabber} />
          <BarView style={styles.titleRow}>
            <AppText role="heading" variant="heading" numberOfLines={3} style={styles.title}>
              {title}
            </AppText>
            <IconButton variant="plain" icon="close" label={strings.common.close} onPress={dismissSheet} />
          </BarView>
        </View>
      </GestureDetector>
      {header !== undefined && <View style={styles.block}>{header}</View>}
      <ScrollView keyboardShouldPersistTaps="handled" alwaysBounceVertical={false} contentContainerStyle={styles.block}>
        {children}
      </ScrollView>
      {footer !== undefined && (
        <View style={[styles.block, styles.footer]}>{isConfirmingDiscard ? <DiscardPrompt /> : footer}</View>
      )}
    </Animated.View>
  );
}

const useStyles = createStylesHook((colors) => ({
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
    boxShadow: `0 0 0 1px ${colors.cardOutline}`,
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
  titleRow: { flexDirection: 'row', alignItems: 'flex-start', padding: SPACING.xs, paddingLeft: SPACING.lg },
  title: { flex: 1, alignSelf: 'center', marginVertical: SPACING.sm },
  block: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  footer: { paddingTop: SPACING.sm },
}));
