import { sizes } from '@/constants/theme';
import { CORNER_DIRECTIONS, type Crop, type CropHandle } from '@/lib/crop';
import {
  centerRectangle,
  clamp,
  rotateRectangle,
  rotateSize,
  scaleSize,
  type Point,
  type Rectangle,
  type Size,
} from '@/lib/geometry';

/** Keeps the corner handles inside the editor. */
const EDITOR_PADDING = 24;
/** The share of the editor that a small selection is magnified to, leaving room to extend it. */
const SELECTION_FILL_RATIO = 0.75;
/** Magnification stops at this many points per pixel. */
const MAX_SCALE = 1;

/** The points per pixel at which `size` fills the editor's padded area. */
export function calculateFitScale(size: Size, editorSize: Size): number {
  return Math.min(
    (editorSize.width - 2 * EDITOR_PADDING) / size.width,
    (editorSize.height - 2 * EDITOR_PADDING) / size.height,
  );
}

/**
 * Returns the bounds of the rotated photo in the editor. A small selection is magnified and
 * centred, so that one stamp on an album page can be cropped precisely.
 */
export function calculatePhotoBounds(crop: Crop, photoSize: Size, editorSize: Size): Rectangle {
  const rotatedSize = rotateSize(photoSize, crop.rotation);
  const region = rotateRectangle(crop.region, photoSize, crop.rotation);
  const scale = Math.max(
    calculateFitScale(rotatedSize, editorSize),
    Math.min(MAX_SCALE, SELECTION_FILL_RATIO * calculateFitScale(region, editorSize)),
  );
  const size = scaleSize(rotatedSize, scale);

  function calculateOrigin(axis: keyof Point, dimension: keyof Size): number {
    const freeSpace = editorSize[dimension] - size[dimension];
    if (freeSpace >= 2 * EDITOR_PADDING) return freeSpace / 2;
    const selectionCenter = (region[axis] + region[dimension] / 2) * scale;
    return clamp(
      editorSize[dimension] / 2 - selectionCenter,
      freeSpace - EDITOR_PADDING,
      EDITOR_PADDING,
    );
  }

  return { x: calculateOrigin('x', 'width'), y: calculateOrigin('y', 'height'), ...size };
}

/** Maps `crop` onto a rotated photo that is displayed at `origin` and `scale`. */
export function calculateSelection(
  crop: Crop,
  photoSize: Size,
  origin: Point,
  scale: number,
): Rectangle {
  const region = rotateRectangle(crop.region, photoSize, crop.rotation);
  return {
    x: origin.x + region.x * scale,
    y: origin.y + region.y * scale,
    ...scaleSize(region, scale),
  };
}

export function calculateHandleBounds(handle: CropHandle, selection: Rectangle): Rectangle {
  if (handle === 'area') return selection;
  const direction = CORNER_DIRECTIONS[handle];
  return centerRectangle(
    { width: sizes.touchTarget, height: sizes.touchTarget },
    {
      x: selection.x + (direction.x > 0 ? selection.width : 0),
      y: selection.y + (direction.y > 0 ? selection.height : 0),
    },
  );
}
