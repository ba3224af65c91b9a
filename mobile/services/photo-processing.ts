import {
  ImageManipulator,
  SaveFormat,
  type ImageManipulatorContext,
  type ImageRef,
} from 'expo-image-manipulator';

import { calculateOutputSize, type Crop } from '@/lib/crop';
import type { Size } from '@/lib/geometry';

const JPEG_QUALITY = 0.85;

/** Receives the size of the decoded photo, with its EXIF orientation applied. */
export type CropSelector = (originalSize: Size) => Crop;

interface CroppedPhoto {
  /** A JPEG in the cache directory, which the system may clear at any time. */
  uri: string;
  originalSize: Size;
  crop: Crop;
}

export class UnreadablePhotoError extends Error {
  constructor(cause: unknown) {
    super('originalUri could not be decoded as an image', { cause });
    this.name = 'UnreadablePhotoError';
  }
}

async function renderImage(context: ImageManipulatorContext): Promise<ImageRef> {
  try {
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

async function saveCrop(original: ImageRef, { region, rotation }: Crop): Promise<string> {
  // Rotating last redraws at most 1600 × 1600 pixels.
  const image = await renderImage(
    ImageManipulator.manipulate(original)
      .crop({ originX: region.x, originY: region.y, width: region.width, height: region.height })
      .resize(calculateOutputSize(region))
      .rotate(rotation),
  );
  try {
    const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return uri;
  } finally {
    image.release();
  }
}

/**
 * Converts a photo in any format that the device decodes into a cropped, resized JPEG.
 *
 * A decoded 48-megapixel photo occupies 190 MB, so bitmaps are released without waiting for garbage
 * collection, and callers process one photo at a time.
 */
export async function cropPhoto(
  originalUri: string,
  selectCrop: CropSelector,
): Promise<CroppedPhoto> {
  const original = await renderImage(ImageManipulator.manipulate(originalUri)).catch((cause) => {
    throw new UnreadablePhotoError(cause);
  });
  try {
    const originalSize = { width: original.width, height: original.height };
    const crop = selectCrop(originalSize);
    return { uri: await saveCrop(original, crop), originalSize, crop };
  } finally {
    original.release();
  }
}
