import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { MOTION, SIZES } from '@presentation/theme/tokens';

import { GuardedPressable, type GuardedPressableProps } from './guarded-pressable';

export interface TouchableProps extends Omit<GuardedPressableProps, 'style'> {
  readonly style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, a 44-point target and feedback when pressed. */
export function Touchable({ role = 'button', style, disabled, ...pressableProps }: TouchableProps): ReactNode {
  const isMotionReduced = useReducedMotion();

  return (
    <GuardedPressable
      {...pressableProps}
      role={role}
      disabled={disabled}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        pressed && !isMotionReduced && styles.scaled,
        disabled === true && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: SIZES.touchTarget, minHeight: SIZES.touchTarget },
  pressed: { opacity: 0.8 },
  scaled: { transform: [{ scale: MOTION.pressScale }] },
  disabled: { opacity: 0.4 },
});
