import { createFullCrop, rotateCrop, type Crop } from '@/lib/crop';
import { calculatePhotoBounds, calculateSelection } from '@/lib/crop-layout';

const photoSize = { width: 4000, height: 3000 };
const editorSize = { width: 448, height: 448 };

function buildSquareCrop(x: number, y: number, side: number): Crop {
  return { region: { x, y, width: side, height: side }, rotation: 0 };
}

describe('calculatePhotoBounds', () => {
  it('fits an uncropped photo inside the padding', () => {
    const bounds = calculatePhotoBounds(createFullCrop(photoSize), photoSize, editorSize);

    expect(bounds).toEqual({ x: 24, y: 74, width: 400, height: 300 });
  });

  it('fits a rotated photo', () => {
    const bounds = calculatePhotoBounds(
      rotateCrop(createFullCrop(photoSize)),
      photoSize,
      editorSize,
    );

    expect(bounds).toEqual({ x: 74, y: 24, width: 300, height: 400 });
  });

  it('magnifies and centres a small selection', () => {
    const crop = buildSquareCrop(1000, 2000, 600);

    const bounds = calculatePhotoBounds(crop, photoSize, editorSize);

    expect(calculateSelection(crop, photoSize, bounds, bounds.width / photoSize.width)).toEqual({
      x: 74,
      y: 74,
      width: 300,
      height: 300,
    });
  });

  it('does not scroll past the edges of the photo', () => {
    const bounds = calculatePhotoBounds(buildSquareCrop(0, 2400, 600), photoSize, editorSize);

    expect([bounds.x, bounds.y + bounds.height]).toEqual([24, 424]);
  });

  it('magnifies to at most one point per pixel', () => {
    expect(
      calculatePhotoBounds(buildSquareCrop(500, 500, 50), photoSize, editorSize),
    ).toMatchObject(photoSize);
  });
});

it.each([
  [0, { x: 100, y: 50, width: 200, height: 150 }],
  [90, { x: 100, y: 100, width: 150, height: 200 }],
  [180, { x: 100, y: 100, width: 200, height: 150 }],
  [270, { x: 50, y: 100, width: 150, height: 200 }],
] as const)('positions the selection at a rotation of %d degrees', (rotation, expected) => {
  const region = { x: 1000, y: 500, width: 2000, height: 1500 };

  expect(calculateSelection({ region, rotation }, photoSize, { x: 0, y: 0 }, 0.1)).toEqual(
    expected,
  );
});
