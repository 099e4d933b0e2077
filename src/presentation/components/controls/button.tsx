import type { ReactNode } from 'react';

import type { ColorName } from '@presentation/theme/colors';
import { createStylesHook } from '@presentation/theme/theme-context';
import { RADII, SIZES, SPACING } from '@presentation/theme/tokens';

import { Touchable, type TouchableProps } from './touchable';
import { AppText } from '../base/app-text';
import { Icon, type IconName } from '../base/icon';

const TEXT_COLORS = {
  primary: 'onPrimary',
  secondary: 'primary',
  danger: 'onPrimary',
  dangerOutline: 'danger',
  dashed: 'primary',
} as const satisfies Record<string, ColorName>;

interface Props extends TouchableProps {
  readonly label: string;
  readonly icon?: IconName;
  readonly variant?: keyof typeof TEXT_COLORS;
}

export function Button({ label, icon, variant = 'primary', style, ...touchableProps }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} {...touchableProps} style={[styles.button, styles[variant], style]}>
      {icon !== undefined && <Icon name={icon} color={TEXT_COLORS[variant]} />}
      <AppText variant="bodyBold" color={TEXT_COLORS[variant]} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: SIZES.button,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
  },
  label: { flexShrink: 1, textAlign: 'center' },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.primaryTint },
  danger: { backgroundColor: colors.danger },
  dangerOutline: { borderWidth: 1, borderColor: colors.danger },
  dashed: { minHeight: SIZES.touchTarget, borderWidth: 1, borderStyle: 'dashed', borderColor: colors.primary },
}));
