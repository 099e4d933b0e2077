import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '@presentation/theme/theme-context';
import { RADII, SIZES } from '@presentation/theme/tokens';

import { Icon } from './icon';

/** Only the drawing. The control around it carries the role and the state. */
export function Checkbox({ isChecked }: { readonly isChecked: boolean | 'mixed' }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.box, isChecked && styles.checkedBox]}>
      {isChecked && <Icon name={isChecked === 'mixed' ? 'remove' : 'checkmark'} color="onPrimary" size="small" />}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  box: {
    alignItems: 'center',
    justifyContent: 'center',
    width: SIZES.checkbox,
    height: SIZES.checkbox,
    borderRadius: RADII.checkbox,
    borderWidth: 1.5,
    borderColor: colors.inputOutline,
    backgroundColor: colors.surface,
  },
  checkedBox: { backgroundColor: colors.primary, borderColor: colors.primary },
}));
