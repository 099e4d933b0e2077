import { screen, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { getAnimatedStyle } from 'react-native-reanimated';

import { launchWithRecipes } from '@test/support/render-app';
import { performGesture, pressButtons } from '@test/support/screen-actions';

/** The safe-area mock reports a frame of 320 × 640, which a 4:3 photo fills to 320 × 240. */
const CENTER = { x: 160, y: 320 };

const performPinch = (scale: number) => performGesture('viewer-pinch', { scale, focalX: CENTER.x, focalY: CENTER.y });

const queryPhoto = (name: string | RegExp = /^Photo /) => screen.queryByRole('img', { name });

function waitForTransform(expected: { scale?: number; translateX?: number; translateY?: number }) {
  return waitFor(() => {
    const { transform } = getAnimatedStyle(queryPhoto()!) as { transform: object[] };
    expect(Object.assign({}, ...transform)).toMatchObject(expected);
  });
}

beforeEach(async () => {
  await launchWithRecipes({ title: 'Focaccia', photoCount: 2 });
  await pressButtons('Focaccia', 'Cover photo 1 of 2');
});

it('zooms with a pinch, from 1× to 4×', async () => {
  await performPinch(3);
  await waitForTransform({ scale: 3 });

  await performPinch(3);
  await waitForTransform({ scale: 4 });

  await performPinch(0.1);
  await waitForTransform({ scale: 1 });
});

it('toggles between 1× and 2× at the point of a double tap', async () => {
  await performGesture('viewer-double-tap', { ...CENTER, x: 100 });
  await waitForTransform({ scale: 2, translateX: 60 });

  await performGesture('viewer-double-tap', CENTER);
  await waitForTransform({ scale: 1, translateX: expect.closeTo(0) });
});

it('pans while zoomed, as far as the edge, without turning the page or closing', async () => {
  await performPinch(4);

  await performGesture('viewer-drag', { translationX: -200 });
  await performGesture('viewer-drag', { translationY: 500 });

  await waitForTransform({ scale: 4, translateX: -200, translateY: 160 });
  expect(queryPhoto('Photo 1 of 2')).toBeOnTheScreen();
});

it('moves between photos with a swipe, and stops at the last', async () => {
  await performGesture('viewer-drag', { translationX: -150 });
  await performGesture('viewer-drag', { translationX: -150 });
  expect(queryPhoto('Photo 2 of 2')).toBeOnTheScreen();

  await performGesture('viewer-drag', { translationX: 20, velocityX: 900 });
  expect(queryPhoto('Photo 1 of 2')).toBeOnTheScreen();
});

it('turns the page after a pinch that ends just above 1×', async () => {
  await performPinch(1.03);

  await performGesture('viewer-drag', { translationX: -150 });

  expect(queryPhoto('Photo 2 of 2')).toBeOnTheScreen();
});

it('resets the zoom when a button shows another photo', async () => {
  await performPinch(3);
  await pressButtons('Next photo');

  await performPinch(2);

  await waitForTransform({ scale: 2 });
});

it('closes with a swipe down', async () => {
  await performGesture('viewer-drag', { translationY: 150 });

  expect(queryPhoto()).toBeNull();
  expect(screen.getByRole('heading', { name: 'Focaccia' })).toBeOnTheScreen();
});

it.each([
  ['a short drag sideways', { translationX: -30 }, State.END],
  ['a short drag down', { translationY: 30 }, State.END],
  ['a swipe up', { translationY: -150 }, State.END],
  ['a cancelled swipe sideways', { translationX: -150 }, State.CANCELLED],
  ['a cancelled swipe down', { translationY: 150 }, State.CANCELLED],
])('stays on the photo after %s', async (_description, event, endState) => {
  await performGesture('viewer-drag', event, endState);

  expect(queryPhoto('Photo 1 of 2')).toBeOnTheScreen();
});
