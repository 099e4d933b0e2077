/** The longest pause between two touches of one sequence. */
const MAX_INTERVAL_MS = 600;

/** The greatest distance between two touches of one sequence, in points: about half of the smallest target. */
const MAX_DISTANCE = 24;

export interface TouchPoint {
  readonly pageX: number;
  readonly pageY: number;
  /** The system's monotonic time of the touch in milliseconds, which a busy JavaScript thread does not delay. */
  readonly timestamp: number;
}

/**
 * Groups quick touches at one point into a sequence, such as a double or triple tap, and lets only one control act on
 * each sequence.
 */
export interface PressGuard {
  /** Adds `touch` to the current sequence, or starts a new sequence with it. */
  readonly recordTouch: (touch: TouchPoint) => void;
  /** Returns whether the control may act: true unless another `controlKey` has claimed the current sequence. */
  readonly claimSequence: (controlKey: string) => boolean;
}

function isSameSequence(previousTouch: TouchPoint, touch: TouchPoint): boolean {
  const distance = Math.hypot(touch.pageX - previousTouch.pageX, touch.pageY - previousTouch.pageY);
  return distance <= MAX_DISTANCE && touch.timestamp - previousTouch.timestamp <= MAX_INTERVAL_MS;
}

export function createPressGuard(): PressGuard {
  let sequence: { lastTouch: TouchPoint; ownerKey?: string } | null = null;

  return {
    recordTouch(touch) {
      if (sequence !== null && isSameSequence(sequence.lastTouch, touch)) sequence.lastTouch = touch;
      else sequence = { lastTouch: touch };
    },

    claimSequence(controlKey) {
      if (sequence === null) return true;
      sequence.ownerKey ??= controlKey;
      return sequence.ownerKey === controlKey;
    },
  };
}
