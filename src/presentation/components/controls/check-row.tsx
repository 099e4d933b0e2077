import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '@presentation/theme/theme-context';
import { ROW_LAYOUT } from '@presentation/theme/tokens';

import { Touchable, type TouchableProps } from './touchable';
import { Checkbox } from '../base/checkbox';

interface Props extends Omit<TouchableProps, 'style'> {
  readonly label: string;
  readonly isChecked: boolean;
  readonly children: ReactNode;
  /** A separate control at the end of the row. */
  readonly accessory?: ReactNode;
}

/** A row of a `RowGroup` or a `RowList` with a checkbox. */
export function CheckRow({ label, isChecked, children, accessory, ...touchableProps }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Touchable {...touchableProps} role="checkbox" aria-label={label} aria-checked={isChecked} style={styles.target}>
        <Checkbox isChecked={isChecked} />
        <View style={styles.content}>{children}</View>
      </Touchable>
      {accessory}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', backgroundColor: colors.surface },
  target: { ...ROW_LAYOUT, flex: 1 },
  content: { flex: 1 },
}));
