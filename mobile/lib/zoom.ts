export const MIN_SCALE = 1;
export const MAX_SCALE = 8;

/** Relative to the center of the viewport. */
export interface Offset {
  x: number;
  y: number;
}

export interface ZoomTransform extends Offset {
  scale: number;
}

export interface Viewport {
  width: number;
  height: number;
}

export const IDENTITY_TRANSFORM: ZoomTransform = { x: 0, y: 0, scale: MIN_SCALE };

function clampValue(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(max, Math.max(min, value));
}

/** Moves viewport-sized content by `delta`, without uncovering an edge of `viewport`. */
export function applyPan(
  transform: ZoomTransform,
  delta: Offset,
  viewport: Viewport,
): ZoomTransform {
  'worklet';
  const maxX = (viewport.width * (transform.scale - 1)) / 2;
  const maxY = (viewport.height * (transform.scale - 1)) / 2;
  return {
    x: clampValue(transform.x + delta.x, -maxX, maxX),
    y: clampValue(transform.y + delta.y, -maxY, maxY),
    scale: transform.scale,
  };
}

/** Multiplies the scale by `factor`, keeping the content under `focalPoint` stationary. */
export function applyZoom(
  transform: ZoomTransform,
  factor: number,
  focalPoint: Offset,
  viewport: Viewport,
): ZoomTransform {
  'worklet';
  const scale = clampValue(transform.scale * factor, MIN_SCALE, MAX_SCALE);
  const growth = scale / transform.scale - 1;
  const delta = {
    x: (transform.x - focalPoint.x) * growth,
    y: (transform.y - focalPoint.y) * growth,
  };
  return applyPan({ ...transform, scale }, delta, viewport);
}
