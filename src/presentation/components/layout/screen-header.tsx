import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { strings } from '@presentation/i18n/strings';
import { SIZES, SPACING } from '@presentation/theme/tokens';

import { AppText, BarView } from '../base/app-text';
import { IconButton } from '../controls/icon-button';

interface TabHeaderProps {
  readonly title: string;
  /** The control at the end of the header. */
  readonly children?: ReactNode;
}

export function TabHeader({ title, children }: TabHeaderProps): ReactNode {
  return (
    <BarView style={styles.header}>
      <AppText role="heading" variant="title" style={styles.tabTitle}>
        {title}
      </AppText>
      {children}
    </BarView>
  );
}

interface StackHeaderProps extends TabHeaderProps {
  /** Shows a close button with this name instead of the back button. */
  readonly closeLabel?: string;
}

export function StackHeader({ title, closeLabel, children }: StackHeaderProps): ReactNode {
  const navigation = useNavigation();
  return (
    <BarView style={styles.header}>
      <View style={styles.start}>
        <IconButton
          icon={closeLabel === undefined ? 'chevron-back' : 'close'}
          label={closeLabel ?? strings.common.back}
          onPress={() => navigation.goBack()}
        />
      </View>
      <AppText role="heading" variant="heading" numberOfLines={1} style={styles.stackTitle}>
        {title}
      </AppText>
      <View style={styles.end}>{children}</View>
    </BarView>
  );
}

/** Fits the Save button, so that the title is centred with or without one. */
const SIDE_WIDTH = 64;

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
  start: { minWidth: SIDE_WIDTH, alignItems: 'flex-start' },
  end: { minWidth: SIDE_WIDTH, alignItems: 'flex-end' },
});
