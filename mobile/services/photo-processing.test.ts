import { createFullCrop } from '@/lib/crop';
import { cropPhoto, UnreadablePhotoError } from '@/services/photo-processing';
import { onImageSaved, retainedObjects, UNREADABLE_URI } from '@/test/fake-image-manipulator';

const ORIGINAL_URI = 'file:///cache/stamp.heic';

it('saves a JPEG with a long edge of 1600 px', async () => {
  await cropPhoto(ORIGINAL_URI, createFullCrop);

  expect(onImageSaved.mock.lastCall[0]).toMatchObject({
    format: 'jpeg',
    resize: { width: 1200, height: 1600 },
  });
});

it('applies the selected region and rotation', async () => {
  const region = { x: 10, y: 20, width: 300, height: 400 };

  await cropPhoto(ORIGINAL_URI, () => ({ region, rotation: 90 }));

  expect(onImageSaved.mock.lastCall[0]).toMatchObject({
    crop: { originX: 10, originY: 20, width: 300, height: 400 },
    rotate: 90,
  });
});

it('rejects a file that cannot be decoded', async () => {
  await expect(cropPhoto(UNREADABLE_URI, createFullCrop)).rejects.toThrow(UnreadablePhotoError);
});

it('releases every bitmap when saving fails', async () => {
  onImageSaved.mockImplementationOnce(() => {
    throw new Error('disk full');
  });

  await expect(cropPhoto(ORIGINAL_URI, createFullCrop)).rejects.toThrow('disk full');

  expect(retainedObjects.size).toBe(0);
});
