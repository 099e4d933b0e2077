import { fireEvent, screen } from '@testing-library/react-native';

import type { TouchPoint } from '@presentation/components/controls/press-guard';

import { runAndFlush } from './screen-actions';

type Element = ReturnType<typeof screen.getByRole>;

/** A button's name, or a function that finds any control. */
type TapTarget = string | RegExp | (() => Element);

export const TAP_INTERVAL_MS = 450;

/** Starts a touch, which React Native first offers to the root view. By default every touch is at the same point. */
export function startTouch(touch: Partial<TouchPoint>): TouchPoint {
  const nativeEvent = { pageX: 300, pageY: 700, timestamp: 0, ...touch };
  screen.getByTestId('press-guard').props.onStartShouldSetResponderCapture({ nativeEvent });
  return nativeEvent;
}

/** Presses `target` as a finger does. `pressControl` presses as a screen reader does, without coordinates. */
export async function tapControl(target: TapTarget, touch: Partial<TouchPoint>): Promise<void> {
  const control = typeof target === 'function' ? target() : screen.getAllByRole('button', { name: target }).at(-1)!;
  await runAndFlush(() => fireEvent.press(control, { nativeEvent: startTouch(touch) }));
}

/** Taps one point repeatedly. Each of `targets` is the control that is at that point by then. */
export async function tapSamePoint(...targets: TapTarget[]): Promise<void> {
  for (const [index, target] of targets.entries()) await tapControl(target, { timestamp: index * TAP_INTERVAL_MS });
}
