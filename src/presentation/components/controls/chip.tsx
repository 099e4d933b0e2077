import type { ReactNode } from 'react';

import type { ColorName } from '@presentation/theme/colors';
import { createStylesHook, getSurfaceStyle } from '@presentation/theme/theme-context';
import { RADII, SPACING } from '@presentation/theme/tokens';

import { Touchable, type TouchableProps } from './touchable';
import { AppText } from '../base/app-text';
import { Icon, type IconName } from '../base/icon';

interface Props extends TouchableProps {
  readonly label: string;
  readonly icon?: IconName;
  readonly color?: ColorName;
  /** Set for a chip that has an on and an off state. */
  readonly isSelected?: boolean;
  /** Fills a chip that is a main action, without announcing it as selected. */
  readonly isPrimary?: boolean;
  /** Content after the label. */
  readonly children?: ReactNode;
}

export function Chip(props: Props): ReactNode {
  const { label, icon, color = 'text', isSelected, isPrimary = false, style, children, ...touchableProps } = props;
  const styles = useStyles();
  const isFilled = isSelected ?? isPrimary;
  const contentColor = isFilled ? 'onPrimary' : color;

  return (
    <Touchable
      actionKey={label}
      aria-selected={isSelected}
      {...touchableProps}
      style={[styles.chip, isFilled && styles.filled, style]}
    >
      {icon !== undefined && <Icon name={icon} color={contentColor} size="small" />}
      <AppText variant="bodyBold" color={contentColor} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
      {children}
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  chip: {
    ...getSurfaceStyle(colors, RADII.pill),
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    maxWidth: 260,
    paddingHorizontal: SPACING.md,
  },
  filled: { backgroundColor: colors.primary, borderColor: colors.primary },
  label: { flexShrink: 1, fontSize: 14 },
}));
