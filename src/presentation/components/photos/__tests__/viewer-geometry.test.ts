import { clampTranslation, IDENTITY_TRANSFORM, zoomAtPoint } from '../viewer-geometry';

const viewport = { width: 400, height: 800 };
/** Shown as 400 × 300 at 1×. */
const LANDSCAPE_LAYOUT = { viewport, photo: { width: 1600, height: 1200 } };
/** Shown as 200 × 800 at 1×. */
const TALL_LAYOUT = { viewport, photo: { width: 400, height: 1600 } };
const CENTER = { x: 200, y: 400 };

/** Matches 0 and -0. */
const ZERO = expect.closeTo(0);

describe('clampTranslation', () => {
  it('keeps a translation that leaves no gap', () => {
    const transform = { scale: 4, x: -300, y: 100 };
    expect(clampTranslation(transform, LANDSCAPE_LAYOUT)).toEqual(transform);
  });

  it('stops at the edges of the photo', () => {
    expect(clampTranslation({ scale: 4, x: 999, y: -999 }, LANDSCAPE_LAYOUT)).toEqual({ scale: 4, x: 600, y: -200 });
  });

  it('centres the photo on an axis where it is no larger than the viewport', () => {
    const transform = { scale: 2, x: 50, y: 50 };
    expect(clampTranslation(transform, LANDSCAPE_LAYOUT)).toEqual({ scale: 2, x: 50, y: ZERO });
    expect(clampTranslation(transform, TALL_LAYOUT)).toEqual({ scale: 2, x: ZERO, y: 50 });
  });
});

describe('zoomAtPoint', () => {
  it.each([
    [0.5, 1],
    [2.5, 2.5],
    [9, 4],
  ])('limits a target scale of %d to %d', (targetScale, scale) => {
    expect(zoomAtPoint(IDENTITY_TRANSFORM, targetScale, CENTER, LANDSCAPE_LAYOUT)).toEqual({ scale, x: ZERO, y: ZERO });
  });

  it('keeps the part of the photo under the focal point in position', () => {
    // At 2× and moved by (40, -20), the point (300, 450) is (30, 35) from the photo's centre.
    const { scale, x, y } = zoomAtPoint({ scale: 2, x: 40, y: -20 }, 4, { x: 300, y: 450 }, LANDSCAPE_LAYOUT);

    expect({ x: CENTER.x + x + 30 * scale, y: CENTER.y + y + 35 * scale }).toEqual({ x: 300, y: 450 });
  });

  it('centres the photo when it returns to 1×', () => {
    const transform = zoomAtPoint({ scale: 4, x: 600, y: -200 }, 1, { x: 390, y: 10 }, LANDSCAPE_LAYOUT);
    expect(transform).toEqual({ scale: 1, x: ZERO, y: ZERO });
  });
});
