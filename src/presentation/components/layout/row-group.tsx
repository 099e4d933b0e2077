import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook, getSurfaceStyle } from '@presentation/theme/theme-context';
import { RADII } from '@presentation/theme/tokens';

interface GroupedRowProps {
  readonly isFirst: boolean;
  readonly isLast: boolean;
  readonly children: ReactNode;
}

/** One row's part of its group's card, so that a virtualised list can draw the card row by row. */
export function GroupedRow({ isFirst, isLast, children }: GroupedRowProps): ReactNode {
  const styles = useStyles();
  return <View style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}>{children}</View>;
}

/** A card with a rule between its children. */
export function RowGroup({ children }: { readonly children: ReactNode }): ReactNode {
  const rows = Children.toArray(children);
  return (
    <View>
      {Children.map(rows, (row, index) => (
        <GroupedRow isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </GroupedRow>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { ...getSurfaceStyle(colors, 0), borderBottomWidth: 0, overflow: 'hidden' },
  firstRow: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  lastRow: { borderBottomWidth: 1, borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
}));
