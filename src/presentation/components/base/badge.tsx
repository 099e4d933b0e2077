import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '@presentation/theme/theme-context';
import { RADII, SIZES, SPACING } from '@presentation/theme/tokens';

import { AppText } from './app-text';

interface Props {
  readonly text: string;
  readonly size?: 'small' | 'large' | 'number';
}

/** Text on a tinted pill. It is not a control. */
export function Badge({ text, size = 'small' }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.badge, size === 'number' && styles.number]}>
      <AppText variant={size === 'large' ? 'bodyBold' : 'captionBold'} color="primary">
        {text}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  badge: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: SIZES.stepNumber,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.card,
    backgroundColor: colors.primaryTint,
  },
  number: { alignItems: 'center', minWidth: SIZES.stepNumber, paddingHorizontal: SPACING.xs },
}));
