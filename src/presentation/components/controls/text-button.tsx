import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '@presentation/theme/colors';
import { SPACING } from '@presentation/theme/tokens';

import { Touchable, type TouchableProps } from './touchable';
import { AppText } from '../base/app-text';

interface Props extends Omit<TouchableProps, 'style'> {
  readonly label: string;
  readonly color?: ColorName;
}

export function TextButton({ label, color = 'primary', ...touchableProps }: Props): ReactNode {
  return (
    <Touchable aria-label={label} {...touchableProps} style={styles.button}>
      <AppText variant="bodyBold" color={color}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: SPACING.xs },
});
