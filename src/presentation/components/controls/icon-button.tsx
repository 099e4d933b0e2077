import type { ReactNode } from 'react';

import type { ColorName } from '@presentation/theme/colors';
import { createStylesHook, getSurfaceStyle } from '@presentation/theme/theme-context';
import { RADII } from '@presentation/theme/tokens';

import { Touchable, type TouchableProps } from './touchable';
import { Icon, type IconName } from '../base/icon';

interface Props extends TouchableProps {
  readonly label: string;
  readonly icon: IconName;
  readonly color?: ColorName;
  readonly variant?: 'outlined' | 'filled' | 'plain';
}

const DEFAULT_COLORS = { outlined: 'text', filled: 'onPrimary', plain: 'mutedText' } as const;

export function IconButton({ label, icon, color, variant = 'outlined', style, ...touchableProps }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} {...touchableProps} style={[styles.button, styles[variant], style]}>
      <Icon name={icon} color={color ?? DEFAULT_COLORS[variant]} size={variant === 'filled' ? 'large' : 'medium'} />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: { alignItems: 'center', justifyContent: 'center' },
  outlined: getSurfaceStyle(colors, RADII.pill),
  filled: { borderRadius: RADII.pill, backgroundColor: colors.primary },
  plain: {},
}));
