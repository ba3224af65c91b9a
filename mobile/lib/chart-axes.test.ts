import fc from 'fast-check';

import { buildTimeAxis, buildValueAxis, type Axis } from '@/lib/chart-axes';
import { buildDailyPoints, buildPoint } from '@/test/builders/chart';

function getLabels(axis: Axis) {
  return axis.ticks.map(({ label }) => label);
}

describe('buildValueAxis', () => {
  it('uses round ticks', () => {
    const axis = buildValueAxis(buildDailyPoints([101_000, 128_460]), 'USD');

    expect(getLabels(axis)).toEqual(['$1.0k', '$1.1k', '$1.2k', '$1.3k']);
  });

  it('covers the band', () => {
    const point = buildPoint('2026-03-01', 4800, { band: { low: 3250, high: 6900 } });

    expect(buildValueAxis([point], 'USD').domain).toEqual([3000, 7000]);
  });

  it('leaves space above and below a flat line', () => {
    expect(buildValueAxis(buildDailyPoints([400, 400, 400]), 'USD').domain).toEqual([390, 410]);
  });

  it('does not magnify a negligible change', () => {
    const [start, end] = buildValueAxis(buildDailyPoints([100_000, 100_001]), 'USD').domain;

    expect(end - start).toBeGreaterThanOrEqual(5000);
  });

  it('has no negative tick for a total of zero', () => {
    expect(buildValueAxis(buildDailyPoints([0, 0]), 'USD').domain[0]).toBe(0);
  });

  it('abbreviates a nine-digit yen amount', () => {
    const axis = buildValueAxis(buildDailyPoints([98_000_000, 123_456_789]), 'JPY');

    expect(getLabels(axis)).toEqual(['¥90M', '¥100M', '¥110M', '¥120M', '¥130M']);
  });

  const valuesArbitrary = fc.array(fc.nat(), { minLength: 1 });

  it('contains every value', () => {
    fc.assert(
      fc.property(valuesArbitrary, (values) => {
        const [start, end] = buildValueAxis(buildDailyPoints(values), 'USD').domain;

        expect(values.filter((value) => value < start || value > end)).toEqual([]);
      }),
      { seed: 1 },
    );
  });

  it.each(['USD', 'JPY'])('never repeats a label in %s', (currency) => {
    fc.assert(
      fc.property(valuesArbitrary, (values) => {
        const labels = getLabels(buildValueAxis(buildDailyPoints(values), currency));

        expect(labels).toEqual([...new Set(labels)]);
      }),
      { seed: 1 },
    );
  });
});

describe('buildTimeAxis', () => {
  it('labels a month with days', () => {
    const axis = buildTimeAxis([buildPoint('2026-12-10', 1), buildPoint('2027-01-09', 1)]);

    expect(getLabels(axis)).toEqual(['Dec 10', 'Dec 25', 'Jan 9']);
  });

  it('labels five years with months and years', () => {
    const axis = buildTimeAxis([buildPoint('2022-01-09', 1), buildPoint('2027-01-09', 1)]);

    expect(getLabels(axis)).toEqual(['Jan 2022', 'Jul 2024', 'Jan 2027']);
  });

  it('ends with the label of the last point', () => {
    const points = [buildPoint('2026-12-10', 1), buildPoint('2027-01-09', 1, { label: 'Now' })];

    expect(getLabels(buildTimeAxis(points)).at(-1)).toBe('Now');
  });

  it('omits a middle tick that would repeat a label', () => {
    const axis = buildTimeAxis([buildPoint('2027-01-08', 1), buildPoint('2027-01-09', 1)]);

    expect(getLabels(axis)).toEqual(['Jan 8', 'Jan 9']);
  });

  it('centers a single point', () => {
    const point = buildPoint('2027-01-09', 1);

    const [start, end] = buildTimeAxis([point]).domain;

    expect((point.time - start) / (end - start)).toBe(0.5);
  });
});
