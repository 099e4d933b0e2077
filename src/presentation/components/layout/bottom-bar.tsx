import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook } from '@presentation/theme/theme-context';
import { SIZES, SPACING } from '@presentation/theme/tokens';

import { AppText, BarView } from '../base/app-text';
import { Icon, type IconName } from '../base/icon';
import { Touchable, type TouchableProps } from '../controls/touchable';

interface BottomBarProps {
  readonly role: 'tablist' | 'toolbar';
  readonly children: ReactNode;
}

/** A row of `BottomBarButton`s at the bottom of the window. It covers the safe-area insets. */
export function BottomBar({ role, children }: BottomBarProps): ReactNode {
  const styles = useStyles();
  const { left, right, bottom } = useSafeAreaInsets();
  return (
    <BarView role={role} style={[styles.bar, { paddingLeft: left, paddingRight: right, paddingBottom: bottom }]}>
      {children}
    </BarView>
  );
}

interface BottomBarButtonProps extends Omit<TouchableProps, 'style'> {
  readonly icon: IconName;
  readonly label: string;
  readonly isMuted?: boolean;
}

export function BottomBarButton({ icon, label, isMuted = false, ...touchableProps }: BottomBarButtonProps): ReactNode {
  const styles = useStyles();
  const color = isMuted ? 'mutedText' : 'primary';
  return (
    <Touchable aria-label={label} {...touchableProps} style={styles.button}>
      <Icon name={icon} color={color} size="large" />
      <AppText
        variant={isMuted ? 'caption' : 'captionBold'}
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: { flexDirection: 'row', borderTopWidth: 1, borderColor: colors.cardOutline, backgroundColor: colors.surface },
  button: { flex: 1, alignItems: 'center', justifyContent: 'center', minHeight: SIZES.tabBar, paddingTop: SPACING.xs },
  label: { fontSize: 11 },
}));
