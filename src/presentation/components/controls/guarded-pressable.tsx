import type { ReactNode } from 'react';
// eslint-disable-next-line no-restricted-imports -- This component adds the guard that the rule requires.
import { Pressable, type PressableProps } from 'react-native';

import { useGuardedPress } from './use-guarded-press';

export interface GuardedPressableProps extends Omit<PressableProps, 'onPress' | 'onAccessibilityTap'> {
  readonly onPress: () => void;
  /** Names what a press does, for the press guard. Defaults to `aria-label`. */
  readonly actionKey?: string;
}

/**
 * A `Pressable` that ignores the later taps of a double or triple tap if the first went to another control, or has
 * changed this one's `actionKey`, `aria-checked` or `aria-selected`.
 */
export function GuardedPressable({ onPress, actionKey, ...props }: GuardedPressableProps): ReactNode {
  const handlePress = useGuardedPress(onPress, [
    actionKey ?? props['aria-label'],
    props['aria-checked'],
    props['aria-selected'],
  ]);

  return (
    <Pressable
      {...props}
      onPress={handlePress}
      // Without this handler, VoiceOver simulates a touch at the control's centre, which the guard could drop.
      onAccessibilityTap={props.disabled === true ? undefined : () => onPress()}
    />
  );
}
