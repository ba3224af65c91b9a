import { createLinearScale, findNearestPointIndex } from '@/lib/chart-scale';

describe('createLinearScale', () => {
  it('interpolates into a descending range', () => {
    expect(createLinearScale([0, 10], [200, 100])(2.5)).toBe(175);
  });

  it('maps a zero-length domain to the middle of the range', () => {
    expect(createLinearScale([4, 4], [0, 100])(4)).toBe(50);
  });
});

describe('findNearestPointIndex', () => {
  const points = [0, 10, 100].map((time) => ({ time, value: 1 }));

  it.each([
    { time: -50, expectedIndex: 0 },
    { time: 54, expectedIndex: 1 },
    { time: 56, expectedIndex: 2 },
    { time: 500, expectedIndex: 2 },
  ])('returns $expectedIndex for time $time', ({ time, expectedIndex }) => {
    expect(findNearestPointIndex(points, time)).toBe(expectedIndex);
  });
});
