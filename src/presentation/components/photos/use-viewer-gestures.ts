import clamp from 'lodash/clamp';
import {
  type ComposedGesture,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { getSwipeDirection } from '@presentation/components/base/swipe-direction';

import {
  clampTranslation,
  IDENTITY_TRANSFORM,
  type ViewerLayout,
  ZOOM,
  zoomAtPoint,
  type ZoomTransform,
} from './viewer-geometry';

const MAX_TAP_DISTANCE = 24;

/** A drag reports its translation from where it activated, so the first few points do not show its direction. */
const MIN_DIRECTION_DISTANCE = 8;

/** A smaller scale looks like 1×, yet a swipe would pan instead of turning the page. */
const MIN_ZOOMED_SCALE = 1.1;

interface Options {
  readonly layout: ViewerLayout;
  readonly index: number;
  readonly photoCount: number;
  readonly onIndexChange: (index: number) => void;
  readonly onClose: () => void;
}

interface ViewerGestures {
  readonly gesture: ComposedGesture;
  readonly zoom: SharedValue<ZoomTransform>;
  /** The index of the photo in view, fractional during a swipe. */
  readonly pagePosition: SharedValue<number>;
  /** How far the photo has been dragged down. */
  readonly closeOffset: SharedValue<number>;
  readonly showPhoto: (index: number) => void;
}

export function useViewerGestures({ layout, index, photoCount, onIndexChange, onClose }: Options): ViewerGestures {
  const zoom = useSharedValue(IDENTITY_TRANSFORM);
  const pagePosition = useSharedValue(index);
  const closeOffset = useSharedValue(0);
  const dragMode = useSharedValue<'undecided' | 'pan' | 'page' | 'close'>('undecided');

  function showPhoto(targetIndex: number): void {
    const newIndex = clamp(targetIndex, 0, photoCount - 1);
    zoom.set(IDENTITY_TRANSFORM);
    pagePosition.set(withTiming(newIndex));
    onIndexChange(newIndex);
  }

  const pinch = usePinchGesture({
    testID: 'viewer-pinch',
    onActivate: () => {
      // Two fingers also drive the drag, which must not turn the page or close the viewer.
      dragMode.set('pan');
      pagePosition.set(withTiming(index));
      closeOffset.set(withTiming(0));
    },
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      zoom.set(zoomAtPoint(zoom.get(), zoom.get().scale * scaleChange, { x: focalX, y: focalY }, layout));
    },
    onDeactivate: () => {
      if (zoom.get().scale < MIN_ZOOMED_SCALE) zoom.set(IDENTITY_TRANSFORM);
    },
  });

  const doubleTap = useTapGesture({
    testID: 'viewer-double-tap',
    numberOfTaps: 2,
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: ({ x, y }) => {
      const targetScale = zoom.get().scale > ZOOM.min ? ZOOM.min : ZOOM.doubleTap;
      zoom.set(withTiming({ ...zoomAtPoint(zoom.get(), targetScale, { x, y }, layout) }));
    },
  });

  const drag = usePanGesture({
    testID: 'viewer-drag',
    averageTouches: true,
    onBegin: () => {
      dragMode.set(zoom.get().scale > ZOOM.min ? 'pan' : 'undecided');
    },
    onUpdate: ({ translationX, translationY, changeX, changeY }) => {
      if (dragMode.get() === 'undecided' && Math.hypot(translationX, translationY) >= MIN_DIRECTION_DISTANCE) {
        dragMode.set(Math.abs(translationX) > Math.abs(translationY) ? 'page' : 'close');
      }
      const { scale, x, y } = zoom.get();
      if (dragMode.get() === 'pan') zoom.set(clampTranslation({ scale, x: x + changeX, y: y + changeY }, layout));
      if (dragMode.get() === 'page') pagePosition.set(index - translationX / layout.viewport.width);
      if (dragMode.get() === 'close') closeOffset.set(Math.max(0, translationY));
    },
    onDeactivate: ({ translationX, translationY, velocityX, velocityY, canceled }) => {
      const directionX = canceled ? 0 : getSwipeDirection(translationX, velocityX);
      const directionY = canceled ? 0 : getSwipeDirection(translationY, velocityY);
      if (dragMode.get() === 'page') scheduleOnRN(showPhoto, index - directionX);
      if (dragMode.get() !== 'close') return;
      if (directionY > 0) scheduleOnRN(onClose);
      else closeOffset.set(withTiming(0));
    },
  });

  return { gesture: useSimultaneousGestures(pinch, doubleTap, drag), zoom, pagePosition, closeOffset, showPhoto };
}
