export const ZOOM = { min: 1, doubleTap: 2, max: 4 } as const;

export interface Size {
  readonly width: number;
  readonly height: number;
}

interface Point {
  readonly x: number;
  readonly y: number;
}

/** The photo is scaled about the centre of the viewport, and then moved by `x` and `y`. */
export interface ZoomTransform extends Point {
  readonly scale: number;
}

export interface ViewerLayout {
  readonly viewport: Size;
  /** In pixels. Only its aspect ratio matters. */
  readonly photo: Size;
}

export const IDENTITY_TRANSFORM: ZoomTransform = { scale: ZOOM.min, x: 0, y: 0 };

function clampValue(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

/** Limits the translation, so that the photo never leaves a gap at an edge that it could cover. */
export function clampTranslation({ scale, x, y }: ZoomTransform, { viewport, photo }: ViewerLayout): ZoomTransform {
  'worklet';
  const shownScale = scale * Math.min(viewport.width / photo.width, viewport.height / photo.height);
  const maxX = Math.max(0, (photo.width * shownScale - viewport.width) / 2);
  const maxY = Math.max(0, (photo.height * shownScale - viewport.height) / 2);
  return { scale, x: clampValue(x, -maxX, maxX), y: clampValue(y, -maxY, maxY) };
}

/** Zooms to `targetScale`, within the limits, and keeps the part of the photo under `focalPoint` where it is. */
export function zoomAtPoint(
  transform: ZoomTransform,
  targetScale: number,
  focalPoint: Point,
  layout: ViewerLayout,
): ZoomTransform {
  'worklet';
  const scale = clampValue(targetScale, ZOOM.min, ZOOM.max);
  const ratio = scale / transform.scale;
  const focalX = focalPoint.x - layout.viewport.width / 2;
  const focalY = focalPoint.y - layout.viewport.height / 2;
  const x = focalX - (focalX - transform.x) * ratio;
  const y = focalY - (focalY - transform.y) * ratio;
  return clampTranslation({ scale, x, y }, layout);
}
