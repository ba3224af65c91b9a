import { calculateViewfinderLayout } from '@/lib/viewfinder-layout';

const CONTROLS_HEIGHT = 52;

describe.each([
  ['a tall frame', { width: 394, height: 520 }],
  ['a square frame', { width: 354, height: 354 }],
  ['a wide frame', { width: 700, height: 240 }],
])('calculateViewfinderLayout in %s', (_description, frame) => {
  const { guide, preview, guideRatio } = calculateViewfinderLayout(frame, CONTROLS_HEIGHT);

  it('covers the frame with a square preview', () => {
    expect(preview.width).toBe(preview.height);
    expect(Math.max(preview.x, preview.y)).toBeLessThanOrEqual(0);
    expect(preview.x + preview.width).toBeGreaterThanOrEqual(frame.width);
    expect(preview.y + preview.height).toBeGreaterThanOrEqual(frame.height);
  });

  it('centres the guide on the preview', () => {
    expect(guide.x + guide.width / 2).toBeCloseTo(preview.x + preview.width / 2);
    expect(guide.y + guide.height / 2).toBeCloseTo(preview.y + preview.height / 2);
  });

  it('keeps the guide inside the frame and above the controls', () => {
    expect(Math.min(guide.x, guide.y)).toBeGreaterThan(0);
    expect(guide.y + guide.height).toBeLessThan(frame.height - CONTROLS_HEIGHT);
  });

  it('reports the share of the preview that the guide covers', () => {
    expect(preview.width * guideRatio).toBeCloseTo(guide.width);
  });
});
