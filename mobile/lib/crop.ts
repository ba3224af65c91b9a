import { sizes } from '@/constants/theme';
import {
  centerRectangle,
  clamp,
  getCenter,
  rotateRectangle,
  rotateSize,
  scaleSize,
  type Point,
  type Rectangle,
  type Rotation,
  type Size,
} from '@/lib/geometry';

const MAX_PHOTO_EDGE = 1600;
/** The smallest selection, in points, at which the corner handles remain separately draggable. */
export const MIN_SELECTION_SIDE = sizes.touchTarget;

export interface Crop {
  /** In whole pixels of the original photo, before `rotation` is applied. */
  region: Rectangle;
  rotation: Rotation;
}

/** `area` moves the crop and a corner resizes it. Later handles are drawn over earlier ones. */
export const CROP_HANDLES = ['area', 'topLeft', 'topRight', 'bottomLeft', 'bottomRight'] as const;

export type CropHandle = (typeof CROP_HANDLES)[number];

/** The direction in which each corner points away from the centre. */
export const CORNER_DIRECTIONS: Record<Exclude<CropHandle, 'area'>, Point> = {
  topLeft: { x: -1, y: -1 },
  topRight: { x: 1, y: -1 },
  bottomLeft: { x: -1, y: 1 },
  bottomRight: { x: 1, y: 1 },
};

const NEXT_ROTATIONS: Record<Rotation, Rotation> = { 0: 90, 90: 180, 180: 270, 270: 0 };
const INVERSE_ROTATIONS: Record<Rotation, Rotation> = { 0: 0, 90: 270, 180: 180, 270: 90 };

export function createFullCrop({ width, height }: Size): Crop {
  return { region: { x: 0, y: 0, width, height }, rotation: 0 };
}

/** Maps the framing guide onto a camera photo. See `calculateViewfinderLayout` for `guideRatio`. */
export function createGuideCrop(photoSize: Size, guideRatio: number): Crop {
  const side = Math.round(Math.min(photoSize.width, photoSize.height) * guideRatio);
  const region = centerRectangle({ width: side, height: side }, getCenter(photoSize));
  return { region: { ...region, x: Math.floor(region.x), y: Math.floor(region.y) }, rotation: 0 };
}

export function rotateCrop(crop: Crop): Crop {
  return { ...crop, rotation: NEXT_ROTATIONS[crop.rotation] };
}

/** Limits the long edge to `MAX_PHOTO_EDGE`; never enlarges. */
export function calculateOutputSize(size: Size): Size {
  const scale = Math.min(1, MAX_PHOTO_EDGE / Math.max(size.width, size.height));
  const { width, height } = scaleSize(size, scale);
  return { width: Math.max(1, Math.round(width)), height: Math.max(1, Math.round(height)) };
}

/** The crop's size and position on the rotated photo, for screen readers. */
export function describeCrop(crop: Crop, photoSize: Size): string {
  const { width, height } = rotateSize(photoSize, crop.rotation);
  const region = rotateRectangle(crop.region, photoSize, crop.rotation);
  const formatShare = (ratio: number): string => `${Math.round(ratio * 100)}%`;
  return [
    `${formatShare(region.width / width)} wide`,
    `${formatShare(region.height / height)} high`,
    `${formatShare(region.x / width)} from the left`,
    `${formatShare(region.y / height)} from the top`,
  ].join(', ');
}

export interface CropDrag {
  handle: CropHandle;
  /** In points, along the screen's axes. */
  offset: Point;
}

/** Applies `drag` to a photo displayed at `scale`. The result stays inside the photo. */
export function dragCrop(crop: Crop, photoSize: Size, drag: CropDrag, scale: number): Crop {
  const bounds = rotateSize(photoSize, crop.rotation);
  const region = rotateRectangle(crop.region, photoSize, crop.rotation);
  const direction = drag.handle === 'area' ? { x: 0, y: 0 } : CORNER_DIRECTIONS[drag.handle];

  function dragAxis(axis: keyof Point, dimension: keyof Size): [start: number, length: number] {
    const start = region[axis];
    const length = region[dimension];
    const offset = Math.round(drag.offset[axis] / scale);
    const minLength = Math.min(length, Math.ceil(MIN_SELECTION_SIDE / scale));
    if (direction[axis] < 0) {
      const newLength = clamp(length - offset, minLength, start + length);
      return [start + length - newLength, newLength];
    }
    if (direction[axis] > 0) {
      return [start, clamp(length + offset, minLength, bounds[dimension] - start)];
    }
    return [clamp(start + offset, 0, bounds[dimension] - length), length];
  }

  const [x, width] = dragAxis('x', 'width');
  const [y, height] = dragAxis('y', 'height');
  return {
    ...crop,
    region: rotateRectangle({ x, y, width, height }, bounds, INVERSE_ROTATIONS[crop.rotation]),
  };
}
