const MIN_SWIPE_DISTANCE = 80;

/** How far ahead the velocity is projected, so that a short, fast flick counts as a swipe. */
const PROJECTION_SECONDS = 0.15;

/** Returns the sign of a finished drag along one axis, or 0 if it was too short and too slow to be a swipe. */
export function getSwipeDirection(translation: number, velocity: number): number {
  'worklet';
  const projectedDistance = translation + velocity * PROJECTION_SECONDS;
  const isSwipe = Math.abs(projectedDistance) >= MIN_SWIPE_DISTANCE && projectedDistance * translation > 0;
  return isSwipe ? Math.sign(translation) : 0;
}
