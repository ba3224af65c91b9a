import fc from 'fast-check';

import {
  calculateOutputSize,
  createFullCrop,
  createGuideCrop,
  dragCrop,
  MIN_SELECTION_SIDE,
  rotateCrop,
  type Crop,
  type CropHandle,
} from '@/lib/crop';

const photoSize = { width: 4000, height: 3000 };
const crop: Crop = { region: { x: 1000, y: 500, width: 2000, height: 1500 }, rotation: 0 };

function dragRegion(handle: CropHandle, x: number, y: number, initialCrop = crop) {
  return dragCrop(initialCrop, photoSize, { handle, offset: { x, y } }, 0.1).region;
}

describe('createGuideCrop', () => {
  it.each([
    ['a whole portrait sensor', { width: 3000, height: 4000 }, { x: 600, y: 1100 }],
    ['a sensor rotated to landscape', { width: 4000, height: 3000 }, { x: 1100, y: 600 }],
    ['a photo already cropped to the preview', { width: 3000, height: 3000 }, { x: 600, y: 600 }],
  ])('selects the same centred square of %s', (_description, size, expectedOrigin) => {
    expect(createGuideCrop(size, 0.6).region).toEqual({
      ...expectedOrigin,
      width: 1800,
      height: 1800,
    });
  });

  it('returns whole pixels for odd dimensions', () => {
    const { region } = createGuideCrop({ width: 1001, height: 751 }, 0.55);

    expect(region).toEqual({ x: 294, y: 169, width: 413, height: 413 });
  });
});

describe('calculateOutputSize', () => {
  it('reduces a 48-megapixel photo to a long edge of 1600 px', () => {
    expect(calculateOutputSize({ width: 6048, height: 8064 })).toEqual({
      width: 1200,
      height: 1600,
    });
  });

  it('never enlarges', () => {
    expect(calculateOutputSize({ width: 200, height: 240 })).toEqual({ width: 200, height: 240 });
  });

  it('keeps at least one pixel of the short edge', () => {
    expect(calculateOutputSize({ width: 9000, height: 1 })).toEqual({ width: 1600, height: 1 });
  });
});

describe('rotateCrop', () => {
  it('returns to the initial crop after four rotations', () => {
    expect(rotateCrop(rotateCrop(rotateCrop(rotateCrop(crop))))).toEqual(crop);
  });
});

describe('dragCrop', () => {
  it('moves the area without resizing it', () => {
    expect(dragRegion('area', 10, -20)).toEqual({ x: 1100, y: 300, width: 2000, height: 1500 });
  });

  it('stops the area at the edges of the photo', () => {
    expect(dragRegion('area', 999, -999)).toEqual({ x: 2000, y: 0, width: 2000, height: 1500 });
  });

  it.each([
    ['topLeft', { x: 1100, y: 700, width: 1900, height: 1300 }],
    ['topRight', { x: 1000, y: 700, width: 2100, height: 1300 }],
    ['bottomLeft', { x: 1100, y: 500, width: 1900, height: 1700 }],
    ['bottomRight', { x: 1000, y: 500, width: 2100, height: 1700 }],
  ] as const)('keeps the opposite corner fixed when %s is dragged', (corner, expected) => {
    expect(dragRegion(corner, 10, 20)).toEqual(expected);
  });

  it('stops a corner at the minimum size', () => {
    const minSide = MIN_SELECTION_SIDE * 10;

    expect(dragRegion('topLeft', 999, 999)).toMatchObject({ width: minSide, height: minSide });
  });

  it('follows the screen axes when the photo is rotated', () => {
    expect(dragRegion('area', 10, 0, rotateCrop(crop))).toEqual({ ...crop.region, y: 400 });
  });

  it('keeps a non-empty whole-pixel region inside the photo after any sequence of edits', () => {
    const edge = fc.integer({ min: 1, max: 9000 });
    const distance = fc.double({ min: -500, max: 500, noNaN: true });
    const drag = fc.record({
      handle: fc.constantFrom('area', 'topLeft', 'topRight', 'bottomLeft', 'bottomRight'),
      offset: fc.record({ x: distance, y: distance }),
    });

    fc.assert(
      fc.property(fc.record({ width: edge, height: edge }), fc.array(drag), (size, drags) => {
        const { region } = drags.reduce(
          (previousCrop, nextDrag) => rotateCrop(dragCrop(previousCrop, size, nextDrag, 0.07)),
          createFullCrop(size),
        );

        expect(Object.values(region).every(Number.isInteger)).toBe(true);
        expect(Math.min(region.x, region.y)).toBeGreaterThanOrEqual(0);
        expect(Math.min(region.width, region.height)).toBeGreaterThan(0);
        expect(region.x + region.width).toBeLessThanOrEqual(size.width);
        expect(region.y + region.height).toBeLessThanOrEqual(size.height);
      }),
      { seed: 1840 },
    );
  });
});
