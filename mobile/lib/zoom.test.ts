import { applyPan, applyZoom, IDENTITY_TRANSFORM, MAX_SCALE } from '@/lib/zoom';

const viewport = { width: 400, height: 800 };
const center = { x: 0, y: 0 };

describe('applyZoom', () => {
  it('keeps the content under the focal point stationary', () => {
    const transform = applyZoom(IDENTITY_TRANSFORM, 3, { x: 50, y: -100 }, viewport);

    expect(transform).toEqual({ x: -100, y: 200, scale: 3 });
  });

  it('clamps the scale to the maximum', () => {
    expect(applyZoom(IDENTITY_TRANSFORM, 100, center, viewport).scale).toBe(MAX_SCALE);
  });

  it('centers the content when zoomed out fully', () => {
    const transform = applyZoom({ x: 150, y: 300, scale: 2 }, 0.1, center, viewport);

    expect(transform).toEqual(IDENTITY_TRANSFORM);
  });
});

describe('applyPan', () => {
  it('stops at the edges of the content', () => {
    const transform = applyPan({ ...center, scale: 2 }, { x: 999, y: -999 }, viewport);

    expect(transform).toEqual({ x: 200, y: -400, scale: 2 });
  });
});
