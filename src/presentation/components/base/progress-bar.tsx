import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '@presentation/theme/theme-context';
import { RADII } from '@presentation/theme/tokens';

interface Props {
  readonly label: string;
  /** From 0 to 1. */
  readonly progress: number;
}

export function ProgressBar({ label, progress }: Props): ReactNode {
  const styles = useStyles();
  const percentage = Math.round(progress * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percentage}%` }]} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: {
    alignSelf: 'stretch',
    height: 6,
    borderRadius: RADII.pill,
    backgroundColor: colors.primaryTint,
    overflow: 'hidden',
  },
  fill: { height: '100%', backgroundColor: colors.primary },
}));
