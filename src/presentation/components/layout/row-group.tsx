import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook, getSurfaceStyle } from '@presentation/theme/theme-context';
import { RADII } from '@presentation/theme/tokens';

/** A card with a rule between its children. */
export function RowGroup({ children }: { readonly children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      {Children.map(Children.toArray(children), (row, index) => (
        <View style={index > 0 && styles.ruledRow}>{row}</View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  group: getSurfaceStyle(colors, RADII.card),
  ruledRow: { borderTopWidth: 1, borderColor: colors.cardOutline },
}));
