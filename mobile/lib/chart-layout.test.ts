import { calculateChartLayout } from '@/lib/chart-layout';

const PLOT_SIZE = { width: 216, height: 124 };

describe('calculateChartLayout', () => {
  it('spaces points by time, not by index', () => {
    const times = [0, 100, 1000];

    const { scaleX } = calculateChartLayout(
      times.map((time) => ({ time, value: 400 })),
      'USD',
      PLOT_SIZE,
    );

    expect(times.map(scaleX)).toEqual([4, 24, 204]);
  });

  it('draws a larger value higher', () => {
    const points = [
      { time: 0, value: 100 },
      { time: 1, value: 500 },
    ];

    const { scaleY } = calculateChartLayout(points, 'USD', PLOT_SIZE);

    expect([100, 500].map(scaleY)).toEqual([112, 12]);
  });

  it('omits a marker that would overlap the previous one', () => {
    const points = [0, 10, 1000].map((time) => ({ time, value: 400, hasMarker: true }));

    expect(calculateChartLayout(points, 'USD', PLOT_SIZE).markerPositions).toEqual([4, 204]);
  });
});
