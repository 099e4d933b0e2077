import type { GestureResponderEvent } from 'react-native';

import type { TouchPoint } from './press-guard';
import { usePressGuard } from './press-guard-context';

/** The click that TalkBack or a keyboard sends has no coordinates. */
function hasCoordinates({ pageX = 0, pageY = 0 }: Partial<TouchPoint>): boolean {
  return pageX !== 0 || pageY !== 0;
}

/** Returns a press handler that calls `onPress` unless the guard drops the touch. `identity` is as in `usePressGuard`. */
export function useGuardedPress(
  onPress: () => void,
  identity: Parameters<typeof usePressGuard>[0],
): (event: GestureResponderEvent) => void {
  const guard = usePressGuard(identity);

  return ({ nativeEvent }) => {
    if (!hasCoordinates(nativeEvent)) return onPress();
    guard.recordTouch(nativeEvent);
    if (guard.claimSequence()) onPress();
  };
}
