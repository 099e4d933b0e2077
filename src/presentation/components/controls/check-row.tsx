import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook, getSurfaceStyle } from '@presentation/theme/theme-context';
import { RADII, SIZES, SPACING } from '@presentation/theme/tokens';

import { Touchable, type TouchableProps } from './touchable';
import { Icon } from '../base/icon';

interface Props extends Omit<TouchableProps, 'style'> {
  readonly label: string;
  readonly isChecked: boolean;
  readonly children: ReactNode;
  /** A separate control at the end of the row. */
  readonly accessory?: ReactNode;
}

export function CheckRow({ label, isChecked, children, accessory, ...touchableProps }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Touchable {...touchableProps} role="checkbox" aria-label={label} aria-checked={isChecked} style={styles.target}>
        <View style={[styles.box, isChecked && styles.checkedBox]}>
          {isChecked && <Icon name="checkmark" color="onPrimary" size="small" />}
        </View>
        <View style={styles.content}>{children}</View>
      </Touchable>
      {accessory}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { ...getSurfaceStyle(colors, RADII.control), flexDirection: 'row' },
  target: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md },
  box: {
    alignItems: 'center',
    justifyContent: 'center',
    width: SIZES.checkbox,
    height: SIZES.checkbox,
    borderRadius: RADII.checkbox,
    borderWidth: 1.5,
    borderColor: colors.inputOutline,
  },
  checkedBox: { backgroundColor: colors.primary, borderColor: colors.primary },
  content: { flex: 1 },
}));
