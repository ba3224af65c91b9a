import { clamp, type Point, type Size } from '@/lib/geometry';

export const MIN_SCALE = 1;
export const MAX_SCALE = 8;

/** Its translation, like a focal point, is relative to the center of the viewport. */
interface ZoomTransform extends Point {
  scale: number;
}

export const IDENTITY_TRANSFORM: ZoomTransform = { x: 0, y: 0, scale: MIN_SCALE };

/** Moves viewport-sized content by `delta`, without uncovering an edge of `viewport`. */
export function applyPan(transform: ZoomTransform, delta: Point, viewport: Size): ZoomTransform {
  'worklet';
  const maxX = (viewport.width * (transform.scale - 1)) / 2;
  const maxY = (viewport.height * (transform.scale - 1)) / 2;
  return {
    x: clamp(transform.x + delta.x, -maxX, maxX),
    y: clamp(transform.y + delta.y, -maxY, maxY),
    scale: transform.scale,
  };
}

/** Multiplies the scale by `factor`, keeping the content under `focalPoint` stationary. */
export function applyZoom(
  transform: ZoomTransform,
  factor: number,
  focalPoint: Point,
  viewport: Size,
): ZoomTransform {
  'worklet';
  const scale = clamp(transform.scale * factor, MIN_SCALE, MAX_SCALE);
  const growth = scale / transform.scale - 1;
  const delta = {
    x: (transform.x - focalPoint.x) * growth,
    y: (transform.y - focalPoint.y) * growth,
  };
  return applyPan({ ...transform, scale }, delta, viewport);
}
