import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCounter } from '@presentation/i18n/formatting/neutral-formats';
import { FIXED_COLORS } from '@presentation/theme/colors';
import { RADII, SPACING } from '@presentation/theme/tokens';

import { AppText } from '../base/app-text';

export function PhotoCounter({ index, count }: { readonly index: number; readonly count: number }): ReactNode {
  if (count < 2) return null;
  return (
    <View style={styles.counter}>
      <AppText variant="captionBold" style={styles.text}>
        {formatCounter(index, count)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  counter: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: FIXED_COLORS.scrim,
  },
  text: { color: FIXED_COLORS.onScrim },
});
