import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook } from '@presentation/theme/theme-context';
import { CONTENT_COLUMN, SPACING } from '@presentation/theme/tokens';

import { ButtonRow } from '../controls/button-row';

interface Props {
  /** True in a tab, where the tab bar covers the bottom inset. */
  readonly isAboveTabBar?: boolean;
  readonly children: ReactNode;
}

/** The main buttons of a screen, pinned above the home indicator. */
export function ActionBar({ isAboveTabBar = false, children }: Props): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.bar, { paddingBottom: Math.max(isAboveTabBar ? 0 : insets.bottom, SPACING.md) }]}>
      <View style={styles.column}>
        <ButtonRow>{children}</ButtonRow>
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: { paddingTop: SPACING.md, borderTopWidth: 1, borderColor: colors.cardOutline, backgroundColor: colors.surface },
  column: { ...CONTENT_COLUMN, paddingHorizontal: SPACING.lg },
}));
