import { describePoint, summarizeChart } from '@/lib/chart-summary';
import { buildDailyPoints, buildPoint } from '@/test/builders/chart';

describe('summarizeChart', () => {
  it.each([
    { name: 'no point', values: [], expected: 'No values yet.' },
    { name: 'one point', values: [400], expected: '$4.00 on Jan 1, 2026.' },
    { name: 'a flat line', values: [400, 400], expected: 'Steady at $4.00 since Jan 1, 2026.' },
    {
      name: 'a varying line',
      values: [400, 900, 100, 500],
      expected: 'From $4.00 on Jan 1, 2026 to $5.00 on Jan 4, 2026. Lowest $1.00, highest $9.00.',
    },
  ])('describes $name', ({ values, expected }) => {
    expect(summarizeChart(buildDailyPoints(values), 'USD')).toBe(expected);
  });

  it('uses the label of a point instead of its date', () => {
    const point = buildPoint('2026-01-01', 123_456_789, { label: 'Now' });

    expect(summarizeChart([point], 'JPY')).toBe('¥123,456,789 now.');
  });
});

describe('describePoint', () => {
  it('includes the band', () => {
    const point = buildPoint('2027-03-04', 4800, { band: { low: 3250, high: 6900 } });

    expect(describePoint(point, 'USD')).toBe('Mar 4, 2027: $48.00, low $32.50, high $69.00');
  });
});
