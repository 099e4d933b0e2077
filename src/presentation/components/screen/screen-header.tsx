import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useStrings } from '@presentation/i18n/use-strings';
import { SIZES, SPACING } from '@presentation/theme/tokens';

import { AppText, BarView } from '../base/app-text';
import { IconButton } from '../controls/icon-button';

export function HeaderBar({ children }: { readonly children: ReactNode }): ReactNode {
  return <BarView style={styles.header}>{children}</BarView>;
}

interface TabHeaderProps {
  readonly title: string;
  /** The control at the end of the header. */
  readonly children?: ReactNode;
}

export function TabHeader({ title, children }: TabHeaderProps): ReactNode {
  return (
    <HeaderBar>
      <AppText role="heading" variant="title" numberOfLines={1} adjustsFontSizeToFit style={styles.tabTitle}>
        {title}
      </AppText>
      {children}
    </HeaderBar>
  );
}

interface StackHeaderProps extends TabHeaderProps {
  /** Shows a close button with this name instead of the back button. */
  readonly closeLabel?: string;
  /** The width reserved on each side of the title. It centres the title if `children` fit in it. */
  readonly sideWidth?: number;
}

export function StackHeader({ title, closeLabel, sideWidth = SIDE_WIDTH, children }: StackHeaderProps): ReactNode {
  const strings = useStrings();
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const sideStyle = { minWidth: width / fontScale < NARROW_WINDOW_WIDTH ? SIZES.touchTarget : sideWidth };
  return (
    <HeaderBar>
      <View style={[styles.start, sideStyle]}>
        <IconButton
          icon={closeLabel === undefined ? 'chevron-back' : 'close'}
          label={closeLabel ?? strings.common.back}
          onPress={() => navigation.goBack()}
        />
      </View>
      <AppText role="heading" variant="heading" numberOfLines={2} style={styles.stackTitle}>
        {title}
      </AppText>
      <View style={[styles.end, sideStyle]}>{children}</View>
    </HeaderBar>
  );
}

/** Fits the Save button, so that the title is centred with or without one. */
const SIDE_WIDTH = 64;
/** Below this width at the default text size, a translated title needs the space that would centre it. */
const NARROW_WINDOW_WIDTH = 360;

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: SIZES.touchTarget + 2 * SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  tabTitle: { flex: 1 },
  stackTitle: { flex: 1, textAlign: 'center' },
  start: { alignItems: 'flex-start' },
  end: { alignItems: 'flex-end' },
});
