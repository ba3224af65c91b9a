export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export type Rectangle = Point & Size;

/** Clockwise, in degrees. */
export type Rotation = 0 | 90 | 180 | 270;

export function clamp(value: number, minimum: number, maximum: number): number {
  'worklet';
  return Math.min(Math.max(value, minimum), maximum);
}

export function getCenter(size: Size): Point {
  return { x: size.width / 2, y: size.height / 2 };
}

export function centerRectangle({ width, height }: Size, center: Point): Rectangle {
  return { x: center.x - width / 2, y: center.y - height / 2, width, height };
}

export function scaleSize(size: Size, scale: number): Size {
  return { width: size.width * scale, height: size.height * scale };
}

export function rotateSize({ width, height }: Size, rotation: Rotation): Size {
  return rotation % 180 === 0 ? { width, height } : { width: height, height: width };
}

/** Returns the coordinates of `rectangle` after its container is rotated by `rotation`. */
export function rotateRectangle(
  rectangle: Rectangle,
  containerSize: Size,
  rotation: Rotation,
): Rectangle {
  const rightMargin = containerSize.width - rectangle.x - rectangle.width;
  const bottomMargin = containerSize.height - rectangle.y - rectangle.height;
  const origins: Record<Rotation, Point> = {
    0: { x: rectangle.x, y: rectangle.y },
    90: { x: bottomMargin, y: rectangle.x },
    180: { x: rightMargin, y: bottomMargin },
    270: { x: rectangle.y, y: rightMargin },
  };
  return { ...origins[rotation], ...rotateSize(rectangle, rotation) };
}

/** Returns `start` at a `progress` of 0 and `end` at 1. */
export function interpolateRectangle(
  start: Rectangle,
  end: Rectangle,
  progress: number,
): Rectangle {
  const interpolateField = (field: keyof Rectangle): number =>
    start[field] * (1 - progress) + end[field] * progress;
  return {
    x: interpolateField('x'),
    y: interpolateField('y'),
    width: interpolateField('width'),
    height: interpolateField('height'),
  };
}

interface AbsoluteLayout extends Size {
  position: 'absolute';
  left: number;
  top: number;
}

export function toAbsoluteLayout({ x, y, width, height }: Rectangle): AbsoluteLayout {
  return { position: 'absolute', left: x, top: y, width, height };
}
