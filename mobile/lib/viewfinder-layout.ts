import { centerRectangle, type Rectangle, type Size } from '@/lib/geometry';

const GUIDE_WIDTH_RATIO = 0.77;
const GUIDE_HEIGHT_RATIO = 0.8;

interface ViewfinderLayout {
  guide: Rectangle;
  /** Bounds of the camera view. They extend past the frame, which clips them. */
  preview: Rectangle;
  /** The guide's side as a fraction of the captured photo's short edge. */
  guideRatio: number;
}

/**
 * Lays out the framing guide above `controlsHeight`, and a square preview concentric with it.
 *
 * iOS crops a photo to the preview's aspect ratio while Android returns the whole sensor, and both
 * rotate it by the device's physical orientation, which they do not report. A square aspect-fill
 * preview always shows the photo's largest centred square, so `guideRatio` locates the guide in
 * all of these cases.
 */
export function calculateViewfinderLayout(frame: Size, controlsHeight: number): ViewfinderLayout {
  const availableHeight = frame.height - controlsHeight;
  const center = { x: frame.width / 2, y: availableHeight / 2 };
  const guideSide = Math.min(frame.width * GUIDE_WIDTH_RATIO, availableHeight * GUIDE_HEIGHT_RATIO);
  const previewSide = Math.max(frame.width, 2 * (frame.height - center.y));
  return {
    guide: centerRectangle({ width: guideSide, height: guideSide }, center),
    preview: centerRectangle({ width: previewSide, height: previewSide }, center),
    guideRatio: guideSide / previewSide,
  };
}
